import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/**
 * `onReopened` tells of a database that was taken away and opened again, and
 * so may be empty.
 * @typedef {Pick<
 *   import('@react-native-async-storage/async-storage').AsyncStorage,
 *   'getMany' | 'setItem' | 'setMany' | 'removeMany' | 'getAllKeys'
 * > & {onReopened: (listener: () => void) => void}} Storage
 */

/**
 * SQLite, which a phone never clears under a running app.
 * @returns {Storage}
 */
export const createStorage = () =>
  Object.assign(createAsyncStorage('ear-training'), { onReopened() {} });
