import { getItem, traitsOf } from '../catalogue/catalogue';
import { seededRandom } from '../base/random';
import { chordSteps } from './chordSteps';
import { degreeStep, degreesLike } from './degreeSteps';
import { numeralNear } from './inKey';
import { TONICS, frameInKey } from './key';
import { chordLineRules } from './lines/chordLine';
import { USUAL_RANGE, melodyRules } from './lines/melody';
import { drawLine, findLine } from '../music/lines/search';
import { canVoice } from '../music/voicing/voicer';

/** @typedef {import('./exercises').Question} Question */
/** @typedef {import('../playback/steps').Step} Step */
/** @typedef {import('../catalogue/catalogue').Pool} Pool */
/** @typedef {import('../catalogue/catalogue').Key} Key */

/**
 * @template Value
 * @typedef {object} LineForm
 * @property {(pool: Pool & {length: number}, key: Key, targetId: string) => import('../music/lines/search').Rules<Value>} rulesOf
 * @property {number} given How many of its first steps are shown, and not scored.
 * @property {(value: Value) => string} idOf
 * @property {(line: Value[], tonicMidi: number) => boolean} canSound
 * @property {(line: Value[], frame: {rootMidi: number, beat: number}, random: import('../base/random').Random) => Step[]} stepsOf
 * @property {(answerIds: string[], question: Question) => Step[]} instead Only the parts that differ change, so that they stand out.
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
  instead: degreesLike,
};

/** @param {string[]} itemIds */
const numeralsOf = itemIds => itemIds.map(id => getItem(id).abbrev);

/** @type {LineForm<string>} */
const chordLine = {
  rulesOf: chordLineRules,
  given: 1,
  idOf: id => id,
  canSound: (line, tonicMidi) => canVoice(numeralsOf(line), tonicMidi),
  stepsOf: (line, frame, random) =>
    chordSteps({ numerals: numeralsOf(line) }, frame, random),
  instead: (answerIds, question) => [
    question.steps[0],
    ...question.parts.map(({ itemId, step }, part) =>
      answerIds[part] === itemId
        ? question.steps[step]
        : numeralNear(answerIds[part], question, question.steps[step].pitches),
    ),
  ],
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
 * @returns {import('../music/lines/search').Rules<any>}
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

const LINES_SAMPLED = 48;

/**
 * The share of parts that a learner would get right without listening, by giving
 * each place its commonest answer. It is the highest among the pool's keys.
 * @param {Pool} pool With no unplayable sound.
 */
export function guessableShareOf(pool) {
  const random = seededRandom(1);
  const { given, idOf } = formOf(pool.itemIds[0]);
  const shares = (pool.keys ?? ['major']).map(key => {
    const rules = pool.itemIds.map(id => rulesFor(pool, id, key, []));
    /** @type {Record<string, number>[]} */
    const countsByPart = [];
    for (let i = 0; i < LINES_SAMPLED; i++) {
      const line = drawLine(rules[i % rules.length], random) ?? [];
      line
        .slice(given)
        .map(idOf)
        .forEach((id, part) => {
          const counts = (countsByPart[part] ??= {});
          counts[id] = (counts[id] ?? 0) + 1;
        });
    }
    const right = countsByPart.map(counts =>
      Math.max(...Object.values(counts)),
    );
    return (
      right.reduce((sum, each) => sum + each) / right.length / LINES_SAMPLED
    );
  });
  return Math.max(...shares);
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
      range: pool.range ?? USUAL_RANGE,
      steps: stepsOf(line, frame, context.random),
      parts: line
        .map((value, step) => ({ itemId: idOf(value), step }))
        .slice(given),
    };
  },

  soundOf: (question, answerIds) =>
    formOf(answerIds[0]).instead(answerIds, question),
};
