import { pitchesOf } from '../../../../testing/passages';
import { playOut, rightAnswers } from '../../../../testing/playOut';
import { findLesson } from '../../catalogue/lessons';
import { lessonPlan } from '../../drill/pickers/even';
import { seededRandom } from '../../base/random';

function triesAt(id, count, random = seededRandom(3)) {
  return Array.from({ length: count }, () =>
    playOut(lessonPlan(findLesson(id)), random).questions.map(question => ({
      answer: rightAnswers(question)[0],
      midi: pitchesOf(question.passage)[0],
      tonic: question.rootMidi,
    })),
  );
}

test.each([
  ['lesson-31', 0, 7],
  ['lesson-32', 0, 7],
  ['lesson-33', -5, 17],
])('the notes of %s lie from %i to %i above do', (id, low, high) => {
  const heights = triesAt(id, 20)
    .flat()
    .map(({ midi, tonic }) => midi - tonic);
  expect([Math.min(...heights), Math.max(...heights)]).toEqual([low, high]);
});

/** Of someone who hears no key, and has learnt what each pitch most often is after each answer. */
function passRateByPitch(id) {
  const tries = triesAt(id, 1000);
  const clueTo = (rounds, i) => `${rounds[i].midi} ${rounds[i - 1]?.answer}`;
  const counts = {};
  for (const rounds of tries.splice(500)) {
    rounds.forEach(({ answer }, i) => {
      const seen = (counts[clueTo(rounds, i)] ??= {});
      seen[answer] = (seen[answer] ?? 0) + 1;
    });
  }
  const guessFor = clue =>
    Object.entries(counts[clue] ?? {}).sort((a, b) => b[1] - a[1])[0]?.[0];
  const scores = tries.map(
    rounds =>
      rounds.filter(({ answer }, i) => answer === guessFor(clueTo(rounds, i)))
        .length,
  );
  return scores.filter(score => score >= 16).length / scores.length;
}

test.each([
  ['lesson-31', 0.3],
  ['lesson-32', 0.005],
])('going by pitch alone passes %s under %d of the time', (id, most) => {
  expect(passRateByPitch(id)).toBeLessThan(most);
});
