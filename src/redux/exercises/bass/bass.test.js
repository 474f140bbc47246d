import { highPass } from '../../../../testing/acoustics.mjs';
import { fourPartFaults } from '../../../../testing/harmonyTeacher';
import { chordsOf, numeralsIn } from '../../../../testing/passages';
import { playOut, rightAnswers } from '../../../../testing/playOut';
import { seededRandom } from '../../base/random';
import { getItem } from '../../catalogue/catalogue';
import { LESSONS } from '../../catalogue/lessons';
import { lessonPlan } from '../../drill/pickers/even';
import { perform } from '../../playback/steps';
import { TIMBRES, renderNote } from '../../playback/synthesis/renderNote';
import { passes } from '../../progress/tally';
import { explain, soundOf } from '../exercises';

const BASS_LESSONS = LESSONS.filter(({ exercise }) => exercise === 'bass');
const runsOf = (lesson, count, options) =>
  Array.from({ length: count }, (_, seed) =>
    playOut(lessonPlan(lesson), seededRandom(seed), options),
  );
const heightsOf = ids => ids.map(id => getItem(id).semitones[0]);
const bassOf = (passage, tonic) =>
  chordsOf(passage).map(chord => (Math.min(...chord) - tonic + 36) % 12);

describe.each(BASS_LESSONS)('$title', lesson => {
  const runs = runsOf(lesson, 40);
  const questions = runs.flatMap(run => run.questions);

  test('asks the lowest of four well-led parts, after a first one on do', () => {
    for (const question of questions) {
      const { passage, rootMidi } = question;
      expect(bassOf(passage, rootMidi)).toEqual([
        0,
        ...heightsOf(rightAnswers(question)),
      ]);
      expect(
        fourPartFaults(numeralsIn(passage), chordsOf(passage), rootMidi),
      ).toEqual([]);
    }
  });

  test('asks every button in every session', () => {
    for (const run of runs) {
      expect(new Set(run.questions.flatMap(rightAnswers))).toEqual(
        new Set(lesson.itemIds),
      );
    }
  });

  test('a guess is played over the bass that was tapped, and the result has the bass alone', () => {
    for (const question of questions.slice(0, 30)) {
      for (const id of lesson.itemIds) {
        const guess = question.parts.map(() => id);
        expect(bassOf(soundOf(question, guess), question.rootMidi)).toEqual([
          0,
          ...heightsOf(guess),
        ]);
      }
      expect(chordsOf(explain(question, null).extra)).toEqual(
        chordsOf(question.passage).map(chord => chord.slice(0, 1)),
      );
    }
  });

  test('is passed under 1% of the time by a deaf player who gives the commonest line', () => {
    const lines = questions.map(question => rightAnswers(question));
    const score = guess =>
      lines.flatMap(line => line.filter((id, part) => id === guess[part]))
        .length;
    const byPlace = lines[0].map((_, part) => {
      const times = id => lines.filter(line => line[part] === id).length;
      return [...lesson.itemIds].sort((a, b) => times(b) - times(a))[0];
    });
    const [best] = [byPlace, ...lines].sort((a, b) => score(b) - score(a));
    const tries = runsOf(lesson, 300, { answer: () => best });
    expect(tries.filter(run => passes(run.session)).length).toBeLessThan(3);
  });
});

/** A small speaker falls by 12 dB an octave under 500 Hz. */
const powerOnAPhone = samples =>
  highPass(samples, 500, 2).reduce((sum, sample) => sum + sample ** 2, 0);

test.each(TIMBRES)(
  'on the %s, a phone’s speaker leaves the bass 2 dB or more over each other part',
  timbre => {
    const powers = Array.from({ length: 85 }, (_, midi) =>
      midi < 36 ? 0 : powerOnAPhone(renderNote(timbre, midi, 0.6)),
    );
    const steps = BASS_LESSONS.flatMap(lesson => runsOf(lesson, 5))
      .flatMap(run => run.questions)
      .flatMap(question => perform(question.passage));
    const leads = steps.map(
      ({ pitches: [low, ...upper], gain, bassGain }) =>
        10 *
        Math.log10(
          (bassGain ** 2 * powers[low]) /
            (gain ** 2 * Math.max(...upper.map(midi => powers[midi]))),
        ),
    );
    expect(Math.min(...leads)).toBeGreaterThan(2);
  },
);
