/** The stored values of a learner who has passed the first lessons. */
export function passedLessons(count, days = {}) {
  const at = '2026-12-01T12:00:00.000Z';
  const lessons = Array.from({ length: count }, (_, i) => [
    `lesson-${String(i + 1).padStart(2, '0')}`,
    { bestAccuracy: 0.9, passedAt: at, updatedAt: at },
  ]);
  return {
    practice: JSON.stringify({
      version: 1,
      generation: 0,
      sessions: { active: null, unarchived: [], nextSequence: 1 },
      progress: { lessons: Object.fromEntries(lessons), days, items: {} },
    }),
  };
}
