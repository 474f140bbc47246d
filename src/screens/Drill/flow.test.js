import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { speaker } from '../../../testing/fakeAudioApi';
import {
  answerRight,
  answerWrong,
  button,
  giveAnswers,
  heardAnswers,
  heardName,
  killAndReopen,
  openApp,
  openWithPremium,
  otherThan,
  playRounds,
  setAppState,
  startLesson,
  storageReadyFor,
  tap,
  wait,
} from '../../../testing/learner';

const roundShown = () => screen.getByText(/^Round \d+ of/).props.children[1];

async function startMovingOn(open = openApp) {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false);
  const storage = await open();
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
    await wait(1600);
  }
  expect(screen.getByText('Lesson passed')).toBeVisible();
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

test('it does not move on from a line that is only partly right', async () => {
  await startMovingOn(() => openWithPremium(storageReadyFor('lesson-39')));
  const [first, ...rest] = heardAnswers();
  await giveAnswers([otherThan(first), ...rest]);
  await wait(5000);
  expect(roundShown()).toBe(1);
});

const touch = timeStamp => ({
  timeStamp,
  nativeEvent: { pageX: 30, pageY: 40 },
});

test.each(['Octave', 'Skip'])(
  'a tap on %s just after it has moved on does not score the new round',
  async name => {
    await startMovingOn();
    await answerRight();
    await wait(1100);
    await tap(name);
    expect(roundShown()).toBe(2);
    expect(screen.getByLabelText('Score: 1 of 1')).toBeVisible();
    await wait(500);
    await answerRight();
    expect(screen.getByLabelText('Score: 2 of 2')).toBeVisible();
  },
);

test.each(['Next lesson', 'Home', 'Go back'])(
  'a tap that lands on %s just as it brings the Summary leaves the Summary',
  async name => {
    await startMovingOn();
    await playRounds({ right: 19 });
    await answerRight();
    await wait(1100);
    await tap(name);
    expect(screen.getByText('Lesson passed')).toBeVisible();
  },
);

test('a slow double tap on the X after the last round leaves the Summary', async () => {
  await openApp();
  await startLesson();
  await playRounds({ right: 19 });
  await answerRight();
  fireEvent.press(button('Quit'), touch(9000));
  await wait(450);
  fireEvent.press(button('Go back'), touch(9450));
  await wait(50);
  expect(screen.getByText('Lesson passed')).toBeVisible();
});

test('a double tap on the right answer does not stop it', async () => {
  await startMovingOn();
  const name = new RegExp(`^${heardName()}`);
  fireEvent.press(button(name), touch(9000));
  await wait(200);
  fireEvent.press(button(name), touch(9200));
  await wait(1000);
  expect(roundShown()).toBe(2);
});
