/** Synthesized singers and other sounds that reach a microphone: seeded, mono, at 48 kHz. */

const { PI, cos, exp, floor, max, min, round, sin } = Math;

export const RATE = 48000;

/** Pitch and loudness change once in this many samples. */
const TICK = 48;
const TABLE = 1024;
const FADE_SECONDS = 0.02;
const GLIDE_SECONDS = 0.06;

/** Formants, in Hz. */
const VOWELS = {
  ah: [750, 1200, 2600],
  oo: [330, 850, 2400],
  ee: [300, 2200, 3000],
};

const NATURAL = {
  /** The semitones from which each note is approached, from below. */
  scoop: 0.4,
  scoopSeconds: 0.08,
  /** Cents either way, at 5.5 Hz. */
  vibrato: 12,
  /** The seconds at the end of each note that a consonant or a breath takes. */
  gap: 0.07,
  /** Glides from note to note, with no gap. */
  legato: false,
  /** The RMS of air in the voice and its gaps, over the voice's own. */
  breath: 0.03,
  /** How sharp the singer is throughout. */
  cents: 0,
  /** The most cents by which each note is off, besides. */
  scatter: 8,
  octave: 0,
  vowel: 'ah',
  /** The RMS of the voice, and of the room's noise. */
  level: 0.1,
  noise: 0.0005,
  seed: 1,
};

export const SINGERS = {
  plain: {},
  scooping: { scoop: 2, scoopSeconds: 0.14 },
  vibrato: { vibrato: 50, legato: true },
  breathy: { breath: 0.35, gap: 0.14, level: 0.04, vowel: 'oo' },
  flat: { cents: -30 },
  man: { octave: -1 },
  child: { octave: 1, vowel: 'ee', scatter: 15 },
  noisy: { noise: 0.025 },
};

/** From −1 to 1. */
function seeded(seed) {
  let state = ((seed * 7919 + 104729) % 2147483646) + 1;
  const next = () => {
    state = (state * 48271) % 2147483647;
    return state / 1073741823.5 - 1;
  };
  next();
  return next;
}

const hzOf = midi => 440 * 2 ** ((midi - 69) / 12);
const midiOf = hz => 69 + 12 * Math.log2(hz / 440);
const ramp = (seconds, length) => max(0, min(1, seconds / length));

/** One period with these harmonics, at an RMS of 1. */
function periodOf(amplitudes) {
  const rms = Math.hypot(...amplitudes) / Math.SQRT2;
  const period = new Float32Array(TABLE);
  amplitudes.forEach((amplitude, k) => {
    for (let i = 0; i < TABLE; i++) {
      period[i] += (amplitude / rms) * sin((2 * PI * (k + 1) * i) / TABLE + k);
    }
  });
  return period;
}

function vowelAt(midi, vowel) {
  const hz = hzOf(midi);
  const gainAt = at =>
    VOWELS[vowel].reduce(
      (gain, formant, i) =>
        gain + 3 / (i + 1) / (1 + ((at - formant) / 120) ** 2),
      1,
    );
  return periodOf(
    Array.from(
      { length: max(1, min(20, floor(3500 / hz))) },
      (_, k) => gainAt((k + 1) * hz) / (k + 1) ** 1.4,
    ),
  );
}

/** Sounds `period`, at the `{midi, level}` that `at(seconds)` gives. `wave` carries its phase on. */
function tone(seconds, period, at, wave = { phase: 0 }) {
  const samples = new Float32Array(round(seconds * RATE));
  let { phase } = wave;
  for (let from = 0; from < samples.length; from += TICK) {
    const { midi, level } = at(from / RATE);
    const stride = (hzOf(midi) * TABLE) / RATE;
    for (let i = from, to = min(from + TICK, samples.length); i < to; i++) {
      samples[i] = level * period[floor(phase)];
      phase += stride;
      phase -= phase >= TABLE ? TABLE : 0;
    }
  }
  wave.phase = phase;
  return samples;
}

/** Adds noise of this RMS, which is stronger in the bass, as a room's is. */
function addNoise(samples, rms, random) {
  let low = 0;
  for (let i = 0; rms > 0 && i < samples.length; i++) {
    const white = random();
    low = 0.9 * low + 0.436 * white;
    samples[i] += rms * (low + white) * 1.022;
  }
  return samples;
}

export const silence = seconds => new Float32Array(round(seconds * RATE));

/** Sounds one after another. */
export function joined(...sounds) {
  const all = new Float32Array(
    sounds.reduce((total, { length }) => total + length, 0),
  );
  let at = 0;
  for (const sound of sounds) {
    all.set(sound, at);
    at += sound.length;
  }
  return all;
}

/** Sounds at once, for as long as the longest. */
export function mixed(...sounds) {
  const all = new Float32Array(max(...sounds.map(({ length }) => length)));
  for (const sound of sounds) {
    for (let i = 0; i < sound.length; i++) {
      all[i] += sound[i];
    }
  }
  return all;
}

/**
 * @param notes Each is `{midi, seconds}`, and lasts just so long. A null `midi` is a rest.
 * @param options Any of `NATURAL`'s.
 */
export function sung(notes, options = {}) {
  const voice = { ...NATURAL, ...options };
  const random = seeded(voice.seed);
  const wave = { phase: 0 };
  const pitches = notes.map(({ midi }) =>
    midi === null
      ? null
      : midi +
        12 * voice.octave +
        (voice.cents + voice.scatter * random()) / 100,
  );
  let began = random();

  function sing({ seconds }, i) {
    const [previous, pitch, next] = [i - 1, i, i + 1].map(
      place => pitches[place] ?? null,
    );
    const start = began;
    began += seconds;
    if (pitch === null) {
      return silence(seconds);
    }
    const glidesIn = voice.legato && previous !== null;
    const glidesOut = voice.legato && next !== null;
    const end = seconds - (next === null ? 0 : min(voice.gap, seconds / 3));
    const [from, approach] = glidesIn
      ? [previous - pitch, GLIDE_SECONDS]
      : [-voice.scoop, voice.scoopSeconds];
    const at = time => ({
      midi:
        pitch +
        (from * (1 + cos(PI * ramp(time, approach)))) / 2 +
        (voice.vibrato / 100) * sin(2 * PI * 5.5 * (start + time)) +
        0.04 * sin(2 * PI * 1.3 * (start + time)),
      level:
        voice.level *
        (glidesIn ? 1 : ramp(time, FADE_SECONDS)) *
        (glidesOut ? 1 : ramp(end - time, FADE_SECONDS)),
    });
    const samples = tone(seconds, vowelAt(pitch, voice.vowel), at, wave);
    return addNoise(samples, voice.breath * voice.level, random);
  }

  return addNoise(joined(...notes.map(sing)), voice.noise, random);
}

/** A fan, or traffic. */
export const noise = (seconds, { level = 0.03, seed = 1 } = {}) =>
  addNoise(silence(seconds), level, seeded(seed));

const BUZZ = periodOf([1, 0.5, 0.3, 0.15]);

/** Mains or a fridge. Mains is heard at twice its 50 or 60 Hz. */
export const hum = (seconds, { hz = 120, level = 0.01, seed = 1 } = {}) =>
  addNoise(
    tone(seconds, BUZZ, () => ({ midi: midiOf(hz), level })),
    level / 10,
    seeded(seed),
  );

/** Short syllables that each rise or fall, around the pitch `midi`. */
export function speech(seconds, { midi = 52, level = 0.08, seed = 1 } = {}) {
  const random = seeded(seed);
  const periods = Object.keys(VOWELS).map(vowel => vowelAt(midi, vowel));
  const parts = [];
  for (let spoken = 0; spoken < seconds;) {
    const length = 0.18 + 0.09 * random();
    const pause = random() > 0.7 ? 0.3 : 0.06 + 0.04 * random();
    const [centre, slide, arch] = [3, 4, 1.5].map(most => most * random());
    const at = time => ({
      midi:
        midi +
        centre +
        slide * (time / length - 0.5) +
        arch * sin((PI * time) / length),
      level: level * ramp(min(time, length - time), FADE_SECONDS) * exp(-time),
    });
    parts.push(
      tone(length, periods[floor(1.5 * (random() + 1))], at),
      addNoise(silence(pause), level / 10, random),
    );
    spoken += length + pause;
  }
  return joined(...parts).slice(0, round(seconds * RATE));
}

/** A wail, or a voice that slides up and down in the hope of passing through the answer. */
export function siren(
  seconds,
  { low = 57, high = 72, period = 3, level = 0.1, seed = 1 } = {},
) {
  const start = PI * seeded(seed)();
  return tone(seconds, BUZZ, time => ({
    midi:
      low + ((high - low) * (1 - cos(start + (2 * PI * time) / period))) / 2,
    level,
  }));
}
