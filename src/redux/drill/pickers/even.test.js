import fc from 'fast-check';
import { playOut, repeatsIn } from '../../../../testing/playOut';
import { selectionsOf } from '../../../../testing/selections';
import { LESSONS } from '../../catalogue/lessons';
import { SETS } from '../../catalogue/sets';
import { TRACKS } from '../../catalogue/tracks';
import { problemsOf } from '../../presets/form';
import { seededRandom } from '../../base/random';
import { customPlan, lessonPlan, setPlan } from './even';
import { pick } from './pickers';

const selections = fc
  .constantFrom(...TRACKS)
  .chain(selectionsOf)
  .filter(selection => !selection.level && problemsOf(selection).length === 0);
const pairOf = ({ itemId, mode }) => `${itemId} ${mode}`;
const shareOf = (list, matches) => list.filter(matches).length / list.length;

function draw(itemIds, modes, rounds = 3000, seed = 1) {
  const plan = customPlan({ itemIds, modes, rounds });
  const [asked, random] = [[], seededRandom(seed)];
  while (asked.length < rounds) {
    asked.push(pick({ plan, asked }, random));
  }
  return asked;
}

test('rounds come from the selection, change root, and neither repeat nor give an answer away', () => {
  fc.assert(
    fc.property(selections, fc.integer(), (selection, seed) => {
      const { asked, questions } = playOut(
        customPlan(selection),
        seededRandom(seed),
      );
      const illegal = asked.filter(
        ({ itemId, mode }, round) =>
          !selection.itemIds.includes(itemId) ||
          !selection.modes.includes(mode) ||
          // A key is kept for some rounds.
          (!questions[round].lead?.age &&
            !questions[round].passage.isUnpitched &&
            questions[round].rootMidi === questions[round - 1]?.rootMidi),
      );
      expect(asked).toHaveLength(selection.rounds);
      expect([...illegal, ...repeatsIn(asked)]).toEqual([]);
    }),
  );
});

test('over many seeds, every chosen sound is drawn in every chosen mode', () => {
  fc.assert(
    fc.property(selections, ({ itemIds, modes }) => {
      const drawn = Array.from({ length: 80 }, (_, seed) =>
        draw(itemIds, modes, 5, seed * 7919),
      );
      expect(new Set(drawn.flat().map(pairOf)).size).toBe(
        itemIds.length * modes.length,
      );
    }),
    { numRuns: 30 },
  );
});

test.each([[['ascending']], [['ascending', 'harmonic']]])(
  'with two sounds played %j, alternating answers score no better than chance',
  modes => {
    const asked = draw(['int-p4', 'int-p5'], modes);
    expect(
      shareOf(asked, ({ itemId }, i) => itemId !== asked[i - 1]?.itemId),
    ).toBeCloseTo(0.5, 1);
  },
);

test('every pair comes about as often, yet not in a bag that could be counted', () => {
  const ids = ['int-p4', 'int-p5', 'int-octave'];
  const drawn = draw(ids, ['harmonic']).map(target => target.itemId);
  for (const id of ids) {
    expect(shareOf(drawn, each => each === id)).toBeCloseTo(1 / 3, 1);
  }
  expect(shareOf(drawn, (id, i) => id === drawn[i - 2])).toBeCloseTo(0.5, 1);
});

test.each(SETS)(
  '$title plays its sections in order, each with its own buttons',
  set => {
    const { questions } = playOut(setPlan(set), seededRandom(1));
    expect(
      questions.map(({ exercise, choices }) => [exercise, choices]),
    ).toEqual(
      set.sections.flatMap(({ exercise, itemIds, rounds }) =>
        Array(rounds).fill([exercise, itemIds]),
      ),
    );
  },
);

test.each(LESSONS.filter(({ levels }) => !levels))(
  'every try at $id asks each of its sounds',
  lesson => {
    const random = seededRandom(3);
    for (let tries = 0; tries < 12; tries++) {
      const { attempts } = playOut(lessonPlan(lesson), random).session;
      const asked = attempts.map(({ itemId }) => itemId);
      expect(lesson.itemIds.filter(id => !asked.includes(id))).toEqual([]);
    }
  },
);

test('so does each section of a set that has more rounds than sounds', () => {
  const random = seededRandom(3);
  for (const set of SETS) {
    const { attempts } = playOut(setPlan(set), random).session;
    const left = set.sections
      .filter(({ rounds, itemIds }) => rounds > itemIds.length)
      .flatMap(pool =>
        pool.itemIds.filter(id => !attempts.some(each => each.itemId === id)),
      );
    expect(left).toEqual([]);
  }
});
