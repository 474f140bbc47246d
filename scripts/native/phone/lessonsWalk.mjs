/** A round of each kind of rhythm, a real tune and a bass line. `open(phone)` is as in `walk.mjs`. */
import assert from 'node:assert/strict';
import { identifyInKey, patternsHeard } from '../../../testing/identify.mjs';
import { readyFor } from '../../../testing/passedLessons.mjs';
import { expectEqual } from '../expect.mjs';
import { readJson } from '../project.mjs';

const ITEMS = readJson('src/redux/catalogue/items.json');
const LESSONS = readJson('src/redux/catalogue/lessons.json');
/** Longer than any question, and than the silence that ends some taps. */
const PATIENCE_MS = 15_000;
const TICKS_IN_A_BEAT = 12;

async function tapOut(learner, times) {
  await learner.drum('Tap here', times);
  await learner.wait(PATIENCE_MS);
}

const write = (learner, items) =>
  learner.tap(...items.map(item => item.spoken), 'Check');

/** By lesson, how its round is answered once it has been heard. */
const ANSWERS = {
  // Eighths with sixteenths.
  'lesson-116': learner => tapOut(learner, learner.hearsRhythm().notes),

  // Dotted eighths, read.
  async 'lesson-124'(learner) {
    await learner.tap('Replay');
    const { clicks, notes } = learner.hearsRhythm();
    expectEqual('Notes played of a rhythm that is read', notes, []);
    await learner.wait(PATIENCE_MS);
    const tickMs = (clicks[1] - clicks[0]) / TICKS_IN_A_BEAT;
    const events = learner.readsEvents();
    const startOf = place =>
      events.slice(0, place).reduce((ms, { ticks }) => ms + ticks * tickMs, 0);
    await tapOut(
      learner,
      events.map((_, place) => startOf(place)),
    );
  },

  // Triplets, taken down.
  'lesson-133': (learner, items) =>
    write(learner, patternsHeard(learner.hearsRhythm(), items)[0]),

  // A real tune.
  'lesson-86'(learner, items) {
    const { tonic, steps } = learner.hearsInKey();
    return write(learner, identifyInKey(steps, tonic, items));
  },

  // A bass line, whose first note is given.
  'lesson-92'(learner, items) {
    const { tonic, steps } = learner.hearsInKey();
    const bass = steps.slice(1).map(([lowest]) => [lowest]);
    return write(learner, identifyInKey(bass, tonic, items));
  },
};

async function answerRound(learner, lessonId) {
  const { itemIds } = LESSONS.find(({ id }) => id === lessonId);
  await learner.tap(/^Continue path/);
  if (learner.texts().includes('Meet the sounds')) {
    await learner.tap('Start');
  }
  await learner.wait(PATIENCE_MS);
  await ANSWERS[lessonId](
    learner,
    ITEMS.filter(({ id }) => itemIds.includes(id)),
  );
  learner.sees(/^(\d+) of \1 right/);
}

export async function lessonsWalk(newPhone, open) {
  const buyer = await open(newPhone());
  await buyer.tap('Rhythm, Premium', /^Lifetime/);
  const { purchases } = buyer.app.phone;

  for (const lessonId of Object.keys(ANSWERS)) {
    const rows = new Map(Object.entries(readyFor(lessonId)));
    const phone = {
      ...newPhone(),
      purchases,
      databases: { 'ear-training': rows },
    };
    await answerRound(await open(phone), lessonId).catch(error =>
      assert.fail(`In ${lessonId}: ${error.stack}`),
    );
    expectEqual('Recorders made', phone.microphone.recordersMade, 0);
  }
}
