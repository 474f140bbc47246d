/**
 * How a track is named and drawn.
 * @typedef {object} TrackLook
 * @property {string} title
 * @property {string} noun
 * @property {import('../../components/look/Icon').IconName} icon
 * @property {'abbrev' | 'name' | 'bothNames'} headline What an answer button leads with.
 * @property {'name' | 'solfege' | 'abbrev'} [caption] What stands under that.
 * @property {number} [captionsUpTo] With more buttons they lose their captions, to leave room for a line.
 * @property {'symbol' | 'words' | 'phrase'} length Of the headline.
 * @property {number} columns The most answer buttons in a row.
 * @property {number} largeTextColumns
 * @property {boolean} [isCounted] Its names take “a”, and not “the”, in a sentence.
 */

/** @type {Record<import('../../redux/catalogue/tracks').Track, TrackLook>} */
export const TRACK_LOOKS = {
  interval: {
    title: 'Intervals',
    noun: 'interval',
    icon: 'swap-vertical',
    isCounted: true,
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
    headline: 'name',
    length: 'words',
    columns: 2,
    largeTextColumns: 1,
  },
  progression: {
    title: 'Progressions',
    noun: 'progression',
    icon: 'git-commit',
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
    headline: 'bothNames',
    length: 'words',
    columns: 2,
    largeTextColumns: 1,
  },
  degree: {
    title: 'Notes in a key',
    noun: 'note',
    icon: 'musical-note',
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
    headline: 'abbrev',
    caption: 'name',
    captionsUpTo: 6,
    length: 'symbol',
    columns: 3,
    largeTextColumns: 2,
  },
  rhythm: {
    title: 'Rhythm',
    noun: 'pattern',
    icon: 'pulse',
    headline: 'name',
    caption: 'abbrev',
    length: 'words',
    columns: 3,
    largeTextColumns: 3,
  },
};
