import * as v from 'valibot';
import { EntitlementSchema } from '../entitlement/entitlementSlice';
import { PresetsSchema } from '../presets/presetsSlice';
import { PracticeSchema } from '../progress/practiceSlice';
import { CountSchema } from '../base/schemas';
import { SessionSchema } from '../sessions/session';
import { SettingsSchema } from '../settings/settingsSlice';
import { MIGRATIONS } from './migrations';

/** A new stored shape adds a migration, which raises this, and a fixture. */
const FORMAT_VERSION = MIGRATIONS.length + 1;

/** By a value's key, up to any slash. */
const SCHEMAS = {
  practice: PracticeSchema,
  settings: SettingsSchema,
  presets: PresetsSchema,
  entitlement: EntitlementSchema,
  generation: v.object({
    generation: CountSchema,
    /** Whether the history of earlier generations has been deleted. */
    swept: v.boolean(),
  }),
  archive: v.object({ session: SessionSchema }),
};

/** @typedef {keyof typeof SCHEMAS} Key */

export class NewerFormatError extends Error {}

/**
 * A kept slice's state, without redux-persist's own field.
 * @template {object} State
 * @param {State} state
 */
export function plain(state) {
  const { _persist, ...value } = /** @type {any} */ (state);
  return /** @type {State} */ (value);
}

/** @param {object} value */
export const encode = value =>
  JSON.stringify({ version: FORMAT_VERSION, ...value });

/**
 * Whether a text starts as this release's do.
 * @param {string} text
 */
export const isCurrent = text =>
  text.startsWith(`{"version":${FORMAT_VERSION},`);

/**
 * The value in a stored text, in the current format, or undefined if it is
 * absent or damaged.
 * @template {Key} ItsKey
 * @param {ItsKey} key
 * @param {string | null} text
 * @returns {v.InferOutput<typeof SCHEMAS[ItsKey]> | undefined}
 * @throws {NewerFormatError} If a later release wrote it.
 */
export function decode(key, text) {
  let stored;
  try {
    stored = JSON.parse(text ?? '');
    for (const migration of MIGRATIONS.slice(stored.version - 1)) {
      stored = migration[key]?.(stored) ?? stored;
    }
  } catch {
    return undefined;
  }
  if (stored.version > FORMAT_VERSION) {
    throw new NewerFormatError();
  }
  const result = v.safeParse(SCHEMAS[key], stored);
  return result.success ? result.output : undefined;
}
