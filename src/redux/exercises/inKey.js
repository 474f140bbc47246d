import { getItem, traitsOf } from '../catalogue/catalogue';
import { drawOne } from '../base/random';
import { chordStep, chordSteps, chordStepsLike } from './chordSteps';
import { DEGREE_RANGE, degreeStep, degreesLike, placesOf } from './degreeSteps';
import { frameInKey } from './key';
import { voiceNear } from '../music/voicing/voicer';

/** @typedef {import('./exercises').Question} Question */
/** @typedef {import('../playback/steps').Step} Step */
/** @typedef {ReturnType<typeof frameInKey> & {range: number[]}} Frame */

const BEATS_A_NOTE = 2;

/**
 * @param {string} itemId
 * @param {Pick<Question, 'key'>} frame
 */
function phrasesOf(itemId, { key }) {
  const { forms, closes } = getItem(itemId);
  return (forms?.[key?.quality ?? 'major'] ?? []).map(form => ({
    numerals: form.split(' '),
    closes,
  }));
}

/**
 * @param {string} itemId
 * @param {Pick<Question, 'rootMidi' | 'beat'>} frame
 * @param {number[]} near
 */
export function numeralNear(itemId, { rootMidi, beat }, near) {
  const { abbrev } = getItem(itemId);
  return chordStep(abbrev, voiceNear(abbrev, rootMidi, near), beat);
}

/**
 * How each form is played when it is asked, and in place of what was asked.
 * @type {Record<string, {
 *   asked: (itemId: string, frame: Frame, context: import('./exercises').Context) => Step[],
 *   instead: (itemId: string, question: Question) => Step[],
 * }>}
 */
const FORMS = {
  degree: {
    asked(itemId, { rootMidi, beat, range }, { random }) {
      const place = drawOne(placesOf(itemId, range), random);
      return [degreeStep(itemId, rootMidi + place, BEATS_A_NOTE * beat)];
    },
    instead: (itemId, question) => degreesLike([itemId], question),
  },
  numeral: {
    asked: (itemId, frame) => [
      numeralNear(itemId, frame, frame.key.reminder[0].pitches),
    ],
    instead: (itemId, question) => [
      numeralNear(itemId, question, question.steps[0].pitches),
    ],
  },
  ending: {
    asked: (itemId, frame, { random }) =>
      chordSteps(drawOne(phrasesOf(itemId, frame), random), frame, random),
    instead(itemId, question) {
      /** @param {{numerals: string[]}} phrase */
      const shared = ({ numerals }) =>
        numerals.filter((numeral, i) => numeral === question.steps[i].label)
          .length;
      const [closest] = phrasesOf(itemId, question).sort(
        (a, b) => shared(b) - shared(a),
      );
      return chordStepsLike(closest, question);
    },
  },
};

/**
 * Name one note, chord or cadence, heard after its key.
 * @type {import('./exercises').Exercise}
 */
export const inKey = {
  ask(target, context) {
    const { itemId } = target;
    const { form } = traitsOf(itemId);
    // An example lies in the octave above its tonic.
    const range = context.rootMidi ? [0, 11] : DEGREE_RANGE;
    const frame = { ...frameInKey(target, context), range };
    const { key } = frame;
    return {
      ...frame,
      // A cadence to set the key would be taken for the one that is asked.
      key: form === 'ending' ? { ...key, cadence: key.reminder } : key,
      steps: FORMS[form].asked(itemId, frame, context),
      parts: [{ itemId, step: 0 }],
    };
  },

  soundOf: (question, [answerId]) =>
    answerId === question.parts[0].itemId
      ? question.steps
      : FORMS[traitsOf(answerId).form].instead(answerId, question),
};
