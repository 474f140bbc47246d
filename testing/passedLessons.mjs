/** The stored values of a learner who has passed the lessons numbered up to `count`. */
export function passedLessons(count, days = {}, except = []) {
  const at = '2026-12-01T12:00:00.000Z';
  const lessons = Array.from({ length: count }, (_, i) => [
    `lesson-${String(i + 1).padStart(2, '0')}`,
    { bestAccuracy: 0.9, passedAt: at, updatedAt: at },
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
