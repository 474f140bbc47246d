import { v4 as uuid } from 'uuid';
import { countedAs } from '../catalogue/areas';
import { trackOf } from '../catalogue/catalogue';
import { MODES } from '../catalogue/tracks';
import { localDate, timestamp } from '../base/dates';

/** What is stored of a plan and of an answer. */

/**
 * @param {import('./pickers/pickers').Plan} plan
 * @param {number} now
 * @returns {import('../sessions/session').Opening}
 */
export function openingOf({ kind, lessonId, pools, rounds }, now) {
  const itemIds = [...new Set(pools.flatMap(pool => pool.itemIds))];
  return {
    id: uuid(),
    kind,
    lessonId,
    track: trackOf(itemIds),
    itemIds,
    modes: MODES.filter(mode => pools.some(pool => pool.modes.includes(mode))),
    roundsPlanned: rounds,
    startedAt: timestamp(now),
  };
}

/**
 * @param {import('../exercises/shapes').Question} question
 * @param {import('../exercises/shapes').Mark[]} marks
 * @param {{sessionId: string, round: number, responseMs: number, now: number}} occasion
 * @returns {import('../sessions/session').Attempt[]}
 */
export function attemptsFor(question, marks, { now, ...occasion }) {
  const { mode, rootMidi } = question;
  const exercise = countedAs(question);
  const [at, date] = [timestamp(now), localDate(now)];
  return marks.map(({ itemId, answerId, correct }) => ({
    id: uuid(),
    ...occasion,
    exercise,
    itemId,
    mode,
    rootMidi,
    answerId,
    correct,
    at,
    date,
  }));
}
