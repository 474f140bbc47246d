import { pitchClassOf } from '../music/notes';
import itemData from './items.json';
import { TRACKS, TRAITS } from './tracks';

/** @typedef {import('./tracks').Mode} Mode */
/** @typedef {import('./tracks').Track} Track */
/** @typedef {import('../music/keys').Quality} Quality */

/**
 * A song to remember a sound by.
 * @typedef {object} Hook
 * @property {string} title
 * @property {string} [alias] What else people call it, for search.
 * @property {string} by
 * @property {string} where
 * @property {Mode} [direction] Given where the song runs one way.
 */

/**
 * One or two beats of rhythm.
 * @typedef {object} Pattern
 * @property {number[]} ticks Of each note. A rest's are negative.
 * @property {'4/4' | '6/8'} metre
 * @property {number} bpm In beats, of the lesson that brings it in.
 * @property {boolean} [isTriplet]
 * @property {string[]} [soundsLike] Two patterns of one beat whose notes start just when its own do.
 */

/**
 * A sound that the learner names.
 * @typedef {object} Item
 * @property {string} id
 * @property {Track} track
 * @property {string} name
 * @property {string} abbrev
 * @property {string} [afterRoot] What follows a root in its title, as in Dm7 or D Dorian.
 * @property {string} spoken What a screen reader calls it.
 * @property {string[]} aliases Its other names and symbols, for search.
 * @property {string} formula Its degrees from the bass up, as in `1 ♭3 5`, or its numerals.
 * @property {number[]} semitones Above its lowest note, or a degree's above the tonic. Chords in a key have none.
 * @property {string} [inversionOf] The chord in root position.
 * @property {number} [inversion] From 1.
 * @property {string[]} [numerals] A progression's chords, or a chord of a key.
 * @property {Record<Quality, string[]>} [forms] A cadence's phrases, as numerals.
 * @property {boolean} [closes] Whether a cadence ends with do on top.
 * @property {string} [bothNames] A cadence's, as in Perfect (authentic).
 * @property {string} [solfege] A degree's syllable.
 * @property {Pattern} [pattern] A rhythm's.
 * @property {string} description
 * @property {Hook[]} hooks
 * @property {boolean} [isSungOnly] It is never a button.
 * @property {boolean} premium
 */

/**
 * What some rounds are drawn from. Its sounds are their answer buttons, so all
 * are of one track.
 * @typedef {object} Pool
 * @property {import('./areas').ExerciseName} exercise
 * @property {string[]} itemIds
 * @property {Mode[]} modes
 * @property {number} [rounds] Its share of a session of several pools.
 * @property {'open'} [voicing] Of chords.
 * @property {Quality[]} [keys]
 * @property {number} [keyRounds] How long a key is kept, if not five rounds.
 * @property {number} [length] Of a line, with the tonic chord that starts one.
 * @property {2 | 4} [bars] Of a melody, in place of its length.
 * @property {number} [bpm] Of a rhythm, in beats.
 * @property {number} [beats] Of a rhythm, if not as many as its patterns allow.
 * @property {boolean} [isEchoed] Both notes of a sung interval are heard first.
 * @property {number[]} [range] The lowest and highest note of a melody or a degree, from the tonic.
 * @property {number[]} [levels] Of the songbook's tunes.
 * @property {import('../music/lines/chordLine').Style} [style] Of a line of chords.
 */

export const ITEMS = /** @type {Item[]} */ (itemData);

const itemsById = Object.fromEntries(ITEMS.map(item => [item.id, item]));

/** @param {string} id */
export const getItem = id => itemsById[id];

/** @param {string} id */
export const traitsOf = id => TRAITS[getItem(id).track];

const idsByTrack = Object.fromEntries(
  TRACKS.map(track => [
    track,
    ITEMS.filter(item => item.track === track && !item.isSungOnly).map(
      item => item.id,
    ),
  ]),
);

/**
 * Those that have a button.
 * @param {Track} track
 */
export const idsOfTrack = track => idsByTrack[track];

/**
 * The track that some sounds share, if they do.
 * @param {string[]} itemIds
 * @returns {Track | 'mixed'}
 */
export const trackOf = itemIds =>
  itemIds.every(id => getItem(id).track === getItem(itemIds[0]).track)
    ? getItem(itemIds[0]).track
    : 'mixed';

/**
 * The degrees of an interval, a chord or a scale, from the bass up.
 * @param {string} id
 */
export const degreesOf = id => getItem(id).formula.split(' ');

/** @param {string} id Of a rhythm. */
export const patternOf = id => /** @type {Pattern} */ (getItem(id).pattern);

const DEGREES_BY_HEIGHT = idsOfTrack('degree')
  .map(getItem)
  .sort((a, b) => a.semitones[0] - b.semitones[0]);

/** @param {number} height Semitones from the tonic. */
export const degreeAt = height => DEGREES_BY_HEIGHT[pitchClassOf(height)];
