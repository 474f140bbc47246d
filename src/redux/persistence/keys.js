import { isCount } from '../base/schemas';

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

/**
 * A session that came from a backup. It counts once its restore has a `mergedKey`.
 * @param {number} generation
 * @param {string} restore
 * @param {number} number
 */
export const restoredKey = (generation, restore, number) =>
  `restored/${generation}/${restore}/${number}`;

/** @param {string} key */
export const isRestoredKey = key => key.startsWith('restored/');

/**
 * @param {number} generation
 * @param {string} restore
 */
export const mergedKey = (generation, restore) =>
  `merged/${generation}/${restore}`;

/**
 * The sessions among `keys` whose restore never finished.
 * @param {string[]} keys
 */
export function unmergedAmong(keys) {
  const merged = new Set(keys.filter(key => key.startsWith('merged/')));
  return keys.filter(
    key =>
      isRestoredKey(key) &&
      !merged.has(`merged${key.slice(key.indexOf('/'), key.lastIndexOf('/'))}`),
  );
}

/** @typedef {{key: string, generation: number, sequence: number}} Archive */

/**
 * The archives among `keys` in the order written, with restored ones first as number 0.
 * @param {string[]} keys
 * @returns {Archive[]}
 */
export function archivesAmong(keys) {
  const unmerged = new Set(unmergedAmong(keys));
  return keys
    .filter(key => /^(archive|restored)\//.test(key) && !unmerged.has(key))
    .map(key => {
      const [kind, generation, sequence] = key.split('/');
      return {
        key,
        generation: Number(generation),
        sequence: kind === 'archive' ? Number(sequence) : 0,
      };
    })
    .filter(({ generation, sequence }) => isCount(generation) && sequence >= 0)
    .sort((a, b) => a.sequence - b.sequence);
}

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
  /^(archive|restored|merged|damaged)\//.test(key) &&
  Number(key.split('/')[1]) < generation;

/**
 * @template Item
 * @param {Item[]} items
 */
export const inBatches = (items, size = BATCH_KEYS) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, batch) =>
    items.slice(batch * size, (batch + 1) * size),
  );
