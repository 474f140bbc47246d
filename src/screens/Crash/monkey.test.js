import { Platform } from 'react-native';
import { speaker } from '../../../testing/fakeAudioApi';
import {
  openApp,
  playRounds,
  startLesson,
  storageWithPassed,
  tap,
} from '../../../testing/learner';
import {
  createMonkey,
  findTheWayHome,
  look,
  nameOf,
} from '../../../testing/monkey';
import { onPath } from '../../../testing/path';
import { ITEMS } from '../../redux/catalogue/catalogue';

const STEPS = 2000;
const PREMIUM_ANSWERS = new Set(
  ITEMS.filter(item => item.premium).map(item => item.spoken),
);

/** From Home to a Summary that random taps would hardly earn: a pass, or a second fail. */
async function earnASummary(isPass) {
  speaker.resume = 'works';
  await tap('Lesson path');
  await startLesson(await onPath(/^From a step to an octave/));
  if (!isPass) {
    await playRounds({ wrong: 20 });
    await startLesson('Try again');
  }
  await playRounds(isPass ? { right: 17, wrong: 3 } : { wrong: 20 });
}

test(`${STEPS} random taps, gestures, interruptions and clock jumps break nothing`, async () => {
  const storage = await openApp(storageWithPassed(13));
  const move = createMonkey(Platform.OS === 'ios' ? 1 : 3);
  const offered = new Set();
  const premiumDrills = [];
  let [view, startedFree] = [look(), false];
  for (let step = 1; step <= STEPS; step++) {
    const [wasDrilling, wasFree] = [
      ['Drill', 'Word'].includes(view.place),
      !storage.read('entitlement').active,
    ];
    view.controls.forEach(control => offered.add(nameOf(control)));
    speaker.sounds = speaker.sounds.filter(sound => sound.isConnected);
    const before = speaker.sounds.at(-1);
    view = await move(view);

    startedFree = wasDrilling ? startedFree : wasFree;
    if (
      view.place === 'Drill' &&
      speaker.sounds.at(-1) !== before &&
      view.controls.some(control => PREMIUM_ANSWERS.has(nameOf(control)))
    ) {
      premiumDrills.push(startedFree ? 'free' : 'paid');
    }
    if (step % 80 === 0) {
      await findTheWayHome();
      if (step % 320 === 0) {
        await earnASummary(step % 640 === 0);
      }
      view = look();
    }
  }
  expect(new Set(premiumDrills)).toEqual(new Set(['paid']));
  expect(
    [
      'Skip ahead',
      'Next lesson',
      'Try again',
      'Practise these two',
      'About the word: Semitone',
      'Play the correction',
      'German',
    ].filter(name => !offered.has(name)),
  ).toEqual([]);
}, 300_000);
