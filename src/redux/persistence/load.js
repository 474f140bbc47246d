import { DEFAULT_SETTINGS, SettingsSchema } from '../settings/settingsSlice';
import { GenerationSchema, PracticeSchema, decode } from './format';
import { GENERATION_KEY, PRACTICE_KEY, SETTINGS_KEY } from './keys';
import { rebuildPractice } from './rebuild';

/**
 * Reads and checks all that launch needs, and writes nothing. It rejects if
 * storage cannot be read or holds a newer format.
 * @param {import('./storage').Storage} storage
 */
export async function load(storage) {
  const texts = await storage.getMany([
    PRACTICE_KEY,
    SETTINGS_KEY,
    GENERATION_KEY,
  ]);
  /** @type {Record<string, string>} */
  const damaged = {};
  /**
   * @template {import('valibot').GenericSchema} Schema
   * @param {Schema} schema
   * @param {string} key
   */
  function read(schema, key) {
    const text = texts[key] ?? null;
    const value = decode(schema, text);
    if (!value && text !== null) {
      damaged[key] = text;
    }
    return value;
  }

  const settings = read(SettingsSchema, SETTINGS_KEY) ?? DEFAULT_SETTINGS;
  const lastReset = read(GenerationSchema, GENERATION_KEY);
  const stored = read(PracticeSchema, PRACTICE_KEY);
  // Practice from an earlier generation is what a reset was killed clearing.
  const isCurrent = stored && stored.generation >= (lastReset?.generation ?? 0);
  const { practice, unreadable } = isCurrent
    ? { practice: stored, unreadable: 0 }
    : await rebuildPractice(storage, lastReset?.generation);

  return {
    settings,
    practice,
    damaged,
    unreadableSessions: unreadable,
    needsSweep: lastReset ? !lastReset.swept : GENERATION_KEY in damaged,
  };
}
