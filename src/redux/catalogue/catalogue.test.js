import { Interval, Range } from 'tonal';
import { ITEMS, LESSONS, MODES, getItem, hookText } from './catalogue';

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

test.each(ITEMS)(
  'tonal agrees on $name',
  ({ name, abbrev, spoken, semitones }) => {
    expect(semitones).toEqual([0, Interval.semitones(tonalName(name))]);
    expect(abbrev).toBe(name === 'Tritone' ? 'TT' : tonalName(name));
    expect(spoken).toBe(name);
  },
);

test('the twelve intervals each appear once, in order', () => {
  expect(ITEMS.map(item => item.semitones[1])).toEqual(Range.numeric([1, 12]));
});

test('each direction has its own song, and harmonic borrows the rising one', () => {
  for (const item of ITEMS) {
    expect(item.hooks.map(hook => hook.direction)).toEqual([
      'ascending',
      'descending',
    ]);
  }
  expect(MODES.map(mode => hookText(getItem('int-p4'), mode))).toEqual([
    'Here Comes the Bride: the first two notes',
    'Eine kleine Nachtmusik: the first two notes',
    'Here Comes the Bride: the first two notes',
  ]);
});

test('the 13 lessons are in order, and teach every interval in every direction before the last', () => {
  expect(LESSONS.map(lesson => lesson.order)).toEqual(Range.numeric([1, 13]));
  const pairsOf = ({ itemIds, modes }) =>
    itemIds.flatMap(id => modes.map(mode => `${id} ${mode}`));
  const everything = new Set(
    pairsOf({ itemIds: ITEMS.map(item => item.id), modes: MODES }),
  );
  expect(new Set(LESSONS.slice(0, -1).flatMap(pairsOf))).toEqual(everything);
  expect(new Set(pairsOf(LESSONS.at(-1)))).toEqual(everything);
});
