import { TRACK_MODES, getItem, peersOf } from '../catalogue/catalogue';
import { rootsFor } from './roots';

/** @typedef {import('../exercises/notes').Prompt} Prompt */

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
      rootsFor(peersOf(pair.itemId, itemIds), pair.mode, roots).filter(
        root => root !== last?.rootMidi,
      ),
    );
    prompts.push({ ...pair, rootMidi });
  }
  return prompts;
}
