import { idsOfTrack } from '../catalogue/catalogue';
import { TRACKS } from '../catalogue/tracks';
import { cellsOf } from './cells';
import { traceOf } from './memory';

/**
 * For each track, how many sounds are open, and how many of those are secure in
 * all their open cells.
 * @param {import('../catalogue/lessons').Lesson[]} cleared
 * @param {import('./memory').Memory} memory
 */
export function secureByTrack(cleared, memory) {
  const cells = cellsOf(cleared);
  const opened = new Set(cells.map(cell => cell.itemId));
  const insecure = new Set(
    cells
      .filter(cell => !traceOf(memory, cell).isSecure)
      .map(cell => cell.itemId),
  );
  return Object.fromEntries(
    TRACKS.map(track => {
      const open = idsOfTrack(track).filter(id => opened.has(id));
      const secure = open.filter(id => !insecure.has(id));
      return [track, { open: open.length, secure: secure.length }];
    }),
  );
}
