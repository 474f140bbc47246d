import { countedAs } from '../catalogue/areas';
import { exerciseOf } from '../exercises/exercises';

/** @typedef {import('./drillSlice').Run} Run */
/** @typedef {import('../exercises/shapes').Target} Target */

/**
 * One sound taken for another, in the direction where that happened most.
 * @typedef {{target: Target, answerId: string, times: number}} Confusion
 */

const PAIR_ROUNDS = 10;
const FEWEST_FOR_A_PAIR = 3;

/**
 * The largest group first, and equals in the order met.
 * @template Member
 * @param {Member[]} members
 * @param {(member: Member) => unknown} groupOf
 */
function groupedBy(members, groupOf) {
  /** @type {Map<unknown, Member[]>} */
  const groups = new Map();
  for (const member of members) {
    groups.set(groupOf(member), [
      ...(groups.get(groupOf(member)) ?? []),
      member,
    ]);
  }
  return [...groups.values()].sort((a, b) => b.length - a.length);
}

/**
 * Each part that was asked, with its round's pool and direction.
 * @param {Run} run
 */
const partsOf = ({ session, asked }) =>
  session.attempts.map(({ round, exercise, itemId, answerId, correct }) => ({
    target: { ...asked[round], itemId },
    exercise: countedAs(asked[round].pool),
    sound: `${exercise} ${itemId}`,
    answerId,
    correct,
  }));

/** @param {ReturnType<typeof partsOf>} parts */
const mistakesIn = parts =>
  parts.flatMap(({ answerId, correct, ...part }) =>
    correct || answerId === null ? [] : [{ ...part, answerId }],
  );

/**
 * The sounds that a session got wrong or skipped, the most often missed first.
 * @param {Run} run
 */
export const missedSounds = run =>
  groupedBy(partsOf(run), part => part.sound)
    .map(parts => ({
      key: parts[0].sound,
      itemId: parts[0].target.itemId,
      exercise: parts[0].exercise,
      asked: parts.length,
      missed: parts.filter(part => !part.correct).length,
      /** @type {Confusion[]} */
      confusions: groupedBy(mistakesIn(parts), part => part.answerId).map(
        alike => {
          const [[{ target, answerId }]] = groupedBy(
            alike,
            part => part.target.mode,
          );
          return { target, answerId, times: alike.length };
        },
      ),
    }))
    .filter(({ missed }) => missed > 0)
    .sort((a, b) => b.missed - a.missed);

/**
 * The two sounds that were most often taken for each other, if that cost enough
 * answers and each has a button.
 * @param {Run} run
 */
export function pairIn(run) {
  const [mistakes = []] = groupedBy(
    mistakesIn(partsOf(run)).filter(
      ({ target }) => exerciseOf(target.pool).traits.isByButton,
    ),
    ({ target, answerId }) =>
      [target.pool.exercise, target.itemId, answerId].sort().join(),
  );
  if (mistakes.length < FEWEST_FOR_A_PAIR) {
    return null;
  }
  const [[{ target, answerId }]] = groupedBy(
    mistakes,
    mistake => mistake.target.mode,
  );
  const { pool, itemId, mode } = target;
  return {
    cost: mistakes.length,
    /** A lesson of these two alone is its own drill of them. */
    isWhole: pool.itemIds.length === 2,
    /** Where it happened most. */
    mode,
    pool: {
      ...pool,
      itemIds: pool.itemIds.filter(id => id === itemId || id === answerId),
      modes: pool.modes.filter(each =>
        mistakes.some(mistake => mistake.target.mode === each),
      ),
    },
  };
}

/** @typedef {NonNullable<ReturnType<typeof pairIn>>} Pair */

/**
 * A short session of a pair, in the directions where it was confused.
 * @param {Pair} pair
 * @returns {import('./pickers/pickers').Plan}
 */
export const pairPlan = ({ pool }) => ({
  kind: 'custom',
  lessonId: null,
  picker: 'even',
  pools: [pool],
  rounds: PAIR_ROUNDS,
});
