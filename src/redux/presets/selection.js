import * as v from 'valibot';
import { modesOfTask, taskOf, taskOfSound } from '../catalogue/areas';
import { trackOf } from '../catalogue/catalogue';
import { TRACKS } from '../catalogue/tracks';
import { CountSchema, IdSchema, within } from '../base/schemas';
import { offeredSounds, optionsOf } from './options';

/** @typedef {import('../catalogue/tracks').Track} Track */

export const ROUND_LIMITS = { min: 5, max: 100, step: 5 };
const DEFAULT_ROUNDS = 20;
/** Where each round is long, as its lesson's few show. */
const LONG_ROUNDS = 10;
const NOTES_IN_A_BAR = 3;
export const MIN_ITEMS = 2;

/**
 * @typedef {object} Basis
 * @property {Track} track
 * @property {string[]} itemIds
 * @property {import('../catalogue/tracks').Mode[]} modes
 * @property {number} rounds
 */

/**
 * What the Custom form holds, and a preset keeps.
 * @typedef {Basis & import('./options').Options} Selection
 */

/** As stored, where it may name what this release does not know. */
export const SelectionSchema = v.object({
  track: IdSchema,
  itemIds: v.array(IdSchema),
  modes: v.array(IdSchema),
  rounds: v.pipe(CountSchema, within(ROUND_LIMITS)),
  exercise: v.optional(IdSchema),
  voicing: v.optional(IdSchema),
  key: v.optional(IdSchema),
  style: v.optional(IdSchema),
  length: v.optional(CountSchema),
  level: v.optional(CountSchema),
});

/** @typedef {v.InferOutput<typeof SelectionSchema>} StoredSelection */

/**
 * As much of a stored selection as this release knows, if it knows the track.
 * @param {StoredSelection} stored
 * @returns {Selection | undefined}
 */
export function knownPartOf(stored) {
  const track = TRACKS.find(each => each === stored.track);
  if (!track) {
    return undefined;
  }
  const setting = { track, ...optionsOf({ ...stored, track }) };
  return {
    ...setting,
    itemIds: offeredSounds(setting).filter(
      id => setting.level || stored.itemIds.includes(id),
    ),
    modes: modesOfTask(taskOf(setting)).filter(mode =>
      stored.modes.includes(mode),
    ),
    rounds: stored.rounds,
  };
}

/**
 * As much of a lesson as the form can hold, which has no field for its range.
 * @param {import('../catalogue/catalogue').Pool} pool
 */
export const selectionOf = ({ keys = [], levels, bars, ...pool }) =>
  knownPartOf({
    ...pool,
    track: trackOf(pool.itemIds),
    key: keys.length > 1 ? 'both' : keys[0],
    level: levels?.at(-1),
    length: bars ? NOTES_IN_A_BAR * bars : pool.length,
    rounds:
      (pool.rounds ?? DEFAULT_ROUNDS) > LONG_ROUNDS
        ? DEFAULT_ROUNDS
        : LONG_ROUNDS,
  });

/**
 * @param {Selection} selection With at least one sound.
 * @returns {import('../catalogue/catalogue').Pool}
 */
export const poolOf = ({
  itemIds,
  modes,
  exercise,
  voicing,
  key,
  style,
  length,
  level,
}) => ({
  exercise: taskOfSound({ itemId: itemIds[0], exercise }).exercise,
  itemIds,
  modes,
  ...(voicing === 'open' && { voicing }),
  ...(key && { keys: key === 'both' ? ['major', 'minor'] : [key] }),
  ...(style && { style }),
  ...(length && { length }),
  ...(level && { levels: [level] }),
});

/** @typedef {{kind: 'fewSounds' | 'noDirection'}} Gap */

/**
 * What a selection lacks. It is quick, and searches for no line.
 * @param {StoredSelection} selection
 */
export const gapsIn = ({ itemIds, modes }) =>
  /** @type {Gap[]} */ (
    [
      itemIds.length < MIN_ITEMS && { kind: 'fewSounds' },
      modes.length === 0 && { kind: 'noDirection' },
    ].filter(Boolean)
  );

/** @param {StoredSelection} selection */
export const isComplete = selection => gapsIn(selection).length === 0;

/**
 * Ticks or unticks one of `all`, keeping their order.
 * @template Value
 * @param {Value[]} all
 * @param {Value[]} chosen
 * @param {Value} value
 */
export const toggled = (all, chosen, value) =>
  all.filter(each => chosen.includes(each) !== (each === value));
