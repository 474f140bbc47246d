import { Note, Range } from 'tonal';
import { chordsOf } from '../../../../testing/passages';
import {
  RATE,
  between,
  clickDb,
  decibels,
  exactHz,
  heardHz,
  highPass,
  lufs,
  midiOf,
  partialAt,
  peak,
  strongestAliasDb,
  strongestTrebleDb,
} from '../../../../testing/acoustics.mjs';
import { ITEMS, getItem, idsOfTrack } from '../../catalogue/catalogue';
import { exampleOf } from '../../exercises/exercises';
import { TONICS } from '../../music/keys';
import { chordIn } from '../../music/voicing/chordShapes';
import { openVoicingsOf } from '../../music/voicing/openChords';
import { stepOf } from '../steps';
import { TIMBRES, renderNote } from './renderNote';

const ALL_NOTES = Range.numeric([32, 84]);
const PROMPT_NOTES = Range.numeric([43, 84]);

const hzOf = midi => Note.freq(Note.fromMidi(midi));
const notes = Object.fromEntries(
  TIMBRES.map(timbre => [
    timbre,
    Object.fromEntries(
      ALL_NOTES.map(midi => [midi, renderNote(timbre, midi, 1.5)]),
    ),
  ]),
);

const itemsOf = track => idsOfTrack(track).map(getItem);

const STACKS = [
  ...itemsOf('interval').map(item => item.semitones),
  ...itemsOf('chord').flatMap(({ semitones }) => [
    semitones,
    ...openVoicingsOf(semitones),
  ]),
].flatMap(steps =>
  ALL_NOTES.map(root => steps.map(step => root + step)).filter(
    pitches => pitches.at(-1) <= 84,
  ),
);
const NUMERALS = new Set(
  ITEMS.flatMap(({ numerals = [], forms = {} }) =>
    numerals.concat(
      Object.values(forms)
        .flat()
        .flatMap(form => form.split(' ')),
    ),
  ),
);
const FOUR_PARTS = TONICS.flatMap(rootMidi => [
  ...[...NUMERALS].flatMap(numeral => chordIn(numeral, rootMidi % 12).shapes),
  ...['deg-3', 'deg-b3'].flatMap(itemId =>
    chordsOf(
      exampleOf({ itemId, mode: 'ascending', rootMidi }, { tempoBpm: 60 }).lead
        .cadence,
    ).filter(pitches => pitches.length > 0),
  ),
]);
/** All that can sound together, at every range and in every voicing. */
const TOGETHER = [...STACKS, ...FOUR_PARTS].map(pitches => stepOf(pitches, 2));

function mix([first, ...others]) {
  const sum = first.slice();
  for (const samples of others) {
    for (let i = 0; i < sum.length; i++) {
      sum[i] += samples[i];
    }
  }
  return sum;
}

describe('the meters', () => {
  const wave = shape =>
    Float32Array.from({ length: 1.5 * RATE }, (_, i) => shape(i / RATE));
  const sine = hz => wave(time => Math.sin(2 * Math.PI * hz * time));

  test('read a reference sine rightly', () => {
    expect(lufs(sine(997))).toBeCloseTo(-3.01, 1);
    expect(exactHz(sine(441.3), 440)).toBeCloseTo(441.3, 2);
  });

  test('catch a naive saw and a note cut dead', () => {
    const saw = wave(time => ((time * 440) % 1) - 0.5);
    expect(strongestAliasDb(saw, 440)).toBeGreaterThan(-40);
    expect(strongestTrebleDb(saw)).toBeGreaterThan(-40);
    expect(clickDb(sine(440).subarray(0, 25))).toBeGreaterThan(-20);
  });
});

describe.each(TIMBRES)('%s', timbre => {
  const worst = (midis, measure) =>
    Math.max(...midis.map(midi => measure(notes[timbre][midi], midi)));

  test('every note is heard as itself, and is within 1 cent', () => {
    expect(ALL_NOTES.map(midi => midiOf(notes[timbre][midi]))).toEqual(
      ALL_NOTES,
    );
    const cents = (samples, midi) =>
      Math.abs(1200 * Math.log2(exactHz(samples, hzOf(midi)) / hzOf(midi)));
    expect(worst(ALL_NOTES, cents)).toBeLessThanOrEqual(1);
  });

  test('no note has an alias above −90 dB', () => {
    const alias = (samples, midi) =>
      timbre === 'piano'
        ? strongestTrebleDb(samples)
        : strongestAliasDb(samples, exactHz(samples, hzOf(midi)));
    expect(worst(ALL_NOTES, alias)).toBeLessThanOrEqual(-90);
  });

  test('with all its partials, no note is heard more than 3.5 cents out', () => {
    const cents = (samples, midi) =>
      Math.abs(1200 * Math.log2(heardHz(samples) / hzOf(midi)));
    expect(worst(ALL_NOTES, cents)).toBeLessThanOrEqual(3.5);
  });

  test('no note clicks at its start or end, at the slowest or fastest tempo', () => {
    const click = (samples, midi) =>
      Math.max(clickDb(samples), clickDb(renderNote(timbre, midi, 60 / 160)));
    expect(worst(ALL_NOTES, click)).toBeLessThanOrEqual(-55);
  });

  test('no note, chord or four-part harmony peaks above −1 dBFS', () => {
    // A shorter note is the start of the longest, which is two beats at 60 BPM.
    const longest = Object.fromEntries(
      ALL_NOTES.map(midi => [midi, renderNote(timbre, midi, 2)]),
    );
    const peaks = Object.fromEntries(
      ALL_NOTES.map(midi => [midi, peak(longest[midi])]),
    );
    // The sum of its notes' peaks bounds a chord, so only the highest need mixing.
    const suspects = TOGETHER.map(({ pitches, gain }) => ({
      pitches,
      gain,
      bound: decibels(gain * pitches.reduce((sum, at) => sum + peaks[at], 0)),
    }))
      .sort((a, b) => b.bound - a.bound)
      .filter(({ bound }, place) => place < 20 || bound > -1);
    const mixed = suspects.map(({ pitches, gain }) =>
      decibels(gain * peak(mix(pitches.map(midi => longest[midi])))),
    );
    expect(decibels(Math.max(...Object.values(peaks)))).toBeLessThanOrEqual(-1);
    expect(Math.max(...mixed)).toBeLessThanOrEqual(-1);
  });

  test('through a phone speaker, G2 is within 6 dB of C5', () => {
    const [g2, c5] = [43, 72].map(midi =>
      lufs(highPass(notes[timbre][midi], 450, 4)),
    );
    expect(Math.abs(g2 - c5)).toBeLessThanOrEqual(6);
  });
});

test('all notes of all timbres are within 1 LU, and −23 LUFS or louder', () => {
  const loudness = TIMBRES.flatMap(timbre =>
    PROMPT_NOTES.map(midi => lufs(notes[timbre][midi])),
  );
  expect(Math.max(...loudness) - Math.min(...loudness)).toBeLessThanOrEqual(1);
  expect(Math.min(...loudness)).toBeGreaterThanOrEqual(-23);
});

describe('character', () => {
  const fallPerSecond = (samples, hz) =>
    decibels(
      partialAt(samples, hz, 0.2).level / partialAt(samples, hz, 1.2).level,
    );

  test('the organ holds its level', () => {
    expect(fallPerSecond(notes.organ[60], hzOf(60))).toBeCloseTo(0, 1);
  });

  test('the synth opens bright and mellows', () => {
    const treble = highPass(notes.synth[60], 4000, 4);
    const [early, late] = [0.01, 0.5].map(from =>
      peak(between(treble, from, from + 0.02)),
    );
    expect(decibels(early / late)).toBeGreaterThan(6);
  });
});
