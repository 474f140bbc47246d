import * as v from 'valibot';
import { TimeSchema, timestamp } from '../base/dates';
import { PresetSchema } from '../presets/presetsSlice';
import { ProgressSchema } from '../progress/tally';
import { IdSchema, isId } from '../base/schemas';
import { SessionSchema } from '../sessions/session';
import { SettingsSchema } from '../settings/settingsSlice';

/** The lines of a backup, each way. See docs/backup.md. */

export const FILE_FORMAT = 'ear-training-backup';
export const FILE_VERSION = 1;
const MOST_PRESETS = 200;
const MOST_ANSWERS = 5000;

/** @typedef {import('../sessions/session').Session} Session */

export const TitleSchema = v.object({
  format: v.literal(FILE_FORMAT),
  version: v.literal(FILE_VERSION),
  savedAt: TimeSchema,
});

export const StateSchema = v.object({
  /** Null if they name what this release lacks, which must not cost the history. */
  settings: v.fallback(v.nullable(SettingsSchema), null),
  presets: v.pipe(
    v.array(PresetSchema),
    v.maxLength(MOST_PRESETS),
    v.everyItem(({ id }) => isId(id)),
  ),
  progress: ProgressSchema,
});

/** @typedef {v.InferOutput<typeof StateSchema>} SavedState */

/**
 * In ASCII alone, so that a chunk can end anywhere and no change of encoding harms it.
 * @param {object} value
 */
const lineOf = value =>
  JSON.stringify(value).replace(
    /[^ -~]/g,
    sign => `\\u${sign.charCodeAt(0).toString(16).padStart(4, '0')}`,
  ) + '\n';

/**
 * @param {string} savedAt
 * @param {SavedState} state
 */
export const openingLines = (savedAt, state) =>
  lineOf({ format: FILE_FORMAT, version: FILE_VERSION, savedAt }) +
  lineOf(state);

/** @param {number} sessionLines */
export const endLine = sessionLines => lineOf({ end: sessionLines });

/** @param {Session} session */
export function sessionLine({ attempts, ...session }) {
  /** @type {Map<string | null, number>} */
  const words = new Map();
  /** @param {string | null} text */
  const word = text => words.get(text) ?? words.set(text, words.size).size - 1;
  const start = Date.parse(session.startedAt);
  const answers = attempts.map(attempt => [
    word(attempt.exercise),
    attempt.round,
    word(attempt.itemId),
    word(attempt.mode),
    attempt.rootMidi,
    word(attempt.answerId),
    attempt.correct ? 1 : 0,
    attempt.responseMs,
    Date.parse(attempt.at) - start,
    word(attempt.date),
  ]);
  return lineOf({
    ...session,
    // As a launch would leave it.
    ...(session.state === 'active' && {
      state: 'abandoned',
      endedAt: attempts.at(-1)?.at,
    }),
    words: [...words.keys()],
    answers,
  });
}

const TRUTHS = [false, true];

/** Checked first, since each answer gets two copies of the id. */
const BoundsSchema = v.object({
  id: IdSchema,
  answers: v.pipe(v.array(v.unknown()), v.maxLength(MOST_ANSWERS)),
});

/**
 * @param {any} line Parsed.
 * @returns {Session}
 * @throws If it is not a finished session.
 */
export function sessionOf({ words, answers, ...session }) {
  v.assert(BoundsSchema, { id: session.id, answers });
  const start = Date.parse(session.startedAt);
  const attempts = answers.map(
    (/** @type {any} */ row, /** @type {number} */ index) => ({
      id: `${session.id}/${index}`,
      sessionId: session.id,
      exercise: words[row[0]],
      round: row[1],
      itemId: words[row[2]],
      mode: words[row[3]],
      rootMidi: row[4],
      answerId: words[row[5]],
      correct: TRUTHS[row[6]],
      responseMs: row[7],
      at: typeof row[8] === 'number' && timestamp(start + row[8]),
      date: words[row[9]],
    }),
  );
  if (session.state === 'active') {
    throw new Error('A backup holds no running session');
  }
  return v.parse(SessionSchema, { ...session, attempts });
}
