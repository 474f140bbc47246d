import { restOf, stepOf } from '../playback/steps';
import { drawOne } from '../base/random';

/** @typedef {import('../catalogue/catalogue').Key} Key */

export const TONICS = Array.from({ length: 12 }, (_, i) => 55 + i);
const ROUNDS_IN_A_KEY = 5;

/** I–IV–V–I or i–iv–V–i, from the tonic, with do on top at the end. */
const CADENCES = {
  major: [
    [-12, 4, 7, 12],
    [-7, 5, 9, 12],
    [-5, 2, 7, 11],
    [-12, 4, 7, 12],
  ],
  minor: [
    [-12, 3, 7, 12],
    [-7, 5, 8, 12],
    [-5, 2, 7, 11],
    [-12, 3, 7, 12],
  ],
};
const CADENCE_SECONDS = [0.5, 0.5, 0.5, 1];
const PAUSE_SECONDS = 0.5;

/**
 * The key that a question is heard in.
 * @typedef {object} KeySetting
 * @property {Key} quality
 * @property {number} age How many rounds running have had it before this one.
 * @property {import('../playback/steps').Step[]} cadence What sets it.
 * @property {import('../playback/steps').Step[]} reminder What is enough while it is fresh.
 */

/** @param {import('./exercises').Context} context */
export const drawTonic = ({ rootMidi, previous, random }) =>
  rootMidi ??
  drawOne(
    TONICS.filter(tonic => tonic !== previous?.rootMidi),
    random,
  );

/**
 * What every question in a key starts from. A key is kept for five rounds of one pool.
 * @param {import('./exercises').Target} target
 * @param {import('./exercises').Context} context
 */
export function frameInKey({ pool, mode }, context) {
  const {
    exercise,
    itemIds,
    keys = ['major'],
    keyRounds = ROUNDS_IN_A_KEY,
  } = pool;
  const { previous, random, settings } = context;
  const kept =
    previous?.key &&
    previous.choices === itemIds &&
    previous.key.age + 1 < keyRounds
      ? { rootMidi: previous.rootMidi, ...previous.key }
      : undefined;
  const rootMidi = kept?.rootMidi ?? drawTonic(context);
  const quality = kept?.quality ?? drawOne(keys, random);
  const cadence = [
    ...CADENCES[quality].map((chord, i) =>
      stepOf(
        chord.map(step => rootMidi + step),
        CADENCE_SECONDS[i],
      ),
    ),
    restOf(PAUSE_SECONDS),
  ];
  const age = kept ? kept.age + 1 : 0;
  return {
    exercise,
    mode,
    rootMidi,
    beat: 60 / settings.tempoBpm,
    choices: itemIds,
    key: { quality, age, cadence, reminder: cadence.slice(-2) },
  };
}
