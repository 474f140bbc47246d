/** react-native-web's system font. */
const FAMILY =
  '-apple-system,BlinkMacSystemFont,"Segoe UI",Roboto,Helvetica,Arial,sans-serif';

/** The weights and sizes that name a note: in a sentence, a list or on a key. */
const FONTS = [
  '400 16px',
  '600 16px',
  '400 15px',
  '400 13px',
  '700 11px',
  '700 9px',
];

/**
 * A browser searches its fonts for ♯ and ♭ when it first draws them at a size,
 * which takes 10 ms in all. This has it search ahead, one size at a time.
 */
export function findAccidentals([font, ...rest] = FONTS) {
  const canvas = document.createElement('canvas');
  canvas.lang = document.documentElement.lang;
  const pen = /** @type {CanvasRenderingContext2D} */ (canvas.getContext('2d'));
  pen.font = `${font} ${FAMILY}`;
  pen.measureText('♯♭');
  if (rest.length > 0) {
    setTimeout(findAccidentals, 0, rest);
  }
}
