import { MIDDLE_LINES } from '../../../redux/music/notation/clefs';
import { BEAM_RISE, BRACE, HALF_STAFF, headWidthOf } from './extents';
import { Pen, styleOf } from './pen';

/** The one file that calls VexFlow. It is handed the library, which loads late. */

/** @typedef {typeof import('vexflow/bravura')} VexFlow */
/** @typedef {import('vexflow/bravura').RenderContext} Context */
/** @typedef {import('vexflow/bravura').Stave} Stave */
/** @typedef {import('vexflow/bravura').StaveNote} StaveNote */
/** @typedef {import('../../../redux/music/notation/score').Column} Column */
/** @typedef {import('./layout').Layout} Layout */
/** @typedef {import('./layout').Line} Line */

/** From seven flats to seven sharps. */
const SIGNATURES = 'Cb Gb Db Ab Eb Bb F C G D A E B F# C#'.split(' ');
/** From two flats to two sharps. */
const ACCIDENTALS = ['bb', 'b', 'n', '#', '##'];
const ONE_LINE = [0, 1, 2, 3, 4].map(line => ({ visible: line === 2 }));
const LEDGER_LINE = { strokeStyle: 'ink', lineWidth: 1.4 };
const WHOLE_REST_POSITION = 2;

/**
 * Heads are placed as if in the treble clef, since only their lines matter.
 * @param {number} position
 */
function keyAt(position) {
  const step = MIDDLE_LINES.treble + position;
  return `${'cdefgab'[step % 7]}/${Math.floor(step / 7)}`;
}

/**
 * @param {VexFlow} vex
 * @param {Layout} layout
 * @param {Line} line
 */
function stavesOf({ Barline, Stave }, { score, width, lines }, line) {
  const left = score.clefs.length > 1 ? BRACE : 0;
  const staves = score.clefs.map((clef, staff) => {
    const stave = new Stave(
      left,
      line.middles[staff] - HALF_STAFF,
      width - left,
      { space_above_staff_ln: 0 },
    )
      .setBegBarType(Barline.type.NONE)
      .setEndBarType(Barline.type.NONE)
      .addClef(clef);
    if (clef === 'percussion') {
      stave.setConfigForLines(ONE_LINE);
    } else {
      stave.addKeySignature(SIGNATURES[score.signature + 7]);
    }
    return score.metre && line === lines[0]
      ? stave.addTimeSignature(score.metre)
      : stave;
  });
  Stave.formatBegModifiers(staves);
  return staves;
}

/**
 * @param {Context} context
 * @param {Layout} layout
 * @param {Line} line
 */
function drawBarLines(context, { score, width, lines }, line) {
  const { middles, places, barLines } = line;
  const top = middles[0] - HALF_STAFF;
  const height = middles[middles.length - 1] + HALF_STAFF - top;
  /** @type {(x: number, thickness?: number) => unknown} */
  const rule = (x, thickness = 1) =>
    context.fillRect(x, top, thickness, height);

  if (middles.length > 1) {
    rule(BRACE);
  }
  barLines.forEach(x => rule(x));
  const { column: last } = places[places.length - 1];
  const next = lines[lines.indexOf(line) + 1]?.places[0].column;
  if (score.metre && !next) {
    rule(width - 7);
    rule(width - 3, 3);
  } else if (score.metre && next.bar !== last.bar) {
    rule(width - 1);
  }
}

/**
 * @param {VexFlow} vex
 * @param {Column} column
 * @param {number} staff
 * @param {boolean} hasOneLine
 */
function noteOf({ Accidental, Dot, StaveNote }, column, staff, hasOneLine) {
  const { event, value, chords } = column;
  const { heads, isStemUp } = chords[staff];
  const isRest = heads.length === 0;
  const hangs = value.division === 1 && !hasOneLine;
  const note = new StaveNote({
    keys: isRest
      ? [keyAt(hangs ? WHOLE_REST_POSITION : 0)]
      : heads.map(head => keyAt(head.position)),
    duration: `${value.division}${isRest ? 'r' : ''}`,
    dots: value.isDotted ? 1 : 0,
    stem_direction: isStemUp ? 1 : -1,
  });
  if (value.isDotted) {
    Dot.buildAndAttach([note], { all: true });
  }
  note.setStyle(styleOf(event));
  note.setLedgerLineStyle(LEDGER_LINE);
  heads.forEach((head, place) => {
    note.setKeyStyle(place, styleOf(event, head.note));
    if (head.accidental !== undefined) {
      note.addModifier(new Accidental(ACCIDENTALS[head.accidental + 2]), place);
    }
  });
  return note;
}

/**
 * A tie that crosses to another line lacks one end on each.
 * @param {VexFlow} vex
 * @param {Column[]} columns Of the whole score.
 * @param {Map<Column, StaveNote>} notes Of one line.
 */
const tiesOf = ({ StaveTie }, columns, notes) =>
  columns.slice(1).flatMap((column, place) => {
    const before = columns[place];
    const [first, last] = [notes.get(before), notes.get(column)];
    const note = first ?? last;
    if (before.event !== column.event || !note || note.isRest()) {
      return [];
    }
    const all = note.getKeys().map((_, index) => index);
    return new StaveTie({
      first_note: first,
      last_note: last,
      first_indices: all,
      last_indices: all,
    }).setStyle(styleOf(column.event));
  });

/**
 * The notes of one staff, and what joins them, in the order to draw them.
 * @param {VexFlow} vex
 * @param {Layout} layout
 * @param {Line} line
 * @param {Stave} stave
 * @param {number} staff
 */
function musicOn(vex, { score }, { places }, stave, staff) {
  const hasOneLine = score.clefs[staff] === 'percussion';
  const notes = new Map(
    places.map(({ column }) => [
      column,
      noteOf(vex, column, staff, hasOneLine),
    ]),
  );
  /** @param {Column[][]} groups */
  const onThisLine = groups =>
    groups
      .map(group => group.flatMap(column => notes.get(column) ?? []))
      .filter(group => group.length > 1);

  const beams = onThisLine(score.beams).map(group => new vex.Beam(group));
  [...notes.values()].forEach((note, place) => {
    const { column, x } = places[place];
    note.setStave(stave).addToModifierContext(new vex.ModifierContext());
    const moment = new vex.TickContext().addTickable(note).preFormat();
    moment.setX(x - headWidthOf(column) / 2 - note.getAbsoluteX());
  });
  for (const { notes: group, render_options: options } of beams) {
    const run = group[group.length - 1].getStemX() - group[0].getStemX();
    options.max_slope = Math.min(options.max_slope, BEAM_RISE / run);
    options.min_slope = -options.max_slope;
  }
  const triplets = onThisLine(score.triplets).map(
    group => new vex.Tuplet(group, { num_notes: 3 }),
  );
  return [
    ...notes.values(),
    ...beams,
    ...triplets,
    ...tiesOf(vex, score.columns, notes),
  ];
}

/**
 * The paths of each line of a layout.
 * @param {VexFlow} vex
 * @param {Layout} layout
 * @returns {import('./pen').Ink[][]}
 */
export const engrave = (vex, layout) =>
  layout.lines.map(line => {
    const pen = new Pen();
    // It lacks only the methods for text and shadows, and none is drawn.
    const context = /** @type {Context} */ (/** @type {unknown} */ (pen));
    const staves = stavesOf(vex, layout, line);
    if (!layout.isBare) {
      staves.forEach(stave => stave.setContext(context).draw());
      drawBarLines(context, layout, line);
    }
    if (staves.length > 1) {
      new vex.StaveConnector(staves[0], staves[1])
        .setType('brace')
        .setContext(context)
        .draw();
    }
    staves
      .flatMap((stave, staff) => musicOn(vex, layout, line, stave, staff))
      .forEach(each => each.setContext(context).draw());
    return [...pen.inks.values()];
  });
