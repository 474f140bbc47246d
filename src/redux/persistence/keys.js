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
 * Where a value that would not parse is set aside.
 * @param {number} generation
 * @param {string} key
 * @param {number} epochMs
 */
export const damagedKey = (generation, key, epochMs) =>
  `damaged/${generation}/${key}/${epochMs}`;

/**
 * The archives among `keys`, oldest first.
 * @param {string[]} keys
 */
export const archivesAmong = keys =>
  keys
    .filter(key => key.startsWith('archive/'))
    .map(key => {
      const [, generation, sequence] = key.split('/').map(Number);
      return { key, generation, sequence };
    })
    .sort((a, b) => a.sequence - b.sequence);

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
