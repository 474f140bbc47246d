import { BARE_REACH, SPACE, openingOf, reachOf, sidesOf } from './extents';

/**
 * Breaks a score into lines and spaces its notes. It needs no library, so a staff
 * has its size and its notes their places before there is anything to draw them with.
 */

/** @typedef {import('../../../redux/music/notation/score').Score} Score */
/** @typedef {import('../../../redux/music/notation/score').Column} Column */

/**
 * One line of music, in units from its top left corner.
 * @typedef {object} Line
 * @property {{column: Column, x: number}[]} places Each at the middle of its heads.
 * @property {number[]} barLines Those before its end.
 * @property {number[]} middles The y of each staff's middle line.
 * @property {number} height
 */

/**
 * @typedef {object} Layout
 * @property {Score} score
 * @property {number} scale In dp to a unit.
 * @property {number} width In units.
 * @property {boolean} isBare
 * @property {Line[]} lines
 */

/**
 * A column with the room that it needs on each side.
 * @typedef {{column: Column, left: number, right: number, endsBar: boolean}} Slot
 */

/** The dp between two lines of a staff, the best first. */
const STAFF_SPACES = [8, 7.5, 7, 6.5, 6];
/** The sizes to pass over where height is short, and again for a grand staff. */
const SIZES_DOWN = 2;
const SIZES_TO_READ = 3;
/** On each side of a note, and again beside a bar line or a signature. */
const MARGIN = 4;
const END_BAR = 6;
const BETWEEN_STAVES = 8;
/** The most that a bare pattern's notes are spread, each. */
const BARE_SPREAD = 4;

/** @param {number[]} numbers */
const sum = numbers => numbers.reduce((total, each) => total + each, 0);

/** @param {Slot[]} slots */
const widthOf = slots => sum(slots.map(({ left, right }) => left + right));

/**
 * @param {Score} score
 * @param {number[]} labelWidths In units, by event.
 * @returns {Slot[]}
 */
const slotsOf = (score, labelWidths) =>
  score.columns.map((column, place, columns) => {
    const [before, after] = [columns[place - 1], columns[place + 1]];
    const { left, right } = sidesOf(score, column);
    const label =
      before?.event === column.event ? 0 : (labelWidths[column.event] ?? 0) / 2;
    const startsBar = before?.bar !== column.bar;
    const endsBar = after?.bar !== column.bar;
    const tie = after?.event === column.event ? 2 * MARGIN : 0;
    return {
      column,
      endsBar,
      left: Math.max(label, left + MARGIN * (startsBar ? 2 : 1)),
      right:
        Math.max(label, right + tie + MARGIN * (endsBar ? 2 : 1)) +
        (after ? 0 : END_BAR),
    };
  });

/**
 * @param {Slot[]} slots
 * @param {'bar' | 'beat'} unit
 */
function groupedBy(slots, unit) {
  const numbers = new Set(slots.map(({ column }) => column[unit]));
  return [...numbers].map(number =>
    slots.filter(({ column }) => column[unit] === number),
  );
}

/**
 * Fills lines with whole groups, as far as some width allows.
 * @param {Slot[][]} groups
 * @param {(line: number) => number} roomOn
 */
function filled(groups, roomOn) {
  const lines = [groups[0]];
  for (const group of groups.slice(1)) {
    const last = lines.length - 1;
    const longer = [...lines[last], ...group];
    if (widthOf(longer) <= roomOn(last)) {
      lines[last] = longer;
    } else {
      lines.push(group);
    }
  }
  return lines;
}

/**
 * The fewest lines, as even as they can be. Only a bar that is wider than a line is broken.
 * @param {Slot[]} slots
 * @param {(line: number) => number} roomOn
 */
function linesOf(slots, roomOn) {
  const groups = groupedBy(slots, 'bar').flatMap((bar, place) =>
    widthOf(bar) <= roomOn(place) ? [bar] : groupedBy(bar, 'beat'),
  );
  /** @param {number} cut */
  const narrowedBy = cut => filled(groups, line => roomOn(line) - cut);
  const { length } = narrowedBy(0);
  let cut = 0;
  while (
    length > 1 &&
    cut < roomOn(1) &&
    narrowedBy(cut + SPACE).length === length
  ) {
    cut += SPACE;
  }
  return narrowedBy(cut);
}

/**
 * Shares a line's spare room among its notes, the longer taking more.
 * @param {Slot[]} slots
 * @param {number} start
 * @param {number} spare
 */
function spread(slots, start, spare) {
  const weights = slots.map(({ column }) => Math.sqrt(column.value.ticks));
  /** @type {number[]} */
  const barLines = [];
  let edge = start;
  const places = slots.map(({ column, left, right, endsBar }, place) => {
    const share = (spare * weights[place]) / sum(weights);
    const x = edge + left;
    edge = x + right + share;
    if (endsBar && place < slots.length - 1) {
      barLines.push(edge);
    }
    return { column, x };
  });
  return { places, barLines };
}

/** @param {{above: number, below: number}[]} reaches Of each staff of a line. */
function stacked(reaches) {
  let height = -BETWEEN_STAVES;
  const middles = reaches.map(({ above, below }) => {
    const middle = height + BETWEEN_STAVES + above;
    height = middle + below;
    return middle;
  });
  return { middles, height };
}

/**
 * Takes as few lines as the smallest staff needs, and then the largest staff that needs no more.
 * @param {Score} score
 * @param {object} frame
 * @param {number} frame.width In dp.
 * @param {number[]} [frame.labelWidths] In dp, by event.
 * @param {boolean} [frame.isBare] The notes alone, in the middle of one line.
 * @param {boolean} [frame.isSmall] Height is short.
 * @param {boolean} [frame.isToRead] It takes another line before it shrinks much.
 * @param {number} [frame.zoom] Enlarges every size.
 * @returns {Layout}
 */
export function layOut(
  score,
  { width, labelWidths = [], isBare = false, isSmall, isToRead, zoom = 1 },
) {
  /** @param {number} line */
  const startOf = line => (isBare ? 0 : openingOf(score, line === 0));

  const passedOver = SIZES_DOWN * (score.clefs.length - 1 + (isSmall ? 1 : 0));
  const spaces = isToRead
    ? STAFF_SPACES.slice(0, SIZES_TO_READ)
    : STAFF_SPACES.slice(passedOver);
  const tries = spaces.map(space => {
    const scale = (zoom * space) / SPACE;
    /** @param {number} line */
    const roomOn = line => width / scale - startOf(line);
    const slots = slotsOf(
      score,
      labelWidths.map(each => each / scale),
    );
    const lines = isBare ? [slots] : linesOf(slots, roomOn);
    const spares = lines.map((line, place) => roomOn(place) - widthOf(line));
    return { scale, lines, spares };
  });
  const smallest = tries[tries.length - 1];
  const { scale, lines, spares } =
    tries.find(
      each =>
        each.lines.length <= smallest.lines.length &&
        each.spares.every(spare => spare >= 0),
    ) ?? smallest;
  // What cannot be broken any further is shrunk, and not cut off.
  const excess = Math.max(0, ...spares.map(spare => -spare));
  const units = width / scale + excess;

  return {
    score,
    isBare,
    scale: width / units,
    width: units,
    lines: lines.map((slots, place) => {
      const spare = spares[place] + excess;
      const shared = isBare
        ? Math.min(spare, BARE_SPREAD * slots.length)
        : spare;
      // With no bars to fill, the notes stand in the middle.
      const lead =
        score.metre && !isBare
          ? 0
          : (spare - shared + shared / slots.length) / 2;
      const columns = slots.map(({ column }) => column);
      return {
        ...spread(slots, startOf(place) + lead, shared),
        ...stacked(
          score.clefs.map((_, staff) =>
            isBare ? BARE_REACH : reachOf(score, columns, staff),
          ),
        ),
      };
    }),
  };
}
