import { fireEvent, screen } from '@testing-library/react-native';
import { network } from '../../../testing/fakeNetwork';
import {
  button,
  finishLesson,
  leaveAndReturn,
  openApp,
  startLesson,
  tap,
} from '../../../testing/learner';
import { storageAfter } from '../../../testing/practised';

async function openProgress() {
  await tap('Progress');
  for (const chart of screen.queryAllByTestId('chart')) {
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 280 } } });
  }
}

const dots = () =>
  screen.root
    .findAll(node => node.type === 'RNSVGCircle')
    .map(dot => dot.props);

test('check 1: a first launch says "No practice yet", and Start begins the first lesson', async () => {
  await openApp();
  await openProgress();
  expect(screen.getByText('No practice yet')).toBeVisible();
  await startLesson('Start');
  expect(screen.getByText('Round 1 of 20')).toBeVisible();
});

test('check 9: offline, a full session works and the chart includes today', async () => {
  network.set('none');
  await openApp();
  await finishLesson(15);
  await tap('Home');
  expect(button('Intervals, 75% right')).toBeVisible();
  await openProgress();
  expect(screen.getByLabelText('Daily accuracy: 5 Jan 75%')).toBeVisible();
  expect(screen.getByLabelText('Intervals: 75% right')).toBeVisible();
  expect(screen.getByText('Accuracy, last 30 days')).toBeVisible();
  expect(dots()).toHaveLength(1);
});

test('a day off is a gap, a day of misses is 0%, and the window moves with the date', async () => {
  const day = (date, right) => ({
    itemId: 'int-p5',
    date,
    right,
    wrong: 10 - right,
  });
  await openApp(
    storageAfter([
      ...['05', '06', '07'].map(date => day(`2026-12-${date}`, 10)),
      day('2027-01-02', 0),
      day('2027-01-04', 5),
      day('2027-01-09', 5),
    ]),
  );
  await openProgress();
  expect(screen.getByLabelText('Current streak: 1 day')).toBeVisible();
  expect(screen.getByLabelText('Longest streak: 3 days')).toBeVisible();
  expect(
    screen.getByLabelText('Daily accuracy: 7 Dec 100%, 2 Jan 0%, 4 Jan 50%'),
  ).toBeVisible();
  const [full, none, half] = dots().map(dot => dot.cy);
  expect([dots().length, none - full, half - full]).toEqual([3, 120, 60]);
  expect(screen.getByText('Practice more to see weak spots')).toBeVisible();

  jest.setSystemTime(new Date(2027, 5, 1));
  await leaveAndReturn();
  expect(screen.getByText(/^No practice in these days/)).toBeVisible();
});

test('the five weakest sounds are free, and each leads to its Learn page', async () => {
  const ids = [
    'int-min2',
    'int-p4',
    'chord-aug',
    'int-p5',
    'int-maj7',
    'int-octave',
  ];
  await openApp(
    storageAfter([
      ...ids.map((itemId, i) => ({ itemId, right: 5 - i, wrong: i })),
      { itemId: 'int-tritone', wrong: 4 },
    ]),
  );
  await openProgress();
  expect(
    screen
      .getAllByRole('button', { name: /% right$/ })
      .map(row => row.props.accessibilityLabel),
  ).toEqual([
    'Octave, 0% right',
    'Major seventh, 20% right',
    'Perfect fifth, 40% right',
    'Augmented triad, 60% right',
    'Perfect fourth, 80% right',
  ]);
  await tap(/^Augmented triad/);
  expect(button('Play harmonic')).toBeVisible();
});
