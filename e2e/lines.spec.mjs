import { expect } from '@playwright/test';
import { hiddenControls, showSystemBars } from './bars.mjs';
import { hearAnswers } from './ear.mjs';
import { doubleTheText } from './largeText.mjs';
import {
  button,
  openReadyFor,
  tabTo,
  takeInTheScreen,
  tapUnhurried,
  test,
} from './learner.mjs';

const BARS = { top: 20, bottom: 0 };

test.describe.configure({ mode: 'parallel' });
test.use({ viewport: { width: 320, height: 568 } });

const expectAllRight = page =>
  expect(
    page.getByRole('alert').getByText('12 of 12 right', { exact: true }),
  ).toBeInViewport({ ratio: 1 });

/** Custom's longest melody, from the notes of the whole major key or from all twelve. */
async function openForm(page, url, sounds = 'seven') {
  await openReadyFor(page, url, 'lesson-43');
  await tapUnhurried(page, /^Melodies/);
  if (sounds === 'twelve') {
    await tapUnhurried(page, 'All sounds');
  }
  await page.waitForTimeout(350);
  await button(page, 'Increase length').click({ clickCount: 6 });
}

for (const [size, sounds, prepare] of [
  ['ordinary', 'twelve', () => {}],
  ['200%', 'seven', doubleTheText],
]) {
  test(`a line of twelve is entered in ${size} text, with nothing to scroll to`, async ({
    page,
    baseURL,
  }) => {
    await prepare(page);
    await showSystemBars(page, BARS);
    await openForm(page, baseURL, sounds);
    await tapUnhurried(page, 'Start');
    const line = await hearAnswers(page);
    for (const { spoken } of line) {
      expect(await hiddenControls(page, BARS)).toEqual([]);
      await button(page, spoken).click();
    }
    expect(await hiddenControls(page, BARS)).toEqual([]);
    await button(page, 'Check').click();
    await expectAllRight(page);
  });
}

test('a line of twelve is entered and corrected from the keyboard alone', async ({
  page,
  baseURL,
}) => {
  async function press(name) {
    await tabTo(page, button(page, name));
    await page.keyboard.press('Enter');
  }
  await openForm(page, baseURL);
  await press('Start');
  const line = await hearAnswers(page);
  await expect(button(page, 'Degree one')).toBeFocused();

  await press('Degree seven');
  await press('Undo');
  await expect(button(page, 'Degree one')).toBeFocused();
  await press(line[0].spoken === 'Degree one' ? 'Degree two' : 'Degree one');
  for (const { spoken } of line.slice(1)) {
    await press(spoken);
  }
  await expect(button(page, 'Check')).toBeFocused();
  await press(/^Note 1:/);
  await press(line[0].spoken);
  await expect(button(page, 'Check')).toBeFocused();
  await page.keyboard.press('Enter');
  await expectAllRight(page);
  await expect(button(page, 'Next')).toBeFocused();
  await takeInTheScreen(page);
  await page.keyboard.press('Enter');
  await expect(page.getByText(/^Round 2 of/)).toBeVisible();
});

test('a line of twelve is entered and read back by a screen reader’s names', async ({
  page,
  baseURL,
}) => {
  await openForm(page, baseURL);
  await tapUnhurried(page, 'Start');
  const line = await hearAnswers(page);
  for (const [place, { spoken }] of line.entries()) {
    const slot = `Note ${place + 1}`;
    await expect(button(page, `${slot}: empty, chosen`)).toBeVisible();
    await button(page, spoken).dispatchEvent('click');
    await expect(button(page, `${slot}: ${spoken}`)).toBeVisible();
  }
  await button(page, 'Check').dispatchEvent('click');
  await expectAllRight(page);
  await expect(
    page.getByRole('button', { name: /^Play \d+: .+, right$/ }),
  ).toHaveCount(12);
});
