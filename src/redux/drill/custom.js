import * as v from 'valibot';
import { MODES, TRACKS, TRACK_MODES, idsOfTrack } from '../catalogue/catalogue';
import { within } from '../settings/settingsSlice';

/** @typedef {import('../catalogue/catalogue').Track} Track */

export const ROUND_LIMITS = { min: 5, max: 100, step: 5 };
const DEFAULT_ROUNDS = 20;
const MIN_ITEMS = 2;

/** What the Custom form holds, and a preset keeps. */
export const SelectionSchema = v.object({
  track: v.picklist(TRACKS),
  itemIds: v.array(v.string()),
  modes: v.array(v.picklist(MODES)),
  rounds: within(ROUND_LIMITS),
});

/** @typedef {v.InferOutput<typeof SelectionSchema>} Selection */

/**
 * A whole track in its usual direction, ready to start.
 * @param {Track} track
 * @returns {Selection}
 */
export const wholeTrack = track => ({
  track,
  itemIds: idsOfTrack(track),
  modes: track === 'chord' ? ['harmonic'] : [TRACK_MODES[track][0]],
  rounds: DEFAULT_ROUNDS,
});

/**
 * What keeps a selection from being played or saved, by field.
 * @param {Selection} selection
 */
export const problemsOf = ({ itemIds, modes }) => ({
  itemIds:
    itemIds.length < MIN_ITEMS ? `Pick at least ${MIN_ITEMS} sounds` : null,
  modes: modes.length === 0 ? 'Pick at least 1 direction' : null,
});

/** @param {Selection} selection */
export const isPlayable = selection =>
  !Object.values(problemsOf(selection)).some(Boolean) &&
  selection.itemIds.every(id => idsOfTrack(selection.track).includes(id)) &&
  selection.modes.every(mode => TRACK_MODES[selection.track].includes(mode));

/**
 * @param {Selection} selection
 * @returns {import('./session').Setup}
 */
export const customSetup = ({ track, itemIds, modes, rounds }) => ({
  kind: 'custom',
  lessonId: null,
  track,
  itemIds,
  modes,
  roundsPlanned: rounds,
});

/**
 * Ticks or unticks one of `all`, keeping their order.
 * @template Value
 * @param {Value[]} all
 * @param {Value[]} chosen
 * @param {Value} value
 */
export const toggled = (all, chosen, value) =>
  all.filter(each => chosen.includes(each) !== (each === value));
