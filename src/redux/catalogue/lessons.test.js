import { abbreviate } from './catalogue';
import { findLesson, newSoundsOf } from './lessons';

test.each([
  ['lesson-01', 'm2 · M3 · P5 · P8'],
  ['lesson-14', 'maj · min · dim · aug'],
  ['lesson-15', 'sus4 · 7'],
  ['lesson-13', ''],
])('the new sounds of %s are "%s"', (id, sounds) => {
  const shown = abbreviate(newSoundsOf(findLesson(id)));
  expect(shown.replaceAll('\u00A0', ' ')).toBe(sounds);
});
