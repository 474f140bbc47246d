import { seededRandom } from '../../base/random';
import { chordNear, drawChords } from '../../music/chords';
import { TONICS } from '../../music/keys';
import { chordLineRules } from '../../music/lines/chordLine';
import { drawLine, findLine } from '../../music/lines/search';
import { canVoice } from '../../music/voicing/voicer';
import { numeralOf } from '../inKey/forms';
import { keyOf } from '../keyFrame';

/** @typedef {import('../shapes').Pool} Pool */
/** @typedef {import('../../music/keys').Quality} Quality */

const USUAL_LENGTH = 4;
const LINES_SAMPLED = 48;
/** What passes a lesson. */
const MOST_GUESSABLE = 0.8;

/**
 * A line of chords whose first, the tonic, is given.
 * @param {(pool: Pool, quality: Quality) => Map<string, string>} answersIn The chords that a pool may play, each with the sound that answers it.
 * @param {(itemId: string, quality: Quality) => string} chordFor What a wrong answer is played as.
 * @returns {import('./lineForm').LineForm}
 */
export function lineOfChords(answersIn, chordFor) {
  /**
   * The rules of a line that asks a sound, and can be played from each of some tonics.
   * @param {Pool} pool
   * @param {string} itemId
   * @param {Quality} quality
   * @param {number[]} tonics
   */
  function rulesFor(pool, itemId, quality, tonics) {
    const { length = USUAL_LENGTH, style = 'pop' } = pool;
    const answers = answersIn(pool, quality);
    const numerals = [...answers.keys()];
    const targets = numerals.filter(each => answers.get(each) === itemId);
    return {
      ...chordLineRules({ numerals, length, style, quality }, targets),
      /** @param {string[]} line */
      accepts: line => tonics.every(tonic => canVoice(line, tonic)),
    };
  }

  /** @type {(line: string[] | null, pool: Pool, quality: Quality) => string[]} */
  function idsIn(line, pool, quality) {
    const answers = answersIn(pool, quality);
    return (line ?? []).slice(1).flatMap(numeral => answers.get(numeral) ?? []);
  }

  /**
   * Those of a pool's sounds that some line asks in a key, from every tonic.
   * @param {Pool} pool
   * @param {Quality} quality
   */
  function playableIn(pool, quality) {
    const playable = new Set();
    for (const itemId of pool.itemIds) {
      if (!playable.has(itemId)) {
        const line = findLine(rulesFor(pool, itemId, quality, TONICS));
        idsIn(line, pool, quality).forEach(id => playable.add(id));
      }
    }
    return playable;
  }

  /**
   * Whether a learner could pass without listening, by giving each place its commonest answer.
   * @param {Pool} pool With no unplayable sound.
   * @param {Quality} quality
   */
  function isGuessable(pool, quality) {
    const random = seededRandom(1);
    const rules = pool.itemIds.map(id => rulesFor(pool, id, quality, []));
    /** @type {Record<string, number>[]} */
    const countsByPart = [];
    for (let i = 0; i < LINES_SAMPLED; i++) {
      idsIn(drawLine(rules[i % rules.length], random), pool, quality).forEach(
        (id, part) => {
          const counts = (countsByPart[part] ??= {});
          counts[id] = (counts[id] ?? 0) + 1;
        },
      );
    }
    const right = countsByPart.reduce(
      (sum, counts) => sum + Math.max(...Object.values(counts)),
      0,
    );
    return right >= MOST_GUESSABLE * countsByPart.length * LINES_SAMPLED;
  }

  return {
    draw({ pool, itemId }, key, { random, settings }) {
      const numerals = drawLine(
        rulesFor(pool, itemId, key.quality, [key.tonic.midi]),
        random,
      );
      if (!numerals) {
        throw new Error(`No line of ${pool.itemIds} holds ${itemId}`);
      }
      return {
        passage: {
          events: drawChords(key, { numerals }, random),
          bpm: settings.tempoBpm,
          key,
        },
        parts: idsIn(numerals, pool, key.quality).map((id, part) => ({
          itemId: id,
          event: part + 1,
        })),
      };
    },

    instead(answerIds, question) {
      const key = keyOf(question);
      const [first, ...asked] = question.passage.events;
      const guessed = answerIds.map((id, part) =>
        id === question.parts[part].itemId
          ? asked[part]
          : chordNear(key, chordFor(id, key.quality), asked[part]),
      );
      return [first, ...guessed];
    },

    faultIn(pool) {
      const { keys = ['major'] } = pool;
      const byKey = keys.map(quality => playableIn(pool, quality));
      const itemIds = pool.itemIds.filter(id =>
        byKey.some(playable => !playable.has(id)),
      );
      if (itemIds.length > 0) {
        return { kind: 'unreachable', itemIds };
      }
      return keys.some(quality => isGuessable(pool, quality))
        ? { kind: 'guessable' }
        : null;
    },
  };
}

/** Answered by numeral. */
export const chordLine = lineOfChords(
  ({ itemIds }) => new Map(itemIds.map(id => [numeralOf(id), id])),
  numeralOf,
);
