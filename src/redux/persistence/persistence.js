import { shallowEqual } from 'react-redux';
import { FLUSH, persistReducer, persistStore } from 'redux-persist';
import { encode, plain } from './format';
import { writeHealthChanged } from './storageSlice';
import { createWriter } from './writer';

/** @typedef {ReturnType<typeof createPersistence>} Persistence */

/**
 * Joins redux-persist to storage. Left to read for itself, redux-persist
 * overwrites a value that it failed to read, so it gets what `load` has read.
 * @param {import('./storage').Storage} storage
 * @param {() => import('@reduxjs/toolkit').Store} getStore
 */
export function createPersistence(storage, getStore) {
  const writer = createWriter(storage, isFailing =>
    getStore().dispatch(writeHealthChanged({ isFailing })),
  );
  /** @type {Record<string, any>} */
  let loaded = {};
  /** @type {import('redux-persist').Persistor | undefined} */
  let persistor;

  /**
   * By key, the value last read or handed to the writer.
   * @type {Map<string, object>}
   */
  const latest = new Map();
  let hasChanged = false;

  function saveChanges() {
    if (persistor && hasChanged) {
      hasChanged = false;
      persistor.flush();
    }
  }

  const engine = {
    /**
     * @param {string} key
     * @param {object} state
     */
    setItem(key, state) {
      const value = plain(state);
      // redux-persist saves again whatever it is filled with.
      if (shallowEqual(value, latest.get(key))) {
        return Promise.resolve();
      }
      latest.set(key, value);
      return writer.save(key, encode(value));
    },
  };

  // Or a cleared database would get only the values that change from now on.
  storage.onReopened(() =>
    latest.forEach((value, key) => writer.save(key, encode(value))),
  );

  return {
    ...writer,

    /**
     * Keeps a reducer's state under a key.
     * @template State
     * @param {string} key
     * @param {import('@reduxjs/toolkit').Reducer<State>} reducer
     * @returns {import('@reduxjs/toolkit').Reducer<State>}
     */
    keep(key, reducer) {
      /** @type {import('@reduxjs/toolkit').Reducer<any>} */
      const persisted = persistReducer(
        {
          key,
          keyPrefix: '',
          // Only setItem is ever called: no read, and no purge.
          storage: /** @type {import('redux-persist').Storage} */ (engine),
          serialize: false,
          timeout: 0,
          getStoredState: async () => loaded[key],
        },
        reducer,
      );
      return (state, action) => {
        const next = persisted(state, action);
        if (action.type === FLUSH) {
          // Its copy of an unchanged state would redraw the screens.
          return state;
        }
        hasChanged ||= next !== state;
        return next;
      };
    },

    /**
     * Starts a change's write within its dispatch. redux-persist would spend a
     * timer on each field first.
     * @type {import('@reduxjs/toolkit').Middleware}
     */
    saveAtOnce: () => next => action => {
      const result = next(action);
      saveChanges();
      return result;
    },

    /**
     * Fills the store, and saves its changes from then on.
     * @param {Record<string, object>} values By key.
     * @param {string[]} unsaved The keys whose values launch has repaired or migrated.
     * @returns {Promise<void>}
     */
    start: (values, unsaved) =>
      new Promise(resolve => {
        loaded = values;
        Object.keys(values)
          .filter(key => !unsaved.includes(key))
          .forEach(key => latest.set(key, values[key]));
        // Saves once when all the values are in, not as each arrives.
        const filling = persistStore(getStore(), null, () => {
          persistor = filling;
          saveChanges();
          resolve();
        });
      }),
  };
}
