import { getItem } from '../../redux/catalogue/catalogue';

/**
 * How a track is named and drawn.
 * @typedef {object} TrackLook
 * @property {string} title
 * @property {string} noun
 * @property {import('../../components/look/Icon').IconName} icon
 * @property {'abbrev' | 'name' | 'bothNames'} headline What an answer button leads with.
 * @property {'name' | 'solfege'} [caption] What stands under that.
 * @property {number} [captionsUpTo] With more buttons they lose their captions, to leave room for a line.
 * @property {'symbol' | 'words' | 'phrase'} length Of the headline.
 * @property {number} columns The most answer buttons in a row.
 * @property {number} largeTextColumns
 * @property {boolean} [isCounted] Its names take “a”, and not “the”, in a sentence.
 * @property {Partial<Record<import('../../redux/catalogue/tracks').ExerciseName, string>>} tasks What Meet the sounds says that each of its exercises asks.
 * @property {boolean} [isUntiled] Home has no tile for it.
 * @property {Partial<Record<import('../../redux/catalogue/tracks').ExerciseName, {title: string, where: string}>>} [apart] An exercise whose figures stand apart.
 */

/** @type {Record<import('../../redux/catalogue/tracks').Track, TrackLook>} */
export const TRACK_LOOKS = {
  interval: {
    title: 'Intervals',
    noun: 'interval',
    icon: 'swap-vertical',
    isCounted: true,
    tasks: {
      name: 'Each round plays two notes, and you tap how far apart they are.',
    },
    headline: 'abbrev',
    caption: 'name',
    length: 'symbol',
    columns: 3,
    largeTextColumns: 2,
  },
  chord: {
    title: 'Chords',
    noun: 'chord',
    icon: 'layers',
    isCounted: true,
    tasks: {
      name: 'Each round plays a chord, and you tap its name.',
    },
    headline: 'abbrev',
    caption: 'name',
    length: 'symbol',
    columns: 3,
    largeTextColumns: 1,
  },
  scale: {
    title: 'Scales',
    noun: 'scale',
    icon: 'trending-up',
    tasks: {
      name: 'Each round plays a scale, and you tap its name.',
    },
    headline: 'name',
    length: 'words',
    columns: 2,
    largeTextColumns: 1,
  },
  progression: {
    title: 'Progressions',
    noun: 'progression',
    icon: 'git-commit',
    tasks: {
      name: 'Each round plays a few chords, and you tap which progression they make.',
    },
    headline: 'abbrev',
    caption: 'name',
    length: 'phrase',
    columns: 2,
    largeTextColumns: 1,
  },
  cadence: {
    title: 'Cadences',
    noun: 'cadence',
    icon: 'flag',
    isCounted: true,
    tasks: {
      inKey:
        'Each round plays the home chord and then a phrase, and you tap how it ended.',
    },
    isUntiled: true,
    headline: 'bothNames',
    length: 'words',
    columns: 2,
    largeTextColumns: 1,
  },
  degree: {
    title: 'Notes in a key',
    noun: 'note',
    icon: 'musical-notes',
    tasks: {
      inKey:
        'Each round sets a key and then plays one note, and you tap its degree.',
      dictation:
        'Each round sets a key and then plays a melody. You tap each note’s degree in turn, and then Check.',
    },
    apart: { dictation: { title: 'Melodies', where: ' in melodies' } },
    headline: 'abbrev',
    caption: 'solfege',
    length: 'symbol',
    columns: 4,
    largeTextColumns: 4,
  },
  numeral: {
    title: 'Chords in a key',
    noun: 'chord',
    icon: 'albums',
    tasks: {
      dictation:
        'Each round sets a key and then plays a line of chords. The first is given: you tap the others in turn, and then Check.',
    },
    headline: 'abbrev',
    caption: 'name',
    captionsUpTo: 6,
    length: 'symbol',
    columns: 3,
    largeTextColumns: 2,
  },
};

/** @param {import('../../redux/catalogue/catalogue').Pool} pool */
export function titleOfPool({ itemIds, exercise }) {
  const { title, apart } = TRACK_LOOKS[getItem(itemIds[0]).track];
  return apart?.[exercise]?.title ?? title;
}
