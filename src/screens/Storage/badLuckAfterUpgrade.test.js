import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { contentsOf, recordCuts, sessionsIn } from '../../../testing/cuts';
import { network } from '../../../testing/fakeNetwork';
import { createFakeStorage, delayedBy } from '../../../testing/fakeStorage';
import {
  answerRight,
  choose,
  kill,
  openApp,
  playRounds,
  quit,
  tap,
  type,
  wait,
} from '../../../testing/learner';
import { findTheWayHome } from '../../../testing/monkey';
import { singRight } from '../../../testing/singer';
import { speaker } from '../../../testing/speaker';
import { tapOut } from '../../../testing/tapper';
import version2 from '../../redux/persistence/fixtures/version-2.json';
import { seededRandom } from '../../redux/base/random';

const MELODY_NOTES = 4;

const attemptsIn = values => sessionsIn(values).flatMap(each => each.attempts);

const OLD_ANSWERS = contentsOf(version2).answers;

/** How many answers each round since the upgrade has. */
function roundsIn(values) {
  const counts = {};
  for (const { id, sessionId, round } of attemptsIn(values)) {
    if (!OLD_ANSWERS.includes(id)) {
      const name = `${sessionId}/${round}`;
      counts[name] = (counts[name] ?? 0) + 1;
    }
  }
  return counts;
}

/** Each skill as docs/daily-practice.md defines it, by exercise, sound and direction. */
function skillsAfter(attempts) {
  const memory = {};
  for (const { exercise = 'name', itemId, mode, correct } of attempts) {
    const modes = ((memory[exercise] ??= {})[itemId] ??= {});
    const { skill } = modes[mode] ?? { skill: 0.4 };
    modes[mode] = { skill: skill + 0.2 * (correct - skill) };
  }
  return memory;
}

async function play(start) {
  await tap(start);
  await playRounds({ right: 1, wrong: 1 });
  await quit();
}

async function savePreset(name) {
  await tap('Save preset');
  type('Preset name', name);
  await tap('Save');
}

/** The form is kept as a preset and as its area's last, and one round of it was all right. */
function expectFormAndRound(values, area, form, countsAs = form.exercise) {
  const { list, lastUsed } = JSON.parse(values.presets);
  expect([list.at(-1), lastUsed[area]]).toMatchObject([form, form]);
  const { attempts } = sessionsIn(values).at(-1);
  expect(attempts).toMatchObject(
    attempts.map(() => ({ exercise: countsAs, round: 0, correct: true })),
  );
}

/** What is done after the first launch, and how its last state shows that it was saved. */
const DOINGS = {
  'nothing more': {
    live() {},
    check: ({ practice }) => expect(practice).toContain('"memory"'),
  },
  'Daily practice': {
    live: () => play(/^Daily practice/),
    check: values => expect(sessionsIn(values).at(-1).kind).toBe('daily'),
  },
  'a set': {
    async live() {
      await tap('Custom');
      await choose('Ready-made sets');
      await play(/^Start RCM level 5/);
    },
    check: values =>
      expect(sessionsIn(values).at(-1)).toMatchObject({
        track: 'mixed',
        attempts: [{ correct: true }, { correct: false }],
      }),
  },
  'a preset with options, and its melodies': {
    async live() {
      await tap('Custom');
      for (const name of ['Melodies', 'Minor']) {
        await choose(name);
      }
      await tap('Increase length');
      await savePreset('Tunes');
      await play('Start');
    },
    check(values) {
      const { list, lastUsed } = JSON.parse(values.presets);
      const options = { exercise: 'dictation', key: 'minor' };
      expect(list.at(-1)).toMatchObject({ name: 'Tunes', ...options });
      expect(lastUsed.melody).toMatchObject(options);
      expect(sessionsIn(values).at(-1).attempts).toHaveLength(2 * MELODY_NOTES);
    },
  },
  'a voice, a singing preset and a sung round': {
    async live() {
      await tap(/^Singing/);
      await tap('Increase rounds');
      await savePreset('Sung');
      await tap('Start');
      await choose(/^Low/);
      await tap('Continue');
      await singRight();
      await quit();
    },
    check(values) {
      expect(JSON.parse(values.settings).voice).toBe('low');
      expectFormAndRound(values, 'singing', { exercise: 'singInterval' });
    },
  },
  'a rhythm preset and a tapped round': {
    async live() {
      await tap(/^Rhythm/);
      await tap('Increase rounds');
      await savePreset('Tapped');
      await tap('Start');
      await tapOut(speaker.lastRhythm().notes);
      await wait(700);
      await quit();
    },
    check: values =>
      expectFormAndRound(values, 'rhythm', { exercise: 'tapBack' }),
  },
  'a preset of real tunes, a round of it, and the staff': {
    async live() {
      await tap(/^Melodies/);
      await choose('Real tune');
      await tap('Increase level');
      await savePreset('Songs');
      await tap('Start');
      await answerRight();
      await quit();
      await findTheWayHome();
      for (const name of ['Learn', /^Intervals, \d+ sounds/, 'Minor sixth']) {
        await tap(name);
      }
      await choose('Staff');
    },
    check(values) {
      expect(JSON.parse(values.settings).noteView).toBe('staff');
      expectFormAndRound(
        values,
        'melody',
        { exercise: 'tune', level: 2 },
        'dictation',
      );
    },
  },
  'new settings': {
    async live() {
      await tap('Settings');
      for (const name of ['Mixed', 'German', /^la$/i, 'Letters (Ib)']) {
        await choose(name);
      }
      await tap(screen.getByRole('switch', { name: 'Play the correction' }));
      await tap(screen.getByRole('switch', { name: 'Move on when right' }));
    },
    check: ({ settings }) =>
      expect(JSON.parse(settings)).toMatchObject({
        timbre: 'mixed',
        movesOn: true,
        playsCorrection: false,
        noteNames: 'german',
        minorStart: 'la',
        inversions: 'letters',
      }),
  },
};

/** Gives the state before each write, from the first launch on what 0.2.0 stored. */
async function upgradeAnd(live) {
  const random = seededRandom(Platform.OS.length);
  const storage = createFakeStorage(version2);
  const { moments, remember } = recordCuts(storage);
  storage.before = method => {
    if (!method.startsWith('get')) {
      remember();
    }
    return delayedBy(random() * 60)();
  };
  await openApp(storage);
  await wait(300);
  await live();
  await wait(2000);
  remember();
  return moments.map(({ values }) => values);
}

test.each(Object.keys(DOINGS))(
  'cut at every write of an upgrade from 0.2.0, then %s',
  async doing => {
    network.set('none');
    const { live, check } = DOINGS[doing];
    const cuts = await upgradeAnd(live);
    expect(cuts[0]).toEqual(version2);
    check(cuts.at(-1));

    let earlier = [];
    for (const values of cuts) {
      const [saved, attempts] = [contentsOf(values), attemptsIn(values)];
      expect(saved.answers).toEqual(expect.arrayContaining(earlier));
      earlier = saved.answers;
      // A round is saved whole or not at all.
      expect(roundsIn(cuts.at(-1))).toMatchObject(roundsIn(values));

      kill();
      const storage = await openApp(createFakeStorage(values));
      expect(screen.getByLabelText(/^Daily practice/)).toBeVisible();
      expect(screen.queryByText(/damaged|Not saved/)).toBeNull();
      expect(contentsOf(storage.values)).toEqual({
        ...saved,
        archivedAnswers: saved.answers,
        isPremium: true,
      });
      expect(
        Object.values(storage.days()).reduce(
          (sum, day) => sum + day.answered,
          0,
        ),
      ).toBe(attempts.length);
      expect(storage.read('practice').progress.memory).toMatchObject(
        skillsAfter(attempts),
      );
      for (const key of ['settings', 'presets']) {
        expect(storage.read(key)).toMatchObject({
          ...JSON.parse(values[key]),
          version: 3,
        });
      }
    }
  },
);
