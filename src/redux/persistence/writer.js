const RETRY_MS = 2000;
/** A write that takes this long is reported as one that has failed is. */
export const HUNG_MS = 5000;

/** @typedef {() => Promise<void>} Change */

/**
 * Sends changes to storage one at a time, since native calls are not ordered.
 * @param {import('./storage').Storage} storage
 * @param {(isFailing: boolean) => void} onHealthChange
 */
export function createWriter(storage, onHealthChange) {
  /** @type {Map<string, Change>} */
  const unsaved = new Map();
  /** @type {Promise<unknown>} */
  let lastChange = Promise.resolve();
  let changesInLine = 0;
  /** @type {Promise<void> | undefined} */
  let saving;
  let wasFailing = false;

  /** @param {boolean} isFailing */
  function report(isFailing) {
    if (isFailing !== wasFailing) {
      wasFailing = isFailing;
      onHealthChange(isFailing);
    }
  }

  /**
   * Runs one change, once, after those before it. With none, it starts at once.
   * @template Result
   * @param {() => Promise<Result>} change
   */
  function inTurn(change) {
    async function run() {
      const watchdog = setTimeout(() => report(true), HUNG_MS);
      try {
        return await change();
      } finally {
        clearTimeout(watchdog);
        if (--changesInLine === 0 && unsaved.size === 0) {
          report(false);
        }
      }
    }
    const result = changesInLine++ === 0 ? run() : lastChange.then(run);
    lastChange = result.catch(() => {});
    return result;
  }

  async function saveFirst() {
    const [[name, change]] = unsaved;
    await change();
    if (unsaved.get(name) === change) {
      unsaved.delete(name);
    }
  }

  async function saveAll() {
    while (unsaved.size > 0) {
      try {
        await inTurn(saveFirst);
      } catch {
        report(true);
        await new Promise(resolve => setTimeout(() => resolve(null), RETRY_MS));
      }
    }
    saving = undefined;
  }

  /**
   * Makes a change after those already waiting, retrying for as long as it
   * takes. A newer change of the same name takes the older one's place in the line.
   * @param {string} name
   * @param {Change} change
   * @returns {Promise<void>} Resolves when nothing is left unsaved.
   */
  function untilDone(name, change) {
    unsaved.set(name, change);
    return (saving ??= saveAll());
  }

  return {
    inTurn,
    untilDone,

    /** Resolves once nothing is left unsaved. */
    flush: () => saving,

    /**
     * @param {string} key
     * @param {string} text
     */
    save: (key, text) => untilDone(key, () => storage.setItem(key, text)),
  };
}
