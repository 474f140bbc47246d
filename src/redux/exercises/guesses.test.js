import { chordsOf, numeralsIn, pitchesOf } from '../../../testing/passages';
import { fourPartFaults } from '../../../testing/harmonyTeacher';
import { rightAnswers } from '../../../testing/playOut';
import { idsOfTrack } from '../catalogue/catalogue';
import { LESSONS, findLesson } from '../catalogue/lessons';
import { notesIn } from '../music/passage';
import { alterationOf } from '../music/notes';
import { drawOne, seededRandom } from '../base/random';
import { ask, exampleOf, soundOf } from './exercises';

/** A guess that is played back differs from the question by the guess alone. */

const SETTINGS = { range: 'mid', tempoBpm: 100 };

function askMany(pool, count, itemIds = pool.itemIds) {
  const random = seededRandom(3);
  return Array.from({ length: count }, () =>
    ask(
      { pool, itemId: drawOne(itemIds, random), mode: pool.modes[0] },
      { settings: SETTINGS, random },
    ),
  );
}

test.each([
  [['chord-maj', 'chord-min', 'chord-dim', 'chord-aug']],
  [['chord-dom7', 'chord-maj7', 'chord-min7']],
])('a spread chord of %j keeps its spacing as any other of them', itemIds => {
  for (const question of askMany(findLesson('lesson-45'), 100, itemIds)) {
    const asked = pitchesOf(question.passage);
    for (const guessId of itemIds) {
      const moves = pitchesOf(soundOf(question, [guessId])).map((midi, voice) =>
        Math.abs(midi - asked[voice]),
      );
      expect(moves).toHaveLength(asked.length);
      expect(Math.max(...moves)).toBeLessThanOrEqual(2);
    }
  }
});

test.each(
  LESSONS.filter(({ exercise, style }) => exercise === 'dictation' && !style),
)(
  'a guessed melody of $id keeps its right notes, and stays in the lesson’s range',
  lesson => {
    const [low, high] = lesson.range ?? [-5, 12];
    const random = seededRandom(9);
    for (const question of askMany(lesson, 100)) {
      const right = rightAnswers(question);
      const guess = right.map(() => drawOne(lesson.itemIds, random));
      const strays = pitchesOf(soundOf(question, guess)).filter((midi, i) =>
        guess[i] === right[i]
          ? midi !== pitchesOf(question.passage)[i]
          : midi < question.rootMidi + low || midi > question.rootMidi + high,
      );
      expect(strays).toEqual([]);
    }
  },
);

test('a guessed melody moves by the small steps that the learner meant', () => {
  const guess = ['deg-1', 'deg-1', 'deg-2', 'deg-1'];
  for (const question of askMany(findLesson('lesson-40'), 100)) {
    if (rightAnswers(question).every((id, part) => id !== guess[part])) {
      const [first, ...rest] = pitchesOf(soundOf(question, guess));
      expect(rest.map(midi => midi - first)).toEqual([0, 2, 0]);
    }
  }
});

test.each(['lesson-61', 'lesson-65', 'lesson-66'])(
  'guessed chords of %s have no fault, and mostly keep the chords that they share',
  id => {
    const kept = askMany(findLesson(id), 60).flatMap(question =>
      question.choices.flatMap(guessId => {
        const guess = soundOf(question, [guessId]);
        const [numerals, chords] = [numeralsIn(guess), chordsOf(guess)];
        expect(fourPartFaults(numerals, chords, question.rootMidi)).toEqual([]);
        const { passage } = question;
        return numeralsIn(passage).flatMap((numeral, i) =>
          guess !== passage && numeral === numerals[i]
            ? `${chords[i]}` === `${chordsOf(passage)[i]}`
            : [],
        );
      }),
    );
    expect(kept.filter(Boolean).length / kept.length).toBeGreaterThan(0.75);
  },
);

test('a perfect cadence ends with do on top, asked or guessed', () => {
  for (const question of askMany(findLesson('lesson-62'), 200)) {
    const top = pitchesOf(soundOf(question, ['cad-perfect'])).at(-1);
    expect(Math.abs((top - question.rootMidi) % 12)).toBe(0);
  }
});

test.each(['interval', 'chord', 'scale'])(
  'a guessed %s gives the note that it starts from the question’s name, and needs no triple flat or sharp',
  track => {
    const itemIds = idsOfTrack(track);
    const faults = [];
    for (const itemId of itemIds) {
      for (let rootMidi = 48; rootMidi < 60; rootMidi++) {
        for (const mode of track === 'interval'
          ? ['ascending', 'descending']
          : ['ascending']) {
          const question = exampleOf({ itemId, mode, rootMidi }, SETTINGS);
          const [first] = notesIn(question.passage);
          for (const guessId of itemIds) {
            const names = notesIn(soundOf(question, [guessId])).map(
              note => note.fifths,
            );
            if (
              names[0] !== first.fifths ||
              names.some(name => Math.abs(alterationOf(name)) > 2)
            ) {
              faults.push(`${itemId} from ${rootMidi} as ${guessId}`);
            }
          }
        }
      }
    }
    expect(faults).toEqual([]);
  },
);
