/**
 * react-native-file-access, on the app's cache (`phone.cache`), and the document picker, on the folder
 * that the learner chooses (`phone.documents`). Both map names to bytes.
 */
import assert from 'node:assert/strict';
import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { basename } from 'node:path/posix';

/** With a space, which a URI must encode and a path must not. */
const CACHE_DIR = '/app data/cache';
const INBOX_DIR = '/app data/tmp/Inbox';
const DISK_BYTES = 2 ** 34;

const fileUriOf = path => `file://${encodeURI(path)}`;

function pathOf(uri) {
  assert.match(uri, /^file:\/\/\S+$/);
  return decodeURI(uri.replace('file://', ''));
}

function bytesAt(files, path) {
  assert.ok(files.has(path), `There is no file ${path}`);
  return files.get(path);
}

export const fileAccess = {
  name: 'FileAccess',
  spec: 'react-native-file-access/src/NativeFileAccess.ts',
  create: ({ phone: { platform, cache }, timers: { deferred } }) => ({
    getConstants: () => ({ CacheDir: CACHE_DIR }),
    df: deferred(() => ({
      internal_free: DISK_BYTES / 2,
      internal_total: DISK_BYTES,
    })),
    stat: deferred(path => ({
      path,
      filename: basename(path),
      type: 'file',
      size: bytesAt(cache, path).length,
    })),
    writeFile: deferred((path, text, encoding) => {
      cache.set(path, Buffer.from(text, encoding));
    }),
    appendFile: deferred((path, text, encoding) => {
      const more = Buffer.from(text, encoding);
      cache.set(path, Buffer.concat([bytesAt(cache, path), more]));
    }),
    readFileChunk: deferred((path, offset, length, encoding) => {
      const chunk = bytesAt(cache, path).subarray(offset, offset + length);
      // Android pads past the end with NULs.
      const size = platform === 'android' ? length : chunk.length;
      return Buffer.concat([chunk], size).toString(encoding);
    }),
    unlink: deferred(path => {
      const inside = [...cache.keys()].filter(file =>
        `${file}/`.startsWith(`${path}/`),
      );
      assert.ok(inside.length > 0, `There is no file ${path}`);
      inside.forEach(file => cache.delete(file));
    }),
  }),
};

export const documentPicker = {
  name: 'RNDocumentPicker',
  spec: '@react-native-documents/picker/src/spec/NativeDocumentPicker.ts',
  create({ phone: { platform, cache, documents }, timers, showSheet }) {
    const uriOf = name => `content://documents/${encodeURIComponent(name)}`;
    const nameOf = uri => decodeURIComponent(basename(uri));
    let exported;

    function write(sourceUri, name) {
      const bytes = bytesAt(cache, pathOf(sourceUri));
      // Android does not truncate a file that is saved over.
      const old = platform === 'android' && documents.get(name);
      const tail = old ? [old.subarray(bytes.length)] : [];
      documents.set(name, Buffer.concat([bytes, ...tail]));
      return [{ uri: uriOf(name), name, error: null }];
    }

    /** Android asks for a place, and then writes. iOS does both at once, under the source's name. */
    const saving = {
      android: {
        saveDocument: ({ sourceUris, fileName, mimeType }) =>
          showSheet(() => {
            assert.ok(mimeType, 'A file URI has no MIME type of its own');
            [exported] = sourceUris;
            return { uri: uriOf(fileName) };
          }),
        writeDocuments: timers.deferred(({ uri }) =>
          write(exported, nameOf(uri)),
        ),
      },
      ios: {
        writeDocuments: ({ sourceUris: [source] }) =>
          showSheet(() => write(source, nameOf(source))),
      },
    };

    /** Android names the learner's own file, and copies it. iOS names a copy, and moves that. */
    const picking = {
      android: {
        offer: uriOf,
        take: uri => bytesAt(documents, nameOf(uri)),
      },
      ios: {
        offer(name) {
          cache.set(`${INBOX_DIR}/${name}`, documents.get(name));
          return fileUriOf(`${INBOX_DIR}/${name}`);
        },
        take(uri) {
          const bytes = bytesAt(cache, pathOf(uri));
          cache.delete(pathOf(uri));
          return bytes;
        },
      },
    };
    const { offer, take } = picking[platform];

    return {
      ...saving[platform],
      // The learner picks the newest document.
      pick: () =>
        showSheet(() => {
          const [name, { length }] = [...documents].at(-1);
          return [{ uri: offer(name), name, size: length, type: 'text/plain' }];
        }),
      keepLocalCopy: timers.deferred(({ files }) =>
        files.map(({ uri, fileName }) => {
          const path = `${CACHE_DIR}/${randomUUID()}/${fileName}`;
          cache.set(path, take(uri));
          return {
            status: 'success',
            sourceUri: uri,
            localUri: fileUriOf(path),
          };
        }),
      ),
    };
  },
};
