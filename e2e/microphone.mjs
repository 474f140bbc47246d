import { Buffer } from 'node:buffer';

/**
 * Runs in the page before the app: getUserMedia gives a real stream, of a quiet
 * room and whatever `singInto` plays. All that follows it is the app's own.
 */
export function installSinger() {
  const RATE = 48000;
  const { AudioContext, AudioScheduledSourceNode, navigator } = window;
  const tracks = [];
  let room;

  function play(samples, loop = false) {
    const { context } = room;
    const source = context.createBufferSource();
    source.buffer = context.createBuffer(1, samples.length, RATE);
    source.buffer.copyToChannel(samples, 0);
    source.loop = loop;
    source.connect(room);
    source.onended = () => source.disconnect();
    // Meters take each call of a buffer source's own `start` for a note of the app's.
    AudioScheduledSourceNode.prototype.start.call(source);
    return performance.now();
  }

  navigator.mediaDevices.getUserMedia = async () => {
    window.singer.timesAsked++;
    if (window.singer.refuses) {
      throw new window.DOMException('Permission denied', 'NotAllowedError');
    }
    if (!room) {
      room = new AudioContext({
        sampleRate: RATE,
      }).createMediaStreamDestination();
      const noise = () => 0.0006 * (Math.random() - 0.5);
      play(Float32Array.from({ length: RATE }, noise), true);
    }
    await room.context.resume();
    const stream = room.stream.clone();
    tracks.push(...stream.getTracks());
    return stream;
  };

  const query = navigator.permissions.query.bind(navigator.permissions);
  navigator.permissions.query = async asked =>
    asked.name === 'microphone'
      ? { state: room ? 'granted' : 'prompt' }
      : query(asked);

  window.singer = {
    timesAsked: 0,
    refuses: false,
    mute: () => tracks.at(-1).dispatchEvent(new window.Event('mute')),
    isCapturing: () => tracks.some(track => track.readyState === 'live'),
    sing(base64) {
      const text = window.atob(base64);
      const bytes = new Uint8Array(text.length);
      for (let i = 0; i < text.length; i++) {
        bytes[i] = text.charCodeAt(i);
      }
      return play(new Float32Array(bytes.buffer));
    },
  };
}

/** Starts 48 kHz samples now, once the app has asked, and gives the page's `performance.now()` at their start. */
export const singInto = (page, samples) =>
  page.evaluate(
    base64 => window.singer.sing(base64),
    Buffer.from(Float32Array.from(samples).buffer).toString('base64'),
  );

export const isCapturing = page =>
  page.evaluate(() => window.singer.isCapturing());

export const timesAsked = page => page.evaluate(() => window.singer.timesAsked);

export const setRefusing = (page, refuses) =>
  page.evaluate(value => (window.singer.refuses = value), refuses);

/** As when the system takes the microphone from the page. */
export const muteMicrophone = page => page.evaluate(() => window.singer.mute());
