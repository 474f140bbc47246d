import { screen } from '@testing-library/react-native';
import { speaker } from '../../../testing/fakeAudioApi';
import {
  answerWrong,
  choose,
  heardName,
  hearOutTheKey,
  killAndReopen,
  leaveAndReturn,
  openWithPremium,
  startLesson,
  storageReadyFor,
  tap,
  wait,
} from '../../../testing/learner';
import { timbreHeard } from '../../../testing/timbreHeard';
import { TIMBRES } from '../../redux/playback/synthesis/renderNote';

async function openMixed(storage) {
  const opened = await openWithPremium(storage);
  await tap('Settings');
  await choose('Mixed');
  await tap(/back$/);
  return opened;
}

/** The instrument of the sound that a tap starts. */
async function heardAfter(name) {
  speaker.sounds = [];
  await tap(name);
  return timbreHeard();
}

test('each round has a new instrument, ready before Next, and the choice outlasts the app', async () => {
  await killAndReopen(await openMixed());
  await startLesson();
  const heard = [timbreHeard()];
  for (let round = 0; round < 15; round++) {
    await tap('Skip');
    await wait(100);
    speaker.events = [];
    heard.push(await heardAfter('Next'));
    expect(speaker.events).not.toContain('render');
    expect(heard.at(-1)).not.toBe(heard.at(-2));
  }
  expect(new Set(heard)).toEqual(new Set(TIMBRES));
});

test('all that is heard in a round keeps its instrument', async () => {
  await openMixed();
  await startLesson();
  for (let round = 0; round < 3; round++) {
    const timbre = timbreHeard();
    expect(await heardAfter('Replay')).toBe(timbre);
    await leaveAndReturn();
    expect(await heardAfter(/Resume/)).toBe(timbre);
    const answer = heardName();
    const guess = await answerWrong();
    await wait(700);
    const plays = screen
      .getAllByRole('button', { name: /^Play / })
      .map(({ props }) => props.accessibilityLabel);
    expect(plays.length).toBeGreaterThan(2);
    for (const name of [
      ...plays,
      new RegExp(`^${answer}`),
      new RegExp(`^${guess}`),
      'Replay',
    ]) {
      expect(await heardAfter(name)).toBe(timbre);
    }
    await tap('Next');
  }
});

test('a line shares its instrument with its key and its single chords', async () => {
  await openMixed(storageReadyFor('lesson-76'));
  await startLesson();
  const timbre = timbreHeard();
  expect(TIMBRES).toContain(timbre);
  await hearOutTheKey();
  await tap('Skip');
  await wait(700);
  expect(await heardAfter(/^Play 2:/)).toBe(timbre);
});

test('the sounds that are met share an instrument with the first round', async () => {
  await openMixed();
  await tap(/^Continue path/);
  const heard = [];
  for (const name of [
    /^Perfect fifth/,
    /^Play Twinkle/,
    /^(Perfect o|O)ctave/,
    'Start',
  ]) {
    heard.push(await heardAfter(name));
  }
  expect(new Set(heard).size).toBe(1);
});

test('each tap on Mixed samples another instrument, which other samples keep', async () => {
  await openWithPremium();
  await tap('Settings');
  await choose('Mixed');
  const first = timbreHeard();
  await choose('Low');
  expect(timbreHeard()).toBe(first);
  await choose('Mixed');
  expect(timbreHeard()).not.toBe(first);
});
