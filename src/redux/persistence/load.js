import { NO_ENTITLEMENT } from '../entitlement/entitlementSlice';
import { DEFAULT_SETTINGS } from '../settings/settingsSlice';
import { decode, isCurrent } from './format';
import { isMidReset, settleGeneration } from './generation';
import {
  ENTITLEMENT_KEY,
  GENERATION_KEY,
  LAUNCH_KEYS,
  PRACTICE_KEY,
  PRESETS_KEY,
  SETTINGS_KEY,
  archivesAmong,
} from './keys';
import { rebuildPractice, withMemory } from './rebuild';

/**
 * Reads and checks all that launch needs, and writes nothing. It rejects if
 * storage cannot be read or holds a newer format.
 * @param {import('./storage').Storage} storage
 * @param {(fraction: number) => void} onRebuildProgress
 * @param {number} now
 */
export async function load(storage, onRebuildProgress, now) {
  const texts = await storage.getMany(LAUNCH_KEYS);
  /** @type {string[]} */
  const unreadable = [];
  /**
   * @template {import('./format').Key} Key
   * @param {Key} key
   */
  function read(key) {
    const text = texts[key] ?? null;
    const value = decode(key, text);
    if (!value && text !== null) {
      unreadable.push(key);
    }
    return value;
  }
  /** @type {import('./keys').Archive[] | undefined} */
  let archives;
  const listArchives = async () =>
    (archives ??= archivesAmong(await storage.getAllKeys()));

  const settings = read(SETTINGS_KEY);
  const entitlement = read(ENTITLEMENT_KEY);
  const presets = read(PRESETS_KEY);
  const record = read(GENERATION_KEY);
  const stored = read(PRACTICE_KEY);

  const claims = {
    record,
    practice: stored?.generation,
    presets: presets?.generation,
  };
  const generation = await settleGeneration(claims, listArchives);
  const needsSweep = isMidReset(claims);
  const outOfStep = Object.entries({
    [GENERATION_KEY]: record,
    [PRACTICE_KEY]: stored,
    [PRESETS_KEY]: presets,
  })
    .filter(([, value]) => value && value.generation !== generation)
    .map(([key]) => key);
  // Out of step, a value is either what a reset was killed clearing, or misnumbered.
  const cleared = needsSweep ? outOfStep : [];
  const misnumbered = needsSweep ? [] : outOfStep;

  const pastSessions = async () => ({
    storage,
    archives: (await listArchives()).filter(
      archive => archive.generation === generation,
    ),
    now,
    onProgress: onRebuildProgress,
  });
  /** @param {import('../progress/practiceSlice').StoredPractice} kept */
  const upToDate = async kept => ({
    ...kept,
    generation,
    progress: kept.progress.memory
      ? kept.progress
      : await withMemory(await pastSessions(), kept),
  });
  const { practice, unreadableSessions } =
    stored && !cleared.includes(PRACTICE_KEY)
      ? { practice: await upToDate(stored), unreadableSessions: 0 }
      : await rebuildPractice(await pastSessions(), generation);

  const { list: listed = [], lastUsed = {} } =
    (!cleared.includes(PRESETS_KEY) && presets) || {};
  const list = listed.filter(preset => preset !== null);
  const unreadablePresets = listed.length - list.length;

  const damaged = [...unreadable, ...misnumbered];
  if (unreadablePresets > 0) {
    damaged.push(PRESETS_KEY);
  }
  const migrated = LAUNCH_KEYS.filter(
    key => texts[key] && !isCurrent(texts[key]),
  );
  const unsaved = [...damaged, ...cleared, ...migrated];
  if (!stored?.progress.memory) {
    unsaved.push(PRACTICE_KEY);
  }
  return {
    values: {
      [PRACTICE_KEY]: practice,
      [SETTINGS_KEY]: settings ?? DEFAULT_SETTINGS,
      [ENTITLEMENT_KEY]: entitlement ?? NO_ENTITLEMENT,
      [PRESETS_KEY]: { generation, list, lastUsed },
    },
    unsaved,
    setAside: Object.fromEntries(damaged.map(key => [key, texts[key] ?? ''])),
    repairs: {
      keys: unreadable.filter(key => key !== GENERATION_KEY),
      unreadableSessions,
      unreadablePresets,
    },
    needsSweep,
    needsRecord:
      damaged.includes(GENERATION_KEY) ||
      (!needsSweep && generation > 0 && !record?.swept),
  };
}
