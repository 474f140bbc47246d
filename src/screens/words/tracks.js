/** @typedef {import('../../redux/catalogue/catalogue').Item} Item */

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
 * @property {boolean} [isUntiled] Home has no tile for it.
 * @property {(item: Item) => string} [inBrief] What Home calls a sound whose symbol would say too little.
 * @property {(item: Item) => {shown: string, spoken: string}} [amongAll] What a sound is called beside other tracks', if not its name.
 * @property {Partial<Record<import('../../redux/catalogue/tracks').ExerciseName, {title: string, where: string}>>} [apart] An exercise whose figures stand apart.
 */

/** @type {Record<import('../../redux/catalogue/tracks').Track, TrackLook>} */
export const TRACK_LOOKS = {
  interval: {
    title: 'Intervals',
    noun: 'interval',
    icon: 'swap-vertical',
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
    inBrief: ({ name }) => name,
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
    inBrief: ({ abbrev }) => `degree\u00A0${abbrev}`,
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
    amongAll: ({ abbrev, spoken }) => ({
      shown: `Chord ${abbrev}`,
      spoken: `${spoken}, chord in a key`,
    }),
    headline: 'abbrev',
    caption: 'name',
    captionsUpTo: 6,
    length: 'symbol',
    columns: 3,
    largeTextColumns: 2,
  },
};
