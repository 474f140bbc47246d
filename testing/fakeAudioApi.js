import { midiOf } from './acoustics.mjs';

/**
 * A stand-in for react-native-audio-api as it behaves on a phone, and the
 * speaker behind it. As there: a buffer plays at the context's rate whatever
 * its own, a context that is not running swallows `start` in silence, and
 * interruptions are reported only while they are observed.
 */

const now = () => performance.now() / 1000;

export const speaker = {
  reset() {
    Object.assign(speaker, {
      /** What `resume()` does: 'works', 'rejects', 'hangs', or a delay in ms. */
      resume: 'works',
      /** One entry for each gain node that reached the output. */
      sounds: [],
      contexts: [],
      listeners: [],
      hasFocus: false,
      sessionOptions: null,
    });
  },

  /** The latest sound's pitches and direction, told from its samples. */
  lastHeard() {
    const { sources, context } = speaker.sounds.at(-1);
    const pitches = sources.map(source =>
      midiOf(source.samples, context.sampleRate),
    );
    const [first, second] = sources;
    const rises = pitches[1] > pitches[0];
    const melodic = rises ? 'ascending' : 'descending';
    return {
      pitches,
      mode: first.startsAt === second.startsAt ? 'harmonic' : melodic,
    };
  },

  /** The latest sound's pitches, grouped where they start together. */
  lastSteps() {
    const { sources } = speaker.sounds.at(-1);
    const { pitches } = speaker.lastHeard();
    const onsets = [...new Set(sources.map(source => source.startsAt))];
    return onsets.map(onset =>
      pitches.filter((_, i) => sources[i].startsAt === onset),
    );
  },

  /** How many sounds are playing or still due. */
  sounding: () =>
    speaker.sounds.filter(({ sources }) =>
      sources.some(source => source.endsAt > source.context.currentTime),
    ).length,

  /** All that the speaker has been given, mixed from the first sound on. */
  mix(seconds) {
    const [{ context, sources }] = speaker.sounds;
    const rate = context.sampleRate;
    const origin = sources[0].startsAt;
    const out = new Float32Array(Math.round(seconds * rate));
    for (const fader of speaker.sounds) {
      for (const { samples, startsAt, endsAt } of fader.sources) {
        const offset = Math.round((startsAt - origin) * rate);
        const length = Math.min(
          Math.round((endsAt - startsAt) * rate),
          out.length - offset,
        );
        for (let i = 0; i < length; i++) {
          out[offset + i] += samples[i] * fader.gain.at(startsAt + i / rate);
        }
      }
    }
    return out;
  },

  emit(name, event) {
    if (name === 'interruption' && event.type === 'began') {
      speaker.contexts.forEach(context => context.suspend());
    }
    if (name !== 'interruption' || speaker.hasFocus) {
      speaker.listeners
        .filter(listener => listener.name === name)
        .forEach(listener => listener.callback(event));
    }
  },
};

class Gain {
  value = 1;

  setValueAtTime(value, time) {
    this.from = { value, time };
  }

  linearRampToValueAtTime(value, time) {
    this.to = { value, time };
  }

  at(time) {
    const { from, to } = this;
    if (!from || time < from.time) {
      return this.value;
    }
    const along = to
      ? Math.min(1, (time - from.time) / (to.time - from.time))
      : 0;
    return from.value + along * ((to ?? from).value - from.value);
  }
}

class Source {
  constructor(context) {
    this.context = context;
  }

  set buffer(buffer) {
    this.samples = buffer.getChannelData(0).slice();
  }

  connect(fader) {
    this.fader = fader;
  }

  start(when) {
    if (this.startsAt !== undefined) {
      throw new Error('Cannot call start more than once');
    }
    this.startsAt = when;
    this.#endAt(when + this.samples.length / this.context.sampleRate);
    if (this.context.state === 'running' && this.fader.isConnected) {
      this.fader.sources.push(this);
      if (!speaker.sounds.includes(this.fader)) {
        speaker.sounds.push(this.fader);
      }
    }
  }

  stop(when) {
    if (this.startsAt === undefined) {
      throw new Error('Cannot call stop without calling start first');
    }
    this.#endAt(Math.min(when, this.endsAt));
  }

  #endAt(time) {
    this.endsAt = time;
    clearTimeout(this.timer);
    const ms = Math.max(0, 1000 * (time - this.context.currentTime));
    this.timer = setTimeout(() => this.onEnded?.({}), ms);
  }
}

export class AudioContext {
  state = 'suspended';
  destination = {};
  createdAt = now();

  constructor({ sampleRate = 48000 } = {}) {
    this.sampleRate = sampleRate;
    speaker.contexts.push(this);
  }

  get currentTime() {
    return now() - this.createdAt;
  }

  async resume() {
    this.isBroken ||= speaker.resume === 'rejects' || this.state === 'closed';
    if (this.isBroken) {
      throw new Error('Failed to resume audio context.');
    }
    if (speaker.resume !== 'works') {
      const delay = speaker.resume;
      await new Promise(done => delay === 'hangs' || setTimeout(done, delay));
    }
    this.state = 'running';
  }

  async suspend() {
    this.state = this.state === 'closed' ? 'closed' : 'suspended';
  }

  async close() {
    this.state = 'closed';
  }

  createBuffer(_channels, length) {
    const samples = new Float32Array(length);
    return { length, getChannelData: () => samples };
  }

  createBufferSource() {
    return new Source(this);
  }

  createGain() {
    return {
      context: this,
      gain: new Gain(),
      sources: [],
      connect(target) {
        this.isConnected = target === this.context.destination;
      },
      disconnect() {
        this.isConnected = false;
      },
    };
  }
}

export const AudioManager = {
  setAudioSessionOptions(options) {
    speaker.sessionOptions = options;
  },
  async setAudioSessionActivity() {},
  observeAudioInterruptions(focus) {
    speaker.hasFocus = Boolean(focus);
  },
  addSystemEventListener(name, callback) {
    speaker.listeners.push({ name, callback });
  },
};
