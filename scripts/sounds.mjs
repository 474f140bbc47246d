/** Writes a short WAV of each instrument into `sounds/`, to be listened to. */
import { mkdirSync, writeFileSync } from 'node:fs';
import { runnerImport } from 'vite';
import wavefile from 'wavefile';

const source = async file =>
  (await runnerImport(`./src/redux/playback/${file}.js`)).module;
const { TIMBRES, renderNote } = await source('synthesis/renderNote');
const { SAMPLE_RATE, toSamples } = await source('synthesis/loop');
const { onsetsOf, restOf, secondsOf, stepOf } = await source('steps');

/** Single notes from low to high, a scale, an octave, a wide chord and a cadence. */
const STEPS = [
  [43, 48, 60, 72, 84].map(midi => stepOf([midi], 1.5)),
  [60, 62, 64, 65, 67, 69, 71, 72].map(midi => stepOf([midi], 0.375)),
  [stepOf([55, 67], 1.5), stepOf([48, 52, 55, 58, 62, 69], 1.5)],
  [
    [48, 64, 67, 72],
    [53, 65, 69, 72],
    [55, 62, 67, 71],
    [48, 64, 67, 72],
  ].map(chord => stepOf(chord, 1.2)),
].flatMap(phrase => [...phrase, restOf(0.5)]);

function mixdown(timbre) {
  const out = new Float32Array(toSamples(secondsOf(STEPS)));
  const onsets = onsetsOf(STEPS).map(toSamples);
  STEPS.forEach(({ pitches, seconds, gain }, step) => {
    for (const midi of pitches) {
      renderNote(timbre, midi, seconds).forEach((sample, i) => {
        out[onsets[step] + i] += gain * sample;
      });
    }
  });
  return out;
}

mkdirSync('sounds', { recursive: true });
for (const timbre of TIMBRES) {
  const wav = new wavefile.WaveFile();
  wav.fromScratch(1, SAMPLE_RATE, '32f', mixdown(timbre));
  wav.toBitDepth('16');
  writeFileSync(`sounds/${timbre}.wav`, wav.toBuffer());
  console.log(`sounds/${timbre}.wav`);
}
