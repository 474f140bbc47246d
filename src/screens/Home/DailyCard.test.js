import { screen } from '@testing-library/react-native';
import {
  answerRight,
  button,
  finishLesson,
  heardAnswers,
  killAndReopen,
  openApp,
  openWithPremium,
  playRounds,
  storageWithPassed,
  tap,
} from '../../../testing/learner';
import { storageAfter } from '../../../testing/practised';
import { LESSONS } from '../../redux/catalogue/lessons';

const DAILY = /^Daily practice/;

async function tracksHeard() {
  const tracks = new Set();
  await tap(DAILY);
  for (let round = 0; round < 20; round++) {
    tracks.add(heardAnswers()[0].track);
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
  await openApp(storageWithPassed(80));
  expect(await tracksHeard()).toEqual(['interval']);
});

test('a buyer hears the other tracks too', async () => {
  await openWithPremium(storageWithPassed(80));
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

test('with lessons in a key, the card names a missed degree, and every round is passed by ear', async () => {
  const inKey = { exercise: 'inKey', itemId: 'deg-3', wrong: 9 };
  const known = LESSONS.flatMap(({ exercise, itemIds, modes }) =>
    itemIds.map(itemId => ({ exercise, itemId, mode: modes[0], right: 4 })),
  );
  await openWithPremium(
    storageAfter(
      [...known, inKey],
      ['lesson-31', 'lesson-38', 'lesson-59', 'lesson-69'],
    ),
  );
  expect(button(/^Daily practice.*extra Degree three/)).toHaveTextContent(
    /extra degree.3/,
  );
  const tracks = new Set();
  for (let session = 0; session < 3; session++) {
    (await tracksHeard()).forEach(track => tracks.add(track));
    expect(screen.getByText(/^(\d+) of \1$/)).toBeVisible();
    await tap('Home');
  }
  expect([...tracks]).toEqual(
    expect.arrayContaining(['cadence', 'degree', 'numeral']),
  );
});
