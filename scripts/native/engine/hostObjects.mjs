/**
 * Stands in for the JSI objects that join the library's JavaScript to its engine.
 * Each passes its calls on. One that the app does not use is absent, and throws.
 */
export function createHostObjects(engine) {
  let lastId = 0;
  const contexts = new Map();
  const listeners = new Map();
  /** The sources whose `onEnded` the library holds, and with it all that the listener can reach. */
  const heardSources = new Set();
  /** The promises of `resume`, `suspend` and `close`, oldest first. */
  const unsettled = [];

  function create(call, ...args) {
    engine.call(call, ++lastId, ...args);
    return lastId;
  }

  function param(name, nodeId, initial) {
    const id = create(name, nodeId);
    return {
      get value() {
        return initial;
      },
      set value(value) {
        engine.call('setValue', id, value);
      },
      setValueAtTime: (...args) => engine.call('setValueAtTime', id, ...args),
      linearRampToValueAtTime: (...args) =>
        engine.call('linearRampToValueAtTime', id, ...args),
      // Only a value curve can exclude an event, and none can be set here.
      checkCurveExclusion: () => ({ status: 'success' }),
    };
  }

  const node = id => ({
    id,
    connect: target => engine.call('connect', id, target.id),
    disconnect: () => engine.call('disconnect', id),
  });

  const gain = id => ({ ...node(id), gain: param('gain', id, 1) });

  const source = id => ({
    ...node(id),
    detune: param('detune', id, 0),
    playbackRate: param('playbackRate', id, 1),
    setBuffer: clip =>
      clip === null
        ? engine.call('clearBuffer', id)
        : engine.call(
            'setBuffer',
            id,
            clip.sampleRate,
            engine.share(clip.getChannelData(0)),
          ),
    start: (when, offset, duration = -1) =>
      engine.call('start', id, when, offset, duration),
    stop: when => engine.call('stop', id, when),
    set onEnded(listenerId) {
      engine.call('onEnded', id, listenerId);
      // '0' stands for no listener.
      heardSources[listenerId === '0' ? 'delete' : 'add'](id);
    },
  });

  function createAudioContext(sampleRate) {
    const id = create('createContext', sampleRate);
    const promised = call => () =>
      new Promise((resolve, reject) => {
        engine.call(call, id);
        unsettled.push(succeeded =>
          succeeded ? resolve() : reject(new Error(`Failed to ${call}`)),
        );
      });
    contexts.set(id, {
      sampleRate,
      state: 'suspended',
      currentTime: 0,
      destination: node(id),
      resume: promised('resume'),
      suspend: promised('suspend'),
      close: promised('close'),
      createGain: () => gain(create('createGain', id)),
      createBufferSource: () => source(create('createBufferSource', id)),
    });
    return contexts.get(id);
  }

  function createAudioBuffer(numberOfChannels, length, sampleRate) {
    const data = new Float32Array(length);
    return { numberOfChannels, length, sampleRate, getChannelData: () => data };
  }

  function addAudioEventListener(name, callback) {
    listeners.set(String(++lastId), { name, callback });
    return String(lastId);
  }

  return {
    /** What the native module installs. */
    globals: {
      createAudioContext,
      createAudioBuffer,
      AudioEventEmitter: { addAudioEventListener },
    },

    /** The rate that the speaker runs at, once a context has opened it. */
    sampleRate: () => [...contexts.values()].at(-1)?.sampleRate,

    countListeners: () => heardSources.size,

    /** Takes in the engine's replies. Clocks come first, as a listener may read them. */
    receive(replies) {
      const each = (kind, take) =>
        replies
          .filter(([first]) => first === kind)
          .forEach(([, ...words]) => take(...words));
      each('context', (id, state, time) =>
        Object.assign(contexts.get(Number(id)), {
          state,
          currentTime: Number(time),
        }),
      );
      each('settled', succeeded => unsettled.shift()(succeeded === '1'));
      each('event', id => listeners.get(id).callback({}));
    },

    emitSystemEvent: (name, event) =>
      [...listeners.values()]
        .filter(listener => listener.name === name)
        .forEach(({ callback }) => callback(event)),
  };
}
