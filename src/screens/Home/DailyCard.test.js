import { screen } from '@testing-library/react-native';
import {
  answerRight,
  button,
  finishLesson,
  heardItem,
  killAndReopen,
  openApp,
  openWithPremium,
  playRounds,
  storageWithPassed,
  tap,
} from '../../../testing/learner';
import { storageAfter } from '../../../testing/practised';

const DAILY = /^Daily practice/;

async function tracksHeard() {
  const tracks = new Set();
  await tap(DAILY);
  for (let round = 0; round < 20; round++) {
    tracks.add(heardItem().track);
    await answerRight();
    await tap('Next');
  }
  return [...tracks];
}

test('Daily practice comes with the first pass, is kept, and its misses can be retried', async () => {
  const storage = await openApp();
  expect(screen.queryByLabelText(DAILY)).toBeNull();
  await finishLesson(20);
  await tap('Home');
  await tap(DAILY);
  await playRounds({ right: 17, wrong: 3 });
  expect(storage.read('archive/0/2').session).toMatchObject({
    kind: 'daily',
    lessonId: null,
    state: 'completed',
  });
  await tap('Retry missed');
  expect(screen.getByText('Round 1 of 10')).toBeVisible();
  await playRounds({ right: 10 });
  await killAndReopen(storage);
  expect(screen.getByLabelText('Today: 50 of 20')).toBeVisible();
});

test('a free learner hears only intervals, whatever was once passed', async () => {
  await openApp(storageWithPassed(26));
  expect(await tracksHeard()).toEqual(['interval']);
});

test('a buyer hears the other tracks too', async () => {
  await openWithPremium(storageWithPassed(26));
  expect((await tracksHeard()).length).toBeGreaterThan(1);
});

test.each([
  [
    [],
    '20 rounds from your lessons so far',
    '20 rounds from your lessons so far',
  ],
  [
    ['int-p5'],
    '20 rounds, with extra P5',
    '20 rounds, with extra Perfect fifth',
  ],
  [
    ['int-p5', 'int-min2', 'int-maj3', 'int-tritone'],
    '20 rounds, with extra M3, m2 and P5',
    '20 rounds, with extra Major third, Minor second and Perfect fifth',
  ],
])(
  'after missing %j, the card names only open sounds that get extra',
  async (missed, shown, spoken) => {
    const known = ['int-min2', 'int-maj3', 'int-p5', 'int-octave'];
    const runs = [
      ...known.map(itemId => ({ itemId, right: 20 })),
      ...missed.map((itemId, place) => ({ itemId, wrong: 8 + place })),
    ];
    await openApp(storageAfter(runs, ['lesson-01']));
    expect(button(`Daily practice, ${spoken}`)).toHaveTextContent(shown, {
      exact: false,
    });
  },
);
