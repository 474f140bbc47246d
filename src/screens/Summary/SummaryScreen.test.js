import { screen } from '@testing-library/react-native';
import {
  answerWrong,
  button,
  finishLesson,
  heardName,
  openApp,
  playRounds,
  storageWithPassed,
  startLesson,
  tap,
} from '../../../testing/learner';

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
    'Lesson unlocked',
    'Seconds and thirds',
    missed,
    /^Missed 1 of \d+$/,
    `Taken for ${guess}`,
  ]) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

test('a fail says what it takes, and unlocks nothing', async () => {
  await openApp();
  await finishLesson(15);
  expect(screen.getByText('75% accuracy · You need 16 to pass')).toBeVisible();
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
  expect(button(/^Continue path, Lesson 1 of 3/)).toBeVisible();
});
