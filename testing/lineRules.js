/** Which selections make a line, written apart from the generators. */
import items from '../src/redux/catalogue/items.json';
import chordMoves from '../src/redux/music/lines/chordMoves.json';
import { cadenceOf } from './harmonyTeacher';
import { movesOf } from './melodyTeacher';

const { abs, max, min } = Math;
const mod12 = semitones => ((semitones % 12) + 12) % 12;
const ITEMS = Object.fromEntries(items.map(item => [item.id, item]));

const MOVES = [0, 1, 2, 3, 4, 5, 7, 8, 9];
const NO_ENDINGS = ['II', 'III'];

/** Whether some semitones from the tonic were a melody in release 0.3.2, or the start of one. */
function isMelody(places, [low, high] = [-5, 12]) {
  const moves = movesOf(places);
  const isLeAndTi = (a, b) =>
    min(mod12(a), mod12(b)) === 8 && max(mod12(a), mod12(b)) === 11;
  return (
    places.every(place => place >= low && place <= high) &&
    max(...places) - min(...places) <= 12 &&
    moves.every(move => MOVES.includes(abs(move))) &&
    moves.filter(move => move === 0).length <= 1 &&
    !places.some((place, i) => isLeAndTi(place, places[i + 1])) &&
    !places.some(
      (a, i) => a === places[i + 2] && places[i + 1] === places[i + 3],
    )
  );
}

/**
 * Whether release 0.3.2 had a melody of a pool that holds a degree. It grows outwards
 * from that note. Presets were saved by this rule, so it is never edited.
 */
export function hasMelodyWith({ itemIds, length }, targetId) {
  const placesOf = id =>
    [-12, 0, 12].map(octave => ITEMS[id].semitones[0] + octave);
  const notes = itemIds.flatMap(placesOf);
  const grows = line =>
    isMelody(line) &&
    (line.length === length ||
      notes.some(note => grows([...line, note]) || grows([note, ...line])));
  return placesOf(targetId).some(place => grows([place]));
}

/** Every line of a pool's chords in a key, as ids, whether or not it can be voiced. */
export function chordLinesOf({ itemIds, length, style }, key) {
  let lines = [[key === 'major' ? 'num-1' : 'num-1m']];
  while (lines[0]?.length < length) {
    lines = lines.flatMap(line => {
      const next = chordMoves[style][key][ITEMS[line.at(-1)].abbrev] ?? {};
      return itemIds
        .filter(id => next[ITEMS[id].abbrev] > 0)
        .map(id => line.concat(id));
    });
  }
  const endsWell = numerals =>
    style === 'classical'
      ? cadenceOf(numerals)
      : !NO_ENDINGS.includes(numerals.at(-1));
  return lines.filter(line => endsWell(line.map(id => ITEMS[id].abbrev)));
}
