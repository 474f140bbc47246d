import { NO_SESSIONS } from '../sessions/unarchived';
import { noProgress, tallyAttempt, tallyLesson } from '../progress/tally';
import { decode } from './format';
import { inBatches, sequenceAfter } from './keys';

/**
 * Recounts the practice from the archived sessions. It only reads.
 * @param {import('./storage').Storage} storage
 * @param {import('./keys').Archive[]} all
 * @param {number} generation
 * @param {(fraction: number) => void} onProgress Called before each batch.
 */
export async function rebuildPractice(storage, all, generation, onProgress) {
  const archives = all.filter(archive => archive.generation === generation);

  const progress = noProgress();
  let unreadableSessions = 0;
  const batches = inBatches(archives.map(({ key }) => key));
  for (const [done, keys] of batches.entries()) {
    onProgress(done / batches.length);
    const texts = await storage.getMany(keys);
    for (const key of keys) {
      const session = decode('archive', texts[key])?.session;
      if (session) {
        session.attempts.forEach(attempt => tallyAttempt(progress, attempt));
        tallyLesson(progress, session);
      } else {
        unreadableSessions++;
      }
    }
  }

  const nextSequence = sequenceAfter(archives, generation);
  const sessions = { ...NO_SESSIONS, nextSequence };
  return { practice: { generation, sessions, progress }, unreadableSessions };
}
