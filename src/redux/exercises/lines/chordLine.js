import { getItem } from '../../catalogue/catalogue';

/**
 * Each chord's `next` weights come from 371 Bach chorale analyses in When in
 * Rome (Gotham and others), and from de Clercq and Temperley's 200 rock songs.
 */

const TONIC_IDS = { major: 'num-1', minor: 'num-1m' };
const NO_ENDINGS = ['II', 'III'];

/** The chords that a classical line may end on, each with those that make a cadence with it. */
const CADENCES = /** @type {Record<string, string[] | undefined>} */ ({
  I: ['V', 'V7', 'IV'],
  i: ['V', 'V7', 'iv'],
  V: ['I', 'I6', 'I64', 'ii', 'ii6', 'IV', 'vi', 'i', 'iv', '♭VI'],
  vi: ['V', 'V7'],
  '♭VI': ['V', 'V7'],
});

/** @type {Record<'pop' | 'classical', (before: string, last: string) => boolean>} */
const ENDS_WELL = {
  pop: (_before, last) => !NO_ENDINGS.includes(last),
  classical: (before, last) => Boolean(CADENCES[last]?.includes(before)),
};

/** @typedef {import('../../music/lines/search').Option<string>} Option */

/** @param {number[]} numbers */
const sumOf = numbers => numbers.reduce((sum, number) => sum + number, 0);

/**
 * A line of chords from the tonic, by their ids, that holds a target after its
 * first. Each chord is weighed by its chance of leading to such a line. That
 * gives the odds of redrawing until the target appears, with no dead end to search.
 * @param {import('../../catalogue/catalogue').Pool & {length: number}} pool
 * @param {import('../../catalogue/catalogue').Key} key
 * @param {string} targetId
 * @returns {import('../../music/lines/search').Rules<string>}
 */
export function chordLineRules(
  { itemIds, length, style = 'pop' },
  key,
  targetId,
) {
  const table = `${style}-${key}`;
  // A target of another style or key is in no line, and nothing need be weighed.
  const chords = getItem(targetId).next?.[table] ? itemIds.map(getItem) : [];
  /** @type {Map<string, Option[]>} */
  const known = new Map();

  /**
   * The weights add up to the chance that the line ends well.
   * @param {string} lastId
   * @param {number} left How many chords are still to come.
   * @param {boolean} hasTarget
   * @returns {Option[]}
   */
  function weigh(lastId, left, hasTarget) {
    const last = getItem(lastId);
    const weights = last.next?.[table] ?? {};
    const followers = chords.filter(
      ({ abbrev }) =>
        abbrev in weights &&
        (left > 1 || ENDS_WELL[style](last.abbrev, abbrev)),
    );
    const total = sumOf(followers.map(({ abbrev }) => weights[abbrev]));
    return followers
      .map(({ id, abbrev }) => {
        const holds = hasTarget || id === targetId;
        const chance =
          left === 1
            ? Number(holds)
            : sumOf(optionsOf(id, left - 1, holds).map(each => each.weight));
        return { value: id, weight: (chance * weights[abbrev]) / total };
      })
      .filter(option => option.weight > 0);
  }

  /** @type {typeof weigh} */
  function optionsOf(lastId, left, hasTarget) {
    const state = `${lastId} ${left} ${hasTarget}`;
    const options = known.get(state) ?? weigh(lastId, left, hasTarget);
    known.set(state, options);
    return options;
  }

  return {
    length,
    optionsAfter: line =>
      line.length === 0
        ? [{ value: TONIC_IDS[key], weight: 1 }]
        : optionsOf(
            line[line.length - 1],
            length - line.length,
            line.includes(targetId, 1),
          ),
  };
}
