import { fireEvent, screen } from '@testing-library/react-native';
import {
  button,
  openApp,
  startLesson,
  tap,
  wait,
} from '../../../testing/learner';

test('going back in the instant before a drill opens leaves the next one free to start', async () => {
  await openApp();
  await tap(/^Intervals/);
  fireEvent.press(button('Start'));
  fireEvent.press(button(/back/));
  await wait(50);
  expect(screen.queryByText(/^Round/)).toBeNull();
  await startLesson();
  expect(screen.getByText('Round 1 of 20')).toBeOnTheScreen();
});
