import * as v from 'valibot';
import { CountSchema } from '../counts';
import { SessionSchema } from '../drill/session';
import { SessionsSchema } from '../drill/sessionsSlice';
import { ProgressSchema } from '../progress/tally';
import { MIGRATIONS } from './migrations';

/** A new stored shape adds a migration, which raises this, and a fixture. */
const FORMAT_VERSION = MIGRATIONS.length + 1;

export const PracticeSchema = v.object({
  generation: CountSchema,
  sessions: SessionsSchema,
  progress: ProgressSchema,
});

/** @typedef {v.InferOutput<typeof PracticeSchema>} Practice */

export const ArchiveSchema = v.object({ session: SessionSchema });

export const GenerationSchema = v.object({
  generation: CountSchema,
  /** Whether the history of earlier generations has been deleted. */
  swept: v.boolean(),
});

export class NewerFormatError extends Error {}

/** @param {object} value */
export const encode = value =>
  JSON.stringify({ version: FORMAT_VERSION, ...value });

/**
 * The value in a stored text, in the current format, or undefined if it is
 * absent or damaged.
 * @template {v.GenericSchema} Schema
 * @param {Schema} schema
 * @param {string | null} text
 * @returns {v.InferOutput<Schema> | undefined}
 * @throws {NewerFormatError} If a later release wrote it.
 */
export function decode(schema, text) {
  let stored;
  try {
    stored = JSON.parse(text ?? '');
    for (const migrate of MIGRATIONS.slice(stored.version - 1)) {
      stored = migrate(stored);
    }
  } catch {
    return undefined;
  }
  if (stored.version > FORMAT_VERSION) {
    throw new NewerFormatError();
  }
  const result = v.safeParse(schema, stored);
  return result.success ? result.output : undefined;
}
