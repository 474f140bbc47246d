import { asSeen, caseless, tidy } from '../typedText';
import { ITEMS } from './catalogue';

/**
 * Writes symbols as a keyboard has them: `m7♭5` → `m7b5`, `I–V` → `I V`.
 * @param {string} text
 */
const asTyped = text =>
  tidy(
    asSeen(text)
      .replace(/♭/g, 'b')
      .replace(/['‘’`]/g, '')
      .replace(/[-‐–—,.!]/g, ' '),
  );

/**
 * `fold('Für Elise')` → `'fur elise'`
 * @param {string} text
 */
const fold = text =>
  caseless(asTyped(text))
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/ø/g, 'o');

/** @param {import('./catalogue').Item} item */
function entryFor(item) {
  const songs = item.hooks.map(({ title, by }) => `${title} ${by}`).join(' ');
  const text = fold(`${item.name} ${item.abbrev} ${songs}`);
  return {
    item,
    symbol: asTyped(item.abbrev),
    abbrev: fold(item.abbrev),
    name: fold(item.name),
    text,
    words: text.split(/[ (]/),
  };
}

/** @type {ReturnType<typeof entryFor>[] | undefined} */
let entries;

/**
 * The sounds whose name, abbreviation or song matches, the closest first.
 * @param {string} query
 */
export function searchItems(query) {
  const phrase = fold(query);
  if (phrase === '') {
    return ITEMS;
  }
  const symbol = asTyped(query);
  const terms = phrase.split(' ');
  entries ??= ITEMS.map(entryFor);
  return entries
    .map(entry => ({
      item: entry.item,
      rank: [
        entry.symbol === symbol,
        entry.abbrev === phrase || entry.name === phrase,
        entry.name.includes(phrase) || entry.abbrev.includes(phrase),
        entry.text.includes(phrase),
        terms.every(term => entry.words.some(word => word.startsWith(term))),
      ].indexOf(true),
    }))
    .filter(({ rank }) => rank >= 0)
    .sort((a, b) => a.rank - b.rank)
    .map(({ item }) => item);
}
