import { weakMapMemoize } from '@reduxjs/toolkit';
import { cheapestLine, searchLine } from '../lines/search';
import { chordIn } from './chordShapes';
import { SOPRANO, leadsWell, motionOf } from './voiceLeading';

/** @typedef {import('./chordShapes').Chord} Chord */
/** @typedef {import('../lines/search').Option<number[]>} Option */

/** @type {(chord: Chord) => Option[]} */
const openingsOf = weakMapMemoize(chord =>
  chord.shapes.map(value => ({ value, weight: 1 })),
);

/** @type {(chord: Chord, next: Chord, pitches: number[]) => Option[]} The shapes that may follow one. */
const followersOf = weakMapMemoize((chord, next, pitches) => {
  const from = { chord, pitches };
  return next.shapes
    .filter(shape => leadsWell(from, { chord: next, pitches: shape }))
    .map(value => ({ value, weight: Math.exp(-motionOf(pitches, value) / 3) }));
});

/**
 * Chords to voice. A phrase that closes ends with do on top.
 * @typedef {{numerals: string[], tonicMidi: number, closes?: boolean}} Phrase
 */

/**
 * The shapes that each chord of a phrase may take, after the one before.
 * @param {Phrase} phrase
 * @returns {(last: number[] | undefined, place: number) => Option[]}
 */
function shapesIn({ numerals, tonicMidi, closes }) {
  const tonic = tonicMidi % 12;
  const chords = numerals.map(numeral => chordIn(numeral, tonic));
  return (last, place) => {
    const options = last
      ? followersOf(chords[place - 1], chords[place], last)
      : openingsOf(chords[0]);
    return closes && place === chords.length - 1
      ? options.filter(({ value }) => value[SOPRANO] % 12 === tonic)
      : options;
  };
}

/**
 * Gives chords to four voices, afresh each time, or null if the rules allow no
 * way. The first is drawn evenly, and the others by e^(−motion / 3).
 * @param {Phrase} phrase
 * @param {import('../../base/random').Random} random
 * @returns {number[][] | null}
 */
export function voice(phrase, random) {
  const shapesAfter = shapesIn(phrase);
  /** The shapes of each chord that were found to lead nowhere, so that none is searched twice. */
  const tried = phrase.numerals.map(() => new Set());
  return searchLine(
    {
      length: phrase.numerals.length,
      /** @param {number[][]} line */
      optionsAfter(line) {
        const [last, place] = [line.at(-1), line.length];
        tried[place - 1]?.add(last);
        return shapesAfter(last, place).filter(
          option => !tried[place].has(option.value),
        );
      },
    },
    random,
  );
}

/** More than any motion, so that a chord which can stay just as it was does. */
const COST_OF_A_CHANGE = 100;

/**
 * The voicing within the rules that is nearest to some other chords.
 * @param {Phrase} phrase
 * @param {number[][]} model
 */
export function voiceLike(phrase, model) {
  const shapesAfter = shapesIn(phrase);
  return cheapestLine({
    length: phrase.numerals.length,
    /** @param {number[] | undefined} last */
    optionsAfter: (last, place) =>
      shapesAfter(last, place).map(option => option.value),
    costOf(shape, _last, place) {
      const motion = motionOf(model[Math.min(place, model.length - 1)], shape);
      return motion && COST_OF_A_CHANGE + motion;
    },
  });
}

/** @type {(numerals: string[], tonicMidi: number) => boolean} */
export const canVoice = (numerals, tonicMidi) =>
  voice({ numerals, tonicMidi }, () => 0.5) !== null;

/**
 * One chord, placed as near as it can be to another.
 * @param {string} numeral
 * @param {number} tonicMidi
 * @param {number[]} near
 */
export const voiceNear = (numeral, tonicMidi, near) =>
  chordIn(numeral, tonicMidi % 12).shapes.reduce((best, shape) =>
    motionOf(near, shape) < motionOf(near, best) ? shape : best,
  );
