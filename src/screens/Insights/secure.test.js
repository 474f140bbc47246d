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
