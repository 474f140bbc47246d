import { chordsOf } from '../../../../testing/passages';
import { fourPartFaults } from '../../../../testing/harmonyTeacher';
import { chordLinesOf } from '../../../../testing/lineRules';
import { rightAnswers } from '../../../../testing/playOut';
import { getItem } from '../../catalogue/catalogue';
import { LESSONS, findLesson } from '../../catalogue/lessons';
import chordMoves from '../../music/lines/chordMoves.json';
import { seededRandom } from '../../base/random';
import { ask } from '../exercises';

const SETTINGS = { range: 'mid', tempoBpm: 120 };
const LINES = LESSONS.filter(lesson => lesson.exercise === 'dictation');

function askMany(pool, count, itemIds = pool.itemIds) {
  const context = { settings: SETTINGS, random: seededRandom(6) };
  return Array.from({ length: count }, (_, i) => {
    const itemId = itemIds[i % itemIds.length];
    return { itemId, ...ask({ pool, itemId, mode: pool.modes[0] }, context) };
  });
}

const percentOf = (values, isSo) =>
  (100 * values.filter(isSo).length) / values.length;

describe('lines of chords', () => {
  test.each(LINES.filter(lesson => lesson.style))(
    'those of $id follow the table from an unscored tonic, hold their target and have no fault',
    lesson => {
      const allowed = new Set(chordLinesOf(lesson, lesson.keys[0]).map(String));
      const tonicId = lesson.itemIds[0];
      const isRight = question => {
        const line = [tonicId, ...rightAnswers(question)];
        const faults = fourPartFaults(
          line.map(id => getItem(id).abbrev),
          chordsOf(question.passage),
          question.rootMidi,
        );
        return (
          allowed.has(`${line}`) &&
          line.includes(question.itemId, 1) &&
          faults.length === 0
        );
      };
      const wrong = askMany(lesson, 300).filter(each => !isRight(each));
      expect(wrong.map(rightAnswers)).toEqual([]);
    },
  );

  test('hymns in minor move as their twins in major do, but for a bass between le and ti', () => {
    const twins = {
      ...{ i: 'I', i6: 'I6', i64: 'I64', 'ii°6': 'ii6', iv: 'IV' },
      ...{ V: 'V', V6: 'V6', V7: 'V7', '♭VI': 'vi' },
    };
    const { major, minor } = chordMoves.classical;
    const differing = Object.keys(twins).flatMap(from =>
      Object.keys(twins)
        .filter(to => to in minor[from] !== twins[to] in major[twins[from]])
        .map(to => `${from} ${to}`),
    );
    expect(differing).toEqual(['V6 ♭VI', '♭VI V6']);
  });

  test('each is as likely as if lines were redrawn until the target appeared', () => {
    const lesson = findLesson('lesson-69');
    const chanceOf = line =>
      line.slice(1).reduce((chance, id, i) => {
        const next = chordMoves.pop.major[getItem(line[i]).abbrev];
        const weightOf = each => next[getItem(each).abbrev] ?? 0;
        const total = lesson.itemIds.reduce((sum, x) => sum + weightOf(x), 0);
        return (chance * weightOf(id)) / total;
      }, 1);
    const lines = chordLinesOf(lesson, 'major').filter(line =>
      line.includes('num-4'),
    );
    const total = lines.reduce((sum, line) => sum + chanceOf(line), 0);
    const drawn = askMany(lesson, 2000, ['num-4'])
      .map(rightAnswers)
      .map(String);
    for (const line of lines) {
      const share = percentOf(drawn, each => each === `${line.slice(1)}`);
      expect(Math.abs(share - (100 * chanceOf(line)) / total)).toBeLessThan(
        2.5,
      );
    }
  });
});
