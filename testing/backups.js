import { disk } from './fakeFiles';
import { tap } from './learner';

/** From Settings. Gives the text of the file. */
export async function saveBackup(name = 'Save a backup') {
  await tap(name);
  return disk.saved.at(-1).text;
}

/** From Settings, as far as the question or the refusal. */
export function pickBackup(contents) {
  disk.picked = contents;
  return tap('Restore from a backup');
}

export async function restoreBackup(contents) {
  await pickBackup(contents);
  await tap('Merge');
}
