import { frequencyOf } from './loop';
import { TOP_HZ, lowCut } from './spectrum';
import { quirk, valueAt } from './stringTable';

const LOW_CUT_HZ = 200;
const QUIRK_DB = 3;
/** 66 dB under the strongest. */
const FAINTEST = 0.0005;
/** Clear of the traits that vary the amplitudes. */
const SIDE_TRAITS = 200;

/**
 * A string's partials, from the fundamental up. Each is in one of three bands,
 * which die away differently, and swells on one side of the beat.
 * @param {import('./stringTable').StringInstrument} instrument
 * @param {number} midi
 */
export function partialsOf(instrument, midi) {
  const { mostPartials, strike, comb, order } = instrument;
  const [stiffness, tilt, corner, lowEdge, highEdge] = [
    instrument.stiffness,
    instrument.tilt,
    instrument.corner,
    instrument.lowEdge,
    instrument.highEdge,
  ].map(value => valueAt(value, midi));
  const fundamental = frequencyOf(midi);

  const partials = [];
  for (let number = 1; number <= mostPartials; number++) {
    const ratio =
      number * Math.sqrt((1 + stiffness * number ** 2) / (1 + stiffness));
    const hz = ratio * fundamental;
    if (hz > TOP_HZ) {
      break;
    }
    const struck =
      comb + (1 - comb) * Math.abs(Math.sin(Math.PI * number * strike));
    const rolledOff = number ** tilt * Math.hypot(1, (hz / corner) ** order);
    const quirkDb = number > 1 ? QUIRK_DB * quirk(midi, number) : 0;
    partials.push({
      number,
      ratio,
      amplitude:
        (struck * lowCut(hz, LOW_CUT_HZ) * 10 ** (quirkDb / 20)) / rolledOff,
      band: number === 1 || hz < lowEdge ? 0 : hz < highEdge ? 1 : 2,
      side: quirk(midi, number + SIDE_TRAITS) < 0 ? 0 : 1,
    });
  }
  const strongest = Math.max(...partials.map(({ amplitude }) => amplitude));
  return partials.filter(({ amplitude }) => amplitude >= strongest * FAINTEST);
}
