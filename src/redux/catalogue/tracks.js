export const MODES = /** @type {const} */ ([
  'ascending',
  'descending',
  'harmonic',
]);

/** @typedef {typeof MODES[number]} Mode */
/** @typedef {'interval' | 'chord' | 'scale' | 'progression'} Track */
/** @typedef {'name'} ExerciseName */

/**
 * All that sets one track apart from another.
 * @typedef {object} Traits
 * @property {'distance' | 'stack' | 'sequence'} form Two notes, notes over a root, or chords in turn.
 * @property {Mode[]} modes Those that it can play in.
 * @property {Mode} usualMode
 * @property {ExerciseName[]} exercises
 * @property {'nothing' | 'symbol' | 'name'} titledBy Over its root, as in D7 or D Dorian.
 * @property {'abbrev' | 'name'} listedBy What reads well in a row of several.
 */

/** @type {Record<Track, Traits>} */
export const TRAITS = {
  interval: {
    form: 'distance',
    modes: [...MODES],
    usualMode: 'ascending',
    exercises: ['name'],
    titledBy: 'nothing',
    listedBy: 'abbrev',
  },
  chord: {
    form: 'stack',
    modes: [...MODES],
    usualMode: 'harmonic',
    exercises: ['name'],
    titledBy: 'symbol',
    listedBy: 'abbrev',
  },
  scale: {
    form: 'stack',
    modes: ['ascending', 'descending'],
    usualMode: 'ascending',
    exercises: ['name'],
    titledBy: 'name',
    listedBy: 'abbrev',
  },
  progression: {
    form: 'sequence',
    modes: ['harmonic'],
    usualMode: 'harmonic',
    exercises: ['name'],
    titledBy: 'nothing',
    listedBy: 'name',
  },
};

export const TRACKS = /** @type {Track[]} */ (Object.keys(TRAITS));
