/**
 * How each track is named and pictured.
 * @type {Record<import('../redux/catalogue/catalogue').Track, {title: string, icon: import('../components/Icon').IconName}>}
 */
export const TRACK_LOOKS = {
  interval: { title: 'Intervals', icon: 'swap-vertical' },
  chord: { title: 'Chords', icon: 'layers' },
  scale: { title: 'Scales', icon: 'trending-up' },
  progression: { title: 'Progressions', icon: 'git-commit' },
};
