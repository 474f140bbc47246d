import { AREAS, taskOfPool } from '../catalogue/areas';
import { TRAITS } from '../catalogue/tracks';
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

/** @param {{itemId: string}[]} cells */
const soundsIn = cells => new Set(cells.map(cell => cell.itemId)).size;

/**
 * For each area, how many sounds are open, and how many of those are secure in
 * all their open cells.
 * @param {import('../catalogue/lessons').Lesson[]} cleared
 * @param {Evidence} evidence
 */
export const secureByArea = (cleared, evidence) =>
  Object.fromEntries(
    AREAS.map(area => {
      const cells = cellsOf(
        cleared.filter(lesson => taskOfPool(lesson).area === area),
      );
      const open = soundsIn(cells);
      const insecure = soundsIn(
        cells.filter(cell => !isSecure(evidence, cell)),
      );
      return [area, { open, secure: open - insecure }];
    }),
  );
