/** Simulated learners who tap a rhythm. Each gives rising times in ms. */

const between = (least, most, random) => least + (most - least) * random();

/** Normal, with a mean of 0 (Box and Muller's method). */
const scatter = (deviation, random) =>
  deviation *
  Math.sqrt(-2 * Math.log(1 - random())) *
  Math.cos(2 * Math.PI * random());

const rising = times => times.sort((a, b) => a - b);

/**
 * Starts within 10% of the tempo, and drifts by up to 6% by the end.
 * The hand scatters each tap by 20 to 30 ms, and the screen by 10 more.
 */
export function goodTaps(onsets, beatMs, random) {
  const firstBeatMs = beatMs * between(0.9, 1.1, random);
  const drift = between(-0.06, 0.06, random);
  const handMs = between(20, 30, random);
  const startMs = between(500, 1500, random);
  const length = onsets[onsets.length - 1];
  return rising(
    onsets.map(
      onset =>
        startMs +
        onset * firstBeatMs * (1 + (drift * onset) / length / 2) +
        scatter(handMs, random) +
        scatter(10, random),
    ),
  );
}

/** Taps steadily, whatever the rhythm. */
export const evenTaps = (count, gapMs, random) =>
  rising(
    Array.from(
      { length: count },
      (_, place) => place * gapMs + scatter(20, random),
    ),
  );

/** Taps anywhere within `spanMs`. */
export const randomTaps = (count, spanMs, random) =>
  rising(Array.from({ length: count }, () => spanMs * random()));
