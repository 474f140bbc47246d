import { takeOf } from '../../../../testing/responses';
import { framesOf, held, listenTo } from '../../../../testing/takes.mjs';
import { hum, siren, speech } from '../../../../testing/voices.mjs';
import { drawOne, seededRandom } from '../../base/random';
import { isSung } from '../../catalogue/areas';
import { LESSONS, findLesson } from '../../catalogue/lessons';
import { lessonPlan, pickEvenly } from '../../drill/pickers/even';
import { signatureOf } from '../../music/keys';
import { notesIn } from '../../music/passage';
import { ask, mark } from '../exercises';
import { NOT_HEARD, aimOf } from './tries';

const SUNG = LESSONS.filter(isSung);

/** A lesson's questions, one by one. */
function* questionsOf(lesson, random, context) {
  const [plan, asked] = [lessonPlan(lesson), []];
  let previous;
  while (asked.length < lesson.rounds) {
    asked.push(pickEvenly({ plan, asked }, random));
    const settings = { range: 'mid', tempoBpm: 100, voice: 'high' };
    previous = ask(asked.at(-1), { settings, random, previous, ...context });
    yield previous;
  }
}

describe.each([
  ['high', 66],
  ['low', 50],
])('for a %s voice', (voice, centre) => {
  test('all that is sung spans an octave at most, and centres within three semitones', () => {
    const random = seededRandom(1);
    const settings = { range: 'mid', tempoBpm: 100, voice };
    const questions = [...SUNG, ...SUNG, ...SUNG].flatMap(lesson => [
      ...questionsOf(lesson, random, { settings }),
    ]);
    for (const { passage, lead, input } of questions) {
      const pitches = notesIn(passage).map(note => note.midi);
      const [low, high] = [Math.min(...pitches), Math.max(...pitches)];
      expect(high - low).toBeLessThanOrEqual(12);
      expect(Math.abs((low + high) / 2 - centre)).toBeLessThanOrEqual(3);
      expect(lead?.key.tonic.fifths).toBe(passage.key?.tonic.fifths);
      expect(
        input.isRead ? Math.abs(signatureOf(passage.key)) : 0,
      ).toBeLessThan(4);
    }
  });
});

describe('a take', () => {
  const first = id => questionsOf(findLesson(id), seededRandom(3)).next().value;
  /** What comes of singing the same thing until it stands. */
  function outcomeOf(question, change) {
    const take = takeOf(change(aimOf(question).notes));
    const reasons = [];
    let marks = mark(question, take, []);
    while (!Array.isArray(marks) && reasons.length < 4) {
      reasons.push(marks);
      marks = mark(question, take, reasons);
    }
    const scored = Array.isArray(marks)
      ? marks.map(each => Number(each.correct)).join('')
      : 'never';
    return [...reasons.map(each => each.reason), scored].join(' ');
  }
  const by = semitones => notes => notes.map(note => note + semitones);
  const at = (place, semitones) => notes =>
    notes.map((note, i) => (i === place ? note + semitones : note));

  test.each([
    ['in another octave', 'lesson-97', by(-12), '1'],
    ['a semitone out', 'lesson-97', by(1), '0'],
    ['a little flat', 'lesson-97', by(-0.6), 'flat 1'],
    ['a little sharp', 'lesson-97', by(0.6), 'sharp 1'],
    ['under the note to match', 'lesson-95', by(-2), 'tooLow tooLow 0'],
    ['over the note to match', 'lesson-95', by(3), 'tooHigh tooHigh 0'],
    [
      'of nothing',
      'lesson-97',
      () => [],
      'silence silence silence silence never',
    ],
    ['with one wrong note', 'lesson-108', at(2, 6), '110111'],
    ['with one close note', 'lesson-108', at(2, 0.68), '11111'],
    ['from another starting note', 'lesson-108', by(4), 'otherStart 000000'],
    [
      'that stops a note short',
      'lesson-108',
      notes => notes.slice(0, -1),
      'unheard 111110',
    ],
    [
      'with notes to spare',
      'lesson-108',
      notes => [...notes, ...[1, 6, 1].map(step => notes[0] + step)],
      'tooMany 000000',
    ],
  ])('%s', (_, id, change, outcome) => {
    expect(outcomeOf(first(id), change)).toBe(outcome);
  });

  test('of the starting note alone never answers an interval', () => {
    const question = first('lesson-97');
    expect(outcomeOf(question, () => [aimOf(question).start])).toMatch(
      /^(startOnly ){4}never$/,
    );
  });
});

describe('no lesson is passed by', () => {
  const TRIES = 25;
  const seeds = [1, 2, 3, 4];
  const oneOf = sounds => {
    const frames = sounds.map(sound => framesOf(sound));
    return random => drawOne(frames, random);
  };
  const SCALE = [0, 2, 4, 5, 7, 9, 11, 12, 11, 9, 7, 5, 4, 2, 0];

  /** The share of answers scored right. A round that is never marked must be skipped. */
  function scoreOf(lesson, framesFor, random) {
    const marks = [...questionsOf(lesson, random)].flatMap(question => {
      const retries = [];
      for (;;) {
        const frames = framesFor(question);
        const { take } = listenTo(aimOf(question), frames, frames.before);
        const outcome = mark(question, take, retries);
        if (Array.isArray(outcome)) {
          return outcome;
        }
        if (NOT_HEARD.includes(outcome.reason)) {
          return mark(question, null);
        }
        retries.push(outcome);
      }
    });
    return marks.filter(each => each.correct).length / marks.length;
  }

  /** At a mean of 35%, eight of ten come 0.5% of the time. */
  function expectHopeless(lessons, cheatFor, tries) {
    const random = seededRandom(5);
    const lucky = lessons.filter(lesson => {
      const scores = Array.from({ length: tries }, () =>
        scoreOf(lesson, cheatFor(random), random),
      );
      const mean = scores.reduce((sum, score) => sum + score) / tries;
      return mean > 0.35 || Math.max(...scores) >= 0.8;
    });
    expect(lucky.map(lesson => lesson.title)).toEqual([]);
  }

  test.each([
    ['silence', () => () => []],
    [
      'speech',
      () => oneOf(seeds.map(seed => speech(4, { seed, midi: 45 + 4 * seed }))),
    ],
    [
      'a siren',
      () => oneOf(seeds.map(seed => siren(4, { seed, period: seed }))),
    ],
    [
      'hum',
      () => {
        const draw = oneOf([100, 120, 180].map(hz => hum(10, { hz })));
        return random => {
          const frames = draw(random);
          return Object.assign(frames, { before: frames.slice(0, 30) });
        };
      },
    ],
  ])('%s', (_, prepare) => {
    const draw = prepare();
    expectHopeless(SUNG, random => () => draw(random), 2);
  });

  test('one held note', () =>
    expectHopeless(
      SUNG,
      random => {
        const frames = [...held(0, 0.2), ...held(60 + 12 * random(), 1)];
        return () => frames;
      },
      TRIES,
    ));

  test('a scale of the key, in a melody lesson', () =>
    expectHopeless(
      SUNG.filter(({ length, bars, levels }) => length || bars || levels),
      () =>
        ({ passage }) =>
          takeOf(SCALE.map(step => passage.key.tonic.midi + step)).frames,
      TRIES / 5,
    ));
});
