import { Range } from 'tonal';
import {
  chordsOf,
  passagesOf,
  pitchesOf,
  secondsOf,
} from '../../../testing/passages';
import { fingerprintOf, isMuddy } from '../../../testing/harmonyTeacher';
import { idsOfTrack } from '../catalogue/catalogue';
import { LESSONS, findLesson } from '../catalogue/lessons';
import { drawOne, seededRandom } from '../base/random';
import { RANGES } from '../settings/settingsSlice';
import { ask, soundOfChoice } from './exercises';

function askMany(pool, count, range = 'mid') {
  const random = seededRandom(8);
  const settings = { range, tempoBpm: 120 };
  let previous;
  return Array.from({ length: count }, () => {
    const itemId = drawOne(pool.itemIds, random);
    const mode = drawOne(pool.modes, random);
    previous = ask({ pool, itemId, mode }, { settings, random, previous });
    return previous;
  });
}

const sortedSet = numbers => [...new Set(numbers)].sort((a, b) => a - b);

test.each([
  ['lesson-33', '0:0,4,7 5:0,5,9 7:2,7,11 0:0,4,7'],
  ['lesson-35', '0:0,3,7 5:0,5,8 7:2,7,11 0:0,3,7'],
])('%s sets its key by I–IV–V–I, with do on top at the end', (id, print) => {
  for (const { lead, rootMidi } of askMany(findLesson(id), 50)) {
    const chords = chordsOf(lead.cadence);
    expect(fingerprintOf(chords.slice(0, 4), rootMidi)).toBe(print);
    expect([chords[3].at(-1) - rootMidi, chords[4]]).toEqual([12, []]);
    expect(secondsOf(lead.cadence)).toEqual([0.5, 0.5, 0.5, 1, 0.5]);
    expect(chordsOf(lead.reminder)).toEqual(chords.slice(3));
  }
});

test('a cadence is asked after the tonic chord alone', () => {
  const [{ lead, rootMidi }] = askMany(findLesson('lesson-59'), 1);
  const [chord, ...rest] = chordsOf(lead.cadence);
  expect([fingerprintOf([chord], rootMidi), rest]).toEqual(['0:0,4,7', [[]]]);
});

test('a tonic from 55 to 66 is kept for five rounds, and then changes', () => {
  const tonics = askMany(findLesson('lesson-62'), 500).map(
    question => question.rootMidi,
  );
  expect(sortedSet(tonics)).toEqual(Range.numeric([55, 66]));
  expect(
    tonics.filter((tonic, i) => (tonic !== tonics[i - 1]) !== (i % 5 === 0)),
  ).toEqual([]);
});

test.each(RANGES)('one note lies from −6 to 17 in the %s range', range => {
  const pool = { ...findLesson('lesson-37'), itemIds: idsOfTrack('degree') };
  const places = askMany(pool, 400, range).map(
    ({ passage, rootMidi }) => pitchesOf(passage)[0] - rootMidi,
  );
  expect(sortedSet(places)).toEqual(Range.numeric([-6, 17]));
});

test.each(RANGES)(
  'in the %s range, every lesson and its buttons stay in range and out of the mud',
  range => {
    const outside = (chords, lowest) =>
      chords.flat().some(midi => !(midi >= lowest && midi <= 84));
    const faulty = LESSONS.filter(lesson =>
      askMany({ ...lesson, keyRounds: 1 }, 30, range).some((question, i) => {
        const prompt = passagesOf(question).flatMap(chordsOf);
        const choice = question.choices[i % question.choices.length];
        const button = chordsOf(soundOfChoice(question, choice));
        return (
          outside(prompt, 36) ||
          outside(button, 32) ||
          [...prompt, ...button].some(isMuddy)
        );
      }),
    );
    expect(faulty.map(lesson => lesson.id)).toEqual([]);
  },
);
