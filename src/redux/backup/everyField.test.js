import { playOut } from '../../../testing/playOut';
import { seededRandom } from '../base/random';
import { LESSONS } from '../catalogue/lessons';
import { lessonPlan } from '../drill/pickers/even';
import { EXERCISES } from '../exercises/exercises';
import { sessionLine, sessionOf } from './fileFormat';

/** A backup's rows list their fields, so one that is added to a session would be dropped unseen. */

/** An answer's own id is made anew, and nothing reads it. */
const withoutIds = session => ({
  ...session,
  attempts: session.attempts.map(({ id, ...attempt }) => attempt),
});

test.each(Object.keys(EXERCISES))(
  'a backup keeps every field of a session of %s',
  exercise => {
    const lesson = LESSONS.find(each => each.exercise === exercise);
    const { session } = playOut(lessonPlan(lesson), seededRandom(1));
    const restored = sessionOf(JSON.parse(sessionLine(session)));
    expect(withoutIds(restored)).toStrictEqual(withoutIds(session));
  },
);
