import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';
import { tapUnhurried } from './learner.mjs';

export const FROZEN = readFileSync(
  'src/redux/backup/fixtures/version-1.txt',
  'utf8',
);

/** From Settings, as far as the question or the refusal. */
export async function pickBackup(page, text) {
  const chooser = page.waitForEvent('filechooser');
  await tapUnhurried(page, 'Restore from a backup');
  const file = { name: 'copy (2)', mimeType: 'application/octet-stream' };
  await (await chooser).setFiles({ ...file, buffer: Buffer.from(text) });
}

/** From Settings. */
export async function tourBackup(page, visit) {
  async function visitOnceShown(text, ...buttons) {
    for (const name of buttons) {
      await tapUnhurried(page, name);
    }
    await page.getByText(text).waitFor();
    await visit(text);
  }
  await visitOnceShown(
    'Look for the backup in your downloads',
    'Save a backup',
  );
  await pickBackup(page, 'A shopping list');
  await visitOnceShown('Nothing was restored');
  await pickBackup(page, FROZEN);
  await visitOnceShown('Restore this backup?');
  await tapUnhurried(page, 'Cancel');
}
