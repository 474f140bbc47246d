import { getItem, traitsOf } from '../../catalogue/catalogue';
import { chordNear, drawChords } from '../../music/chords';
import { degreeEvent } from '../../music/keys';
import { chordLineRules } from '../../music/lines/chordLine';
import { degreesLike } from '../../music/lines/degreesLike';
import { melodyRules } from '../../music/lines/melody';
import { HALF, QUARTER } from '../../music/passage';
import { canVoice } from '../../music/voicing/voicer';
import { numeralOf } from '../inKey/forms';
import { keyOf } from '../keyFrame';

/** @typedef {import('../shapes').Pool} Pool */
/** @typedef {import('../../music/keys').Quality} Quality */
/** @typedef {import('../../music/passage').Event} Event */

/**
 * A sound's sign is its degree or its numeral, which is what the generators know it by.
 * @template Value
 * @typedef {object} LineForm
 * @property {(itemId: string) => string} signOf
 * @property {(value: Value) => string} signIn
 * @property {(pool: Pool, quality: Quality, targetId: string) => import('../../music/lines/search').Rules<Value>} rulesOf
 * @property {number} given How many of its first events are shown, and not scored.
 * @property {(line: Value[], tonicMidi: number) => boolean} canSound
 * @property {(line: Value[], key: import('../../music/keys').Key, random: import('../../base/random').Random) => Event[]} eventsOf
 * @property {(answerIds: string[], question: import('../shapes').Question) => Event[]} instead Only the parts that differ change, so that they stand out.
 */

const USUAL_LENGTH = 4;
export const USUAL_RANGE = [-5, 12];

/** @param {string} itemId */
const degreeOf = itemId => getItem(itemId).formula;

/** @type {LineForm<import('../../music/lines/melody').Note>} */
const melody = {
  signOf: degreeOf,
  signIn: note => note.degree,
  rulesOf: (
    { itemIds, length = USUAL_LENGTH, range = USUAL_RANGE },
    quality,
    targetId,
  ) =>
    melodyRules(
      { degrees: itemIds.map(degreeOf), length, range, quality },
      degreeOf(targetId),
    ),
  given: 0,
  canSound: () => true,
  eventsOf: (line, key) =>
    line.map((note, i) =>
      degreeEvent(key, note, i === line.length - 1 ? HALF : QUARTER),
    ),
  instead: (answerIds, question) =>
    degreesLike(keyOf(question), answerIds.map(degreeOf), {
      model: question.passage.events,
      range: question.range ?? USUAL_RANGE,
    }),
};

/** @type {LineForm<string>} */
const chordLine = {
  signOf: numeralOf,
  signIn: numeral => numeral,
  rulesOf: (
    { itemIds, length = USUAL_LENGTH, style = 'pop' },
    quality,
    targetId,
  ) =>
    chordLineRules(
      { numerals: itemIds.map(numeralOf), length, style, quality },
      numeralOf(targetId),
    ),
  given: 1,
  canSound: canVoice,
  eventsOf: (numerals, key, random) => drawChords(key, { numerals }, random),
  instead(answerIds, question) {
    const [first, ...asked] = question.passage.events;
    const guessed = answerIds
      .map(numeralOf)
      .map((numeral, part) =>
        numeral === asked[part].numeral
          ? asked[part]
          : chordNear(keyOf(question), numeral, asked[part]),
      );
    return [first, ...guessed];
  },
};

/** @type {(itemId: string) => LineForm<any>} */
export const formOf = itemId =>
  traitsOf(itemId).form === 'degree' ? melody : chordLine;

/**
 * The rules of a line that asks a sound, and can be played from each of some tonics.
 * @param {Pool} pool
 * @param {string} itemId
 * @param {Quality} quality
 * @param {number[]} tonics
 * @returns {import('../../music/lines/search').Rules<any>}
 */
export function rulesFor(pool, itemId, quality, tonics) {
  const { rulesOf, given, signOf, signIn, canSound } = formOf(itemId);
  return {
    ...rulesOf(pool, quality, itemId),
    accepts: line =>
      line.slice(given).map(signIn).includes(signOf(itemId)) &&
      tonics.every(tonic => canSound(line, tonic)),
  };
}

/**
 * The sounds that a line asks, in order.
 * @param {Pool} pool
 * @param {unknown[]} line
 */
export function idsIn({ itemIds }, line) {
  const { given, signOf, signIn } = formOf(itemIds[0]);
  const signs = itemIds.map(signOf);
  return line.slice(given).map(value => itemIds[signs.indexOf(signIn(value))]);
}
