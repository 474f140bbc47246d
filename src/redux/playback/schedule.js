/** @typedef {import('react-native-audio-api').AudioBuffer} Clip */
/** @typedef {{getClip: () => Clip, startSeconds: number, seconds: number, gain: number}} Cue */

/** Keeps a start or a fade ahead of the audio thread, which would cut into it. */
const LEAD_SECONDS = 0.005;
const FADE_SECONDS = 0.02;

/** @param {Cue} cue */
const endOf = ({ startSeconds, seconds }) => startSeconds + seconds;

/**
 * One sound's part of the audio graph: a source for each note, a gain for each
 * level among them, and a fader for the whole.
 * @param {import('react-native-audio-api').AudioContext} output
 * @param {number} volume
 */
export function createSound(output, volume) {
  /** @type {(level: number, target: import('react-native-audio-api').AudioNode) => import('react-native-audio-api').GainNode} */
  const gainInto = (level, target) => {
    const node = output.createGain();
    node.gain.value = level;
    node.connect(target);
    return node;
  };
  const fader = gainInto(volume, output.destination);
  const gains = new Map([[1, fader]]);
  /** @type {ReturnType<typeof sourceFor>[]} */
  const sources = [];
  /** @type {import('react-native-audio-api').GainNode | undefined} */
  let silencer;

  /** @param {Cue} cue */
  function sourceFor({ getClip, gain }) {
    const target = gains.get(gain) ?? gainInto(gain, fader);
    gains.set(gain, target);
    const source = output.createBufferSource();
    source.buffer = getClip();
    source.connect(target);
    return source;
  }

  return {
    /**
     * Later notes are rendered while the opening ones already sound, the
     * soonest due first, and each is started before the next is rendered.
     * @param {Cue[]} cues In order of their starts.
     * @param {() => void} onSilent Called once all have ended or faded.
     */
    start(cues, onSilent) {
      const opening = cues
        .filter(cue => cue.startSeconds === cues[0].startSeconds)
        .map(sourceFor);
      const start = output.currentTime + LEAD_SECONDS;
      cues.forEach((cue, i) => {
        const source = opening[i] ?? sourceFor(cue);
        source.start(start + cue.startSeconds);
        sources.push(source);
      });

      const ends = cues.map(endOf);
      const last = sources[ends.lastIndexOf(Math.max(...ends))];
      last.onEnded = onSilent;
    },

    fadeOut() {
      const from = output.currentTime + LEAD_SECONDS;
      fader.gain.setValueAtTime(volume, from);
      fader.gain.linearRampToValueAtTime(0, from + FADE_SECONDS);
      sources.forEach(source => source.stop(from + FADE_SECONDS));
    },

    /** A phone frees a source only once it has run to its end, so this one runs on unheard. */
    mute() {
      if (!silencer && output.state !== 'closed') {
        silencer = gainInto(0, output.destination);
        fader.disconnect();
        fader.connect(silencer);
      }
    },

    /** For a sound that has ended, or whose output is closing. Each source holds a copy of its samples. */
    disconnect() {
      gains.forEach(node => node.disconnect());
      silencer?.disconnect();
      for (const source of sources) {
        source.buffer = null;
        source.onEnded = null;
      }
    },
  };
}
