import { ITEMS } from '../../redux/catalogue/catalogue';
import { LESSONS, findLesson } from '../../redux/catalogue/lessons';
import { soundsLine } from './soundsLine';

test.each([
  ['01', 'Minor second, major third, perfect fifth and octave'],
  ['81', 'Minor and major thirds'],
  ['03', 'New: perfect fourth'],
  ['13', '12 intervals from earlier lessons'],
  ['14', 'New: diminished and augmented triads'],
  ['18', 'New: harmonic minor and melodic minor'],
  ['19', 'New: Dorian and Mixolydian'],
  ['24', 'New: doo-wop progression, jazz turnaround and Lady Bird turnaround'],
  ['31', 'Degrees 1, 3 and 5'],
  ['34', 'New: degree ♭3'],
  ['49', 'Major triad and its inversions'],
  ['55', 'New: Phrygian dominant, harmonic major and 2 more'],
  ['70', 'New: minor six chord'],
  ['75', 'New: one, minor two and five chords in first inversion'],
  ['79', 'New: seventh with flat nine, sharp nine, sharp five and flat five'],
])('lesson %s reads "%s"', (number, line) => {
  expect(soundsLine(findLesson(`lesson-${number}`))).toBe(line);
});

test('no lesson’s line holds a code, or runs long', () => {
  const codes = ITEMS.filter(
    ({ abbrev, name, track }) => track !== 'scale' && !name.includes(abbrev),
  ).map(item => item.abbrev);
  const faulty = LESSONS.map(soundsLine).filter(
    line =>
      line.length > 72 ||
      line.split(/,? /).some(word => !Number(word) && codes.includes(word)),
  );
  expect(faulty).toEqual([]);
});
