import { idsOfTrack } from '../catalogue/catalogue';
import { TRACKS, TRAITS } from '../catalogue/tracks';
import { cellsOf } from './cells';
import { traceOf } from './memory';
import { isWeak, recentAccuracyOf } from './weakSpots';

/** @typedef {Pick<import('./tally').Progress, 'memory' | 'tallies'>} Evidence */

/**
 * Secure in the memory, and not of a sound that its last answers show as weak.
 * @param {Evidence} evidence
 * @param {import('./memory').Cell} cell
 */
export function isSecure({ memory, tallies }, cell) {
  const tally = tallies[cell.exercise]?.[cell.itemId];
  return (
    traceOf(memory, cell).isSecure &&
    tally !== undefined &&
    !isWeak({ accuracy: recentAccuracyOf(tally) })
  );
}

/**
 * Whether any of some sounds is secure in any direction.
 * @param {Evidence} evidence
 * @param {import('./practised').Practised[]} sounds
 */
export const isAnySecure = (evidence, sounds) =>
  sounds.some(({ track, exercise, itemId }) =>
    TRAITS[track].modes.some(mode =>
      isSecure(evidence, { exercise, itemId, mode }),
    ),
  );

/**
 * For each track, how many sounds are open, and how many of those are secure in
 * all their open cells.
 * @param {import('../catalogue/lessons').Lesson[]} cleared
 * @param {Evidence} evidence
 */
export function secureByTrack(cleared, evidence) {
  const cells = cellsOf(cleared);
  const opened = new Set(cells.map(cell => cell.itemId));
  const insecure = new Set(
    cells.filter(cell => !isSecure(evidence, cell)).map(cell => cell.itemId),
  );
  return Object.fromEntries(
    TRACKS.map(track => {
      const open = idsOfTrack(track).filter(id => opened.has(id));
      const secure = open.filter(id => !insecure.has(id));
      return [track, { open: open.length, secure: secure.length }];
    }),
  );
}
