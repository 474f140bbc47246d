/**
 * A line being taken down.
 * @typedef {object} Slots
 * @property {(string | null)[]} answerIds
 * @property {number | null} cursor The slot that a tap fills. A full line has none until one is chosen.
 */

/**
 * @param {Slots['answerIds']} answerIds
 * @param {number} from
 * @returns {Slots}
 */
function atNextEmpty(answerIds, from) {
  const ahead = answerIds.indexOf(null, from);
  const next = ahead < 0 ? answerIds.indexOf(null) : ahead;
  return { answerIds, cursor: next < 0 ? null : next };
}

/**
 * @param {Slots} slots
 * @param {string} itemId
 */
export const entering = ({ answerIds, cursor }, itemId) =>
  atNextEmpty(
    answerIds.map((id, place) => (place === cursor ? itemId : id)),
    cursor ?? 0,
  );

/**
 * Empties the last slot that is filled.
 * @param {Slots} slots
 */
export function undoing({ answerIds }) {
  const last = answerIds.map(Boolean).lastIndexOf(true);
  return atNextEmpty(
    answerIds.map((id, place) => (place === last ? null : id)),
    0,
  );
}

/** @param {Slots} slots */
export const isFull = ({ answerIds }) => !answerIds.includes(null);
