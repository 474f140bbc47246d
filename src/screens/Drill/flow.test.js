import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { speaker } from '../../../testing/fakeAudioApi';
import {
  answerRight,
  answerWrong,
  killAndReopen,
  openApp,
  playRounds,
  setAppState,
  startLesson,
  tap,
  wait,
} from '../../../testing/learner';

const roundShown = () => screen.getByText(/^Round \d+ of/).props.children[1];

async function startMovingOn() {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false);
  const storage = await openApp();
  await tap('Settings');
  await tap(
    screen.getByRole('switch', { name: 'Move on when right', checked: false }),
  );
  await killAndReopen(storage);
  await startLesson();
}

test('the header keeps the score, with right and wrong in different shapes', async () => {
  await openApp();
  await startLesson();
  await playRounds({ right: 2, wrong: 1 });
  const marks = screen
    .getByLabelText('Score: 2 of 3')
    .children.map(mark => mark.find(node => node.type === 'View'))
    .map(view => StyleSheet.flatten(view.props.style).height);
  expect(marks).toHaveLength(20);
  expect(marks[1]).toBe(marks[0]);
  expect(new Set(marks.slice(1, 4)).size).toBe(3);
});

test('by default a result waits for Next', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false);
  await openApp();
  await startLesson();
  await answerRight();
  await wait(5000);
  expect(roundShown()).toBe(1);
});

test('Move on when right plays a lesson through to its summary', async () => {
  await startMovingOn();
  for (let round = 1; round <= 20; round++) {
    expect([roundShown(), speaker.sounding()]).toEqual([round, 1]);
    await answerRight();
    await wait(1000);
  }
  expect(screen.getByText('20 of 20')).toBeVisible();
});

test('Next during the beat moves on once', async () => {
  await startMovingOn();
  await playRounds({ right: 1 });
  await answerWrong();
  await wait(5000);
  expect(roundShown()).toBe(2);
});

test.each([
  ['the Quit dialog', () => tap('Quit')],
  [
    'a call',
    () => act(async () => speaker.emit('interruption', { type: 'began' })),
  ],
  ['the background', () => setAppState('background')],
  ['listening again', () => tap('Play the answer')],
])('it does not move on under %s', async (_, interrupt) => {
  await startMovingOn();
  await answerRight();
  await interrupt();
  await wait(5000);
  expect(roundShown()).toBe(1);
});

test('it does not move on under a screen reader', async () => {
  await startMovingOn();
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
  await answerRight();
  await wait(5000);
  expect(roundShown()).toBe(1);
});
