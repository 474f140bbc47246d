import { act } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { speaker } from '../../../testing/fakeAudioApi';
import {
  leaveAndReturn,
  openWithPremium,
  startLesson,
  storageReadyFor,
  wait,
} from '../../../testing/learner';
import {
  findTheWayHome,
  goBack,
  handle,
  look,
  nameOf,
} from '../../../testing/monkey';
import { sessionsIn } from '../../../testing/cuts';
import { seededRandom } from '../../redux/base/random';

const MOVES = 100;
const AT_THE_PAD = [/^Tap here$/, /^Start over$/, /^Play your taps$/];

test.each([
  ['tapping back', 'lesson-114', AT_THE_PAD],
  ['reading', 'lesson-123', AT_THE_PAD],
  ['taking down', 'lesson-126', [/^Beats? \d/, /^Half$/, /^Undo$/, /^Check$/]],
])(
  'random touches and interruptions while %s score each finished round once, and no other',
  async (_, lessonId, ownControls) => {
    const random = seededRandom(Platform.OS === 'ios' ? 3 : 4);
    const pick = list => list[Math.floor(random() * list.length)];
    const storage = await openWithPremium(storageReadyFor(lessonId));
    const mishaps = [
      goBack,
      leaveAndReturn,
      () => act(async () => speaker.emit('interruption', { type: 'began' })),
    ];
    const offers = ({ controls }, name) =>
      controls.filter(control => name.test(nameOf(control)));
    const roundsStored = () =>
      sessionsIn(storage.values).flatMap(({ attempts }) => [
        ...new Set(attempts.map(({ round }) => round)),
      ]).length;
    const used = new Set();
    let [results, hadResult] = [0, false];

    for (let move = 0; move < MOVES; move++) {
      if (look().place !== 'Drill') {
        await findTheWayHome();
        await startLesson();
        hadResult = false;
      }
      const view = look();
      if (random() < 0.08) {
        await pick(mishaps)(view);
      } else {
        const leaning = [
          view.controls.filter(control => !used.has(nameOf(control))),
          offers(view, /^(Tap here|Next|Check|Resume|Keep going)$/),
        ].find(some => some.length > 0 && random() < 0.6);
        const control = pick(leaning ?? view.controls);
        used.add(nameOf(control));
        await handle(control, random);
      }
      await wait(pick([40, 3100, 12_000]));

      const after = look();
      if (after.place === 'Drill' && !after.dialog) {
        const hasResult = offers(after, /^Next$/).length > 0;
        results += Number(hasResult && !hadResult);
        hadResult = hasResult;
      }
      expect(speaker.sounding()).toBeLessThanOrEqual(1);
      expect(roundsStored()).toBe(results);
    }
    expect([...used]).toEqual(
      expect.arrayContaining(
        ownControls.map(name => expect.stringMatching(name)),
      ),
    );
  },
  60_000,
);
