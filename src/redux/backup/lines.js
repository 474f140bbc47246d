/** About 25 sessions, which are checked between two frames. */
const CHUNK_BYTES = 32_768;
const LONGEST_LINE = 1_000_000;

const BYTE_ORDER_MARK = /^(\xEF\xBB\xBF|\xFF\xFE|\xFE\xFF)/;

/** @typedef {import('./files').PickedFile} PickedFile */

/**
 * A backup is ASCII, so as UTF-16 it differs only by a NUL beside each character.
 * @param {PickedFile} file
 * @param {number} start
 */
async function chunkAt(file, start) {
  const end = Math.min(start + CHUNK_BYTES, file.size);
  const text = (await file.read(start, end)).replace(/\0/g, '');
  return start === 0 ? text.replace(BYTE_ORDER_MARK, '') : text;
}

/** @param {PickedFile} file */
export const headOf = file => chunkAt(file, 0);

/**
 * Hands over the lines that are not blank, a chunk's worth at a time. One that
 * never ends comes in pieces.
 * @param {PickedFile} file
 * @param {(fraction: number) => void} onProgress It throws to stop.
 * @param {(lines: string[]) => void | Promise<void>} visit
 */
export async function readLines(file, onProgress, visit) {
  let unfinished = '';
  for (let start = 0; start < file.size; start += CHUNK_BYTES) {
    onProgress(start / file.size);
    const lines = (await chunkAt(file, start)).replace(/\r/g, '\n').split('\n');
    lines[0] = unfinished + lines[0];
    const isLast = start + CHUNK_BYTES >= file.size;
    const isEndless = lines.length === 1 && lines[0].length > LONGEST_LINE;
    unfinished = isLast || isEndless ? '' : (lines.pop() ?? '');
    await visit(lines.filter(line => line.trim() !== ''));
  }
}
