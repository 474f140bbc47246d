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
 * @property {ExerciseName[]} exercises The first gives its examples.
 * @property {boolean} [isNumbered] Its symbols are bare numbers, which a search takes for other tracks' first.
 */

/** @type {Record<Track, Traits>} */
export const TRAITS = {
  interval: {
    form: 'distance',
    modes: [...MODES],
    exercises: ['name'],
  },
  chord: {
    form: 'stack',
    modes: [...MODES],
    exercises: ['name'],
  },
  scale: {
    form: 'stack',
    modes: ['ascending', 'descending'],
    exercises: ['name'],
  },
  progression: {
    form: 'sequence',
    modes: ['harmonic'],
    exercises: ['name'],
  },
  cadence: {
    form: 'ending',
    modes: ['harmonic'],
    exercises: ['inKey'],
  },
  degree: {
    form: 'degree',
    isNumbered: true,
    modes: ['ascending'],
    exercises: ['inKey', 'dictation'],
  },
  numeral: {
    form: 'numeral',
    modes: ['harmonic'],
    exercises: ['dictation'],
  },
};

export const TRACKS = /** @type {Track[]} */ (Object.keys(TRAITS));
