import {
  EntitlementSchema,
  NO_ENTITLEMENT,
} from '../entitlement/entitlementSlice';
import { PresetsSchema, noPresets } from '../presets/presetsSlice';
import { DEFAULT_SETTINGS, SettingsSchema } from '../settings/settingsSlice';
import { GenerationSchema, PracticeSchema, decode } from './format';
import {
  ENTITLEMENT_KEY,
  GENERATION_KEY,
  LAUNCH_KEYS,
  PRACTICE_KEY,
  PRESETS_KEY,
  SETTINGS_KEY,
} from './keys';
import { rebuildPractice } from './rebuild';

/**
 * Reads and checks all that launch needs, and writes nothing. It rejects if
 * storage cannot be read or holds a newer format.
 * @param {import('./storage').Storage} storage
 * @param {(fraction: number) => void} onRebuildProgress
 */
export async function load(storage, onRebuildProgress) {
  const texts = await storage.getMany(LAUNCH_KEYS);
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

  const settings = read(SettingsSchema, SETTINGS_KEY);
  const entitlement = read(EntitlementSchema, ENTITLEMENT_KEY);
  const presets = read(PresetsSchema, PRESETS_KEY);
  const lastReset = read(GenerationSchema, GENERATION_KEY);
  const stored = read(PracticeSchema, PRACTICE_KEY);

  // A value from an earlier generation is what a reset was killed clearing.
  const isCurrent = stored && stored.generation >= (lastReset?.generation ?? 0);
  const { practice, unreadable } = isCurrent
    ? { practice: stored, unreadable: 0 }
    : await rebuildPractice(storage, lastReset?.generation, onRebuildProgress);
  const { generation } = practice;

  return {
    values: {
      [PRACTICE_KEY]: practice,
      [SETTINGS_KEY]: settings ?? DEFAULT_SETTINGS,
      [ENTITLEMENT_KEY]: entitlement ?? NO_ENTITLEMENT,
      [PRESETS_KEY]:
        presets && presets.generation >= generation
          ? presets
          : noPresets(generation),
    },
    damaged,
    unreadableSessions: unreadable,
    needsSweep: lastReset ? !lastReset.swept : GENERATION_KEY in damaged,
  };
}
