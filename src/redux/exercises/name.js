import { getItem, traitsOf } from '../catalogue/catalogue';
import { pitchesOf, stepOf } from '../playback/steps';
import { drawOne } from '../base/random';
import { ROOT_RANGES } from '../settings/settingsSlice';
import { chordSteps, chordStepsLike } from './chordSteps';
import { drawTonic } from './key';
import { rootsFor } from './roots';
import { nearestVoicing, openVoicingsOf } from '../music/voicing/openChords';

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
 * @param {number[]} voicing
 * @param {Frame} frame
 */
function stepsOf(voicing, { mode, rootMidi, beat }) {
  const pitches = voicing.map(step => rootMidi + step);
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
    const { numerals } = getItem(itemId);
    const { random } = context;
    return {
      exercise: 'name',
      ...frame,
      steps: numerals
        ? chordSteps({ numerals }, frame, random)
        : stepsOf(drawOne(voicingsOf(itemId, frame.isOpen), random), frame),
      parts: [{ itemId, step: 0 }],
      choices: pool.itemIds,
    };
  },

  soundOf(question, [answerId]) {
    const { parts, steps, rootMidi, isOpen } = question;
    const { numerals } = getItem(answerId);
    if (answerId === parts[0].itemId) {
      return steps;
    }
    if (numerals) {
      return chordStepsLike({ numerals }, question);
    }
    const asked = pitchesOf(steps).map(midi => midi - rootMidi);
    return stepsOf(nearestVoicing(voicingsOf(answerId, isOpen), asked), {
      ...question,
      rootMidi: rootOfAnswer(question, answerId),
    });
  },
};
