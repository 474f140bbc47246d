import { act, fireEvent, screen } from '@testing-library/react-native';
import { seededRandom } from '../src/redux/base/random';
import { speaker } from './fakeAudioApi';
import { disk } from './fakeFiles';
import { network } from './fakeNetwork';
import { FROZEN } from './frozenBackup';
import {
  appShop,
  leaveAndReturn,
  pressSystemBack,
  setAppState,
  tap,
  wait,
} from './learner';
import { room } from './room';
import { touch } from './tapper';

const MAY_SOUND = [
  'Drill',
  'Sound',
  'Song',
  'Word',
  'Settings',
  'Insights',
  'Summary',
];
const TYPED = ['', 'reset', 'm3', 'Set A', '🎷(', 'x'.repeat(40)];

export const nameOf = node =>
  node.props.accessibilityLabel ?? node.props['aria-label'];

/** What can be reached: the open dialog, or else the top screen. */
export function look() {
  const hostsIn = root => root.findAll(node => typeof node.type === 'string');
  const top = screen.root
    .findAll(node => node.type === 'RNSScreen', { deep: false })
    .at(-1);
  const onTop = hostsIn(top);
  const dialog = onTop.findLast(node => node.type === 'Modal');
  const hosts = dialog ? hostsIn(dialog) : onTop;
  const reachable = matches => hosts.filter(matches);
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
        !(props.accessibilityState?.disabled ?? props['aria-disabled']),
    ),
  };
}

/** Presses a control. The pad takes a burst of touches, and no press. */
export function handle(control, random) {
  if (nameOf(control) !== 'Tap here') {
    return tap(control);
  }
  let ms = 0;
  // Too close together for a silence to end the answer among them.
  return touch(
    Array.from(
      { length: 1 + 8 * random() },
      () => (ms += Math.round(700 * random())),
    ),
  );
}

export const goBack = ({ dialog }) =>
  dialog ? act(async () => dialog.props.onRequestClose()) : pressSystemBack();

export async function findTheWayHome() {
  for (let move = 0; move < 12 && look().place !== 'Home'; move++) {
    const view = look();
    const quit =
      view.dialog && view.controls.find(control => nameOf(control) === 'Quit');
    await (quit ? tap(quit) : goBack(view));
    await wait(40);
  }
  expect(look().place).toBe('Home');
}

/**
 * Lets a monkey loose on the open app. It gives a function that makes one
 * random move on a `look`, checks what must always hold, and looks again.
 */
export function createMonkey(seed) {
  const random = seededRandom(seed);
  const pick = list => list[Math.floor(random() * list.length)];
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
    if (/backup/.test(nameOf(chosen))) {
      disk.cancelsSaving = random() < 0.25;
      disk.picked = pick([
        FROZEN,
        disk.saved.at(-1)?.text ?? FROZEN,
        pick([null, '', FROZEN.slice(0, 999)]),
      ]);
    }
    return handle(chosen, random);
  }

  return async function move(view) {
    await (random() < 0.8 ? tapSomething(view) : pick(mishaps)(view));
    await wait(40);

    const after = look();
    expect(after.controls.length).toBeGreaterThan(0);
    expect(speaker.sounding()).toBeLessThanOrEqual(
      MAY_SOUND.includes(after.place) ? 1 : 0,
    );
    expect(room.isOpen && after.place !== 'Drill').toBe(false);
    return after;
  };
}
