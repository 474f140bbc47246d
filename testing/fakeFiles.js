import { Buffer } from 'buffer';
import { Platform } from 'react-native';

/**
 * Stand-ins for the document picker and the file library, with the faults that
 * their source shows on each platform.
 */

const CACHE = '/app data/cache';
const isAndroid = () => Platform.OS === 'android';

/** The phone's files, and what its owner does in the system's pickers. */
export const disk = {
  reset() {
    Object.assign(disk, {
      /** Chunks of bytes, by path. */
      cache: new Map(),
      /** `{name, text}` for each file that was saved out of the app. */
      saved: [],
      /** The text or bytes that the owner picks next. With null they cancel. */
      picked: null,
      /** Some providers do not say how large a file is. */
      listsSizes: true,
      cancelsSaving: false,
      copyError: null,
      saveError: null,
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

export const picker = {
  async pick(options) {
    if (disk.picked === null || options?.type) {
      throw cancelled();
    }
    const size = disk.listsSizes ? Buffer.byteLength(disk.picked) : null;
    return [{ uri: 'content://picked', name: 'picked', size }];
  },
  async keepLocalCopy({ files: [{ uri, fileName }] }) {
    const { picked } = disk;
    const bytes = Buffer.isBuffer(picked) ? picked : Buffer.from(picked);
    const copyError =
      isAndroid() && bytes.length === 0
        ? 'No data was copied to the destination file'
        : disk.copyError;
    if (copyError) {
      return [{ status: 'error', sourceUri: uri, copyError }];
    }
    const path = `${CACHE}/copy-${copies++}/${fileName}`;
    disk.cache.set(path, [bytes]);
    const localUri = `file://${encodeURI(path)}`;
    return [{ status: 'success', sourceUri: uri, localUri }];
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
    const path = decodeURI(uri.replace('file://', ''));
    const name = isAndroid() ? fileName : path.split('/').at(-1);
    if (!disk.saveError) {
      disk.saved.push({ name, text: bytesAt(path).toString() });
    }
    return [{ uri: 'content://saved', name, error: disk.saveError }];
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
