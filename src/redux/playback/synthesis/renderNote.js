import { frequencyOf, toSamples } from './loop';
import { organ } from './organ';
import { piano } from './piano';
import { synth } from './synth';

const VOICES = { piano, organ, synth };

/** @typedef {keyof typeof VOICES} Timbre */

export const TIMBRES = /** @type {Timbre[]} */ (Object.keys(VOICES));

/**
 * A smooth rise from 0 to 1: a corner in the envelope would click.
 * @param {number} seconds
 */
function rise(seconds) {
  const length = toSamples(seconds);
  return Array.from(
    { length },
    (_, i) => Math.sin((Math.PI * i) / (2 * length)) ** 2,
  );
}

const ATTACK = rise(0.008);
const RELEASE = rise(0.03);

/**
 * One note as mono PCM at 44.1 kHz, from silence to silence.
 * @param {Timbre} timbre
 * @param {number} midi
 * @param {number} seconds
 */
export function renderNote(timbre, midi, seconds) {
  if (!(midi >= 0 && midi <= 127)) {
    // No loop fits such a pitch, and the search for one would never end.
    throw new RangeError(`Not a MIDI note: ${midi}`);
  }
  const out = new Float32Array(toSamples(seconds));
  VOICES[timbre](out, frequencyOf(midi));
  for (let i = 0; i < ATTACK.length; i++) {
    out[i] *= ATTACK[i];
  }
  const last = out.length - 1;
  for (let i = 0; i < RELEASE.length; i++) {
    out[last - i] *= RELEASE[i];
  }
  return out;
}
