import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { openApp, startLesson, tap } from '../../testing/learner';

/** iOS lets a swipe take the top screen away unless its native view is told otherwise. */
const canSwipeBack = () =>
  screen.UNSAFE_root.findAll(node => node.type === 'RNSScreen').at(-1).props
    .gestureEnabled !== false;

test('a swipe leaves Settings on iOS, and never a drill', async () => {
  await openApp();
  await tap('Settings');
  expect(canSwipeBack()).toBe(Platform.OS === 'ios');
  await tap(/back$/);
  await startLesson();
  expect(canSwipeBack()).toBe(false);
});
