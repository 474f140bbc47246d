import lessonData from './lessons.json';
import unitData from './units.json';

/**
 * @typedef {object} Unit
 * @property {string} id
 * @property {string} title
 * @property {string} intro One sentence on what its words mean.
 * @property {string | null} after The lesson that its first one follows.
 * @property {string[]} lessonIds
 */

/**
 * `place` counts from 1 within its unit, and `follows` is the lesson that opens it.
 * A primer has two sounds of the lesson that it `leadsTo`, and no lesson follows it.
 * `titleByNumber` is for a learner whose syllables name notes, and not degrees.
 * @typedef {import('./catalogue').Pool & {
 *   id: string, title: string, titleByNumber?: string, rounds: number, leadsTo?: string,
 *   unit: Unit, place: number, follows: string | null,
 * }} Lesson
 */

/** @type {Unit[]} */
export const UNITS = unitData;

const dataById = new Map(lessonData.map(lesson => [lesson.id, lesson]));

/** @param {string} id */
const isGate = id => !dataById.get(id)?.leadsTo;

/** In the order of the path, where each comes after the one it follows. */
export const LESSONS = UNITS.flatMap(unit =>
  unit.lessonIds.map(
    (id, index) =>
      /** @type {Lesson} */ ({
        ...dataById.get(id),
        unit,
        place: index + 1,
        follows:
          unit.lessonIds.slice(0, index).filter(isGate).at(-1) ?? unit.after,
      }),
  ),
);

/** @param {string | null} id */
export const findLesson = id => LESSONS.find(lesson => lesson.id === id);

const PRIMERS = LESSONS.filter(lesson => lesson.leadsTo);

/**
 * The lessons that lead up to one, with their primers and its own, in path order.
 * @param {Lesson} lesson
 * @returns {Lesson[]}
 */
export function leadingUpTo({ id, follows }) {
  const before = findLesson(follows);
  return [
    ...(before ? [...leadingUpTo(before), before] : []),
    ...PRIMERS.filter(({ leadsTo }) => leadsTo === id),
  ];
}

/**
 * The ids of a lesson's sounds that no lesson leading up to it holds.
 * @param {Lesson} lesson
 */
export function newSoundsOf(lesson) {
  const met = new Set(leadingUpTo(lesson).flatMap(({ itemIds }) => itemIds));
  return lesson.itemIds.filter(id => !met.has(id));
}

/**
 * The first lesson that holds a sound, out of those preferred if one does.
 * @param {{itemId: string, exercise?: string}} sound
 * @param {Lesson[]} [preferred]
 */
export const lessonHolding = ({ itemId, exercise }, preferred = []) =>
  [...preferred, ...LESSONS].find(
    lesson =>
      lesson.itemIds.includes(itemId) &&
      lesson.exercise === (exercise ?? lesson.exercise),
  );
