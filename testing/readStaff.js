import { Note } from 'tonal';
import { scoreOf } from '../src/redux/music/notation/score';
import { engrave } from '../src/screens/shared/staff/engrave';
import { layOut } from '../src/screens/shared/staff/layout';
import { loadVexFlow } from '../src/screens/shared/staff/vexflow';
import { readPaths } from './readPaths.mjs';
import { faultsAmong, shapesIn } from './staffShapes.mjs';

/** Inside a card, on the smallest phone. */
const NARROWEST = 254;

/** Draws a passage at some width in dp, and gives what `readPaths` finds, its faults and its size. */
export function readStaff(passage, width = NARROWEST) {
  const layout = layOut(scoreOf(passage), { width });
  const lines = engrave(loadVexFlow(), layout);
  return {
    ...readPaths(lines),
    lines: lines.length,
    staffSpace: 10 * layout.scale,
    faults: lines.flatMap((paths, place) =>
      faultsAmong(shapesIn(paths), {
        width: layout.width,
        height: layout.lines[place].height,
      }),
    ),
  };
}

/**
 * Every way in which a passage's staff fails it: by another pitch, spelling, length,
 * metre or first bar, by a collision, by being cut off, or by being too small.
 */
export function misreadingsOf(passage, width) {
  const { metre, pickup, isUnpitched } = passage;
  const read = readStaff(passage, width);
  const inWords = (notes, ticks) =>
    `${isUnpitched ? notes.length : notes.join('+')}${metre || isUnpitched ? `:${ticks}` : ''}`;
  const meant = [];
  for (const { notes, ticks } of passage.events) {
    if (notes.length === 0 && meant.at(-1)?.notes.length === 0) {
      meant.at(-1).ticks += ticks;
    } else {
      meant.push({ notes: notes.map(n => `${n.midi}/${n.fifths}`), ticks });
    }
  }
  const written = meant.map(e => inWords(e.notes, e.ticks)).join(' ');
  const seen = read.events
    .map(({ notes, ticks }) =>
      inWords(
        notes.map(name => `${Note.midi(name)}/${Note.get(name).coord[0]}`),
        ticks,
      ),
    )
    .join(' ');
  const [count, unit] = metre?.split('/') ?? [];
  const wrongBar = read.bars
    .slice(0, -1)
    .some(
      (ticks, bar) => ticks !== ((bar === 0 && pickup) || (48 * count) / unit),
    );
  return [
    ...read.faults,
    seen !== written && `${written} reads as ${seen}`,
    read.metre !== metre && `${metre} reads as ${read.metre}`,
    (wrongBar || read.bars.at(-1) > (48 * count) / unit) &&
      `bars of ${read.bars}`,
    read.staffSpace < 5.999 && `a staff space of ${read.staffSpace} dp`,
  ].filter(Boolean);
}
