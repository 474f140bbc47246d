import { NO_SESSIONS } from '../drill/sessionsSlice';
import { noProgress, tallyAttempt, tallyLesson } from '../progress/tally';
import { ArchiveSchema, decode } from './format';
import { archivesAmong, inBatches } from './keys';

/**
 * Recounts the practice from the archived sessions. It only reads.
 * @param {import('./storage').Storage} storage
 * @param {number | undefined} knownGeneration Without it, the newest archived one.
 * @param {(fraction: number) => void} onProgress Called before each batch.
 */
export async function rebuildPractice(storage, knownGeneration, onProgress) {
  const all = archivesAmong(await storage.getAllKeys());
  const generation =
    knownGeneration ??
    all.reduce((newest, archive) => Math.max(newest, archive.generation), 0);
  const archives = all.filter(archive => archive.generation === generation);

  const progress = noProgress();
  let unreadable = 0;
  const batches = inBatches(archives.map(({ key }) => key));
  for (const [done, keys] of batches.entries()) {
    onProgress(done / batches.length);
    const texts = await storage.getMany(keys);
    for (const key of keys) {
      const session = decode(ArchiveSchema, texts[key])?.session;
      if (session) {
        session.attempts.forEach(attempt => tallyAttempt(progress, attempt));
        tallyLesson(progress, session);
      } else {
        unreadable++;
      }
    }
  }

  const nextSequence = (archives.at(-1)?.sequence ?? 0) + 1;
  const sessions = { ...NO_SESSIONS, nextSequence };
  return { practice: { generation, sessions, progress }, unreadable };
}
