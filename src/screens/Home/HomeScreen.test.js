import { screen } from '@testing-library/react-native';
import { speaker } from '../../../testing/fakeAudioApi';
import {
  button,
  finishLesson,
  killAndReopen,
  openApp,
  openWithPremium,
  playRounds,
  practise,
  quit,
  setAppState,
  storageWithPassed,
  startLesson,
  tap,
  wait,
} from '../../../testing/learner';

const HOUR_MS = 3_600_000;
const setClock = localTime => jest.setSystemTime(new Date(localTime));
const status = () =>
  [/^Streak/, /^Today/].map(
    label => screen.getByLabelText(label).props['aria-label'],
  );

test('check 1: a first launch is silent, with no streak and the first lesson next', async () => {
  await openApp();
  expect(status()).toEqual(['Streak: 0 days', 'Today: 0 of 20']);
  expect(screen.getByText('10 answers a day start a streak')).toBeVisible();
  expect(button(/^Continue path/)).toHaveTextContent(
    /From a step to an octave/,
  );
  expect(button('Intervals, 24 sounds')).toBeVisible();
  for (const track of [
    'Chords',
    'Scales',
    'Progressions',
    'Notes in a key',
    'Chords in a key',
  ]) {
    expect(button(`${track}, Premium`)).toBeVisible();
  }
  expect(screen.queryByLabelText(/^Cadences/)).toBeNull();
  expect(speaker.sounds).toEqual([]);
  expect(speaker.hasFocus).toBe(false);
});

test('check 7: ten rounds yesterday and ten today make a streak of 2', async () => {
  const storage = await openApp();
  await practise(10);
  setClock('2027-01-06T09:00');
  await killAndReopen(storage);
  expect(status()).toEqual(['Streak: 1 day', 'Today: 0 of 20']);

  await practise(9);
  expect(status()).toEqual(['Streak: 1 day', 'Today: 9 of 20']);
  expect(screen.getByText('1 more answer to keep your streak')).toBeVisible();
  await practise(1);
  expect(status()).toEqual(['Streak: 2 days', 'Today: 10 of 20']);
});

test('Home turns over at midnight, and on return to the foreground', async () => {
  setClock('2027-01-05T23:59:30');
  await openApp();
  await practise(10);
  expect(status()).toEqual(['Streak: 1 day', 'Today: 10 of 20']);
  await wait(30_000);
  expect(status()).toEqual(['Streak: 1 day', 'Today: 0 of 20']);

  await setAppState('background');
  setClock('2027-01-07T08:00');
  await setAppState('active');
  expect(status()).toEqual(['Streak: 0 days', 'Today: 0 of 20']);
});

test('a drill across midnight dates each answer as it is given', async () => {
  setClock('2027-01-05T23:59:00');
  const storage = await openApp();
  await startLesson();
  await playRounds({ right: 3 });
  await wait(60_000);
  await playRounds({ right: 2 });
  await quit();
  expect(status()[1]).toBe('Today: 2 of 20');
  expect(storage.days()).toEqual({
    '2027-01-05': { answered: 3, correct: 3 },
    '2027-01-06': { answered: 2, correct: 2 },
  });
});

test.each([
  ['23-hour', '2027-03-13T23:30', 23],
  ['25-hour', '2027-11-06T23:30', 25],
])('a streak runs through a %s day', async (_, eve, hours) => {
  setClock(eve);
  await openApp();
  await practise(10);
  await wait(HOUR_MS);
  await practise(10);
  await wait((hours - 1) * HOUR_MS);
  expect(new Date().getHours()).toBe(23);
  expect(status()).toEqual(['Streak: 2 days', 'Today: 10 of 20']);
  await wait(HOUR_MS);
  expect(status()).toEqual(['Streak: 2 days', 'Today: 0 of 20']);
});

test('practice dated after today waits for its day', async () => {
  await openApp();
  await practise(10);
  setClock('2027-01-04T23:59:30');
  await setAppState('active');
  expect(status()).toEqual(['Streak: 0 days', 'Today: 0 of 20']);
  await wait(90_000);
  expect(status()).toEqual(['Streak: 1 day', 'Today: 10 of 20']);
});

test('after the last lesson the path is complete, and Daily practice takes its place', async () => {
  await openWithPremium(storageWithPassed(134, 'lesson-80'));
  await finishLesson(20);
  expect(screen.getByText(/^Daily practice keeps your ear/)).toBeVisible();
  await tap('Home');
  expect(screen.queryByLabelText(/^Continue path/)).toBeNull();
  expect(
    screen.getByRole('button', { name: /^Daily practice/ }),
  ).toHaveTextContent(/Path complete/);
  await tap(/^Daily practice/);
  expect(screen.getByText('Round 1 of 20')).toBeVisible();
});

test('the Continue card names the unit, and the sounds that its lesson adds', async () => {
  await openWithPremium(storageWithPassed(2));
  expect(button(/^Continue path, Lesson 5 of/)).toHaveTextContent(
    /Continue path · First steps, lesson 5 of 5Fourths and fifthsNew: perfect fourth/,
  );
});

test.each([
  ['Notes in a key, 12 sounds', 'Degree one'],
  ['Chords in a key, 22 sounds', 'One'],
])('the tile %s opens its track', async (tile, sound) => {
  await openWithPremium();
  await tap(tile);
  expect(screen.getByRole('checkbox', { name: sound })).toBeChecked();
});
