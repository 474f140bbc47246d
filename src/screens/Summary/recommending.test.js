import { screen } from '@testing-library/react-native';
import {
  button,
  choose,
  finishLesson,
  hearOutTheKey,
  heardName,
  openApp,
  openWithPremium,
  playRounds,
  startLesson,
  storageReadyFor,
  tap,
} from '../../../testing/learner';
import { look, nameOf } from '../../../testing/monkey';
import { LESSONS } from '../../redux/catalogue/lessons';
import { exerciseOf } from '../../redux/exercises/exercises';
import { namesFor } from '../words/names';
import { tellApart } from './tellingApart';

async function failBySwapping(a, b) {
  await startLesson();
  for (let round = 0; round < 20; round++) {
    const name = heardName();
    await hearOutTheKey();
    await tap({ [a]: b, [b]: a }[name] ?? name);
    await tap('Next');
  }
}

test.each([
  [
    'lesson-01',
    'Perfect fifth',
    'Octave',
    'Major third',
    /^The octave is 5 semitones wider: think of Take Me Out.* Twinkle/,
  ],
  [
    'lesson-31',
    'Degree three',
    'Degree five',
    'Degree one',
    /“mi, re, do” from degree 3, and “sol, la, ti, do” from degree 5/,
  ],
])(
  'a fail of %s by one pair leads to those two buttons alone, and back to the lesson',
  async (id, a, b, other, advice) => {
    const storage = await openWithPremium(storageReadyFor(id));
    await failBySwapping(a, b);
    expect(screen.getByText(/^One pair cost you \d+ answers$/)).toBeVisible();
    expect(screen.getByText(advice)).toBeVisible();
    expect(look().controls.map(nameOf)).toEqual(
      expect.arrayContaining(['Try again', 'Retry missed', 'Home']),
    );
    await tap(`Play ${a}`);
    expect(heardName()).toBe(a);

    await tap('Practise these two');
    expect(screen.queryByLabelText(other)).toBeNull();
    await playRounds({ right: 10 });
    expect(storage.read('practice').progress.lessons[id].passedAt).toBeNull();
    await startLesson('Back to the lesson');
    await playRounds({ right: 1 });
    expect(storage.read('practice').sessions.active.lessonId).toBe(id);
  },
);

test('a failed lesson of two sounds says how to tell them apart, and recommends Try again', async () => {
  await openWithPremium(storageReadyFor('lesson-81'));
  await finishLesson(12);
  expect(screen.getByText('4 more would pass')).toBeVisible();
  expect(
    screen.getByText(/^The major third is 1 semitone wider/),
  ).toBeVisible();
  expect(screen.queryByText('Practise these two')).toBeNull();
  expect(screen.getAllByLabelText('Try again')).toHaveLength(1);
});

test('a fail by skips recommends Try again, folds the misses away, and its retries lead back', async () => {
  await openApp();
  await startLesson();
  for (let round = 0; round < 20; round++) {
    await tap('Skip');
    await tap('Next');
  }
  expect(screen.queryByText(/Practise these two|^Skipped/)).toBeNull();
  expect(button('Try again')).toBeVisible();
  await tap('Sounds missed, 4 sounds');
  expect(screen.getAllByText(/^Skipped/)).toHaveLength(4);
  for (let retries = 0; retries < 2; retries++) {
    await tap('Retry missed');
    await playRounds({ right: 9, wrong: 1 });
    expect(button('Back to the lesson')).toBeVisible();
  }
});

test.each([17, 10])(
  'a replay that scores %i after 19 says that the pass stands',
  async right => {
    await openApp();
    await finishLesson(19);
    await tap('Home');
    await tap('Lesson path');
    await startLesson(/passed, best 95%/);
    await playRounds({ right, wrong: 20 - right });
    expect(screen.getByText('Your pass stands')).toBeVisible();
    expect(screen.getByText('Your best here is still 95%')).toBeVisible();
    expect(screen.queryByText(/would pass$/)).toBeNull();
  },
);

test('a set’s Summary names it, and gives each section’s score', async () => {
  await openWithPremium();
  await tap('Custom');
  await choose('Ready-made sets');
  await tap(/^Start \w+ level 5/);
  await playRounds({ right: 12, wrong: 8 });
  expect(screen.getAllByText(/ level 5$/)).toHaveLength(1);
  expect(
    ['8 of 8', '4 of 6', '0 of 6'].map(
      score => screen.queryAllByText(score).length,
    ),
  ).toEqual([1, 1, 1]);
});

const tell = (pool, ...itemIds) =>
  tellApart(
    { pool: { ...pool, itemIds }, mode: pool.modes?.[0] },
    namesFor('letters', 'do', 'figures'),
  );

test('every pair of every lesson gets one whole sentence', () => {
  const sentences = LESSONS.filter(
    lesson => exerciseOf(lesson).traits.isByButton,
  ).flatMap(lesson =>
    lesson.itemIds.flatMap((a, i) =>
      lesson.itemIds.slice(i + 1).map(b => tell(lesson, a, b)),
    ),
  );
  expect(
    sentences.filter(
      each =>
        !/^[A-Z].{20,190}\.$/.test(each) || /undefined|chord 0| {2}/.test(each),
    ),
  ).toEqual([]);
});

test.each([
  [
    'chord-maj',
    'chord-min',
    'Listen to the third: higher in the major triad, and lower in the minor triad.',
  ],
  [
    'chord-maj',
    'chord-dom7',
    'Listen for the seventh, which only the dominant seventh has.',
  ],
  [
    'scale-major',
    'scale-lydian',
    'Listen to the fourth: higher in Lydian, and lower in the major scale.',
  ],
  [
    'prog-1-4-1',
    'prog-1-5-1',
    'Listen to chord 2, which is IV in the major one-four-one and V in the major one-five-one.',
  ],
])('%s and %s are told apart', (a, b, sentence) => {
  expect(tell({}, a, b)).toBe(sentence);
});
