import { act, fireEvent, screen } from '@testing-library/react-native';
import { speaker } from '../../../testing/fakeAudioApi';
import { identifyInKey } from '../../../testing/identify.mjs';
import {
  answerRight,
  button,
  giveAnswers,
  hearOutTheKey,
  heardAnswers,
  killAndReopen,
  openWithPremium,
  otherThan,
  playRounds,
  quit,
  startLesson,
  storageReadyFor,
  tap,
} from '../../../testing/learner';
import { ITEMS } from '../../redux/catalogue/catalogue';

const slots = () =>
  screen
    .getAllByRole('button', { name: /^(Note|Chord) \d:/ })
    .map(slot =>
      slot.props.accessibilityLabel.replace(/^\w+ \d: (Degree )?/, ''),
    );

async function openLesson(id) {
  const storage = await openWithPremium(storageReadyFor(id));
  await startLesson();
  return storage;
}

async function enter(...degrees) {
  for (const degree of degrees) {
    await tap(`Degree ${degree}`);
  }
}

test('a tap fills the next slot in silence, Undo empties the last, and a slot can be changed', async () => {
  await openLesson('lesson-39');
  expect(screen.getByText('Which four notes?')).toBeVisible();
  expect(button('Undo')).toBeDisabled();
  await hearOutTheKey();
  await enter('one', 'one', 'five');
  expect(slots()).toEqual(['one', 'one', 'five', 'empty, chosen']);
  expect(button('Check')).toBeDisabled();
  await tap('Undo');
  await tap(/^Note 1:/);
  await enter('two');
  expect(slots()).toEqual(['two', 'one', 'empty, chosen', 'empty']);
  await enter('three', 'four', 'five');
  expect(slots()).toEqual(['two', 'one', 'three', 'four']);
  expect(button('Check')).toBeEnabled();
  expect(speaker.sounds).toHaveLength(1);
});

test('Undo takes back the last entry, even one that changed an earlier slot', async () => {
  await openLesson('lesson-39');
  await hearOutTheKey();
  await enter('one', 'two', 'three', 'four');
  await tap(/^Note 2:/);
  await enter('five');
  await tap('Undo');
  expect(slots()).toEqual(['one', 'two, chosen', 'three', 'four']);
  await tap('Undo');
  expect(slots()).toEqual(['one', 'two', 'three', 'empty, chosen']);
});

test('a line that is only partly right brings the whole key back', async () => {
  await openLesson('lesson-39');
  const [first, ...rest] = heardAnswers();
  await giveAnswers([otherThan(first), ...rest]);
  await tap('Next');
  expect(speaker.lastPhrases().key).toHaveLength(4);
});

test.each([
  ['lesson-39', '3 of 4 right', 4, 0],
  ['lesson-70', '2 of 3 right', 3, 1],
])(
  '%s marks each part, counts each, and plays the guess against the answer',
  async (id, verdict, parts, given) => {
    const storage = await openLesson(id);
    const { key, steps } = speaker.lastPhrases();
    const right = heardAnswers();
    const guess = right.map((item, part) =>
      part === 1 ? otherThan(item) : item,
    );
    await giveAnswers(guess);

    expect(screen.getByText(verdict)).toBeVisible();
    expect(
      screen.getAllByLabelText(/^Play \d: .+, [A-G].*, right$/),
    ).toHaveLength(parts - 1);
    expect(storage.days()['2027-01-05']).toEqual({
      answered: parts,
      correct: parts - 1,
    });
    await tap(new RegExp(`^Play ${2 + given}: .*you said`));
    expect(speaker.lastSteps()).toEqual([steps[1 + given]]);

    await tap('Play your guess');
    const items = ITEMS.filter(item => item.track === right[0].track);
    expect(
      identifyInKey(speaker.lastSteps(), key[0][0], items).slice(given),
    ).toEqual(guess);
    await tap('Play the answer');
    expect(speaker.lastSteps()).toEqual(steps);
  },
);

test('a skipped line counts every part as wrong, whatever was entered', async () => {
  const storage = await openLesson('lesson-38');
  const [first] = heardAnswers();
  await giveAnswers([first]);
  await tap('Skip');
  expect(screen.getByText('0 of 3 right')).toBeVisible();
  expect(screen.queryByLabelText('Play your guess')).toBeNull();
  expect(storage.days()['2027-01-05']).toEqual({ answered: 3, correct: 0 });
});

test('a lesson of lines passes at 80% of its parts, and Retry missed asks lines that hold them', async () => {
  await openLesson('lesson-44');
  await playRounds({ right: 4 });
  const missed = new Set(heardAnswers());
  await playRounds({ wrong: 1 });
  expect(screen.getByText('32 of 40')).toBeVisible();
  expect(screen.getByText('Lesson passed')).toBeVisible();

  await tap('Retry missed');
  for (let round = 0; round < 10; round++) {
    expect(heardAnswers()).toHaveLength(8);
    heardAnswers().forEach(item => missed.delete(item));
    await playRounds({ right: 1 });
  }
  expect([...missed]).toEqual([]);
});

describe('in the middle of a line', () => {
  async function halfEnter() {
    const storage = await openLesson('lesson-39');
    await playRounds({ right: 1 });
    const right = heardAnswers();
    await hearOutTheKey();
    await tap(right[0].spoken);
    await tap(right[1].spoken);
    return { storage, rest: right.slice(2) };
  }

  test.each([
    [
      'a call',
      () => act(async () => speaker.emit('interruption', { type: 'began' })),
      'Resume',
    ],
    ['Quit', () => tap('Quit'), 'Keep going'],
  ])('%s keeps what was entered', async (_, interrupt, resume) => {
    const { storage, rest } = await halfEnter();
    await interrupt();
    await tap(resume);
    await giveAnswers(rest);
    expect(screen.getByText('4 of 4 right')).toBeVisible();
    expect(storage.days()['2027-01-05']).toEqual({ answered: 8, correct: 8 });
  });

  test.each([
    ['a kill', killAndReopen],
    ['quitting', quit],
  ])(
    '%s keeps the finished round, and scores no part of this one',
    async (_, end) => {
      const { storage } = await halfEnter();
      await end(storage);
      expect(screen.getByLabelText('Today: 4 of 20')).toBeVisible();
    },
  );

  test('Quit counts rounds, and not their parts', async () => {
    await halfEnter();
    await tap('Quit');
    expect(screen.getByText(/You keep the 1 round you/)).toBeVisible();
  });

  test('a double tap on Check scores once, and leaves the result', async () => {
    const { storage, rest } = await halfEnter();
    await tap(rest[0].spoken);
    await tap(rest[1].spoken);
    const touch = timeStamp => ({
      timeStamp,
      nativeEvent: { pageX: 300, pageY: 700 },
    });
    const check = button('Check');
    await act(async () =>
      [1000, 1010].forEach(at => fireEvent.press(check, touch(at))),
    );
    fireEvent.press(button('Next'), touch(1400));
    expect(screen.getByText('4 of 4 right')).toBeVisible();
    expect(storage.days()['2027-01-05'].answered).toBe(8);
    await tap('Next');
    await answerRight();
    expect(screen.getByLabelText('Score: 12 of 12')).toBeVisible();
  });
});
