const RETRY_MS = 2000;

/**
 * Sends changes to storage one at a time, since native calls are not ordered.
 * @param {import('./storage').Storage} storage
 * @param {(isFailing: boolean) => void} onHealthChange
 */
export function createWriter(storage, onHealthChange) {
  /** @type {Map<string, string>} */
  const unsaved = new Map();
  /** @type {Promise<unknown>} */
  let lastChange = Promise.resolve();
  /** @type {Promise<void> | undefined} */
  let saving;

  /**
   * Runs one change, once, after those before it.
   * @param {() => Promise<void>} change
   */
  function inTurn(change) {
    const result = lastChange.then(change);
    lastChange = result.catch(() => {});
    return result;
  }

  async function saveAll() {
    let hasFailed = false;
    while (unsaved.size > 0) {
      const [[key, text]] = unsaved;
      try {
        await inTurn(() => storage.setItem(key, text));
        if (unsaved.get(key) === text) {
          unsaved.delete(key);
        }
      } catch {
        hasFailed = true;
        onHealthChange(true);
        await new Promise(resolve => setTimeout(() => resolve(null), RETRY_MS));
      }
    }
    saving = undefined;
    if (hasFailed) {
      onHealthChange(false);
    }
  }

  return {
    inTurn,

    /**
     * Saves a value after those already waiting, retrying for as long as it
     * takes. A newer value for a key takes the older one's place in the line.
     * @param {string} key
     * @param {string} text
     * @returns {Promise<void>} Resolves when nothing is left unsaved.
     */
    save(key, text) {
      unsaved.set(key, text);
      return (saving ??= saveAll());
    },
  };
}
