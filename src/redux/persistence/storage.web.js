/**
 * The database and table that AsyncStorage uses in a browser. AsyncStorage
 * itself keeps a connection that the browser has closed, so once site data is
 * cleared all its calls fail.
 */
const DATABASE = 'ear-training';
const TABLE = 'entries';

/** @returns {Promise<IDBDatabase>} */
const openDatabase = () =>
  new Promise((resolve, reject) => {
    const request = window.indexedDB.open(DATABASE, 1);
    request.onupgradeneeded = () => request.result.createObjectStore(TABLE);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

/** @returns {import('./storage').Storage} */
export function createStorage() {
  /** @type {IDBDatabase | undefined} */
  let database;
  let wasLost = false;
  let onReopened = () => {};

  async function connect() {
    const opened = await openDatabase();
    opened.onclose = opened.onversionchange = () => {
      opened.close();
      database = undefined;
      wasLost = true;
    };
    database = opened;
    if (wasLost) {
      onReopened();
    }
    return opened;
  }

  /**
   * Makes requests in one transaction, and gives their results once it is stored.
   * @param {IDBTransactionMode} mode
   * @param {(table: IDBObjectStore) => IDBRequest[]} ask
   */
  async function transact(mode, ask) {
    const connected = database ?? (await connect());
    const transaction = connected.transaction(TABLE, mode);
    const requests = ask(transaction.objectStore(TABLE));
    // Left to itself it commits only after the page has drawn the tap's result.
    transaction.commit();
    await new Promise((resolve, reject) => {
      transaction.oncomplete = resolve;
      transaction.onabort = () => reject(transaction.error);
    });
    return requests.map(request => request.result);
  }

  return {
    async getMany(keys) {
      const texts = await transact('readonly', table =>
        keys.map(key => table.get(key)),
      );
      return Object.fromEntries(keys.map((key, i) => [key, texts[i] ?? null]));
    },
    async getAllKeys() {
      const [keys] = await transact('readonly', table => [table.getAllKeys()]);
      return keys;
    },
    async setItem(key, text) {
      await transact('readwrite', table => [table.put(text, key)]);
    },
    async setMany(texts) {
      await transact('readwrite', table =>
        Object.entries(texts).map(([key, text]) => table.put(text, key)),
      );
    },
    async removeMany(keys) {
      await transact('readwrite', table => keys.map(key => table.delete(key)));
    },
    onReopened(listener) {
      onReopened = listener;
    },
  };
}
