import { TRACK_MODES, getItem, spanOf } from '../catalogue/catalogue';

/** @typedef {import('../playback/notes').Prompt} Prompt */

const HIGHEST_MIDI = 84;
/** A progression's bass goes a fifth below its tonic, and must stay at G2 or above. */
const LOWEST_TONIC = 50;

/**
 * The roots of a range from which an item can be played.
 * @param {import('../catalogue/catalogue').Item} item
 * @param {{min: number, max: number}} range
 */
function rootsFor(item, { min, max }) {
  const highest = Math.min(max, HIGHEST_MIDI - spanOf(item));
  return Array.from({ length: highest - min + 1 }, (_, step) => min + step).map(
    root => (item.voicings && root < LOWEST_TONIC ? root + 12 : root),
  );
}

/**
 * Draws every round of a session. Each is drawn afresh, since a shuffled bag
 * can be counted.
 * @param {Pick<import('./session').Setup, 'itemIds' | 'modes' | 'roundsPlanned'>} setup
 * @param {{min: number, max: number}} roots
 * @param {() => number} random From 0 up to, but not including, 1.
 */
export function drawPrompts({ itemIds, modes, roundsPlanned }, roots, random) {
  /** @type {<T>(choices: T[]) => T} */
  const pick = choices => choices[Math.floor(random() * choices.length)];
  const pairs = itemIds.flatMap(itemId =>
    modes
      .filter(mode => TRACK_MODES[getItem(itemId).track].includes(mode))
      .map(mode => ({ itemId, mode })),
  );
  // Two pairs that never repeated would alternate, and need no listening.
  const mayRepeat = pairs.length <= 2;

  /** @type {Prompt[]} */
  const prompts = [];
  while (prompts.length < roundsPlanned) {
    const last = prompts.at(-1);
    const pair = pick(
      pairs.filter(
        ({ itemId, mode }) =>
          mayRepeat || itemId !== last?.itemId || mode !== last.mode,
      ),
    );
    const rootMidi = pick(
      rootsFor(getItem(pair.itemId), roots).filter(
        root => root !== last?.rootMidi,
      ),
    );
    prompts.push({ ...pair, rootMidi });
  }
  return prompts;
}
