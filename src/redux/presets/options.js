import { idsOfTask, taskOf, tasksIn, tasksOn } from '../catalogue/areas';
import { getItem } from '../catalogue/catalogue';
import { idsInSongs } from '../catalogue/songbook';
import { numeralOf } from '../exercises/inKey/forms';
import { chordsOver } from '../music/lines/basses';
import { isInStyle } from '../music/lines/chordLine';

/** @typedef {import('../catalogue/tracks').Track} Track */
/** @typedef {import('../catalogue/areas').ExerciseName} ExerciseName */

/**
 * How a track is asked. A selection holds only those that apply to it.
 * @typedef {object} Options
 * @property {ExerciseName} [exercise]
 * @property {'close' | 'open'} [voicing]
 * @property {'major' | 'minor' | 'both'} [key]
 * @property {'pop' | 'classical'} [style]
 * @property {number} [length]
 * @property {number} [level] Of real tunes, which bring their own sounds.
 */

/** @typedef {keyof Options} OptionName */
/** @typedef {Partial<Record<OptionName, (string | number)[]>>} Menu */
/** @typedef {{track: Track} & Partial<Record<OptionName, string | number>>} Wanted */

/** @type {(first: number, last: number) => number[]} */
const fromTo = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, i) => first + i);

const ONE_KEY = ['major', 'minor'];
const ANY_KEY = [...ONE_KEY, 'both'];

const CHORD_LINE = {
  key: ONE_KEY,
  style: ['pop', 'classical'],
  length: [4, 5, 6],
};

const MELODY = { key: ONE_KEY, length: fromTo(3, 12) };

/** @type {Partial<Record<Track, Record<string, Menu>>>} By track and exercise. */
const MENUS = {
  chord: { name: { voicing: ['close', 'open'] } },
  cadence: { inKey: { key: ANY_KEY } },
  degree: {
    inKey: { key: ANY_KEY },
    dictation: MELODY,
    tune: { level: fromTo(1, 5) },
    bass: CHORD_LINE,
    singDegree: { key: ANY_KEY },
    singBack: MELODY,
    // The later levels go past an octave, which few can sing back.
    singTune: { level: fromTo(1, 3) },
    sightSing: MELODY,
  },
  numeral: { dictation: CHORD_LINE },
};

/** @type {Required<Omit<Options, 'exercise'>>} */
const DEFAULTS = {
  voicing: 'close',
  key: 'major',
  style: 'pop',
  length: 4,
  level: 1,
};

/** @type {Partial<Record<Track, Record<string, string>>>} By key, the ids of a track's basic sounds, if not all are. */
const BASICS = {
  degree: {
    major: 'deg-1 deg-2 deg-3 deg-4 deg-5 deg-6 deg-7',
    minor: 'deg-1 deg-2 deg-b3 deg-4 deg-5 deg-b6 deg-b7',
    both: 'deg-1 deg-2 deg-b3 deg-3 deg-4 deg-5 deg-b6 deg-6 deg-b7 deg-7',
  },
  rhythm: { major: 'rhy-q rhy-ee rhy-rq' },
  numeral: {
    major: 'num-1 num-2m num-3m num-4 num-5 num-6m',
    minor: 'num-1m num-b3 num-4m num-5m num-5 num-b6 num-b7',
  },
};

/**
 * The options that apply, each with the values that it can take.
 * @param {Wanted} wanted
 */
export function menuOf(wanted) {
  const { area, track, exercise } = taskOf(wanted);
  const exercises = tasksIn(area).map(task => task.exercise);
  return /** @type {[OptionName, (string | number)[]][]} */ (
    Object.entries({
      ...(exercises.length > 1 && { exercise: exercises }),
      ...MENUS[track]?.[exercise],
    })
  );
}

/**
 * The options that apply, with the default for any that is missing or unknown.
 * @param {Wanted} wanted
 * @returns {Options}
 */
export function optionsOf(wanted) {
  const { track, exercise } = taskOf(wanted);
  const defaults = { ...DEFAULTS, exercise };
  return Object.fromEntries([
    ...(tasksOn(track).length > 1 ? [['exercise', exercise]] : []),
    ...menuOf(wanted).map(([name, values]) => [
      name,
      values.find(value => value === wanted[name]) ?? defaults[name],
    ]),
  ]);
}

/**
 * The sounds to pick from. A style has only some chords, and basses, in each key.
 * @param {Options & {track: Track}} selection
 */
export function offeredSounds({ track, exercise, style, key, level }) {
  const quality = key === 'minor' ? key : 'major';
  if (level) {
    return idsInSongs({ levels: [level] });
  }
  return idsOfTask(taskOf({ track, exercise })).filter(
    id =>
      !style ||
      (exercise === 'bass'
        ? chordsOver(getItem(id).formula, style, quality).length > 0
        : isInStyle(numeralOf(id), style, quality)),
  );
}

/**
 * The sounds that a key or style brings, when the learner's own do not play in it.
 * @param {Options & {track: Track}} selection
 */
export function basicSounds(selection) {
  const { track, key = DEFAULTS.key } = selection;
  const basics = BASICS[track]?.[key].split(' ');
  return offeredSounds(selection).filter(id => basics?.includes(id) ?? true);
}

/** The sounds that take each other's place between a major key and a minor one. */
const TWINS = [
  { major: 'deg-3', minor: 'deg-b3' },
  { major: 'deg-6', minor: 'deg-b6' },
  { major: 'deg-7', minor: 'deg-b7' },
  { major: 'num-1', minor: 'num-1m' },
  { major: 'num-1-inv1', minor: 'num-1m-inv1' },
  { major: 'num-1-inv2', minor: 'num-1m-inv2' },
  { major: 'num-2m-inv1', minor: 'num-2dim-inv1' },
  { major: 'num-3m', minor: 'num-b3' },
  { major: 'num-4', minor: 'num-4m' },
  { major: 'num-6m', minor: 'num-b6' },
];

/**
 * What some sounds become in another key. Twins that were both picked both stay.
 * @param {Options['key']} key
 * @param {string[]} itemIds
 */
export const twinsIn = (key, itemIds) =>
  itemIds.flatMap(id => {
    const twins = TWINS.find(
      ({ major, minor }) => id === major || id === minor,
    );
    if (!twins || !key) {
      return id;
    }
    const both = [twins.major, twins.minor];
    return key === 'both' || both.every(each => itemIds.includes(each))
      ? both
      : twins[key];
  });
