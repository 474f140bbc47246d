import { modesOfTask, taskOf, taskOfPool, tasksIn } from '../catalogue/areas';
import { LESSONS } from '../catalogue/lessons';
import { exerciseOf } from '../exercises/exercises';
import { basicSounds, offeredSounds, optionsOf, twinsIn } from './options';
import { gapsIn, poolOf, selectionOf } from './selection';

/** The form's rules that search for a line, which is too slow for every preset. */

/** @typedef {import('./selection').Selection} Selection */

/** @typedef {import('./selection').Gap | import('../exercises/shapes').Fault} Problem */

/**
 * What keeps a selection from being played or saved.
 * @param {Selection} selection
 * @returns {Problem[]}
 */
export function problemsOf(selection) {
  const gaps = gapsIn(selection);
  if (gaps.some(gap => gap.kind === 'fewSounds')) {
    return gaps;
  }
  const pool = poolOf(selection);
  const fault = exerciseOf(pool).faultIn?.(pool);
  return fault ? [fault, ...gaps] : gaps;
}

/**
 * What an area's form holds until it is edited: the latest cleared of its lessons
 * that Custom can play, or else the first. Every area has one.
 * @param {import('../catalogue/areas').Area} area
 * @param {import('../catalogue/lessons').Lesson[]} [cleared] The latest first.
 */
export const firstSelection = (area, cleared = []) =>
  /** @type {Selection} */ (
    [...cleared, ...LESSONS]
      .filter(lesson => taskOfPool(lesson).area === area)
      .map(selectionOf)
      .find(selection => selection && problemsOf(selection).length === 0)
  );

/**
 * Changes one option. A new key or style takes back the sounds that it last
 * held. Failing that, the learner's picks go over to it if they play there, and
 * otherwise it brings its basic sounds.
 * @param {Selection} selection
 * @param {import('./options').OptionName} name
 * @param {string | number} value
 * @param {Selection[]} [earlier] What the form has held, the latest first.
 * @returns {Selection}
 */
export function withOption(selection, name, value, earlier = []) {
  const { itemIds, rounds } = selection;
  const was = taskOf(selection);
  const task = tasksIn(was.area).find(each => each.exercise === value) ?? was;
  const { track } = task;
  const modes =
    track === was.track ? selection.modes : modesOfTask(task).slice(0, 1);
  const options = optionsOf({ ...selection, track, [name]: value });
  const next = { track, ...options, itemIds, modes, rounds };
  if (next.level) {
    return { ...next, itemIds: offeredSounds(next) };
  }
  const held = [selection, ...earlier].find(
    each =>
      each.track === track &&
      each.exercise === next.exercise &&
      each.key === next.key &&
      each.style === next.style,
  );
  if (held) {
    return {
      ...next,
      itemIds: held.itemIds,
      modes: track === was.track ? modes : held.modes,
    };
  }
  const twins =
    next.key === selection.key ? itemIds : twinsIn(next.key, itemIds);
  const carried = {
    ...next,
    itemIds: offeredSounds(next).filter(id => twins.includes(id)),
  };
  const carriesOver =
    !selection.level &&
    String(itemIds) !== String(basicSounds(selection)) &&
    problemsOf(carried).length === 0;
  return carriesOver ? carried : { ...next, itemIds: basicSounds(next) };
}
