import { degreeAt } from '../../catalogue/catalogue';
import { degreeEvent } from '../../music/keys';
import {
  METRES,
  OWN_PACE_BPM,
  QUARTER,
  restOf,
  unhurried,
} from '../../music/passage';

/** @typedef {import('../../catalogue/songbook').Song} Song */

/**
 * A whole tune, in a key of its own quality.
 * @param {Song} song
 * @param {import('../../music/keys').Key} key
 * @param {number} tempoBpm The learner's setting.
 * @returns {import('../../music/passage').Passage}
 */
export function songPassage({ phrases, metre, pickup, bpm }, key, tempoBpm) {
  const events = phrases.flatMap(({ notes, ticks }) =>
    notes.map((height, place) =>
      height === null
        ? restOf(ticks[place])
        : degreeEvent(
            key,
            { degree: degreeAt(height).formula, height },
            ticks[place],
          ),
    ),
  );
  const ownBpm = (bpm * METRES[metre].beat) / QUARTER;
  return {
    events,
    bpm: unhurried(events, (ownBpm * tempoBpm) / OWN_PACE_BPM),
    key,
    metre,
    pickup,
  };
}

/**
 * One phrase of a tune's passage. The second often starts within a bar.
 * @param {import('../../music/passage').Passage} whole
 * @param {Song} song
 * @param {number} phrase
 */
export function phraseIn(whole, { metre, pickup, phrases }, phrase) {
  const { bar } = METRES[metre];
  const before = phrases.slice(0, phrase).flatMap(({ ticks }) => ticks);
  const start = before.reduce((sum, ticks) => sum + ticks, 0);
  return {
    ...whole,
    events: whole.events
      .slice(before.length)
      .slice(0, phrases[phrase].ticks.length),
    pickup: (((pickup - start) % bar) + bar) % bar,
  };
}
