export const MODES = /** @type {const} */ ([
  'ascending',
  'descending',
  'harmonic',
]);

/** @typedef {typeof MODES[number]} Mode */
/** @typedef {'interval' | 'chord' | 'scale' | 'progression' | 'cadence' | 'degree' | 'numeral' | 'rhythm'} Track */

/**
 * All that sets one track apart from another.
 * @typedef {object} Traits
 * @property {'distance' | 'stack' | 'sequence' | 'ending' | 'degree' | 'numeral' | 'pattern'} form
 * Two notes, notes over a root or chords in turn; or in a key a phrase, one note or one chord; or a beat or two of rhythm.
 * @property {Mode[]} modes Those that it can play in.
 * @property {boolean} [isNumbered] Its symbols are bare numbers, which a search takes for other tracks' first.
 */

/** @type {Record<Track, Traits>} */
export const TRAITS = {
  interval: { form: 'distance', modes: [...MODES] },
  chord: { form: 'stack', modes: [...MODES] },
  scale: { form: 'stack', modes: ['ascending', 'descending'] },
  progression: { form: 'sequence', modes: ['harmonic'] },
  cadence: { form: 'ending', modes: ['harmonic'] },
  degree: {
    form: 'degree',
    isNumbered: true,
    modes: ['ascending'],
  },
  numeral: { form: 'numeral', modes: ['harmonic'] },
  rhythm: { form: 'pattern', modes: ['ascending'] },
};

export const TRACKS = /** @type {Track[]} */ (Object.keys(TRAITS));
