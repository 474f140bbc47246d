import fc from 'fast-check';
import { identify } from '../../../testing/identify.mjs';
import { seededRandom } from '../../../testing/seededRandom';
import {
  ITEMS,
  MODES,
  TRACKS,
  TRACK_MODES,
  idsOfTrack,
} from '../catalogue/catalogue';
import { pitchesOf, stepsOf } from '../exercises/notes';
import { ROOT_RANGES } from '../settings/settingsSlice';
import { drawPrompts } from './drawPrompts';

const setups = fc.constantFrom(...TRACKS).chain(track =>
  fc.record({
    itemIds: fc.subarray(idsOfTrack(track), { minLength: 2 }),
    modes: fc.subarray(TRACK_MODES[track], { minLength: 1 }),
    roundsPlanned: fc.integer({ min: 5, max: 100 }),
  }),
);
const ranges = fc.constantFrom(...Object.values(ROOT_RANGES));
const pairOf = ({ itemId, mode }) => `${itemId} ${mode}`;
const draw = (itemIds, modes, range = 'mid') =>
  drawPrompts(
    { itemIds, modes, roundsPlanned: 6000 },
    ROOT_RANGES[range],
    seededRandom(1),
  );
const shareOf = (list, matches) => list.filter(matches).length / list.length;

test('rounds come from the setup, sound as labelled within G2 to C6, change root, and never repeat a pair of three or more', () => {
  fc.assert(
    fc.property(setups, ranges, fc.integer(), (setup, roots, seed) => {
      const prompts = drawPrompts(setup, roots, seededRandom(seed));
      const isTwoPairs = setup.itemIds.length * setup.modes.length === 2;
      const illegal = prompts.filter(
        (prompt, i) =>
          !setup.itemIds.includes(prompt.itemId) ||
          !setup.modes.includes(prompt.mode) ||
          Math.max(...pitchesOf(prompt)) > 84 ||
          Math.min(...pitchesOf(prompt)) < 43 ||
          identify(stepsOf(prompt), ITEMS).id !== prompt.itemId ||
          prompt.rootMidi === prompts[i - 1]?.rootMidi ||
          (i > 0 && !isTwoPairs && pairOf(prompt) === pairOf(prompts[i - 1])),
      );
      expect(prompts).toHaveLength(setup.roundsPlanned);
      expect(illegal).toEqual([]);
    }),
  );
});

test('over many seeds, every chosen sound is drawn in every chosen mode', () => {
  fc.assert(
    fc.property(setups, ranges, (setup, roots) => {
      const drawn = Array.from({ length: 80 }, (_, seed) =>
        drawPrompts(
          { ...setup, roundsPlanned: 5 },
          roots,
          seededRandom(seed * 7919),
        ),
      );
      expect(new Set(drawn.flat().map(pairOf)).size).toBe(
        setup.itemIds.length * setup.modes.length,
      );
    }),
    { numRuns: 30 },
  );
});

test('a mixed session plays each sound only in the modes of its track', () => {
  const pairs = draw(['scale-blues', 'prog-2-5-1'], MODES).map(pairOf);
  expect([...new Set(pairs)].sort()).toEqual([
    'prog-2-5-1 harmonic',
    'scale-blues ascending',
    'scale-blues descending',
  ]);
});

test('a low tonic moves up an octave', () => {
  const tonics = draw(idsOfTrack('progression'), ['harmonic'], 'low').map(
    prompt => prompt.rootMidi,
  );
  expect([Math.min(...tonics), Math.max(...tonics)]).toEqual([51, 62]);
});

test.each([
  ['low', 43, 57],
  ['mid', 48, 64],
  ['high', 57, 69],
])('the %s range uses every root from %i to %i', (range, min, max) => {
  const roots = new Set(
    draw(['int-min2', 'int-octave'], ['ascending'], range).map(
      prompt => prompt.rootMidi,
    ),
  );
  expect([Math.min(...roots), Math.max(...roots), roots.size]).toEqual([
    min,
    max,
    max - min + 1,
  ]);
});

test('with two pairs, alternating answers score no better than chance', () => {
  const prompts = draw(['int-p4', 'int-p5'], ['ascending']);
  const changes = shareOf(
    prompts,
    (prompt, i) => prompt.itemId !== prompts[i - 1]?.itemId,
  );
  expect(changes).toBeCloseTo(0.5, 1);
});

test('every pair comes about as often, yet not in a bag that could be counted', () => {
  const pairs = draw(['int-p4', 'int-p5', 'int-octave'], ['harmonic']).map(
    pairOf,
  );
  for (const pair of ['int-p4', 'int-p5', 'int-octave']) {
    expect(shareOf(pairs, drawn => drawn === `${pair} harmonic`)).toBeCloseTo(
      1 / 3,
      1,
    );
  }
  expect(shareOf(pairs, (pair, i) => pair === pairs[i - 2])).toBeCloseTo(
    0.5,
    1,
  );
});
