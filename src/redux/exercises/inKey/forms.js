import { drawOne } from '../../base/random';
import { getItem } from '../../catalogue/catalogue';
import { chordNear, chordsLike, drawChords } from '../../music/chords';
import { heightsOf } from '../../music/degrees';
import { degreeEvent } from '../../music/keys';
import { degreesLike } from '../../music/lines/degreesLike';
import { HALF } from '../../music/passage';
import { keyOf } from '../keyFrame';

/** @typedef {import('../../music/passage').Event} Event */

/** From the tonic. Each degree is there twice, so that its height tells little, and can walk home within reach. */
export const DEGREE_RANGE = [-6, 17];

/** @param {string} itemId A chord of a key. */
export const numeralOf = itemId => getItem(itemId).numerals?.[0] ?? '';

/**
 * @param {string} itemId A cadence.
 * @param {import('../../music/keys').Key} key
 */
function phrasesOf(itemId, { quality }) {
  const { forms, closes } = getItem(itemId);
  return (forms?.[quality] ?? []).map(form => ({
    numerals: form.split(' '),
    closes,
  }));
}

/**
 * How each form is played when it is asked, and in place of what was asked.
 * @type {Record<string, {
 *   asked: (itemId: string, frame: {lead: import('../shapes').Lead, range: number[]}, random: import('../../base/random').Random) => Event[],
 *   instead: (itemId: string, question: import('../shapes').Question) => Event[],
 * }>}
 */
export const FORMS = {
  degree: {
    asked(itemId, { lead, range }, random) {
      const degree = getItem(itemId).formula;
      const height = drawOne(heightsOf(degree, range), random);
      return [degreeEvent(lead.key, { degree, height }, HALF)];
    },
    instead: (itemId, question) =>
      degreesLike(keyOf(question), [getItem(itemId).formula], {
        model: question.passage.events,
        range: question.range ?? DEGREE_RANGE,
      }),
  },
  numeral: {
    asked: (itemId, { lead }) => [
      chordNear(lead.key, numeralOf(itemId), lead.reminder.events[0]),
    ],
    instead: (itemId, question) => [
      chordNear(keyOf(question), numeralOf(itemId), question.passage.events[0]),
    ],
  },
  ending: {
    asked: (itemId, { lead: { key } }, random) =>
      drawChords(key, drawOne(phrasesOf(itemId, key), random), random),
    instead(itemId, question) {
      const { events } = question.passage;
      /** @param {{numerals: string[]}} phrase */
      const shared = ({ numerals }) =>
        numerals.filter((numeral, i) => numeral === events[i].numeral).length;
      const [closest] = phrasesOf(itemId, keyOf(question)).sort(
        (a, b) => shared(b) - shared(a),
      );
      return chordsLike(keyOf(question), closest, events);
    },
  },
};
