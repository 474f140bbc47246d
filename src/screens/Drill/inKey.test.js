import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { speaker } from '../../../testing/fakeAudioApi';
import {
  answerRight,
  answerWrong,
  button,
  hearOutTheKey,
  heardItem,
  openWithPremium,
  playRounds,
  startLesson,
  storageReadyFor,
  storageWithPassed,
  tap,
  wait,
} from '../../../testing/learner';

const keyHeard = () => speaker.lastPhrases().key;
const tonicHeard = () => keyHeard().at(-1)[0] + 12;

async function openLesson(id) {
  const storage = await openWithPremium(storageReadyFor(id));
  await startLesson();
  return storage;
}

test('a cadence sets the key, and the answers open only when the note itself starts', async () => {
  await openLesson('lesson-31');
  const tonic = tonicHeard();
  expect(keyHeard().map(chord => (chord[0] - tonic + 12) % 12)).toEqual([
    0, 5, 7, 0,
  ]);
  expect(keyHeard().at(-1).at(-1)).toBe(tonic + 12);
  expect(screen.getByText(/^In [A-G][♭♯]? major$/)).toBeVisible();
  expect(button('Degree three')).toHaveTextContent('3mi');

  await wait(2900);
  expect(button('Degree one')).toBeDisabled();
  expect(button('Skip')).toBeDisabled();
  await wait(100);
  expect(button('Degree one')).toBeEnabled();
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test('Replay repeats the question alone, and Hear the key both', async () => {
  await openLesson('lesson-31');
  const whole = speaker.lastPhrases();
  await hearOutTheKey();
  await tap('Replay');
  expect(speaker.lastSteps()).toEqual(whole.steps);
  expect(button('Degree one')).toBeEnabled();
  await tap('Hear the key');
  expect(speaker.lastPhrases()).toMatchObject({
    key: whole.key,
    steps: whole.steps,
  });
});

test('a key is kept for five rounds, and set again after a change, a wrong answer or 15 s of silence', async () => {
  await openLesson('lesson-33');
  const rounds = [];
  for (const play of [
    answerRight,
    answerWrong,
    () => answerRight().then(() => wait(14_000)),
    () => answerRight().then(() => wait(18_000)),
    answerRight,
    answerRight,
  ]) {
    rounds.push([tonicHeard(), keyHeard().length]);
    await play();
    await tap('Next');
  }
  const [tonics, chords] = [0, 1].map(i => rounds.map(round => round[i]));
  expect(chords).toEqual([4, 1, 4, 1, 4, 4]);
  expect(tonics.map(tonic => tonic === tonics[0])).toEqual([
    true,
    true,
    true,
    true,
    true,
    false,
  ]);
});

test('a call during the key opens nothing, and Resume sets the key again', async () => {
  await openLesson('lesson-34');
  await wait(1000);
  await act(async () => speaker.emit('interruption', { type: 'began' }));
  await wait(5000);
  expect(button('Skip')).toBeDisabled();
  await tap('Resume');
  expect(keyHeard()).toHaveLength(4);
  expect(screen.getByText(/ minor$/)).toBeVisible();
  await hearOutTheKey();
  expect(button('Skip')).toBeEnabled();
});

test('a result names the note and its key, and each button then plays after the tonic chord', async () => {
  await openLesson('lesson-31');
  const [asked, tonic] = [heardItem(), tonicHeard()];
  await answerWrong();
  expect(
    screen.getByText(`It was degree ${asked.formula} (${asked.solfege})`),
  ).toBeVisible();
  expect(
    screen.getByText(/^You said degree \d \((do|mi|sol)\)$/),
  ).toBeVisible();
  await tap(/^Degree five/);
  expect([heardItem().id, tonicHeard(), keyHeard().length]).toEqual([
    'deg-5',
    tonic,
    1,
  ]);
});

test('a cadence follows its tonic chord alone, and shows both its names', async () => {
  await openLesson('lesson-62');
  expect(button('Perfect cadence')).toHaveTextContent('Perfect (authentic)');
  for (let round = 0; round < 3; round++) {
    expect([keyHeard().length, heardItem().track]).toEqual([1, 'cadence']);
    await answerWrong();
    expect(
      screen.getByText(/^It ends .+, and your guess would end /),
    ).toBeVisible();
    await tap('Next');
  }
});

test('Meet the sounds plays a degree after its key, and Compare the key and then both', async () => {
  await openWithPremium(storageReadyFor('lesson-34'));
  await tap(/^Continue path/);
  await tap('Degree flat three');
  expect(speaker.lastPhrases()).toMatchObject({
    steps: [[63]],
    key: { length: 4, 0: [48, 63, 67, 72] },
  });
  await tap('Start');
  await playRounds({ right: 19, wrong: 1 });
  await tap(/^Compare/);
  expect(keyHeard()).toHaveLength(4);
  const [first] = speaker.lastPhrases().steps;
  await wait(4300);
  expect(speaker.lastSteps()).toHaveLength(1);
  expect(speaker.lastSteps()[0]).not.toEqual(first);
});

test('38 chords can be drilled at once', async () => {
  await openWithPremium(storageWithPassed(0));
  await tap(/^Chords, /);
  await tap('All sounds');
  await tap('Start');
  await playRounds({ right: 20 });
  expect(screen.getByText('20 of 20')).toBeVisible();
});

test('Replay during a new key’s chords starts the key again', async () => {
  await openLesson('lesson-31');
  const { key, steps } = speaker.lastPhrases();
  await wait(700);
  await tap('Replay');
  expect(speaker.lastPhrases()).toMatchObject({ key, steps });
  expect(button('Degree one')).toBeDisabled();
});

test('in Meet the sounds, the whole key comes until it has once been heard out', async () => {
  await openWithPremium(storageReadyFor('lesson-31'));
  await tap(/^Continue path/);
  await tap('Degree one');
  await tap('Degree three');
  expect(keyHeard()).toHaveLength(4);
  await hearOutTheKey();
  await tap('Degree five');
  expect(keyHeard()).toHaveLength(1);
});
