import { Chord, Collection, Interval, Key, Note, Range } from 'tonal';
import { meaningOf } from '../../../testing/harmonyTeacher';
import {
  ascii,
  chordOf,
  intervalOf,
  scaleOf,
} from '../../../testing/tonalNames';
import { getItem, idsOfTrack } from '../../redux/catalogue/catalogue';
import { LESSONS } from '../../redux/catalogue/lessons';
import { TRAITS } from '../../redux/catalogue/tracks';
import { drawOne, seededRandom } from '../../redux/base/random';
import {
  ask,
  exampleOf,
  explain,
  soundOf,
} from '../../redux/exercises/exercises';
import { TONICS } from '../../redux/music/keys';
import { notesIn } from '../../redux/music/passage';
import { namesFor } from './names';

const {
  key: keyName,
  note: noteName,
  stack: stackTitle,
  symbol: symbolOf,
  withOctave,
} = namesFor('letters', 'do', 'figures');

const SETTINGS = { tempoBpm: 100, range: 'mid' };
const ROOTS = Range.numeric([48, 59]);

const question = (itemId, rootMidi, mode = 'ascending') =>
  exampleOf({ itemId, mode, rootMidi }, SETTINGS);
const namesIn = passage => notesIn(passage).map(note => ascii(noteName(note)));
const titleOf = asked => {
  const facts = explain(asked, null);
  return facts.view === 'stack' ? stackTitle(facts) : '';
};
const accidentalsIn = names =>
  [...new Set(names)].join('').replace(/[A-G]/g, '').length;
const itemsOf = track => idsOfTrack(track).map(getItem);

const isPlayed = note => Note.midi(ascii(withOctave(note))) === note.midi;

/** From every root, the names are `expected` of their first, are the notes played, and no other root is plainer. */
function confirm({ id }, expected) {
  for (const rootMidi of ROOTS) {
    const asked = question(id, rootMidi);
    const [{ passage }, title] = [asked, titleOf(asked)];
    const names = namesIn(passage);
    expect(names).toEqual(expected(names[0], { title }));
    expect(notesIn(passage).filter(note => !isPlayed(note))).toEqual([]);
    const root = /^[A-G][#b]*/.exec(ascii(title))?.[0] ?? names[0];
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
function confirmInKey(passage, quality) {
  const [title, from] = [keyName(passage.key), noteName(passage.key.tonic)];
  const key = Key[`${quality}Key`](ascii(from));
  expect(title).toBe(`${from} ${quality}`);
  expect(Math.abs(key.alteration)).toBeLessThanOrEqual(7);
  expect(notesIn(passage).filter(note => !isPlayed(note))).toEqual([]);
  const isWrong = event => {
    const [label, symbol] = [
      event.degree ?? event.numeral,
      symbolOf(event, passage.key),
    ];
    const { notes } = event;
    const names = notes.map(note => ascii(noteName(note)));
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
  expect(passage.events.filter(isWrong)).toEqual([]);
}

test.each(itemsOf('progression'))(
  'tonal confirms the chords of $name in every key',
  ({ id, numerals }) => {
    const isMinor = numerals.includes('i') || numerals.includes('i7');
    for (const rootMidi of TONICS) {
      const { passage } = question(id, rootMidi, 'harmonic');
      expect(passage.events.map(event => event.numeral)).toEqual(numerals);
      confirmInKey(passage, isMinor ? 'minor' : 'major');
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
      const target = { pool, itemId: id, mode: TRAITS[track].modes[0] };
      for (const rootMidi of TONICS) {
        const asked = ask(target, { settings: SETTINGS, random, rootMidi });
        confirmInKey(asked.passage, quality);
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
      confirmInKey(asked.passage, pool.keys[0]);
      confirmInKey(soundOf(asked, asked.parts.map(drawId)), pool.keys[0]);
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
  const asked = question(itemId, rootMidi);
  expect([titleOf(asked), namesIn(asked.passage).join(' ')]).toEqual([
    title,
    names,
  ]);
});

test('a guess keeps the name of the note that it shares', () => {
  expect(namesIn(soundOf(question('int-maj3', 56), ['int-min2']))).toEqual([
    'Ab',
    'Bbb',
  ]);
  expect(namesIn(soundOf(question('chord-maj', 61), ['chord-min']))).toEqual([
    'Db',
    'Fb',
    'Ab',
  ]);
  const falling = question('int-p5', 59, 'descending');
  expect(namesIn(falling.passage)).toEqual(['F#', 'B']);
  expect(namesIn(soundOf(falling, ['int-maj3']))).toEqual(['F#', 'D']);
});

test('a guessed progression is written in a key that has a signature', () => {
  const asked = question('prog-1-5-1', 61, 'harmonic');
  expect(keyName(asked.passage.key)).toBe('D♭ major');
  expect(keyName(soundOf(asked, ['prog-minor-1-5-1']).key)).toBe('C♯ minor');
});
