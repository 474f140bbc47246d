import { BackupProblem } from './problem';

/** How long the browser has to start its download. */
const DOWNLOAD_MS = 60_000;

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
  return result;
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
