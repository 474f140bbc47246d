import { clickDb, decibels, peak } from '../../../../testing/acoustics.mjs';
import { speaker } from '../../../../testing/fakeAudioApi';
import { frameOf } from '../../exercises/rhythm/patterns';
import { countInTo } from '../../music/passage';
import { createAudio } from '../audio';
import { createPlayer } from '../player';
import { perform, secondsOf } from '../steps';
import { CLICK_MIDI, renderClick } from './click';
import { TIMBRES } from './renderNote';

async function playCountedIn(itemIds, timbre) {
  const pool = { exercise: 'tapBack', itemIds, modes: ['ascending'] };
  const { passage } = frameOf(itemIds, pool, { tempoBpm: 160 });
  const steps = [countInTo(passage), passage].flatMap(perform);
  await createPlayer(createAudio()).play(steps, { timbre, volume: 1 });
  return secondsOf(steps);
}

test.each(Object.keys(CLICK_MIDI))(
  'the %s click runs from silence to silence, with no crackle',
  kind => {
    const samples = renderClick(CLICK_MIDI[kind]);
    expect([samples[0], samples.at(-1)].map(Math.abs)).toEqual([0, 0]);
    expect(peak(samples)).toBeGreaterThan(0.2);
    expect(clickDb(samples)).toBeLessThan(-55);
  },
);

test.each(TIMBRES)(
  'it does not clip under the %s at full volume',
  async timbre => {
    const seconds = await playCountedIn(
      ['rhy-ssss', 'rhy-h', 'rhy-ee'],
      timbre,
    );
    expect(decibels(peak(speaker.mix(seconds)))).toBeLessThan(-1);
  },
);

test.each([
  ['4/4', 'rhy-eqe rhy-h rhy-rq rhy-qde rhy-3eee', 'X...X...X...'],
  ['6/8', 'rhy-c-qe rhy-c-eee rhy-c-rqd rhy-c-qd', 'X.X.X.'],
])(
  'in %s it is strong on each downbeat, and on no other beat',
  async (_, ids, accents) => {
    await playCountedIn(ids.split(' '), 'organ');
    const strong = renderClick(CLICK_MIDI.strong);
    const heard = speaker.sounds[0].sources
      .filter(({ samples }) => samples.length === strong.length)
      .map(({ samples }) =>
        samples.every((sample, i) => sample === strong[i]) ? 'X' : '.',
      );
    expect(heard.join('')).toBe(accents);
  },
);
