import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  finishLesson,
  openApp,
  openWithPremium,
  startLesson,
  storageWithPassed,
  tap,
} from '../../../testing/learner';
import { createMonkey, look } from '../../../testing/monkey';

const MOVES = 20;

const taps =
  (...names) =>
  async () => {
    for (const name of names) {
      await tap(name);
    }
  };

/** The way from Home to each screen, and how the app is opened if Premium is needed. */
const WAYS = {
  Home: [taps()],
  LessonPath: [taps('Lesson path')],
  Drill: [startLesson, openWithPremium],
  Summary: [() => finishLesson(17), openWithPremium],
  BeforeSinging: [taps(/^Singing/, 'Start')],
  Settings: [taps('Settings')],
  Custom: [taps(/^Intervals, /, /Other tracks and sets$/)],
  Learn: [taps('Learn')],
  Sound: [taps('Learn', /^Intervals, \d+ sounds/, 'Minor sixth')],
  Song: [taps('Learn', /^Real tunes/, /^Ode to Joy/)],
  Word: [taps('Learn', 'What the words mean', 'Triad')],
  Progress: [taps('Progress')],
  Insights: [taps('Progress', 'Insights'), openWithPremium],
  Paywall: [taps('Chords, Premium')],
  Policy: [taps('Settings', 'Terms')],
};

test('the monkey knows the way to every screen', async () => {
  await openApp();
  const stack = screen.UNSAFE_root.find(node => node.props.state?.routeNames);
  expect(Object.keys(WAYS).sort()).toEqual(
    [...stack.props.state.routeNames].sort(),
  );
});

test.each(Object.keys(WAYS))(
  `${MOVES} random moves from %s break nothing`,
  async place => {
    const [goThere, open = openApp] = WAYS[place];
    await open(storageWithPassed(13));
    await goThere();
    let view = look();
    expect(view.place).toBe(place);

    const move = createMonkey(place.length + Platform.OS.length);
    for (let step = 0; step < MOVES; step++) {
      view = await move(view);
    }
  },
);
