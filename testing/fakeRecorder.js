import { AppState, Platform } from 'react-native';
import { frameNow, room, sampleAt, soundInRoom } from './room';
import { speaker } from './speaker';

/** The recording half of `fakeAudioApi.js`. */

/** A 44.1 kHz device, read as if it ran at 48 kHz. */
const STALE_RATIO = 48000 / 44100;
/** The library promises only `numFrames` of a buffer. */
const PADDING = 64;

const isIos = () => Platform.OS === 'ios';
const error = message => ({ status: 'error', message });

const onAnotherThread = () =>
  room.delayMs > 0 && new Promise(done => setTimeout(done, room.delayMs));

function restartEngine() {
  if (isIos() && speaker.sounding() > 0) {
    room.soundsBroken++;
  }
}

const canRecord = () =>
  !isIos() || speaker.sessionOptions?.iosCategory === 'playAndRecord';

function openStream(recorder) {
  const { bufferLength, sampleRate } = recorder.format;
  if (sampleRate !== 48000) {
    throw new Error('The room sounds only at 48 kHz');
  }
  const { interruptions } = speaker;
  let frame = frameNow();
  let gain = 1;
  let ratio = 1;

  function deliver() {
    if (room.permission !== 'granted') {
      // Phones end the app instead, which is a kill.
      return stream.fail();
    }
    if (!canRecord() || (isIos() && speaker.interruptions > interruptions)) {
      return stream.stall();
    }
    const heard = soundInRoom(frame, bufferLength);
    frame += bufferLength;
    const numFrames = Math.round(bufferLength / ratio);
    const samples = new Float32Array(numFrames + PADDING).fill(1, numFrames);
    if (gain > 0 && ratio === 1) {
      samples.set(heard);
    } else if (gain > 0) {
      for (let i = 0; i < numFrames; i++) {
        samples[i] = sampleAt(heard, i * ratio);
      }
    }
    recorder.onBuffer?.({
      buffer: { getChannelData: () => samples },
      numFrames,
    });
  }

  const timer = setInterval(deliver, (1000 * bufferLength) / sampleRate);
  const stream = {
    recorder,
    stall: () => clearInterval(timer),
    fail() {
      stream.stall();
      recorder.onFailure?.({ message: 'Recorder error: ErrorInternal' });
    },
    zero() {
      gain = 0;
    },
    changeDevice() {
      ratio = isIos() ? 1 : STALE_RATIO;
    },
  };
  return stream;
}

export function closeStream() {
  room.stream?.stall();
  room.stream = null;
}

export class AudioRecorder {
  constructor() {
    room.recordersMade++;
  }

  onAudioReady(format, listener) {
    this.format = format;
    this.onBuffer = listener;
    return { status: 'success' };
  }

  clearOnAudioReady() {
    this.onBuffer = null;
  }

  onError(listener) {
    this.onFailure = listener;
  }

  clearOnError() {
    this.onFailure = null;
  }

  async start() {
    await onAnotherThread();
    if (room.isOpen) {
      return error('Recorder is already recording');
    }
    // iOS would put its own question.
    if (isIos() && room.permission === 'undetermined') {
      await permissions.requestRecordingPermissions();
    }
    restartEngine();
    this.isBroken ||= !isIos() && room.trouble === 'busy';
    if (
      room.permission !== 'granted' ||
      room.trouble ||
      this.isBroken ||
      !canRecord()
    ) {
      return error('Failed to start');
    }
    room.stream = openStream(this);
    return { status: 'success' };
  }

  async stop() {
    await onAnotherThread();
    if (room.stream?.recorder !== this) {
      return error('Recorder is not in recording state.');
    }
    closeStream();
    restartEngine();
    return { status: 'success', paths: [], size: 0, duration: 0 };
  }
}

const tellApp = state =>
  AppState.addEventListener.mock.calls.forEach(([, listener]) =>
    listener(state),
  );

export const permissions = {
  async checkRecordingPermissions() {
    if (room.permission === 'granted') {
      return 'Granted';
    }
    return isIos() && room.permission === 'denied' ? 'Denied' : 'Undetermined';
  },

  async requestRecordingPermissions() {
    room.timesAsked++;
    if (room.permission === 'undetermined') {
      tellApp(isIos() ? 'inactive' : 'background');
      room.permission = await room.answer;
      tellApp('active');
    }
    return room.permission === 'granted' ? 'Granted' : 'Denied';
  },

  getDevicesInfo: async () => ({
    availableInputs: room.trouble === 'missing' ? [] : [{ id: '1' }],
  }),
};
