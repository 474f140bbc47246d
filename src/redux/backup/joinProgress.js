import { total } from '../progress/accuracy';

/** @typedef {import('../progress/tally').Progress} Progress */

/** @typedef {Progress['lessons'][string]} LessonResult */

/**
 * What a merge knows besides the totals.
 * @typedef {object} Known
 * @property {Set<string | null>} ends When each session that can be read ended.
 * @property {number} now
 */

/**
 * The heaviest of some values. The first wins a tie.
 * @template Value
 * @param {(Value | undefined)[]} values At least one is defined.
 * @param {(value: Value) => number} weigh
 */
const heaviest = (values, weigh) =>
  values
    .filter(value => value !== undefined)
    .reduce((most, value) => (weigh(value) > weigh(most) ? value : most));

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

/**
 * Whichever result knows of a lesson's last try. Dates decide only for a try
 * whose session is lost, and one in the future is the oldest.
 * @param {(LessonResult | undefined)[]} results The device's, the file's and the recount's.
 * @param {Known} known
 */
function lastTried([own, saved, recounted], { ends, now }) {
  if (!own || !saved) {
    return /** @type {LessonResult} */ (own ?? saved ?? recounted);
  }
  const lost = [own, saved]
    .filter(({ updatedAt }) => !ends.has(updatedAt))
    // Of two that end on the same try, the longer run knows of more.
    .sort((a, b) => b.failsInARow - a.failsInARow);
  return heaviest([...lost, recounted ?? own], ({ updatedAt }) => {
    const time = Date.parse(updatedAt);
    return time > now ? -Infinity : time;
  });
}

/**
 * @param {(LessonResult | undefined)[]} results
 * @param {Known} known
 */
function joinLesson(results, known) {
  const tried = results.filter(result => result !== undefined);
  const passes = tried.flatMap(({ passedAt }) => passedAt ?? []);
  const { failsInARow, updatedAt } = lastTried(results, known);
  return {
    bestAccuracy: Math.max(...tried.map(({ bestAccuracy }) => bestAccuracy)),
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
 * Takes each part from whichever side holds the most answers, so that lost
 * archives cost no pass or streak. The device wins a tie, and then the file:
 * they counted those answers in the order that they were really given.
 * @param {{own: Progress, saved: Progress, recounted: Progress}} sides
 * @param {Known} known
 * @returns {Progress}
 */
export function joinProgress({ own, saved, recounted }, known) {
  const all = [own, saved, recounted];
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
      results => joinLesson(results, known),
    ),
    calendar: byKey(
      all.map(({ calendar }) => calendar),
      joinMonth,
    ),
    tallies: eachSound(({ tally }) => tally),
    memory: eachSound(({ traces }) => traces),
  };
}
