import { getItem } from '../../catalogue/catalogue';
import { degreeEvent } from '../../music/keys';
import { degreesLike } from '../../music/lines/degreesLike';
import { drawMelody, reachableDegrees } from '../../music/lines/melody';
import { unhurried } from '../../music/passage';
import { keyOf } from '../keyFrame';

const USUAL_LENGTH = 4;
const USUAL_RANGE = [-5, 12];

/** @param {string} itemId */
export const degreeOf = itemId => getItem(itemId).formula;

/** @param {import('../shapes').Pool} pool */
const materialOf = ({ itemIds, range = USUAL_RANGE }) => ({
  degrees: itemIds.map(degreeOf),
  range,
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
    const material = materialOf(pool);
    const drawn = drawMelody(
      {
        ...material,
        quality: key.quality,
        target: degreeOf(itemId),
        ...(pool.bars
          ? { bars: pool.bars }
          : { length: pool.length ?? USUAL_LENGTH }),
      },
      random,
    );
    if (!drawn) {
      throw new Error(`No line of ${pool.itemIds} holds ${itemId}`);
    }
    const events = drawn.notes.map(note => degreeEvent(key, note, note.ticks));
    const bpm = unhurried(events, settings.tempoBpm);
    const passage = { events, bpm, key, metre: drawn.metre };
    return {
      passage,
      parts: partsOf(passage, pool.itemIds),
      range: material.range,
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
    const reachable = reachableDegrees(materialOf(pool));
    const itemIds = pool.itemIds.filter(id => !reachable.has(degreeOf(id)));
    return itemIds.length > 0 ? { kind: 'unreachable', itemIds } : null;
  },
};
