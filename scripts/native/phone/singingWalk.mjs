/** What a singer does, and what befalls the microphone. `open(phone)` is as in `walk.mjs`. */
import assert from 'node:assert/strict';
import { sung } from '../../../testing/voices.mjs';
import { expectEqual } from '../expect.mjs';
import { readJson } from '../project.mjs';

const ITEMS = readJson('src/redux/catalogue/items.json');
const NOT_ALLOWED = 'The microphone is not allowed';
const BREATH_MS = 250;
const NOTE_MS = 800;
/** Longer than any take needs to end and be marked. */
const AFTERMATH_MS = 8000;
const POLL_MS = 200;
const DAY_MS = 24 * 3600 * 1000;

async function untilListening(learner, is = true) {
  const isListening = () => learner.texts().includes('Listening');
  for (let ms = 0; ms < AFTERMATH_MS && isListening() !== is; ms += POLL_MS) {
    await learner.wait(POLL_MS);
  }
  expectEqual(
    `Listening, at ${learner.texts().join(' | ')}`,
    isListening(),
    is,
  );
}

/** By the task on the screen, and the note that the speaker gave. */
function noteAsked(learner) {
  const [, name, way] = learner
    .texts()
    .map(text => /^Sing an? (.+) (above|below)$/.exec(text))
    .find(Boolean);
  const { semitones } = ITEMS.find(item => item.name.toLowerCase() === name);
  const [[start]] = learner.hearsPitches();
  return start + semitones[1] * (way === 'below' ? -1 : 1);
}

/** Sings the answer, or so many semitones off it, and returns while the note still sounds. */
async function beginNote(learner, off) {
  await untilListening(learner);
  const midi = noteAsked(learner) + off;
  const samples = sung([
    { midi: null, seconds: BREATH_MS / 1000 },
    { midi, seconds: NOTE_MS / 1000 },
  ]);
  learner.app.room.play(samples);
  await learner.wait(BREATH_MS + 0.8 * NOTE_MS);
  learner.sees('Listening');
}

async function singRight(learner) {
  await beginNote(learner, 0);
  await untilListening(learner, false);
  learner.sees(/^Correct/);
}

/** One round sung rightly, and the next left in the middle of a wrong note. */
async function startAndFalter(learner) {
  await learner.tap(/^Singing/, 'Start');
  await singRight(learner);
  await learner.tap('Next');
  await beginNote(learner, -1);
}

function expectClosed({ app: { room } }) {
  expectEqual(
    'The microphone and the audio session',
    { isOpen: room.isOpen, category: room.category },
    { isOpen: false, category: 'playback' },
  );
}

async function quit(learner) {
  await learner.tap('Quit', 'Quit');
  await learner.goBack();
}

/** From Home: only so many rounds were kept, and a sound plays with the microphone closed. */
async function expectAsBefore(learner, answered) {
  learner.seesLabel(new RegExp(`^Today: ${answered} of`));
  await learner.tap('Learn', 'What the words mean', 'Triad', 'Play Minor');
  expectEqual('The example of a triad', learner.hears(), 'Minor triad');
  expectClosed(learner);
  await learner.tap('Go back', 'Go back');
  learner.isOn('Home');
}

async function refuse(learner) {
  const { room } = learner.app;
  room.answer = 'denied';
  await learner.tap(/^Singing/, 'Start');
  learner.sees(/nothing is recorded or sent/);
  expectEqual('Times asked before Continue', room.timesAsked, 0);
  await learner.tap('Continue');
  learner.sees(NOT_ALLOWED);
  expectEqual(
    'Times asked, and recorders made',
    [room.timesAsked, room.recordersMade],
    [1, 0],
  );
  await learner.tap('Go back', 'Go back');
  await expectAsBefore(learner, 0);
}

/** Shows too that the wrong note is scored when nothing cuts it short. */
async function allowAndSing(learner) {
  await learner.tap(/^Singing/, 'Start', 'Continue');
  for (let round = 0; round < 3; round++) {
    await singRight(learner);
    await learner.tap('Next');
  }
  await beginNote(learner, -1);
  await learner.wait(AFTERMATH_MS);
  learner.seesLabel('Score: 3 of 4');
  await quit(learner);
  await expectAsBefore(learner, 4);
}

/** A mishap after which the screen `says` why it stopped, and `goOn` takes the round up again. */
const survived = (befall, says, goOn) => async learner => {
  await startAndFalter(learner);
  await befall(learner.app);
  await learner.wait(AFTERMATH_MS);
  learner.sees(says);
  learner.seesLabel('Score: 1 of 1');
  expectClosed(learner);

  await goOn(learner);
  await singRight(learner);
  learner.seesLabel('Score: 2 of 2');
  await quit(learner);
  await expectAsBefore(learner, 2);
};

const tryAgain = learner => learner.tap('Try again');
const resume = learner => learner.tap('Resume');
const WENT_SILENT = 'The microphone went silent';

/** Each starts at Home, on a phone that may sing and has no answer today. */
const MISHAPS = {
  'a permission withdrawn': survived(
    ({ room }) => (room.permission = 'denied'),
    /^The microphone (went silent|is not allowed)$/,
    async learner => {
      await tryAgain(learner);
      learner.sees(NOT_ALLOWED);
      expectClosed(learner);
      learner.app.room.permission = 'granted';
      await tryAgain(learner);
    },
  ),
  'a microphone that fails': survived(
    ({ room }) => room.fail(),
    'The microphone stopped',
    tryAgain,
  ),
  'a microphone that stalls': survived(
    ({ room }) => room.stall(),
    WENT_SILENT,
    tryAgain,
  ),
  'a microphone that gives zeros': survived(
    ({ room }) => room.zero(),
    WENT_SILENT,
    tryAgain,
  ),
  'a call': survived(app => app.ring(), 'Paused', resume),
  'the background': survived(
    app => app.setState('background'),
    'Paused',
    async learner => {
      learner.app.setState('active');
      await learner.wait();
      expectClosed(learner);
      await resume(learner);
    },
  ),

  async Quit(learner) {
    await startAndFalter(learner);
    await learner.tap('Quit');
    expectClosed(learner);
    await learner.tap('Quit');
    await learner.wait(AFTERMATH_MS);
    await learner.goBack();
    await expectAsBefore(learner, 1);
  },

  async 'a kill'(learner, open) {
    await startAndFalter(learner);
    const { phone, room } = learner.app;
    const { recordersMade } = room;
    await expectAsBefore(await open(phone), 1);
    expectEqual('Recorders made', room.recordersMade, recordersMade);
  },
};

export async function singingWalk(newPhone, open) {
  await refuse(await open(newPhone()));

  const phone = newPhone();
  await allowAndSing(await open(phone));
  for (const [name, meet] of Object.entries(MISHAPS)) {
    phone.clock.now += DAY_MS;
    await meet(await open(phone), open).catch(error =>
      assert.fail(`With ${name}: ${error.stack}`),
    );
  }
  expectEqual('Times a singer was asked', phone.microphone.timesAsked, 1);
}
