import { passedLessons } from '../testing/passedLessons.mjs';
import { tourBackup } from './backup.mjs';
import { tourCustom } from './customTour.mjs';
import { FULL_FORMS } from './fullForms.mjs';
import { tourKeys } from './inKey.mjs';
import { button, takeInTheScreen, tapUnhurried } from './learner.mjs';
import { tourLessons } from './path.mjs';
import { tourRhythm } from './rhythmTour.mjs';
import { tourSinging } from './singingTour.mjs';
import { tourStaff } from './staff.mjs';
import { historyOf, seedStorage } from './storage.mjs';

async function tourScreens(page, url, visit) {
  async function visitDrill(track) {
    await visit(`${track} setup`, new RegExp(`^${track}, `));
    await visit(`${track} question`, 'Start');
    await page.getByRole('button', { name: 'Replay' }).waitFor();
    await page.locator('[role=button]:visible').nth(2).click();
    await visit(`${track} result`);
    await page.reload();
  }

  await page.goto(url);
  await button(page, 'Settings').waitFor();
  await visit('first Home');
  await visit('a free learner’s path', 'Lesson path');
  await visit('a tile’s short form', /back$/, /^Intervals, /);
  await visit('its other tracks', /Other tracks and sets$/);
  await visit('Meet the sounds', /back$/, /^Continue path/);
  await visit('a sound met', 'Octave', 'Perfect fifth', /^Play Twinkle/);
  await visit('a word, from a drill', 'About the word: Sharp and flat');
  await tapUnhurried(page, /back$/);
  await takeInTheScreen(page);
  await visit('a correction', 'Start', 'Replay', 'Replay', 'Skip');
  await page.reload();
  await visit('empty Progress', 'Progress');
  await visit('Paywall', /^Insights/);
  await visit('Terms', 'Terms');
  await visit('store sheet', /back$/, /^Yearly/);
  await visit('pending', 'Leave pending');
  await visit('empty Insights', /^Yearly/, 'Approve', 'Insights');

  await seedStorage(page, url, await historyOf(1000));
  await page.goto(url);
  await button(page, /^Chords, \d/).waitFor();
  await visit('Home');
  await visit('Lesson Path', 'Lesson path');
  await visit('Progress', /back$/, 'Progress');
  await visit('Insights', 'Insights');
  await page.reload();
  await visit('Daily practice', /^Daily practice/);
  await page.reload();
  await visit('Learn', 'Learn');
  await visit('the words', 'What the words mean');
  await visit('a word', 'Triad', 'Play Minor');
  await visit('a track unfolded', /back$/, /^Intervals, 25 sounds/);
  await visit('an interval', 'Minor sixth', 'Play descending');
  await visit('a scale', /back$/, /^Scales, 24 sounds/, 'Chromatic scale');
  await visit(
    'a progression',
    /back$/,
    /^Progressions, 29/,
    /^Lady Bird/,
    'Play',
  );
  await visit('a cadence', /back$/, /^Cadences, 4/, 'Interrupted cadence');
  await visit(
    'a degree',
    /back$/,
    /^Notes in a key, 12/,
    'Degree five',
    'Play',
  );
  await visit('a numeral', /back$/, /^Chords in a key, 22/, /^Five seven/);
  await tapUnhurried(page, /back$/);
  await page.getByLabel('Search').fill('7');
  await visit('matches');
  await page.getByLabel('Search').fill('zzz');
  await visit('no match');
  await visit('Settings', /back$/, 'Settings');
  await tourBackup(page, visit);
  await tapUnhurried(page, 'Do re mi', 'radio');
  await visit('Names');
  await tapUnhurried(page, 'Letters', 'radio');
  await visit('reset dialog', 'Reset all progress');
  await page.reload();

  await visit('preset refused', 'Custom', 'Save preset', 'Save');
  await page.getByLabel('Preset name').fill('Warm-up before choir rehearsal');
  await visit('Custom with a preset', 'Save', 'None');
  for (const name of ['Minor third', 'Major third']) {
    await tapUnhurried(page, name, 'checkbox');
  }
  await button(page, 'Decrease rounds').click({ clickCount: 3 });
  await visit('quit dialog', 'Start', 'Quit');
  await tapUnhurried(page, 'Keep going');
  for (let round = 0; round < 5; round++) {
    await button(page, 'Skip').click();
    await button(page, 'Next').click();
  }
  await visit('Summary');
  await page.reload();
  await tourCustom(page, visit);
  await seedStorage(page, url, FULL_FORMS);
  await page.goto(url);
  for (const track of ['Intervals', 'Chords', 'Scales', 'Progressions']) {
    await visitDrill(track);
  }

  await seedStorage(page, url, passedLessons(134, {}, ['lesson-112']));
  await page.goto(url);
  await page.getByText('Path complete, but for singing').waitFor();
  await visit('Home with the path complete');
  await seedStorage(page, url, await historyOf(25_000));
  await page.goto(url);
  await visit('Insights with secure sounds', 'Progress', 'Insights');
  await visit('a grid unfolded', /^Chords, \d+ sounds practised/);
  await tourLessons(page, url, visit);
}

/** Together they visit every screen, dialog and empty state. */
export const ROUTES = {
  'every screen': tourScreens,
  'every state of a key or a line': tourKeys,
  'every kind of staff': tourStaff,
  'every state of singing': tourSinging,
  'every state of rhythm': tourRhythm,
};

/** Follows one of the routes, and calls `look` with the name of each stop. */
export const tour = (page, url, route, look) =>
  ROUTES[route](page, url, async (name, ...buttons) => {
    for (const each of buttons) {
      await tapUnhurried(page, each);
    }
    await look(name);
  });
