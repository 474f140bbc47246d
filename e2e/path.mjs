import { passedLessons } from '../testing/passedLessons.mjs';
import { forgetNotes, hearPair, nameInterval } from './ear.mjs';
import { button, startLesson, takeInTheScreen } from './learner.mjs';
import { seedStorage } from './storage.mjs';

/** Opens every folded unit of the lesson path. */
export async function unfoldUnits(page) {
  await page.getByRole('heading', { name: 'Lesson path' }).waitFor();
  await takeInTheScreen(page);
  const folded = page.getByRole('button', { expanded: false });
  while ((await folded.count()) > 0) {
    await folded.first().press('Enter');
  }
}

/** Plays a lesson of intervals to its Summary, tapping the name that `answer` gives. */
async function playLesson(page, name, answer) {
  await takeInTheScreen(page);
  await forgetNotes(page);
  await startLesson(page, name);
  await takeInTheScreen(page);
  for (let round = 0; round < 20; round++) {
    await button(page, await answer()).click();
    await forgetNotes(page);
    await button(page, 'Next').click();
  }
  await takeInTheScreen(page);
}

/** The tour's visits to the path, and to each Summary that a lesson can have. */
export async function tourLessons(page, url, visit) {
  await seedStorage(page, url, passedLessons(2));
  await page.goto(url);
  await button(page, 'Lesson path').click();
  await unfoldUnits(page);
  await visit('the path, unfolded');
  await visit('Skip ahead', /^The five seventh chords, locked/);
  await page.reload();

  await playLesson(page, /^Continue path/, () => 'Octave');
  await button(page, 'Practise these two').waitFor();
  await visit('a fail, by one pair', /^Play /);
  await visit('the other misses', /^Also missed/, /^Compare/);
  await playLesson(page, 'Try again', async () =>
    nameInterval(await hearPair(page)),
  );
  await button(page, 'Next lesson').waitFor();
  await visit('a pass');
}
