import { screen } from '@testing-library/react-native';
import { speaker } from '../../../testing/fakeAudioApi';
import {
  button,
  finishLesson,
  hearOutTheKey,
  openApp,
  openWithPremium,
  playRounds,
  practise,
  startLesson,
  storageWithPassed,
  tap,
  wait,
} from '../../../testing/learner';
import { onPath, unfoldUnits } from '../../../testing/path';
import { isSung } from '../../redux/catalogue/areas';
import { getItem } from '../../redux/catalogue/catalogue';
import { LESSONS, UNITS } from '../../redux/catalogue/lessons';
import { UNIT_ICONS } from './unitIcons';

const FIRST = 'From a step to an octave';
const lessons = state =>
  screen.queryAllByRole('button', { name: new RegExp(`, ${state}`) });

async function openPathFromSummary() {
  await tap('Home');
  await tap('Lesson path');
  await unfoldUnits();
}

test('check 1: at first only the first lesson is available', async () => {
  await openApp();
  await tap('Lesson path');
  await unfoldUnits();
  expect(lessons('available')).toEqual([button(`${FIRST}, available`)]);
  expect(lessons('locked')).toHaveLength(LESSONS.length - 1);
  expect(button('Fourths and fifths, locked')).toHaveTextContent(
    /New: perfect fourth/,
  );

  await tap('Seconds and thirds, locked');
  expect(speaker.sounds).toEqual([]);
  await tap('Not now');
  await tap(/back$/);
  expect(button(/^Continue path/)).toBeVisible();
});

test('check 4: 16 of 20 passes the lesson and opens the next', async () => {
  await openApp();
  await finishLesson(16);
  await openPathFromSummary();
  expect(button(`${FIRST}, passed, best 80%`)).toBeEnabled();
  expect(lessons('available')).toEqual([
    button('The two thirds, available'),
    button('Half step, whole step, available'),
    button('Seconds and thirds, available'),
    button('Match a note, available'),
    button('Beats, halves of beats and rests, available, Premium'),
  ]);
});

test('check 5: 15 of 20 leaves the next lesson locked, with a best of 75%', async () => {
  const storage = await openApp();
  await finishLesson(15);
  await openPathFromSummary();
  expect(button(`${FIRST}, available, best 75%`)).toBeEnabled();
  expect(button('Seconds and thirds, locked')).toBeVisible();
  expect(
    storage.read('practice').progress.lessons['lesson-01'].bestAccuracy,
  ).toBe(0.75);
});

test('19 right and then quitting passes nothing', async () => {
  await openApp();
  await practise(19);
  await tap('Lesson path');
  expect(lessons('available')).toEqual([button(`${FIRST}, available`)]);
});

test('a passed lesson can be replayed, and a worse score takes nothing away', async () => {
  await openApp(storageWithPassed(1));
  await tap('Lesson path');
  await startLesson(`${FIRST}, passed, best 90%`);
  await playRounds({ right: 5, wrong: 15 });
  expect(screen.getByText('Your pass stands')).toBeVisible();
  await tap(/back$/);
  expect(button(`${FIRST}, passed, best 90%`)).toBeVisible();
});

test('only the current lesson’s unit opens unfolded, and each counts its passes', async () => {
  await openApp(storageWithPassed(5));
  await tap('Lesson path');
  expect(screen.getAllByRole('button', { expanded: true })).toEqual([
    button('Intervals'),
  ]);
  expect(button('First steps')).toHaveTextContent(/5 of 5/);
  expect(button('Intervals')).toHaveTextContent(/2 of 12/);
  expect(lessons('passed')).toHaveLength(2);

  await tap('First steps');
  await tap('Intervals');
  expect(button('Intervals')).toBeCollapsed();
  expect(lessons('passed')).toHaveLength(3);
  expect(screen.getAllByRole('img', { name: '2 of 3 stars' })).toHaveLength(3);
});

test('passing a lesson clears its two-sound lessons, which can still be played', async () => {
  await openApp(storageWithPassed(1));
  await tap('Lesson path');
  await startLesson('Seconds and thirds, available');
  await playRounds({ right: 20 });
  await tap('Home');
  expect(button(/^Continue path.*Fourths and fifths/)).toBeVisible();
  await tap('Lesson path');
  expect(button('First steps')).toHaveTextContent(/4 of 5/);
  expect(lessons('cleared')).toHaveLength(2);
  await startLesson('The two thirds, available, cleared');
  await playRounds({ right: 20 });
  await tap(/back$/);
  expect(button('The two thirds, passed, best 100%')).toBeVisible();
});

test.each([
  ['a free learner', openApp, 14],
  ['a buyer', openWithPremium, 0],
])('folded units show %s their locks', async (_, open, count) => {
  await open();
  await tap('Lesson path');
  const locked = screen.queryAllByHintText(/Premium$/);
  expect(locked).toHaveLength(count);
  locked.forEach(unit => expect(unit).toHaveTextContent(/Premium/));
  expect(button('Beyond the octave')).toHaveTextContent(/0 of 4/);
});

test('every unit has an icon', () => {
  expect(UNITS.filter(({ id }) => !UNIT_ICONS[id])).toEqual([]);
});

describe('Skip ahead', () => {
  async function trySixths(right) {
    await openApp();
    await tap('Lesson path');
    await tap(await onPath('Sixths, locked'));
    expect(
      screen.getByText(
        /^Score 80% to pass it now.* A lower score unlocks nothing/,
      ),
    ).toBeVisible();
    await startLesson('Skip ahead');
    await playRounds({ right, wrong: 20 - right });
  }

  test('a pass opens what leads up to it and what follows, and the path goes on from there', async () => {
    await trySixths(16);
    await tap(/back$/);
    expect(button('Sixths, passed, best 80%')).toBeVisible();
    for (const title of [FIRST, 'The tritone', 'Sevenths']) {
      expect(await onPath(`${title}, available`)).toBeVisible();
    }
    await tap(/back$/);
    expect(button(/^Continue path.*Sevenths/)).toBeVisible();
  });

  test('a fail leaves no mark', async () => {
    await trySixths(15);
    await openPathFromSummary();
    expect(button('Sixths, locked')).not.toHaveTextContent(/75%/);
    expect(lessons('available')).toEqual([button(`${FIRST}, available`)]);
  });

  test.each(
    LESSONS.filter(({ itemIds }) => itemIds.some(id => getItem(id).premium)),
  )(
    'leads a free learner from $title to the Paywall, in silence',
    async ({ unit, title }) => {
      await openApp();
      for (const name of [
        'Lesson path',
        unit.title,
        `${title}, locked, Premium`,
      ]) {
        await tap(name);
      }
      expect(screen.getByText('This lesson needs Premium.')).toBeVisible();
      await tap('Skip ahead');
      expect(button(/^Lifetime/)).toBeVisible();
      expect(speaker.sounds).toEqual([]);
    },
  );

  test.each(LESSONS.filter(lesson => !isSung(lesson)))(
    'takes a buyer from a new install to $title within five taps',
    async ({ id, unit, title, follows, bpm }) => {
      const storage = await openWithPremium();
      const taps = [
        'Lesson path',
        ...(unit === UNITS[0] ? [] : [unit.title]),
        ...(follows
          ? [`${title}, locked`, 'Skip ahead']
          : [`${title}, available`]),
      ];
      for (const name of taps.slice(0, -1)) {
        await tap(name);
      }
      // Its Start, on Meet the sounds, is one more.
      await startLesson(taps.at(-1));
      expect(taps.length + 1).toBeLessThanOrEqual(5);
      await (bpm ? wait(12_000) : hearOutTheKey());
      await tap('Skip');
      expect(storage.read('practice').sessions.active.lessonId).toBe(id);
    },
  );
});
