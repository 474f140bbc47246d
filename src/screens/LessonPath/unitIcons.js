/** @type {Record<string, import('../../components/look/Icon').IconName>} */
export const UNIT_ICONS = {
  'unit-basics': 'footsteps',
  'unit-intervals': 'swap-vertical',
  'unit-sing-intervals': 'mic',
  'unit-sing-key': 'mic-circle',
  'unit-chords': 'layers',
  'unit-notes': 'musical-note',
  'unit-scales': 'trending-up',
  'unit-melodies': 'musical-notes',
  'unit-tunes': 'radio',
  'unit-inversions': 'swap-horizontal',
  'unit-cadences': 'flag',
  'unit-progressions': 'git-commit',
  'unit-bass': 'download',
  'unit-harmony': 'albums',
  'unit-wide': 'resize',
  'unit-jazz': 'disc',
};
