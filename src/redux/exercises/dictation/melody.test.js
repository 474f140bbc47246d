import { speaker } from '../../../../testing/fakeAudioApi';
import { melodyFaults } from '../../../../testing/melodyTeacher';
import { pitchesOf, secondsOf } from '../../../../testing/passages';
import { rightAnswers } from '../../../../testing/playOut';
import { seededRandom } from '../../base/random';
import { getItem } from '../../catalogue/catalogue';
import { LESSONS, findLesson } from '../../catalogue/lessons';
import { createAudio } from '../../playback/audio';
import { createPlayer } from '../../playback/player';
import { perform, stepOf } from '../../playback/steps';
import { TIMBRES } from '../../playback/synthesis/renderNote';
import { ask, soundOf } from '../exercises';

/** Tunes have no length, and are not generated. */
const MELODIES = LESSONS.filter(
  ({ exercise, length, style }) => exercise === 'dictation' && length && !style,
);

function askMany(pool, count, tempoBpm = 100) {
  const context = {
    settings: { range: 'mid', tempoBpm },
    random: seededRandom(6),
  };
  return Array.from({ length: count }, (_, i) => {
    const itemId = pool.itemIds[i % pool.itemIds.length];
    return { itemId, ...ask({ pool, itemId, mode: pool.modes[0] }, context) };
  });
}

const toneOf = id => getItem(id).semitones[0];
const ticksOf = ({ events }) => events.map(event => event.ticks);

test.each(MELODIES)(
  'the melodies of $id keep every rule, hold their target, and ask each note',
  ({ keys: [quality], range = [-5, 12], ...lesson }) => {
    const material = { quality, range, tones: lesson.itemIds.map(toneOf) };
    for (const question of askMany(findLesson(lesson.id), 300)) {
      const { passage, rootMidi, itemId } = question;
      const heights = pitchesOf(passage).map(midi => midi - rootMidi);
      const melody = { heights, ticks: ticksOf(passage), metre: passage.metre };
      expect(melodyFaults(melody, material)).toEqual([]);
      expect(heights).toHaveLength(lesson.length);
      expect(rightAnswers(question)).toContain(itemId);
      expect(rightAnswers(question).map(toneOf)).toEqual(
        heights.map(height => (height + 12) % 12),
      );
    }
  },
);

test.each([60, 100, 120, 125, 160])(
  'at %i BPM a note lasts from a quarter of a second to four, and only eighths slow the tempo',
  tempoBpm => {
    for (let length = 3; length <= 12; length++) {
      const pool = { ...findLesson('lesson-44'), length };
      for (const { passage } of askMany(pool, 20, tempoBpm)) {
        expect(Math.min(...secondsOf(passage))).toBeGreaterThanOrEqual(0.25);
        expect(Math.max(...secondsOf(passage))).toBeLessThanOrEqual(4);
        expect(passage.bpm).toBe(
          ticksOf(passage).includes(6) ? Math.min(tempoBpm, 120) : tempoBpm,
        );
      }
    }
  },
);

test('a guess is played back in the melody’s own metre, rhythm and tempo', () => {
  for (const question of askMany(findLesson('lesson-44'), 30, 160)) {
    const { metre, bpm } = question.passage;
    const guess = soundOf(question, Array(8).fill('deg-1'));
    expect(guess).toMatchObject({ metre, bpm });
    expect(secondsOf(guess)).toEqual(secondsOf(question.passage));
  }
});

test.each(TIMBRES)(
  'on %s, the shortest and longest notes are heard, and a rest is not taken for the end of a key',
  async timbre => {
    const player = createPlayer(createAudio());
    const [{ lead }] = askMany(findLesson('lesson-44'), 1);
    const line = [
      stepOf([50], 0.25),
      stepOf([78], 0.25),
      stepOf([], 1),
      stepOf([50], 4),
      stepOf([78], 4),
    ];
    for (const [before, chords] of [
      [perform(lead.cadence), 4],
      [[], 0],
    ]) {
      player.play([...before, ...line], { timbre, volume: 1 });
      await jest.advanceTimersByTimeAsync(0);
      expect(speaker.lastPhrases()).toMatchObject({
        key: { length: chords },
        steps: [[50], [78], [50], [78]],
      });
    }
  },
);
