import { AudioContext, AudioManager } from 'react-native-audio-api';
import { SAMPLE_RATE } from './synthesis/loop';
import { watchOutput } from './watchOutput';

/** @typedef {import('react-native-audio-api').AudioBuffer} Clip */
/** @typedef {{getClip: () => Clip, startSeconds: number}} Cue */
/** @typedef {ReturnType<typeof createAudio>} Audio */

/** Keeps a start or a fade ahead of the audio thread, which would cut into it. */
const LEAD_SECONDS = 0.005;
const FADE_SECONDS = 0.02;
/** A browser's resume() never settles when it does not allow sound. */
const WAKE_TIMEOUT_MS = 2000;
/** Longer than the fade and the output buffer together. */
const RELEASE_DELAY_MS = 200;

/** The device's sound output: the one file that touches react-native-audio-api. */
export function createAudio() {
  /** @type {AudioContext | undefined} */
  let context;
  let hasFocus = false;
  /** @type {Set<import('react-native-audio-api').GainNode>} Of the sounds that play or fade. */
  const faders = new Set();
  /** @type {(() => void) | undefined} */
  let fadeOut;
  /** @type {(() => void) | undefined} */
  let onInterrupted;
  /** @type {Promise<void> | undefined} */
  let waking;
  /** @type {ReturnType<typeof setTimeout> | undefined} */
  let releaseTimer;
  /** @type {Promise<void> | undefined} */
  let releasing;

  function open() {
    if (!context) {
      // This category sounds through the silent switch, which no API reports.
      AudioManager.setAudioSessionOptions({
        iosCategory: 'playback',
        iosMode: 'default',
      });
      // A phone plays buffers at the context's rate, whatever their own.
      context = new AudioContext({ sampleRate: SAMPLE_RATE });
    }
    return context;
  }

  function stop() {
    fadeOut?.();
    fadeOut = undefined;
  }

  /** A stopped clock freezes a fade, which would click when it ran on. */
  function emptyGraph() {
    stop();
    faders.forEach(fader => fader.disconnect());
    faders.clear();
  }

  /** A context that has failed stays failed, so the next sound gets a new one. */
  async function discardContext() {
    emptyGraph();
    const discarded = context;
    context = undefined;
    await discarded?.close().catch(() => {});
  }

  /** Android rejects while its stream starts, and after a route change has killed it. */
  async function resume(triesLeft = 2) {
    const output = open();
    /** @type {ReturnType<typeof setTimeout> | undefined} */
    let timer;
    const outcome = await new Promise(settle => {
      timer = setTimeout(settle, WAKE_TIMEOUT_MS, 'hung');
      output.resume().then(
        () => settle('resumed'),
        () => settle('refused'),
      );
    });
    clearTimeout(timer);
    if (context !== output) {
      throw new Error('The output was closed');
    }
    if (outcome !== 'resumed') {
      await discardContext();
      if (outcome === 'hung' || triesLeft === 1 || !hasFocus) {
        throw new Error('No sound');
      }
      await resume(triesLeft - 1);
    }
  }

  /** @param {Promise<void> | undefined} stopping */
  function endSessionAfter(stopping) {
    clearTimeout(releaseTimer);
    releasing = Promise.resolve(stopping)
      .then(() => AudioManager.setAudioSessionActivity(false))
      .catch(discardContext)
      .finally(() => {
        releasing = undefined;
      });
  }

  function sleep() {
    emptyGraph();
    endSessionAfter(context?.suspend());
  }

  return {
    stop,

    /** Closes the output now, without waiting for a release's fade. Clips outlive it. */
    close: () => endSessionAfter(discardContext()),

    /** Whether `play` would sound now, with no `wake` first. */
    isAwake: () => hasFocus && context?.state === 'running',

    /** Takes audio focus and starts the output. Rejects if nothing can sound. */
    async wake() {
      clearTimeout(releaseTimer);
      if (releasing) {
        await releasing;
      }
      if (context?.state !== 'running') {
        emptyGraph();
      }
      AudioManager.observeAudioInterruptions('gainTransient');
      hasFocus = true;
      waking ??= resume().finally(() => {
        waking = undefined;
      });
      await waking;
    },

    /** @param {Float32Array} samples */
    createClip(samples) {
      const output = open();
      const clip = output.createBuffer(1, samples.length, output.sampleRate);
      clip.getChannelData(0).set(samples);
      return clip;
    },

    /**
     * Plays clips in place of whatever was sounding.
     * @param {Cue[]} cues In order, and all of one length.
     * @param {number} level
     * @param {() => void} [onEnd] Called if the sound runs to its end.
     */
    play(cues, level, onEnd) {
      stop();
      const output = open();
      const fader = output.createGain();
      fader.gain.value = level;
      fader.connect(output.destination);
      faders.add(fader);
      /** @param {Cue} cue */
      const sourceFor = ({ getClip }) => {
        const source = output.createBufferSource();
        source.buffer = getClip();
        source.connect(fader);
        return source;
      };
      /** @type {ReturnType<typeof sourceFor>[]} */
      const sources = [];
      const stopWatching = watchOutput(output, () => onInterrupted?.());
      const fadeThisOut = () => {
        stopWatching();
        const from = output.currentTime + LEAD_SECONDS;
        fader.gain.setValueAtTime(level, from);
        fader.gain.linearRampToValueAtTime(0, from + FADE_SECONDS);
        sources.forEach(source => source.stop(from + FADE_SECONDS));
      };
      fadeOut = fadeThisOut;

      // Later notes are rendered while the opening ones already sound.
      const opening = cues
        .filter(cue => cue.startSeconds === cues[0].startSeconds)
        .map(sourceFor);
      const start = output.currentTime + LEAD_SECONDS;
      cues.forEach((cue, i) => {
        const source = opening[i] ?? sourceFor(cue);
        source.start(start + cue.startSeconds);
        sources.push(source);
      });

      const last = sources[sources.length - 1];
      last.onEnded = () => {
        last.onEnded = null;
        stopWatching();
        fader.disconnect();
        faders.delete(fader);
        if (fadeOut === fadeThisOut) {
          fadeOut = undefined;
          onEnd?.();
        }
      };
    },

    /** Stops the sound, then hands the speaker back to other apps. */
    release() {
      stop();
      // Not on the timer, which Android holds back in the background.
      hasFocus = false;
      AudioManager.observeAudioInterruptions(false);
      clearTimeout(releaseTimer);
      releaseTimer = setTimeout(sleep, RELEASE_DELAY_MS);
    },

    /**
     * Reports a call, another app's sound, an output that stops mid-sound,
     * or (on iOS) unplugged headphones.
     * @param {() => void} listener
     */
    onInterruption(listener) {
      onInterrupted = listener;
      AudioManager.addSystemEventListener('interruption', ({ type }) => {
        if (type === 'began') {
          hasFocus = false;
          listener();
        }
      });
      AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
        if (reason === 'OldDeviceUnavailable') {
          listener();
        }
      });
    },
  };
}
