import { ITEMS } from './catalogue';
import { fold, symbolOf, wordsOf } from './searchTerms';

/** @typedef {ReturnType<typeof wordsOf>} Words */

/** @param {Words} words */
const meaningOf = words => words.map(word => word.meant).join(' ');

/** @param {import('./catalogue').Item} item */
function entryFor(item) {
  const { name, abbrev, aliases, track, hooks } = item;
  const names = [name, abbrev, ...aliases];
  const songs = hooks.map(({ title, alias = '', by }) =>
    [title, alias, by].join(' '),
  );
  return {
    item,
    symbols: [abbrev, ...aliases].map(symbolOf),
    name: fold(name),
    meanings: names.map(each => meaningOf(wordsOf(each))),
    names: names.map(each => wordsOf(`${each} ${track}`)),
    everything: wordsOf([name, track, ...songs].join(' ')),
    title: fold(`${name} ${abbrev}`),
    songs: fold(songs.join(' ')),
  };
}

/** @type {ReturnType<typeof entryFor>[] | undefined} */
let entries;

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
 * The sounds with a name, symbol or song that matches, the closest first.
 * @param {string} query
 */
export function searchItems(query) {
  const symbol = symbolOf(query);
  if (symbol === '') {
    return ITEMS;
  }
  const phrase = fold(query);
  const terms = wordsOf(query);
  const meaning = meaningOf(terms);

  /** @type {((entry: ReturnType<typeof entryFor>) => boolean)[]} */
  const closestFirst = [
    ({ symbols }) => symbols[0] === symbol,
    ({ name }) => name === phrase,
    ({ symbols }) => symbols.includes(symbol),
    ({ meanings }) => meaning !== '' && meanings[0] === meaning,
    ({ meanings }) => meaning !== '' && meanings.includes(meaning),
    ({ names }) => holds(names[0], terms),
    ({ names }) => names.some(words => holds(words, terms)),
    ({ title }) => phrase !== '' && title.includes(phrase),
    ({ songs }) => phrase !== '' && songs.includes(phrase),
    ({ everything }) => holds(everything, terms),
  ];
  entries ??= ITEMS.map(entryFor);
  return entries
    .map(entry => ({
      item: entry.item,
      rank: closestFirst.findIndex(matches => matches(entry)),
    }))
    .filter(({ rank }) => rank >= 0)
    .sort((a, b) => a.rank - b.rank)
    .map(({ item }) => item);
}
