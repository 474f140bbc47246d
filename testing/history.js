import { v4 as uuid } from 'uuid';
import { seededRandom } from './seededRandom';
import { LESSONS } from '../src/redux/catalogue/catalogue';
import { drawPrompts } from '../src/redux/drill/drawPrompts';
import {
  lessonSetup,
  newSession,
  withAttempt,
} from '../src/redux/drill/session';
import { NO_SESSIONS } from '../src/redux/drill/sessionsSlice';
import { encode } from '../src/redux/persistence/format';
import { PRACTICE_KEY, archiveKey } from '../src/redux/persistence/keys';
import { localDate, timestamp } from '../src/redux/progress/dates';
import {
  noProgress,
  tallyAttempt,
  tallyLesson,
} from '../src/redux/progress/tally';
import { ROOT_RANGES } from '../src/redux/settings/settingsSlice';

const DAY_MS = 86_400_000;
const LESSONS_A_DAY = 5;

/**
 * The stored values after 100 answers a day up to yesterday, over every lesson
 * in turn, made by the app's own rules.
 */
export function history(answers) {
  const days = answers / 100;
  const random = seededRandom(days);
  const progress = noProgress();
  const values = {};
  let sequence = 1;
  for (; sequence <= days * LESSONS_A_DAY; sequence++) {
    const daysAgo = days - Math.floor((sequence - 1) / LESSONS_A_DAY);
    const now = Date.now() - daysAgo * DAY_MS;
    const [at, date] = [timestamp(now), localDate(now)];
    const setup = lessonSetup(LESSONS[(sequence - 1) % LESSONS.length]);
    let session = newSession(setup, uuid(), at);
    for (const prompt of drawPrompts(setup, ROOT_RANGES.mid, random)) {
      const guess = setup.itemIds[Math.floor(random() * setup.itemIds.length)];
      const answerId = random() < 0.75 ? prompt.itemId : guess;
      const attempt = {
        id: uuid(),
        sessionId: session.id,
        ...prompt,
        answerId,
        correct: answerId === prompt.itemId,
        responseMs: 1500,
        at,
        date,
      };
      session = withAttempt(session, attempt);
      tallyAttempt(progress, attempt);
    }
    tallyLesson(progress, session);
    values[archiveKey(0, sequence)] = encode({ session });
  }
  const sessions = { ...NO_SESSIONS, nextSequence: sequence };
  values[PRACTICE_KEY] = encode({ generation: 0, sessions, progress });
  return values;
}
