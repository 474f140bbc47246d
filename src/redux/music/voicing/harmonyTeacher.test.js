import { Note } from 'tonal';
import {
  cadenceOf,
  fourPartFaults,
  openChordFaults,
} from '../../../../testing/harmonyTeacher';

const faultsInC = (numerals, chords) =>
  fourPartFaults(
    numerals.split(' '),
    chords.split(', ').map(chord => chord.split(' ').map(Note.midi)),
    60,
  );

test.each([
  ['I IV V I', 'C3 E4 G4 C5, F3 F4 A4 C5, G3 D4 G4 B4, C3 E4 G4 C5'],
  ['V7 I', 'G2 B3 D4 F4, C3 G3 C4 E4'],
  ['V7 Imaj7', 'G2 G3 F4 B4, C3 G3 E4 B4'],
  ['♭II7 Imaj7', 'Db3 Ab3 B3 F4, C3 G3 B3 E4'],
  ['I64 V', 'G3 G4 C5 E5, G3 G4 B4 D5'],
  ['IV V6', 'F3 A3 C4 F4, B2 G3 D4 G4'],
])('the teacher passes %s as %s', (numerals, chords) => {
  expect(faultsInC(numerals, chords)).toEqual([]);
});

test.each([
  ['missing notes', 'I', 'C3 E4 G4'],
  ['out of range', 'I', 'C4 C5 E5 G5'],
  ['crossed voices', 'I', 'C3 G4 E4 C5'],
  ['wide gap', 'I', 'C3 E3 G3 C5'],
  ['wide gap', 'V', 'G2 G4 B4 D5'],
  ['muddy', 'V6', 'B2 D3 G3 D4'],
  ['wrong bass', 'I', 'E3 C4 G4 C5'],
  ['foreign note', 'I', 'C3 E4 G4 A4'],
  ['incomplete', 'I', 'C3 C4 E4 C5'],
  ['incomplete', 'iiø7', 'D3 D4 F4 C5'],
  ['doubled leading note', 'V', 'G3 B3 D4 B4'],
  ['single six-four bass', 'I64', 'G3 C4 E4 C5'],
  ['wide leap', 'I I', 'C3 C4 E4 G4, C3 G4 C5 E5'],
  ['wide leap', 'I I', 'C3 E4 G4 C5, C4 E4 G4 C5'],
  ['augmented move', 'iv V', 'F3 C4 Ab4 F5, G3 G4 B4 D5'],
  ['augmented move', 'IV V6', 'F3 F4 A4 C5, B3 D4 G4 D5'],
  ['augmented move', 'III IV', 'E3 E4 G#4 B4, F3 C4 F4 A4'],
  ['unresolved six-four', 'I64 V', 'G3 E4 G4 C5, G3 D4 B4 D5'],
  ['doubled diminished fifth', 'ii°6', 'F3 Ab3 D4 Ab4'],
  ['doubled leading note', 'iii', 'E3 B3 G4 B4'],
  ['octaves', 'IV V', 'F3 F4 A4 C5, G3 G4 B4 D5'],
  ['octaves', 'I V', 'C3 G3 C4 E4, G2 B3 G4 D5'],
  ['fifths', 'IV V', 'F3 C4 F4 A4, G3 D4 G4 B4'],
  ['fifths', 'I ii7', 'C3 G3 C4 E4, D3 A3 C4 F4'],
  ['hidden octaves', 'I V', 'C3 G3 C4 E4, G3 B3 D4 G4'],
  ['hidden fifths', 'I IV', 'C3 C4 E4 G4, F3 F4 A4 C5'],
  ['unresolved leading note', 'V I', 'G3 D4 G4 B4, C3 C4 E4 G4'],
  ['unresolved leading note', 'V vi', 'G3 B3 D4 G4, A3 A3 C4 E4'],
  ['unresolved seventh', 'V7 I', 'G2 B3 D4 F4, C3 C4 E4 G4'],
  ['doubled seventh', 'V7', 'G2 F3 B3 F4'],
])('the teacher finds "%s" in %s as %s', (fault, numerals, chords) => {
  expect(faultsInC(numerals, chords)).toContain(fault);
});

test.each([
  [[], [0, 4, 7], [0, 7, 12, 16]],
  [['moved bass'], [0, 4, 7], [4, 7, 16]],
  [['lost note'], [0, 4, 7, 10], [0, 10, 16]],
  [['added note'], [0, 4, 7, 10], [0, 7, 10, 12, 16]],
  [['not open'], [0, 4, 7], [0, 4, 7, 12]],
  [['out of order'], [0, 4, 7], [0, 12, 7, 16]],
  [['wide gap'], [0, 4, 7], [0, 4, 19]],
  [['wide gap'], [0, 5, 7], [0, 17, 19]],
  [['minor ninth'], [0, 3, 4, 7], [0, 3, 7, 16]],
])('the teacher finds %j in %j spread as %j', (faults, close, open) => {
  const found = openChordFaults(close, open);
  expect(found.slice(0, 1)).toEqual(faults);
});

test.each([
  ['ii6 V7 I', 'perfect'],
  ['i iv i', 'plagal'],
  ['I I64 V', 'imperfect'],
  ['iv V ♭VI', 'interrupted'],
  ['I V6 I', undefined],
  ['I V6 V', undefined],
  ['V I vi', undefined],
  ['I V I6', undefined],
])('the teacher hears %s end in the cadence %s', (numerals, cadence) => {
  expect(cadenceOf(numerals.split(' '))).toBe(cadence);
});
