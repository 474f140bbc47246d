import { act, screen } from '@testing-library/react-native';
import { speaker } from '../../../testing/fakeAudioApi';
import {
  answerRight,
  button,
  choose,
  finishLesson,
  heardName,
  openApp,
  openWithPremium,
  storageReadyFor,
  tap,
  wait,
} from '../../../testing/learner';

const ANSWERS = ['Minor second', 'Major third', 'Perfect fifth', 'Octave'];
const isMeeting = () => screen.queryByText('Meet the sounds') !== null;
const keys = () => screen.getByLabelText(/^Keyboard/).props['aria-label'];
const answersShown = () =>
  screen
    .getAllByRole('button')
    .map(each => each.props.accessibilityLabel)
    .filter(name => ANSWERS.includes(name));

test('a first lesson opens in silence, each button plays its sound from one root, and nothing counts', async () => {
  const storage = await openApp();
  await tap(/^Continue path/);
  await wait(5000);
  expect(
    screen.getByText(/^An interval is the distance between two notes/),
  ).toBeVisible();
  expect([speaker.sounds, answersShown()]).toEqual([[], ANSWERS]);

  for (const name of ANSWERS) {
    await tap(name);
    expect([heardName(), speaker.lastHeard().pitches[0]]).toEqual([name, 60]);
  }
  expect(screen.getByText('The same note, higher or lower.')).toBeVisible();
  expect(storage.days()).toEqual({});

  await tap('Start');
  expect(screen.getByText('Round 1 of 20')).toBeVisible();
  expect(answersShown()).toEqual(ANSWERS);
  await answerRight();
  expect(screen.getByText(/^Correct/)).toBeVisible();
});

test('a tune plays with only its two notes lit', async () => {
  await openApp();
  await tap(/^Continue path/);
  await tap('Perfect fifth');
  await tap(/^Play Twinkle, Twinkle, Little Star, traditional: notes 2 and 3/);
  expect(speaker.lastHeard().pitches).toEqual([60, 60, 67, 67, 69, 69, 67]);
  const lit = [];
  for (let beat = 0; beat < 4; beat++) {
    lit.push(keys());
    await wait(60_000 / 110);
  }
  expect(lit).toEqual(
    ['C4, G4', 'C4', 'G4', 'C4, G4'].map(notes => `Keyboard: ${notes}`),
  );
});

test('several directions get a switch, which plays the chosen sound again', async () => {
  await openWithPremium(storageReadyFor('lesson-83'));
  await tap(/^Continue path/);
  expect(screen.getByText(/^A chord is three or more notes/)).toBeVisible();
  await choose('Harmonic');
  expect(speaker.sounds).toEqual([]);
  await tap('Minor triad');
  expect(speaker.lastSteps()).toEqual([[60, 63, 67]]);
  await choose('Ascending');
  expect(speaker.lastSteps()).toEqual([[60], [63], [67]]);
});

test('it shows only while a lesson holds something never answered', async () => {
  await openApp();
  await finishLesson(20);
  await tap('Home');
  await tap(/^Continue path/);
  expect(isMeeting()).toBe(true);
  expect(screen.queryByText(/^An interval is/)).toBeNull();

  await tap('Quit');
  await tap('Lesson path');
  await tap(/^From a step to an octave/);
  expect([isMeeting(), speaker.sounding()]).toEqual([false, 1]);
});

test('a call leaves it as it was, with Start ready', async () => {
  await openApp();
  await tap(/^Continue path/);
  await tap('Octave');
  await act(async () => speaker.emit('interruption', { type: 'began' }));
  await wait(30);
  expect([isMeeting(), speaker.sounding()]).toEqual([true, 0]);
  await tap('Start');
  expect(button('Skip')).toBeEnabled();
});

test('it opens again after a failed try', async () => {
  await openApp();
  await finishLesson(5);
  await tap('Try again');
  expect(isMeeting()).toBe(true);
});

test('it ticks only a sound that has played', async () => {
  await openApp();
  await tap(/^Continue path/);
  const isTicked = name =>
    button(name).findAll(node => node.props.name === 'checkmark').length > 0;
  await act(async () => speaker.emit('interruption', { type: 'began' }));
  speaker.resume = 'rejects';
  await tap('Octave');
  speaker.resume = 'works';
  await tap('Major third');
  await tap('Perfect fifth');
  expect(['Octave', 'Major third'].map(isTicked)).toEqual([false, true]);
});
