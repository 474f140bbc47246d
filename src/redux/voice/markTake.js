import { countPitched } from './measures';
import { markMelody } from './melody';
import { markOneNote } from './oneNote';
import { STEP_COST, findSteps } from './steps';
import { framesIn } from './tracker';

/** @import { Aim, Take, Verdict } from './shapes' */

export { heldPitchIn } from './oneNote';

/** A quiet room gives a stray frame now and then. */
const MOST_STRAY_FRAMES = framesIn(0.4);

/**
 * @param {Aim} aim
 * @param {Take} take
 * @returns {Verdict}
 */
export function markTake(aim, { frames, hum }) {
  const isOneNote = aim.notes.length === 1;
  const found = findSteps(frames, STEP_COST[isOneNote ? 'held' : 'melody']);
  if (found.length === 0) {
    const isNoisy = hum || countPitched(frames) > MOST_STRAY_FRAMES;
    return { kind: isNoisy ? 'noise' : 'silence', notes: [], steps: [] };
  }
  return {
    ...(isOneNote
      ? markOneNote(aim, found, frames)
      : markMelody(aim.notes, found, frames)),
    steps: found.map(({ pitch, from, to }) => ({ pitch, from, to })),
  };
}
