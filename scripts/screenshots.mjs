/** Photographs the production build for the README. */
import { chromium } from '@playwright/test';
import { preview } from 'vite';
import { PHONE, launchOptions } from '../e2e/chromium.mjs';
import { hearPair, installMicrophone, nameInterval } from '../e2e/ear.mjs';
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
await page.goto(url);
await shoot('light');
await tap(/^Progress$/);
await shoot('dark');
await page.reload();
await tap(/^Intervals, /);
await tap(/^Start$/);
const heard = nameInterval(await hearPair(page));
await tap(heard === 'Perfect fourth' ? 'Perfect fifth' : 'Perfect fourth');
await shoot('light');
await page.reload();
await tap(/^Melodies, /);
for (const name of [/^Start$/, 'Replay', 'Degree one', 'Degree three']) {
  await tap(name);
}
await shoot('dark');
await page.reload();
await tap('Lesson path');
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
