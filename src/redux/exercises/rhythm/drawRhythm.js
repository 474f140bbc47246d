import { patternOf } from '../../catalogue/catalogue';
import { beatsIn, beatsInBar } from './patterns';

/** Any fewer could be learnt by heart within a session. */
const FEWEST_RHYTHMS = 6;
/** Their second notes lie 83 ms apart at 60 BPM, and teachers tap them alike. */
const TAPPED_ALIKE = ['rhy-eds', 'rhy-3qe'];

/** @param {string} itemId */
const startsSilent = itemId => patternOf(itemId).ticks[0] < 0;
/** @param {string} itemId */
const endsSilent = itemId => Number(patternOf(itemId).ticks.at(-1)) < 0;

/**
 * Every rhythm of some patterns that starts on a note, has no two rests running
 * and no pattern across a bar line or on over half its beats.
 * @param {number} beats
 * @param {(beat: number) => string[]} offeredOn The patterns to try on each beat, in order.
 * @param {string[]} [sofar]
 * @returns {Generator<string[]>}
 */
function* rhythmsOf(beats, offeredOn, sofar = [], beat = 0) {
  if (beat === beats) {
    yield sofar;
    return;
  }
  const last = sofar.at(-1);
  for (const id of offeredOn(beat)) {
    const inBar = beatsInBar(patternOf(id));
    const times = 1 + sofar.filter(each => each === id).length;
    if (
      !(startsSilent(id) && (!last || endsSilent(last))) &&
      (beat % inBar) + beatsIn(id) <= inBar &&
      times * beatsIn(id) <= beats / 2
    ) {
      yield* rhythmsOf(beats, offeredOn, [...sofar, id], beat + beatsIn(id));
    }
  }
}

/**
 * @template Value
 * @param {Value[]} values
 * @param {import('../../base/random').Random} random
 */
const shuffled = (values, random) =>
  values
    .map(value => ({ value, place: random() }))
    .sort((a, b) => a.place - b.place)
    .map(({ value }) => value);

/**
 * A rhythm that holds its target, if one does. It is not the one to avoid, unless no other will do.
 * @param {{itemIds: string[], beats: number, target: string, avoid?: string[]}} brief
 * @param {import('../../base/random').Random} random
 * @returns {string[] | undefined}
 */
export function drawRhythm({ itemIds, beats, target, avoid }, random) {
  const inBar = beatsInBar(patternOf(target));
  const places = Array.from({ length: beats }, (_, beat) => beat).filter(
    beat => (beat % inBar) + beatsIn(target) <= inBar,
  );
  for (const pinned of shuffled(places, random)) {
    /** @param {number} beat */
    const offeredOn = beat =>
      beat === pinned
        ? [target]
        : shuffled(
            itemIds.filter(id => beat > pinned || beat + beatsIn(id) <= pinned),
            random,
          );
    for (const rhythm of rhythmsOf(beats, offeredOn)) {
      if (String(rhythm) !== String(avoid)) {
        return rhythm;
      }
    }
  }
  return avoid?.includes(target) ? avoid : undefined;
}

/**
 * Why some patterns make no session, if they do not.
 * @param {string[]} itemIds
 * @param {number} beats
 * @returns {import('../shapes').Fault | null}
 */
export function faultInPatterns(itemIds, beats) {
  /** @param {string[]} ids */
  const areOffered = ids => ids.every(id => itemIds.includes(id));
  if (new Set(itemIds.map(id => patternOf(id).metre)).size > 1) {
    return { kind: 'mixedMetres' };
  }
  const alike = itemIds
    .map(id => [id, ...(patternOf(id).soundsLike ?? [])])
    .find(ids => ids.length > 1 && areOffered(ids));
  if (alike) {
    return { kind: 'soundAlike', itemIds: alike };
  }
  if (areOffered(TAPPED_ALIKE)) {
    return { kind: 'tappedAlike', itemIds: TAPPED_ALIKE };
  }
  const rhythms = rhythmsOf(beats, () => itemIds);
  const isRich = Array.from({ length: FEWEST_RHYTHMS }, () =>
    rhythms.next(),
  ).every(({ done }) => !done);
  return isRich &&
    itemIds.every(target => drawRhythm({ itemIds, beats, target }, () => 0))
    ? null
    : { kind: 'fewRhythms' };
}
