import { getItem, traitsOf } from '../catalogue/catalogue';
import { stepOf } from '../playback/steps';
import { drawOne } from '../random';
import { ROOT_RANGES } from '../settings/settingsSlice';
import { rootsFor } from './roots';

/** @typedef {import('./exercises').Question} Question */
/** @typedef {import('./exercises').Mode} Mode */

const HARMONIC_SECONDS = 1.5;
const BEATS_A_CHORD = 2;
const LOWEST_GUESS_MIDI = 32;

/**
 * A sound's steps from its root in playing order, grouped where they sound
 * together. A falling fifth is `[[7], [0]]`.
 * @param {string} itemId
 * @param {Mode} mode
 */
function shapeOf(itemId, mode) {
  const { voicings, semitones } = getItem(itemId);
  const rising =
    voicings ??
    (mode === 'harmonic' ? [semitones] : semitones.map(step => [step]));
  return mode === 'descending' ? [...rising].reverse() : rising;
}

/**
 * @param {string} itemId
 * @param {Pick<Question, 'mode' | 'rootMidi' | 'beat'>} question
 */
function stepsOf(itemId, { mode, rootMidi, beat }) {
  const together =
    traitsOf(itemId).form === 'sequence'
      ? BEATS_A_CHORD * beat
      : HARMONIC_SECONDS;
  return shapeOf(itemId, mode).map(chord =>
    stepOf(
      chord.map(step => rootMidi + step),
      mode === 'harmonic' ? together : beat,
    ),
  );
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
function drawRoot({ pool, itemId, mode }, { settings, previous, random }) {
  const roots = rootsFor(
    pool.itemIds.flatMap(id => shapeOf(id, mode)),
    ROOT_RANGES[settings.range],
    { everyKey: traitsOf(itemId).form === 'sequence' },
  );
  return drawOne(
    roots.filter(root => root !== previous?.rootMidi),
    random,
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
    };
    return {
      exercise: 'name',
      ...frame,
      steps: stepsOf(itemId, frame),
      parts: [{ itemId, step: 0 }],
      choices: pool.itemIds,
    };
  },

  soundOf: (question, [answerId]) =>
    stepsOf(answerId, {
      ...question,
      rootMidi: rootOfAnswer(question, answerId),
    }),
};
