/** Past what any field takes. Normalising a long run of accents takes seconds. */
const LONGEST_READ = 1000;

/**
 * What draws nothing: control codes, Unicode's default ignorables (joiners,
 * direction marks, fillers, variation selectors, tags) and the blank symbols.
 */
const UNSEEN =
  // eslint-disable-next-line no-control-regex
  /[\0-\b\x0E-\x1F\x7F-\x9F\u00AD\u034F\u061C\u115F\u1160\u17B4\u17B5\u180B-\u180F\u200B-\u200F\u202A-\u202E\u2060-\u206F\u2800\u3164\uFE00-\uFE0F\uFFA0\uFFF0-\uFFFC\u{1BCA0}-\u{1BCA3}\u{1D159}\u{1D173}-\u{1D17A}\u{E0000}-\u{E0FFF}]/gu;

/**
 * `tidy('  My   set ')` → `'My set'`, with its accents composed.
 * @param {string} typed
 */
export const tidy = typed =>
  typed.slice(0, LONGEST_READ).normalize('NFC').replace(/\s+/g, ' ').trim();

/**
 * What a reader sees of a text, whatever its letter width and unseen marks.
 * @param {string} typed
 */
export const asSeen = typed =>
  tidy(tidy(typed).replace(UNSEEN, '').normalize('NFKC'));

/**
 * The same for texts that differ only in case. Going through capitals joins ß with ss.
 * @param {string} typed
 */
export const caseless = typed => asSeen(typed).toUpperCase().toLowerCase();
