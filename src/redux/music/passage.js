/** Durations are in ticks, so that sixteenths and triplets are both whole numbers. */
export const QUARTER = 12;
export const HALF = 2 * QUARTER;
export const WHOLE = 4 * QUARTER;

/** The tempo setting at which a tune or a rhythm has its own pace. */
export const OWN_PACE_BPM = 100;

/** In ticks. */
export const METRES = {
  '2/4': { bar: 24, beat: 12 },
  '3/4': { bar: 36, beat: 12 },
  '4/4': { bar: 48, beat: 12 },
  '6/8': { bar: 36, beat: 18 },
};

/** @typedef {keyof typeof METRES} Metre */

/**
 * Notes that start and end together. One with none is a rest.
 * @typedef {object} Event
 * @property {import('./notes').Note[]} notes Low to high.
 * @property {number} ticks
 * @property {string} [degree] Of one note in a key, or of a chord's bass where that is asked.
 * @property {string} [numeral] Of a chord in a key.
 */

/**
 * Music as it is written. The player and the screens both read this.
 * @typedef {object} Passage
 * @property {Event[]} events
 * @property {number} bpm In quarter notes.
 * @property {import('./keys').Key} [key]
 * @property {Metre} [metre] Without one it has no bars.
 * @property {number} [pickup] The ticks before its first bar line, if it starts within a bar.
 * @property {boolean} [isBassLed] Its lowest part is played over the others.
 * @property {'under' | 'countedIn'} [click] On each beat of its metre, and for a bar before it too if it is counted in.
 * @property {boolean} [isUnpitched] Its one pitch means nothing, and is not shown.
 */

/**
 * @param {number} ticks
 * @returns {Event}
 */
export const restOf = ticks => ({ notes: [], ticks });

/** @type {Passage} 0.4 s, between two sounds that are compared. */
export const SHORT_REST = { events: [restOf(QUARTER)], bpm: 150 };

/** @param {Passage} passage */
export const notesIn = ({ events }) => events.flatMap(event => event.notes);

/** @param {{notes: import('./notes').Note[]}} event */
export const pitchesIn = ({ notes }) => notes.map(note => note.midi);

const MOST_NOTES_A_SECOND = 4;

/**
 * The tempo, slowed if the shortest note would be too quick to follow.
 * @param {Event[]} events
 * @param {number} bpm
 */
export function unhurried(events, bpm) {
  const shortest = Math.min(
    ...events.flatMap(({ notes, ticks }) => (notes.length > 0 ? ticks : [])),
  );
  return Math.min(bpm, (60 * MOST_NOTES_A_SECOND * shortest) / QUARTER);
}

/**
 * The tick at which each event starts, and then the one at which the last ends.
 * @param {{ticks: number}[]} events
 */
export const startsOf = events =>
  events.reduce((starts, { ticks }, i) => [...starts, starts[i] + ticks], [0]);

/**
 * A bar of clicks alone.
 * @param {Passage} passage
 * @returns {Passage}
 */
export const countInTo = ({ bpm, metre = '4/4' }) => ({
  events: [restOf(METRES[metre].bar)],
  bpm,
  metre,
  click: 'under',
});
