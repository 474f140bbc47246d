import { addKnock } from './knock';
import { SAMPLE_RATE, fillLoop, frequencyOf } from './loop';
import { loudnessGain } from './spectrum';
import { envelopesOf, levelsOf, mixByColumn } from './stringEnvelopes';
import { partialsOf } from './stringPartials';
import { valueAt } from './stringTable';

/** So that rounding cannot take a cycle from a partial that is a true harmonic. */
const NUDGE = 1e-6;

/**
 * Makes a voice of stiff, beating strings that die away in stages.
 * @param {import('./stringTable').StringInstrument} instrument
 * @returns {import('./renderNote').Voice}
 */
export const stringVoice = instrument => (out, midi) => {
  const hz = frequencyOf(midi);
  const periods = Math.ceil((instrument.minLoop * hz) / SAMPLE_RATE);
  const length = Math.round((SAMPLE_RATE * periods) / hz);
  const partials = partialsOf(instrument, midi);
  const envelopes = envelopesOf(instrument, midi);

  const levels = levelsOf(envelopes);
  const gain = loudnessGain(
    partials.map(({ ratio, amplitude, band, side }) => ({
      hz: ratio * hz,
      rms: amplitude * levels[band][side],
    })),
  );

  /** @type {import('./loop').Sine[][][]} */
  const sines = levels.map(() => [[], []]);
  for (const { number, ratio, amplitude, band, side } of partials) {
    const cycles = Math.floor(periods * ratio + NUDGE);
    sines[band][side].push({ number, cycles, amplitude: amplitude * gain });
  }
  const loops = sines.map(band => band.map(side => fillLoop(length, side)));
  mixByColumn(out, loops, envelopes);
  addKnock(out, instrument.knock, valueAt(instrument.knockLevel, midi));
};
