import { existsSync } from 'node:fs';
import path from 'node:path';

const COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];
const USUAL_PLACES = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

/** Playwright's launch options for the machine's own Chromium or Chrome. */
export function launchOptions() {
  const onPath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(folder => COMMANDS.map(command => path.join(folder, command)));
  const { CHROME_PATH } = process.env;
  const candidates = CHROME_PATH ? [CHROME_PATH] : [...onPath, ...USUAL_PLACES];
  const executablePath = candidates.find(existsSync);
  if (!executablePath) {
    console.error(
      'No Chromium or Chrome was found. Install one (on Debian: apt-get install chromium), or set CHROME_PATH to its executable.',
    );
    process.exit(1);
  }
  return {
    executablePath,
    // As in an ordinary browser, sound needs a tap first.
    args: ['--autoplay-policy=document-user-activation-required'],
  };
}

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true };
