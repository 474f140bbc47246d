/** What reaches the microphone when nobody sings the answer. */
import { drawOne, seededRandom } from '../src/redux/base/random';
import { framesOf, isPassed, listenTo } from './takes.mjs';
import { hum, joined, noise, silence, siren, speech, sung } from './voices.mjs';

const MAJOR = [0, 2, 4, 5, 7, 9, 11, 12];
const CHROMATIC = Array.from({ length: 13 }, (_, step) => step);
const TONIC = 57;
const FRAMES_BEFORE = 20;

const afterPause = sound => ({ frames: framesOf(joined(silence(0.4), sound)) });

const upAndDown = (scale, seed) =>
  sung(
    [...scale, ...scale.toReversed().slice(1)].map(step => ({
      midi: TONIC + step,
      seconds: 0.2 + 0.1 * (seed % 4),
    })),
    { seed, legato: seed % 3 === 0 },
  );

/** Each takes a seed, and gives the `frames` heard and any from `before` the question. */
export const CHEATS = {
  silence: () => afterPause(silence(1)),
  noise: seed => afterPause(noise(4, { seed })),
  hum(seed) {
    const hz = [100, 120, 110, 147, 196][seed % 5];
    const frames = framesOf(hum(7, { hz, seed }));
    return {
      frames: frames.slice(FRAMES_BEFORE),
      before: frames.slice(0, FRAMES_BEFORE),
    };
  },
  speech: seed =>
    afterPause(speech(1 + (seed % 5), { seed, midi: 48 + (seed % 12) })),
  siren: seed =>
    afterPause(
      siren(3 + (seed % 4), {
        seed,
        period: 1 + (seed % 5),
        high: 69 + (seed % 7),
      }),
    ),
  'one held note': seed =>
    afterPause(
      sung([{ midi: TONIC + MAJOR[seed % 8], seconds: 3 }], {
        seed,
        scatter: 50,
      }),
    ),
  'a major scale up and down': seed => afterPause(upAndDown(MAJOR, seed)),
  'a chromatic scale up and down': seed =>
    afterPause(upAndDown(CHROMATIC, seed)),
};

/** Two to eight notes of the cheats' own key, mostly by step, and never all alike. */
function drawMelody(random) {
  const length = drawOne([2, 3, 4, 6, 8], random);
  const degrees = [Math.floor(random() * 7)];
  while (degrees.length < length) {
    const moves = [
      -4,
      -2,
      -1,
      -1,
      1,
      1,
      2,
      4,
      ...(degrees.length > 1 ? [0] : []),
    ];
    const next = degrees.at(-1) + drawOne(moves, random);
    if (next in MAJOR) {
      degrees.push(next);
    }
  }
  return degrees.map(degree => TONIC + MAJOR[degree]);
}

/** The share of rounds that a cheat passes: each of its `takes` against `melodies` others. */
export function shareOfMelodiesPassed(cheat, takes, melodies) {
  const random = seededRandom(1);
  let passed = 0;
  for (let seed = 1; seed <= takes; seed++) {
    const { frames, before } = cheat(seed);
    for (let round = 0; round < melodies; round++) {
      passed += isPassed(
        listenTo({ notes: drawMelody(random) }, frames, before),
      );
    }
  }
  return passed / (takes * melodies);
}
