import { BUFFER_FRAMES, CAPTURE_RATE } from './capture';

/** @typedef {import('./capture').Fault} Fault */

/** Each of these is made for speech, and bends or cuts a held note. */
const UNPROCESSED = {
  echoCancellation: false,
  noiseSuppression: false,
  autoGainControl: false,
};

/** @type {Record<string, Fault>} By the name of getUserMedia's error. */
const FAULTS = {
  NotAllowedError: 'refused',
  SecurityError: 'refused',
  NotFoundError: 'missing',
  NotReadableError: 'busy',
  AbortError: 'busy',
};

/** As text, since a file of its own would be fetched on first use, perhaps offline. */
const WORKLET = `registerProcessor('capture', class extends AudioWorkletProcessor {
  buffer = new Float32Array(${BUFFER_FRAMES});
  filled = 0;
  process([[samples = []]]) {
    for (const sample of samples) {
      this.buffer[this.filled++] = sample;
      if (this.filled === this.buffer.length) {
        this.port.postMessage(this.buffer);
        this.filled = 0;
      }
    }
    return true;
  }
})`;

/** @returns {Promise<MediaStream | Fault>} */
async function openStream() {
  if (!window.isSecureContext) {
    return 'insecure';
  }
  try {
    return await navigator.mediaDevices.getUserMedia({ audio: UNPROCESSED });
  } catch (error) {
    return FAULTS[/** @type {Error} */ (error).name] ?? 'failed';
  }
}

/** @param {MediaStream} stream */
const stopTracks = stream => stream.getTracks().forEach(track => track.stop());

async function isAllowed() {
  try {
    const { state } = await navigator.permissions.query({ name: 'microphone' });
    return state === 'granted';
  } catch {
    return false;
  }
}

/** @type {import('./capture').Input['ask']} */
async function ask() {
  const stream = await openStream();
  if (typeof stream === 'string') {
    return stream;
  }
  stopTracks(stream);
  return 'allowed';
}

/**
 * The worklet has no output, so nothing sounds.
 * @param {AudioContext} context
 * @param {MediaStreamAudioSourceNode} source
 * @param {(samples: Float32Array) => void} onSamples
 */
async function connectWorklet(context, source, onSamples) {
  const url = URL.createObjectURL(
    new Blob([WORKLET], { type: 'text/javascript' }),
  );
  await context.audioWorklet
    .addModule(url)
    .finally(() => URL.revokeObjectURL(url));
  const worklet = new window.AudioWorkletNode(context, 'capture', {
    numberOfOutputs: 0,
    channelCount: 1,
    channelCountMode: 'explicit',
  });
  worklet.port.onmessage = ({ data }) => onSamples(data);
  source.connect(worklet);
  return worklet;
}

/** @type {import('./capture').Input['capture']} */
function capture({ onSamples, onFault }) {
  let isStopped = false;
  /** @type {(() => void)[]} */
  const undo = [];

  function stop() {
    isStopped = true;
    undo.splice(0).forEach(step => step());
  }

  async function start() {
    const stream = await openStream();
    if (typeof stream === 'string') {
      return stream;
    }
    undo.push(() => stopTracks(stream));
    if (isStopped) {
      return undefined;
    }
    const [track] = stream.getAudioTracks();
    track.onmute = () => onFault('silent');
    track.onended = async () =>
      onFault((await isAllowed()) ? 'missing' : 'refused');

    const context = new window.AudioContext({ sampleRate: CAPTURE_RATE });
    undo.push(() => context.close());
    const source = context.createMediaStreamSource(stream);
    undo.push(() => source.disconnect());
    const worklet = await connectWorklet(context, source, onSamples);
    undo.push(() => worklet.port.close());
    return undefined;
  }

  return {
    stop,
    start: () =>
      start()
        .catch(() => /** @type {const} */ ('failed'))
        .finally(() => isStopped && stop()),
  };
}

/**
 * A browser's microphone. The audio library has no recorder there, and there is no session to share.
 * @returns {import('./capture').Input}
 */
export const createInput = () => ({ isAllowed, ask, capture });
