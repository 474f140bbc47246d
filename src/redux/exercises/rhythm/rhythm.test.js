import fc from 'fast-check';
import { patternsHeard } from '../../../../testing/identify.mjs';
import { playOut } from '../../../../testing/playOut';
import {
  evenTaps,
  goodTaps,
  randomTaps,
} from '../../../../testing/tappers.mjs';
import { drawOne, seededRandom } from '../../base/random';
import { getItem, idsOfTrack, patternOf } from '../../catalogue/catalogue';
import { LESSONS, findLesson } from '../../catalogue/lessons';
import { lessonPlan } from '../../drill/pickers/even';
import { emptySlots, entering } from '../../drill/slots';
import { markTaps } from '../../taps/markTaps';
import { EXERCISES, ask, mark } from '../exercises';
import { beatsIn, eventsOf, onsetsIn, partsOnBeats } from './patterns';
import { rhythmOf } from './tapping';

const RHYTHMS = LESSONS.filter(lesson => lesson.bpm);
const TAPPED = RHYTHMS.filter(({ exercise }) => exercise !== 'rhythmDictation');
const idsOf = text => text.split(' ').map(id => `rhy-${id}`);
const poolOf = (exercise, itemIds) => ({
  exercise,
  itemIds,
  modes: ['ascending'],
});
const mean = values =>
  values.reduce((sum, each) => sum + each, 0) / values.length;

const askOf = (
  pool,
  random,
  tempoBpm = 100,
  itemId = drawOne(pool.itemIds, random),
) =>
  ask(
    { pool, itemId, mode: 'ascending' },
    { settings: { range: 'mid', tempoBpm }, random },
  );

const questionsOf = (lesson, count, random) =>
  Array.from({ length: count }, () => askOf(lesson, random));

const anyPool = fc
  .tuple(
    fc.constantFrom('tapBack', 'rhythmDictation'),
    fc.constantFrom('4/4', '6/8').chain(metre =>
      fc.subarray(
        idsOfTrack('rhythm').filter(id => patternOf(id).metre === metre),
        { minLength: 2 },
      ),
    ),
  )
  .map(parts => poolOf(...parts))
  .filter(pool => !EXERCISES[pool.exercise].faultIn(pool));

test('any rhythm starts on a note, keeps its rests apart and its patterns within a bar, and has none on over half its beats', () => {
  fc.assert(
    fc.property(
      fc.oneof(anyPool, fc.constantFrom(...RHYTHMS)),
      fc.integer(),
      (pool, seed) => {
        const question = askOf(pool, seededRandom(seed));
        const parts = partsOnBeats(question);
        const beats = parts.at(-1).beat + beatsIn(parts.at(-1).itemId);
        const inBar = question.passage.metre === '4/4' ? 4 : 2;
        expect(
          question.passage.events.map(({ notes }) => notes.length).join(''),
        ).not.toMatch(/^0|00/);
        expect(beats % inBar).toBe(0);
        for (const { itemId, beat } of parts) {
          expect((beat % inBar) + beatsIn(itemId)).toBeLessThanOrEqual(inBar);
          const times = parts.filter(part => part.itemId === itemId).length;
          expect(times * beatsIn(itemId)).toBeLessThanOrEqual(beats / 2);
        }
      },
    ),
    { numRuns: 500 },
  );
});

test('no dictation has two right answers, in a lesson or in anything that Custom accepts', () => {
  fc.assert(
    fc.property(
      fc.oneof(anyPool, fc.constantFrom(...RHYTHMS)),
      fc.integer(),
      (pool, seed) => {
        const { passage, parts } = askOf(
          { ...pool, exercise: 'rhythmDictation' },
          seededRandom(seed),
        );
        const heard = { clicks: [0, 1], notes: onsetsIn(passage) };
        expect(patternsHeard(heard, pool.itemIds.map(getItem))).toEqual([
          parts.map(({ itemId }) => getItem(itemId)),
        ]);
      },
    ),
    { numRuns: 500 },
  );
});

test('a rhythm never comes twice running', () => {
  const random = seededRandom(1);
  const plan = { ...lessonPlan(findLesson('lesson-113')), rounds: 300 };
  const rhythms = playOut(plan, random).questions.map(({ parts }) =>
    JSON.stringify(parts),
  );
  expect(rhythms.filter((each, round) => each === rhythms[round - 1])).toEqual(
    [],
  );
});

test('lessons tap two bars, but one of 4/4 at first and with sixteenths or triplets', () => {
  const beatsOf = lesson => rhythmOf(askOf(lesson, seededRandom(1))).beats;
  expect(TAPPED.map(beatsOf)).toEqual([4, 8, 4, 4, 4, 4, 4, 4, 4, 4, 8, 4]);
});

test.each([
  ['q ee rq', 100, 84],
  ['q ee ssss', 100, 66],
  ['q ee rq', 160, 100.8],
  ['q ee rq', 60, 67.2],
  ['q ee 3eee', 160, 60],
  ['q ee 3eee', 90, 54],
  ['c-qd c-eee c-eq', 100, 50],
])(
  'in Custom, %s at a setting of %i plays %d beats a minute',
  (ids, setting, bpm) => {
    const question = askOf(
      poolOf('tapBack', idsOf(ids)),
      seededRandom(1),
      setting,
    );
    expect(60_000 / rhythmOf(question).beatMs).toBeCloseTo(bpm);
  },
);

test.each([
  ['q c-eee', 'mixedMetres'],
  ['q ee rq h', 'soundAlike'],
  ['ee eqe re-e', 'soundAlike'],
  ['q eds 3qe', 'tappedAlike'],
  ['q rq', 'fewRhythms'],
  ['rq re-e', 'fewRhythms'],
  ['h qde', 'fewRhythms'],
  ['q ee', undefined],
])('Custom takes %s as %s', (ids, kind) => {
  expect(
    EXERCISES.rhythmDictation.faultIn(poolOf('rhythmDictation', idsOf(ids)))
      ?.kind,
  ).toBe(kind);
});

describe('taking down', () => {
  const enter = (slots, ids) => idsOf(ids).reduce(entering, slots);

  test('a pattern of two beats fills two slots, fits nowhere else, and goes as a whole', () => {
    const full = enter(emptySlots(4), 'q h h ee');
    expect(full.answerIds).toEqual(['rhy-q', 'rhy-h', '', 'rhy-ee']);
    expect(enter({ ...full, cursor: 1 }, 'q').answerIds).toEqual([
      'rhy-q',
      'rhy-q',
      null,
      'rhy-ee',
    ]);
    expect(enter({ ...full, cursor: 0 }, 'qde').answerIds).toEqual([
      'rhy-qde',
      '',
      null,
      'rhy-ee',
    ]);
  });

  test('a pattern is right when it starts on its own beat, whatever came before', () => {
    const question = questionsOf(
      findLesson('lesson-126'),
      50,
      seededRandom(1),
    ).find(({ parts }) => parts.length === 3 && parts[0].itemId === 'rhy-h');
    const rest = question.parts.slice(1).map(part => part.itemId);
    const scoreOf = answerIds =>
      mark(question, answerIds).map(each => each.correct);
    expect(scoreOf([...idsOf('q q'), ...rest])).toEqual([false, true, true]);
    expect(scoreOf(['rhy-q', 'rhy-h', '', rest[1]])).toEqual([
      false,
      false,
      true,
    ]);
  });
});

describe.each(TAPPED)('at the tempo of $title', lesson => {
  const random = seededRandom(lesson.place);
  const questions = questionsOf(lesson, 150, random);
  const tapsFor = ({ onsets, beatMs }) => goodTaps(onsets, beatMs, random);
  const wrongBeats = (rhythm, taps) =>
    markTaps(rhythm, taps).beats?.filter(each => !each).length ?? 0;

  test('a good tapper gets 97% of beats', () => {
    const lost = questions
      .map(rhythmOf)
      .map(rhythm => wrongBeats(rhythm, tapsFor(rhythm)) / rhythm.beats);
    expect(1 - mean(lost)).toBeGreaterThanOrEqual(0.97);
  });

  test('a changed pattern is caught 90% of the time', () => {
    const caught = questions.flatMap(question => {
      const itemIds = question.parts.map(part => part.itemId);
      const place = Math.floor(random() * itemIds.length);
      const others = lesson.itemIds.filter(
        id => id !== itemIds[place] && beatsIn(id) === beatsIn(itemIds[place]),
      );
      const changed = itemIds.map((id, i) =>
        i === place ? drawOne(others, random) : id,
      );
      const events = [
        ...changed.flatMap(eventsOf),
        question.passage.events.at(-1),
      ];
      const taps = tapsFor(
        rhythmOf({ passage: { ...question.passage, events } }),
      );
      return Number(wrongBeats(rhythmOf(question), taps) > 0);
    });
    expect(mean(caught)).toBeGreaterThanOrEqual(0.9);
  });

  test('a missed or an extra tap costs about one beat', () => {
    const lost = questions.map(rhythmOf).map((rhythm, i) => {
      const taps = tapsFor(rhythm);
      const at = 1 + Math.floor(random() * (taps.length - 2));
      taps.splice(at, ...(i % 2 ? [1] : [0, (taps[at - 1] + taps[at]) / 2]));
      return wrongBeats(rhythm, taps);
    });
    expect(mean(lost)).toBeGreaterThan(0.9);
    expect(mean(lost)).toBeLessThan(1.35);
  });

  test.each([
    [
      'even',
      ({ onsets, beats, beatMs }) =>
        evenTaps(onsets.length, (beats * beatMs) / (onsets.length - 1), random),
    ],
    [
      'on every beat',
      ({ beats, beatMs }) => evenTaps(beats + 1, beatMs, random),
    ],
    [
      'on every half beat',
      ({ beats, beatMs }) => evenTaps(2 * beats + 1, beatMs / 2, random),
    ],
    [
      'random',
      ({ onsets, beats, beatMs }) =>
        randomTaps(onsets.length, beats * beatMs, random),
    ],
  ])('tapping that is %s never passes', (_, tapsOf) => {
    const scores = Array.from({ length: 40 }, () =>
      mean(
        questionsOf(lesson, lesson.rounds, random).flatMap(question => {
          const marks = mark(question, { taps: tapsOf(rhythmOf(question)) });
          return Array.isArray(marks)
            ? marks.map(each => Number(each.correct))
            : [];
        }),
      ),
    );
    expect(Math.max(...scores)).toBeLessThan(0.8);
  });
});
