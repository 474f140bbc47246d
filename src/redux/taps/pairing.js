import { allowedBeats, slackAt } from './timing';

/** @import { Pair, Pairing, Rhythm } from './shapes' */

// Costs are in units of one unpaired note or tap.
const MOST_GAP_COST = 2.5;
const SPEED_STEP_COST = 0.1;

/** Of notes, and of taps, between two pairs. */
const MOST_SKIPPED = 4;

/**
 * The cheapest run of pairs up to its last.
 * @typedef {{note: number, tap: number, cost: number, previous?: Chain}} Chain
 */

/**
 * The cheapest pairing at one beat length, if it costs less than `ceiling`.
 * @param {number[]} onsets
 * @param {number[]} taps
 * @param {number} beatMs
 * @param {number} ceiling
 */
function cheapestAt(onsets, taps, beatMs, ceiling) {
  const slack = slackAt(beatMs);
  /** By note and tap, the chains that could still come in under the ceiling. */
  const chains = onsets.map(() => /** @type {Chain[]} */ ([]));

  /** @type {(note: number, tap: number, limit: number) => Chain} */
  function chainTo(note, tap, limit) {
    let cost = Math.min(note + tap, limit);
    let previous;
    const firstNote = Math.max(0, note - 1 - MOST_SKIPPED);
    const firstTap = Math.max(0, tap - 1 - MOST_SKIPPED);
    for (let fromNote = note - 1; fromNote >= firstNote; fromNote--) {
      const row = chains[fromNote];
      const dueFrom = taps[tap] - (onsets[note] - onsets[fromNote]) * beatMs;
      for (let fromTap = tap - 1; fromTap >= firstTap; fromTap--) {
        const from = row[fromTap];
        const skipped = note - fromNote - 1 + (tap - fromTap - 1);
        if (from && from.cost + skipped < cost) {
          const error = (dueFrom - taps[fromTap]) / slack;
          const total =
            from.cost + skipped + Math.min(error * error, MOST_GAP_COST);
          if (total < cost) {
            cost = total;
            previous = from;
          }
        }
      }
    }
    return { note, tap, cost, previous };
  }

  let best;
  for (let note = 0; note < onsets.length; note++) {
    for (let tap = 0; tap < taps.length; tap++) {
      const notesLeft = onsets.length - 1 - note;
      const tapsLeft = taps.length - 1 - tap;
      // Whatever one side has more of, before this pair or after it, must go unpaired.
      const limit = ceiling - Math.abs(notesLeft - tapsLeft);
      if (Math.abs(note - tap) >= limit) {
        continue;
      }
      const chain = chainTo(note, tap, limit);
      if (chain.cost >= limit) {
        continue;
      }
      chains[note][tap] = chain;
      const cost = chain.cost + notesLeft + tapsLeft;
      if (cost < (best?.cost ?? ceiling)) {
        best = { chain, cost };
      }
    }
  }
  return best;
}

/** @type {(chain: Chain | undefined, onsets: number[], taps: number[]) => Pair[]} */
function pairsOf(chain, onsets, taps) {
  if (!chain) {
    return [];
  }
  const { note, tap, previous } = chain;
  return [
    ...pairsOf(previous, onsets, taps),
    { note, tap, onset: onsets[note], ms: taps[tap] },
  ];
}

/**
 * Pairs notes with taps, in order, at whichever allowed beat length fits best.
 * @param {Rhythm} rhythm
 * @param {number[]} taps At least one.
 * @returns {Pairing}
 */
export function pairTaps({ onsets, beatMs: givenMs }, taps) {
  // The likeliest speed goes first, since its cost rules out most of the others' work.
  const speeds = allowedBeats(givenMs).sort((a, b) => a.steps - b.steps);
  let least = Infinity;
  /** @type {Pairing} */
  let pairing = { pairs: [], beatMs: givenMs };
  for (const { beatMs, steps } of speeds) {
    const speedCost = SPEED_STEP_COST * steps;
    const found = cheapestAt(onsets, taps, beatMs, least - speedCost);
    if (found) {
      least = found.cost + speedCost;
      pairing = { pairs: pairsOf(found.chain, onsets, taps), beatMs };
    }
  }
  return pairing;
}
