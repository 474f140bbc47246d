/**
 * How a track is named and drawn.
 * @typedef {object} TrackLook
 * @property {string} title
 * @property {string} noun
 * @property {import('../components/Icon').IconName} icon
 * @property {'abbrev' | 'name'} headline What an answer button leads with.
 * @property {'name'} [caption] What stands under that.
 * @property {'symbol' | 'words' | 'phrase'} length Of the headline.
 * @property {number} largeTextColumns Of answer buttons.
 */

/** @type {Record<import('../redux/catalogue/tracks').Track, TrackLook>} */
export const TRACK_LOOKS = {
  interval: {
    title: 'Intervals',
    noun: 'interval',
    icon: 'swap-vertical',
    headline: 'abbrev',
    caption: 'name',
    length: 'symbol',
    largeTextColumns: 2,
  },
  chord: {
    title: 'Chords',
    noun: 'chord',
    icon: 'layers',
    headline: 'abbrev',
    caption: 'name',
    length: 'symbol',
    largeTextColumns: 1,
  },
  scale: {
    title: 'Scales',
    noun: 'scale',
    icon: 'trending-up',
    headline: 'name',
    length: 'words',
    largeTextColumns: 1,
  },
  progression: {
    title: 'Progressions',
    noun: 'progression',
    icon: 'git-commit',
    headline: 'abbrev',
    caption: 'name',
    length: 'phrase',
    largeTextColumns: 1,
  },
};
