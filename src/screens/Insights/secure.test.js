import { screen } from '@testing-library/react-native';
import { openWithPremium, tap } from '../../../testing/learner';
import { storageAfter } from '../../../testing/practised';

const secured = (itemId, mode) =>
  ['2027-01-01', '2027-01-02', '2027-01-04'].map(date => ({
    itemId,
    mode,
    date,
    right: 3,
  }));

const RUNS = [
  ...secured('int-min2', 'ascending'),
  ...secured('int-min2', 'descending'),
  ...secured('int-maj3', 'ascending'),
  ...secured('int-p5', 'ascending'),
  { itemId: 'int-maj3', mode: 'descending', right: 30 },
  { itemId: 'chord-maj', mode: 'harmonic', right: 1 },
];

test.each([
  ['lesson-01', '3 of 4 secure'],
  // This opens the falling major third, which has had one day only.
  ['lesson-07', '2 of 12 secure'],
])('with %s passed, Progress counts %s', async (lessonId, count) => {
  await openWithPremium(storageAfter(RUNS, [lessonId]));
  await tap('Progress');
  expect(
    screen.getByLabelText(`Intervals: 100% right, ${count}`),
  ).toHaveTextContent(count, { exact: false });
  expect(screen.getByLabelText('Chords: 100% right')).toBeVisible();
});

test('Insights marks each secure cell, and says what that means', async () => {
  await openWithPremium(storageAfter(RUNS));
  await tap('Progress');
  await tap('Insights');
  expect(
    screen.getByLabelText(
      'Major third: ascending 100% and secure, descending 100%, harmonic not tried',
    ),
  ).toBeVisible();
  expect(
    screen.getByText(/^Secure: a long run of right answers/),
  ).toBeVisible();
});

test('a sound that is painted weak is not secure', async () => {
  const early = { itemId: 'int-p5', date: '2026-12-01', wrong: 3 };
  const since = { itemId: 'int-p5', right: 5 };
  await openWithPremium(storageAfter([early, ...RUNS, since], ['lesson-01']));
  await tap('Progress');
  expect(screen.getByLabelText('Perfect fifth, 82% right')).toBeVisible();
  expect(screen.getByText('2 of 4 secure')).toBeVisible();
  await tap('Insights');
  expect(
    screen.getByLabelText(/^Perfect fifth: ascending 82%, /),
  ).toBeVisible();
});

test('a secure cell is not painted weak for its early misses', async () => {
  const early = { itemId: 'int-p5', date: '2026-12-01', wrong: 90 };
  const since = { itemId: 'int-p5', right: 50 };
  await openWithPremium(storageAfter([early, ...RUNS, since]));
  await tap('Progress');
  await tap('Insights');
  const fillOf = label => screen.getByLabelText(label).children[1].props.style;
  expect(fillOf(/^Perfect fifth: ascending 39% and secure/)).toEqual(
    fillOf(/^Major third: ascending 100% and secure/),
  );
});

test('the weakest lists say that sounds with few answers are left out', async () => {
  const missed = { itemId: 'chord-min', mode: 'harmonic', wrong: 4 };
  await openWithPremium(storageAfter([...RUNS, missed]));
  const note =
    /^None of these is weak.* fewer than 5 answers so far: 2 sounds.$/;
  await tap('Progress');
  expect(screen.getByText(note)).toBeVisible();
  await tap('Insights');
  expect(screen.getByText(note)).toBeVisible();
});

test('neither screen speaks of secure sounds before there is one', async () => {
  const runs = [{ itemId: 'int-p5', right: 30 }];
  await openWithPremium(storageAfter(runs, ['lesson-01']));
  await tap('Progress');
  expect(screen.getByLabelText('Intervals: 100% right')).toBeVisible();
  expect(screen.queryByText(/secure/i)).toBeNull();
  await tap('Insights');
  expect(screen.getByLabelText(/^Perfect fifth: ascending/)).toBeVisible();
  expect(screen.queryByText(/secure/i)).toBeNull();
});
