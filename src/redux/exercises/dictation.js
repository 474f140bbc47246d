import { getItem, traitsOf } from '../catalogue/catalogue';
import { chordSteps } from './chordSteps';
import { degreeNear, degreeStep } from './degreeSteps';
import { numeralNear } from './inKey';
import { TONICS, frameInKey } from './key';
import { chordLineRules } from './lines/chordLine';
import { melodyRules } from './lines/melody';
import { drawLine, findLine } from './lines/search';
import { canVoice } from './voicing/voicer';

/** @typedef {import('./exercises').Question} Question */
/** @typedef {import('../playback/steps').Step} Step */
/** @typedef {import('../catalogue/catalogue').Pool} Pool */
/** @typedef {import('../catalogue/catalogue').Key} Key */

/**
 * @template Value
 * @typedef {object} LineForm
 * @property {(pool: Pool & {length: number}, key: Key, targetId: string) => import('./lines/search').Rules<Value>} rulesOf
 * @property {number} given How many of its first steps are shown, and not scored.
 * @property {(value: Value) => string} idOf
 * @property {(line: Value[], tonicMidi: number) => boolean} canSound
 * @property {(line: Value[], frame: {rootMidi: number, beat: number}, random: import('../random').Random) => Step[]} stepsOf
 * @property {(itemId: string, step: Step, question: Question) => Step} instead
 */

const USUAL_LENGTH = 4;

/** @type {LineForm<import('./lines/melody').Note>} */
const melody = {
  rulesOf: melodyRules,
  given: 0,
  idOf: note => note.itemId,
  canSound: () => true,
  stepsOf: (line, { rootMidi, beat }) =>
    line.map(({ itemId, place }, i) =>
      degreeStep(
        itemId,
        rootMidi + place,
        i === line.length - 1 ? 2 * beat : beat,
      ),
    ),
  instead: (itemId, step, { rootMidi }) => degreeNear(itemId, step, rootMidi),
};

/** @param {string[]} itemIds */
const numeralsOf = itemIds => itemIds.map(id => getItem(id).abbrev);

/** @type {LineForm<string>} */
const chordLine = {
  rulesOf: chordLineRules,
  given: 1,
  idOf: id => id,
  canSound: (line, tonicMidi) => canVoice(numeralsOf(line), tonicMidi),
  stepsOf: (line, frame, random) => chordSteps(numeralsOf(line), frame, random),
  instead: (itemId, step, question) =>
    numeralNear(itemId, question, step.pitches),
};

/** @type {(itemId: string) => LineForm<any>} */
const formOf = itemId =>
  traitsOf(itemId).form === 'degree' ? melody : chordLine;

/**
 * The rules of a line that asks a sound, and can be played from each of some tonics.
 * @param {Pool} pool
 * @param {string} itemId
 * @param {Key} key
 * @param {number[]} tonics
 * @returns {import('./lines/search').Rules<any>}
 */
function rulesFor(pool, itemId, key, tonics) {
  const { rulesOf, given, idOf, canSound } = formOf(itemId);
  return {
    ...rulesOf({ ...pool, length: pool.length ?? USUAL_LENGTH }, key, itemId),
    accepts: line =>
      line.some((value, place) => place >= given && idOf(value) === itemId) &&
      tonics.every(tonic => canSound(line, tonic)),
  };
}

/**
 * Those of a pool's sounds that some line asks in a key, from every tonic.
 * @param {Pool} pool
 * @param {Key} key
 */
function playableIn(pool, key) {
  const playable = new Set();
  for (const itemId of pool.itemIds) {
    if (!playable.has(itemId)) {
      const { given, idOf } = formOf(itemId);
      const rules = rulesFor(pool, itemId, key, TONICS);
      const line = findLine(rules, value => idOf(value) === itemId) ?? [];
      line.slice(given).forEach(value => playable.add(idOf(value)));
    }
  }
  return playable;
}

/**
 * Those of a pool's sounds that no line of it could hold, in one of its keys.
 * With none, every question can be asked.
 * @param {Pool} pool
 */
export function unplayableIn(pool) {
  const byKey = (pool.keys ?? ['major']).map(key => playableIn(pool, key));
  return pool.itemIds.filter(id => byKey.some(playable => !playable.has(id)));
}

/**
 * Take down a melody or a line of chords, part by part.
 * @type {import('./exercises').Exercise}
 */
export const dictation = {
  ask(target, context) {
    const { pool, itemId } = target;
    const { given, idOf, stepsOf } = formOf(itemId);
    const frame = frameInKey(target, context);
    const rules = rulesFor(pool, itemId, frame.key.quality, [frame.rootMidi]);
    const line = drawLine(rules, context.random);
    if (!line) {
      throw new Error(`No line of ${pool.itemIds} holds ${itemId}`);
    }
    return {
      ...frame,
      steps: stepsOf(line, frame, context.random),
      parts: line
        .map((value, step) => ({ itemId: idOf(value), step }))
        .slice(given),
    };
  },

  /** Only the parts that differ are changed, so that they stand out. */
  soundOf(question, answerIds) {
    const steps = [...question.steps];
    question.parts.forEach(({ itemId, step }, part) => {
      if (answerIds[part] !== itemId) {
        steps[step] = formOf(itemId).instead(
          answerIds[part],
          steps[step],
          question,
        );
      }
    });
    return steps;
  },
};
