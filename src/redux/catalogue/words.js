import { fold } from './searchTerms';
import wordData from './words.json';

/**
 * A word that the lessons use, explained.
 * @typedef {object} Word
 * @property {string} title
 * @property {string[]} text Its paragraphs.
 * @property {{title: string, itemId: string, mode: import('./tracks').Mode, rootMidi?: number}[]} examples
 */

export const WORDS = /** @type {Word[]} */ (wordData);

/**
 * The words that start as the query does, or that it names in the plural.
 * @param {string} query
 */
export function searchWords(query) {
  const typed = fold(query);
  return WORDS.filter(({ title }) => `${fold(title)}s`.startsWith(typed));
}
