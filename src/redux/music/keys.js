import { fifthsOf } from './degrees';
import { alterationOf, plainestRoot, spelt } from './notes';
import { tonesOf } from './numerals';
import { HALF, QUARTER, restOf } from './passage';

/** @typedef {'major' | 'minor'} Quality */
/** @typedef {{tonic: import('./notes').Note, quality: Quality}} Key */
/** @typedef {import('./passage').Event} Event */

export const TONICS = Array.from({ length: 12 }, (_, i) => 55 + i);

export const SCALES = {
  major: ['1', '2', '3', '4', '5', '6', '7'],
  minor: ['1', '2', '♭3', '4', '5', '♭6', '♭7'],
};

/**
 * The key on a pitch, by its plainest name. One that is known only from its
 * chords is spelt by them, as long as it has a signature: there is no G♯ major.
 * @param {number} midi
 * @param {Quality} quality
 * @param {string[]} [numerals]
 * @returns {Key}
 */
export function keyOn(midi, quality, numerals) {
  const scale = SCALES[quality].map(fifthsOf);
  const byChords = plainestRoot(midi, numerals?.flatMap(tonesOf) ?? scale);
  const hasSignature = scale.every(
    step => Math.abs(alterationOf(byChords + step)) < 2,
  );
  const fifths = hasSignature ? byChords : plainestRoot(midi, scale);
  return { tonic: { midi, fifths }, quality };
}

/**
 * Sharps less flats.
 * @param {Key} key
 */
export const signatureOf = ({ tonic, quality }) =>
  tonic.fifths - (quality === 'minor' ? 3 : 0);

/**
 * One note of a key.
 * @param {Key} key
 * @param {{degree: string, height: number}} note Its height is in semitones from the tonic.
 * @param {number} ticks
 * @returns {Event}
 */
export const degreeEvent = ({ tonic }, { degree, height }, ticks) => ({
  notes: spelt([tonic.midi + height], [tonic.fifths + fifthsOf(degree)]),
  ticks,
  degree,
});

/**
 * One chord of a key.
 * @param {Key} key
 * @param {string} numeral
 * @param {number[]} pitches
 * @returns {Event}
 */
export const chordEvent = ({ tonic }, numeral, pitches, ticks = HALF) => ({
  notes: spelt(
    pitches,
    tonesOf(numeral).map(step => tonic.fifths + step),
  ),
  ticks,
  numeral,
});

/** @type {Record<Quality, [string, number[]][]>} From the tonic, with do on top at the end. */
const CADENCES = {
  major: [
    ['I', [-12, 4, 7, 12]],
    ['IV', [-7, 5, 9, 12]],
    ['V', [-5, 2, 7, 11]],
    ['I', [-12, 4, 7, 12]],
  ],
  minor: [
    ['i', [-12, 3, 7, 12]],
    ['iv', [-7, 5, 8, 12]],
    ['V', [-5, 2, 7, 11]],
    ['i', [-12, 3, 7, 12]],
  ],
};
const CADENCE_TICKS = [QUARTER, QUARTER, QUARTER, HALF];
const CADENCE_BPM = 120;

/**
 * What sets a key, and what is enough while it is fresh. Each ends in a rest.
 * @param {Key} key
 * @returns {Record<'cadence' | 'reminder', import('./passage').Passage>}
 */
export function leadsInto(key) {
  const events = [
    ...CADENCES[key.quality].map(([numeral, heights], i) =>
      chordEvent(
        key,
        numeral,
        heights.map(height => key.tonic.midi + height),
        CADENCE_TICKS[i],
      ),
    ),
    restOf(QUARTER),
  ];
  return {
    cadence: { events, bpm: CADENCE_BPM, key },
    reminder: { events: events.slice(-2), bpm: CADENCE_BPM, key },
  };
}
