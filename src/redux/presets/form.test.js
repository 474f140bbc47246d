import fc from 'fast-check';
import { pitchesOf } from '../../../testing/passages';
import { playOut, rightAnswers } from '../../../testing/playOut';
import { SETTINGS, selectionsOf } from '../../../testing/selections';
import { taskOfPool } from '../catalogue/areas';
import { ITEMS } from '../catalogue/catalogue';
import { LESSONS, findLesson } from '../catalogue/lessons';
import { TRACKS } from '../catalogue/tracks';
import { customPlan } from '../drill/pickers/even';
import { seededRandom } from '../base/random';
import { LIMITS, RANGES } from '../settings/settingsSlice';
import { firstSelection, problemsOf, withOption } from './form';
import { basicSounds, menuOf, offeredSounds } from './options';
import { knownPartOf, poolOf } from './selection';

const isAccepted = selection => problemsOf(selection).length === 0;
const holding = (setting, itemIds) =>
  knownPartOf({ ...firstSelection(setting.track), ...setting, itemIds });

const faultsIn = (selection, tempoBpm, seed) =>
  RANGES.flatMap(range => {
    const { questions } = playOut(customPlan(selection), seededRandom(seed), {
      settings: { range, tempoBpm },
    });
    expect(questions).toHaveLength(selection.rounds);
    return questions.filter(
      ({ passage, parts, lead }) =>
        pitchesOf(passage).some(midi => !(midi >= 36 && midi <= 84)) ||
        parts.some(({ itemId }) => !selection.itemIds.includes(itemId)) ||
        passage.events.length !== (selection.length ?? passage.events.length) ||
        !(
          selection.level || [lead?.key.quality, 'both'].includes(selection.key)
        ),
    );
  });

test.each(TRACKS)(
  'whatever Custom accepts of the %s track plays to its end as asked, at every range and tempo',
  track => {
    const { min, max } = LIMITS.tempoBpm;
    fc.assert(
      fc.property(
        selectionsOf(track).filter(isAccepted),
        fc.integer({ min, max }),
        fc.integer(),
        (...session) => {
          expect(faultsIn(...session)).toEqual([]);
        },
      ),
      { numRuns: 40 },
    );
  },
);

test('under every option, the basic sounds and all sounds are accepted and play', () => {
  for (const setting of SETTINGS) {
    // All the patterns at once would mix metres.
    const all = setting.track === 'rhythm' ? [] : [offeredSounds(setting)];
    for (const itemIds of [basicSounds(setting), ...all]) {
      const selection = holding(setting, itemIds);
      expect(problemsOf(selection)).toEqual([]);
      expect(faultsIn(selection, 100, 1)).toEqual([]);
    }
  }
});

test('every sound with a button is offered under some option', () => {
  expect(new Set(SETTINGS.flatMap(offeredSounds))).toEqual(
    new Set(ITEMS.filter(item => !item.isSungOnly).map(item => item.id)),
  );
});

test.each(['degree', 'numeral'])(
  'no change of key or style leaves a %s selection refused',
  track => {
    fc.assert(
      fc.property(selectionsOf(track), selection => {
        for (const [name, values] of menuOf(selection)) {
          const changed = values
            .filter(
              value =>
                ['key', 'style'].includes(name) && value !== selection[name],
            )
            .map(value => withOption(selection, name, value));
          expect(changed.filter(next => !isAccepted(next))).toEqual([]);
          expect(changed.map(knownPartOf)).toEqual(changed);
        }
      }),
      { numRuns: 60 },
    );
  },
);

test('a refusal names the one chord that no line can reach', () => {
  const setting = { track: 'numeral', style: 'classical' };
  expect(
    problemsOf(holding(setting, ['num-1', 'num-4', 'num-6m', 'num-1-inv2'])),
  ).toEqual([{ kind: 'unreachable', itemIds: ['num-1-inv2'] }]);
});

test.each([
  ['pop', 'major', ['num-1', 'num-5']],
  ['pop', 'major', ['num-1', 'num-4']],
  ['classical', 'major', ['num-1', 'num-5']],
  ['pop', 'minor', ['num-1m', 'num-b7']],
])(
  '%s %s lines of %j alone are refused, since they need no listening',
  (style, key, itemIds) => {
    const selection = holding({ track: 'numeral', style, key }, itemIds);
    expect(problemsOf(selection)).toEqual([{ kind: 'guessable' }]);
  },
);

test('of the chords that Custom accepts, no one line gets 90% of the parts', () => {
  fc.assert(
    fc.property(selectionsOf('numeral').filter(isAccepted), selection => {
      const plan = customPlan({ ...selection, rounds: 60 });
      const lines = playOut(plan, seededRandom(2)).questions.map(rightAnswers);
      const shareOf = guess =>
        lines.flatMap(line => line.filter((id, part) => id === guess[part]))
          .length / lines.flat().length;
      expect(Math.max(...lines.map(shareOf))).toBeLessThan(0.9);
    }),
    { numRuns: 60 },
  );
});

test.each([
  ['major', '1 2 3 4 5 6', 'minor', '1 2 b3 4 5 b6'],
  ['minor', '1 b3 5 b7', 'major', '1 3 5 7'],
  ['major', '1 3 5', 'both', '1 b3 3 5'],
  ['major', '1 b3 3', 'minor', '1 b3 3'],
])(
  'in %s, the degrees %s go over to %s as %s',
  (key, picked, nextKey, expected) => {
    const idsOf = degrees => degrees.split(' ').map(each => `deg-${each}`);
    const selection = holding({ track: 'degree', key }, idsOf(picked));
    expect(withOption(selection, 'key', nextKey).itemIds).toEqual(
      idsOf(expected),
    );
  },
);

test('the form can hold every lesson, with its sounds, directions and options', () => {
  const gist = ({ exercise, itemIds, modes, voicing, keys, style, length }) => [
    [...itemIds].sort(),
    { exercise, modes, voicing, keys, style, length },
  ];
  for (const lesson of LESSONS.filter(
    ({ levels, bars, itemIds }) => !levels && !bars && itemIds.length > 1,
  )) {
    const selection = firstSelection(taskOfPool(lesson).area, [lesson]);
    expect(gist(poolOf(selection))).toEqual(gist(lesson));
  }
});

test('after a lesson of tunes the form has its level, with the buttons that the level needs', () => {
  expect(poolOf(firstSelection('melody', [findLesson('lesson-87')]))).toEqual({
    exercise: 'tune',
    levels: [2],
    modes: ['ascending'],
    itemIds: '1 2 b3 3 4 5 6 b7 7'.split(' ').map(degree => `deg-${degree}`),
  });
});

test('the form passes over a lesson that Custom cannot play', () => {
  const guessable = { ...findLesson('lesson-69'), itemIds: ['num-1', 'num-5'] };
  const earlier = findLesson('lesson-70');
  expect(firstSelection('numeral', [guessable, earlier]).itemIds).toEqual(
    earlier.itemIds,
  );
});

test('the chords of a hymn go over from major to minor', () => {
  const [major, minor] = ['lesson-76', 'lesson-85'].map(id =>
    firstSelection('numeral', [findLesson(id)]),
  );
  expect(withOption(major, 'key', 'minor')).toEqual(minor);
});
