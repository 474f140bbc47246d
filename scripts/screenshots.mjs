/** Photographs the production build for the README. */
import { chromium } from '@playwright/test';
import { preview } from 'vite';
import { giveAnswers, openReadyFor, startLesson } from '../e2e/learner.mjs';
import { installSinger, singInto } from '../e2e/microphone.mjs';
import {
  BREATH_MS,
  notesAsked,
  startSingingLesson,
  untilListening,
  voiceOf,
} from '../e2e/singer.mjs';
import { PHONE, launchOptions } from '../e2e/chromium.mjs';
import {
  hearAnswers,
  hearPair,
  installMicrophone,
  nameInterval,
  recallNotes,
} from '../e2e/ear.mjs';
import { FULL_FORMS } from '../e2e/fullForms.mjs';
import { historyOf, seedLifetime, seedStorage } from '../e2e/storage.mjs';

const server = await preview({ logLevel: 'warn' });
const [url] = server.resolvedUrls.local;
const browser = await chromium.launch(launchOptions());
const page = await browser.newPage({ ...PHONE, reducedMotion: 'reduce' });
const shots = [];

async function shoot(colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(400);
  shots.push((await page.screenshot()).toString('base64'));
}
const tap = name =>
  page.getByRole('button', { name }).last().click({ delay: 650 });

await seedStorage(page, url, { ...(await historyOf(1200)), ...FULL_FORMS });
await seedLifetime(page);
await page.addInitScript(installMicrophone);
await page.addInitScript(installSinger);
await page.goto(url);
await shoot('light');
await tap(/^Intervals, /);
await tap(/^Start$/);
const heard = nameInterval(await hearPair(page));
await tap(heard === 'Perfect fourth' ? 'Perfect fifth' : 'Perfect fourth');
await shoot('dark');

await openReadyFor(page, url, 'lesson-86');
await startLesson(page);
const [first, second, ...rest] = await hearAnswers(page);
const slip = rest.find(degree => degree !== second) ?? first;
await giveAnswers(page, [first, slip, ...rest]);
await page.waitForTimeout(1200);
await shoot('light');

await startSingingLesson(page, url, 'lesson-97');
await untilListening(page);
const [[start], [target]] = [
  await recallNotes(page, 1),
  await notesAsked(page),
];
await page.waitForTimeout(BREATH_MS);
await singInto(page, voiceOf([start, target, target], 0.8));
await page.waitForTimeout(1300);
await shoot('dark');

await openReadyFor(page, url, 'lesson-123');
await startLesson(page);
for (let taps = 0; taps < 4; taps++) {
  await page.getByRole('button', { name: 'Tap here' }).click({ delay: 300 });
}
await shoot('light');

const sheet = await browser.newPage();
await sheet.setContent(
  `<main style="display:flex;gap:20px;padding:20px;width:max-content;background:#8d8a96">${shots
    .map(
      png =>
        `<img style="border-radius:28px" src="data:image/png;base64,${png}">`,
    )
    .join('')}</main>`,
);
await sheet.locator('main').screenshot({ path: 'docs/screens.png' });
await browser.close();
await server.close();
