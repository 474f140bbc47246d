import { seededRandom } from '../src/redux/base/random';
import { speaker } from './speaker';

const RATE = 48000;
const ECHO_GAIN = 0.5;
/** The sounds that can still be in the air. */
const ECHOED_SOUNDS = 4;

const random = seededRandom(48);
/** About −75 dBFS. */
const NOISE = Float32Array.from(
  { length: RATE / 2 },
  () => 0.0006 * (random() - 0.5),
);

export const frameNow = () => Math.round((performance.now() * RATE) / 1000);

let queued = [];

function addLoop(out, from, loop) {
  for (let i = 0; i < out.length; i++) {
    out[i] += loop[(from + i) % loop.length];
  }
}

function addQueued(out, from) {
  queued = queued.filter(({ start, samples }) => start + samples.length > from);
  for (const { start, samples } of queued) {
    const end = Math.min(out.length, start + samples.length - from);
    for (let i = Math.max(0, start - from); i < end; i++) {
      out[i] += samples[from + i - start];
    }
  }
}

function addEcho(out, from) {
  const secondsAgo = (frameNow() - from) / RATE + room.echoMs / 1000;
  for (const { context, gain, sources } of speaker.sounds.slice(
    -ECHOED_SOUNDS,
  )) {
    const first = context.currentTime - secondsAgo;
    for (const { samples, startsAt, endsAt, level } of context.isDriven
      ? sources
      : []) {
      const end = Math.min(out.length, (endsAt - first) * RATE);
      const begin = Math.max(0, Math.ceil((startsAt - first) * RATE));
      for (let i = begin; i < end; i++) {
        const time = first + i / RATE;
        const place = (time - startsAt) * context.sampleRate;
        out[i] += ECHO_GAIN * level * gain.at(time) * sampleAt(samples, place);
      }
    }
  }
}

export function sampleAt(samples, place) {
  const index = Math.floor(place);
  const before = samples[index] ?? 0;
  return before + (place - index) * ((samples[index + 1] ?? 0) - before);
}

/** What reaches the microphone from frame `from` on. */
export function soundInRoom(from, length) {
  const out = new Float32Array(length);
  if (!room.isGated) {
    addLoop(out, from, NOISE);
  }
  if (room.background) {
    addLoop(out, from, room.background);
  }
  addQueued(out, from);
  if (room.echoMs !== null) {
    addEcho(out, from);
  }
  return out;
}

const befall = mishap => () => room.stream?.[mishap]();

/** What `fakeRecorder.js` listens to, and the system's hold on it. */
export const room = {
  reset(permission = 'undetermined') {
    queued = [];
    Object.assign(room, {
      /** 'undetermined', 'granted' or 'denied'. */
      permission,
      /** What the learner will tell the dialog: 'granted' or 'denied'. */
      answer: 'granted',
      /** Why the recorder will not start: null, 'missing' or 'busy'. */
      trouble: null,
      /** Samples that loop under everything. */
      background: null,
      /** How late the speaker is heard, or null for not at all. */
      echoMs: null,
      /** Whether the microphone gives exact zeros in place of room noise. */
      isGated: false,
      /** How long the recorder takes to start, and to stop. */
      delayMs: 0,
      recordersMade: 0,
      timesAsked: 0,
      /** How often iOS restarted its engine under a sound. */
      soundsBroken: 0,
      stream: null,
    });
  },

  get isOpen() {
    return room.stream !== null;
  },

  /** Sounds 48 kHz samples from now, or after those still queued, whether or not anything listens. */
  play(samples) {
    const last = queued.at(-1);
    const free = last ? last.start + last.samples.length : 0;
    queued.push({ start: Math.max(frameNow(), free), samples });
  },

  // Each of these lasts until the recorder is next started.
  /** The recorder reports an error. */
  fail: befall('fail'),
  /** Buffers stop, with no error. */
  stall: befall('stall'),
  /** Buffers hold exact zeros, as on Android when another app takes the microphone. */
  zero: befall('zero'),
  /** On Android, pitch rises by 147 cents. */
  changeDevice: befall('changeDevice'),
};
