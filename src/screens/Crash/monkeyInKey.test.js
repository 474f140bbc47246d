import { act } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { speaker } from '../../../testing/fakeAudioApi';
import {
  leaveAndReturn,
  openWithPremium,
  startLesson,
  storageReadyFor,
  tap,
  wait,
} from '../../../testing/learner';
import { findTheWayHome, goBack, look, nameOf } from '../../../testing/monkey';
import { seededRandom } from '../../redux/base/random';

const IN_LINES = [/^(Note|Chord) \d:/, /^Undo$/, /^Check$/, /^Play \d:/];

test.each([
  ['degrees', 'lesson-35', 1, []],
  ['cadences', 'lesson-62', 1, []],
  ['melodies', 'lesson-39', 4, IN_LINES],
  ['lines of chords', 'lesson-72', 3, IN_LINES],
])(
  'random taps and interruptions among %s score each finished round once, and no other',
  async (_, lessonId, parts, ownControls) => {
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
    const tapped = [];
    let [rounds, hadResult] = [0, false];

    for (let step = 1; step <= 300; step++) {
      if (look().place !== 'Drill') {
        await findTheWayHome();
        await startLesson();
        hadResult = false;
      }
      const view = look();
      const onward = offers(view, /^(Next|Check|Resume|Keep going)$/);
      if (step % 100 === 0) {
        await findTheWayHome();
      } else if (random() < 0.08) {
        await pick(mishaps)(view);
      } else {
        const control = pick(
          onward.length > 0 && random() < 0.5 ? onward : view.controls,
        );
        tapped.push(nameOf(control));
        await tap(control);
      }
      await wait(pick([40, 1600, 3100]));

      const after = look();
      if (after.place === 'Drill' && !after.dialog) {
        const hasResult = offers(after, /^Next$/).length > 0;
        rounds += Number(hasResult && !hadResult);
        hadResult = hasResult;
      }
      expect(speaker.sounding()).toBeLessThanOrEqual(1);
      expect(storage.days()['2027-01-05']?.answered ?? 0).toBe(rounds * parts);
    }
    expect(tapped).toEqual(
      expect.arrayContaining(
        [/^Hear the key$/, /^Quit$/, /^Resume$/, ...ownControls].map(name =>
          expect.stringMatching(name),
        ),
      ),
    );
  },
  120_000,
);
