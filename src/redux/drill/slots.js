/**
 * A line being taken down.
 * @typedef {object} Slots
 * @property {(string | null)[]} answerIds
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

/**
 * Fills the chosen slot, and moves on to the next empty one.
 * @param {Slots} slots
 * @param {string} itemId
 * @returns {Slots}
 */
export function entering(slots, itemId) {
  const { cursor } = slots;
  if (cursor === null) {
    return slots;
  }
  const answerIds = slots.answerIds.map((id, place) =>
    place === cursor ? itemId : id,
  );
  const ahead = answerIds.indexOf(null, cursor);
  const next = ahead < 0 ? answerIds.indexOf(null) : ahead;
  return { answerIds, cursor: next < 0 ? null : next, before: slots };
}

/** @param {Slots} slots */
export const isFull = ({ answerIds }) => !answerIds.includes(null);
