import { NO_SESSIONS } from '../src/redux/drill/sessionsSlice';
import { encode } from '../src/redux/persistence/format';
import { noProgress, tallyAttempt } from '../src/redux/progress/tally';
import { createFakeStorage } from './fakeStorage';

/** Storage after these answers: `{itemId, right, wrong, takenFor, mode, date}`. */
export function storageAfter(runs) {
  const progress = noProgress();
  for (const run of runs) {
    const {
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
        itemId,
        mode,
        date,
        correct,
        answerId: correct ? itemId : takenFor,
      });
    }
  }
  return createFakeStorage({
    practice: encode({ generation: 0, sessions: NO_SESSIONS, progress }),
  });
}
