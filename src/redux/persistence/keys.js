import { isCount } from '../schemas';

/** A native call takes 500 keys at most, and this many keep the screen moving. */
const BATCH_KEYS = 200;

export const PRACTICE_KEY = 'practice';
export const SETTINGS_KEY = 'settings';
export const PRESETS_KEY = 'presets';
export const ENTITLEMENT_KEY = 'entitlement';
export const GENERATION_KEY = 'generation';

export const LAUNCH_KEYS = [
  PRACTICE_KEY,
  SETTINGS_KEY,
  PRESETS_KEY,
  ENTITLEMENT_KEY,
  GENERATION_KEY,
];

/**
 * @param {number} generation
 * @param {number} sequence
 */
export const archiveKey = (generation, sequence) =>
  `archive/${generation}/${sequence}`;

/**
 * Where a damaged value is set aside.
 * @param {number} generation
 * @param {string} key
 * @param {number} epochMs
 */
export const damagedKey = (generation, key, epochMs) =>
  `damaged/${generation}/${key}/${epochMs}`;

/** @typedef {{key: string, generation: number, sequence: number}} Archive */

/**
 * The archives among `keys`, oldest first.
 * @param {string[]} keys
 * @returns {Archive[]}
 */
export const archivesAmong = keys =>
  keys
    .filter(key => key.startsWith('archive/'))
    .map(key => {
      const [, generation, sequence] = key.split('/').map(Number);
      return { key, generation, sequence };
    })
    .filter(({ generation, sequence }) => isCount(generation) && sequence >= 0)
    .sort((a, b) => a.sequence - b.sequence);

/**
 * The number that follows a generation's archives.
 * @param {Archive[]} archives Oldest first.
 * @param {number} generation
 */
export function sequenceAfter(archives, generation) {
  const last = archives.filter(each => each.generation === generation).at(-1);
  return Math.floor(last?.sequence ?? 0) + 1;
}

/**
 * Whether a key holds history from before the reset that began `generation`.
 * @param {string} key
 * @param {number} generation
 */
export const predates = (key, generation) =>
  /^(archive|damaged)\//.test(key) && Number(key.split('/')[1]) < generation;

/** @param {string[]} keys */
export const inBatches = keys =>
  Array.from({ length: Math.ceil(keys.length / BATCH_KEYS) }, (_, batch) =>
    keys.slice(batch * BATCH_KEYS, (batch + 1) * BATCH_KEYS),
  );
