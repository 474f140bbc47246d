import { total } from '../progress/accuracy';

/** @typedef {import('../progress/tally').Progress} Progress */

/**
 * The heaviest of some values. The first wins a tie, and the rest are weighed
 * in an order that does not depend on which device they came from.
 * @template Value
 * @param {(Value | undefined)[]} values At least one is defined.
 * @param {(value: Value) => number} weigh
 */
function heaviest([first, ...rest], weigh) {
  const rivals = rest
    .filter(value => value !== undefined)
    .filter(value => !first || weigh(value) > weigh(first))
    .map(value => ({ value, text: JSON.stringify(value) }))
    .sort(
      (a, b) => weigh(b.value) - weigh(a.value) || (a.text < b.text ? -1 : 1),
    );
  return /** @type {Value} */ (rivals[0]?.value ?? first);
}

/**
 * One record with the keys of them all.
 * @template Value, Joined
 * @param {(Record<string, Value> | undefined)[]} records
 * @param {(values: (Value | undefined)[], key: string) => Joined} join
 * @returns {Record<string, Joined>}
 */
function byKey(records, join) {
  const keys = new Set(records.flatMap(record => Object.keys(record ?? {})));
  return Object.fromEntries(
    [...keys].map(key => [
      key,
      join(
        records.map(each => each?.[key]),
        key,
      ),
    ]),
  );
}

/** @param {(Progress['lessons'][string] | undefined)[]} results */
function joinLesson(results) {
  const known = results.filter(result => result !== undefined);
  const passes = known.flatMap(({ passedAt }) => passedAt ?? []);
  const { failsInARow, updatedAt } = heaviest(results, result =>
    Date.parse(result.updatedAt),
  );
  return {
    bestAccuracy: Math.max(...known.map(({ bestAccuracy }) => bestAccuracy)),
    passedAt: passes.sort()[0] ?? null,
    failsInARow,
    updatedAt,
  };
}

/** @param {(Progress['calendar'][string] | undefined)[]} months */
function joinMonth(months) {
  const [first, ...rest] = months.filter(month => month !== undefined);
  const answered = [...first.answered];
  const correct = [...first.correct];
  for (const month of rest) {
    month.answered.forEach((count, day) => {
      if ((count - answered[day] || month.correct[day] - correct[day]) > 0) {
        answered[day] = count;
        correct[day] = month.correct[day];
      }
    });
  }
  return { answered, correct };
}

/**
 * The recount, raised wherever a device's own totals hold more. They do when
 * archives were lost, and a merge must not take a pass or a streak away.
 * @param {Progress} recounted
 * @param {Progress[]} totals
 * @returns {Progress}
 */
export function joinProgress(recounted, totals) {
  const all = [recounted, ...totals];
  // A sound's tally and its memory come from the same side.
  const sounds = byKey(
    all.map(({ tallies }) => tallies),
    (exercises, exercise) =>
      byKey(exercises, (tallies, itemId) =>
        heaviest(
          tallies.map(
            (tally, side) =>
              tally && { tally, traces: all[side].memory[exercise]?.[itemId] },
          ),
          ({ tally }) => total(Object.values(tally.modes)).answered,
        ),
      ),
  );
  /**
   * @template Part
   * @param {(sound: (typeof sounds)[string][string]) => Part | undefined} partOf
   */
  const eachSound = partOf =>
    byKey([sounds], ([ofExercise = {}]) =>
      Object.fromEntries(
        Object.entries(ofExercise).flatMap(([itemId, sound]) => {
          const part = partOf(sound);
          return part ? [[itemId, part]] : [];
        }),
      ),
    );
  return {
    lessons: byKey(
      all.map(({ lessons }) => lessons),
      joinLesson,
    ),
    calendar: byKey(
      all.map(({ calendar }) => calendar),
      joinMonth,
    ),
    tallies: eachSound(({ tally }) => tally),
    memory: eachSound(({ traces }) => traces),
  };
}
