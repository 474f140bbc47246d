import { AREA_LOOKS } from './areas';
import { TRACK_LOOKS } from './tracks';

/**
 * @typedef {object} TaskWords
 * @property {string} asks What Meet the sounds says of its rounds.
 * @property {string} [title] If not its area's.
 * @property {string} [noun] For one of its answers, if not its track's.
 * @property {string} [choice] Its button in Custom, among its area's other tasks.
 * @property {string} [where] What follows a sound's name, where the track has other tasks.
 */

/** @type {Record<string, TaskWords>} By track and exercise. */
const WORDS = {
  'interval name': {
    asks: 'Each round plays two notes, and you tap how far apart they are.',
  },
  'chord name': { asks: 'Each round plays a chord, and you tap its name.' },
  'scale name': { asks: 'Each round plays a scale, and you tap its name.' },
  'progression name': {
    asks: 'Each round plays a few chords, and you tap which progression they make.',
  },
  'cadence inKey': {
    asks: 'Each round plays the home chord and then a phrase, and you tap how it ended.',
  },
  'degree inKey': {
    asks: 'Each round sets a key and then plays one note, and you tap its degree.',
  },
  'numeral dictation': {
    asks: 'Each round sets a key and then plays a line of chords. The first is given: you tap the others in turn, and then Check.',
  },
  'degree dictation': {
    asks: 'Each round sets a key and then plays a melody. You tap each note’s degree in turn, and then Check.',
    choice: 'Melody',
    where: ' in melodies',
  },
  'degree tune': {
    asks: 'Each round sets a key and then plays a phrase of a real tune. You tap each note’s degree in turn, and Check names the tune.',
    title: 'Real tunes',
    choice: 'Real tune',
  },
  'degree bass': {
    asks: 'Each round sets a key and then plays a few chords. The first bass note is given: you tap the others in turn, and then Check.',
    title: 'Bass lines',
    noun: 'bass note',
    choice: 'Bass line',
    where: ' in the bass',
  },
  'interval singInterval': {
    asks: 'Each round plays where to start, and you sing the note that it asks for.',
    title: 'Sung intervals',
    choice: 'Interval',
    where: ', sung',
  },
  'degree singDegree': {
    asks: 'Each round sets a key, plays its home note and names a degree, which you sing.',
    title: 'Sung degrees',
    choice: 'Degree',
    where: ', sung',
  },
  'degree singBack': {
    asks: 'Each round sets a key and then plays a melody, which you sing back.',
    title: 'Singing back',
    choice: 'Melody',
    where: ', sung back',
  },
  'degree singTune': {
    asks: 'Each round sets a key and then plays a phrase of a real tune, which you sing back.',
    title: 'Tunes sung back',
    choice: 'Real tune',
  },
  'degree sightSing': {
    asks: 'Each round shows a melody, and plays its key and first note. You tap Ready, and sing it.',
    title: 'Sight-singing',
    choice: 'At sight',
    where: ', sung at sight',
  },
  'rhythm tapBack': {
    asks: 'Each round counts in a rhythm and plays it, and you tap it back on a pad.',
    title: 'Rhythms tapped back',
    choice: 'Tap back',
  },
  'rhythm tapRead': {
    asks: 'Each round shows a rhythm and counts a bar, and you tap it on a pad.',
    title: 'Rhythms read',
    choice: 'Read',
    where: ' (read)',
  },
  'rhythm rhythmDictation': {
    asks: 'Each round counts in a rhythm and plays it. You tap each beat’s pattern in turn, and then Check.',
    title: 'Rhythms taken down',
    choice: 'Take down',
    where: ' (taken down)',
  },
};

/** @param {import('../../redux/catalogue/areas').Task} task */
export const wordsOfTask = ({ area, track, exercise }) => ({
  title: AREA_LOOKS[area].title,
  noun: TRACK_LOOKS[track].noun,
  where: '',
  ...WORDS[`${track} ${exercise}`],
});
