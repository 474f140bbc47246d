/** The recording half of `audio.mjs`, and the room that it hears, which a walk reaches as `app.room`. */

const RATE = 48000;
const NOISE = 0.0006;

export function createRoom({ phone, timers }) {
  const { microphone } = phone;
  let queued = [];
  const frameNow = () => (timers.uptime() * RATE) / 1000;

  const room = {
    /** What the learner will tell the dialog: 'granted' or 'denied'. */
    answer: 'granted',
    /** The audio session's. */
    category: null,
    stream: null,

    /** 'undetermined', 'granted' or 'denied'. This and the two counts outlive a run of the app. */
    get permission() {
      return microphone.permission;
    },
    set permission(permission) {
      microphone.permission = permission;
    },
    get recordersMade() {
      return microphone.recordersMade;
    },
    get timesAsked() {
      return microphone.timesAsked;
    },
    get isOpen() {
      return room.stream !== null;
    },

    /** Sounds 48 kHz samples from now, or after those still queued. */
    play(samples) {
      const last = queued.at(-1);
      const free = last ? last.start + last.samples.length : 0;
      queued.push({ start: Math.max(frameNow(), free), samples });
    },
    fail: () => room.stream?.fail(),
    stall: () => room.stream?.stall(),
    /** Buffers go on, of exact zeros, as when another Android app takes the microphone. */
    zero: () => room.stream?.zero(),

    /** Fills a buffer with what has just sounded, over faint noise. */
    fill(out) {
      const from = frameNow() - out.length;
      queued = queued.filter(each => each.start + each.samples.length > from);
      for (let i = 0; i < out.length; i++) {
        out[i] = NOISE * (Math.random() - 0.5);
        for (const { start, samples } of queued) {
          out[i] += samples[from + i - start] ?? 0;
        }
      }
    },
  };
  return room;
}

export function closeStream(room) {
  room.stall();
  room.stream = null;
}

export function createRecorder({ phone, realm, room, timers }, listeners) {
  let format = null;
  let errorId = null;
  let isZeroed = false;
  phone.microphone.recordersMade++;

  const canRecord = () =>
    room.permission === 'granted' &&
    (phone.platform === 'android' || room.category === 'playAndRecord');

  function deliver() {
    if (format && canRecord()) {
      const { bufferLength: numFrames, sampleRate, callbackId } = format;
      const buffer = realm.createAudioBuffer(1, numFrames, sampleRate);
      if (!isZeroed) {
        room.fill(buffer.getChannelData(0));
      }
      listeners.get(callbackId)?.({ buffer, numFrames });
    }
  }

  return {
    setOnAudioReady(given) {
      format = given;
      return { status: 'success' };
    },
    clearOnAudioReady() {
      format = null;
    },
    setOnError({ callbackId }) {
      errorId = callbackId;
    },
    clearOnError() {
      errorId = null;
    },
    start: timers.deferred(() => {
      if (room.isOpen || !canRecord()) {
        return { status: 'error', message: 'Failed to start' };
      }
      const bufferMs = (1000 * format.bufferLength) / RATE;
      const timer = timers.schedule(deliver, bufferMs, true);
      isZeroed = false;
      room.stream = {
        zero() {
          isZeroed = true;
        },
        stall: () => timers.cancel(timer),
        fail() {
          timers.cancel(timer);
          listeners.get(errorId)?.({ message: 'Recorder error' });
        },
      };
      return { status: 'success' };
    }),
    stop: timers.deferred(() => {
      const status = room.isOpen ? 'success' : 'error';
      closeStream(room);
      return { status };
    }),
  };
}

const DIALOG_MS = 200;

export function permissionCalls(app) {
  const { phone, room, timers } = app;
  const isIos = phone.platform === 'ios';
  return {
    checkRecordingPermissions: timers.deferred(
      () =>
        ({ granted: 'Granted', denied: isIos && 'Denied' })[room.permission] ||
        'Undetermined',
    ),
    requestRecordingPermissions: timers.deferred(async () => {
      phone.microphone.timesAsked++;
      if (room.permission === 'undetermined') {
        app.setState(isIos ? 'inactive' : 'background');
        await new Promise(resolve => timers.schedule(resolve, DIALOG_MS));
        room.permission = room.answer;
        if (isIos) {
          // The answer may come before the app is active again.
          timers.schedule(() => app.setState('active'));
        } else {
          // ReactActivityDelegate.java holds the answer until the app has resumed.
          app.setState('active');
        }
      }
      return room.permission === 'granted' ? 'Granted' : 'Denied';
    }),
    getDevicesInfo: timers.deferred(() => ({ availableInputs: [{ id: '1' }] })),
  };
}
