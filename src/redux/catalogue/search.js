import { ITEMS } from './catalogue';
import { fold, asTyped, wordsOf } from './searchTerms';
import { TRAITS } from './tracks';
import { songsOf } from './tunes';

/** @typedef {ReturnType<typeof wordsOf>} Words */

/** @param {Words} words */
const meaningOf = words => words.map(word => word.meant).join(' ');

/** @param {import('./catalogue').Item} item */
function entryFor(item) {
  const { name, abbrev, aliases, track } = item;
  const { isNumbered } = TRAITS[track];
  const names = [name, abbrev, ...aliases];
  const songs = songsOf(item).map(({ title, alias = '', by }) =>
    [title, alias, by].join(' '),
  );
  const symbols = [abbrev, ...aliases].map(asTyped);
  return {
    item,
    ownSymbol: isNumbered ? '' : symbols[0],
    takesRoot: TRAITS[track].form === 'stack',
    symbols,
    anyCase: symbols.map(each => each.toLowerCase()),
    name: fold(name),
    meanings: (isNumbered ? [name, ...aliases] : names).map(each =>
      meaningOf(wordsOf(each)),
    ),
    names: names.map(each => wordsOf(`${each} ${track}`)),
    everything: wordsOf([name, track, ...songs].join(' ')),
    title: fold(`${name} ${abbrev}`),
    songs: fold(songs.join(' ')),
  };
}

/** @typedef {ReturnType<typeof entryFor>} Entry */
/** @typedef {(entry: Entry) => boolean} Match */

/** @type {Entry[] | undefined} */
let entries;

/** Builds the index, which a screen can do before the first key. */
export const prepareSearch = () => (entries ??= ITEMS.map(entryFor));

/** Letters with figures, or a Roman numeral: `M3`, `7#9`, `bVI`. */
const SYMBOL = /^(?=.*\d)(?=.*\D)[^ -]+$|^b?[iv]+$/;
/** A note under any naming: B♭, H, Es or Sol♯. */
const NOTE = /(?:do|re|mi|fa|sol|la|si)[#b]?|[ae]s|[a-h](?:[#b]|[ie]s)?/.source;
/** The C of Cmaj7, or the Es of Es7. The d of do is none. */
const ROOTS = [/^[A-Ha-h][#b]?(?!o$)/, RegExp(`^(?:${NOTE})(?=.)`, 'i')];

/**
 * Whether a symbol has this one at its start or as a later part: `7sus4` has `sus4`.
 * @param {string} symbol
 * @param {string} part
 */
function hasPart(symbol, part) {
  const at = symbol.indexOf(part);
  return at === 0 || (at > 0 && /[\d ]/.test(symbol[at - 1]));
}

/**
 * Whether each term is one of the words or, unless it is a number, starts one.
 * @param {Words} words
 * @param {Words} terms
 */
const holds = (words, terms) =>
  terms.length > 0 &&
  terms.every(term =>
    words.some(
      word =>
        word.meant === term.meant ||
        (!Number(term.typed) && word.typed.startsWith(term.typed)),
    ),
  );

/**
 * The ways that an entry can match a text, the closest first.
 * @param {string} query
 */
function matchesFor(query) {
  const symbol = asTyped(query);
  const phrase = fold(query);
  const terms = wordsOf(query);
  const meaning = meaningOf(terms);
  const anyCase = symbol.toLowerCase();
  const rootless = ROOTS.map(root => symbol.replace(root, ''));

  /** @type {Match[]} */
  const exact = [
    entry => entry.ownSymbol === symbol,
    entry => entry.name === phrase,
    entry => entry.symbols.includes(symbol),
    entry => meaning !== '' && entry.meanings[0] === meaning,
    entry => meaning !== '' && entry.meanings.includes(meaning),
    entry => entry.anyCase.includes(anyCase),
    entry =>
      entry.takesRoot && rootless.some(each => entry.symbols.includes(each)),
  ];
  /** @type {Match[]} */
  const loose = [
    ({ names }) => holds(names[0], terms),
    ({ names }) => names.some(words => holds(words, terms)),
    ({ title }) => phrase !== '' && title.includes(phrase),
    ({ songs }) => phrase !== '' && songs.includes(phrase),
    ({ everything }) => holds(everything, terms),
  ];
  /** @type {Match} */
  const longer = entry => entry.anyCase.some(each => hasPart(each, anyCase));

  // Read as words, M3 would find every name with an m and a three.
  const isSymbol =
    SYMBOL.test(anyCase) &&
    prepareSearch().some(entry => exact.some(matches => matches(entry)));
  return { exact, loose: isSymbol ? [longer] : loose };
}

/** The name after a root, as in F# minor or B flat major. */
const AFTER_ROOT = RegExp(`^(?:${NOTE})(?:[ -]sharp|[ -]flat)?[ -](.+)`, 'i');

/**
 * The sounds with a name, symbol or song that matches, the closest first.
 * @param {string} query
 */
export function searchItems(query) {
  if (asTyped(query) === '') {
    return ITEMS;
  }
  const readings = [query, AFTER_ROOT.exec(asTyped(query))?.[1]].flatMap(
    text => (text ? matchesFor(text) : []),
  );
  const closestFirst = [
    ...readings.flatMap(({ exact }) => exact),
    ...readings.reverse().flatMap(({ loose }) => loose),
  ];
  return prepareSearch()
    .map(entry => ({
      item: entry.item,
      rank: closestFirst.findIndex(matches => matches(entry)),
    }))
    .filter(({ rank }) => rank >= 0)
    .sort((a, b) => a.rank - b.rank)
    .map(({ item }) => item);
}
