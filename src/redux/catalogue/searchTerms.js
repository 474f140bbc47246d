import { asSeen, caseless, tidy } from '../base/typedText';

/** Text in the forms that search compares. */

const NUMBERS = [
  'one first',
  'two second',
  'three third',
  'four fourth',
  'five fifth',
  'six sixth',
  'seven seventh',
  'eight eighth',
  'nine ninth',
  'ten tenth',
  'eleven eleventh',
  'twelve twelfth',
  'thirteen thirteenth',
  'fourteen fourteenth',
  'fifteen fifteenth',
];

/** Words that musicians write in several ways, by the one that stands for them. */
const SYNONYMS = new Map(
  [
    ...NUMBERS.map((words, i) => `${i + 1} ${words}`),
    'major maj dur',
    'minor min moll',
    'diminished dim',
    'augmented aug',
    'dominant dom',
    'suspended sus',
    'inversion inv',
    'flat b',
    'sharp #',
  ].flatMap(line => {
    const [word, ...others] = line.split(' ');
    return others.map(other => [other, word]);
  }),
);

/**
 * A symbol as a keyboard has it, with its case: `m7(♭5)` → `m7b5`, `I – V` → `I-V`.
 * @param {string} text
 */
export const asTyped = text =>
  // Before `asSeen`, which makes an o of the ordinal sign that stands in for °.
  asSeen(text.replace(/[º˚]/g, '°'))
    .replace(/♭/g, 'b')
    .replace(/♯/g, '#')
    .replace(/[△∆^]/g, 'Δ')
    .replace(/[Ø∅]/g, 'ø')
    .replace(/ ?[-‐–—−] ?/g, '-')
    .replace(/\((\S+)\)$/, '$1');

/**
 * `fold('Für Elise')` → `'fur elise'`
 * @param {string} text
 */
export const fold = text =>
  tidy(
    caseless(asTyped(text))
      .normalize('NFD')
      .replace(/[\u0300-\u036F'‘’`]/g, '')
      .replace(/ø/g, 'o')
      .replace(/[-,.!:]/g, ' '),
  );

/** As in thirds, but not bass or sus. */
const PLURAL = /^(.{2,}[^su])s$/;

/**
 * The words of a text, each as written and as what it means.
 * `wordsOf('Dom7')` → `[{typed: 'dom', meant: 'dominant'}, {typed: '7', meant: '7'}]`
 * @param {string} text
 */
export const wordsOf = text =>
  fold(text)
    .replace(/(\d)((st|nd|rd|th)s?|[snrt])\b/g, '$1')
    .split(/[ ()]|(\d+|#)/)
    .filter(Boolean)
    .map(typed => {
      const singular = typed.replace(PLURAL, '$1');
      return { typed, meant: SYNONYMS.get(singular) ?? singular };
    });
