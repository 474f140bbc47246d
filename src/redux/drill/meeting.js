import { countedAs } from '../catalogue/areas';
import { findLesson } from '../catalogue/lessons';

/**
 * Whether a session opens with Meet the sounds: it is a lesson whose last try
 * failed, or with a sound never answered in its exercise or, until first
 * finished, in one of its directions.
 * @param {import('./pickers/pickers').Plan} plan
 * @param {import('../progress/tally').Progress} progress
 */
export function opensWithMeeting({ lessonId }, { tallies, lessons }) {
  const lesson = findLesson(lessonId);
  return Boolean(
    (lesson && lessons[lesson.id]?.failsInARow) ||
    lesson?.itemIds.some(itemId => {
      const tally = tallies[countedAs(lesson)]?.[itemId];
      return (
        !tally ||
        (!lessons[lesson.id] && lesson.modes.some(mode => !tally.modes[mode]))
      );
    }),
  );
}
