import { HIGHEST_MIDI, spelt } from '../music/notes';
import { QUARTER } from '../music/passage';

const LOWEST_MIDI = 36;

/** @param {import('../catalogue/tunes').Tune} tune */
export const tagOfTune = ({ itemId, direction }) =>
  `tune ${itemId} ${direction}`;

/**
 * A tune moved so that its pair is the interval over a root, or as near by
 * octaves as can be played. Only the pair lights its keys.
 * @param {import('../catalogue/tunes').Tune} tune
 * @param {number} rootMidi
 * @returns {import('../sound/soundSlice').Sound}
 */
export function tuneSound(tune, rootMidi) {
  const { notes, beats, bpm, pair } = tune;
  const first = rootMidi - Math.min(...pair.map(place => Number(notes[place])));
  const pitches = notes.flatMap(note => (note === null ? [] : first + note));
  /** @param {number} excess */
  const octavesOver = excess => 12 * Math.max(0, Math.ceil(excess / 12));
  const shift =
    octavesOver(LOWEST_MIDI - Math.min(...pitches)) -
    octavesOver(Math.max(...pitches) - HIGHEST_MIDI);
  const events = notes.map((note, place) => ({
    notes: note === null ? [] : spelt([first + note + shift], []),
    ticks: QUARTER * beats[place],
  }));
  return {
    tag: tagOfTune(tune),
    passage: { events, bpm },
    lit: notes.map((note, place) =>
      pair.includes(place) ? [first + Number(note)] : [],
    ),
  };
}
