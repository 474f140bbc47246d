import { drawOne } from '../../base/random';
import { degreesOf, getItem, traitsOf } from '../../catalogue/catalogue';
import { fifthsOf, semitonesOf } from '../../music/degrees';
import { plainestRoot, spelt } from '../../music/notes';
import { QUARTER, WHOLE, notesIn } from '../../music/passage';
import { rootsFor } from '../../music/roots';
import { nearestVoicing, openVoicingsOf } from '../../music/voicing/openChords';
import { ROOT_RANGES } from '../../settings/settingsSlice';

/** Intervals, chords and scales: notes over a root, together or in turn. */

/** @typedef {import('../shapes').Question} Question */
/** @typedef {import('../../music/passage').Passage} Passage */

/** Notes together last 1.5 s at any tempo, which is a whole note at this one. */
const HARMONIC_BPM = 160;
const LOWEST_GUESS_MIDI = 32;

/**
 * The ways that a sound's notes can lie above its lowest.
 * @param {string} itemId
 * @param {boolean | undefined} isOpen
 */
function voicingsOf(itemId, isOpen) {
  const { semitones } = getItem(itemId);
  return isOpen ? openVoicingsOf(semitones) : [semitones];
}

/**
 * @param {number[]} voicing
 * @param {number[]} names Along the line of fifths.
 * @param {Pick<Question, 'mode' | 'rootMidi'> & {bpm: number}} frame
 * @returns {Passage}
 */
function passageOf(voicing, names, { mode, rootMidi, bpm }) {
  const notes = spelt(
    voicing.map(height => rootMidi + height),
    names,
  );
  if (mode === 'harmonic') {
    return { events: [{ notes, ticks: WHOLE }], bpm: HARMONIC_BPM };
  }
  const rising = notes.map(note => ({ notes: [note], ticks: QUARTER }));
  return { events: mode === 'descending' ? rising.reverse() : rising, bpm };
}

/**
 * @param {import('../shapes').Target} target
 * @param {import('../shapes').Context} context
 */
export function drawRoot(
  { pool, mode },
  { rootMidi, settings, previous, random },
) {
  if (rootMidi) {
    return rootMidi;
  }
  const voicings = pool.itemIds.flatMap(id =>
    voicingsOf(id, pool.voicing === 'open'),
  );
  const roots = rootsFor(
    // Of notes in turn, only the top one can be out of range.
    mode === 'harmonic' ? voicings : voicings.map(notes => notes.slice(-1)),
    ROOT_RANGES[settings.range],
  );
  return drawOne(
    roots.filter(root => root !== previous?.rootMidi),
    random,
  );
}

/**
 * A sound from the root that gives it the fewest accidentals.
 * @param {string} itemId
 * @param {Pick<Question, 'mode' | 'rootMidi' | 'isOpen'> & {bpm: number}} frame
 * @param {import('../../base/random').Random} random
 */
export function drawStack(itemId, frame, random) {
  const degrees = degreesOf(itemId);
  const steps = degrees.map(fifthsOf);
  const root = plainestRoot(frame.rootMidi - semitonesOf(degrees[0]), steps);
  const voicing = drawOne(voicingsOf(itemId, frame.isOpen), random);
  return passageOf(
    voicing,
    steps.map(step => root + step),
    frame,
  );
}

/** @param {Question} question */
const isFallingPair = ({ mode, parts }) =>
  mode === 'descending' && traitsOf(parts[0].itemId).form === 'distance';

/**
 * The note that every choice shares: the lowest, or a falling interval's first,
 * so that the two differ in one note only.
 * @param {Question} question
 */
export function sharedNoteOf(question) {
  const notes = notesIn(question.passage);
  const isLast = question.mode === 'descending' && !isFallingPair(question);
  return notes[isLast ? notes.length - 1 : 0];
}

/**
 * Another sound from the note that it shares with a question, which keeps its name.
 * @param {string} itemId
 * @param {Question} question
 */
export function stackLike(itemId, question) {
  const { mode, passage, isOpen } = question;
  const shared = sharedNoteOf(question);
  const place = isFallingPair(question) ? 1 : 0;
  const steps = degreesOf(itemId).map(fifthsOf);
  const lowest = shared.midi - getItem(itemId).semitones[place];
  const octavesUp = Math.max(0, Math.ceil((LOWEST_GUESS_MIDI - lowest) / 12));
  const asked = notesIn(passage).map(note => note.midi - question.rootMidi);
  return passageOf(
    nearestVoicing(voicingsOf(itemId, isOpen), asked),
    steps.map(step => shared.fifths + step - steps[place]),
    { mode, rootMidi: lowest + 12 * octavesUp, bpm: passage.bpm },
  );
}
