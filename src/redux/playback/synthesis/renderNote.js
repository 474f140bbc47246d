import { toSamples } from './loop';
import { organ } from './organ';
import { stringVoice } from './stringVoice';
import { GUITAR, PIANO } from './stringTable';
import { synth } from './synth';

/** @typedef {(out: Float32Array, midi: number) => void} Voice Fills `out` with a note. */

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

const INSTRUMENTS = {
  piano: { voice: stringVoice(PIANO), attack: rise(0.004) },
  guitar: { voice: stringVoice(GUITAR), attack: rise(0.005) },
  organ: { voice: organ, attack: rise(0.008) },
  synth: { voice: synth, attack: rise(0.008) },
};
const RELEASE = rise(0.03);

/** @typedef {keyof typeof INSTRUMENTS} Timbre */

export const TIMBRES = /** @type {Timbre[]} */ (Object.keys(INSTRUMENTS));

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
  const { voice, attack } = INSTRUMENTS[timbre];
  voice(out, midi);
  for (let i = 0; i < attack.length; i++) {
    out[i] *= attack[i];
  }
  const last = out.length - 1;
  for (let i = 0; i < RELEASE.length; i++) {
    out[last - i] *= RELEASE[i];
  }
  return out;
}
