/** Measures a recording against the steps that the app asked for. */
import {
  RATE,
  clickDb,
  decibels,
  exactHz,
  peak,
} from '../../../testing/acoustics.mjs';

/** How far from its place a step is looked for. */
const SEARCH_SAMPLES = 0.02 * RATE;
/** A sound that is cut short has gone by then. */
const FADE_SAMPLES = 0.03 * RATE;

const largest = values => Math.max(...values.map(Math.abs));

function addInto(target, samples, at, gain) {
  samples.forEach((sample, i) => {
    target[at + i] += gain * sample;
  });
  return target;
}

/** Where, near `due`, the recording differs least from `samples`. A fade may lie over their start. */
function locate(recording, samples, due) {
  let best = { error: Infinity };
  const first = Math.max(0, due - SEARCH_SAMPLES);
  for (let at = first; at <= due + SEARCH_SAMPLES; at++) {
    let error = 0;
    for (let i = FADE_SAMPLES; i < samples.length && error < best.error; i++) {
      error += (recording[at + i] - samples[i]) ** 2;
    }
    best = error < best.error ? { at, error } : best;
  }
  return best.at;
}

/** Each step that sounds, with its notes, the sample it is due at and the one it was found at. */
function findSteps(recording, { steps, volume, askedAt, rate, noteOf }) {
  const found = [];
  let onset = 0;
  for (const { pitches, seconds, gain } of steps) {
    if (pitches.length > 0) {
      const notes = pitches.map(midi => ({
        midi,
        samples: noteOf(midi, seconds).map(sample => volume * gain * sample),
      }));
      const mix = new Float32Array(notes[0].samples.length);
      notes.forEach(({ samples }) => addInto(mix, samples, 0, 1));
      const due = (found[0]?.at ?? askedAt) + Math.round(onset * rate);
      found.push({ notes, mix, due, at: locate(recording, mix, due) });
    }
    onset += seconds;
  }
  return found;
}

/** A note's fundamental, once the notes beside it are taken away: their partials would pull it. */
function centsOff(recording, { at, mix }, { midi, samples }, rate) {
  const alone = recording.slice(at, at + mix.length);
  addInto(addInto(alone, mix, 0, -1), samples, 0, 1);
  const hz = 440 * 2 ** ((midi - 69) / 12);
  // The meters count in samples of 44.1 kHz, whatever the speaker's rate.
  return 1200 * Math.log2((exactHz(alone, hz) * rate) / RATE / hz);
}

export function measure(recording, sound, { overlaps, stopsDead }) {
  const { askedAt, rate } = sound;
  const steps = findSteps(recording, sound);
  const [first, ...later] = steps;
  const stray = steps
    .reduce(
      (rest, { mix, at }) => addInto(rest, mix, at, -1),
      recording.slice(),
    )
    .subarray(askedAt + (overlaps ? FADE_SAMPLES : 0));
  return {
    pitch: largest(
      steps.flatMap(step =>
        step.notes.map(note => centsOff(recording, step, note, rate)),
      ),
    ),
    delay: (1000 * Math.abs(first.at - askedAt)) / rate,
    onset: largest([0, ...later.map(({ at, due }) => at - due)]),
    click: clickDb(recording.subarray(stopsDead ? askedAt : 0)),
    peak: decibels(peak(recording)),
    stray: decibels(peak(stray) / peak(recording)),
  };
}
