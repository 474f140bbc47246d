import { getItem } from '../../catalogue/catalogue';
import { degreeEvent } from '../../music/keys';
import { degreesLike } from '../../music/lines/degreesLike';
import { melodyRules } from '../../music/lines/melody';
import { drawLine, findLine } from '../../music/lines/search';
import { HALF, QUARTER } from '../../music/passage';
import { keyOf } from '../keyFrame';

/** @typedef {import('../shapes').Pool} Pool */
/** @typedef {import('../../music/lines/melody').Note} Note */

const USUAL_LENGTH = 4;
const USUAL_RANGE = [-5, 12];

/** @param {string} itemId */
export const degreeOf = itemId => getItem(itemId).formula;

/**
 * @param {Pool} pool
 * @param {string} itemId
 * @param {import('../../music/keys').Quality} quality
 * @returns {import('../../music/lines/search').Rules<Note>}
 */
const rulesFor = (
  { itemIds, length = USUAL_LENGTH, range = USUAL_RANGE },
  itemId,
  quality,
) => ({
  ...melodyRules(
    { degrees: itemIds.map(degreeOf), length, range, quality },
    degreeOf(itemId),
  ),
  accepts: line => line.some(note => note.degree === degreeOf(itemId)),
});

/**
 * A part for each note of a passage in a key.
 * @param {import('../../music/passage').Passage} passage
 * @param {string[]} itemIds The degrees that it may hold.
 * @returns {import('../shapes').Part[]}
 */
export const partsOf = ({ events }, itemIds) =>
  events.flatMap(({ degree }, event) =>
    itemIds
      .filter(id => degreeOf(id) === degree)
      .map(itemId => ({ itemId, event })),
  );

/** @type {import('./lineForm').LineForm} */
export const melody = {
  draw({ pool, itemId }, key, { random, settings }) {
    const line = drawLine(rulesFor(pool, itemId, key.quality), random);
    if (!line) {
      throw new Error(`No line of ${pool.itemIds} holds ${itemId}`);
    }
    const events = line.map((note, i) =>
      degreeEvent(key, note, i === line.length - 1 ? HALF : QUARTER),
    );
    const passage = { events, bpm: settings.tempoBpm, key };
    return {
      passage,
      parts: partsOf(passage, pool.itemIds),
      range: pool.range ?? USUAL_RANGE,
    };
  },

  instead(answerIds, question) {
    const { passage, parts, range = USUAL_RANGE } = question;
    const model = parts.map(({ event }) => passage.events[event]);
    const guessed = degreesLike(keyOf(question), answerIds.map(degreeOf), {
      model,
      range,
    });
    return passage.events.map(event => guessed[model.indexOf(event)] ?? event);
  },

  faultIn(pool) {
    const { keys = ['major'] } = pool;
    const itemIds = pool.itemIds.filter(id =>
      keys.some(
        quality =>
          !findLine(
            rulesFor(pool, id, quality),
            note => note.degree === degreeOf(id),
          ),
      ),
    );
    return itemIds.length > 0 ? { kind: 'unreachable', itemIds } : null;
  },
};
