/** The facts that each view of a result shows. The screens put them into words. */

/** @typedef {import('../music/notes').Note} Note */
/** @typedef {import('../music/passage').Passage} Passage */
/** @typedef {import('../music/passage').Event} Event */
/** @typedef {import('./shapes').Explanation} Base */

/**
 * The answer as it sounds, its notes and a guess's, and those that the guess lacked and added.
 * @typedef {{passage: Passage, notes: Note[], guessed: Note[], lacked: Note[], added: Note[]}} Comparison
 */

/**
 * An interval. A guess that was not made equals the answer.
 * @typedef {Base & Comparison & {view: 'distance', mode: import('./shapes').Mode, size: number, guess: {notes: Note[], size: number}}} Distance
 */

/**
 * A chord or a scale. Its root and bass are names, along the line of fifths.
 * @typedef {Base & Comparison & {view: 'stack', itemId: string, root: number, bass: number}} Stack
 */

/**
 * One note of a key.
 * @typedef {Base & {view: 'degree', key: import('../music/keys').Key, event: Event, guess: Event, walk: Passage}} Degree
 */

/**
 * Chords that are named as a whole, or by their `ending`.
 * @typedef {Base & {view: 'sequence' | 'ending', passage: Passage, guess: Passage}} Chords
 */

/**
 * A line, with a mark for each event that was asked.
 * @typedef {Base & {passage: Passage, marks: (import('./shapes').Mark | undefined)[]}} Line
 */

/** @typedef {Line & {songId: string}} Tune A phrase of a real tune. */

/**
 * One note that was to be sung, how it scored, and how it was heard, if the take could be marked.
 * @typedef {import('./shapes').Part & Partial<import('../voice/shapes').Verdict['notes'][number]> & {
 *   score: import('./shapes').Mark | undefined, instead?: Event,
 * }} SungNote
 */

/**
 * @typedef {Base & {
 *   passage: Passage, mode: import('./shapes').Mode, notes: SungNote[], frames: number[],
 *   kind: import('../voice/shapes').Verdict['kind'] | 'skipped', songId?: string,
 * }} Sung
 */

/** @typedef {import('./shapes').Part & import('./shapes').Mark & {beat: number}} MarkedPattern */

/**
 * A rhythm that was taken down. A guess says of each of its events whether it is wrong.
 * @typedef {Base & {passage: Passage, parts: MarkedPattern[], guess?: {passage: Passage, isWrong: boolean[]}}} Patterns
 */

/**
 * A rhythm that was tapped, with its taps and its missed notes in beats.
 * @typedef {Base & {
 *   passage: Passage, parts: MarkedPattern[], beats: boolean[], taps: {at: number, isExtra: boolean}[], missed: number[],
 * }} Tapped
 */

export {};
