import { pick } from '../src/redux/drill/pickers/pickers';
import { attemptsFor, openingOf } from '../src/redux/drill/record';
import { localDate } from '../src/redux/base/dates';
import { ask, mark } from '../src/redux/exercises/exercises';
import { markNames } from '../src/redux/exercises/naming';
import {
  noProgress,
  tallyAttempt,
  tallyLesson,
} from '../src/redux/progress/tally';
import { newSession, withRound } from '../src/redux/sessions/session';
import { DEFAULT_SETTINGS } from '../src/redux/settings/settingsSlice';
import { rightAnswers } from './responses';

export { rightAnswers };

/**
 * Plays a whole session by the app's rules, with no store and no screen, and
 * counts it into `progress`. `answer` gets each question and gives its answers.
 */
export function playOut(plan, random, options = {}) {
  const {
    answer = rightAnswers,
    progress = noProgress(),
    settings = DEFAULT_SETTINGS,
    now = Date.now(),
    rootMidi,
  } = options;
  const opening = openingOf(plan, now);
  const today = localDate(now);
  const [asked, questions] = [[], []];
  let session = newSession(opening);
  for (let round = 0; round < plan.rounds; round++) {
    const target = pick(
      { plan, asked, attempts: session.attempts, progress, today },
      random,
    );
    const previous = questions.at(-1);
    const spent = questions.flatMap(each => each.source ?? []);
    const question = ask(target, {
      settings,
      previous,
      spent,
      random,
      rootMidi,
    });
    const response = answer(question);
    // Names stand in for any way of answering.
    const marks = (Array.isArray(response) ? markNames : mark)(
      question,
      response,
    );
    const attempts = attemptsFor(question, marks, {
      sessionId: opening.id,
      round,
      responseMs: 1500,
      now,
    });
    asked.push(target);
    questions.push(question);
    session = withRound(session, attempts);
    attempts.forEach(attempt => tallyAttempt(progress, attempt));
  }
  tallyLesson(progress, session);
  return { plan, opening, session, asked, questions };
}

/** An `answer` that is right this often, and otherwise a guess. */
export const knowing = (share, random) => question =>
  rightAnswers(question).map(id =>
    random() < share
      ? id
      : question.choices[Math.floor(random() * question.choices.length)],
  );

/** The rounds that repeat the one before, or that the one before gives away. */
export const repeatsIn = asked =>
  asked.filter(({ pool, itemId, mode }, round) => {
    const last = asked[round - 1];
    const isTwoPairs = pool.itemIds.length * pool.modes.length === 2;
    const isRepeat = itemId === last?.itemId && mode === last.mode;
    const isDeducible =
      pool.itemIds.length === 2 &&
      mode === last?.mode &&
      pool.itemIds.includes(last.itemId);
    return !isTwoPairs && (isRepeat || isDeducible);
  });
