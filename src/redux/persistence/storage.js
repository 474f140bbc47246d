import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/**
 * @typedef {Pick<
 *   import('@react-native-async-storage/async-storage').AsyncStorage,
 *   'getMany' | 'setItem' | 'removeMany' | 'getAllKeys'
 * >} Storage
 */

/**
 * SQLite on a phone, IndexedDB in a browser.
 * @returns {Storage}
 */
export const createStorage = () => createAsyncStorage('ear-training');
