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
/** The meter of pitch reads this far into a note. */
const PITCH_SAMPLES = 0.47 * RATE;

const largest = values => Math.max(...values.map(Math.abs));

function addInto(target, samples, at, gain) {
  samples.forEach((sample, i) => {
    target[at + i] += gain * sample;
  });
  return target;
}

/** Where, near `due`, the recording differs least from `samples`. A fade may lie over those before `from`. */
function locate(recording, samples, due, from) {
  let best = { error: Infinity };
  const first = Math.max(0, due - SEARCH_SAMPLES);
  for (let at = first; at <= due + SEARCH_SAMPLES; at++) {
    let error = 0;
    for (let i = from; i < samples.length && error < best.error; i++) {
      error += (recording[at + i] - samples[i]) ** 2;
    }
    best = error < best.error ? { at, error } : best;
  }
  return best.at;
}

/** What the steps ask for: notes, clicks and rests, each so many samples after the first. */
function scoreOf({ steps, volume, rate, noteOf, clickOf }) {
  const score = { chords: [], clicks: [], rests: [] };
  const samplesIn = seconds => Math.round(seconds * rate);
  let onset = 0;
  for (const { pitches, seconds, gain, clicks = [] } of steps) {
    if (pitches.length > 0) {
      const notes = pitches.map(midi => ({
        midi,
        samples: noteOf(midi, seconds).map(sample => volume * gain * sample),
      }));
      const mix = new Float32Array(notes[0].samples.length);
      notes.forEach(({ samples }) => addInto(mix, samples, 0, 1));
      score.chords.push({ notes, mix, after: samplesIn(onset) });
    } else {
      score.rests.push([onset, onset + seconds].map(samplesIn));
    }
    for (const { after, isStrong } of clicks) {
      const mix = clickOf(isStrong).map(sample => volume * sample);
      score.clicks.push({ mix, after: samplesIn(onset + after) });
    }
    onset += seconds;
  }
  return score;
}

const without = (recording, sounds) =>
  sounds.reduce(
    (left, { mix, at }) => addInto(left, mix, at, -1),
    recording.slice(),
  );

/** Where the sound starts, and where each chord and click is due and is found. Each kind is sought without the other. */
function find(recording, score, askedAt) {
  const [opening] = [...score.clicks, ...score.chords];
  const fade = opening.notes ? FADE_SAMPLES : 0;
  const start = locate(recording, opening.mix, askedAt, fade);
  const seek = (sounds, others, from) => {
    const alone = without(recording, others);
    return sounds.map(sound => {
      const due = start + sound.after;
      return { ...sound, due, at: locate(alone, sound.mix, due, from) };
    });
  };
  const clicksDue = score.clicks.map(({ mix, after }) => ({
    mix,
    at: start + after,
  }));
  const chords = seek(score.chords, clicksDue, fade);
  return { start, chords, clicks: seek(score.clicks, chords, 0) };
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
  const score = scoreOf(sound);
  const { start, chords, clicks } = find(recording, score, askedAt);
  const unclicked = without(recording, clicks);
  const stray = without(unclicked, chords).subarray(
    askedAt + (overlaps ? FADE_SAMPLES : 0),
  );
  const inRests = score.rests.map(([from, to]) =>
    peak(unclicked.subarray(start + from, start + to)),
  );
  return {
    pitch: largest(
      chords
        .filter(({ mix }) => mix.length >= PITCH_SAMPLES)
        .flatMap(chord =>
          chord.notes.map(note => centsOff(unclicked, chord, note, rate)),
        ),
    ),
    delay: (1000 * Math.abs(start - askedAt)) / rate,
    onset: largest([...chords, ...clicks].map(({ at, due }) => at - due)),
    click: clickDb(recording.subarray(stopsDead ? askedAt : 0)),
    peak: decibels(peak(recording)),
    rest: decibels(largest([0, ...inRests]) / peak(recording)),
    stray: decibels(peak(stray) / peak(recording)),
  };
}
