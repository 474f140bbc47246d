import { drawWeighted } from '../../base/random';
import { PLAIN_TIME, TIMES, barsOf, lastBarsOf, sumOf } from './melodyBars';

/** @typedef {import('../../base/random').Random} Random */
/** @typedef {import('./melodyBars').Figure} Figure */

/**
 * An exact number of notes from 3 to 12, or else of bars.
 * @typedef {{length: number, bars?: undefined} | {bars: 2 | 4, length?: undefined}} Size
 */

/**
 * A note that has no pitch yet.
 * @typedef {object} Slot
 * @property {number} ticks
 * @property {boolean} isStrong Whether it starts on a strong beat.
 * @property {number} [echo] In the first bar, the place of the same move in the bar that copies it.
 */

/** Up to this many notes, a melody is in quarters and halves. */
const LONGEST_PLAIN = 4;
/** Of a melody whose bars are counted. */
const [FEWEST_NOTES, MOST_NOTES] = [4, 12];

/** @typedef {'first' | 'other' | 'last'} Part */

/** @type {{parts: Part[], weight: number}[]} A part for each bar. */
const FORMS = [
  { parts: ['first', 'last'], weight: 1 },
  { parts: ['first', 'other', 'first', 'last'], weight: 0.6 },
  { parts: ['first', 'first', 'other', 'last'], weight: 0.4 },
];
/** @type {typeof FORMS} Three notes fill two bars so seldom that this weight gives one bar to three melodies in four. */
const PLAIN_FORMS = [{ parts: ['last'], weight: 0.04 }, FORMS[0]];

/** @param {{weight: number}} option */
const weightOf = option => option.weight;

/**
 * Figures by their number of notes.
 * @param {Figure[]} all
 */
const byCount = all =>
  [...new Set(all.map(({ ticks }) => ticks.length))].map(count => {
    const figures = all.filter(({ ticks }) => ticks.length === count);
    return { count, figures, weight: sumOf(figures.map(weightOf)) };
  });

/**
 * Every way to share the notes among the bars, so that no rhythm is redrawn for its size.
 * @param {import('./melodyBars').Time} time
 * @param {typeof FORMS} forms
 * @param {number} [length]
 */
function layoutsOf(time, forms, length) {
  const other = byCount(barsOf(time));
  const first = other.filter(({ count }) => count > 1);
  const groups = { first, other, last: byCount(lastBarsOf(time)) };
  return forms.flatMap(({ parts, weight }) => {
    /** @type {{parts: Part[], figures: Figure[][], count: number, weight: number}[]} */
    let layouts = [{ parts, figures: [], count: 0, weight }];
    for (const part of new Set(parts)) {
      const times = parts.filter(each => each === part).length;
      layouts = layouts.flatMap(layout =>
        groups[part]
          .filter(
            ({ count }) =>
              layout.count + times * count <= (length ?? MOST_NOTES),
          )
          .map(group => ({
            parts,
            figures: layout.figures.concat([group.figures]),
            count: layout.count + times * group.count,
            weight: layout.weight * group.weight,
          })),
      );
    }
    return layouts.filter(({ count }) => count >= (length ?? FEWEST_NOTES));
  });
}

/**
 * @param {number[][]} bars A copy of the first is the same array.
 * @param {number} strong
 * @returns {Slot[]}
 */
function slotsOf(bars, strong) {
  const [first] = bars;
  const copy = bars.indexOf(first, 1);
  const lag = bars.slice(0, copy).flat().length;
  let at = 0;
  return bars.flat().map((ticks, i) => {
    const isStrong = at % strong === 0;
    at += ticks;
    const isEchoed = copy > 0 && i < first.length - 1;
    return { ticks, isStrong, echo: isEchoed ? i + lag : undefined };
  });
}

/**
 * A metre for a melody of some size, and a way to draw its rhythms.
 * @param {Size} size
 * @param {Random} random
 */
export function drawMetre({ length, bars }, random) {
  const isPlain = length !== undefined && length <= LONGEST_PLAIN;
  const time = isPlain ? PLAIN_TIME : drawWeighted(TIMES, weightOf, random);
  const forms = (isPlain ? PLAIN_FORMS : FORMS).filter(
    ({ parts }) => !bars || parts.length === bars,
  );
  const layouts = layoutsOf(time, forms, length);
  return {
    metre: time.metre,
    drawRhythm() {
      const { parts, figures } = drawWeighted(layouts, weightOf, random);
      const drawn = figures.map(each => [
        ...drawWeighted(each, weightOf, random).ticks,
      ]);
      const order = [...new Set(parts)];
      return slotsOf(
        parts.map(part => drawn[order.indexOf(part)]),
        time.strong,
      );
    },
  };
}
