import { Chord, Collection, Interval, Key, Note, Range } from 'tonal';
import { meaningOf } from '../../../testing/harmonyTeacher';
import {
  ascii,
  chordOf,
  intervalOf,
  scaleOf,
} from '../../../testing/tonalNames';
import { getItem, idsOfTrack } from '../catalogue/catalogue';
import { LESSONS } from '../catalogue/lessons';
import { TRAITS } from '../catalogue/tracks';
import { drawOne, seededRandom } from '../base/random';
import { ask, exampleOf } from './exercises';
import { TONICS } from './key';
import { withOctave } from './noteNames';
import { notesIn, spell } from './spelling';

const SETTINGS = { tempoBpm: 100, range: 'mid' };
const ROOTS = Range.numeric([48, 59]);

const question = (itemId, rootMidi, mode = 'ascending') =>
  exampleOf({ itemId, mode }, SETTINGS, rootMidi);
const namesIn = spelling => notesIn(spelling).map(note => ascii(note.name));
const accidentalsIn = names =>
  [...new Set(names)].join('').replace(/[A-G]/g, '').length;
const itemsOf = track => idsOfTrack(track).map(getItem);

const isPlayed = note => Note.midi(ascii(withOctave(note))) === note.midi;

/** From every root, the names are `expected` of their first, are the notes played, and no other root is plainer. */
function confirm({ id }, expected) {
  for (const rootMidi of ROOTS) {
    const spelling = spell(question(id, rootMidi));
    const names = namesIn(spelling);
    expect(names).toEqual(expected(names[0], spelling));
    expect(notesIn(spelling).filter(note => !isPlayed(note))).toEqual([]);
    const root = /^[A-G][#b]*/.exec(ascii(spelling.title))?.[0] ?? names[0];
    const respelt = names.map(name =>
      Note.transpose(name, Interval.distance(root, Note.enharmonic(root))),
    );
    expect(accidentalsIn(names)).toBeLessThanOrEqual(accidentalsIn(respelt));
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
    confirm(item, (_, { title }) => chordOf(title).notes);
  },
);

test.each(itemsOf('scale'))('tonal confirms $name from every root', item => {
  expect.hasAssertions();
  confirm(item, (root, { title }) => {
    const [tonic, ...words] = title.split(' ');
    const steps = scaleOf(words.join(' '));
    return [...steps.map(Note.transposeFrom(ascii(tonic))), root];
  });
});

/** The key is one that has a signature, and each step's names are its label's in that key. */
function confirmInKey(spelling, quality) {
  const { title, from, steps } = spelling;
  const key = Key[`${quality}Key`](ascii(from));
  expect(title).toBe(`${from} ${quality}`);
  expect(Math.abs(key.alteration)).toBeLessThanOrEqual(7);
  expect(notesIn(spelling).filter(note => !isPlayed(note))).toEqual([]);
  const isWrong = ({ label, symbol, notes }) => {
    const names = notes.map(note => ascii(note.name));
    if (notes.length === 1) {
      const name = Note.transpose(key.tonic, intervalOf(label));
      return names[0] !== name || ascii(symbol) !== name;
    }
    const { interval, type, inversion } = meaningOf(label);
    const tones = Chord.getChord(
      type || 'M',
      Note.transpose(key.tonic, interval),
    ).notes;
    const written = chordOf(symbol).notes;
    return (
      `${written}` !== `${Collection.rotate(inversion, tones)}` ||
      names[0] !== written[0] ||
      names.some(name => !tones.includes(name))
    );
  };
  expect(steps.filter(isWrong)).toEqual([]);
}

test.each(itemsOf('progression'))(
  'tonal confirms the chords of $name in every key',
  ({ id, numerals }) => {
    const isMinor = numerals.includes('i') || numerals.includes('i7');
    for (const rootMidi of TONICS) {
      const spelling = spell(question(id, rootMidi, 'harmonic'));
      expect(spelling.steps.map(step => step.label)).toEqual(numerals);
      confirmInKey(spelling, isMinor ? 'minor' : 'major');
    }
  },
);

test.each(['degree', 'numeral', 'cadence'].flatMap(itemsOf))(
  'tonal confirms $name in every key',
  ({ id, track }) => {
    const random = seededRandom(2);
    expect.hasAssertions();
    for (const quality of ['major', 'minor']) {
      const pool = { exercise: 'inKey', itemIds: [id], keys: [quality] };
      const target = { pool, itemId: id, mode: TRAITS[track].usualMode };
      for (const rootMidi of TONICS) {
        const asked = ask(target, { settings: SETTINGS, random, rootMidi });
        confirmInKey(spell(asked), quality);
      }
    }
  },
);

test.each(LESSONS.filter(lesson => lesson.exercise === 'dictation'))(
  'tonal confirms the lines of $id, and guesses at them, in every key',
  pool => {
    const random = seededRandom(2);
    const drawId = () => drawOne(pool.itemIds, random);
    expect.hasAssertions();
    for (const rootMidi of TONICS) {
      const target = { pool, itemId: drawId(), mode: pool.modes[0] };
      const asked = ask(target, { settings: SETTINGS, random, rootMidi });
      confirmInKey(spell(asked), pool.keys[0]);
      confirmInKey(spell(asked, asked.parts.map(drawId)), pool.keys[0]);
    }
  },
);

test.each([
  ['scale-lydian', 60, 'C Lydian', 'C D E F# G A B C'],
  ['scale-natural-minor', 61, 'C♯ natural minor', 'C# D# E F# G# A B C#'],
  ['scale-phrygian-dominant', 60, 'C Phrygian dominant', 'C Db E F G Ab Bb C'],
  ['scale-hungarian-minor', 60, 'C Hungarian minor', 'C D Eb F# G Ab B C'],
  ['scale-melodic-minor', 60, 'C melodic minor', 'C D Eb F G A B C'],
  ['scale-whole-tone', 60, 'C whole tone', 'C D E F# G# A# C'],
  ['chord-69', 60, 'C6/9', 'C E G A D'],
  ['chord-minmaj7', 60, 'Cm(maj7)', 'C Eb G B'],
  ['chord-minadd9', 60, 'Cm(add9)', 'C Eb G D'],
  ['chord-maj-inv1', 64, 'C/E', 'E G C'],
  ['chord-dom7-inv3', 58, 'C7/B♭', 'Bb C E G'],
  ['chord-aug', 60, 'Caug', 'C E G#'],
  ['chord-maj', 61, 'D♭', 'Db F Ab'],
  ['chord-min', 61, 'C♯m', 'C# E G#'],
  ['chord-dim7', 60, 'Cdim7', 'C Eb Gb Bbb'],
])('%s from %i is %s: %s', (itemId, rootMidi, title, names) => {
  const spelling = spell(question(itemId, rootMidi));
  expect([spelling.title, namesIn(spelling).join(' ')]).toEqual([title, names]);
});

test('a guess keeps the name of the note that it shares', () => {
  expect(namesIn(spell(question('int-maj3', 56), ['int-min2']))).toEqual([
    'Ab',
    'Bbb',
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

test('a guessed progression is written in a key that has a signature', () => {
  const asked = question('prog-1-5-1', 61, 'harmonic');
  expect(spell(asked).title).toBe('D♭ major');
  expect(spell(asked, ['prog-minor-1-5-1']).title).toBe('C♯ minor');
});
