import { watchInput } from './watchInput';

const [ZERO, ROOM, VOICE] = [0, 0.0003, 0.2];

let watch, onSilent;

beforeEach(() => {
  onSilent = jest.fn(() => watch.stop());
  watch = watchInput(onSilent);
  watch.start();
});

function hear(level, ms) {
  for (let heard = 32; heard <= ms; heard += 32) {
    jest.advanceTimersByTime(32);
    watch.hear(new Float32Array(1536).fill(level));
  }
}

test('a slow start has 3 s', () => {
  jest.advanceTimersByTime(2900);
  expect(onSilent).not.toHaveBeenCalled();
  jest.advanceTimersByTime(100);
  expect(onSilent).toHaveBeenCalledTimes(1);
});

test('a busy thread is no stall', () => {
  hear(ROOM, 500);
  jest.setSystemTime(Date.now() + 5000);
  jest.advanceTimersByTime(100);
  hear(ROOM, 500);
  expect(onSilent).not.toHaveBeenCalled();
});

test.each([
  ['from the start', [ZERO, 300], [VOICE, 2000], [ZERO, 3000]],
  ['around a soft voice', [ZERO, 300], [ROOM, 5000], [ZERO, 3000]],
  ['after a first sound', [VOICE, 2000], [ROOM, 200], [ZERO, 3000]],
  ['for a moment', [ROOM, 1000], [ZERO, 200], [ROOM, 100], [ZERO, 200]],
])('zeros %s are no fault', (_, ...parts) => {
  parts.forEach(part => hear(...part));
  expect(onSilent).not.toHaveBeenCalled();
});

test('zeros in mid-note are one, though the stream opened with a few', () => {
  hear(ZERO, 150);
  hear(ROOM, 500);
  hear(VOICE, 500);
  hear(ZERO, 256);
  expect(onSilent).toHaveBeenCalledTimes(1);
});

test('a restarted stream may open with zeros, but not keep to them', () => {
  hear(ROOM, 500);
  watch.start();
  hear(ZERO, 600);
  expect(onSilent).not.toHaveBeenCalled();
  hear(ZERO, 128);
  expect(onSilent).toHaveBeenCalledTimes(1);
});
