import { readFileSync } from 'node:fs';
import { sung } from '../testing/voices.mjs';
import { ITEMS, eraseRecording, recallNotes } from './ear.mjs';
import {
  button,
  openReadyFor,
  takeInTheScreen,
  tapUnhurried,
} from './learner.mjs';
import { singInto } from './microphone.mjs';

/** A learner who sings, by the screen's words and a recording of the output. */

const [LESSONS, UNITS] = ['lessons', 'units'].map(name =>
  JSON.parse(readFileSync(`src/redux/catalogue/${name}.json`, 'utf8')),
);

/** A note that is sounding as listening starts may be taken for the app's own. */
export const BREATH_MS = 250;

export const listeningSign = page =>
  page.getByText('Listening', { exact: true });

/** Waits for any of these words to show, or all to go. A locator would look only twice a second. */
const untilShown = (page, words, isShown = true) =>
  page.waitForFunction(
    ([wanted, expected]) =>
      [...document.querySelectorAll('[dir=auto]')].some(
        text => wanted.includes(text.textContent) && text.checkVisibility(),
      ) === expected,
    [words, isShown],
    { polling: 30 },
  );

/** Opens the app with Premium, and taps a singing lesson on the path. */
export async function openSingingLesson(page, url, lessonId) {
  const { title } = LESSONS.find(({ id }) => id === lessonId);
  const unit = UNITS.find(({ lessonIds }) => lessonIds.includes(lessonId));
  await openReadyFor(page, url, lessonId);
  await button(page, 'Lesson path').click();
  if (
    (await button(page, unit.title).getAttribute('aria-expanded')) !== 'true'
  ) {
    await tapUnhurried(page, unit.title);
  }
  await tapUnhurried(page, new RegExp(`(^|: |, )${title}, `));
  await page.getByText('Before you sing').waitFor();
}

/** From Before you sing to Meet the sounds. */
export async function allowMicrophone(page) {
  await takeInTheScreen(page);
  await button(page, 'Continue').click();
  await listeningSign(page).waitFor();
}

/** From Meet the sounds to the first round. */
export async function startRounds(page) {
  await takeInTheScreen(page);
  await button(page, 'Start').click();
  await page.getByText(/^Round 1 of/).waitFor();
}

export async function startSingingLesson(page, url, lessonId) {
  await openSingingLesson(page, url, lessonId);
  await allowMicrophone(page);
  await startRounds(page);
}

/** Waits out the question, and taps to be heard if the app waits for that. */
export async function untilListening(page) {
  const tapToSing = button(page, /^(Ready|Listen again)$/);
  await untilShown(page, ['Listening', 'Ready', 'Listen again']);
  if (await tapToSing.isVisible()) {
    await tapUnhurried(page, /^(Ready|Listen again)$/);
    await listeningSign(page).waitFor();
  }
}

/** The pitches that the task asks for: an interval from the last note, or the last `count` notes back. */
export async function notesAsked(page, count = 1) {
  const heard = await recallNotes(page, count);
  const task = await page
    .getByText(/^Sing (this note|it back|an? .+ (above|below))$/)
    .textContent();
  const [, name, way] = /^Sing an? (.+) (\w+)$/.exec(task) ?? [];
  const item = ITEMS.find(each => each.name.toLowerCase() === name);
  return item
    ? [heard[0] + item.semitones[1] * (way === 'below' ? -1 : 1)]
    : heard;
}

/** Notes that start at the first sample and end at the last. */
export const voiceOf = (pitches, seconds = 0.6) =>
  sung(pitches.map(midi => ({ midi, seconds })));

/** Takes a breath, sings, and waits until the app has stopped listening. */
export async function sing(page, pitches) {
  await page.waitForTimeout(BREATH_MS);
  await singInto(page, voiceOf(pitches));
  await untilShown(page, ['Listening'], false);
}

/** Sings until the round has a result, since a busy machine can break up a take. */
export async function singRound(
  page,
  { count = 1, alter = notes => notes } = {},
) {
  do {
    await untilListening(page);
    await sing(page, alter(await notesAsked(page, count)));
  } while (!(await button(page, /^Sing it again/).isVisible()));
}

export async function nextRound(page) {
  await eraseRecording(page);
  await button(page, 'Next').click();
}
