import { degreeAt, getItem, ITEMS } from '../../catalogue/catalogue';
import { pitchClassOf } from '../../music/notes';

/** What a sung take scores, and when it gets another try. */

/** @typedef {import('../shapes').Question} Question */
/** @typedef {import('../shapes').Retry} Retry */
/** @typedef {import('../../voice/shapes').Verdict} Verdict */

/** These say nothing of the singer's ear, so they use up no try. */
export const NOT_HEARD = ['silence', 'noise', 'startOnly'];
const TRIES_TO_MATCH = 3;

/**
 * @param {Question} question
 * @returns {import('../../voice/shapes').Aim}
 */
export function aimOf({ passage: { events }, parts }) {
  const notes = parts.map(({ event }) => events[event].notes[0].midi);
  return notes.length > 1
    ? { notes }
    : { notes, start: events[0].notes[0].midi };
}

/** @param {Question} question */
export const isMatching = ({ parts }) =>
  Boolean(getItem(parts[0].itemId).isSungOnly);

/** @param {Retry[]} earlier */
const triesIn = earlier =>
  earlier.filter(({ reason }) => !NOT_HEARD.includes(reason)).length;

/**
 * Why a take is asked again unscored, if it is.
 * @param {Question} question
 * @param {Verdict} verdict
 * @param {Retry[]} earlier
 */
export function reasonToAskAgain(question, { kind, notes }, earlier) {
  if (NOT_HEARD.includes(kind)) {
    return kind;
  }
  const tries = triesIn(earlier);
  const marks = notes.map(note => note.mark);
  const isLow = (notes[0]?.cents ?? 0) < 0;
  if (isMatching(question) && marks[0] === 'wrong') {
    return tries + 1 < TRIES_TO_MATCH ? (isLow ? 'tooLow' : 'tooHigh') : null;
  }
  if (tries > 0 || kind === 'otherMelody') {
    return null;
  }
  if (kind !== 'marked') {
    return kind;
  }
  if (String(marks) === 'close') {
    return isLow ? 'flat' : 'sharp';
  }
  return marks.includes('unheard') && !marks.includes('wrong')
    ? 'unheard'
    : null;
}

/**
 * The degree or the interval that a pitch would have been right for.
 * @param {Question} question
 * @param {number} midi
 */
function idOfSung(question, midi) {
  const { passage, mode } = question;
  if (passage.key) {
    return degreeAt(midi - passage.key.tonic.midi).id;
  }
  const rise = midi - passage.events[0].notes[0].midi;
  const size = isMatching(question)
    ? Math.abs(rise)
    : pitchClassOf(mode === 'descending' ? -rise : rise);
  return (
    ITEMS.find(
      ({ track, semitones }) => track === 'interval' && semitones[1] === size,
    )?.id ?? null
  );
}

/**
 * A mark for each part of a take that stands, or none where it scores neither way.
 * @param {Question} question
 * @param {Verdict} verdict
 * @param {Retry[]} earlier
 * @returns {(import('../shapes').Mark | undefined)[]}
 */
export function marksOf(question, { kind, notes }, earlier) {
  const heard = notes.filter(({ mark }) => mark !== 'unheard');
  const isAllClose = heard.every(({ mark }) => mark === 'close');
  return question.parts.map(({ itemId }, part) => {
    const miss = { itemId, answerId: null, correct: false };
    if (kind !== 'marked') {
      return miss;
    }
    const { mark, sung = 0 } = notes[part];
    const right = { itemId, answerId: itemId, correct: true };
    return {
      right,
      close: isAllClose ? right : undefined,
      wrong: { ...miss, answerId: idOfSung(question, sung) },
      unheard: triesIn(earlier) > 0 ? miss : undefined,
    }[mark];
  });
}
