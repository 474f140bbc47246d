import { ending, sequence } from './chords';
import { degree } from './degree';
import { distance } from './distance';
import { line } from './line';
import { patterns } from './patterns';
import { stack } from './stack';
import { sung } from './sung';
import { tapped } from './tapped';
import { tune } from './tune';

/**
 * A result in words, for the card and for a screen reader alike.
 * @typedef {object} Words
 * @property {string} [verdict] If not whether the one sound was named.
 * @property {boolean} [isRight] If not as the round was scored.
 * @property {string} title
 * @property {string} notes
 * @property {string} difference What set a guess apart, if anything.
 */

/**
 * One way of showing a result.
 * @template [Facts=any]
 * @typedef {object} View
 * @property {(facts: Facts, names: import('../../words/names').Names) => Words} wordsOf
 * @property {import('react').ComponentType<{facts: Facts, words: Words, heading?: import('react').ReactNode}>} Figure
 * @property {{title: string, label: string}} [guess] The button for the learner's response, if that was no guess.
 * @property {{title: string, label: string}} [extra] The button for its explanation's `extra`.
 */

/** @type {Record<string, View>} By the name that an exercise's `explain` gives. */
export const VIEWS = {
  distance,
  stack,
  degree,
  sequence,
  ending,
  line,
  tune,
  sung,
  tapped,
  patterns,
  bass: {
    ...line,
    extra: { title: 'Bass alone', label: 'Play the bass alone' },
  },
};
