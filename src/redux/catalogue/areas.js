import { getItem, idsOfTrack } from './catalogue';
import { TRAITS } from './tracks';

/** @typedef {import('./tracks').Track} Track */
/** @typedef {'name' | 'inKey' | 'dictation' | 'tune' | 'bass' | 'singInterval' | 'singDegree' | 'singBack' | 'singTune' | 'sightSing' | 'tapBack' | 'tapRead' | 'rhythmDictation'} ExerciseName */

/**
 * What a learner sees as one subject, with its own tile, form and bar.
 * Presets are stored under these names.
 * @typedef {Track | 'melody' | 'singing'} Area
 */

/**
 * A track in one exercise.
 * @typedef {object} Task
 * @property {Area} area
 * @property {Track} track
 * @property {ExerciseName} exercise
 * @property {ExerciseName} [countsAs] The exercise that its answers are stored under, if not its own.
 * @property {import('./tracks').Mode[]} [onlyModes] If not all its track's.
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
  {
    area: 'singing',
    track: 'interval',
    exercise: 'singInterval',
    onlyModes: ['ascending', 'descending'],
    // Any octave will do, so an octave could not be told from a unison.
    asks: ({ semitones: [, size] }) => size < 12,
  },
  { area: 'singing', track: 'degree', exercise: 'singDegree' },
  { area: 'singing', track: 'degree', exercise: 'singBack' },
  {
    area: 'singing',
    track: 'degree',
    exercise: 'singTune',
    countsAs: 'singBack',
  },
  { area: 'singing', track: 'degree', exercise: 'sightSing' },
  { area: 'rhythm', track: 'rhythm', exercise: 'tapBack' },
  { area: 'rhythm', track: 'rhythm', exercise: 'tapRead' },
  { area: 'rhythm', track: 'rhythm', exercise: 'rhythmDictation' },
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

/** @param {Task} task */
export const modesOfTask = ({ track, onlyModes }) =>
  onlyModes ?? TRAITS[track].modes;

/**
 * The sounds of an area's first task, which is free if any of it is.
 * @param {Area} area
 */
export const idsOfArea = area => idsOfTask(tasksIn(area)[0]);

const SUNG = tasksIn('singing').map(task => task.exercise);

/** @param {{exercise: ExerciseName}} holder A pool, a question or a practised sound. */
export const isSung = ({ exercise }) => SUNG.includes(exercise);

/**
 * The exercise whose tallies and memory hold the answers of a pool or a question.
 * @param {{exercise: ExerciseName}} holder
 */
export const countedAs = ({ exercise }) =>
  TASKS.find(task => task.exercise === exercise)?.countsAs ?? exercise;
