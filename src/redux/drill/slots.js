import { beatsIn } from '../exercises/rhythm/patterns';

export const HELD = '';

/**
 * A line being taken down.
 * @typedef {object} Slots
 * @property {(string | null)[]} answerIds The second slot of a pattern that fills two holds `HELD`.
 * @property {number | null} cursor The slot that a tap fills. A full line has none until one is chosen.
 * @property {Slots | null} before As they stood before the last entry.
 */

/**
 * @param {number} count
 * @returns {Slots}
 */
export const emptySlots = count => ({
  answerIds: Array(count).fill(null),
  cursor: 0,
  before: null,
});

/** @type {(slots: Slots, itemId: string) => boolean} */
export const fits = ({ answerIds, cursor }, itemId) =>
  (cursor ?? 0) + beatsIn(itemId) <= answerIds.length;

/**
 * Fills the chosen slot, in place of whatever it overlaps, and moves on to the next empty one.
 * @param {Slots} slots
 * @param {string} itemId
 * @returns {Slots}
 */
export function entering(slots, itemId) {
  const { cursor } = slots;
  if (cursor === null || !fits(slots, itemId)) {
    return slots;
  }
  const end = cursor + beatsIn(itemId);
  const answerIds = slots.answerIds.map((id, place) => {
    if (place >= cursor && place < end) {
      return place === cursor ? itemId : HELD;
    }
    return place === end && id === HELD ? null : id;
  });
  const ahead = answerIds.indexOf(null, cursor);
  const next = ahead < 0 ? answerIds.indexOf(null) : ahead;
  return { answerIds, cursor: next < 0 ? null : next, before: slots };
}

/** @param {Slots} slots */
export const isFull = ({ answerIds }) => !answerIds.includes(null);
