import { expect } from '@playwright/test';
import { forgetNotes } from './ear.mjs';
import { button, startLesson, tapUnhurried, test } from './learner.mjs';

const notesStart = page =>
  page.waitForFunction(() => window.microphone.noteStarts.length >= 2);

for (const stop of ['suspend', 'close']) {
  test(`a ${stop} mid-prompt pauses the drill, and the first Replay sounds`, async ({
    page,
  }) => {
    await page.goto('/');
    await startLesson(page);
    await notesStart(page);
    await page.evaluate(method => window.microphone.context[method](), stop);
    await expect(button(page, 'Resume')).toBeVisible();
    await expect(button(page, 'Skip')).toBeDisabled();

    await forgetNotes(page);
    await tapUnhurried(page, 'Replay');
    await notesStart(page);
    await expect(button(page, 'Skip')).toBeEnabled();
    expect(await page.evaluate(() => window.microphone.context.state)).toBe(
      'running',
    );
  });
}
