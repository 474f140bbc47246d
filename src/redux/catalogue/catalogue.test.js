import { Chord, Interval, Note, Range, RomanNumeral, Scale } from 'tonal';
import { ITEMS, getItem, hookText, idsOfTrack, trackOf } from './catalogue';
import lessonData from './lessons.json';
import { LESSONS } from './lessons';
import { MODES, TRACKS, TRAITS } from './tracks';

const itemsOf = track => idsOfTrack(track).map(getItem);
const INTERVALS = itemsOf('interval');
const stepsOf = ({ intervals }) => intervals.map(Interval.semitones);

const QUALITIES = { Minor: 'm', Major: 'M', Perfect: 'P' };
const NUMBERS = {
  second: 2,
  third: 3,
  fourth: 4,
  fifth: 5,
  sixth: 6,
  seventh: 7,
};

function tonalName(name) {
  const [quality, number] = name.split(' ');
  return (
    { Tritone: 'A4', Octave: 'P8' }[name] ??
    QUALITIES[quality] + NUMBERS[number]
  );
}

test.each(INTERVALS)(
  'tonal agrees on $name',
  ({ name, abbrev, spoken, semitones }) => {
    expect(semitones).toEqual([0, Interval.semitones(tonalName(name))]);
    expect(abbrev).toBe(name === 'Tritone' ? 'TT' : tonalName(name));
    expect(spoken).toBe(name);
  },
);

test.each(itemsOf('chord'))(
  'tonal agrees on $name',
  ({ abbrev, semitones }) => {
    expect(semitones).toEqual(
      stepsOf(Chord.get(`C${abbrev.replace('♭', 'b')}`)),
    );
  },
);

test.each(itemsOf('scale'))('tonal agrees on $name', ({ name, semitones }) => {
  const type = name.toLowerCase().replace(/natural | scale| \(.*/g, '');
  expect(semitones).toEqual([...stepsOf(Scale.get(`C ${type}`)), 12]);
});

test.each(itemsOf('progression'))(
  'tonal agrees on the voicings of $name',
  item => {
    const classes = pitches => new Set(pitches.map(pitch => (pitch + 12) % 12));
    expect(item.voicings).toHaveLength(4);
    item.numerals.forEach((numeral, i) => {
      const { interval, major, chordType } = RomanNumeral.get(
        numeral.replace('♭', 'b'),
      );
      const type =
        chordType === 'ø7' ? 'm7b5' : `${major ? '' : 'm'}${chordType}`;
      const chroma = Chord.getChord(
        type,
        Note.transpose('C', interval),
      ).notes.map(Note.chroma);
      const voicing = item.voicings[i];
      expect(classes(voicing)).toEqual(classes(chroma));
      expect((voicing[0] + 12) % 12).toBe(chroma[0]);
      expect(voicing).toEqual([...voicing].sort((a, b) => a - b));
    });
  },
);

test.each([
  ['interval', 12],
  ['chord', 10],
  ['scale', 10],
  ['progression', 8],
])(
  'no two of the %s track’s %i sounds are the same in another key',
  (track, count) => {
    const shapes = itemsOf(track).map(({ semitones, voicings = [semitones] }) =>
      voicings.map(chord => chord.map(step => step - voicings[0][0])).join('|'),
    );
    expect(new Set(shapes).size).toBe(count);
  },
);

test('the lessons each come after what they follow, keep to one track, and teach every sound', () => {
  expect(new Set(LESSONS.map(lesson => lesson.id)).size).toBe(
    lessonData.length,
  );
  LESSONS.slice(1).forEach(({ follows }, i) =>
    expect(LESSONS.slice(0, i + 1).map(({ id }) => id)).toContain(follows),
  );
  for (const { itemIds, modes } of LESSONS) {
    expect(TRACKS).toContain(trackOf(itemIds));
    expect(TRAITS[trackOf(itemIds)].modes).toEqual(
      expect.arrayContaining(modes),
    );
    expect(itemIds.map(id => getItem(id).premium)).not.toContain(
      trackOf(itemIds) === 'interval',
    );
  }
  expect(new Set(LESSONS.flatMap(lesson => lesson.itemIds)).size).toBe(
    ITEMS.length,
  );
});

test('the twelve intervals each appear once, in order', () => {
  expect(INTERVALS.map(item => item.semitones[1])).toEqual(
    Range.numeric([1, 12]),
  );
});

test('each direction has its own song, and harmonic borrows the rising one', () => {
  for (const item of INTERVALS) {
    expect(item.hooks.map(hook => hook.direction)).toEqual([
      'ascending',
      'descending',
    ]);
  }
  expect(MODES.map(mode => hookText(getItem('int-p4'), mode))).toEqual([
    'Here Comes the Bride, Wagner: the first two notes',
    'Eine kleine Nachtmusik, Mozart: the first two notes',
    'Here Comes the Bride, Wagner: the first two notes (rising there, at once here)',
  ]);
});

test.each([
  ['ascending', /down the|falling/, 'falling there, rising here'],
  ['descending', /rising|piled up|arpeggio/, 'rising there, falling here'],
])(
  'a song that runs against a question played %s says so',
  (mode, words, note) => {
    const contrary = [...itemsOf('chord'), ...itemsOf('scale')].filter(item =>
      words.test(item.hooks[0].where),
    );
    expect(contrary).not.toEqual([]);
    contrary.forEach(item => expect(hookText(item, mode)).toContain(note));
  },
);

test('the natural minor’s song points at its sixth', () => {
  expect(hookText(getItem('scale-natural-minor'), 'ascending')).toContain(
    'To save us all',
  );
});

test('12 lessons teach every interval in every direction, and the last has them all', () => {
  const pairsOf = ({ itemIds, modes }) =>
    itemIds.flatMap(id => modes.map(mode => `${id} ${mode}`));
  const everything = new Set(
    pairsOf({ itemIds: idsOfTrack('interval'), modes: MODES }),
  );
  expect(new Set(LESSONS.slice(0, 12).flatMap(pairsOf))).toEqual(everything);
  expect(new Set(pairsOf(LESSONS[14]))).toEqual(everything);
});
