import { Chord, Interval, Note, Range, RomanNumeral, Scale } from 'tonal';
import { getItem, idsOfTrack } from '../catalogue/catalogue';
import { exampleOf } from './exercises';
import { withOctave } from './noteNames';
import { notesIn, spell } from './spelling';

const SETTINGS = { tempoBpm: 100, range: 'mid' };
const ROOTS = Range.numeric([48, 59]);

const ascii = text => text.replaceAll('♯', '#').replaceAll('♭', 'b');
const question = (itemId, rootMidi, mode = 'ascending') =>
  exampleOf({ itemId, mode }, SETTINGS, rootMidi);
const namesIn = spelling => notesIn(spelling).map(note => ascii(note.name));
const accidentalsIn = names =>
  [...new Set(names)].join('').replace(/[A-G]/g, '').length;
const itemsOf = track => idsOfTrack(track).map(getItem);

/** From every root, the names are `expected` of their root, are the notes played, and no other root is plainer. */
function confirm({ id }, expected) {
  for (const rootMidi of ROOTS) {
    const spelling = spell(question(id, rootMidi));
    const names = namesIn(spelling);
    expect(names).toEqual(expected(names[0], spelling));
    for (const note of notesIn(spelling)) {
      expect(Note.midi(ascii(withOctave(note)))).toBe(note.midi);
    }
    const other = Note.enharmonic(names[0]);
    const respelt = names.map(name =>
      Note.transpose(name, Interval.distance(names[0], other)),
    );
    if (!getItem(id).inversion) {
      expect(accidentalsIn(names)).toBeLessThanOrEqual(accidentalsIn(respelt));
    }
  }
}

test.each(itemsOf('interval'))('tonal confirms $name from every root', item => {
  const size = item.abbrev === 'TT' ? 'A4' : item.abbrev;
  expect.hasAssertions();
  confirm(item, root => [root, Note.transpose(root, size)]);
});

test.each(itemsOf('chord'))(
  'tonal confirms $name and its symbol from every root',
  item => {
    expect.hasAssertions();
    confirm(item, (_, { title }) => Chord.get(ascii(title)).notes);
  },
);

test.each(itemsOf('scale'))('tonal confirms $name from every root', item => {
  const type = item.name.toLowerCase().replace(/natural | scale| \(.*/g, '');
  expect.hasAssertions();
  confirm(item, root => [...Scale.get(`${root} ${type}`).notes, root]);
});

test.each(itemsOf('progression'))(
  'tonal confirms the chords of $name in every key',
  ({ id }) => {
    for (const rootMidi of ROOTS) {
      const { from, steps } = spell(question(id, rootMidi, 'harmonic'));
      for (const { label, symbol, notes } of steps) {
        const chord = Chord.get(ascii(symbol));
        const { interval } = RomanNumeral.get(ascii(label));
        expect(chord.tonic).toBe(Note.transpose(ascii(from), interval));
        expect(chord.notes).toEqual(
          expect.arrayContaining(notes.map(note => ascii(note.name))),
        );
      }
    }
  },
);

test.each([
  ['scale-lydian', 60, 'C Lydian', 'C D E F# G A B C'],
  ['scale-natural-minor', 61, 'C♯ natural minor', 'C# D# E F# G# A B C#'],
  ['chord-aug', 60, 'Caug', 'C E G#'],
  ['chord-maj', 61, 'D♭', 'Db F Ab'],
  ['chord-min', 61, 'C♯m', 'C# E G#'],
  ['chord-dim7', 60, 'Cdim7', 'C Eb Gb Bbb'],
])('%s from %i is %s: %s', (itemId, rootMidi, title, names) => {
  const spelling = spell(question(itemId, rootMidi));
  expect([spelling.title, namesIn(spelling).join(' ')]).toEqual([title, names]);
});

test('a guess keeps the name of the note that it shares, unless that takes a double flat', () => {
  expect(namesIn(spell(question('int-maj3', 56), ['int-min2']))).toEqual([
    'G#',
    'A',
  ]);
  expect(namesIn(spell(question('chord-maj', 61), ['chord-min']))).toEqual([
    'Db',
    'Fb',
    'Ab',
  ]);
  const falling = question('int-p5', 59, 'descending');
  expect(namesIn(spell(falling))).toEqual(['F#', 'B']);
  expect(namesIn(spell(falling, ['int-maj3']))).toEqual(['F#', 'D']);
});
