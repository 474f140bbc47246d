/* global atob */
import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import { BackupProblem } from './problem';

/**
 * @typedef {object} PickedFile
 * @property {number} size In bytes.
 * @property {(start: number, end: number) => Promise<string>} read One character for each byte, within `size`.
 * @property {() => Promise<void>} close
 */

/** @typedef {(text: string) => Promise<void>} Append */

/**
 * What is known of a file that was handed over. Android may be unable to check
 * it, and a page is never told what became of a download.
 * @typedef {'saved' | 'unconfirmed' | 'downloading'} Delivery
 */

const SPARE_BYTES = 1_000_000;

/**
 * @param {any} error On iOS perhaps not an `Error`.
 * @returns {never}
 */
function rethrow(error) {
  const isCancelled = error?.code === 'OPERATION_CANCELED';
  throw isCancelled ? new BackupProblem('cancelled') : error;
}

/** @param {string} uri */
const pathOf = uri => decodeURIComponent(uri.replace('file://', ''));

/**
 * The system clears the cache of whatever this leaves.
 * @param {string} path
 */
const discard = path => FileSystem.unlink(path).catch(() => {});

/**
 * Refuses to go on without room for that much. A full disk crashes iOS's append
 * and Android's copy.
 * @param {number} bytes
 */
export async function needRoom(bytes) {
  if ((await FileSystem.df()).internal_free < bytes + SPARE_BYTES) {
    throw new BackupProblem('noSpace');
  }
}

/**
 * Writes a file in the cache, then has the learner choose where it goes.
 * @template Result
 * @param {string} fileName
 * @param {(append: Append) => Promise<Result>} write
 * @returns {Promise<Result & {delivery: Delivery}>}
 */
export async function saveFile(fileName, write) {
  // iOS offers the name of the source.
  const path = `${Dirs.CacheDir}/${fileName}`;
  try {
    await needRoom(0);
    await FileSystem.writeFile(path, '');
    const result = await write(async text => {
      await needRoom(text.length);
      await FileSystem.appendFile(path, text);
    });
    const [{ error }] = await saveDocuments({
      sourceUris: [`file://${encodeURI(path)}`],
      fileName,
      mimeType: 'text/plain',
      copy: true,
    }).catch(rethrow);
    // Android asks about the file after writing it, whether or not that went well.
    if (error && !error.startsWith('Could not read file metadata')) {
      throw new Error(error);
    }
    return { ...result, delivery: error ? 'unconfirmed' : 'saved' };
  } finally {
    await discard(path);
  }
}

/**
 * Brings a picked file into a folder of its own in the cache, and gives its path.
 * @param {{uri: string, size: number | null}} picked
 * @param {number} maxBytes
 */
async function copyToCache({ uri, size }, maxBytes) {
  if ((size ?? 0) > maxBytes) {
    throw new BackupProblem('tooLarge');
  }
  // iOS only moves it.
  await needRoom(Platform.OS === 'ios' ? 0 : (size ?? 0));
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'backup' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    // Android refuses to copy an empty file.
    const isEmpty = copy.copyError.startsWith('No data was copied');
    throw new BackupProblem(isEmpty ? 'empty' : 'unopened');
  }
  return pathOf(copy.localUri);
}

/**
 * Has the learner choose a file of any type, since a backup may be renamed.
 * @param {number} maxBytes A larger file is not kept.
 * @returns {Promise<PickedFile>}
 */
export async function pickFile(maxBytes) {
  const [picked] = await pick().catch(rethrow);
  const path = await copyToCache(picked, maxBytes).catch(async error => {
    // iOS hands over a copy. On Android it is the learner's own file.
    if (Platform.OS === 'ios') {
      await discard(pathOf(picked.uri));
    }
    throw error;
  });
  return {
    size: (await FileSystem.stat(path)).size,
    // As text, iOS would reject any chunk that is not whole UTF-8.
    read: async (start, end) =>
      atob(await FileSystem.readFileChunk(path, start, end - start, 'base64')),
    close: () => discard(path.slice(0, path.lastIndexOf('/'))),
  };
}
