import { readFileSync } from 'node:fs';

const UNITS = JSON.parse(
  readFileSync('src/redux/catalogue/units.json', 'utf8'),
);
const AT = '2026-12-01T12:00:00.000Z';

/** The stored values of a learner who has passed the lessons numbered up to `count`. */
export function passedLessons(count, days = {}, except = []) {
  const lessons = Array.from({ length: count }, (_, i) => [
    `lesson-${String(i + 1).padStart(2, '0')}`,
    { bestAccuracy: 0.9, passedAt: AT, updatedAt: AT },
  ]).filter(([id]) => !except.includes(id));
  return {
    practice: JSON.stringify({
      version: 1,
      generation: 0,
      sessions: { active: null, unarchived: [], nextSequence: 1 },
      progress: { lessons: Object.fromEntries(lessons), days, items: {} },
    }),
  };
}

/** The stored values of a learner whose Continue path leads to a lesson: they have only just failed it. */
export function readyFor(lessonId) {
  const unit = UNITS.find(({ lessonIds }) => lessonIds.includes(lessonId));
  const earlier = unit.lessonIds.slice(0, unit.lessonIds.indexOf(lessonId));
  const practice = JSON.parse(passedLessons(0).practice);
  practice.progress.lessons = {
    ...Object.fromEntries(
      [unit.after, ...earlier]
        .filter(Boolean)
        .map(id => [id, { bestAccuracy: 0.9, passedAt: AT, updatedAt: AT }]),
    ),
    [lessonId]: {
      bestAccuracy: 0,
      passedAt: null,
      updatedAt: '2026-12-02T12:00:00.000Z',
    },
  };
  return { practice: JSON.stringify(practice) };
}
