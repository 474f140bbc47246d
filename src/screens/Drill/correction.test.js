import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { speaker } from '../../../testing/fakeAudioApi';
import {
  answerRight,
  answerWrong,
  button,
  hearOutTheKey,
  heardItem,
  heardName,
  openWithPremium,
  playRounds,
  pressSystemBack,
  setAppState,
  startLesson,
  storageReadyFor,
  tap,
  wait,
} from '../../../testing/learner';

const ACCENT = '#4F3CC9';

async function openLesson(id, ...switches) {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false);
  const storage = await openWithPremium(storageReadyFor(id));
  await tap('Settings');
  for (const name of switches) {
    await tap(screen.getByRole('switch', { name }));
  }
  await tap('Go back');
  await startLesson();
  return storage;
}

/** The pitches of each sound that starts in the next ten seconds. */
async function heardNext() {
  const heard = [];
  for (let ms = 0, last = speaker.sounds.at(-1); ms < 10_000; ms += 100) {
    await wait(100);
    if (speaker.sounds.at(-1) !== last) {
      last = speaker.sounds.at(-1);
      heard.push(speaker.lastSteps());
    }
  }
  return heard;
}

async function skipUntil(itemId) {
  while (heardItem().id !== itemId) {
    await hearOutTheKey();
    await tap('Skip');
    await tap('Next');
  }
}

test('after a wrong answer come a silence, the guess and the answer, each lit, and nothing more is scored', async () => {
  const storage = await openLesson('lesson-01');
  const asked = heardName();
  const guess = await answerWrong();
  await wait(400);
  expect(speaker.sounding()).toBe(0);

  await wait(200);
  expect([heardName(), speaker.sounding()]).toEqual([guess, 1]);
  expect(button('Play your guess')).toHaveStyle({ borderColor: ACCENT });
  expect(button('Play the answer')).not.toHaveStyle({ borderColor: ACCENT });

  await wait(1700);
  expect([heardName(), speaker.sounding()]).toEqual([asked, 1]);
  expect(button('Play the answer')).toHaveStyle({ borderColor: ACCENT });
  expect(button('Play your guess')).not.toHaveStyle({ borderColor: ACCENT });

  expect(await heardNext()).toEqual([]);
  expect(storage.days()['2027-01-05']).toEqual({ answered: 1, correct: 0 });
});

test.each([
  ['a skip', 'lesson-01', () => tap('Skip')],
  ['a scale', 'lesson-18', answerWrong],
  ['a progression', 'lesson-63', answerWrong],
  ['a cadence', 'lesson-61', answerWrong],
  ['a line', 'lesson-39', answerWrong],
])('%s gets the answer alone', async (_, lessonId, miss) => {
  await openLesson(lessonId);
  const { steps } = speaker.lastPhrases();
  await miss();
  expect(await heardNext()).toEqual([steps]);
});

test('a right interval gets nothing', async () => {
  await openLesson('lesson-01');
  await answerRight();
  expect(await heardNext()).toEqual([]);
});

describe('a note in a key', () => {
  async function hearFa(...switches) {
    await openLesson('lesson-33', ...switches);
    await skipUntil('deg-4');
    const [[fa]] = speaker.lastPhrases().steps;
    await hearOutTheKey();
    return [0, -1, -3, -5].map(step => [fa + step]);
  }

  test('walks home after a right answer', async () => {
    const walk = await hearFa();
    await tap('Degree four');
    expect(await heardNext()).toEqual([walk]);
    expect(screen.getByText('It walks home: fa, mi, re, do.')).toBeVisible();
  });

  test('walks home after the guess', async () => {
    const walk = await hearFa();
    await tap('Degree three');
    expect(await heardNext()).toEqual([[walk[1]], walk]);
    expect(screen.getByText('It was degree 4 (fa)')).toBeVisible();
    expect(screen.getByText('You said degree 3 (mi)')).toBeVisible();
  });

  test('does not walk when Move on when right moves on', async () => {
    await hearFa('Move on when right');
    const sounds = speaker.sounds.length;
    await tap('Degree four');
    await wait(1000);
    expect(speaker.sounds).toHaveLength(sounds + 1);
    expect(speaker.lastPhrases().key).not.toEqual([]);
  });

  test.each([
    ['with the switch off', ['Play the correction'], false],
    ['under a screen reader', [], true],
  ])(
    'is silent %s, and The answer plays the walk',
    async (_, switches, isSpoken) => {
      const walk = await hearFa(...switches);
      AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(isSpoken);
      await tap('Degree three');
      expect(await heardNext()).toEqual([]);
      await tap('Play the answer');
      expect(speaker.lastSteps()).toEqual(walk);
    },
  );
});

describe.each([
  ['in its silence', 200],
  ['during the guess', 900],
  ['between the guess and the answer', 1850],
  ['during the answer', 2500],
])('%s', (_, ms) => {
  async function interruptWith(action) {
    const storage = await openLesson('lesson-01');
    await answerWrong();
    await wait(ms);
    await action();
    await wait(40);
    return storage;
  }

  test.each([
    ['Quit', () => tap('Quit')],
    [
      'a call',
      () => act(async () => speaker.emit('interruption', { type: 'began' })),
    ],
    ['the background', () => setAppState('background')],
    ['a word’s page', () => tap('About the word: Semitone')],
  ])('%s stops the correction for good', async (__, action) => {
    await interruptWith(action);
    expect(speaker.sounding()).toBe(0);
    await setAppState('active');
    await pressSystemBack();
    expect(await heardNext()).toEqual([]);
  });

  test.each(['Next', 'Replay', /^Octave/])(
    '%s cuts it short, and plays alone',
    async name => {
      const storage = await interruptWith(() => tap(name));
      expect(speaker.sounding()).toBe(1);
      expect(await heardNext()).toEqual([]);
      expect(storage.days()['2027-01-05'].answered).toBe(1);
    },
  );
});

test('the last round’s correction does not follow to the Summary', async () => {
  await openLesson('lesson-01');
  await playRounds({ right: 19, wrong: 1 });
  expect(await heardNext()).toEqual([]);
});

test('a word opens from Meet the sounds and from a result, never from an open question, and Back returns', async () => {
  await openWithPremium();
  await tap(/^Continue path/);
  await tap('About the word: Octave');
  await tap('Play Both together');
  await tap('Go back');
  await wait(40);
  expect(speaker.sounding()).toBe(0);
  await tap('Start');
  expect(screen.queryByLabelText(/^About the word/)).toBeNull();

  await playRounds({ right: 1 });
  await answerWrong();
  await tap('About the word: Sharp and flat');
  expect(screen.getByText(/^A sharp/)).toBeVisible();
  await tap('Go back');
  expect(screen.getByText('Round 2 of 20')).toBeVisible();
  expect(screen.getByText(/^It was/)).toBeVisible();
  await tap('Next');
  await answerRight();
  expect(screen.getByLabelText('Score: 2 of 3')).toBeVisible();
});
