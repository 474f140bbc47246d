/** Android writes a longer value, and then fails to read it. */
const LONGEST_READABLE = 2_000_000;

/**
 * A stand-in for AsyncStorage. Set `before` to delay or fail a call: it gets
 * the method's name and argument.
 */
export function createFakeStorage(initial = {}) {
  const values = { ...initial };
  let changesInFlight = 0;
  let isLost = false;
  let onReopened = () => {};

  const call = (method, act) => async (argument, text) => {
    if (Array.isArray(argument) && argument.length > 500) {
      throw new Error('Too many SQL variables');
    }
    const isChange = !method.startsWith('get');
    storage.calls.push([method, argument]);
    changesInFlight += isChange;
    storage.mostChangesAtOnce = Math.max(
      storage.mostChangesAtOnce,
      changesInFlight,
    );
    try {
      await storage.before(method, argument);
      if (isLost) {
        isLost = false;
        onReopened();
      }
      return act(argument, text);
    } finally {
      changesInFlight -= isChange;
    }
  };

  function put(key, text) {
    values[key] = text;
    storage.longestWritten = Math.max(storage.longestWritten, text.length);
  }

  const storage = {
    values,
    calls: [],
    mostChangesAtOnce: 0,
    longestWritten: 0,
    before: () => {},
    onReopened: listener => (onReopened = listener),
    /** As a browser clears site data. The next call finds out. */
    clear() {
      Object.keys(values).forEach(key => delete values[key]);
      isLost = true;
    },
    read: key => JSON.parse(values[key]),
    /** The stored day totals, by date. */
    days: () =>
      Object.fromEntries(
        Object.entries(storage.read('practice').progress.calendar).flatMap(
          ([month, { answered, correct }]) =>
            answered
              .map((count, i) => [
                `${month}-${String(i + 1).padStart(2, '0')}`,
                { answered: count, correct: correct[i] },
              ])
              .filter((_, i) => answered[i] > 0),
        ),
      ),
    keys: prefix => Object.keys(values).filter(key => key.startsWith(prefix)),
    getAllKeys: call('getAllKeys', () => Object.keys(values).sort()),
    getMany: call('getMany', keys => {
      if (keys.some(key => values[key]?.length > LONGEST_READABLE)) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return Object.fromEntries(keys.map(key => [key, values[key] ?? null]));
    }),
    setItem: call('setItem', put),
    /** One transaction. `before` gets its keys. */
    setMany: texts =>
      call('setMany', keys => keys.forEach(key => put(key, texts[key])))(
        Object.keys(texts),
      ),
    removeMany: call('removeMany', keys =>
      keys.forEach(key => delete values[key]),
    ),
  };
  return storage;
}

/** A `before` that fails the calls which `matches` picks. */
export const failing = matches => (method, argument) => {
  if (matches(method, argument)) {
    throw new Error('Storage failure');
  }
};

export const delayedBy = ms => () => new Promise(done => setTimeout(done, ms));
