import { screen } from '@testing-library/react-native';
import { speaker } from '../../../testing/fakeAudioApi';
import {
  answerRight,
  openApp,
  playRounds,
  startLesson,
  tap,
} from '../../../testing/learner';
import * as songs from '../words/songs';

test('a screen that throws ends its drill, keeps the answers and leads Home', async () => {
  const storage = await openApp();
  await startLesson();
  await playRounds({ right: 2 });
  const fault = jest.spyOn(songs, 'hookText').mockImplementation(() => {
    throw new Error('A fault');
  });
  console.error.mockImplementation(() => {});
  await answerRight();
  fault.mockRestore();
  console.error.mockClear();

  expect(screen.getByText('Something went wrong')).toBeVisible();
  expect(speaker.hasFocus).toBe(false);
  await tap('Home');
  expect(screen.getByLabelText('Today: 3 of 20')).toBeVisible();
  expect(storage.read('archive/0/1').session.state).toBe('abandoned');
  await startLesson();
  expect(screen.getByText('Round 1 of 20')).toBeVisible();
});
