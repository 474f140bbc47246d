import { playOut, rightAnswers } from '../../../../testing/playOut';
import { seededRandom } from '../../base/random';
import { getItem } from '../../catalogue/catalogue';
import { LESSONS, findLesson } from '../../catalogue/lessons';
import {
  SONGBOOK,
  getSong,
  idsInSongs,
  songsIn,
} from '../../catalogue/songbook';
import { dailyPlan } from '../../drill/pickers/daily';
import { customPlan, lessonPlan } from '../../drill/pickers/even';
import { withPromise } from '../../drill/pickers/promise';
import { retryPlan } from '../../drill/pickers/retry';
import { TONICS, keyOn } from '../../music/keys';
import { perform } from '../../playback/steps';
import { knownPartOf } from '../../presets/selection';
import { noProgress, passes } from '../../progress/tally';
import { phraseIn, songPassage } from './songPassage';

const TUNE_LESSONS = LESSONS.filter(({ exercise }) => exercise === 'tune');
const BARS = { '2/4': 24, '3/4': 36, '4/4': 48, '6/8': 36 };
const sumOf = numbers => numbers.reduce((sum, each) => sum + each, 0);
const songsOf = ({ questions }) => questions.map(({ source }) => source.songId);
const levelPlan = (level, rounds) =>
  customPlan(
    knownPartOf({
      track: 'degree',
      exercise: 'tune',
      level,
      itemIds: [],
      modes: ['ascending'],
      rounds,
    }),
  );
const inC = (song, tempo = 100) =>
  songPassage(song, keyOn(60, song.key), tempo);

test('the six lessons hold all 105 tunes once, and their buttons are the degrees that those use', () => {
  expect(
    TUNE_LESSONS.flatMap(songsIn)
      .map(({ id }) => id)
      .sort(),
  ).toEqual(SONGBOOK.map(({ id }) => id).sort());
  expect(new Set(SONGBOOK.map(({ id }) => id)).size).toBe(105);
  expect(TUNE_LESSONS.map(({ itemIds }) => itemIds)).toEqual(
    TUNE_LESSONS.map(idsInSongs),
  );
});

test('every phrase sounds as it is written in every key, within the instruments’ range', () => {
  for (const song of SONGBOOK) {
    for (const tonic of TONICS) {
      const whole = songPassage(song, keyOn(tonic, song.key), 100);
      song.phrases.forEach(({ notes, ticks }, phrase) => {
        const steps = perform(phraseIn(whole, song, phrase));
        const tick = steps[0].seconds / ticks[0];
        expect(
          steps.map(({ pitches, seconds }) => [
            pitches,
            Math.round(seconds / tick),
          ]),
        ).toEqual(
          notes.map((note, place) => [
            note === null ? [] : [tonic + note],
            ticks[place],
          ]),
        );
        expect(
          steps
            .flatMap(step => step.pitches)
            .filter(midi => midi < 36 || midi > 84),
        ).toEqual([]);
      });
    }
  }
});

test('a second phrase keeps the tune’s bar lines', () => {
  for (const song of SONGBOOK) {
    const { pickup } = phraseIn(inC(song), song, 1);
    const barLine = sumOf(song.phrases[0].ticks) + pickup;
    expect(pickup).toBeGreaterThanOrEqual(0);
    expect(pickup).toBeLessThan(BARS[song.metre]);
    expect((barLine - song.pickup) % BARS[song.metre]).toBe(0);
  }
});

test('a tune has its own pace, scaled by the setting, and never over four notes a second', () => {
  const quarterOf = (id, tempo) => 60 / inC(getSong(id), tempo).bpm;
  expect(quarterOf('ode-to-joy', 100)).toBeCloseTo(60 / 116);
  expect(quarterOf('ode-to-joy', 60)).toBeCloseTo(60 / 116 / 0.6);
  const lilting = SONGBOOK.find(({ metre }) => metre === '6/8');
  expect(1.5 * quarterOf(lilting.id, 60)).toBeGreaterThanOrEqual(
    60 / lilting.bpm / 0.6 - 1e-9,
  );
  const seconds = SONGBOOK.flatMap(song => perform(inC(song, 160)))
    .filter(step => step.pitches.length > 0)
    .map(step => step.seconds);
  expect(Math.min(...seconds)).toBeCloseTo(0.25);
});

describe.each(TUNE_LESSONS)('$title', lesson => {
  const runs = Array.from({ length: 400 }, (_, seed) =>
    playOut(lessonPlan(lesson), seededRandom(seed)),
  );

  test('asks six different tunes, each in a key of its own quality, and all about as often', () => {
    for (const run of runs) {
      expect(new Set(songsOf(run)).size).toBe(6);
      expect(
        run.questions.map(({ lead, passage }) => [
          lead.key.quality,
          passage.key.quality,
        ]),
      ).toEqual(songsOf(run).map(id => [getSong(id).key, getSong(id).key]));
    }
    const asked = runs.flatMap(songsOf);
    const shares = songsIn(lesson).map(
      ({ id }, _, all) =>
        (asked.filter(each => each === id).length * all.length) / asked.length,
    );
    expect(Math.min(...shares)).toBeGreaterThan(0.7);
    expect(Math.max(...shares)).toBeLessThan(1.3);
  });

  // He has learnt, from every other tune in the book, what each place of a phrase most often holds.
  test('is passed under 1% of the time by a deaf player who does not know the tune', () => {
    const guessFor = (song, count) => {
      const others = SONGBOOK.filter(
        each => each !== song && each.key === song.key,
      ).flatMap(each =>
        each.phrases.map(({ notes }) =>
          notes.filter(note => note !== null).map(note => (note + 24) % 12),
        ),
      );
      return Array.from({ length: count }, (_, place) => {
        const seen = others.map(notes =>
          place === count - 1 ? notes.at(-1) : notes[place],
        );
        const times = id =>
          seen.filter(each => each === getItem(id).semitones[0]).length;
        return [...lesson.itemIds].sort((a, b) => times(b) - times(a))[0];
      });
    };
    const guesses = new Map();
    const answer = ({ source: { songId, phrase }, parts }) => {
      const key = `${songId} ${phrase}`;
      guesses.set(
        key,
        guesses.get(key) ?? guessFor(getSong(songId), parts.length),
      );
      return guesses.get(key);
    };
    const passed = runs.filter((_, seed) =>
      passes(
        playOut(lessonPlan(lesson), seededRandom(seed), { answer }).session,
      ),
    );
    expect(passed.length / runs.length).toBeLessThan(0.01);
  });
});

test('a long session asks every tune of its level before any twice, and every phrase likewise', () => {
  const count = songsIn({ levels: [1] }).length;
  const run = playOut(levelPlan(1, 2 * count), seededRandom(3));
  expect(new Set(songsOf(run).slice(0, count)).size).toBe(count);
  expect(
    new Set(run.questions.map(({ source }) => source.songId + source.phrase))
      .size,
  ).toBe(2 * count);
});

test('tunes count with melodies', () => {
  const progress = noProgress();
  playOut(levelPlan(2, 5), seededRandom(1), { progress });
  expect(Object.keys(progress.tallies)).toEqual(['dictation']);
});

test('Retry missed asks tunes that hold each missed degree, however rare', () => {
  const missed = ['deg-b2', 'deg-s4', 'deg-b6'];
  const answer = question =>
    rightAnswers(question).map(id => (missed.includes(id) ? 'deg-1' : id));
  for (let seed = 0; seed < 20; seed++) {
    const run = playOut(levelPlan(5, 40), seededRandom(seed), { answer });
    const retry = playOut(retryPlan(run), seededRandom(seed));
    expect(retry.questions.flatMap(rightAnswers)).toEqual(
      expect.arrayContaining(missed),
    );
    expect(
      new Set(
        retry.questions.map(({ source }) => source.songId + source.phrase),
      ).size,
    ).toBe(10);
  }
});

test('Daily practice asks tunes, and names no sound that only a tune or two could bring', () => {
  const progress = noProgress();
  const answer = question =>
    rightAnswers(question).map(id => (id === 'deg-b2' ? 'deg-1' : id));
  playOut(levelPlan(5, 40), seededRandom(1), { answer, progress });
  const plan = withPromise(
    dailyPlan([findLesson('lesson-91')]),
    progress,
    '2027-01-05',
  );
  expect(plan.promised).toEqual([]);
  const run = playOut(plan, seededRandom(1), { progress });
  expect(
    new Set(run.questions.map(({ source }) => source.songId + source.phrase))
      .size,
  ).toBe(20);
});
