import { restoredKey } from '../persistence/keys';
import { createStorage } from '../persistence/storage.web';
import { BackupProblem } from './problem';

/** How long the browser has to start its download. */
const DOWNLOAD_MS = 60_000;
const SPARE_BYTES = 1_000_000;
/** As an unfinished restore's, so that it is swept up after a kill. */
const FILLER_KEY = restoredKey(0, 'filler', 0);

const storage = createStorage();

/**
 * Tries the room with a Blob, the one kind of value whose room Chromium gives
 * back at once. Its `navigator.storage.estimate()` always has gigabytes free.
 * @type {typeof import('./files').needRoom}
 */
export async function needRoom(bytes) {
  const filler = new Blob([new Uint8Array(bytes + SPARE_BYTES)]);
  try {
    await storage.setItem(FILLER_KEY, /** @type {any} */ (filler));
  } catch (error) {
    // Any other failure says nothing of the room: a private window may store no Blob.
    if (/** @type {DOMException} */ (error)?.name === 'QuotaExceededError') {
      throw new BackupProblem('noSpace');
    }
  }
  await storage.removeMany([FILLER_KEY]);
}

/** @type {typeof import('./files').saveFile} */
export async function saveFile(fileName, write) {
  /** @type {Blob[]} The browser keeps these outside the page's memory. */
  const parts = [];
  const result = await write(async text => {
    // With `new Blob`, Chrome runs batch after batch in one task, and draws nothing.
    parts.push(await new window.Response(text).blob());
  });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(parts, { type: 'text/plain' }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_MS);
  return { ...result, delivery: 'downloading' };
}

/** @type {typeof import('./files').pickFile} */
export async function pickFile() {
  const input = document.createElement('input');
  input.type = 'file';
  await new Promise(resolve => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  const file = input.files?.[0];
  if (!file) {
    throw new BackupProblem('cancelled');
  }
  return {
    size: file.size,
    async read(start, end) {
      const bytes = await file.slice(start, end).arrayBuffer();
      return String.fromCharCode(...new Uint8Array(bytes));
    },
    async close() {},
  };
}
