/** Zero-width and direction marks, which keyboards and pasting add unseen. */
const INVISIBLE_MARKS =
  /[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069]|\uFE0F/g;

/**
 * `tidy('  My   set ')` → `'My set'`, with its accents composed.
 * @param {string} typed
 */
export const tidy = typed => typed.normalize('NFC').replace(/\s+/g, ' ').trim();

/**
 * What a reader sees of a text, whatever its letter width and unseen marks.
 * @param {string} typed
 */
export const asSeen = typed =>
  tidy(typed.replace(INVISIBLE_MARKS, '').normalize('NFKC'));

/**
 * The same for texts that differ only in case. Going through capitals joins ß with ss.
 * @param {string} typed
 */
export const caseless = typed => asSeen(typed).toUpperCase().toLowerCase();
