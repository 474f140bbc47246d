import { degreeAt } from '../../catalogue/catalogue';
import { degreeEvent } from '../../music/keys';
import { spelt } from '../../music/notes';
import { QUARTER, notesIn, restOf } from '../../music/passage';
import { markTake } from '../../voice/markTake';
import { aimOf, marksOf, reasonToAskAgain } from './tries';

/** @typedef {import('../shapes').Question} Question */
/** @typedef {import('../../voice/shapes').Take} Take */
/** @typedef {import('../shapes').Exercise<Take>} Exercise */

/** @type {import('../shapes').Input} */
export const VOICE = { kind: 'voice', opens: 'afterSound' };

/** @type {import('../../voice/shapes').Verdict} */
const SKIPPED = { kind: 'silence', notes: [], steps: [] };

/** More of a take that was not the melody would tell nothing more. */
const MOST_PLAYED_BACK = 24;

/**
 * A pitch as it would be written in a passage.
 * @param {import('../../music/passage').Passage} passage
 * @param {number} midi
 * @param {number} ticks
 */
function eventOn({ key, events }, midi, ticks) {
  const height = midi - (key?.tonic.midi ?? 0);
  const names = events.flatMap(({ notes }) => notes.map(note => note.fifths));
  return key
    ? degreeEvent(key, { degree: degreeAt(height).formula, height }, ticks)
    : { notes: spelt([midi], names), ticks };
}

/**
 * The notes that were sung, in the question's octave.
 * @param {Question} question
 * @param {import('../../voice/shapes').Verdict} verdict
 * @returns {import('../../music/passage').Passage}
 */
function passageSung({ passage, parts }, { kind, notes, steps }) {
  if (kind !== 'marked') {
    const [{ midi: first }] = notesIn(passage);
    const shift = 12 * Math.round((first - steps[0]?.pitch) / 12);
    const events = steps
      .slice(0, MOST_PLAYED_BACK)
      .map(({ pitch }) => eventOn(passage, Math.round(pitch) + shift, QUARTER));
    return { events, bpm: passage.bpm };
  }
  const events = passage.events.map((event, place) => {
    const note = notes[parts.findIndex(part => part.event === place)];
    if (note?.mark === 'unheard') {
      return restOf(event.ticks);
    }
    return note?.mark === 'wrong'
      ? eventOn(passage, Number(note.sung), event.ticks)
      : event;
  });
  return { ...passage, events };
}

/**
 * @param {Question} question
 * @param {Take | null} take
 * @param {import('../shapes').Retry[]} [earlier]
 * @returns {import('../views').Sung}
 */
function explain(question, take, earlier = []) {
  const { passage, parts, source, mode } = question;
  const verdict = take ? markTake(aimOf(question), take) : SKIPPED;
  const marks = marksOf(question, verdict, earlier);
  const sung = passageSung(question, verdict);
  const isMarked = verdict.kind === 'marked';
  return {
    view: 'sung',
    hasGuess:
      sung.events.length > 0 && marks.some(mark => mark && !mark.correct),
    isBrief: parts.length === 1,
    passage,
    mode,
    kind: take ? verdict.kind : 'skipped',
    frames: take?.frames ?? [],
    notes: parts.map(({ itemId, event }, part) => ({
      itemId,
      event,
      score: marks[part],
      ...(isMarked && { ...verdict.notes[part], instead: sung.events[event] }),
    })),
    ...(source && { songId: source.songId, extra: source.whole }),
  };
}

/**
 * An exercise that is answered by voice.
 * @param {import('../shapes').Exercise} model The one that asks the same by buttons.
 * @param {Exercise['ask']} ask
 * @returns {Exercise}
 */
export const singing = (model, ask) => ({
  ...model,
  traits: { ...model.traits, keepsButtons: true, isByButton: false },
  ask,
  mark(question, take, earlier) {
    const verdict = markTake(aimOf(question), take);
    const reason = reasonToAskAgain(question, verdict, earlier);
    return reason
      ? { reason }
      : marksOf(question, verdict, earlier).filter(mark => mark !== undefined);
  },
  soundOf: (question, take) =>
    passageSung(question, markTake(aimOf(question), take)),
  explain,
});

/**
 * One note of a passage, held long enough to take up.
 * @param {import('../../music/passage').Passage} passage
 * @returns {import('../../music/passage').Passage}
 */
export const firstNoteOf = passage => ({
  events: [{ notes: notesIn(passage).slice(0, 1), ticks: QUARTER }],
  bpm: 50,
});
