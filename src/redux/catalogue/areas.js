import { getItem, idsOfTrack } from './catalogue';

/** @typedef {import('./tracks').Track} Track */
/** @typedef {'name' | 'inKey' | 'dictation' | 'tune' | 'bass'} ExerciseName */

/**
 * What a learner sees as one subject, with its own tile, form and bar.
 * Presets are stored under these names.
 * @typedef {Track | 'melody'} Area
 */

/**
 * A track in one exercise.
 * @typedef {object} Task
 * @property {Area} area
 * @property {Track} track
 * @property {ExerciseName} exercise
 * @property {ExerciseName} [countsAs] The exercise that its answers are stored under, if not its own.
 * @property {(item: import('./catalogue').Item) => boolean} [asks] Which of the track's sounds, if not all.
 */

/** @type {Task[]} Every way that a track is asked. Its first gives its examples. */
export const TASKS = [
  { area: 'interval', track: 'interval', exercise: 'name' },
  { area: 'chord', track: 'chord', exercise: 'name' },
  { area: 'scale', track: 'scale', exercise: 'name' },
  { area: 'progression', track: 'progression', exercise: 'name' },
  { area: 'cadence', track: 'cadence', exercise: 'inKey' },
  { area: 'degree', track: 'degree', exercise: 'inKey' },
  { area: 'numeral', track: 'numeral', exercise: 'dictation' },
  { area: 'melody', track: 'degree', exercise: 'dictation' },
  { area: 'melody', track: 'degree', exercise: 'tune', countsAs: 'dictation' },
  {
    area: 'melody',
    track: 'degree',
    exercise: 'bass',
    asks: ({ formula }) => !['♭2', '♯4'].includes(formula),
  },
];

export const AREAS = [...new Set(TASKS.map(task => task.area))];

/** @param {Area} area */
export const tasksIn = area => TASKS.filter(task => task.area === area);

/** @param {Track} track */
export const tasksOn = track => TASKS.filter(task => task.track === track);

/**
 * The track's first task, if the exercise is none of its own.
 * @param {{track: Track, exercise?: unknown}} wanted
 */
export const taskOf = ({ track, exercise }) =>
  tasksOn(track).find(task => task.exercise === exercise) ?? tasksOn(track)[0];

/** @param {{itemId: string, exercise?: string}} sound */
export const taskOfSound = ({ itemId, exercise }) =>
  taskOf({ track: getItem(itemId).track, exercise });

/** @param {import('./catalogue').Pool} pool */
export const taskOfPool = ({ itemIds: [itemId], exercise }) =>
  taskOfSound({ itemId, exercise });

/** @param {Task} task */
export const idsOfTask = ({ track, asks }) =>
  idsOfTrack(track).filter(id => asks?.(getItem(id)) ?? true);

/**
 * All the sounds that an area may ask.
 * @param {Area} area
 */
export const idsOfArea = area => [...new Set(tasksIn(area).flatMap(idsOfTask))];

/**
 * The exercise whose tallies and memory hold the answers of a pool or a question.
 * @param {{exercise: ExerciseName}} holder
 */
export const countedAs = ({ exercise }) =>
  TASKS.find(task => task.exercise === exercise)?.countsAs ?? exercise;
