import { screen } from '@testing-library/react-native';
import { ITEMS } from '../src/redux/catalogue/catalogue';
import { findLesson } from '../src/redux/catalogue/lessons';
import { openWithPremium, storageReadyFor, tap, wait } from './learner';
import { openFromPath } from './path';
import { room } from './room';
import { queryStaff, shownPitches } from './shownStaff';
import { speaker } from './speaker';
import { RATE, sung } from './voices.mjs';

/** A learner who sings, by what is shown and what is heard. */

export const isListening = () => screen.queryByText('Listening') !== null;

async function until(isSo) {
  for (let ms = 0; ms < 20_000 && !isSo(); ms += 200) {
    await wait(200);
  }
  expect(isSo()).toBe(true);
}

/** Waits out the question, and taps Ready if it is read. */
export async function untilListening() {
  const ready = () => screen.queryByLabelText('Ready');
  await until(() => isListening() || ready() !== null);
  if (ready()) {
    await tap('Ready');
    await until(isListening);
  }
}

/** From a new Premium install to a singing lesson's Meet the sounds. */
export async function meetSinging(lessonId) {
  const storage = await openWithPremium(storageReadyFor(lessonId));
  await openFromPath(findLesson(lessonId));
  await tap('Continue');
  await untilListening();
  return storage;
}

export async function startSinging(lessonId) {
  const storage = await meetSinging(lessonId);
  await tap('Start');
  await untilListening();
  return storage;
}

/** The pitches that the open question asks for. */
export function notesAsked() {
  const heard = speaker.lastPhrases().steps.flat();
  if (queryStaff()) {
    return shownPitches().flat();
  }
  const task = screen.getByText(/^Sing /).props.children;
  const [, name, way] = /^Sing (?:an? )?(.+?)( above| below| \(.+)?$/.exec(
    task,
  );
  const item = ITEMS.find(each => each.name.toLowerCase() === name);
  return item
    ? [heard[0] + item.semitones.at(-1) * (way === ' below' ? -1 : 1)]
    : heard;
}

export const voiceOf = (pitches, options) =>
  sung(
    [
      { midi: null, seconds: 0.25 },
      ...pitches.map(midi => ({
        midi,
        seconds: pitches.length > 2 ? 0.45 : 0.8,
      })),
    ],
    options,
  );

/** Makes a sound, and waits until the app has stopped listening. */
export async function utter(samples) {
  room.play(samples);
  await wait((1000 * samples.length) / RATE);
  await until(() => !isListening());
}

export const sing = (pitches, options) => utter(voiceOf(pitches, options));

export async function singRight() {
  await untilListening();
  await sing(notesAsked());
}
