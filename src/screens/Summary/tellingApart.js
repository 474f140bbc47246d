import { capitalised, listed, plural } from '../../components/look/format';
import { degreesOf, getItem } from '../../redux/catalogue/catalogue';
import { TRAITS } from '../../redux/catalogue/tracks';
import { tunesOf } from '../../redux/catalogue/tunes';
import { semitonesOf } from '../../redux/music/degrees';
import { wayHome } from '../../redux/music/walkHome';
import { songFor } from '../words/songs';
import { theNameOf } from '../words/soundNames';
import { wayHomeOf } from '../words/wayHome';

/** @typedef {import('../../redux/catalogue/catalogue').Item} Item */

/**
 * @typedef {object} Setting
 * @property {import('../../redux/catalogue/tracks').Mode} mode
 * @property {import('../../redux/music/keys').Quality} quality
 * @property {import('../words/names').Names} names
 */

/** @typedef {(a: Item, b: Item, setting: Setting) => string} Teller */

const ORDINALS =
  'root second third fourth fifth sixth seventh octave ninth tenth eleventh twelfth thirteenth'.split(
    ' ',
  );

/** @param {string} degree */
const ordinalOf = degree => ORDINALS[Number(degree.replace(/\D/g, '')) - 1];

/** @type {Teller} */
function byTunes(a, b, { mode }) {
  const [narrow, wide] = [a, b].sort((x, y) => x.semitones[1] - y.semitones[1]);
  const gap = plural(wide.semitones[1] - narrow.semitones[1], 'semitone');
  const [first, second] = [narrow, wide].map(
    ({ id }) => songFor(tunesOf(id), mode).song?.title,
  );
  return first && second
    ? `${capitalised(theNameOf(wide))} is ${gap} wider: think of ${second} for it, and ${first} for ${theNameOf(narrow)}.`
    : `${capitalised(theNameOf(wide))} is ${gap} wider than ${theNameOf(narrow)}, so hum the top note an octave lower and compare.`;
}

/** @type {Teller} */
function byDegrees(a, b) {
  const [ofA, ofB] = [a, b].map(({ id }) => degreesOf(id));
  const [onlyA, onlyB] = [
    ofA.filter(each => !ofB.includes(each)),
    ofB.filter(each => !ofA.includes(each)),
  ];
  const [nameA, nameB] = [a, b].map(theNameOf);
  if (
    onlyA.length + onlyB.length === 0 ||
    ordinalOf(ofA[0]) !== ordinalOf(ofB[0])
  ) {
    return `Listen to the lowest note, which is the ${ordinalOf(ofA[0])} in ${nameA} and the ${ordinalOf(ofB[0])} in ${nameB}.`;
  }
  const [placesA, placesB] = [onlyA, onlyB].map(degrees =>
    listed(degrees.map(ordinalOf)),
  );
  if (!placesA || !placesB) {
    return `Listen for the ${placesA || placesB}, which only ${placesA ? nameA : nameB} has.`;
  }
  const rises = onlyA.map(
    (degree, i) => semitonesOf(degree) > semitonesOf(onlyB[i] ?? degree),
  );
  return placesA === placesB && rises.every(each => each === rises[0])
    ? `Listen to the ${placesA}: higher in ${rises[0] ? nameA : nameB}, and lower in ${rises[0] ? nameB : nameA}.`
    : `Only ${nameA} has ${listed(onlyA)}, and only ${nameB} has ${listed(onlyB)}.`;
}

/** @type {Teller} */
function byFirstDifference(a, b, { names }) {
  const [ofA, ofB] = [a, b].map(({ numerals = [] }) =>
    numerals.map(names.numeral),
  );
  if (ofA.length !== ofB.length) {
    return `Count the chords: ${theNameOf(a)} has ${ofA.length}, and ${theNameOf(b)} has ${ofB.length}.`;
  }
  const place = ofA.findIndex((numeral, i) => numeral !== ofB[i]);
  return `Listen to chord ${place + 1}, which is ${ofA[place]} in ${theNameOf(a)} and ${ofB[place]} in ${theNameOf(b)}.`;
}

/** @type {Record<string, string>} */
const ENDINGS = {
  'cad-perfect': 'comes home from five',
  'cad-imperfect': 'stops on five and waits',
  'cad-interrupted': 'goes from five to a surprise',
  'cad-plagal': 'comes home softly from four',
};

/** @type {Teller} */
function byEnding(a, b) {
  const [first, second] = [a, b].map(
    item => `${theNameOf(item)} ${ENDINGS[item.id]}`,
  );
  return `Listen to the last two chords: ${first}, and ${second}.`;
}

/** @type {Teller} */
function byWayHome(a, b, { quality, names }) {
  const [first, second] = [a, b].map(({ formula }) =>
    wayHomeOf(wayHome(formula, quality), quality, names),
  );
  return `Hum each note and walk it home: “${first}” from ${theNameOf(a)}, and “${second}” from ${theNameOf(b)}.`;
}

/** @type {Partial<Record<import('../../redux/catalogue/tracks').Traits['form'], Teller>>} */
const TELLERS = {
  distance: byTunes,
  stack: byDegrees,
  sequence: byFirstDifference,
  ending: byEnding,
  degree: byWayHome,
};

/**
 * One sentence on how to tell two sounds apart, from what the catalogue knows of each.
 * @param {import('../../redux/drill/missed').Pair} pair
 * @param {import('../words/names').Names} names
 */
export function tellApart(
  { pool: { itemIds, keys = ['major'] }, mode },
  names,
) {
  const [a, b] = itemIds.map(getItem);
  return (
    TELLERS[TRAITS[a.track].form]?.(a, b, { mode, quality: keys[0], names }) ??
    ''
  );
}
