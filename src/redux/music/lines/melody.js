import { seededRandom } from '../../base/random';
import { notesOf } from './melodyMoves';
import { HARMONY, LEAPS, REPEATS, SHAPE, TENDENCIES } from './melodyRules';
import { createSearch } from './melodySearch';

/** @typedef {import('./melodySearch').Rules} Rules */

/**
 * @typedef {object} Material
 * @property {string[]} degrees
 * @property {number[]} range The lowest and highest note, in semitones from the tonic.
 * @property {import('../keys').Quality} quality
 * @property {string} target A degree that it must hold.
 */

/** @typedef {Material & import('./melodyRhythm').Size} Brief */

/**
 * @typedef {object} Melody
 * @property {import('../passage').Metre} metre
 * @property {{degree: string, height: number, ticks: number}[]} notes They fill their bars, and span an octave at most.
 */

/** @type {Record<string, Rules['endingWeight']>} */
const ENDS = {
  inACadence: (note, harmony) => harmony.endings[note.tone] ?? 0,
  anywhere: () => 1,
  onTheTarget: (note, _harmony, target) => Number(note.degree === target),
};

const TONAL = [...HARMONY, ...TENDENCIES, ...LEAPS, ...REPEATS];

/**
 * All the rules, and then fewer and fewer, for degrees that cannot keep them.
 * The last cannot fail: it starts from the target, and can always go back the way it came.
 * @type {Rules[]}
 */
const RELAXING = [
  { moves: TONAL, lines: SHAPE, endingWeight: ENDS.inACadence, effort: 150 },
  { moves: TONAL, endingWeight: ENDS.inACadence, effort: 40 },
  {
    moves: [...HARMONY, ...LEAPS, ...REPEATS],
    endingWeight: ENDS.inACadence,
    effort: 40,
  },
  { moves: [...LEAPS, ...REPEATS], endingWeight: ENDS.anywhere, effort: 40 },
  { moves: REPEATS, endingWeight: ENDS.anywhere, effort: 40 },
  { moves: [], endingWeight: ENDS.onTheTarget, effort: 1 },
];

/** Rules that leave fewer melodies than this would have them learnt by heart. */
const FEWEST_MELODIES = 10;

/** @type {Map<string, Rules[]>} */
const stepsByBrief = new Map();

/**
 * `RELAXING` from its first step that leaves enough melodies in a fixed sample.
 * Two degrees may never do, and still keep the last two steps.
 * @param {Brief} brief
 */
function sampleSteps(brief) {
  const search = createSearch(brief, seededRandom(1));
  const met = new Set();
  /** @param {import('./melodyMoves').Note[]} line */
  const makesEnough = line =>
    met.add(`${line.map(note => note.degree)}`).size >= FEWEST_MELODIES;
  const first = RELAXING.slice(0, -2).findIndex(rules =>
    search(rules, makesEnough),
  );
  return RELAXING.slice(first < 0 ? -2 : first);
}

/** @param {Brief} brief */
function stepsFor(brief) {
  const { degrees, range, quality, length, bars } = brief;
  const id = `${degrees} ${range} ${quality} ${length} ${bars}`;
  const steps = stepsByBrief.get(id) ?? sampleSteps(brief);
  stepsByBrief.set(id, steps);
  return steps;
}

/**
 * The degrees that can be a melody's target, whatever its key and size.
 * @param {Pick<Material, 'degrees' | 'range'>} material
 */
export const reachableDegrees = ({ degrees, range }) =>
  new Set(notesOf(degrees, range).map(note => note.degree));

/**
 * A melody that holds its target. It is null only if the target is not reachable.
 * @param {Brief} brief
 * @param {import('../../base/random').Random} random
 */
export function drawMelody(brief, random) {
  const search = createSearch(brief, random);
  for (const rules of stepsFor(brief)) {
    const melody = search(rules, line =>
      line.some(note => note.degree === brief.target),
    );
    if (melody) {
      return melody;
    }
  }
  return null;
}
