import { Platform } from 'react-native';
import { midiOf } from './acoustics.mjs';
import { keyLengthIn } from './identify.mjs';

/** It is too short to be a note. */
const isClick = ({ samples }) => samples.length < 2000;

const pitchesFound = new WeakMap();

function pitchOf(samples, sampleRate) {
  if (!pitchesFound.has(samples)) {
    pitchesFound.set(samples, midiOf(samples, sampleRate));
  }
  return pitchesFound.get(samples);
}

/** What `fakeAudioApi.js` plays into, and the system's hold on it. */
export const speaker = {
  reset() {
    Object.assign(speaker, {
      /** What `resume()` does: 'works', 'rejects', 'hangs', or a delay in ms. */
      resume: 'works',
      /** How long after `resume()` the state still reads 'suspended', as on Android. */
      startingMs: 0,
      /** How long each note takes to render, while the clock runs on. */
      renderMs: 0,
      /** One entry for each gain node that reached the output. */
      sounds: [],
      /** 'render' for each note made and 'start' for each one scheduled, in order. */
      events: [],
      contexts: [],
      /** The sources whose `onEnded` is set, which the library keeps from being collected. */
      heardSources: new Set(),
      listeners: [],
      hasFocus: false,
      sessionOptions: null,
      isSessionActive: false,
      /** How often iOS has stopped the engine, and any recorder with it. */
      interruptions: 0,
    });
  },

  /** The latest sound's pitches and direction, told from its samples. */
  lastHeard() {
    const { context } = speaker.sounds.at(-1);
    const sources = speaker.sounds
      .at(-1)
      .sources.filter(source => !isClick(source));
    const pitches = sources.map(source =>
      pitchOf(source.samples, context.sampleRate),
    );
    const [first, second] = sources;
    const rises = pitches[1] > pitches[0];
    const melodic = rises ? 'ascending' : 'descending';
    return {
      pitches,
      mode: first?.startsAt === second?.startsAt ? 'harmonic' : melodic,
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

  /** The latest sound, parted at the pause after a key, and the seconds from its start to `steps`. */
  lastPhrases() {
    const { sources } = speaker.sounds.at(-1);
    const all = speaker.lastSteps();
    const onsets = [...new Set(sources.map(source => source.startsAt))];
    const endOf = onset => sources.find(each => each.startsAt === onset).endsAt;
    const split = keyLengthIn(
      onsets.map((start, i) => ({
        voices: all[i].length,
        start,
        end: endOf(start),
      })),
    );
    return {
      key: all.slice(0, split),
      steps: all.slice(split),
      leadSeconds: onsets[split] - onsets[0],
    };
  },

  /** When the latest sound's clicks and notes start, in ms from its first. */
  lastRhythm() {
    const { sources } = speaker.sounds.at(-1);
    const startsOf = isWanted =>
      sources
        .filter(isWanted)
        .map(({ startsAt }) => 1000 * (startsAt - sources[0].startsAt));
    return {
      clicks: startsOf(isClick),
      notes: startsOf(source => !isClick(source)),
    };
  },

  /** How many sounds are playing or still due. */
  sounding: () =>
    speaker.sounds.filter(
      ({ context, isHeard, sources }) =>
        isHeard &&
        context.isDriven &&
        sources.some(source => source.endsAt > context.currentTime),
    ).length,

  /** All that the speaker has been given, mixed from the first sound on. */
  mix(seconds) {
    const [{ context, sources }] = speaker.sounds;
    const rate = context.sampleRate;
    const origin = sources[0].startsAt;
    const out = new Float32Array(Math.round(seconds * rate));
    for (const fader of speaker.sounds) {
      for (const { samples, startsAt, endsAt, level } of fader.sources) {
        const offset = Math.round((startsAt - origin) * rate);
        const length = Math.min(
          Math.round((endsAt - startsAt) * rate),
          out.length - offset,
        );
        for (let i = 0; i < length; i++) {
          out[offset + i] +=
            samples[i] * level * fader.gain.at(startsAt + i / rate);
        }
      }
    }
    return out;
  },

  /** Android reopens a stream that is playing, and leaves an idle one dead. */
  changeRoute() {
    for (const context of speaker.contexts) {
      context.isBroken ||= !context.isDriven;
    }
  },

  emit(name, event) {
    // Android leaves stopping the sound to the app.
    if (
      Platform.OS === 'ios' &&
      name === 'interruption' &&
      event.type === 'began'
    ) {
      speaker.contexts.forEach(context => context.halt());
      speaker.interruptions++;
    }
    if (name !== 'interruption' || speaker.hasFocus) {
      speaker.listeners
        .filter(listener => listener.name === name)
        .forEach(listener => listener.callback(event));
    }
  },
};
