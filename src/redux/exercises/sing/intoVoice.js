import { drawOne } from '../../base/random';
import {
  TONICS,
  degreeEvent,
  keyOn,
  leadsInto,
  signatureOf,
} from '../../music/keys';
import { pitchClassOf } from '../../music/notes';
import { notesIn } from '../../music/passage';
import { VOICE_CENTRES } from '../../settings/settingsSlice';
import { keyOf } from '../keyFrame';

/** @typedef {import('../../music/passage').Passage} Passage */

/** What is to be sung centres within this many semitones of the voice's middle. */
const LEEWAY = 3;
/** In the signature of a key that is read at sight. */
const MOST_SIGNS = 3;

/**
 * The notes that something can stand on and still lie well for a voice.
 * @param {number[]} heights Of its notes, above that one.
 * @param {import('../shapes').Settings} settings
 */
export function rootsInVoice(heights, { voice }) {
  const middle = (Math.min(...heights) + Math.max(...heights)) / 2;
  const ideal = VOICE_CENTRES[voice ?? 'high'] - middle;
  const lowest = Math.ceil(ideal - LEEWAY);
  const length = Math.floor(ideal + LEEWAY) - lowest + 1;
  return Array.from({ length }, (_, i) => lowest + i);
}

/**
 * @param {Passage} passage
 * @param {import('../../music/keys').Key} key
 * @returns {Passage}
 */
const inKeyOf = (passage, key) => ({
  ...passage,
  key,
  events: passage.events.map(event =>
    event.degree
      ? degreeEvent(
          key,
          {
            degree: event.degree,
            height: event.notes[0].midi - keyOf({ passage }).tonic.midi,
          },
          event.ticks,
        )
      : event,
  ),
});

/**
 * Moves a question in a key to where the learner can sing it. It keeps its key
 * if another octave will do. The chords that set the key stay in the middle.
 * @param {import('../shapes').Question} question
 * @param {import('../shapes').Context} context
 * @returns {import('../shapes').Question}
 */
export function intoVoice(question, { settings, previous, random }) {
  const { passage, source, lead, input } = question;
  const { tonic, quality } = keyOf(question);
  const heights = notesIn(passage).map(({ midi }) => midi - tonic.midi);
  const tonics = rootsInVoice(heights, settings).filter(
    midi =>
      !input.isRead ||
      Math.abs(signatureOf(keyOn(midi, quality))) <= MOST_SIGNS,
  );
  const kept = tonics.find(midi => pitchClassOf(midi - tonic.midi) === 0);
  /** @param {number} midi */
  const isNew = midi =>
    !previous || pitchClassOf(midi - previous.rootMidi) !== 0;
  const key = keyOn(kept ?? drawOne(tonics.filter(isNew), random), quality);
  const rootMidi = TONICS[pitchClassOf(key.tonic.midi - TONICS[0])];
  const leadKey = keyOn(rootMidi, quality);
  return {
    ...question,
    rootMidi,
    lead: kept ? lead : { key: leadKey, ...leadsInto(leadKey), age: 0 },
    passage: inKeyOf(passage, key),
    ...(source && { source: { ...source, whole: inKeyOf(source.whole, key) } }),
  };
}
