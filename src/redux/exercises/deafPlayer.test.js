import { rightAnswers } from '../../../testing/playOut';
import { LESSONS } from '../catalogue/lessons';
import { mayFollow, targetsOf } from '../drill/pickers/draw';
import { seededRandom } from '../base/random';
import { ask } from './exercises';

/**
 * He hears nothing, but knows the odds of every line, the last round's target
 * and his misses so far, and makes the guess that is likeliest to end in a pass.
 */

const SETTINGS = { range: 'mid', tempoBpm: 100 };
const LINES_A_LESSON = 900;
const GUESSES = 24;

const sumOf = numbers => numbers.reduce((sum, number) => sum + number, 0);

function byFrequency(values) {
  const counts = new Map();
  values.forEach(value => counts.set(value, (counts.get(value) ?? 0) + 1));
  return [...counts.keys()].sort((a, b) => counts.get(b) - counts.get(a));
}

/** The commonest answer in each place, and the commonest whole answers. */
const guessesFor = answers => [
  answers[0].map((_, part) => byFrequency(answers.map(each => each[part]))[0]),
  ...byFrequency(answers.map(String))
    .slice(0, GUESSES)
    .map(answer => answer.split(',')),
];

/** The chance of each number of misses. */
function missesOf(guess, answers) {
  const chances = [0, ...guess].map(() => 0);
  for (const answer of answers) {
    chances[answer.filter((id, part) => id !== guess[part]).length] +=
      1 / answers.length;
  }
  return chances;
}

function answersFor(target, random) {
  const { exercise, itemIds } = target.pool;
  return exercise === 'dictation'
    ? Array.from({ length: LINES_A_LESSON / itemIds.length }, () =>
        rightAnswers(ask(target, { settings: SETTINGS, random })),
      )
    : [[target.itemId]];
}

function deafPassRate(lesson) {
  const random = seededRandom(4);
  const targets = targetsOf(lesson);
  const answers = targets.map(target => answersFor(target, random));
  const guesses = guessesFor(answers.flat()).map(guess =>
    answers.map(each => missesOf(guess, each)),
  );
  const allowed = Math.floor((lesson.rounds * answers[0][0].length) / 5);

  /** With `later[target][misses]` as the chances of a pass after this round. */
  function bestChance(last, misses, later) {
    const open = [...targets.keys()].filter(i => mayFollow(last, targets[i]));
    const passes = guesses.map(guess =>
      open.map(i =>
        sumOf(guess[i].map((p, more) => p * (later[i][misses + more] ?? 0))),
      ),
    );
    // He sees the direction, and may choose a guess for each.
    const bests = lesson.modes.map(mode =>
      passes.reduce((best, each) => {
        const seen = each.filter((_, at) => targets[open[at]].mode === mode);
        return Math.max(best, sumOf(seen));
      }, 0),
    );
    return sumOf(bests) / open.length;
  }

  let later = targets.map(() => Array(allowed + 1).fill(1));
  for (let round = 1; round < lesson.rounds; round++) {
    const after = later;
    later = targets.map((last, i) =>
      after[i].map((_, misses) => bestChance(last, misses, after)),
    );
  }
  return bestChance(undefined, 0, later);
}

test('with two buttons he passes as often as a coin falls right 16 times in 20', () => {
  const lesson = LESSONS.find(({ itemIds }) => itemIds.length === 2);
  expect(deafPassRate(lesson)).toBeCloseTo(6196 / 2 ** 20, 9);
});

test('he would pass a lesson of lines that can go only one way', () => {
  const lesson = LESSONS.find(({ id }) => id === 'lesson-69');
  const itemIds = ['num-1', 'num-5'];
  expect(deafPassRate({ ...lesson, itemIds })).toBeCloseTo(1);
});

// Tunes and bass lines have deaf players of their own.
test.each(
  LESSONS.filter(
    each => ['inKey', 'dictation'].includes(each.exercise) || each.leadsTo,
  ),
)('he passes $id under 1% of the time', lesson => {
  expect(deafPassRate(lesson)).toBeLessThan(0.01);
});
