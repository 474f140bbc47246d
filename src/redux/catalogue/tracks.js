export const MODES = /** @type {const} */ ([
  'ascending',
  'descending',
  'harmonic',
]);

/** @typedef {typeof MODES[number]} Mode */
/** @typedef {'interval' | 'chord' | 'scale' | 'progression' | 'cadence' | 'degree' | 'numeral'} Track */
/** @typedef {'name' | 'inKey' | 'dictation'} ExerciseName */

/**
 * All that sets one track apart from another.
 * @typedef {object} Traits
 * @property {'distance' | 'stack' | 'sequence' | 'ending' | 'degree' | 'numeral'} form
 * Two notes, notes over a root or chords in turn; or in a key a phrase, one note or one chord.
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
  cadence: {
    form: 'ending',
    modes: ['harmonic'],
    usualMode: 'harmonic',
    exercises: ['inKey'],
    titledBy: 'nothing',
    listedBy: 'abbrev',
  },
  degree: {
    form: 'degree',
    modes: ['ascending'],
    usualMode: 'ascending',
    exercises: ['inKey', 'dictation'],
    titledBy: 'nothing',
    listedBy: 'abbrev',
  },
  numeral: {
    form: 'numeral',
    modes: ['harmonic'],
    usualMode: 'harmonic',
    exercises: ['dictation'],
    titledBy: 'nothing',
    listedBy: 'abbrev',
  },
};

export const TRACKS = /** @type {Track[]} */ (Object.keys(TRAITS));
