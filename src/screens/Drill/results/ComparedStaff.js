import { useMemo } from 'react';
import { GUESS_TAG } from '../../../redux/drill/listening';
import { WHOLE, pitchesIn } from '../../../redux/music/passage';
import { Staff } from '../../shared/staff/Staff';
import { useSoundingEvent } from '../../shared/useSound';
import { useNames } from '../../words/names';
import { useResultWidth } from './useResultWidth';

/** @typedef {import('../../../redux/music/notes').Note} Note */
/** @typedef {import('../../../redux/music/passage').Event} Event */
/** @typedef {import('../../shared/staff/Staff').Mark} Mark */
/** @typedef {import('../../words/names').Names} Names */
/** @typedef {import('../../../redux/exercises/views').Comparison} Comparison */

/** @type {(notes: Note[], note: Note) => boolean} */
const holds = (notes, { midi }) => notes.some(each => each.midi === midi);

/**
 * What follows the answer: a wrong chord whole, or else the notes that were added.
 * @param {Comparison} facts
 * @returns {Event[]}
 */
function guessIn({ passage, guessed, lacked, added }) {
  const isChord = passage.events[0].notes.length > 1;
  const isWrong = lacked.length + added.length > 0;
  const once = added.filter(
    (note, place) => added.findIndex(n => n.fifths === note.fifths) === place,
  );
  const chords = isChord && isWrong ? [guessed] : once.map(note => [note]);
  return chords.map(notes => ({ notes, ticks: WHOLE }));
}

/**
 * @param {Event} event
 * @param {Note[]} lacked
 * @param {Names} names
 * @returns {Mark}
 */
function answerMark({ notes }, lacked, names) {
  const missed = notes.filter(note => holds(lacked, note));
  return {
    tone: notes.map(note => (missed.includes(note) ? 'warm' : undefined)),
    label: notes.map(names.note).join(' '),
    labelTone: missed.length === notes.length ? 'warm' : undefined,
  };
}

/**
 * @param {Event} event
 * @param {boolean} isFirst
 * @param {Note[]} added
 * @param {Names} names
 * @returns {Mark}
 */
function guessMark({ notes }, isFirst, added, names) {
  const name = notes.length > 1 ? 'guess' : names.note(notes[0]);
  return {
    tone: notes.map(note => (holds(added, note) ? 'wrong' : undefined)),
    label: isFirst ? `your ${name}` : name,
    labelTone: 'wrong',
    aside: 'your guess',
  };
}

/**
 * The answer on a staff, and after it in red where a guess went wrong.
 * @param {{facts: Comparison}} props
 */
export function ComparedStaff({ facts }) {
  const names = useNames();
  const sounding = useSoundingEvent();
  const { events: answer } = facts.passage;
  const passage = useMemo(
    () => ({
      ...facts.passage,
      events: [...facts.passage.events, ...guessIn(facts)],
    }),
    [facts],
  );
  // By pitch, since a guess or any other answer may be what plays.
  const matches = passage.events.flatMap((event, place) =>
    String(pitchesIn(event)) === String(sounding?.pitches) ? place : [],
  );
  return (
    <Staff
      passage={passage}
      width={useResultWidth()}
      lit={matches.at(sounding?.tag === GUESS_TAG ? -1 : 0)}
      marks={passage.events.map((event, place) =>
        place < answer.length
          ? answerMark(event, facts.lacked, names)
          : guessMark(event, place === answer.length, facts.added, names),
      )}
    />
  );
}
