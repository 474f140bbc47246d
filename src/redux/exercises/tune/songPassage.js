import { degreeAt } from '../../catalogue/catalogue';
import { degreeEvent } from '../../music/keys';
import { METRES, QUARTER, restOf } from '../../music/passage';

/** @typedef {import('../../catalogue/songbook').Song} Song */

/** The tempo setting at which a tune has its own pace. */
const OWN_PACE_BPM = 100;
const MOST_NOTES_A_MINUTE = 240;

/**
 * One pace for both phrases, slowed until its shortest note can be followed.
 * @param {Song} song
 * @param {number} tempoBpm
 */
function paceOf({ metre, bpm, phrases }, tempoBpm) {
  const shortest = Math.min(
    ...phrases.flatMap(({ notes, ticks }) =>
      ticks.filter((_, place) => notes[place] !== null),
    ),
  );
  const ticksAMinute = Math.min(
    (METRES[metre].beat * bpm * tempoBpm) / OWN_PACE_BPM,
    shortest * MOST_NOTES_A_MINUTE,
  );
  return ticksAMinute / QUARTER;
}

/**
 * A whole tune, in a key of its own quality.
 * @param {Song} song
 * @param {import('../../music/keys').Key} key
 * @param {number} tempoBpm The learner's setting.
 * @returns {import('../../music/passage').Passage}
 */
export const songPassage = (song, key, tempoBpm) => ({
  events: song.phrases.flatMap(({ notes, ticks }) =>
    notes.map((height, place) =>
      height === null
        ? restOf(ticks[place])
        : degreeEvent(
            key,
            { degree: degreeAt(height).formula, height },
            ticks[place],
          ),
    ),
  ),
  bpm: paceOf(song, tempoBpm),
  key,
  metre: song.metre,
  pickup: song.pickup,
});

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
