import * as v from 'valibot';
import { playOut } from '../../../testing/playOut';
import { LESSONS } from '../catalogue/lessons';
import { lessonPlan } from '../drill/pickers/even';
import { seededRandom } from '../base/random';
import { SessionSchema } from './session';

const { session } = playOut(lessonPlan(LESSONS[0]), seededRandom(1));
const [attempt] = session.attempts;

const accepts = (...attempts) => v.is(SessionSchema, { ...session, attempts });

test.each(Object.keys(attempt))('an attempt needs its %s', field => {
  expect(accepts(attempt, attempt)).toBe(true);
  expect(accepts(attempt, { ...attempt, [field]: undefined })).toBe(false);
  expect(accepts(attempt, { ...attempt, [field]: [attempt[field]] })).toBe(
    false,
  );
});

test.each([
  { round: -1 },
  { round: 0.5 },
  { responseMs: 2 ** 53 },
  { answerId: 'constructor' },
  { date: '2027-02-29' },
  { at: '2027-04-31T12:00:00Z' },
])('an attempt with %j is refused each time', fault => {
  expect(accepts({ ...attempt, ...fault })).toBe(false);
  expect(accepts({ ...attempt, ...fault })).toBe(false);
});

test('an attempt is an object, and may be a skip on a leap day', () => {
  expect(accepts(null)).toBe(false);
  expect(accepts({ ...attempt, answerId: null, date: '2028-02-29' })).toBe(
    true,
  );
});
