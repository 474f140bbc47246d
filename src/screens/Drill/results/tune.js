import { getSong } from '../../../redux/catalogue/songbook';
import { line } from './line';

/** @type {import('./views').View} */
export const tune = {
  ...line,
  wordsOf: (facts, names) => ({
    ...line.wordsOf(facts, names),
    title: getSong(facts.songId).title,
  }),
};
