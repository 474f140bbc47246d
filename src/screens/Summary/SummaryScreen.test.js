import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';
import { speaker } from '../../../testing/fakeAudioApi';
import {
  answerRight,
  answerWrong,
  button,
  finishLesson,
  heardItem,
  heardName,
  openApp,
  openWithPremium,
  playRounds,
  storageWithPassed,
  startLesson,
  tap,
  wait,
} from '../../../testing/learner';
import { onPath } from '../../../testing/path';
import { LESSONS } from '../../redux/catalogue/lessons';

test('a pass shows the score, what was missed and the lesson unlocked', async () => {
  await openApp();
  await startLesson();
  const missed = heardName();
  const guess = await answerWrong();
  await tap('Next');
  await playRounds({ right: 19 });

  for (const text of [
    'Lesson passed',
    '19 of 20',
    '95% accuracy',
    '5 lessons unlocked',
    /^The two thirds.*and 3 more on the lesson path$/,
    missed,
    /^Missed 1 of \d+$/,
    `Taken for ${guess} once`,
    '1-day streak',
    'Goal met: 20 of 20 today',
  ]) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

test('a fail says what it takes, and unlocks nothing', async () => {
  await openApp();
  await finishLesson(15);
  expect(screen.getByText('75% accuracy')).toBeVisible();
  expect(screen.getByText('1 more would pass')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Next lesson' })).toBeNull();
  expect(screen.queryByText('Lesson unlocked')).toBeNull();
});

test('a faultless second pass has nothing to retry and nothing to unlock', async () => {
  await openApp(storageWithPassed(1));
  await tap('Lesson path');
  await startLesson(/passed, best/);
  await playRounds({ right: 20 });
  expect(screen.getByText('20 of 20')).toBeVisible();
  expect(
    screen.queryByText(/Retry missed|Lesson unlocked|Sounds missed/),
  ).toBeNull();
});

test('Retry missed is ten rounds that count for the day but not for the lesson', async () => {
  await openApp();
  await finishLesson(10);
  await tap('Retry missed');
  expect(screen.getByText('Round 1 of 10')).toBeVisible();
  await playRounds({ right: 10 });
  expect(screen.getByText('10 of 10')).toBeVisible();
  await tap('Home');
  expect(screen.getByLabelText('Today: 30 of 20')).toBeVisible();
  expect(button(/^Continue path, Lesson 1 of 5/)).toBeVisible();
});

test('Next lesson starts the one that Continue path would', async () => {
  const storage = await openApp();
  await finishLesson(18);
  expect(screen.getByRole('img', { name: '2 of 3 stars' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  await startLesson('Next lesson');
  await answerRight();
  expect(storage.read('practice').sessions.active.lessonId).toBe('lesson-81');
});

test('a pass names the first lessons that it unlocks, and counts the rest', async () => {
  await openApp(storageWithPassed(2));
  await finishLesson(20);
  expect(screen.getByText(/^\d+ lessons unlocked$/)).toBeVisible();
  expect(
    screen.getByText(
      /^The tritone.Major or minor · Premium.and 9 more on the lesson path$/,
    ),
  ).toBeVisible();
});

test('Next lesson leads to the Paywall once only Premium ones are left', async () => {
  await openApp();
  await tap('Lesson path');
  await tap(await onPath('Thirteenths and fourteenths, locked'));
  await startLesson('Skip ahead');
  await playRounds({ right: 20 });
  await tap('Next lesson');
  expect(button(/^Lifetime/)).toBeVisible();
});

test('the last pass completes the path, and leads to Daily practice', async () => {
  const storage = await openWithPremium(
    storageWithPassed(LESSONS.length, 'lesson-05'),
  );
  await finishLesson(20);
  expect(screen.getByText('Path complete')).toBeVisible();
  expect(screen.queryByText('Next lesson')).toBeNull();
  await tap('Daily practice');
  await answerRight();
  expect(storage.read('practice').sessions.active.kind).toBe('daily');
});

test('Try again plays the lesson again, and only a higher score is a new best', async () => {
  await openApp();
  await finishLesson(15);
  await startLesson('Try again');
  await playRounds({ right: 15, wrong: 5 });
  expect(screen.getByText('75% accuracy')).toBeVisible();
  await startLesson('Try again');
  await playRounds({ right: 18, wrong: 2 });
  expect(screen.getByText('90% · your best here, up from 75%')).toBeVisible();
  expect(screen.getByText('Goal met: 60 of 20 today')).toBeVisible();
});

describe('Compare', () => {
  async function missOneFalling() {
    await openApp(storageWithPassed(6));
    await startLesson();
    const [missed, guess] = [heardName(), await answerWrong()];
    await tap('Next');
    await playRounds({ right: 19 });
    return [missed, guess];
  }

  test('plays the sound and then the guess, in the direction missed', async () => {
    const pair = await missOneFalling();
    await tap(`Compare ${pair[0]} with ${pair[1]}`);
    for (const name of pair) {
      const [[first], [second]] = speaker.lastSteps();
      expect([heardItem().spoken, first > second]).toEqual([name, true]);
      await wait(1800);
    }
  });

  test.each(['Home', /back/, 'Next lesson'])(
    'falls silent on %s',
    async exit => {
      await missOneFalling();
      await tap(/^Compare/);
      const comparison = speaker.sounds.at(-1);
      await tap(exit);
      await wait(100);
      const heard = speaker.sounds.length;
      expect(comparison.gain.at(comparison.context.currentTime)).toBe(0);
      await wait(5000);
      expect(speaker.sounds).toHaveLength(heard);
    },
  );

  test('says so when the speaker is taken', async () => {
    await missOneFalling();
    speaker.resume = 'rejects';
    await tap(/^Compare/);
    expect(screen.getByText(/Tap Compare to try again/)).toBeVisible();
  });
});

test.each([
  ['two stars and the goal', false, 2 + 1, 3 + 1],
  ['none with reduced motion', true, 0, 0],
])(
  'moments: %s, and then three stars and a new best',
  async (_, isReduced, ...expected) => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isReduced);
    const timing = jest.spyOn(Animated, 'timing');
    async function momentsAfter(right) {
      await startLesson(/^From a step/);
      await playRounds({ right: right - 1, wrong: 20 - right });
      await answerRight();
      timing.mockClear();
      await tap('Next');
      const moments = timing.mock.calls.filter(([, { delay }]) => delay).length;
      await tap(/back/);
      return moments;
    }
    await openWithPremium();
    await tap('Lesson path');
    expect([await momentsAfter(18), await momentsAfter(20)]).toEqual(expected);
  },
);
