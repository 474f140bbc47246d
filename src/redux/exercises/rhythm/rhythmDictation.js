import { inRhythm } from './inRhythm';
import { eventsOf, partsOnBeats } from './patterns';

/** A response has an id for each beat, and is empty on the second beat of a long pattern. */

/** One bar of 4/4, or two of 6/8. */
const BEATS = 4;

/** @type {(question: import('../shapes').Question, answerIds: string[]) => import('../views').MarkedPattern[]} */
const mark = (question, answerIds) =>
  partsOnBeats(question).map(part => {
    const answerId = answerIds[part.beat] || null;
    return { ...part, answerId, correct: answerId === part.itemId };
  });

/** @type {import('../shapes').Exercise<string[]>['soundOf']} */
const soundOf = ({ passage }, answerIds) => ({
  ...passage,
  events: answerIds.filter(Boolean).flatMap(eventsOf),
});

/**
 * Take down a rhythm, beat by beat. A pattern is right when it starts on its own beat.
 * @type {import('../shapes').Exercise<string[]>}
 */
export const rhythmDictation = {
  ...inRhythm(
    () => BEATS,
    frame => ({
      ...frame,
      input: { kind: 'beats', opens: 'withSound', slots: BEATS },
    }),
  ),
  mark,
  soundOf,

  /** @returns {import('../views').Patterns} */
  explain(question, answerIds) {
    const parts = mark(question, answerIds ?? []);
    const hasGuess = answerIds !== null && parts.some(part => !part.correct);
    /** @type {(id: string, beat: number) => boolean[]} */
    const wrongEventsOf = (id, beat) => {
      const isWrong = !parts.find(part => part.beat === beat)?.correct;
      return id ? eventsOf(id).map(() => isWrong) : [];
    };
    return {
      view: 'patterns',
      hasGuess,
      passage: question.passage,
      parts,
      ...(hasGuess && {
        guess: {
          passage: soundOf(question, answerIds),
          isWrong: answerIds.flatMap(wrongEventsOf),
        },
      }),
    };
  },
};
