import { shapesIn } from './staffShapes.mjs';

/** Reads a drawn staff as a musician does, from its paths and with none of the app's rules. */

const LETTERS = 'CDEFGAB';
const SIGNS = ['bb', 'b', '', '#', '##'];

const ofKind = (shapes, ...kinds) =>
  shapes
    .filter(shape => kinds.includes(shape.kind))
    .sort((a, b) => a.left - b.left);

/** Each staff of a line: its middle line's y, and the letter and octave at any y. */
function stavesAmong(shapes) {
  const lines = ofKind(shapes, 'line').sort((a, b) => a.y - b.y);
  const clefs = ofKind(shapes, 'clef').sort((a, b) => a.y - b.y);
  return clefs.map((clef, staff) => {
    const { y } = lines[clef.middleLine ? 5 * staff + 2 : 0];
    const [letter, octave] = clef.middleLine ?? 'C4';
    const middle = LETTERS.indexOf(letter) + 7 * Number(octave);
    const stepAt = at => middle + Math.round((y - at) / 5);
    return { clef, y, stepAt };
  });
}

/** A head is on the staff whose ledger lines reach it, or that needs none. */
const staffOf = (head, staves, ledgers) =>
  staves.find(({ y }) => {
    const needed = Math.floor((Math.abs(head.y - y) + 1) / 10) - 2;
    return Array.from({ length: needed }).every((_, i) =>
      ledgers.some(
        ledger =>
          Math.abs(ledger.y - y - Math.sign(head.y - y) * (30 + 10 * i)) < 1 &&
          ledger.left < head.right &&
          ledger.right > head.left,
      ),
    );
  });

/** The signs that follow a clef with no gap. */
function signatureOn({ clef, y }, signs) {
  const found = [];
  for (const sign of signs.filter(s => Math.abs(s.top + s.drop - y) < 26)) {
    const last = found.at(-1);
    if (
      last
        ? sign.left - last.right < 3
        : Math.abs(sign.left - clef.left - 37.5) < 1
    ) {
      found.push(sign);
    }
  }
  return found;
}

/** Heads and rests that stand at one moment. */
function momentsAmong(shapes) {
  const moments = [];
  for (const shape of ofKind(shapes, 'head', 'rest')) {
    const last = moments.at(-1);
    if (last && shape.left < last.left + shape.width + 1) {
      last.shapes.push(shape);
      last.right = Math.max(last.right, shape.right);
    } else {
      moments.push({ shapes: [shape], left: shape.left, right: shape.right });
    }
  }
  return moments;
}

/** A moment's length as its head, flags, beams and dot give it. A whole rest has none of its own. */
function ticksOf({ shapes: [first], left, right }, next, shapes, staves) {
  const within = (shape, from, to) => shape.left >= from && shape.left < to;
  const dots = ofKind(shapes, 'dot').filter(dot => within(dot, right, next));
  if (first.kind === 'rest') {
    const sits = staves.some(({ y }) => Math.abs(first.bottom - y) < 1);
    return (first.ticks ?? (sits ? 24 : 0)) * (dots.length > 0 ? 1.5 : 1);
  }
  const stem = ofKind(shapes, 'stem').find(
    each =>
      within(each, left, right) &&
      first.y > each.top - 4 &&
      first.y < each.bottom + 4,
  );
  const isOnStem = shape =>
    stem &&
    shape.left - 1 < stem.x &&
    stem.x < shape.right + 1 &&
    shape.bottom > stem.top &&
    shape.top < stem.bottom;
  const beams = ofKind(shapes, 'flag', 'beam')
    .filter(isOnStem)
    .reduce((sum, shape) => sum + (shape.beams ?? 1), 0);
  const isHollow = ofKind(shapes, 'other').some(
    hole => Math.hypot(hole.x - first.x, hole.y - first.y) < 1,
  );
  const ticks = first.ticks ?? (isHollow ? 24 : 12);
  return (ticks / 2 ** beams) * (dots.length > 0 ? 1.5 : 1);
}

/** A 3 covers the bracket that it breaks, or else the beam that it stands over. */
const isInTriplet = ({ left, right }, shapes) =>
  ofKind(shapes, 'triplet').some(three => {
    const span = [
      ...ofKind(shapes, 'beam').filter(
        beam => beam.left < three.x && three.x < beam.right,
      ),
      ...ofKind(shapes, 'bracket').filter(
        arm => Math.max(three.left - arm.right, arm.left - three.right) < 6,
      ),
    ];
    return (
      right > Math.min(...span.map(each => each.left)) &&
      left < Math.max(...span.map(each => each.right))
    );
  });

/**
 * @param {{d: string, strokeWidth?: number, fill?: string}[][]} lines The paths of each.
 * @returns each event's note names, ticks and colours, and the ticks in each bar. Tied notes are one event, and so are rests in a row.
 */
export function readPaths(lines) {
  const read = { events: [], bars: [0] };
  let inForce = new Map();
  for (const shapes of lines.map(shapesIn)) {
    const staves = stavesAmong(shapes);
    const allSigns = ofKind(shapes, 'sign');
    const signatures = staves.map(staff => signatureOn(staff, allSigns));
    const signs = allSigns.filter(sign => !signatures.flat().includes(sign));
    const digits = ofKind(shapes, 'digit').sort((a, b) => a.y - b.y);
    if (digits.length > 0) {
      read.metre = `${digits[0].digit}/${digits[1].digit}`;
    }
    read.clefs = staves.map(({ clef }) => clef.middleLine);
    read.signature = signatures[0].reduce((sum, s) => sum + s.sharps, 0);

    const moments = momentsAmong(shapes);
    moments.forEach((moment, place) => {
      const before = moments[place - 1]?.right ?? 0;
      const next = moments[place + 1]?.left ?? Infinity;
      const isTiedTo = ofKind(shapes, 'tie').some(
        tie => Math.abs(tie.right - moment.left) < 2,
      );
      function nameOf(head) {
        const staff = staffOf(head, staves, ofKind(shapes, 'ledger'));
        const step = staff.stepAt(head.y);
        const stepOf = sign => staff.stepAt(sign.top + sign.drop);
        const line = `${staves.indexOf(staff)} ${step}`;
        const own = signs.find(
          sign =>
            sign.x > before && sign.x < moment.left && stepOf(sign) === step,
        );
        if (own) {
          inForce.set(line, own);
        }
        const ofKey = signatures[staves.indexOf(staff)].find(
          sign => (stepOf(sign) - step) % 7 === 0,
        );
        const { sharps = 0 } = inForce.get(line) ?? ofKey ?? {};
        return LETTERS[step % 7] + SIGNS[sharps + 2] + Math.floor(step / 7);
      }
      const heads = ofKind(moment.shapes, 'head').sort((a, b) => b.y - a.y);
      const notes = heads.map(nameOf);
      const [count, unit] = read.metre?.split('/') ?? [];
      const ticks =
        ticksOf(moment, next, shapes, staves) *
          (isInTriplet(moment, shapes) ? 2 / 3 : 1) || (48 * count) / unit;

      const last = read.events.at(-1);
      if (isTiedTo || (notes.length === 0 && last?.notes.length === 0)) {
        last.ticks += ticks;
      } else {
        read.events.push({ notes, ticks, fills: heads.map(head => head.fill) });
      }
      read.bars[read.bars.length - 1] += ticks;
      if (
        ofKind(shapes, 'bar').some(bar => bar.x > moment.right && bar.x < next)
      ) {
        inForce = new Map();
        read.bars.push(0);
      }
    });
  }
  return { ...read, bars: read.bars.filter(Boolean) };
}
