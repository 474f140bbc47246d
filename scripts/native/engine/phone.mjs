/** The app's player on the engine. Time passes a block at a time, so every run is the same. */
import assert from 'node:assert/strict';
import { setImmediate as promisesSettled } from 'node:timers/promises';
import FakeTimers from '@sinonjs/fake-timers';
import { RATE } from '../../../testing/acoustics.mjs';
import { BLOCK_SAMPLES } from './engineProcess.mjs';
import { createHostObjects } from './hostObjects.mjs';

const LONGEST_SOUND_SECONDS = 20;

export function createPhone(engine, loadApp, timbre) {
  const host = createHostObjects(engine);
  const clock = FakeTimers.createClock();
  const app = loadApp(host.globals, clock);
  const audio = app.createAudio();
  const player = app.createPlayer(audio);
  // As `launch.js` pauses a drill.
  audio.onInterruption(player.release);

  let samplesPlayed = 0;
  let latest;

  async function wait(seconds, isOver = () => false) {
    const until = clock.now + 1000 * seconds;
    while (clock.now < until && !isOver()) {
      await promisesSettled();
      host.receive(await engine.playBlock());
      samplesPlayed += BLOCK_SAMPLES;
      clock.tick((1000 * BLOCK_SAMPLES) / (host.sampleRate() ?? RATE));
    }
  }

  return {
    app,
    wait,

    /** Play, Replay and Resume all ask for this. */
    play(steps, volume = 1) {
      const sound = { steps, volume, askedAt: samplesPlayed, hasEnded: false };
      latest = sound;
      player.play(steps, { timbre, volume }, () => {
        sound.hasEnded = true;
      });
    },

    pause: player.release,

    goToBackground() {
      player.release();
      audio.close();
    },

    /** The system stops the speaker first, and tells the app afterwards. */
    takeCall() {
      engine.call('stopSpeaker', 0);
      host.emitSystemEvent('interruption', { type: 'began' });
    },

    /** What the engine holds once JavaScript has let go of all that it can. */
    async countAlive() {
      engine.call('collectGarbage', 0);
      await wait(0.01);
      engine.call('countAlive', 0);
      const replies = await engine.playBlock();
      const [, ...counts] = replies.find(([kind]) => kind === 'alive');
      const [notes, clips, sources] = counts.map(Number);
      return { notes, clips, sources, listeners: host.countListeners() };
    },

    /** Lets the latest sound run to its end, and describes it. */
    async hearOut() {
      await wait(LONGEST_SOUND_SECONDS, () => latest.hasEnded);
      assert.ok(latest.hasEnded, 'the app never heard that its sound ended');
      await wait(0.1);
      return {
        ...latest,
        rate: host.sampleRate(),
        noteOf: (midi, seconds) => app.renderNote(timbre, midi, seconds),
        clickOf: isStrong =>
          app.renderClick(app.CLICK_MIDI[isStrong ? 'strong' : 'weak']),
      };
    },
  };
}
