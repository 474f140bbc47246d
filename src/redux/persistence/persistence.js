import { persistReducer, persistStore } from 'redux-persist';
import { encode } from './format';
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

  const engine = {
    /**
     * @param {string} key
     * @param {{_persist: unknown}} state
     */
    setItem: (key, { _persist, ...value }) => writer.save(key, encode(value)),
  };

  return {
    ...writer,

    /**
     * Keeps a reducer's state under a key.
     * @template State
     * @param {string} key
     * @param {import('@reduxjs/toolkit').Reducer<State>} reducer
     * @returns {import('@reduxjs/toolkit').Reducer<State>}
     */
    keep: (key, reducer) =>
      /** @type {any} */ (
        persistReducer(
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
        )
      ),

    /**
     * Fills the store, and saves its changes from then on.
     * @param {Record<string, object>} values By key.
     * @returns {Promise<void>}
     */
    start: values =>
      new Promise(resolve => {
        loaded = values;
        persistor = persistStore(getStore(), null, resolve);
      }),

    /** Hands the latest state to the writer now, and resolves once it is saved. */
    flush: () => persistor?.flush(),
  };
}
