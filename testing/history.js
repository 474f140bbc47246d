import { LESSONS } from '../src/redux/catalogue/lessons';
import { lessonPlan } from '../src/redux/drill/pickers/even';
import { encode } from '../src/redux/persistence/format';
import { PRACTICE_KEY, archiveKey } from '../src/redux/persistence/keys';
import { noProgress } from '../src/redux/progress/tally';
import { seededRandom } from '../src/redux/base/random';
import { NO_SESSIONS } from '../src/redux/sessions/unarchived';
import { knowing, playOut } from './playOut';

const DAY_MS = 86_400_000;
const ANSWERS_A_DAY = 100;

/**
 * The stored values after 100 answers a day up to yesterday, over every lesson
 * in turn, made by the app's own rules.
 */
export function history(answers) {
  const days = answers / ANSWERS_A_DAY;
  const random = seededRandom(days);
  const progress = noProgress();
  const values = {};
  let sequence = 1;
  for (let given = 0; given < answers; sequence++) {
    const daysAgo = days - Math.floor(given / ANSWERS_A_DAY);
    const plan = lessonPlan(LESSONS[(sequence - 1) % LESSONS.length]);
    const { session } = playOut(plan, random, {
      progress,
      // No tally reads the root, and drawing one is half the work.
      rootMidi: 60,
      answer: knowing(0.75, random),
      now: Date.now() - daysAgo * DAY_MS + (given % ANSWERS_A_DAY),
    });
    given += session.attempts.length;
    values[archiveKey(0, sequence)] = encode({ session });
  }
  const sessions = { ...NO_SESSIONS, nextSequence: sequence };
  values[PRACTICE_KEY] = encode({ generation: 0, sessions, progress });
  return values;
}
