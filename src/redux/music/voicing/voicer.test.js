import {
  fingerprintOf,
  fourPartFaults,
  openChordFaults,
} from '../../../../testing/harmonyTeacher';
import { getItem, idsOfTrack } from '../../catalogue/catalogue';
import { seededRandom } from '../../base/random';
import { TONICS } from '../keys';
import { openVoicingsOf } from './openChords';
import { canVoice, voice } from './voicer';

// Jest's sandbox makes each read of a global slow.
const { fromCharCode } = String;

const itemsOf = track => idsOfTrack(track).map(getItem);

/** The different voicings among some draws, which take the tonics in turn. */
function drawVoicings(numerals, draws, closes) {
  const random = seededRandom(5);
  const found = new Map();
  for (let draw = 0; draw < draws; draw++) {
    const tonic = TONICS[draw % TONICS.length];
    const chords = voice({ numerals, tonicMidi: tonic, closes }, random);
    const key = chords.reduce(
      (text, pitches) => text + fromCharCode.apply(null, pitches),
      `${tonic}`,
    );
    found.set(key, { tonic, chords });
  }
  return [...found.values()];
}

const faultsIn = (numerals, voicings) =>
  voicings
    .map(each => [each, fourPartFaults(numerals, each.chords, each.tonic)])
    .filter(([, faults]) => faults.length > 0);

const shapeOf = ({ chords, tonic }) =>
  chords.map(pitches => pitches.map(pitch => pitch - tonic)).join();

test.each(itemsOf('progression'))(
  '$abbrev has no fault in 10,000 draws, and 16 voicings or more',
  ({ numerals }) => {
    const voicings = drawVoicings(numerals, 10_000);
    expect(faultsIn(numerals, voicings).slice(0, 3)).toEqual([]);
    const some = voicings.slice(0, 200);
    expect(new Set(some.map(shapeOf)).size).toBeGreaterThanOrEqual(16);
  },
);

test.each(itemsOf('cadence'))(
  'every form of the $name has no fault from any tonic, and 16 voicings or more',
  ({ forms, closes }) => {
    for (const form of [...forms.major, ...forms.minor]) {
      const voicings = drawVoicings(form.split(' '), 360, closes);
      expect(faultsIn(form.split(' '), voicings).slice(0, 3)).toEqual([]);
      expect(new Set(voicings.map(shapeOf)).size).toBeGreaterThanOrEqual(16);
    }
  },
);

test('smooth moves are drawn more often than wide ones', () => {
  const random = seededRandom(5);
  const held = Array.from({ length: 500 }, () =>
    voice({ numerals: ['I', 'vi'], tonicMidi: 60 }, random),
  ).filter(([from, to]) => from.filter((at, i) => at === to[i]).length >= 2);
  expect(held.length).toBeGreaterThan(250);
});

test('chords that the rules leave no way to voice are refused', () => {
  const numerals = ['I', 'ii', 'iii', 'IV', 'V'];
  expect([60, 66].map(tonic => canVoice(numerals, tonic))).toEqual([
    true,
    false,
  ]);
});

test.each(itemsOf('chord'))(
  'every open voicing of $name keeps the rules and its fingerprint',
  ({ semitones }) => {
    const voicings = openVoicingsOf(semitones);
    expect(new Set(voicings.map(String)).size).toBeGreaterThanOrEqual(4);
    expect(voicings.flatMap(open => openChordFaults(semitones, open))).toEqual(
      [],
    );
    expect(new Set(voicings.map(open => fingerprintOf([open])))).toEqual(
      new Set([fingerprintOf([semitones])]),
    );
  },
);
