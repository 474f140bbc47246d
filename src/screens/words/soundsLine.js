import { capitalised, listed, plural } from '../../components/look/format';
import { getItem } from '../../redux/catalogue/catalogue';
import { newSoundsOf } from '../../redux/catalogue/lessons';
import { inList } from './soundNames';
import { TRACK_LOOKS } from './tracks';

/** Two lines of a lesson's row. */
const MOST_CHARACTERS = 66;

/** @param {string} words */
const fits = words => words.length <= MOST_CHARACTERS;

/** Words that several names can share, as in "degrees 1 and 3" or "major and minor triads". */
const SHARED_START = /^degree |^seventh with /;
const SHARED_END =
  / (triad|cadence|chord|second|third|\w+th|(chord )?in \w+ inversion)$/;

/**
 * What all of several names have in one place, if anything.
 * @param {string[]} names
 * @param {RegExp} place
 */
function sharedBy(names, place) {
  const [first, ...rest] = names.map(name => place.exec(name)?.[0] ?? '');
  return rest.length > 0 && rest.every(each => each === first) ? first : '';
}

/**
 * `inWords(['chord-dim', 'chord-aug'])` → `'diminished and augmented triads'`
 * @param {string[]} itemIds
 */
function inWords(itemIds) {
  const [first, ...rest] = itemIds;
  if (rest.length > 1 && rest.every(id => getItem(id).inversionOf === first)) {
    return `${inList(first)} and its inversions`;
  }
  const names = itemIds.map(inList);
  const start = sharedBy(names, SHARED_START);
  const end = sharedBy(names, SHARED_END);
  const own = names.map(name =>
    name.slice(start.length, name.length - end.length),
  );
  const noun = end.replace(/^ (?!in )\w+/, '$&s');
  return `${start.replace('degree', 'degrees')}${listed(own)}${noun}`;
}

/**
 * As many of some sounds as fit, and a count of the rest.
 * @param {string[]} itemIds
 */
function inBrief(itemIds) {
  const names = itemIds.map(inList);
  const shorter = [2, 1].map(count =>
    listed([...names.slice(0, count), `${names.length - count} more`]),
  );
  return [inWords(itemIds), ...shorter].find(fits) ?? shorter[1];
}

/**
 * In words, what a lesson adds. If that is all of it or none of it, or it has
 * only two sounds, what it holds.
 * @param {import('../../redux/catalogue/lessons').Lesson} lesson
 */
export function soundsLine(lesson) {
  const { itemIds } = lesson;
  const added = newSoundsOf(lesson);
  if (added.length === 0 && !fits(inWords(itemIds))) {
    const { noun } = TRACK_LOOKS[getItem(itemIds[0]).track];
    return `${plural(itemIds.length, noun)} from earlier lessons`;
  }
  const isPart = added.length > 0 && added.length < itemIds.length;
  return isPart && itemIds.length > 2
    ? `New: ${inBrief(added)}`
    : capitalised(inBrief(itemIds));
}
