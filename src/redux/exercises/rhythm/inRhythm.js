import { drawRhythm, faultInPatterns } from './drawRhythm';
import { amongPlainBeats, eventsOf, frameOf } from './patterns';

/** @typedef {import('../shapes').Exercise} Exercise */

/**
 * What the exercises of rhythm share.
 * @param {(pool: import('../shapes').Pool) => number} beatsOf How long their rhythms are.
 * @param {(frame: ReturnType<typeof frameOf>) => import('../shapes').Question} pose
 * @returns {Omit<Exercise, 'mark' | 'soundOf' | 'explain'>}
 */
export const inRhythm = (beatsOf, pose) => ({
  traits: { keepsButtons: true, isLine: true, isByButton: false },

  ask({ pool, itemId }, { settings, random, previous }) {
    const avoid =
      previous?.choices === pool.itemIds
        ? previous.parts.map(part => part.itemId)
        : undefined;
    const brief = {
      itemIds: pool.itemIds,
      beats: beatsOf(pool),
      target: itemId,
      avoid,
    };
    const rhythm = drawRhythm(brief, random);
    if (!rhythm) {
      throw new Error(`No rhythm of ${pool.itemIds} holds ${itemId}`);
    }
    return pose(frameOf(rhythm, pool, settings));
  },

  example({ itemId, mode, pool }, settings) {
    const { passage, ...frame } = frameOf(
      amongPlainBeats(itemId),
      pool ?? { exercise: 'tapBack', itemIds: [itemId], modes: [mode] },
      settings,
    );
    return {
      ...frame,
      passage: { ...passage, click: 'under' },
      input: { kind: 'beats', opens: 'withSound' },
    };
  },

  soundOfChoice: ({ passage }, itemId) => ({
    ...passage,
    events: amongPlainBeats(itemId).flatMap(eventsOf),
    click: 'under',
  }),

  faultIn: pool => faultInPatterns(pool.itemIds, beatsOf(pool)),
});
