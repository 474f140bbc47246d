import * as v from 'valibot';
import { idsOfTrack } from '../catalogue/catalogue';
import { TRACKS, TRAITS } from '../catalogue/tracks';
import { CountSchema, IdSchema, within } from '../schemas';

/** @typedef {import('../catalogue/tracks').Track} Track */

export const ROUND_LIMITS = { min: 5, max: 100, step: 5 };
const DEFAULT_ROUNDS = 20;
const MIN_ITEMS = 2;

/**
 * What the Custom form holds, and a preset keeps.
 * @typedef {object} Selection
 * @property {Track} track
 * @property {string[]} itemIds
 * @property {import('../catalogue/tracks').Mode[]} modes
 * @property {number} rounds
 */

/** As stored, where it may name what this release does not know. */
export const SelectionSchema = v.object({
  track: IdSchema,
  itemIds: v.array(IdSchema),
  modes: v.array(IdSchema),
  rounds: v.pipe(CountSchema, within(ROUND_LIMITS)),
});

/** @typedef {v.InferOutput<typeof SelectionSchema>} StoredSelection */

/**
 * As much of a stored selection as this release knows, if it knows the track.
 * @param {StoredSelection} stored
 * @returns {Selection | undefined}
 */
export function knownPartOf(stored) {
  const track = TRACKS.find(each => each === stored.track);
  return (
    track && {
      track,
      itemIds: idsOfTrack(track).filter(id => stored.itemIds.includes(id)),
      modes: TRAITS[track].modes.filter(mode => stored.modes.includes(mode)),
      rounds: stored.rounds,
    }
  );
}

/**
 * A whole track in its usual direction, ready to start.
 * @param {Track} track
 * @returns {Selection}
 */
export const wholeTrack = track => ({
  track,
  itemIds: idsOfTrack(track),
  modes: [TRAITS[track].usualMode],
  rounds: DEFAULT_ROUNDS,
});

/**
 * What keeps a selection from being played or saved, by field.
 * @param {StoredSelection} selection
 */
export const problemsOf = ({ itemIds, modes }) => ({
  itemIds:
    itemIds.length < MIN_ITEMS ? `Pick at least ${MIN_ITEMS} sounds` : null,
  modes: modes.length === 0 ? 'Pick at least 1 direction' : null,
});

/** @param {StoredSelection} selection */
export const isPlayable = selection =>
  !Object.values(problemsOf(selection)).some(Boolean);

/**
 * Ticks or unticks one of `all`, keeping their order.
 * @template Value
 * @param {Value[]} all
 * @param {Value[]} chosen
 * @param {Value} value
 */
export const toggled = (all, chosen, value) =>
  all.filter(each => chosen.includes(each) !== (each === value));
