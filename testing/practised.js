import { NO_SESSIONS } from '../src/redux/sessions/unarchived';
import { encode } from '../src/redux/persistence/format';
import { noProgress, tallyAttempt } from '../src/redux/progress/tally';
import { createFakeStorage } from './fakeStorage';

/** The progress after these answers: `{itemId, right, wrong, takenFor, mode, date}`. */
export function progressAfter(runs) {
  const progress = noProgress();
  for (const run of runs) {
    const {
      exercise = 'name',
      itemId,
      right = 0,
      wrong = 0,
      takenFor = null,
      mode = 'ascending',
      date = '2027-01-04',
    } = run;
    for (let i = 0; i < right + wrong; i++) {
      const correct = i < right;
      tallyAttempt(progress, {
        exercise,
        itemId,
        mode,
        date,
        correct,
        answerId: correct ? itemId : takenFor,
      });
    }
  }
  return progress;
}

export function storageAfter(runs, passedLessonIds = []) {
  const progress = progressAfter(runs);
  const at = '2027-01-04T12:00:00.000Z';
  for (const id of passedLessonIds) {
    progress.lessons[id] = { bestAccuracy: 0.9, passedAt: at, updatedAt: at };
  }
  return createFakeStorage({
    practice: encode({ generation: 0, sessions: NO_SESSIONS, progress }),
  });
}

/** As 0.3.1 counted it, which kept no confusion's direction. */
export const asOf031 = progress =>
  JSON.parse(
    JSON.stringify(progress, (key, value) =>
      key === 'confusedIn' ? undefined : value,
    ),
  );
