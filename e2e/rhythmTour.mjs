import { passedLessons } from '../testing/passedLessons.mjs';
import { hearPatterns, hearRhythm } from './ear.mjs';
import {
  button,
  giveAnswers,
  openReadyFor,
  startLesson,
  takeInTheScreen,
  tapUnhurried,
} from './learner.mjs';
import { seedStorage } from './storage.mjs';
import { nextRhythm, pad, tapWithFingers, untilPadOpens } from './tapper.mjs';

/** Keeps the timers of the next taps from running, so that no silence ends them. Gives what undoes that. */
async function holdTheSilence(page) {
  const real = await page.evaluateHandle(() => {
    const { setTimeout } = window;
    window.setTimeout = (run, ms, ...rest) =>
      ms > 1000 ? 0 : setTimeout(run, ms, ...rest);
    return setTimeout;
  });
  return () =>
    real.evaluate(each => {
      window.setTimeout = each;
    });
}

async function tourTapping(page, url, visit, visitAt) {
  await openReadyFor(page, url, 'lesson-113');
  await button(page, /^Continue path/).click();
  await visitAt('Meet the sounds', 'Meet the patterns');
  await takeInTheScreen(page);
  await button(page, 'Start').click();
  await visitAt('Listen first', 'the pad, closed');
  const { notes } = await hearRhythm(page);
  await untilPadOpens(page);
  await visit('the pad, open');
  const letGo = await holdTheSilence(page);
  await tapWithFingers(page, [0, 150, 300]);
  await letGo();
  await visit('the pad, with taps');
  await button(page, 'Start over').click();
  await pad(page).tap();
  await visitAt(/^That was one tap/, 'a reason to tap again');
  await tapWithFingers(page, notes);
  await visitAt(/^4 of 4 right/, 'a tapped rhythm, right');

  await nextRhythm(page);
  const [first, ...rest] = (await hearRhythm(page)).notes;
  await tapWithFingers(page, [first, first + 150, ...rest]);
  await visitAt(/^\d of 4 right/, 'a tapped rhythm, wrong');

  await openReadyFor(page, url, 'lesson-123');
  await startLesson(page);
  await visitAt('Tap this rhythm', 'two bars to read');
  await takeInTheScreen(page);
  await visit('two bars, skipped', 'Skip');
}

async function tourDictation(page, url, visit, visitAt) {
  const enter = async (...names) => {
    for (const name of names) {
      await tapUnhurried(page, name);
    }
  };
  await openReadyFor(page, url, 'lesson-126');
  await startLesson(page);
  await page.getByText('Which rhythm?').waitFor();
  await visit('a pattern of two beats, entered', 'Half');
  // No rhythm that is asked has one pattern throughout.
  await enter('Half', 'Check');
  await visitAt('You wrote', 'a rhythm taken down, wrong');

  await openReadyFor(page, url, 'lesson-134');
  await startLesson(page);
  await visitAt('Two bars of 6/8', 'six-eight to take down');
  await giveAnswers(page, await hearPatterns(page));
  await visitAt(/^4 of 4 right/, 'six-eight taken down, right');
}

/** What to tick or untick, in turn, for each refusal of the form. */
const REFUSALS = [
  [/sounds like/, ['Half']],
  [/mix four-four and six-eight/, ['Half', 'Three eighths']],
  [
    /too close to tell apart/,
    ['Three eighths', 'Dotted eighth, sixteenth', 'Triplet quarter, eighth'],
  ],
  [
    /too few rhythms/,
    ['Dotted eighth, sixteenth', 'Triplet quarter, eighth', 'Two eighths'],
  ],
];

/** The tour's visits to each state of rhythm. */
export async function tourRhythm(page, url, visit) {
  async function visitAt(words, name) {
    await page.getByText(words).last().waitFor();
    await visit(name);
  }
  await tourTapping(page, url, visit, visitAt);
  await tourDictation(page, url, visit, visitAt);

  // With no lesson passed, the form starts from its first three patterns.
  await seedStorage(page, url, passedLessons(0));
  await page.goto(url);
  await tapUnhurried(page, /^Rhythm, /);
  for (const choice of ['Read', 'Take down', 'Tap back']) {
    await tapUnhurried(page, choice, 'radio');
    await visit(`the Rhythm form, for ${choice}`);
  }
  await visit(
    'every pattern to tick',
    /^With sixteenths, 0/,
    /^Triplets, 0/,
    /^In six-eight, 0/,
  );
  for (const [words, names] of REFUSALS) {
    for (const name of names) {
      await tapUnhurried(page, name, 'checkbox');
    }
    await visitAt(words, `patterns refused: ${words.source}`);
  }

  await visit('the patterns', /back$/, 'Learn', 'Rhythm, 22 sounds');
  await visit('a pattern’s page', 'Eighth, two sixteenths, eighth', 'Play');
  await visit('the Metre page', /back$/, 'What the words mean', 'Metre');
}
