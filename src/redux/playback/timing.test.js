import { speaker } from '../../../testing/fakeAudioApi';
import { createAudio } from './audio';
import { createPlayer } from './player';
import { stepOf } from './steps';

const VOICE = { timbre: 'organ', volume: 1 };
const FASTEST_BEAT = 60 / 160;
const wait = ms => jest.advanceTimersByTimeAsync(ms);
const rendered = () => speaker.events.filter(name => name === 'render').length;

/** No note comes twice, so none is cached. */
const lineOf = (length, voices) =>
  Array.from({ length }, (_, step) =>
    stepOf(
      Array.from({ length: voices }, (__, voice) => 36 + step + 10 * voice),
      FASTEST_BEAT,
    ),
  );

let player;
beforeEach(() => {
  player = createPlayer(createAudio());
});

test.each([
  ['melody', 1, 370],
  ['line of chords', 4, 92],
])(
  'no note of a %s is late while a step renders in less than a beat',
  async (_name, voices, renderMs) => {
    speaker.renderMs = renderMs;
    await player.play(lineOf(8, voices), VOICE);
    const { sources } = speaker.sounds[0];
    expect(sources).toHaveLength(8 * voices);
    expect(sources[0].startsAt).toBeCloseTo((voices * renderMs) / 1000 + 0.005);
    sources.forEach(({ margin, startsAt }, i) => {
      expect(margin).toBeGreaterThan(0);
      expect(startsAt - sources[0].startsAt).toBeCloseTo(
        Math.floor(i / voices) * FASTEST_BEAT,
      );
    });
  },
);

describe('warming up', () => {
  beforeEach(() => {
    speaker.renderMs = 5;
    player.warmUp(lineOf(8, 4), 'organ');
  });

  test('yields after each slow note, until all are ready', async () => {
    expect(rendered()).toBe(1);
    jest.runOnlyPendingTimers();
    expect(rendered()).toBe(2);
    await wait(100);
    expect(rendered()).toBe(32);
    await player.play(lineOf(8, 4), VOICE);
    expect(rendered()).toBe(32);
  });

  test('stops for a sound, and goes on after it', async () => {
    await player.play([stepOf([84], 1)], VOICE);
    await wait(900);
    expect(rendered()).toBe(2);
    await wait(300);
    expect(rendered()).toBe(33);
  });

  test('ends when the speaker is given back', async () => {
    player.release();
    await wait(1000);
    expect(rendered()).toBe(1);
  });
});
