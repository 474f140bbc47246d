import fc from 'fast-check';
import { playOut, repeatsIn } from '../../../../testing/playOut';
import { progressAfter } from '../../../../testing/practised';
import { unplayableIn } from '../../../../testing/unplayable';
import { isSung, taskOf, tasksOn } from '../../catalogue/areas';
import { ITEMS } from '../../catalogue/catalogue';
import { findLesson } from '../../catalogue/lessons';
import { TRAITS } from '../../catalogue/tracks';
import { practisedIn } from '../../progress/practised';
import { rankWeakest } from '../../progress/weakSpots';
import { seededRandom } from '../../base/random';
import { weakPlan } from './weak';

const rankedAfter = runs =>
  rankWeakest(practisedIn(progressAfter(runs).tallies));
const soundsOf = plan => plan.pools.flatMap(pool => pool.itemIds);

function drill(runs, random) {
  const progress = progressAfter(runs);
  return playOut(weakPlan(rankedAfter(runs)), random, { progress }).asked;
}

const KEYLESS = ITEMS.filter(
  ({ track }) => taskOf({ track }).exercise === 'name',
);

const historiesOf = items =>
  fc
    .subarray(
      items.filter(item => !item.isSungOnly),
      { minLength: 3, maxLength: 10 },
    )
    .chain(chosen =>
      fc.tuple(
        ...chosen.map(({ id, track }) =>
          fc.record({
            exercise: fc.constantFrom(
              ...tasksOn(track)
                .filter(task => !isSung(task))
                .map(task => task.exercise),
            ),
            itemId: fc.constant(id),
            mode: fc.constantFrom(...TRAITS[track].modes),
            right: fc.integer({ min: 5, max: 20 }),
            wrong: fc.nat(20),
          }),
        ),
      ),
    );

test('the six weakest each come at least twice, with a partner only for one alone in its track, and no repeat', () => {
  fc.assert(
    fc.property(historiesOf(KEYLESS), fc.integer(), (runs, seed) => {
      const listed = rankedAfter(runs).slice(0, 6);
      const alone = listed.filter(
        ({ track }) => listed.filter(each => each.track === track).length === 1,
      );
      const asked = drill(runs, seededRandom(seed));
      const timesAsked = id => asked.filter(each => each.itemId === id).length;
      const sounds = soundsOf(weakPlan(listed));

      expect(sounds).toEqual(
        expect.arrayContaining(listed.map(each => each.itemId)),
      );
      expect(sounds).toHaveLength(listed.length + alone.length);
      expect(sounds.filter(id => timesAsked(id) < 2)).toEqual([]);
      expect(asked).toHaveLength(20);
      expect(asked.filter(({ pool }) => pool.itemIds.length < 2)).toEqual([]);
      expect(repeatsIn(asked)).toEqual([]);
    }),
    { numRuns: 300 },
  );
});

test('in a key too each comes at least twice, under the buttons and key of a lesson that holds it', () => {
  fc.assert(
    fc.property(
      historiesOf(ITEMS.slice(KEYLESS.length - 10)),
      fc.integer(),
      (runs, seed) => {
        const asked = drill(runs, seededRandom(seed));
        for (const { exercise, itemId } of rankedAfter(runs).slice(0, 6)) {
          const rounds = asked.filter(
            each => each.itemId === itemId && each.pool.exercise === exercise,
          );
          expect(rounds.length).toBeGreaterThanOrEqual(2);
        }
        const inKey = asked.filter(({ pool }) => pool.exercise !== 'name');
        for (const pool of new Set(inKey.map(target => target.pool))) {
          expect(pool.itemIds).toEqual(findLesson(pool.id).itemIds);
          expect(pool.keys).toBe(findLesson(pool.id).keys);
        }
        expect(repeatsIn(asked)).toEqual([]);
      },
    ),
  );
});

test('a degree takes a cleared lesson if one holds it', () => {
  const ranked = rankedAfter(
    ['deg-1', 'deg-2', 'deg-5'].map(itemId => ({
      exercise: 'inKey',
      itemId,
      wrong: 5,
    })),
  );
  const minor = findLesson('lesson-34');
  expect(weakPlan(ranked, [minor]).pools).toEqual([minor]);
});

test.each(['deg-b2', 'deg-s4'])(
  '%s, which no melody lesson holds, is still drilled in melodies',
  itemId => {
    const ranked = rankedAfter([
      { exercise: 'dictation', itemId, wrong: 9 },
      { itemId: 'int-p4', right: 5 },
      { itemId: 'int-p5', right: 5 },
    ]);
    const [pool] = weakPlan(ranked).pools;
    expect(pool.exercise).toBe('dictation');
    expect(pool.itemIds).toContain(itemId);
    expect(unplayableIn(pool)).toEqual([]);
  },
);

test('a partner is the commonest confusion, or else the neighbour', () => {
  const ranked = rankedAfter([
    { itemId: 'int-p4', wrong: 2, takenFor: 'int-min2' },
    { itemId: 'int-p4', wrong: 3, takenFor: 'int-octave' },
    { itemId: 'chord-maj', wrong: 5 },
    { itemId: 'scale-dorian', wrong: 5 },
  ]);
  expect(weakPlan(ranked).pools.map(pool => pool.itemIds)).toEqual([
    ['int-p4', 'int-octave'],
    ['chord-maj', 'chord-min'],
    ['scale-dorian', 'scale-mixolydian'],
  ]);
});

test.each([
  ['name', 'int-min6', 'int-maj6', ['int-p4', 'int-p5']],
  ['inKey', 'deg-3', 'deg-b3', ['deg-1', 'deg-5']],
  ['dictation', 'deg-3', 'deg-b3', ['deg-1', 'deg-5']],
  ['dictation', 'deg-b2', 'deg-s4', ['deg-1', 'deg-5']],
  ['dictation', 'num-3m', 'num-3', ['num-1', 'num-5']],
  ['dictation', 'num-5', 'num-5-7', ['num-1', 'num-4']],
])(
  'in %s, %s is asked beside %s, which it is taken for and which comes too',
  (exercise, itemId, takenFor, others) => {
    const runs = [
      { exercise, itemId, right: 4, wrong: 6, takenFor },
      ...others.map(id => ({ exercise, itemId: id, right: 4, wrong: 1 })),
    ];
    const asked = drill(runs, seededRandom(1));
    const beside = asked.filter(({ pool }) =>
      [itemId, takenFor].every(id => pool.itemIds.includes(id)),
    );
    expect(beside.map(each => each.itemId)).toEqual(
      expect.arrayContaining([itemId, takenFor]),
    );
  },
);

describe('over 300 drills', () => {
  const runs = [
    { itemId: 'prog-2-5-1', mode: 'harmonic', wrong: 40 },
    { itemId: 'int-p4', mode: 'descending', right: 8, wrong: 12 },
    { itemId: 'int-p4', right: 20 },
    ...['int-min2', 'int-maj3', 'int-p5', 'int-octave'].map(itemId => ({
      itemId,
      right: 38,
      wrong: 2,
    })),
  ];
  const random = seededRandom(5);
  const drills = Array.from({ length: 300 }, () => drill(runs, random));
  const times = (id, rounds = drills.flat()) =>
    rounds.filter(({ itemId }) => itemId === id).length;

  test('the weaker come more often, and a partner as often as its lone sound', () => {
    expect(times('prog-2-5-1')).toBeGreaterThan(1.3 * times('int-p4'));
    expect(times('int-p4')).toBeGreaterThan(1.1 * times('int-p5'));
    expect(times('prog-minor-2-5-1') / times('prog-2-5-1')).toBeCloseTo(1, 0.7);
  });

  test('a sound comes mostly in its weak direction', () => {
    const falling = drills.flat().filter(({ mode }) => mode === 'descending');
    expect(times('int-p4', falling) / times('int-p4')).toBeGreaterThan(0.75);
  });

  test('any sound can come first or last', () => {
    for (const round of [0, 19]) {
      expect(new Set(drills.map(asked => asked[round].itemId)).size).toBe(7);
    }
  });
});
