/** Tells the signs of a drawn staff apart by their outlines alone. A staff space is 10. */

/** Bravura's outer outlines: the points that each passes through, its width and its height. */
const GLYPHS = [
  [27, 27.1, 71, { kind: 'clef', middleLine: 'B4' }],
  [15, 21.7, 36.3, { kind: 'clef', middleLine: 'D3' }],
  [9, 6.5, 20.2, { kind: 'clef' }],
  [33, 17.4, 20.2, { kind: 'digit', digit: 4 }],
  [42, 15.4, 20.2, { kind: 'digit', digit: 3 }],
  [27, 16.4, 20.7, { kind: 'digit', digit: 2 }],
  [21, 15.9, 20.2, { kind: 'digit', digit: 6 }],
  [9, 16, 21, { kind: 'digit', digit: 8 }],
  // A sign's line is this far below its top.
  [29, 16.6, 24.8, { kind: 'sign', sharps: -2, drop: 17.7 }],
  [14, 9.1, 24.8, { kind: 'sign', sharps: -1, drop: 17.7 }],
  [21, 6.8, 27.3, { kind: 'sign', sharps: 0, drop: 13.8 }],
  [60, 10.1, 28.3, { kind: 'sign', sharps: 1, drop: 14.2 }],
  [36, 10, 10.2, { kind: 'sign', sharps: 2, drop: 5.1 }],
  [5, 17.1, 10.2, { kind: 'head', ticks: 48 }],
  [5, 12, 10.2, { kind: 'head' }],
  [9, 11.4, 5.8, { kind: 'rest' }],
  [37, 10.9, 30.3, { kind: 'rest', ticks: 12 }],
  [18, 10, 17.1, { kind: 'rest', ticks: 6 }],
  [29, 12.9, 27.4, { kind: 'rest', ticks: 3 }],
  [12, 12.4, 33.3, { kind: 'flag', beams: 1 }],
  [13, 10.7, 33.1, { kind: 'flag', beams: 1 }],
  [15, 11.5, 33.2, { kind: 'flag', beams: 2 }],
  [20, 11.3, 33, { kind: 'flag', beams: 2 }],
  [42, 9.2, 12.1, { kind: 'triplet' }],
];

const near = (a, b) => Math.abs(a - b) < 0.35;

function outlineOf(path) {
  const points = path
    .split(/[A-Z]/)
    .filter(Boolean)
    .map(step => step.trim().split(' ').slice(-2).map(Number));
  const [xs, ys] = [0, 1].map(axis => points.map(point => point[axis]));
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  const [x, y] = [(left + right) / 2, (top + bottom) / 2];
  const [width, height] = [right - left, bottom - top];
  return { points, left, right, top, bottom, x, y, width, height };
}

function strokedKind({ points, width, height }) {
  if (points.length > 2) {
    return 'brace';
  }
  return height > 0 ? 'stem' : width > 50 ? 'line' : 'ledger';
}

function filledKind(path, { points, width, height }) {
  if (path.includes('A')) {
    return 'dot';
  }
  if (points.length === 3) {
    return 'tie';
  }
  if (points.length !== 4 || path.includes('C')) {
    return 'other';
  }
  if (height >= 40 && width <= 3) {
    return 'bar';
  }
  return Math.min(width, height) < 2 ? 'bracket' : 'beam';
}

/** @param {{d: string, strokeWidth?: number, fill?: string}[]} paths Of one line. */
export const shapesIn = paths =>
  paths.flatMap(({ d, strokeWidth, fill }) =>
    d
      .split('M')
      .slice(1)
      .map(path => {
        const outline = outlineOf(path);
        const glyph = GLYPHS.find(
          ([points, width, height]) =>
            points === outline.points.length &&
            near(width, outline.width) &&
            near(height, outline.height),
        );
        const kind = strokeWidth
          ? strokedKind(outline)
          : filledKind(path, outline);
        return Object.assign(outline, glyph?.[3] ?? { kind }, { fill });
      }),
  );

const SOLID = ['clef', 'digit', 'sign', 'head', 'rest', 'flag', 'dot', 'bar'];

/** What may share some room: the heads of a second, a note and its flag, and the like. */
function mayTouch(a, b) {
  const kinds = [a.kind, b.kind].sort().join();
  const across = Math.min(a.right, b.right) - Math.max(a.left, b.left);
  const down = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
  return (
    across <= 0 ||
    // The tails of two signs a seventh apart pass each other.
    down < 2 ||
    (['head,head', 'flag,head'].includes(kinds) && across < 2)
  );
}

/** All that collides or is cut off, on a line of some size. */
export function faultsAmong(shapes, { width, height }) {
  const solid = shapes.filter(shape => SOLID.includes(shape.kind));
  const cutOff = shapes.filter(
    ({ left, right, top, bottom }) =>
      left < 0 || top < 0 || right > width + 0.1 || bottom > height,
  );
  return [
    ...cutOff.map(({ kind, x }) => `${kind} is cut off at ${x}`),
    ...solid.flatMap((a, place) =>
      solid
        .slice(place + 1)
        .filter(b => !mayTouch(a, b))
        .map(b => `${a.kind} meets ${b.kind} at ${a.x}`),
    ),
  ];
}
