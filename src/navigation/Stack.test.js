import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { openApp, startLesson, tap } from '../../testing/learner';

const hosts = type => screen.UNSAFE_root.findAll(node => node.type === type);

/** iOS lets a swipe take the top screen away unless its native view is told otherwise. */
const canSwipeBack = () =>
  hosts('RNSScreen').at(-1).props.gestureEnabled !== false;

test('a swipe leaves Settings on iOS, and never a drill', async () => {
  await openApp();
  await tap('Settings');
  expect(canSwipeBack()).toBe(Platform.OS === 'ios');
  await tap(/back$/);
  await startLesson();
  expect(canSwipeBack()).toBe(false);
});

test.each([
  ['Settings', true],
  ['Custom', true],
  ['Learn', false],
  ['Progress', false],
  ['Lesson path', false],
])(
  'on %s a swipe from anywhere is off only if a slider shows: %s',
  async (name, hasSlider) => {
    await openApp();
    await tap(name);
    const { fullScreenSwipeEnabled } = hosts('RNSScreen').at(-1).props;
    expect(screen.queryAllByRole('adjustable').length > 0).toBe(hasSlider);
    // The native view takes this boolean as a word.
    expect(fullScreenSwipeEnabled === 'false').toBe(hasSlider);
  },
);

test('a dialog turns every way that an iPad does', async () => {
  await openApp();
  await tap('Settings');
  await tap('Reset all progress');
  expect(hosts('Modal')[0].props.supportedOrientations).toEqual([
    'portrait',
    'portrait-upside-down',
    'landscape',
  ]);
});
