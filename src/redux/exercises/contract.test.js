import fc from 'fast-check';
import { chordsOf, passagesOf, pitchesOf } from '../../../testing/passages';
import { rightAnswers } from '../../../testing/playOut';
import { rightResponse, wrongResponse } from '../../../testing/responses';
import { selectionsOf } from '../../../testing/selections';
import { TASKS } from '../catalogue/areas';
import { LESSONS } from '../catalogue/lessons';
import { seededRandom } from '../base/random';
import { startsOf } from '../music/passage';
import { poolOf } from '../presets/selection';
import { RANGES } from '../settings/settingsSlice';
import {
  EXERCISES,
  ask,
  explain,
  mark,
  soundOf,
  soundOfChoice,
} from './exercises';

/** Every lesson of an exercise, and any sounds that Custom could give it. */
const poolsOf = exercise =>
  fc.oneof(
    fc.constantFrom(...LESSONS.filter(each => each.exercise === exercise)),
    ...TASKS.filter(task => task.exercise === exercise).map(({ track }) =>
      selectionsOf(track, exercise)
        .map(poolOf)
        .filter(pool => !EXERCISES[exercise].faultIn?.(pool)),
    ),
  );

/** Each event that sounds, and the tick on which it starts. */
const onsetsHeard = ({ events }) =>
  startsOf(events).flatMap((tick, place) =>
    events[place]?.notes.length > 0
      ? [[Math.round(tick), events[place].notes]]
      : [],
  );

const TRIES_USED = Array(2).fill({ reason: 'nearMiss' });

const roundsOf = exercise =>
  poolsOf(exercise).chain(pool =>
    fc.record({
      target: fc.record({
        pool: fc.constant(pool),
        itemId: fc.constantFrom(...pool.itemIds),
        mode: fc.constantFrom(...pool.modes),
      }),
      settings: fc.record({
        range: fc.constantFrom(...RANGES),
        tempoBpm: fc.integer({ min: 60, max: 160 }),
      }),
      seed: fc.integer(),
    }),
  );

describe.each(Object.keys(EXERCISES))('%s', exercise => {
  const asked = ({ target, settings, seed }) =>
    ask(target, { settings, random: seededRandom(seed) });
  const holds = check =>
    fc.assert(
      fc.property(roundsOf(exercise), round => {
        check(asked(round), round);
      }),
      { numRuns: 300 },
    );
  const choiceSounds = question =>
    question.choices.map(id => soundOfChoice(question, id));
  const outside = (passages, lowest) =>
    passages
      .flatMap(pitchesOf)
      .filter(midi => !Number.isInteger(midi) || midi < lowest || midi > 84);

  test('a question is plain data, and the same for the same seed', () =>
    holds((question, round) => {
      expect(JSON.parse(JSON.stringify(question))).toEqual(asked(round));
    }));

  test('pitches are whole numbers from 36 to 84, and a guess stays above 32', () =>
    holds(question => {
      expect(outside(passagesOf(question), 36)).toEqual([]);
      const guess = soundOf(question, wrongResponse(question));
      const { walk = guess } = explain(question, null);
      expect(outside([guess, walk, ...choiceSounds(question)], 32)).toEqual([]);
      expect(
        question.passage.events.filter(
          ({ ticks }) => !(Number.isInteger(ticks) && ticks > 0),
        ),
      ).toEqual([]);
    }));

  test('the target is asked, and every right answer is among the choices', () =>
    holds((question, { target }) => {
      expect(rightAnswers(question)).toContain(target.itemId);
      expect(question.choices).toEqual(
        expect.arrayContaining(rightAnswers(question)),
      );
      question.parts.forEach(({ event }) =>
        expect(
          question.passage.isUnpitched ||
            question.passage.events[event].notes.length > 0,
        ).toBe(true),
      );
    }));

  test('no two choices sound alike', () =>
    holds(question => {
      const sounds = choiceSounds(question).map(passage =>
        JSON.stringify([
          chordsOf(passage),
          passage.events.map(event => event.ticks),
        ]),
      );
      expect(new Set(sounds).size).toBe(question.choices.length);
    }));

  test('a right response is marked right and sounds as the question did, and a wrong one does neither', () =>
    holds(question => {
      const [right, wrong] = [rightResponse(question), wrongResponse(question)];
      const isAllRight = response =>
        mark(question, response, TRIES_USED).every(each => each.correct);
      expect([right, wrong, null].map(isAllRight)).toEqual([
        true,
        false,
        false,
      ]);
      const heard = response => onsetsHeard(soundOf(question, response));
      expect(heard(right)).toEqual(onsetsHeard(question.passage));
      // Taps are played back as they came, with no rests or click.
      if (question.input.kind !== 'taps') {
        expect(soundOf(question, right)).toEqual(question.passage);
      }
      expect(heard(wrong)).not.toEqual(onsetsHeard(question.passage));
      expect(
        [right, wrong, null].map(
          each => explain(question, each, TRIES_USED).hasGuess,
        ),
      ).toEqual([false, true, false]);
    }));
});
