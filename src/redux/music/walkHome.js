import { semitonesOf } from './degrees';
import { SCALES, degreeEvent } from './keys';
import { QUARTER } from './passage';

const [FA, LE, OCTAVE] = [5, 8, 12];

/** @param {string} degree */
const numberOf = degree => Number(degree.at(-1));

/**
 * The degrees that lead from one to do: down from fa and below, and up from
 * higher ones, but le falls to sol and then drops.
 * @param {string} degree
 * @param {import('./keys').Quality} quality
 * @returns {{degree: string, height: number}[]} From the do below it.
 */
export function wayHome(degree, quality) {
  /** @param {string} each */
  const placed = each => ({ degree: each, height: semitonesOf(each) });
  const start = placed(degree);
  const scale = SCALES[quality].map(placed);
  if (start.height === LE) {
    return [start, placed('5'), placed('1')];
  }
  return start.height <= FA
    ? [
        start,
        ...scale
          .filter(each => numberOf(each.degree) < numberOf(degree))
          .reverse(),
      ]
    : [
        start,
        ...scale.filter(each => numberOf(each.degree) > numberOf(degree)),
        { degree: '1', height: OCTAVE },
      ];
}

/**
 * One note of a key, moving along the scale to do.
 * @param {import('./keys').Key} key
 * @param {import('./passage').Event} event
 */
export function walkHome(key, { degree = '1', notes: [{ midi }] }) {
  const octaves = midi - key.tonic.midi - semitonesOf(degree);
  return wayHome(degree, key.quality).map((note, place, way) =>
    degreeEvent(
      key,
      { ...note, height: note.height + octaves },
      place === 0 || place === way.length - 1 ? QUARTER : QUARTER / 2,
    ),
  );
}
