import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { passedLessons } from '../testing/passedLessons.mjs';
import { hiddenControls, showSystemBars } from './bars.mjs';
import { FULL_FORMS } from './fullForms.mjs';
import {
  button,
  openReadyFor,
  startLesson,
  takeInTheScreen,
  tapUnhurried,
  test,
} from './learner.mjs';
import { seedLifetime, seedStorage } from './storage.mjs';
import { ROUTES, tour } from './tour.mjs';

test.describe.configure({ mode: 'parallel' });

const controlBoxes = page =>
  page
    .locator(
      ':is([role=button], [role=radio], [role=checkbox], [role=switch], input):visible',
    )
    .evaluateAll(controls =>
      controls.map(each => each.getBoundingClientRect().toJSON()),
    );

/** Words that spill out of their box, or off the screen. */
const spills = page =>
  page
    .locator('[dir=auto]:visible')
    .evaluateAll(texts =>
      texts
        .filter(
          text =>
            text.textContent &&
            (text.scrollWidth > text.clientWidth + 1 ||
              text.getBoundingClientRect().right > window.innerWidth),
        )
        .map(text => text.textContent),
    );

for (const [width, height, colorScheme] of [
  [320, 568, 'dark'],
  [390, 844, 'light'],
]) {
  test.describe(`at ${width}x${height}, ${colorScheme}`, () => {
    test.use({ viewport: { width, height }, colorScheme });

    for (const route of Object.keys(ROUTES)) {
      test(`on ${route}, axe finds nothing, controls fit a thumb and no words spill`, async ({
        page,
        baseURL,
      }) => {
        await tour(page, baseURL, route, async name => {
          const { violations } = await new AxeBuilder({ page })
            .setLegacyMode()
            .analyze();
          const faults = violations.flatMap(({ id, nodes }) =>
            nodes.map(node => `${id}: ${node.html}`),
          );
          const misfits = (await controlBoxes(page)).filter(
            box =>
              box.width < 48 ||
              box.height < 48 ||
              box.left < 0 ||
              box.right > width,
          );
          expect
            .soft([...faults, ...misfits, ...(await spills(page))], name)
            .toEqual([]);
        });
      });
    }

    for (const [track, count] of [
      ['Intervals', 12],
      ['Chords', 10],
      ['Scales', 10],
      ['Progressions', 8],
    ]) {
      test(`all ${track} stay in view and in place when the result appears`, async ({
        page,
        baseURL,
      }) => {
        await seedStorage(page, baseURL, FULL_FORMS);
        await seedLifetime(page);
        await page.goto('./');
        await button(page, new RegExp(`^${track}, \\d`)).click();
        await tapUnhurried(page, 'Start');
        const answersAndFooter = async () =>
          (await controlBoxes(page)).slice(-count - 3);
        await expect(button(page, 'Skip')).toBeEnabled();
        const before = await answersAndFooter();
        expect(before[count - 1].bottom).toBeLessThan(before[count].top);
        for (let round = 0; round < 10; round++) {
          await page.locator('[role=button]:visible').nth(2).click();
          await expect(page.getByRole('alert')).toBeVisible();
          expect(await answersAndFooter()).toEqual(before);
          await button(page, 'Next').click();
        }
      });
    }
  });
}

test('38 chords scroll on the smallest phone, and stay in place under a result that is in view', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await seedLifetime(page);
  await page.goto('./');
  for (const name of [/^Chords, \d/, 'All sounds', 'Start']) {
    await tapUnhurried(page, name);
  }
  await expect(page.getByText('38 answers')).toBeInViewport({ ratio: 1 });
  const answersAndFooter = async () => (await controlBoxes(page)).slice(-41);
  for (const place of [37, 31, 34, 20, 0]) {
    await expect(button(page, 'Skip')).toBeEnabled();
    const answer = page.locator('[role=button]:visible').nth(2 + place);
    await expect(answer).toBeEnabled();
    await answer.scrollIntoViewIfNeeded();
    await takeInTheScreen(page);
    const before = await answersAndFooter();
    await answer.click();
    for (const shown of [
      page.getByRole('alert'),
      button(page, 'Play the answer'),
    ]) {
      await expect(shown).toBeInViewport({ ratio: 1 });
    }
    expect(await answersAndFooter()).toEqual(before);
    await button(page, 'Next').click();
  }
});

test('a result that was scrolled leaves the next question and result at their tops', async ({
  page,
  baseURL,
}) => {
  await page.setViewportSize({ width: 320, height: 420 });
  await seedStorage(page, baseURL, FULL_FORMS);
  await page.goto('./');
  for (const name of [/^Intervals, \d/, 'Start']) {
    await tapUnhurried(page, name);
  }
  const stage = page.locator('[tabindex="0"]:not([role]):visible');
  const scrollToEnd = () =>
    stage.evaluate(each => {
      each.scrollTop = each.scrollHeight;
      return each.scrollTop;
    });
  for (const name of ['Skip', 'Next', 'Skip']) {
    await expect(button(page, name)).toBeEnabled();
    await expect.poll(scrollToEnd).toBeGreaterThan(0);
    await tapUnhurried(page, name);
    await expect(stage).toHaveJSProperty('scrollTop', 0);
  }
});

const BARS = { top: 24, bottom: 48 };

for (const [name, ...taps] of [
  ...['Intervals', 'Chords', 'Scales', 'Progressions'].map(track => [
    track,
    new RegExp(`^${track}, \\d`),
    'Start',
  ]),
  ['lesson 13', 'Lesson path', 'Intervals', /^All twelve intervals/, 'Start'],
]) {
  test(`between system bars, every answer of ${name} is in view at every height`, async ({
    page,
    baseURL,
  }) => {
    await seedStorage(page, baseURL, { ...passedLessons(13), ...FULL_FORMS });
    await seedLifetime(page);
    await showSystemBars(page, BARS);
    await page.goto('./');
    for (const each of taps) {
      await tapUnhurried(page, each);
    }
    await expect(button(page, 'Skip')).toBeEnabled();
    for (const width of [320, 360, 412]) {
      for (let height = 640; height <= 920; height += 20) {
        await page.setViewportSize({ width, height });
        await expect
          .poll(() => hiddenControls(page, BARS), `${width}x${height}`)
          .toEqual([]);
      }
    }
  });
}

test('Meet the sounds keeps every button where the rounds have it, at every height', async ({
  page,
  baseURL,
}) => {
  await seedStorage(page, baseURL, passedLessons(12));
  await showSystemBars(page, BARS);
  for (const height of [640, 740, 844]) {
    await page.setViewportSize({ width: 360, height });
    await page.goto('./');
    await button(page, /^Continue path/).click();
    await tapUnhurried(page, 'Tritone');
    const met = (await controlBoxes(page)).slice(-8, -1);
    await button(page, 'Start').click();
    await expect(button(page, 'Skip')).toBeEnabled();
    expect((await controlBoxes(page)).slice(-10, -3)).toEqual(met);
    expect(await hiddenControls(page, BARS)).toEqual([]);
  }
});

test('answers are one width, with their words clear of the edges, and a key’s name can be read', async ({
  page,
  baseURL,
}) => {
  const boxOf = name => button(page, name).boundingBox();
  await openReadyFor(page, baseURL, 'lesson-33');
  await startLesson(page);
  const [first, last] = [
    await boxOf('Degree one'),
    await boxOf('Degree seven'),
  ];
  expect(last.width).toBeCloseTo(first.width, 0);

  await openReadyFor(page, baseURL, 'lesson-61');
  await startLesson(page);
  const answer = await boxOf('Interrupted cadence');
  const words = await page.getByText('Interrupted (deceptive)').boundingBox();
  expect(words.x - answer.x).toBeGreaterThanOrEqual(8);

  await page.reload();
  for (const name of ['Learn', /^Intervals, 25/, 'Minor third']) {
    await tapUnhurried(page, name);
  }
  await expect(page.getByText('E♭', { exact: true })).toHaveCSS(
    'font-size',
    '12px',
  );
});
