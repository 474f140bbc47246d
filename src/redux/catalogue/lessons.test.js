import { isSung } from './areas';
import { getItem } from './catalogue';
import { LESSONS, findLesson, leadingUpTo, newSoundsOf } from './lessons';

test.each([
  ['lesson-01', 'm2 · M3 · P5 · P8'],
  ['lesson-14', 'dim · aug'],
  ['lesson-15', 'sus4 · 7'],
  ['lesson-13', ''],
  ['lesson-85', 'i6 · i64 · ii°6'],
])('the new sounds of %s are "%s"', (id, sounds) => {
  const shown = newSoundsOf(findLesson(id)).map(each => getItem(each).abbrev);
  expect(shown.join(' · ')).toBe(sounds);
});

test('no lesson adds over four sounds to those of the lessons above it', () => {
  const met = new Set();
  const steep = LESSONS.filter(({ itemIds }) => {
    const before = met.size;
    itemIds.forEach(id => met.add(id));
    return met.size - before > 4;
  });
  expect(steep.map(({ id }) => id)).toEqual([]);
});

test('no lesson adds over four sounds, or four choices, to those that lead up to it', () => {
  const steep = LESSONS.map(lesson => {
    const counts = leadingUpTo(lesson).map(({ itemIds }) => itemIds.length);
    const choices = isSung(lesson)
      ? 0
      : lesson.itemIds.length - Math.max(0, ...counts);
    return [lesson.id, newSoundsOf(lesson).length, choices];
  }).filter(([, sounds, choices]) => sounds > 4 || choices > 4);
  expect(steep).toEqual([]);
});
