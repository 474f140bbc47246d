import { screen } from '@testing-library/react-native';
import { speaker } from '../../../testing/fakeAudioApi';
import {
  button,
  finishLesson,
  openApp,
  playRounds,
  practise,
  startLesson,
  storageWithPassed,
  tap,
} from '../../../testing/learner';
import { LESSONS } from '../../redux/catalogue/lessons';

const FIRST = 'Four easy distances';
const lessons = state =>
  screen.queryAllByRole('button', { name: new RegExp(`, ${state}`) });

async function openPathFromSummary() {
  await tap('Home');
  await tap('Lesson path');
}

test('check 1: at first only the first lessons is available', async () => {
  await openApp();
  await tap('Lesson path');
  expect(lessons('available')).toEqual([button(`${FIRST}, available`)]);
  expect(lessons('locked')).toHaveLength(LESSONS.length - 1);
  expect(button('Fourths and fifths, locked')).toHaveTextContent(
    /M3 · P4 · P5 · P8/,
  );

  await tap('Seconds and thirds, locked');
  expect(speaker.sounds).toEqual([]);
  await tap(/back/);
  expect(button(/^Continue path/)).toBeVisible();
});

test('check 4: 16 of 20 passes the lesson and opens the next', async () => {
  await openApp();
  await finishLesson(16);
  await openPathFromSummary();
  expect(button(`${FIRST}, passed, best 80%`)).toBeEnabled();
  expect(lessons('available')).toEqual([
    button('Seconds and thirds, available'),
  ]);
});

test('check 5: 15 of 20 leaves the next lesson locked, with a best of 75%', async () => {
  const storage = await openApp();
  await finishLesson(15);
  await openPathFromSummary();
  expect(button(`${FIRST}, available, best 75%`)).toBeEnabled();
  expect(button('Seconds and thirds, locked')).toBeDisabled();
  expect(
    storage.read('practice').progress.lessons['lesson-01'].bestAccuracy,
  ).toBe(0.75);
});

test('19 right and then quitting passes nothing', async () => {
  await openApp();
  await practise(19);
  await tap('Lesson path');
  expect(lessons('available')).toEqual([button(`${FIRST}, available`)]);
});

test('a passed lesson can be replayed, and a worse score takes nothing away', async () => {
  await openApp(storageWithPassed(1));
  await tap('Lesson path');
  await startLesson(`${FIRST}, passed, best 90%`);
  await playRounds({ right: 5, wrong: 15 });
  expect(screen.getByText('Below the pass mark')).toBeVisible();
  await tap(/back/);
  expect(button(`${FIRST}, passed, best 90%`)).toBeVisible();
});
