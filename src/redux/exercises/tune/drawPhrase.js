import { drawOne } from '../../base/random';
import { idsInPhrase, songsIn } from '../../catalogue/songbook';

/**
 * @template Option
 * @param {Option[]} options
 * @param {(option: Option) => number} costOf
 */
function cheapest(options, costOf) {
  const costs = options.map(costOf);
  const least = Math.min(...costs);
  return options.filter((_, place) => costs[place] === least);
}

/**
 * No phrase comes twice while others are left. Short of that it holds the
 * target, and is of a tune that has not come yet.
 * @param {import('../shapes').Target} target
 * @param {import('../shapes').Context} context
 */
export function drawPhrase({ pool, itemId, isLoose }, { spent = [], random }) {
  const all = songsIn(pool).flatMap(song =>
    song.phrases.map((_, phrase) => ({ song, phrase })),
  );
  /** @param {{id: string}} song */
  const askedOf = ({ id }) => spent.filter(({ songId }) => songId === id);
  const fresh = cheapest(
    all,
    ({ song, phrase }) =>
      askedOf(song).filter(each => each.phrase === phrase).length,
  );
  const holding = cheapest(fresh, ({ song, phrase }) =>
    isLoose || idsInPhrase(song.phrases[phrase]).includes(itemId) ? 0 : 1,
  );
  return drawOne(
    cheapest(holding, ({ song }) => askedOf(song).length),
    random,
  );
}
