import moveData from './chordMoves.json';

/** @typedef {'pop' | 'classical'} Style */
/** @typedef {import('../keys').Quality} Quality */

/**
 * By style and key, the weights of the numerals that follow each. They come from
 * 371 Bach chorale analyses in When in Rome (Gotham and others), and from de
 * Clercq and Temperley's 200 rock songs. Classical minor borrows from major for its
 * inversions, V7 and iv–♭VI, but its bass never moves between le and ti.
 * @type {Record<Style, Record<Quality, Record<string, Record<string, number> | undefined>>>}
 */
const MOVES = moveData;

const TONIC_CHORDS = { major: 'I', minor: 'i' };
const NO_ENDINGS = ['II', 'III'];

/** The chords that a classical line may end on, each with those that make a cadence with it. */
const CADENCES = /** @type {Record<string, string[] | undefined>} */ ({
  I: ['V', 'V7', 'IV'],
  i: ['V', 'V7', 'iv'],
  V: 'I I6 I64 ii ii6 IV vi i i6 i64 ii°6 iv ♭VI'.split(' '),
  vi: ['V', 'V7'],
  '♭VI': ['V', 'V7'],
});

/** @type {Record<Style, (before: string, last: string) => boolean>} */
const ENDS_WELL = {
  pop: (_before, last) => !NO_ENDINGS.includes(last),
  classical: (before, last) => Boolean(CADENCES[last]?.includes(before)),
};

/** @typedef {import('./search').Option<string>} Option */

/** @param {number[]} numbers */
const sumOf = numbers => numbers.reduce((sum, number) => sum + number, 0);

/** @type {(numeral: string, style: Style, quality: Quality) => boolean} */
export const isInStyle = (numeral, style, quality) =>
  numeral in MOVES[style][quality];

/** @type {(style: Style, quality: Quality) => string[]} */
export const numeralsOfStyle = (style, quality) =>
  Object.keys(MOVES[style][quality]);

/**
 * A line of numerals from the tonic chord, that holds one of some targets after its first.
 * Each chord is weighed by its chance of leading to such a line. That gives the
 * odds of redrawing until the target appears, with no dead end to search.
 * @param {{numerals: string[], length: number, style: Style, quality: Quality}} line
 * @param {string[]} targets
 * @returns {import('./search').Rules<string>}
 */
export function chordLineRules({ numerals, length, style, quality }, targets) {
  // A target of another style or key is in no line, and nothing need be weighed.
  const chords = targets.some(each => isInStyle(each, style, quality))
    ? numerals
    : [];
  /** @type {Map<string, Option[]>} */
  const known = new Map();

  /**
   * The weights add up to the chance that the line ends well.
   * @param {string} last
   * @param {number} left How many chords are still to come.
   * @param {boolean} hasTarget
   * @returns {Option[]}
   */
  function weigh(last, left, hasTarget) {
    const weights = MOVES[style][quality][last] ?? {};
    const followers = chords.filter(
      next => next in weights && (left > 1 || ENDS_WELL[style](last, next)),
    );
    const total = sumOf(followers.map(next => weights[next]));
    return followers
      .map(next => {
        const holds = hasTarget || targets.includes(next);
        const chance =
          left === 1
            ? Number(holds)
            : sumOf(optionsOf(next, left - 1, holds).map(each => each.weight));
        return { value: next, weight: (chance * weights[next]) / total };
      })
      .filter(option => option.weight > 0);
  }

  /** @type {typeof weigh} */
  function optionsOf(last, left, hasTarget) {
    const state = `${last} ${left} ${hasTarget}`;
    const options = known.get(state) ?? weigh(last, left, hasTarget);
    known.set(state, options);
    return options;
  }

  return {
    length,
    optionsAfter: line =>
      line.length === 0
        ? [{ value: TONIC_CHORDS[quality], weight: 1 }]
        : optionsOf(
            line[line.length - 1],
            length - line.length,
            targets.some(each => line.includes(each, 1)),
          ),
  };
}
