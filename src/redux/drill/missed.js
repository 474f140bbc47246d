/**
 * The sounds that a session got wrong or skipped, the most often missed first.
 * @param {import('../sessions/session').Session} session
 */
export function missedItems({ itemIds, attempts }) {
  return itemIds
    .map(itemId => {
      const asked = attempts.filter(attempt => attempt.itemId === itemId);
      const missed = asked.filter(attempt => !attempt.correct);
      const takenFor = itemIds.filter(id =>
        missed.some(attempt => attempt.answerId === id),
      );
      return { itemId, asked: asked.length, missed: missed.length, takenFor };
    })
    .filter(({ missed }) => missed > 0)
    .sort((a, b) => b.missed - a.missed);
}
