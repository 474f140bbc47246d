import { getItem, spanOf } from '../catalogue/catalogue';

/** @typedef {import('../playback/notes').Prompt} Prompt */

const HIGHEST_MIDI = 84;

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
    modes.map(mode => ({ itemId, mode })),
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
    const highestRoot = Math.min(
      roots.max,
      HIGHEST_MIDI - spanOf(getItem(pair.itemId)),
    );
    const rootMidi = pick(
      Array.from(
        { length: highestRoot - roots.min + 1 },
        (_, step) => roots.min + step,
      ).filter(root => root !== last?.rootMidi),
    );
    prompts.push({ ...pair, rootMidi });
  }
  return prompts;
}
