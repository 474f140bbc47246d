import { idsOfTrack, patternOf } from '../../catalogue/catalogue';
import { QUARTER, countInTo } from '../../music/passage';
import { markTaps } from '../../taps/markTaps';
import { inRhythm } from './inRhythm';
import {
  RHYTHM_NOTE,
  beatOf,
  beatsIn,
  eventsOf,
  onsetsIn,
  partsOnBeats,
} from './patterns';

/** @typedef {import('../shapes').Question} Question */
/** @typedef {{taps: number[]}} Tapping In ms, from any origin, and at least 50 apart. */

const EIGHTH = QUARTER / 2;

/**
 * Two bars, but one of 4/4 where there are sixteenths or triplets to remember.
 * @param {import('../shapes').Pool} pool
 */
function beatsOf({ itemIds, beats }) {
  const isPlain = itemIds
    .map(patternOf)
    .every(
      ({ metre, ticks }) =>
        metre === '4/4' && ticks.every(each => each % EIGHTH === 0),
    );
  return beats ?? (isPlain ? 8 : 4);
}

/**
 * When the notes of each pattern of one beat start.
 * @param {import('../../music/passage').Metre | undefined} metre
 */
export const rivalsIn = metre =>
  idsOfTrack('rhythm')
    .filter(id => patternOf(id).metre === metre && beatsIn(id) === 1)
    .map(id => onsetsIn({ events: eventsOf(id), metre }));

/**
 * @param {Question} question
 * @returns {import('../../taps/markTaps').Rhythm}
 */
export function rhythmOf({ passage }) {
  const onsets = onsetsIn(passage);
  return {
    onsets,
    beats: onsets[onsets.length - 1],
    beatMs: (60_000 * beatOf(passage)) / (QUARTER * passage.bpm),
    rivals: rivalsIn(passage.metre),
  };
}

/**
 * A pattern is right if all its beats are.
 * @param {Question} question
 * @param {boolean[]} beats
 */
const marksOf = (question, beats) =>
  partsOnBeats(question).map(part => {
    const correct =
      beats[part.beat] === true && beats[part.beat + beatsIn(part.itemId) - 1];
    return { ...part, answerId: correct ? part.itemId : null, correct };
  });

/** @type {import('../shapes').Exercise<Tapping>['mark']} */
function mark(question, { taps }) {
  const verdict = markTaps(rhythmOf(question), taps);
  return verdict.kind === 'marked'
    ? marksOf(question, verdict.beats)
    : { reason: verdict.kind };
}

/**
 * The taps just as they came, with no click, since they kept their own tempo.
 * @type {import('../shapes').Exercise<Tapping>['soundOf']}
 */
function soundOf({ passage }, { taps }) {
  const { bpm } = passage;
  const events = taps.map((ms, i) => ({
    notes: [RHYTHM_NOTE],
    ticks:
      i + 1 < taps.length
        ? ((taps[i + 1] - ms) * QUARTER * bpm) / 60_000
        : beatOf(passage),
  }));
  return { events, bpm, isUnpitched: true };
}

/**
 * @param {Question} question
 * @param {Tapping | null} tapping
 * @returns {import('../views').Tapped}
 */
function explain(question, tapping) {
  const verdict = markTaps(rhythmOf(question), tapping?.taps ?? []);
  const { beats, taps, missed } =
    verdict.kind === 'marked' ? verdict : { beats: [], taps: [], missed: [] };
  const parts = marksOf(question, beats);
  const hasGuess = tapping !== null && parts.some(part => !part.correct);
  return {
    view: 'tapped',
    hasGuess,
    passage: question.passage,
    parts,
    beats,
    taps,
    missed,
  };
}

/**
 * A rhythm to tap ends with one more note on the next downbeat, so that its last rest or long note has a length.
 * @param {boolean} isRead
 * @returns {import('../shapes').Exercise<Tapping>}
 */
const tapping = isRead => ({
  ...inRhythm(beatsOf, frame => {
    const closing = { notes: [RHYTHM_NOTE], ticks: beatOf(frame.passage) };
    const passage = {
      ...frame.passage,
      events: [...frame.passage.events, closing],
    };
    return isRead
      ? {
          ...frame,
          passage,
          prompt: countInTo(passage),
          input: { kind: 'taps', opens: 'withSound', isRead },
        }
      : { ...frame, passage, input: { kind: 'taps', opens: 'afterSound' } };
  }),
  mark,
  soundOf,
  explain,
});

export const tapBack = tapping(false);
export const tapRead = tapping(true);
