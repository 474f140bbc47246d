import { patternOf } from '../../catalogue/catalogue';
import {
  METRES,
  OWN_PACE_BPM,
  QUARTER,
  restOf,
  startsOf,
} from '../../music/passage';

/** Patterns, one after another, as written music. */

/** @typedef {import('../../music/passage').Passage} Passage */

/** G4, which a phone's speaker carries and every instrument sustains. */
export const RHYTHM_NOTE = { midi: 67, fifths: 1 };

const MOST_SCALING = 0.2;

/** @param {string} itemId */
export const eventsOf = itemId =>
  patternOf(itemId).ticks.map(ticks =>
    ticks < 0 ? restOf(-ticks) : { notes: [RHYTHM_NOTE], ticks },
  );

/** @param {{metre?: import('../../music/passage').Metre}} music */
export const beatOf = ({ metre = '4/4' }) => METRES[metre].beat;

/** @param {{metre?: import('../../music/passage').Metre}} music */
export const beatsInBar = ({ metre = '4/4' }) =>
  METRES[metre].bar / METRES[metre].beat;

/**
 * How many beats a sound fills, which is one unless it is a longer pattern.
 * @param {string} itemId
 */
export function beatsIn(itemId) {
  const pattern = patternOf(itemId);
  const ticks = pattern?.ticks.reduce((sum, each) => sum + Math.abs(each), 0);
  return pattern ? ticks / beatOf(pattern) : 1;
}

/**
 * When the notes of some events start, in beats.
 * @param {Pick<Passage, 'events' | 'metre'>} passage
 */
export const onsetsIn = passage =>
  startsOf(passage.events)
    .filter((_, place) => passage.events[place]?.notes.length > 0)
    .map(ticks => ticks / beatOf(passage));

/**
 * A question's parts, each with the beat that it starts on.
 * @param {import('../shapes').Question} question
 */
export function partsOnBeats({ passage, parts }) {
  const starts = startsOf(passage.events);
  return parts.map(part => ({
    ...part,
    beat: starts[part.event] / beatOf(passage),
  }));
}

/**
 * A pool's tempo, in quarters. Tapping cannot tell quicker triplets from their neighbours.
 * @param {Pick<import('../shapes').Pool, 'itemIds' | 'bpm'>} pool
 * @param {number} tempoBpm The learner's setting.
 */
function tempoOf({ itemIds, bpm }, tempoBpm) {
  const patterns = itemIds.map(patternOf);
  const fastest = patterns.some(each => each.isTriplet) ? 1 : 1 + MOST_SCALING;
  const scale = Math.max(
    1 - MOST_SCALING,
    Math.min(fastest, tempoBpm / OWN_PACE_BPM),
  );
  const own = bpm ?? Math.min(...patterns.map(each => each.bpm));
  return (own * scale * beatOf(patterns[0])) / QUARTER;
}

/**
 * What every question of rhythm starts from.
 * @param {string[]} itemIds Its patterns, in turn.
 * @param {import('../shapes').Pool} pool
 * @param {import('../shapes').Settings} settings
 */
export function frameOf(itemIds, pool, { tempoBpm }) {
  const firsts = startsOf(itemIds.map(id => ({ ticks: eventsOf(id).length })));
  /** @type {Passage} */
  const passage = {
    events: itemIds.flatMap(eventsOf),
    bpm: tempoOf(pool, tempoBpm),
    metre: patternOf(itemIds[0]).metre,
    click: 'countedIn',
    isUnpitched: true,
  };
  return {
    exercise: pool.exercise,
    mode: pool.modes[0],
    rootMidi: RHYTHM_NOTE.midi,
    passage,
    parts: itemIds.map((itemId, part) => ({ itemId, event: firsts[part] })),
    choices: pool.itemIds,
  };
}

const PLAIN_BEAT = { '4/4': 'rhy-q', '6/8': 'rhy-c-qd' };

/**
 * Four beats of a pattern among plain ones, which show where it starts and ends.
 * @param {string} itemId
 */
export function amongPlainBeats(itemId) {
  const plain = PLAIN_BEAT[patternOf(itemId).metre];
  return beatsIn(itemId) > 1
    ? [itemId, plain, plain]
    : [itemId, plain, itemId, plain];
}
