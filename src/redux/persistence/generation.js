/**
 * The generation record, and the generations that practice and presets hold.
 * Each is undefined if its value is absent or damaged.
 * @typedef {object} Claims
 * @property {{generation: number, swept: boolean}} [record]
 * @property {number} [practice]
 * @property {number} [presets]
 */

/** @param {Claims} claims */
const heldByValues = ({ practice, presets }) =>
  [practice, presets].filter(generation => generation !== undefined);

/**
 * Whether a reset was killed halfway. Nothing else lets a launch discard
 * anything, so it must look just as a reset leaves it: unswept, and at most one ahead.
 * @param {Claims} claims
 */
export function isMidReset(claims) {
  const { record } = claims;
  return (
    record?.swept === false &&
    heldByValues(claims).every(held =>
      [0, 1].includes(record.generation - held),
    )
  );
}

/**
 * The current generation. Where the values cannot settle it, it is the one
 * that the history is filed under.
 * @param {Claims} claims
 * @param {() => Promise<import('./keys').Archive[]>} listArchives
 */
export async function settleGeneration(claims, listArchives) {
  const recorded = claims.record?.generation ?? 0;
  const held = heldByValues(claims);
  const isAgreed =
    claims.practice !== undefined && held.every(each => each === recorded);
  if (isAgreed || isMidReset(claims)) {
    return recorded;
  }
  const archives = await listArchives();
  if (archives.length > 0) {
    return archives.reduce((most, each) => Math.max(most, each.generation), 0);
  }
  return held.length > 0 ? Math.min(...held) : recorded;
}
