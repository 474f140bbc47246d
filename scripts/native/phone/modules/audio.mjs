/**
 * react-native-audio-api's module, and the objects that it installs, after its src/jsi-interfaces.ts.
 * Nothing is mixed: a buffer that starts on a running context, with a path to the output, goes to `app.speaker`.
 */
import { unseen } from './reactNative.mjs';
import { closeStream, createRecorder, permissionCalls } from './recorder.mjs';

/** The library looks for these before it believes that it is installed. */
const UNUSED_FACTORIES = [
  'createOfflineAudioContext',
  'createAudioDecoder',
  'createAudioFileUtils',
];

const createParam = value => ({
  value,
  checkCurveExclusion: () => ({ status: 'success' }),
  ...unseen('setValueAtTime', 'linearRampToValueAtTime'),
});

const createNode = members => ({
  target: null,
  connect(target) {
    this.target = target;
  },
  disconnect() {
    this.target = null;
  },
  ...members,
});

/** The nodes from this one on, as far as they are connected. */
const pathFrom = node => (node ? [node, ...pathFrom(node.target)] : []);

function createSource({ timers, speaker }, context, listeners) {
  let buffer;
  let endsAt = Infinity;
  let endTimer;

  function endBy(time) {
    if (time < endsAt) {
      endsAt = time;
      timers.cancel(endTimer);
      endTimer = timers.schedule(
        () => listeners.get(source.onEnded)?.({}),
        1000 * (time - context.currentTime),
      );
    }
  }

  const source = createNode({
    detune: createParam(0),
    playbackRate: createParam(1),
    setBuffer(given) {
      buffer = given;
    },
    start(when) {
      const path = pathFrom(source);
      if (
        context.state === 'running' &&
        path.at(-1) === context.destination &&
        path.every(node => node.gain?.value !== 0)
      ) {
        // A phone plays a buffer at the context's rate, whatever its own.
        const { sampleRate } = context;
        speaker.push({ when, sampleRate, samples: buffer.getChannelData(0) });
      }
      endBy(when + buffer.length / context.sampleRate);
    },
    stop: endBy,
  });
  return source;
}

function createContext(app, sampleRate, listeners) {
  const { timers } = app;
  let ranMs = 0;
  let changedAt = 0;

  const become = state =>
    timers.deferred(() => {
      if (context.state === 'closed' && state !== 'closed') {
        throw new app.realm.Error('The context is closed');
      }
      ranMs = 1000 * context.currentTime;
      changedAt = timers.uptime();
      context.state = state;
    });

  const context = {
    sampleRate,
    state: 'suspended',
    destination: createNode(),
    get currentTime() {
      const runningMs =
        context.state === 'running' ? timers.uptime() - changedAt : 0;
      return (ranMs + runningMs) / 1000;
    },
    resume: become('running'),
    suspend: become('suspended'),
    close: become('closed'),
    createGain: () => createNode({ gain: createParam(1) }),
    createBufferSource: () => createSource(app, context, listeners),
  };
  return context;
}

function install(app) {
  const listeners = new Map();
  const interruptionIds = [];
  /** A phone call comes in. */
  app.ring = () =>
    interruptionIds.forEach(id =>
      listeners.get(id)?.({ type: 'began', shouldResume: false }),
    );
  Object.assign(app.realm, {
    ...unseen(...UNUSED_FACTORIES),
    createAudioContext: sampleRate => createContext(app, sampleRate, listeners),
    createAudioRecorder: () => createRecorder(app, listeners),
    createAudioBuffer(numberOfChannels, length, sampleRate) {
      const samples = new app.realm.Float32Array(length);
      return {
        numberOfChannels,
        length,
        sampleRate,
        duration: length / sampleRate,
        getChannelData: () => samples,
      };
    },
    AudioEventEmitter: {
      addAudioEventListener(name, listener) {
        // '0' stands for no listener.
        const id = String(listeners.size + 1);
        listeners.set(id, listener);
        if (name === 'interruption') {
          interruptionIds.push(id);
        }
        return id;
      },
      // The entry stays, so that no id is given twice.
      removeAudioEventListener: (_name, id) => listeners.set(id, undefined),
    },
  });
  return true;
}

export const audio = {
  name: 'AudioAPIModule',
  spec: 'react-native-audio-api/src/specs/NativeAudioAPIModule.ts',
  create: app => ({
    install: () => install(app),
    setAudioSessionActivity: app.timers.deferred(isActive => {
      if (!isActive && app.phone.platform === 'ios') {
        closeStream(app.room);
      }
    }),
    setAudioSessionOptions(category) {
      app.room.category = category;
    },
    ...permissionCalls(app),
    ...unseen('observeAudioInterruptions'),
  }),
};
