import { Buffer } from 'buffer';
import { Platform } from 'react-native';

/**
 * Stand-ins for the document picker and the file library, with the faults that
 * their source shows on each platform.
 */

const CACHE = '/app data/cache';
const INBOX = '/app data/tmp/Inbox';
const isAndroid = () => Platform.OS === 'android';

/** The phone's files, and what its owner does in the system's pickers. */
export const disk = {
  reset() {
    Object.assign(disk, {
      /** The app's cache and temporary files: chunks of bytes, by path. */
      cache: new Map(),
      /** `{name, text}` for each file that was saved out of the app. */
      saved: [],
      /** The text of a file that the owner saves over. */
      savedOver: '',
      /** The text or bytes that the owner picks next. With null they cancel. */
      picked: null,
      /** Some providers do not say how large a file is. */
      listsSizes: true,
      cancelsSaving: false,
      copyError: null,
      saveError: null,
      /** On Android, whether asking about a saved file fails. */
      hidesMetadata: false,
      freeBytes: 1e9,
      bytesRead: 0,
      hasCrashed: false,
      /** Delays or fails a call of the file library. */
      before: () => {},
    });
  },
};

function cancelled() {
  const fields = { code: 'OPERATION_CANCELED', message: 'user canceled' };
  return isAndroid() ? Object.assign(new Error(), fields) : fields;
}

function bytesAt(path) {
  const chunks = disk.cache.get(path);
  if (!chunks) {
    throw new Error(`'${path}' does not exist.`);
  }
  if (chunks.length !== 1) {
    chunks.splice(0, Infinity, Buffer.concat(chunks));
  }
  return chunks[0];
}

let copies = 0;

const uriOf = path => `file://${encodeURI(path)}`;
const pathOf = uri => decodeURI(uri.replace('file://', ''));
const pickedBytes = ({ picked } = disk) =>
  Buffer.isBuffer(picked) ? picked : Buffer.from(picked);

function copyOnAndroid(path) {
  const bytes = pickedBytes();
  if (bytes.length === 0) {
    throw new Error('No data was copied to the destination file');
  }
  disk.cache.set(path, [bytes.subarray(0, disk.freeBytes)]);
  if (bytes.length > disk.freeBytes) {
    throw new Error('write failed: ENOSPC (No space left on device)');
  }
}

function moveOnIos(path, uri) {
  disk.cache.set(path, [bytesAt(pathOf(uri))]);
  disk.cache.delete(pathOf(uri));
}

export const picker = {
  async pick(options) {
    if (disk.picked === null || options?.type) {
      throw cancelled();
    }
    const size = disk.listsSizes ? Buffer.byteLength(disk.picked) : null;
    if (isAndroid()) {
      return [{ uri: 'content://picked', name: 'picked', size }];
    }
    // iOS has copied it by now, whatever its size.
    const path = `${INBOX}/picked ${copies++}`;
    disk.cache.set(path, [pickedBytes()]);
    return [{ uri: uriOf(path), name: 'picked', size }];
  },
  async keepLocalCopy({ files: [{ uri, fileName }] }) {
    if (isAndroid() && disk.freeBytes === 0) {
      // It makes its folder outside any catch.
      disk.hasCrashed = true;
      await new Promise(() => {});
    }
    const path = `${CACHE}/copy-${copies++}/${fileName}`;
    try {
      if (disk.copyError) {
        throw new Error(disk.copyError);
      }
      (isAndroid() ? copyOnAndroid : moveOnIos)(path, uri);
    } catch ({ message }) {
      return [{ status: 'error', sourceUri: uri, copyError: message }];
    }
    return [{ status: 'success', sourceUri: uri, localUri: uriOf(path) }];
  },
  async saveDocuments({ sourceUris: [uri], fileName, mimeType }) {
    if (/ /.test(uri) || (isAndroid() && !mimeType)) {
      throw new Error('The source or its type cannot be read');
    }
    if (disk.cancelsSaving) {
      throw cancelled();
    }
    if (disk.saveError && !isAndroid()) {
      throw new Error(disk.saveError);
    }
    const path = pathOf(uri);
    const name = isAndroid() ? fileName : path.split('/').at(-1);
    if (!disk.saveError) {
      const text = bytesAt(path).toString();
      // Android opens the file with mode "w", which need not truncate it.
      const tail = isAndroid() ? disk.savedOver.slice(text.length) : '';
      disk.saved.push({ name, text: text + tail });
    }
    const error =
      isAndroid() && disk.hidesMetadata
        ? 'Could not read file metadata because cursor was null.'
        : disk.saveError;
    return [{ uri: 'content://saved', name, error }];
  },
};

const calls = {
  df: () => ({ internal_free: disk.freeBytes, internal_total: 64e9 }),
  stat: path => ({ size: bytesAt(path).length }),
  writeFile(path, text) {
    disk.cache.set(path, [Buffer.from(text)]);
  },
  appendFile(path, text) {
    if (text.length > disk.freeBytes) {
      disk.hasCrashed = !isAndroid();
      throw new Error('No space left on device');
    }
    disk.freeBytes -= text.length;
    disk.cache.get(path).push(Buffer.from(text));
  },
  readFileChunk(path, offset, length, encoding = 'utf8') {
    const held = bytesAt(path).subarray(offset, offset + length);
    const bytes = isAndroid() ? Buffer.concat([held], length) : held;
    const text = bytes.toString(encoding);
    if (!isAndroid() && !Buffer.from(text, encoding).equals(bytes)) {
      throw new Error('Failed to decode content with specified encoding.');
    }
    disk.bytesRead += bytes.length;
    return text;
  },
  unlink(path) {
    const inside = [...disk.cache.keys()].filter(
      each => each === path || each.startsWith(`${path}/`),
    );
    if (inside.length === 0) {
      throw new Error(`Failed to unlink '${path}'.`);
    }
    inside.forEach(each => disk.cache.delete(each));
  },
};

export const fileAccess = {
  Dirs: { CacheDir: CACHE },
  FileSystem: Object.fromEntries(
    Object.entries(calls).map(([name, call]) => [
      name,
      async (...args) => {
        await disk.before(name);
        return call(...args);
      },
    ]),
  ),
};
