import { PitchDetector } from 'pitchy';
import { readFileSync } from 'node:fs';
import { partialAt } from '../testing/acoustics.mjs';
import {
  identify,
  identifyInKey,
  keyLengthIn,
  patternsHeard,
} from '../testing/identify.mjs';

export const ITEMS = JSON.parse(
  readFileSync('src/redux/catalogue/items.json', 'utf8'),
);

/**
 * Runs in the page before the app: records all that reaches the speaker, and
 * when each note starts and ends. It knows nothing of the app's state.
 */
export function installMicrophone() {
  const recorder = `registerProcessor('recorder', class extends AudioWorkletProcessor {
    process([[samples]]) {
      this.port.postMessage([currentFrame, samples ?? []]);
      return true;
    }
  })`;
  const chunks = [];
  const microphone = { noteStarts: [], endsByStart: {}, context: null };
  window.microphone = microphone;
  let input;

  const { connect } = window.AudioNode.prototype;
  window.AudioNode.prototype.connect = function (target) {
    if (target === microphone.context?.destination) {
      connect.call(this, input);
    }
    return connect.call(this, target);
  };

  const { start } = window.AudioBufferSourceNode.prototype;
  window.AudioBufferSourceNode.prototype.start = function (when, ...rest) {
    microphone.noteStarts.push(when);
    // The longest, since a click may start with a note.
    microphone.endsByStart[when] = Math.max(
      microphone.endsByStart[when] ?? 0,
      when + this.buffer.duration,
    );
    start.call(this, when, ...rest);
  };

  window.AudioContext = class extends window.AudioContext {
    constructor(options) {
      super(options);
      // The app captures at this rate, as `microphone.mjs` sings, and plays at another.
      if (this.sampleRate === 48000) {
        return;
      }
      microphone.context = this;
      input = this.createGain();
      const blob = new Blob([recorder], { type: 'text/javascript' });
      this.audioWorklet.addModule(URL.createObjectURL(blob)).then(() => {
        const node = new window.AudioWorkletNode(this, 'recorder', {
          numberOfOutputs: 0,
        });
        node.port.onmessage = ({ data }) => chunks.push(data);
        input.connect(node);
      });
    }
  };

  microphone.erase = () => {
    chunks.length = 0;
    Object.assign(microphone, { noteStarts: [], endsByStart: {} });
  };

  /** The output between two audio-clock times, once it has been played. */
  microphone.record = async (from, to) => {
    const { context } = microphone;
    const [first, last] = [from, to].map(time =>
      Math.round(time * context.sampleRate),
    );
    while (!(chunks.at(-1)?.[0] >= last) && context.state === 'running') {
      await new Promise(resolve => setTimeout(resolve, 20));
    }
    const out = new Array(last - first).fill(0);
    for (const [frame, samples] of chunks) {
      if (frame + samples.length > first && frame < last) {
        samples.forEach((sample, i) => {
          if (frame + i >= first && frame + i < last) {
            out[frame + i - first] = sample;
          }
        });
      }
    }
    return out;
  };
}

export const record = (page, from, to) =>
  page.evaluate(times => window.microphone.record(...times), [from, to]);

export const forgetNotes = page =>
  page.evaluate(() => window.microphone.noteStarts.splice(0));

/** Frees all that was recorded. */
export const eraseRecording = page =>
  page.evaluate(() => window.microphone.erase());

export const audioTime = page =>
  page.evaluate(() => window.microphone.context.currentTime);

/** The pitches of the single notes that start at these times, as MIDI numbers. */
async function pitchesAt(page, starts) {
  const pitches = [];
  for (const start of starts) {
    const samples = await record(page, start + 0.15, start + 0.25);
    const detector = PitchDetector.forNumberArray(samples.length);
    const [hz] = detector.findPitch(samples, 44100);
    pitches.push(69 + 12 * Math.log2(hz / 440));
  }
  return pitches;
}

/** Waits for the next melodic pair of notes, and gives their pitches. */
export async function hearPair(page) {
  await page.waitForFunction(() => window.microphone.noteStarts.length >= 2);
  const starts = await page.evaluate(() =>
    window.microphone.noteStarts.splice(0).slice(-2),
  );
  return pitchesAt(page, starts);
}

/** The pitches of the last few notes that were played, one at a time. */
export async function recallNotes(page, count) {
  const starts = await page.evaluate(() => window.microphone.noteStarts);
  return (await pitchesAt(page, starts.slice(-count))).map(Math.round);
}

export const nameInterval = pitches =>
  identify(
    pitches.map(pitch => [Math.round(pitch)]),
    ITEMS,
  ).name;

/** A note's partials up to the eighth, in semitones above it. The organ has no seventh. */
const OVERTONES = [12, 19, 24, 28, 31, 36];
const MIDIS = Array.from({ length: 50 }, (_, i) => 36 + i);

/** A note that lies on a lower one's overtone cannot be told from that overtone. */
const unmasked = pitches =>
  pitches.filter(
    pitch => !OVERTONES.some(step => pitches.includes(pitch - step)),
  );

/** The notes in a quarter of a second of steady sound, low to high. */
export function notesIn(samples) {
  const levels = MIDIS.map(
    midi => partialAt(samples, 440 * 2 ** ((midi - 69) / 12), 0).level,
  );
  const floor = Math.max(...levels) / 10;
  return unmasked(
    MIDIS.filter(
      (_, i) =>
        levels[i] > Math.max(floor, levels[i - 1] ?? 0, levels[i + 1] ?? 0),
    ),
  );
}

/** The settings that are surest and quickest to listen to. */
export const EASY_LISTENING = {
  settings: JSON.stringify({
    version: 1,
    timbre: 'organ',
    tempoBpm: 160,
    volume: 0.8,
    dailyGoal: 20,
    range: 'mid',
  }),
};

/** What `notesIn` needs. It barely hears the edges, which may lie outside a short note. */
const WINDOW_SECONDS = 0.26;
const ATTACK_SECONDS = 0.05;

/** The notes of an onset, heard past their attack, or in their middle if they are short. */
async function hearOnset(page, { start, end }) {
  const spare = end - start - WINDOW_SECONDS;
  const from = start + Math.min(ATTACK_SECONDS, spare / 2);
  return notesIn(await record(page, from, from + WINDOW_SECONDS));
}

/** Waits for the next sound, and gives each of its onsets with its number of notes. */
async function nextOnsets(page) {
  await page.waitForFunction(() => window.microphone.noteStarts.length > 0);
  return page.evaluate(() => {
    const { noteStarts, endsByStart } = window.microphone;
    const starts = noteStarts.splice(0);
    return [...new Set(starts)].map(start => ({
      voices: starts.filter(each => each === start).length,
      start,
      end: endsByStart[start],
    }));
  });
}

/** The sounds that have a button, whether or not it is open yet. */
async function choicesShown(page) {
  const names = await page
    .locator('[role=button]:visible')
    .evaluateAll(buttons => buttons.map(each => each.ariaLabel));
  return ITEMS.filter(item => names.includes(item.spoken));
}

/** Listens to the whole of the next prompt and its key, and gives the answer to each of its parts. */
export async function hearAnswers(page) {
  const onsets = await nextOnsets(page);
  const keyEnd = keyLengthIn(onsets) - 1;
  const steps = [];
  for (const onset of onsets.slice(Math.max(0, keyEnd))) {
    steps.push(await hearOnset(page, onset));
  }
  const choices = await choicesShown(page);
  const heard =
    keyEnd < 0
      ? [identify(steps, choices, OVERTONES)]
      : identifyInKey(steps.slice(1), steps[0][0], choices, OVERTONES);
  if (heard.includes(undefined)) {
    throw new Error(`No answer sounds like ${JSON.stringify(steps)}`);
  }
  // A line of chords starts on a given tonic.
  return heard.slice(heard[0].track === 'numeral' ? 1 : 0);
}

/** Longer than a click, and shorter than any note. */
const CLICK_SECONDS = 0.1;

/** Listens to the whole of the next rhythm, and gives the ms at which its lone clicks and its notes start. */
export async function hearRhythm(page) {
  const onsets = await nextOnsets(page);
  const rhythm = { clicks: [], notes: [] };
  for (const { start, end } of onsets) {
    if (end - start < CLICK_SECONDS) {
      rhythm.clicks.push(1000 * start);
    } else {
      // Past its click, where only a note can be heard.
      const samples = await record(page, start + 0.06, start + 0.12);
      if (samples.some(sample => Math.abs(sample) > 0.01)) {
        rhythm.notes.push(1000 * start);
      }
    }
  }
  return rhythm;
}

/** Listens to the next rhythm, and gives its patterns. */
export async function hearPatterns(page) {
  const rhythm = await hearRhythm(page);
  const answers = patternsHeard(rhythm, await choicesShown(page));
  if (answers.length !== 1) {
    throw new Error(
      `${answers.length} answers sound like ${JSON.stringify(rhythm)}`,
    );
  }
  return answers[0];
}
