import { Range } from 'tonal';
import {
  between,
  clickDb,
  decibels,
  lufs,
  peak,
} from '../../../testing/acoustics.mjs';
import { speaker } from '../../../testing/fakeAudioApi';
import { DEFAULT_SETTINGS } from '../settings/settingsSlice';
import { createAudio } from './audio';
import { createClipCache } from './clipCache';
import { createPlayer } from './player';
import { stepOf } from './steps';
import { TIMBRES } from './synthesis/renderNote';

const LOUD = { ...DEFAULT_SETTINGS, volume: 1 };
function fifth(mode, root = 60, beat = 0.6) {
  const rising = [stepOf([root], beat), stepOf([root + 7], beat)];
  return mode === 'harmonic' ? [stepOf([root, root + 7], 1.5)] : rising;
}
const wait = ms => jest.advanceTimersByTimeAsync(ms);

let player;
beforeEach(() => {
  player = createPlayer(createAudio());
});

const timesHeard = () => {
  const { sources } = speaker.sounds.at(-1);
  const since = time => Number((time - sources[0].startsAt).toFixed(3));
  return sources.map(({ startsAt, endsAt }) => [startsAt, endsAt].map(since));
};

test('steps play in turn, each for its own length and at its own gain, and a rest is silent', async () => {
  const steps = [
    stepOf([48, 64, 67, 72], 1),
    stepOf([], 0.25),
    stepOf([62], 0.5),
  ];
  await player.play(steps, LOUD);
  expect(speaker.lastSteps()).toEqual([[48, 64, 67, 72], [62]]);
  expect(timesHeard()).toEqual([...Array(4).fill([0, 1]), [1.25, 1.75]]);
  expect(speaker.sounds[0].sources.map(({ level }) => level)).toEqual([
    0.5, 0.5, 0.5, 0.5, 1,
  ]);
});

test('a sound ends with the last note to finish, not the last to start', async () => {
  const audio = createAudio();
  await audio.wake();
  const cue = (startSeconds, seconds) => ({
    getClip: () => audio.createClip(new Float32Array(seconds * 44100)),
    startSeconds,
    seconds,
    gain: 1,
  });
  const onEnd = jest.fn();
  audio.play([cue(0, 3), cue(0, 1), cue(1, 1)], 1, onEnd);
  await wait(2900);
  expect([speaker.sounding(), onEnd.mock.calls.length]).toEqual([1, 0]);
  await wait(200);
  expect([speaker.sounding(), onEnd.mock.calls.length]).toEqual([0, 1]);
});

test('the opening notes start before the later ones are rendered', async () => {
  await player.play(
    [stepOf([60, 64], 1), stepOf([65], 1), stepOf([67], 1)],
    LOUD,
  );
  expect(speaker.events.join(' ')).toBe(
    'render render start start render start render start',
  );
});

test('a pitch that is no note fails, and does not hang', async () => {
  expect(await player.play([stepOf([NaN], 1)], LOUD)).toBe('failed');
});

test('a thousand sounds in a row leave no node connected', async () => {
  for (let round = 0; round < 1000; round++) {
    await player.play(fifth('ascending', 60, 0.375), {
      ...LOUD,
      timbre: 'organ',
    });
    await wait(round % 3 ? 100 : 800);
    speaker.sounds = speaker.sounds.filter(sound => sound.isConnected);
    // One that is cut short stays until its last note was due.
    expect(speaker.sounds.length).toBeLessThanOrEqual(2);
  }
  expect(speaker.sounds).toEqual([]);
  expect(speaker.contexts).toHaveLength(1);
});

test.each([
  ['Replay', () => {}],
  ['a pause', () => player.release()],
  [
    'a call',
    () => {
      speaker.contexts.at(-1).halt();
      player.release();
    },
  ],
  ['the background', audio => audio.close()],
])('a line that %s cuts short leaves nothing behind', async (_cause, cut) => {
  const audio = createAudio();
  player = createPlayer(audio);
  const line = Range.numeric([60, 67]).map(midi => stepOf([midi], 0.4));
  for (let time = 0; time < 10; time++) {
    await player.play(line, LOUD);
    await wait(500);
    cut(audio);
    await wait(300);
  }
  await player.play(line, LOUD);
  await wait(3300);
  expect({
    unfinished: speaker.contexts.flatMap(({ unfinished }) => [...unfinished])
      .length,
    listeners: speaker.heardSources.size,
    samples: speaker.sounds
      .flatMap(({ sources }) => sources)
      .filter(source => source.hasBuffer).length,
    connected: speaker.sounds.filter(sound => sound.reachesOutput).length,
  }).toEqual({ unfinished: 0, listeners: 0, samples: 0, connected: 0 });
});

test('two notes together are as loud as one, and volume scales them', async () => {
  const loudness = async (mode, volume) => {
    speaker.sounds = [];
    await player.play(fifth(mode), { ...LOUD, volume });
    return lufs(speaker.mix(1));
  };
  const single = await loudness('ascending', 1);
  expect(single).toBeGreaterThanOrEqual(-23);
  expect(Math.abs((await loudness('harmonic', 1)) - single)).toBeLessThan(1);
  expect(await loudness('ascending', 0.5)).toBeCloseTo(single - 6.02, 1);
});

test.each(TIMBRES)('%s: no note clicks when cut short', async timbre => {
  for (const rootMidi of Range.numeric([32, 77])) {
    speaker.sounds = [];
    await player.play(fifth('harmonic', rootMidi), { ...LOUD, timbre });
    await wait(rootMidi);
    player.stop();
    const output = speaker.mix(0.2);
    expect(clickDb(output)).toBeLessThanOrEqual(-55);
    expect(peak(between(output, 0.11, 0.2))).toBe(0);
  }
});

test.each(TIMBRES)(
  '%s: hammered, it neither clips, clicks nor piles up',
  async timbre => {
    for (let tap = 0; tap < 20; tap++) {
      await player.play(fifth('harmonic', 43), { ...LOUD, timbre });
      await wait(40 + tap);
    }
    expect(speaker.sounding()).toBe(1);
    expect(speaker.sounds.filter(sound => sound.isConnected)).toHaveLength(1);
    expect(decibels(peak(speaker.mix(1.2)))).toBeLessThanOrEqual(-1);
    expect(clickDb(speaker.mix(2.6))).toBeLessThanOrEqual(-55);
  },
);

test('it sounds through the silent switch', async () => {
  await player.play(fifth('ascending'), LOUD);
  expect(speaker.sessionOptions).toEqual({
    iosCategory: 'playback',
    iosMode: 'default',
  });
});

test('while the output wakes, only the latest request survives', async () => {
  speaker.resume = 100;
  const requests = [60, 62].map(root =>
    player.play(fifth('ascending', root), LOUD),
  );
  await wait(100);
  expect(await Promise.all(requests)).toEqual(['superseded', 'started']);
  expect(speaker.sounds).toHaveLength(1);
  expect(speaker.lastHeard().pitches).toEqual([62, 69]);
  expect(speaker.contexts).toHaveLength(1);
});

test('a second sound plays though the stream is still starting', async () => {
  speaker.startingMs = 300;
  await player.play(fifth('ascending'), LOUD);
  await wait(100);
  expect(await player.play(fifth('harmonic'), LOUD)).toBe('started');
  expect(speaker.sounding()).toBe(1);
  expect(speaker.lastHeard().mode).toBe('harmonic');
});

test('after a route change kills the idle stream, the next sound plays', async () => {
  await player.play(fifth('ascending'), LOUD);
  player.release();
  await wait(1000);
  speaker.changeRoute();
  expect(await player.play(fifth('harmonic'), LOUD)).toBe('started');
  expect(speaker.lastHeard()).toEqual({ pitches: [60, 67], mode: 'harmonic' });
  expect(speaker.contexts.map(({ state }) => state)).toEqual([
    'closed',
    'running',
  ]);
});

test('an output that refuses is tried twice and no more', async () => {
  speaker.resume = 'rejects';
  expect(await player.play(fifth('ascending'), LOUD)).toBe('failed');
  expect(speaker.contexts.map(({ state }) => state)).toEqual([
    'closed',
    'closed',
  ]);
});

test.each([50, 1000])(
  'a fade frozen by a stopped output is not heard when it wakes %i ms later',
  async ms => {
    await player.play(fifth('harmonic'), LOUD);
    await wait(100);
    player.release();
    speaker.contexts[0].halt();
    await wait(ms);
    await player.play(fifth('ascending'), LOUD);
    expect(speaker.sounding()).toBe(1);
  },
);

test.each([0, 199, 200, 1000])(
  'a sound %i ms after a release plays to its end',
  async ms => {
    await player.play(fifth('ascending'), LOUD);
    player.release();
    await wait(ms);
    await player.play(fifth('harmonic'), LOUD);
    await wait(1000);
    expect(speaker.lastHeard().mode).toBe('harmonic');
    expect(speaker.contexts.map(({ state }) => state)).toEqual(['running']);
    expect(speaker.hasFocus).toBe(true);
  },
);

describe('the cache', () => {
  test('renders a note once for each timbre', () => {
    const clipFor = createClipCache(samples => samples);
    const note = { midi: 60, seconds: 0.6 };
    const piano = clipFor('piano', note);
    expect(clipFor('piano', note)).toBe(piano);
    expect(clipFor('organ', note)).not.toEqual(piano);
    expect(clipFor('piano', note)).toBe(piano);
  });

  test('drops the least recently used note first', () => {
    const clipFor = createClipCache(() => ({ length: 1_500_000 }));
    const clipOf = midi => clipFor('organ', { midi, seconds: 0.1 });
    const [used, unused] = [60, 61, 60, 62].map(clipOf);
    expect(clipOf(60)).toBe(used);
    expect(clipOf(61)).not.toBe(unused);
  });

  test('holds at most 20 MB over all timbres', () => {
    const clipFor = createClipCache(({ length }) => ({ length }));
    const rendered = [1.5, 1, 0.75, 0.6].flatMap(seconds =>
      Range.numeric([32, 84]).map(midi => {
        const note = [TIMBRES[midi % TIMBRES.length], { midi, seconds }];
        return { note, clip: clipFor(...note) };
      }),
    );
    const kept = rendered
      .reverse()
      .filter(({ note, clip }) => clipFor(...note) === clip);
    const bytes = kept.reduce((sum, { clip }) => sum + 4 * clip.length, 0);
    expect(bytes).toBeGreaterThan(10e6);
    expect(bytes).toBeLessThanOrEqual(20e6);
  });
});
