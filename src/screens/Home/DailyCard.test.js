import { screen, within } from '@testing-library/react-native';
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
  wait,
} from '../../../testing/learner';
import { storageAfter } from '../../../testing/practised';
import { LESSONS, lessonHolding } from '../../redux/catalogue/lessons';

const DAILY = /^Daily practice/;
const EVERY_LESSON = LESSONS.map(({ id }) => id);

async function answersHeard() {
  const heard = [];
  for (let round = 0; round < 20; round++) {
    if (screen.queryByText(/^(Tap it back|Tap this rhythm|Which rhythm\?)$/)) {
      await wait(12_000);
      await tap('Skip');
    } else {
      heard.push(...heardAnswers());
      await answerRight();
    }
    await tap('Next');
  }
  return heard;
}

async function tracksHeard() {
  await tap(DAILY);
  return [...new Set((await answersHeard()).map(({ track }) => track))];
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
    'With extra perfect fifth',
    '20 rounds, with extra Perfect fifth',
  ],
  [
    ['int-p5', 'int-min2', 'int-maj3', 'int-tritone'],
    'With extra major third and minor second',
    '20 rounds, with extra Major third and Minor second',
  ],
])(
  'after missing %j, the card names at most two open sounds',
  async (missed, shown, spoken) => {
    const known = ['int-min2', 'int-maj3', 'int-p5', 'int-octave'];
    const runs = [
      ...known.map(itemId => ({ itemId, right: 20 })),
      ...missed.map((itemId, place) => ({ itemId, wrong: 8 + place })),
    ];
    await openApp(storageAfter(runs, ['lesson-01']));
    expect(
      within(button(`Daily practice, ${spoken}`)).getByText(shown),
    ).toBeVisible();
  },
);

test.each([
  [
    ['chord-maj-inv1', 'chord-dim-inv1'],
    'major triad in first inversion and diminished triad in first inversion',
  ],
  [['chord-7b9'], 'seventh with flat nine'],
  [['scale-lydian', 'scale-melodic-minor'], 'Lydian and melodic minor'],
  [['prog-dameron'], 'Lady Bird turnaround'],
  [['cad-plagal'], 'plagal cadence'],
  [
    ['num-1-inv1', 'num-6m'],
    'one chord in first inversion and minor six chord',
  ],
])('the card names %j in words', async (missed, words) => {
  const runs = missed.map(itemId => {
    const { exercise, modes } = lessonHolding({ itemId });
    return { exercise, itemId, mode: modes[0], wrong: 3 };
  });
  await openWithPremium(storageAfter(runs, EVERY_LESSON));
  expect(screen.getByText(`With extra ${words}`)).toBeVisible();
});

describe('a sound that was named comes three times, though the first right answer makes up for it', () => {
  const shaky = { itemId: 'chord-aug', mode: 'harmonic', right: 20, wrong: 2 };

  async function timesHeard() {
    const heard = await answersHeard();
    return heard.filter(({ id }) => id === shaky.itemId).length;
  }

  test('from Home', async () => {
    await openWithPremium(storageAfter([shaky], EVERY_LESSON));
    await tap(/^Daily practice.*extra Augmented triad/);
    expect(await timesHeard()).toBeGreaterThanOrEqual(3);
    await tap('Home');
    expect(button(DAILY)).not.toHaveTextContent(/augmented/);
  });

  test('from the Summary of the last lesson', async () => {
    const passed = EVERY_LESSON.filter(id => id !== 'lesson-30');
    await openWithPremium(storageAfter([shaky], passed));
    await finishLesson(20);
    await tap('Daily practice');
    expect(await timesHeard()).toBeGreaterThanOrEqual(3);
  });
});

test('a free learner is promised no Premium sound', async () => {
  const missed = [
    { itemId: 'chord-aug', wrong: 9 },
    { itemId: 'int-tritone', wrong: 1 },
  ];
  await openApp(storageAfter(missed, EVERY_LESSON));
  expect(screen.getByText('With extra tritone')).toBeVisible();
});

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
