import { fold } from './searchTerms';
import wordData from './words.json';

/**
 * A word that the lessons use, explained.
 * @typedef {object} Word
 * @property {string} title
 * @property {string} [brief] For a link, where the title is long.
 * @property {string[]} [aliases] What else a search finds it by.
 * @property {string[]} text Its paragraphs, with notes in braces.
 * @property {Record<'do' | 'la' | 'none', string>} [syllables] One more, by where minor starts, or for a learner with no syllables.
 * @property {string[]} units Those whose first lessons use it.
 * @property {{title: string, itemId: string, mode: import('./tracks').Mode, rootMidi?: number}[]} examples
 */

export const WORDS = /** @type {Word[]} */ (wordData);

/**
 * The words with a part that starts as the query does, or that it names in the plural.
 * @param {string} query
 */
export function searchWords(query) {
  const typed = fold(query);
  return WORDS.filter(({ title, aliases = [] }) =>
    [title, ...title.split(/, | and /), ...aliases].some(each =>
      `${fold(each)}s`.startsWith(typed),
    ),
  );
}

const FIRST_LESSONS = 2;

/**
 * The words that come in at the start of a lesson's unit. All of the first unit is a start.
 * @param {import('./lessons').Lesson} lesson
 */
export const wordsNewIn = ({ unit, place }) =>
  place <= FIRST_LESSONS || unit.after === null
    ? WORDS.filter(({ units }) => units.includes(unit.id))
    : [];
