import { newSoundsOf } from '../../redux/catalogue/lessons';
import { abbreviate } from './soundNames';

/**
 * What a lesson adds, or all that it holds if none of it or all of it is new.
 * @param {import('../../redux/catalogue/lessons').Lesson} lesson
 */
export function soundsLine(lesson) {
  const added = newSoundsOf(lesson);
  return added.length > 0 && added.length < lesson.itemIds.length
    ? `New: ${abbreviate(added)}`
    : abbreviate(lesson.itemIds);
}
