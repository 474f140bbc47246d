import { Collection, Interval, Range } from 'tonal';
import { meaningOf } from '../../../testing/harmonyTeacher';
import { chordOf, intervalOf, scaleOf } from '../../../testing/tonalNames';
import { ITEMS, getItem, idsOfTrack, trackOf } from './catalogue';
import { semitonesOf } from '../music/degrees';
import lessonData from './lessons.json';
import { LESSONS, findLesson } from './lessons';
import { readNumeral } from '../music/numerals';
import { MODES, TRACKS, TRAITS } from './tracks';

const itemsOf = track => idsOfTrack(track).map(getItem);
const INTERVALS = itemsOf('interval');
const SIMPLE_INTERVALS = INTERVALS.slice(0, 12);
const stepsOf = intervals => intervals.map(Interval.semitones);

const degreesOf = ({ formula }) => formula.split(' ').map(intervalOf);
const chromasOf = intervals => stepsOf(intervals).map(step => step % 12);

const QUALITIES = { Minor: 'm', Major: 'M', Perfect: 'P', Augmented: 'A' };
const NUMBERS = `second third fourth fifth sixth seventh octave
  ninth tenth eleventh twelfth thirteenth fourteenth`.split(/\s+/);

function tonalName(name) {
  const [quality, number] = name.split(' ');
  return (
    { Tritone: 'A4', Octave: 'P8', 'Double octave': 'P15' }[name] ??
    QUALITIES[quality] + (NUMBERS.indexOf(number) + 2)
  );
}

test('there are 176 sounds', () => {
  expect(TRACKS.map(track => idsOfTrack(track).length)).toEqual([
    24, 38, 24, 29, 4, 12, 22, 22,
  ]);
  expect(new Set(ITEMS.map(item => item.id)).size).toBe(176);
});

test.each(INTERVALS)('tonal agrees on $name', item => {
  const { name, abbrev, spoken, semitones } = item;
  expect(semitones).toEqual([0, Interval.semitones(tonalName(name))]);
  expect(degreesOf(item)).toEqual(
    ['1P', tonalName(name)].map(
      each => `${Interval.num(each)}${Interval.quality(each)}`,
    ),
  );
  expect(abbrev).toBe(name === 'Tritone' ? 'TT' : tonalName(name));
  expect(spoken).toBe(name);
});

test.each(itemsOf('chord'))('tonal agrees on $name', item => {
  const { abbrev } = getItem(item.inversionOf ?? item.id);
  const inversion =
    ['first', 'second', 'third'].findIndex(word =>
      item.name.endsWith(`${word} inversion`),
    ) + 1;
  const { intervals } = chordOf(`C${abbrev}`);
  const steps = stepsOf(intervals).map((step, i) =>
    i < inversion ? step + 12 : step,
  );
  expect(degreesOf(item)).toEqual(Collection.rotate(inversion, intervals));
  expect(item.semitones).toEqual(
    Collection.rotate(inversion, steps).map(step => step - steps[inversion]),
  );
});

test.each(itemsOf('scale'))('tonal agrees on $name', item => {
  expect(degreesOf(item)).toEqual(scaleOf(item.name));
  expect(item.semitones).toEqual([...stepsOf(scaleOf(item.name)), 12]);
});

test.each(itemsOf('degree'))('tonal agrees on $name', item => {
  expect(item.semitones).toEqual(stepsOf(degreesOf(item)));
  expect([item.name, item.abbrev]).toEqual([
    `Degree ${item.formula}`,
    item.formula,
  ]);
});

test.each(itemsOf('numeral'))('tonal agrees on $abbrev', item => {
  const { interval, type, inversion } = meaningOf(item.abbrev);
  const degrees = chordOf(`C${type}`).intervals.map(each =>
    Interval.simplify(Interval.add(interval, each)).replace('8P', '1P'),
  );
  expect(degreesOf(item)).toEqual(Collection.rotate(inversion, degrees));
  expect(item.numerals).toEqual([item.abbrev]);
});

const numeralsOf = ({ numerals = [], forms = {} }) =>
  numerals.concat(
    Object.values(forms)
      .flat()
      .flatMap(form => form.split(' ')),
  );

test.each([...new Set(ITEMS.flatMap(numeralsOf))])(
  'tonal agrees on how %s is read',
  numeral => {
    const { interval, type, inversion } = meaningOf(numeral);
    const read = readNumeral(numeral);
    const { intervals } = chordOf(`C${type}`);
    expect([intervalOf(read.root), read.inversion]).toEqual([
      interval,
      inversion,
    ]);
    expect(read.degrees.map(intervalOf)).toEqual(intervals);
    expect(read.degrees.map(semitonesOf)).toEqual(chromasOf(intervals));
    expect(chordOf(`C${read.suffix}`).intervals).toEqual(intervals);
  },
);

test.each(itemsOf('progression'))(
  '$name plays its formula, and holds only its last chord',
  ({ abbrev, formula, numerals }) => {
    const changes = list => list.filter((each, i) => each !== list[i - 1]);
    expect(changes(numerals)).toEqual(changes(formula.split(' ')));
    expect(changes(numerals)).toEqual(abbrev.split('–'));
    expect(numerals.slice(0, 3)).toEqual(abbrev.split('–').slice(0, 3));
  },
);

test.each([
  ['cad-perfect', / V7? I$/, / V7? i$/],
  ['cad-imperfect', / V$/, / V$/],
  ['cad-interrupted', / V7? vi$/, / V7? ♭VI$/],
  ['cad-plagal', / IV I$/, / iv i$/],
])('every form of %s ends as it should', (id, inMajor, inMinor) => {
  const { major, minor } = getItem(id).forms;
  expect(major.filter(form => !inMajor.test(form))).toEqual([]);
  expect(minor.filter(form => !inMinor.test(form))).toEqual([]);
});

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

test('the 24 intervals each appear once, in order', () => {
  expect(INTERVALS.map(item => item.semitones[1])).toEqual(
    Range.numeric([1, 24]),
  );
});

test('12 lessons teach every interval up to the octave in every direction, and the last has them all', () => {
  const pairsOf = ({ itemIds, modes }) =>
    itemIds.flatMap(id => modes.map(mode => `${id} ${mode}`));
  const everything = new Set(
    pairsOf({ itemIds: SIMPLE_INTERVALS.map(({ id }) => id), modes: MODES }),
  );
  expect(
    new Set(
      LESSONS.filter(lesson => !lesson.leadsTo)
        .slice(0, 12)
        .flatMap(pairsOf),
    ),
  ).toEqual(everything);
  expect(new Set(pairsOf(findLesson('lesson-13')))).toEqual(everything);
});
