/** @typedef {import('../../redux/catalogue/catalogue').Item} Item */
/** @typedef {import('../../redux/catalogue/tracks').Mode} Mode */

/** @type {Record<string, string>} */
const MOTIONS = {
  ascending: 'rising',
  descending: 'falling',
  harmonic: 'at once',
};

/**
 * Of some songs, the one that runs in a direction. Without one it is the first,
 * and `contrast` says how that differs.
 * @template {{direction?: string}} Song
 * @param {Song[]} songs
 * @param {Mode} mode
 */
export function songFor(songs, mode) {
  const song = songs.find(each => each.direction === mode) ?? songs.at(0);
  const direction = song?.direction ?? mode;
  const contrast =
    direction === mode
      ? ''
      : ` (${MOTIONS[direction]} there, ${MOTIONS[mode]} here)`;
  return { song, contrast };
}

/**
 * The song to remember a sound by, if it has one.
 * @param {Item} item
 * @param {Mode} mode
 */
export function hookText({ hooks }, mode) {
  const { song, contrast } = songFor(hooks, mode);
  return song && `${song.title}, ${song.by}: ${song.where}${contrast}`;
}
