import { getItem, traitsOf } from '../catalogue/catalogue';
import { stepOf } from '../playback/steps';
import { drawOne, seededRandom } from '../random';
import { ROOT_RANGES } from '../settings/settingsSlice';
import { chordSteps } from './chordSteps';
import { drawTonic } from './key';
import { rootsFor } from './roots';
import { openVoicingsOf } from './voicing/openChords';

/** @typedef {import('./exercises').Question} Question */
/** @typedef {Pick<Question, 'mode' | 'rootMidi' | 'beat' | 'isOpen'>} Frame */

const HARMONIC_SECONDS = 1.5;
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
 * @param {string} itemId
 * @param {Frame} frame
 * @param {import('../random').Random} random
 */
function stepsOf(itemId, frame, random) {
  const { mode, rootMidi, beat, isOpen } = frame;
  const { numerals } = getItem(itemId);
  if (numerals) {
    return chordSteps(numerals, frame, random);
  }
  const pitches = drawOne(voicingsOf(itemId, isOpen), random).map(
    step => rootMidi + step,
  );
  if (mode === 'harmonic') {
    return [stepOf(pitches, HARMONIC_SECONDS)];
  }
  const rising = pitches.map(pitch => stepOf([pitch], beat));
  return mode === 'descending' ? rising.reverse() : rising;
}

/**
 * A falling interval starts on the question's first note, so that the two
 * differ in one note only. Any other answer keeps the root.
 * @param {Question} question
 * @param {string} answerId
 */
function rootOfAnswer({ mode, rootMidi, steps }, answerId) {
  if (mode !== 'descending' || traitsOf(answerId).form !== 'distance') {
    return rootMidi;
  }
  const root = steps[0].pitches[0] - getItem(answerId).semitones[1];
  return root + 12 * Math.max(0, Math.ceil((LOWEST_GUESS_MIDI - root) / 12));
}

/**
 * @param {import('./exercises').Target} target
 * @param {import('./exercises').Context} context
 */
function drawRoot({ pool, itemId, mode }, context) {
  if (getItem(itemId).numerals) {
    return drawTonic(context);
  }
  const voicings = pool.itemIds.flatMap(id =>
    voicingsOf(id, pool.voicing === 'open'),
  );
  const roots = rootsFor(
    // Of notes in turn, only the top one can be out of range.
    mode === 'harmonic' ? voicings : voicings.map(notes => notes.slice(-1)),
    ROOT_RANGES[context.settings.range],
  );
  return drawOne(
    roots.filter(root => root !== context.previous?.rootMidi),
    context.random,
  );
}

/**
 * Name one sound, heard with no key.
 * @type {import('./exercises').Exercise}
 */
export const name = {
  ask(target, context) {
    const { pool, itemId, mode } = target;
    const frame = {
      mode,
      rootMidi: context.rootMidi ?? drawRoot(target, context),
      beat: 60 / context.settings.tempoBpm,
      isOpen: pool.voicing === 'open',
    };
    return {
      exercise: 'name',
      ...frame,
      steps: stepsOf(itemId, frame, context.random),
      parts: [{ itemId, step: 0 }],
      choices: pool.itemIds,
    };
  },

  soundOf: (question, [answerId]) =>
    answerId === question.parts[0].itemId
      ? question.steps
      : stepsOf(
          answerId,
          { ...question, rootMidi: rootOfAnswer(question, answerId) },
          seededRandom(1),
        ),
};
