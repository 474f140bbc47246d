import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { speaker } from '../../../testing/fakeAudioApi';
import { network } from '../../../testing/fakeNetwork';
import {
  appShop,
  heardItem,
  leaveAndReturn,
  openApp,
  openWithPremium,
  playRounds,
  pressSystemBack,
  setAppState,
  startLesson,
  storageReadyFor,
  storageWithPassed,
  tap,
  wait,
} from '../../../testing/learner';
import { onPath } from '../../../testing/path';
import { seededRandom } from '../../redux/random';

const STEPS = 2000;
const MAY_SOUND = ['Drill', 'Sound', 'Word', 'Settings', 'Insights', 'Summary'];
const TYPED = ['', 'reset', 'm3', 'Set A', '🎷(', 'x'.repeat(40)];

const nameOf = node => node.props.accessibilityLabel;

/** What can be reached: the open dialog, or else the top screen. */
function look() {
  const hosts = (root, matches) =>
    root.findAll(node => typeof node.type === 'string' && matches(node));
  const top = hosts(screen.root, node => node.type === 'RNSScreen').at(-1);
  const dialog = hosts(top, node => node.type === 'Modal').at(-1);
  const reachable = matches => hosts(dialog ?? top, matches);
  const hasBareText = node =>
    node.type === 'View' &&
    node.children.some(each => typeof each === 'string');
  expect(reachable(hasBareText).map(node => node.children)).toEqual([]);
  return {
    place: top.props.screenId.split('-')[0],
    dialog,
    fields: reachable(node => node.type === 'TextInput'),
    controls: reachable(
      ({ props }) =>
        ['button', 'radio', 'checkbox', 'switch'].includes(props.role) &&
        !props.accessibilityState.disabled,
    ),
  };
}

const goBack = ({ dialog }) =>
  dialog ? act(async () => dialog.props.onRequestClose()) : pressSystemBack();

async function findTheWayHome() {
  for (let move = 0; move < 12 && look().place !== 'Home'; move++) {
    const view = look();
    const quit =
      view.dialog && view.controls.find(control => nameOf(control) === 'Quit');
    await (quit ? tap(quit) : goBack(view));
    await wait(40);
  }
  expect(look().place).toBe('Home');
}

/** From Home to a Summary that random taps would hardly earn: a pass, or a second fail. */
async function earnASummary(isPass) {
  speaker.resume = 'works';
  await tap('Lesson path');
  await startLesson(await onPath(/^Four easy distances/));
  if (!isPass) {
    await playRounds({ wrong: 20 });
    await tap('Try again');
  }
  await playRounds(isPass ? { right: 17, wrong: 3 } : { wrong: 20 });
}

test(`${STEPS} random taps, gestures, interruptions and clock jumps break nothing`, async () => {
  const random = seededRandom(Platform.OS === 'ios' ? 1 : 2);
  const pick = list => list[Math.floor(random() * list.length)];
  const storage = await openApp(storageWithPassed(13));
  appShop.script.choose = () =>
    pick(['approve', 'approve', 'cancel', 'pending', 'fail']);

  const mishaps = [
    goBack,
    goBack,
    goBack,
    ({ fields }) =>
      fields.forEach(field => fireEvent.changeText(field, pick(TYPED))),
    () => act(async () => speaker.emit('interruption', { type: 'began' })),
    () => jest.setSystemTime(Date.now() + (random() - 0.4) * 5 * 86_400_000),
    () => wait(random() * 4000),
    () => network.set(pick(['wifi', 'wifi', 'wifi', 'none'])),
    () =>
      (speaker.resume = pick([
        'works',
        'works',
        'works',
        'works',
        'rejects',
        10,
      ])),
    async () => {
      await act(async () =>
        pick([appShop.refund, appShop.lapse, appShop.approvePending])(),
      );
      await leaveAndReturn();
    },
    async () => {
      await setAppState('background');
      await wait(40);
      expect(speaker.sounding()).toBe(0);
      await setAppState('active');
    },
  ];

  const tried = new Set();

  /** Leans toward moving on, or no drill would ever end, and then toward the untried. */
  function tapSomething({ controls }) {
    const onward = controls.filter(control =>
      /^(Next|Skip|Keep going|Insights.*|Skip ahead|Start)$/.test(
        nameOf(control),
      ),
    );
    const untried = controls.filter(control => !tried.has(nameOf(control)));
    const leaning = [onward, untried].find(
      some => some.length > 0 && random() < 0.7,
    );
    const chosen = pick(leaning ?? controls);
    tried.add(nameOf(chosen));
    return tap(chosen);
  }

  const visited = new Set();
  const offered = new Set();
  const premiumDrills = [];
  let [view, startedFree] = [look(), false];
  for (let step = 1; step <= STEPS; step++) {
    const [wasDrilling, wasFree] = [
      view.place === 'Drill',
      !storage.read('entitlement').active,
    ];
    view.controls.forEach(control => offered.add(nameOf(control)));
    speaker.sounds = speaker.sounds.filter(sound => sound.isConnected);
    const before = speaker.sounds.at(-1);
    await (random() < 0.8 ? tapSomething(view) : pick(mishaps)(view));
    await wait(40);

    view = look();
    visited.add(view.place);
    expect(view.controls.length).toBeGreaterThan(0);
    expect(speaker.sounding()).toBeLessThanOrEqual(
      MAY_SOUND.includes(view.place) ? 1 : 0,
    );
    startedFree = wasDrilling ? startedFree : wasFree;
    if (
      view.place === 'Drill' &&
      speaker.sounds.at(-1) !== before &&
      heardItem()?.premium
    ) {
      premiumDrills.push(startedFree ? 'free' : 'paid');
    }
    if (step % 80 === 0) {
      await findTheWayHome();
      if (step % 320 === 0) {
        await earnASummary(step % 640 === 0);
      } else if (step % 1040 === 0) {
        // Among Learn's many rows, chance seldom finds a word's page.
        for (const name of ['Learn', 'What the words mean', 'Triad']) {
          await tap(name);
        }
      }
      view = look();
    }
  }
  expect(new Set(premiumDrills)).toEqual(new Set(['paid']));
  expect([...offered]).toEqual(
    expect.arrayContaining([
      'Skip ahead',
      'Next lesson',
      'Try again',
      'Drill this pair',
    ]),
  );
  expect(visited.size).toBe(13);
}, 300_000);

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

    for (let step = 1; step <= 250; step++) {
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
