import { Platform } from 'react-native';
import { AudioRecorder, closeStream, permissions } from './fakeRecorder';
import { room } from './room';
import { speaker } from './speaker';

export { AudioRecorder, speaker };

/**
 * A stand-in for react-native-audio-api as it behaves on a phone.
 * As there: a buffer plays at the context's rate whatever
 * its own, and interruptions are reported only while they are observed. A
 * context that stops sends no event and swallows `start` in silence. Its clock
 * stands still, so what was left in its graph plays on when it is resumed.
 * A source is held until it ends or its context closes. It ends no sooner than
 * its start, and only while it has a buffer and a path to the output.
 */

const now = () => performance.now() / 1000;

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

  set onEnded(listener) {
    this.listener = listener;
    speaker.heardSources[listener ? 'add' : 'delete'](this);
  }

  set buffer(buffer) {
    this.hasBuffer = buffer !== null;
    if (buffer === null) {
      return;
    }
    if (this.samples) {
      throw new Error('The buffer can only be set once');
    }
    // The library copies a clip when it is first played.
    buffer.played ??= buffer.getChannelData(0).slice();
    this.samples = buffer.played;
  }

  /** The fader is the gain that feeds the output, and `level` any gain before it. */
  connect(gain) {
    this.target = gain;
    this.fader = gain.feeds ?? gain;
    this.level = gain.feeds ? gain.gain.value : 1;
  }

  start(when) {
    if (this.startsAt !== undefined) {
      throw new Error('Cannot call start more than once');
    }
    this.startsAt = when;
    this.margin = when - this.context.currentTime;
    speaker.events.push('start');
    this.#endAt(when + this.samples.length / this.context.sampleRate);
    if (this.context.isDriven && this.fader.isConnected) {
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
    this.context.unfinished.add(this);
    this.followClock();
  }

  followClock() {
    const { currentTime, isDriven } = this.context;
    const secondsLeft = Math.max(this.startsAt, this.endsAt) - currentTime;
    clearTimeout(this.timer);
    if (isDriven) {
      this.timer = setTimeout(
        () => this.#end(),
        Math.max(0, 1000 * secondsLeft),
      );
    }
  }

  #end() {
    if (this.hasBuffer && this.target.reachesOutput) {
      this.context.unfinished.delete(this);
      this.listener?.({});
    }
  }
}

export class AudioContext {
  destination = {};
  unfinished = new Set();
  isDriven = false;
  isClosed = false;
  secondsPlayed = 0;
  drivenSince = 0;
  startingUntil = -Infinity;

  constructor({ sampleRate = 48000 } = {}) {
    this.sampleRate = sampleRate;
    speaker.contexts.push(this);
  }

  get currentTime() {
    return this.secondsPlayed + (this.isDriven ? now() - this.drivenSince : 0);
  }

  get state() {
    if (this.isClosed) {
      return 'closed';
    }
    return this.isDriven && now() >= this.startingUntil
      ? 'running'
      : 'suspended';
  }

  #drive(isDriven) {
    this.secondsPlayed = this.currentTime;
    this.drivenSince = now();
    this.isDriven = isDriven;
    this.unfinished.forEach(source => source.followClock());
  }

  /** Stops the stream, as the system may at any time. */
  halt() {
    this.startingUntil = -Infinity;
    this.#drive(false);
  }

  async resume() {
    this.isBroken ||= speaker.resume === 'rejects';
    const isStarting = now() < this.startingUntil;
    if (!this.isBroken && !isStarting && speaker.resume !== 'works') {
      const delay = speaker.resume;
      this.startingUntil = Infinity;
      await new Promise(done => delay === 'hangs' || setTimeout(done, delay));
    }
    if (this.isBroken || this.isClosed || isStarting) {
      throw new Error('Failed to resume audio context.');
    }
    this.startingUntil = this.isDriven
      ? -Infinity
      : now() + speaker.startingMs / 1000;
    this.#drive(true);
  }

  async suspend() {
    if (this.isClosed) {
      throw new Error('Failed to suspend audio context.');
    }
    this.halt();
  }

  async close() {
    this.isClosed = true;
    this.halt();
    this.unfinished.clear();
  }

  createBuffer(_channels, length) {
    speaker.events.push('render');
    if (speaker.renderMs > 0) {
      // Time passes, but no timer runs, as on a busy thread.
      jest.setSystemTime(Date.now() + speaker.renderMs);
      this.secondsPlayed += this.isDriven ? speaker.renderMs / 1000 : 0;
    }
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
      get reachesOutput() {
        return this.isConnected || Boolean(this.feeds?.reachesOutput);
      },
      /** Whether it reaches the output through no gain of zero. */
      get isHeard() {
        const { feeds } = this;
        return this.isConnected || (feeds?.gain.value > 0 && feeds.isHeard);
      },
      connect(target) {
        if (target === this.context.destination) {
          this.isConnected = true;
        } else {
          this.feeds = target;
        }
      },
      disconnect() {
        this.isConnected = false;
        this.feeds = null;
      },
    };
  }
}

export const AudioManager = {
  ...permissions,
  /** iOS is handed nil for whatever is left out. */
  setAudioSessionOptions({ iosCategory = null, iosMode = null }) {
    speaker.sessionOptions = { iosCategory, iosMode };
  },
  async setAudioSessionActivity(isActive) {
    if (Platform.OS === 'ios' && isActive && room.trouble === 'busy') {
      throw new Error('Failed to set audio session active state');
    }
    if (Platform.OS === 'ios' && !isActive) {
      closeStream();
    }
    speaker.isSessionActive = isActive;
  },
  observeAudioInterruptions(focus) {
    speaker.hasFocus = Boolean(focus);
  },
  addSystemEventListener(name, callback) {
    speaker.listeners.push({ name, callback });
  },
};
