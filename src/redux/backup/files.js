/* global atob */
import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { Dirs, FileSystem } from 'react-native-file-access';
import { BackupProblem } from './problem';

/**
 * @typedef {object} PickedFile
 * @property {number} size In bytes.
 * @property {(start: number, end: number) => Promise<string>} read One character for each byte, within `size`.
 * @property {() => Promise<void>} close
 */

/** @typedef {(text: string) => Promise<void>} Append */

const SPARE_BYTES = 1_000_000;

/**
 * @param {any} error On iOS perhaps not an `Error`.
 * @returns {never}
 */
function rethrow(error) {
  const isCancelled = error?.code === 'OPERATION_CANCELED';
  throw isCancelled ? new BackupProblem('cancelled') : error;
}

/**
 * The system clears the cache of whatever this leaves.
 * @param {string} path
 */
const discard = path => FileSystem.unlink(path).catch(() => {});

/**
 * A full disk crashes iOS's append.
 * @param {number} bytes
 */
async function needRoom(bytes) {
  if ((await FileSystem.df()).internal_free < bytes + SPARE_BYTES) {
    throw new BackupProblem('noSpace');
  }
}

/**
 * Writes a file in the cache, then has the learner choose where it goes.
 * @template Result
 * @param {string} fileName
 * @param {(append: Append) => Promise<Result>} write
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
    if (error) {
      throw new Error(error);
    }
    return result;
  } finally {
    await discard(path);
  }
}

/**
 * Has the learner choose a file of any type, since a backup may be renamed.
 * @param {number} maxBytes A larger file is not copied.
 * @returns {Promise<PickedFile>}
 */
export async function pickFile(maxBytes) {
  const [{ uri, size: listedSize }] = await pick().catch(rethrow);
  if ((listedSize ?? 0) > maxBytes) {
    throw new BackupProblem('tooLarge');
  }
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'backup' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    // Android refuses to copy an empty file.
    const isEmpty = copy.copyError.startsWith('No data was copied');
    throw new BackupProblem(isEmpty ? 'empty' : 'unopened');
  }
  const path = decodeURIComponent(copy.localUri.replace('file://', ''));
  return {
    size: (await FileSystem.stat(path)).size,
    // As text, iOS would reject any chunk that is not whole UTF-8.
    read: async (start, end) =>
      atob(await FileSystem.readFileChunk(path, start, end - start, 'base64')),
    close: () => discard(path.slice(0, path.lastIndexOf('/'))),
  };
}
