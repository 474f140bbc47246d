const RETRY_MS = 2000;
/** A write that takes this long is reported as one that has failed is. */
const HUNG_MS = 5000;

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
    const reportFailure = () => {
      hasFailed = true;
      onHealthChange(true);
    };
    while (unsaved.size > 0) {
      const [[key, text]] = unsaved;
      const watchdog = setTimeout(reportFailure, HUNG_MS);
      try {
        await inTurn(() => storage.setItem(key, text));
        if (unsaved.get(key) === text) {
          unsaved.delete(key);
        }
      } catch {
        reportFailure();
        await new Promise(resolve => setTimeout(() => resolve(null), RETRY_MS));
      }
      clearTimeout(watchdog);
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
