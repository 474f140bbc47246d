import fc from 'fast-check';
import { Platform } from 'react-native';
import { midiOf } from '../../../testing/acoustics.mjs';
import { room } from '../../../testing/room';
import { speaker } from '../../../testing/speaker';
import { createAudio } from '../playback/audio';
import { createPlayer } from '../playback/player';
import { createMicrophone } from './microphone';

const RATE = 48000;
const wait = ms => jest.advanceTimersByTimeAsync(ms);

const tone = (hz, seconds, level = 0.2) =>
  Float32Array.from(
    { length: seconds * RATE },
    (_, i) => level * Math.sin((2 * Math.PI * hz * i) / RATE),
  );

const centsFromA = samples => {
  const rises = [];
  samples.forEach((sample, i) => {
    if (samples[i - 1] < 0 && sample >= 0) {
      rises.push(i);
    }
  });
  const hz = (RATE * (rises.length - 1)) / (rises.at(-1) - rises[0]);
  return 1200 * Math.log2(hz / 440);
};

let audio, player, microphone, buffers, onFault;

function setUp() {
  audio = createAudio();
  player = createPlayer(audio);
  microphone = createMicrophone(audio);
  buffers = [];
  onFault = jest.fn();
  room.permission = 'granted';
}

const open = () =>
  microphone.open({ onSamples: samples => buffers.push(samples), onFault });

const playNote = onEnd =>
  player.play(
    [{ pitches: [60], seconds: 0.5, gain: 1 }],
    { timbre: 'organ', volume: 0.8 },
    onEnd,
  );

async function listen(ms) {
  buffers = [];
  await wait(ms);
  return Float32Array.from(buffers.flatMap(samples => [...samples]));
}

async function hearA() {
  room.play(tone(440, 0.5));
  return centsFromA((await listen(500)).subarray(4800));
}

async function expectClosedAndPlayingAsBefore() {
  expect(await listen(1000)).toHaveLength(0);
  expect(room.isOpen).toBe(false);
  expect(speaker.sessionOptions?.iosCategory).not.toBe('playAndRecord');

  const onEnd = jest.fn();
  const playing = playNote(onEnd);
  await wait(1000);
  expect(await playing).toBe('started');
  expect(speaker.lastHeard().pitches).toEqual([60]);
  expect(onEnd).toHaveBeenCalledTimes(1);
  expect(speaker.sessionOptions.iosCategory).toBe('playback');

  player.release();
  await wait(1000);
  expect(speaker).toMatchObject({ hasFocus: false, isSessionActive: false });
  expect(jest.getTimerCount()).toBe(0);
}

function pause() {
  player.release();
  microphone.close();
}

function goToBackground() {
  pause();
  audio.close();
}

describe.each(['ios', 'android'])('on %s', platform => {
  let replaced;
  beforeEach(() => {
    replaced = jest.replaceProperty(Platform, 'OS', platform);
    setUp();
  });
  afterEach(() => replaced.restore());

  test('nothing is touched until it is opened', async () => {
    room.permission = 'undetermined';
    expect(await microphone.isAllowed()).toBe(false);
    await microphone.renew();
    microphone.close();
    expect(await open()).toBe('refused');
    await wait(1000);
    expect(room).toMatchObject({ recordersMade: 0, timesAsked: 0 });
    expect(speaker).toMatchObject({ sessionOptions: null, hasFocus: false });
  });

  test('asking opens nothing, and is not repeated once allowed', async () => {
    room.permission = 'undetermined';
    expect(await microphone.ask()).toBe('allowed');
    expect(await microphone.ask()).toBe('allowed');
    expect(await microphone.isAllowed()).toBe(true);
    expect(room).toMatchObject({ recordersMade: 0, timesAsked: 1 });
  });

  test('a refusal stays one', async () => {
    Object.assign(room, { permission: 'undetermined', answer: 'denied' });
    expect(await microphone.ask()).toBe('refused');
    expect(await microphone.ask()).toBe('refused');
    expect(await microphone.isAllowed()).toBe(false);
    expect(await open()).toBe('refused');
  });

  test('it gives what is sung, 32 ms at a time', async () => {
    expect(await open()).toBe('open');
    expect(Math.abs(await hearA())).toBeLessThan(1);
    expect(buffers.map(samples => samples.length)).toEqual(
      Array(15).fill(1536),
    );
  });

  test('it stays open while the first sound opens the output, and hears its echo', async () => {
    room.echoMs = 200;
    await open();
    await playNote();
    expect(Math.max(...(await listen(192)))).toBeLessThan(0.001);
    expect(midiOf(await listen(500), RATE)).toBe(60);
    await wait(5000);
    expect(onFault).not.toHaveBeenCalled();
    expect(room.soundsBroken).toBe(0);
  });

  test('renewing puts pitch right after a change of device, with one recorder', async () => {
    await open();
    room.changeDevice();
    expect(await hearA()).toBeCloseTo(platform === 'android' ? 147 : 0, -1);
    const { stream } = room;
    await microphone.renew();
    expect(room.stream === stream).toBe(platform === 'ios');
    expect(Math.abs(await hearA())).toBeLessThan(1);
    expect(room.recordersMade).toBe(1);
  });

  test.each(['missing', 'busy'])(
    'a microphone that is %s says so, holds nothing, and works later',
    async trouble => {
      room.trouble = trouble;
      expect(await open()).toBe(trouble);
      await wait(300);
      expect(speaker.hasFocus).toBe(false);
      await expectClosedAndPlayingAsBefore();
      room.trouble = null;
      expect(await open()).toBe('open');
      expect(onFault).not.toHaveBeenCalled();
    },
  );

  test.each([
    ['an error', room.fail, 'failed', 0],
    ['a withdrawal', () => (room.permission = 'denied'), 'refused', 32],
    ['a stall', room.stall, 'silent', 700],
    ['zeros', room.zero, 'silent', 290],
  ])('%s is reported once, and closes it', async (_, mishap, fault, ms) => {
    await open();
    await playNote();
    await wait(1000);
    mishap();
    await wait(ms);
    expect(onFault.mock.calls).toEqual([[fault]]);
    await expectClosedAndPlayingAsBefore();
    expect(onFault).toHaveBeenCalledTimes(1);
  });

  test('a failure to renew is a fault', async () => {
    await open();
    room.trouble = 'busy';
    await microphone.renew();
    expect(onFault.mock.calls).toEqual(
      platform === 'android' ? [['busy']] : [],
    );
    expect(room.isOpen).toBe(platform === 'ios');
  });

  test('a call is reported before anything has played, and it opens again after', async () => {
    audio.onInterruption(pause);
    await open();
    speaker.emit('interruption', { type: 'began' });
    await expectClosedAndPlayingAsBefore();
    await open();
    expect(Math.abs(await hearA())).toBeLessThan(1);
    expect(onFault).not.toHaveBeenCalled();
  });

  test('a sound straight after closing waits for the recorder to stop', async () => {
    await open();
    await playNote();
    await wait(1000);
    room.delayMs = 80;
    microphone.close();
    const playing = playNote();
    await wait(100);
    expect(await playing).toBe('started');
    expect(room.soundsBroken).toBe(0);
  });

  test('an open that is overtaken says so, and hears nothing', async () => {
    room.delayMs = 50;
    const onSamples = jest.fn();
    const first = microphone.open({ onSamples, onFault });
    await wait(10);
    const second = open();
    await wait(500);
    expect([await first, await second]).toEqual(['superseded', 'open']);
    expect(onSamples).not.toHaveBeenCalled();
  });

  test('whatever came before, and however soon, the last request holds', async () => {
    const steps = {
      open,
      pause,
      goToBackground,
      playNote: () => playNote(),
      close: () => microphone.close(),
      renew: () => microphone.renew(),
      release: () => player.release(),
    };
    const anyStep = fc.tuple(
      fc.constantFrom(...Object.keys(steps)),
      fc.constantFrom(null, 0, 30, 190, 210, 600),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.array(anyStep, { maxLength: 8 }),
        fc.constantFrom(0, 40, 300),
        fc.constantFrom('open', 'pause', 'goToBackground'),
        async (before, delayMs, last) => {
          speaker.reset();
          room.reset();
          setUp();
          room.delayMs = delayMs;
          for (const [name, ms] of before) {
            steps[name]();
            if (ms !== null) {
              await wait(ms);
            }
          }
          const outcome = steps[last]();
          if (last === 'open') {
            await wait(3000);
            expect(await outcome).toBe('open');
            expect(await listen(320)).toHaveLength(15360);
            pause();
          }
          buffers = [];
          await wait(2000);
          expect(buffers).toEqual([]);
          expect(speaker.isSessionActive).toBe(false);
          await expectClosedAndPlayingAsBefore();
          expect(onFault).not.toHaveBeenCalled();
          expect(room.recordersMade).toBeLessThan(2);
        },
      ),
      { numRuns: 150 },
    );
  });
});
