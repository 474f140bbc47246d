import { seededRandom } from '../../base/random';
import { getItem } from '../../catalogue/catalogue';
import { chordsLike, drawChords } from '../../music/chords';
import { keyOn } from '../../music/keys';
import { MIDDLE_C } from '../../music/notes';
import { qualityOf } from '../../music/numerals';
import { drawTonic, keyOf } from '../keyFrame';
import { CHOICE, markNames } from '../naming';
import { explainName } from './explain';
import { drawRoot, drawStack, stackLike } from './stacks';

/** @typedef {import('../shapes').Exercise<string[]>} Exercise */

/** @type {Exercise['ask']} */
function ask(target, context) {
  const { pool, itemId, mode } = target;
  const { numerals } = getItem(itemId);
  const { random, settings } = context;
  const frame = {
    mode,
    rootMidi: numerals ? drawTonic(context) : drawRoot(target, context),
    isOpen: pool.voicing === 'open',
  };
  const bpm = settings.tempoBpm;
  const key = numerals && keyOn(frame.rootMidi, qualityOf(numerals), numerals);
  return {
    exercise: 'name',
    ...frame,
    passage: key
      ? { events: drawChords(key, { numerals }, random), bpm, key }
      : drawStack(itemId, { ...frame, bpm }, random),
    parts: [{ itemId, event: 0 }],
    choices: pool.itemIds,
    input: CHOICE,
  };
}

/** @type {Exercise['soundOfChoice']} */
function soundOfChoice(question, itemId) {
  const { parts, passage, rootMidi } = question;
  const { numerals } = getItem(itemId);
  if (itemId === parts[0].itemId) {
    return passage;
  }
  if (!numerals) {
    return stackLike(itemId, question);
  }
  const quality = qualityOf(numerals);
  const asked = keyOf(question);
  const key = quality === asked.quality ? asked : keyOn(rootMidi, quality);
  return {
    ...passage,
    key,
    events: chordsLike(key, { numerals }, passage.events),
  };
}

/**
 * Name one sound, heard with no key.
 * @type {Exercise}
 */
export const name = {
  traits: { keepsButtons: false, isLine: false, isByButton: true },
  ask,
  example: ({ itemId, mode, rootMidi = MIDDLE_C, pool }, settings) =>
    ask(
      {
        itemId,
        mode,
        pool: { ...pool, exercise: 'name', itemIds: [itemId], modes: [mode] },
      },
      { settings, random: seededRandom(1), rootMidi },
    ),
  mark: markNames,
  soundOf: (question, [answerId]) => soundOfChoice(question, answerId),
  soundOfChoice,
  explain: (question, answerIds) => {
    const [guessId = question.parts[0].itemId] = answerIds ?? [];
    return explainName(question, guessId, soundOfChoice(question, guessId));
  },
};
