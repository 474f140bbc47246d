import { weakMapMemoize } from '@reduxjs/toolkit';
import { fold } from './searchTerms';
import { SONGBOOK } from './songbook';

/** Fewer would find tunes for a symbol, such as m or do. */
const FEWEST_LETTERS = 3;

/** @param {string} text */
const wordsIn = text => fold(text.replace(/[()?ʻ]/g, '')).split(' ');

export const prepareSongSearch = weakMapMemoize(() =>
  SONGBOOK.map(song => ({ song, words: wordsIn(`${song.title} ${song.by}`) })),
);

/**
 * The real tunes with a word, of their title or composer, that starts as each of the query's does.
 * @param {string} query
 */
export function searchSongs(query) {
  const terms = wordsIn(query);
  return terms.every(term => term.length < FEWEST_LETTERS)
    ? []
    : prepareSongSearch()
        .filter(({ words }) =>
          terms.every(term => words.some(word => word.startsWith(term))),
        )
        .map(({ song }) => song);
}
