import { peersOf, trackOf } from '../catalogue/catalogue';

/** @typedef {import('./session').Session} Session */

const RETRY_ROUNDS = 10;
const RETRY_MIN_ITEMS = 3;

/**
 * The sounds that a session got wrong or skipped, the most often missed first.
 * @param {Session} session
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

/**
 * A short session of the missed sounds and of what they were taken for, topped
 * up so that every round has something to choose between.
 * @param {Session} session
 * @returns {import('./session').Setup}
 */
export function retrySetup(session) {
  const chosen = new Set(
    missedItems(session).flatMap(miss => [miss.itemId, ...miss.takenFor]),
  );
  for (const itemId of session.itemIds) {
    if (chosen.size < RETRY_MIN_ITEMS) {
      chosen.add(itemId);
    }
  }
  // In a mixed session, that can leave a sound alone in its track.
  for (const itemId of session.itemIds) {
    if (peersOf(itemId, [...chosen]).length === 1) {
      chosen.add(itemId);
    }
  }
  const itemIds = session.itemIds.filter(itemId => chosen.has(itemId));
  return {
    kind: 'custom',
    lessonId: null,
    track: trackOf(itemIds),
    itemIds,
    modes: session.modes,
    roundsPlanned: RETRY_ROUNDS,
  };
}
