import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, Linking, Platform } from 'react-native';
import { speaker } from '../../../../testing/fakeAudioApi';
import {
  answerRight,
  button,
  killAndReopen,
  leaveAndReturn,
  openApp,
  quit,
  startLesson,
  tap,
  wait,
} from '../../../../testing/learner';
import {
  findTheWayHome,
  goBack,
  look,
  nameOf,
} from '../../../../testing/monkey';
import { room } from '../../../../testing/room';
import {
  isListening,
  meetSinging,
  notesAsked,
  singRight,
  startSinging,
  untilListening,
  voiceOf,
} from '../../../../testing/singer';
import { drawOne, seededRandom } from '../../../redux/base/random';

const today = storage => storage.days()['2027-01-05'];
const call = () =>
  act(async () => speaker.emit('interruption', { type: 'began' }));

function expectClosed() {
  expect(room.isOpen).toBe(false);
  expect(speaker.sessionOptions?.iosCategory ?? 'playback').toBe('playback');
}

async function expectToPlayAsBefore() {
  await findTheWayHome();
  await startLesson();
  await wait(300);
  expectClosed();
  await answerRight();
  expect(screen.getByText(/^Correct/)).toBeVisible();
}

/** One round sung rightly, and the next left on a wrong note that is still sounding. */
async function startAndFalter() {
  const storage = await startSinging('lesson-97');
  await singRight();
  await tap('Next');
  await untilListening();
  room.play(voiceOf([notesAsked()[0] - 1]));
  await wait(900);
  return storage;
}

test('a refusal gets its reason and a way on, and costs nothing', async () => {
  room.answer = 'denied';
  const storage = await openApp();
  await tap(/^Singing/);
  await tap('Start');
  await tap('Continue');
  expect(screen.getByText('The microphone is not allowed')).toBeVisible();
  await tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect([today(storage), room.recordersMade]).toEqual([undefined, 0]);

  room.permission = 'granted';
  await tap('Continue');
  await singRight();
  await expectToPlayAsBefore();
});

test.each([
  ['missing', 'No microphone was found'],
  ['busy', 'The microphone is in use'],
])(
  'a microphone that is %s says so, and can be tried again',
  async (trouble, words) => {
    room.trouble = trouble;
    await openApp();
    await tap(/^Singing/);
    await tap('Start');
    await tap('Continue');
    await wait(3000);
    expect(screen.getByText(words)).toBeVisible();
    expect(button('Skip')).toBeDisabled();
    expectClosed();
    room.trouble = null;
    await tap('Try again');
    await singRight();
    expect(screen.getByText(/^Correct/)).toBeVisible();
  },
);

test.each([
  ['fails', () => room.fail(), 'Try again'],
  ['stalls', () => room.stall(), 'Try again'],
  ['falls silent', () => room.zero(), 'Try again'],
  ['is taken by a call', call, 'Resume'],
  ['goes to the background', leaveAndReturn, 'Resume'],
  ['is under the Quit dialog', () => tap('Quit'), 'Keep going'],
])(
  `on ${Platform.OS}, a microphone that %s mid-answer scores nothing, and the round goes on`,
  async (_, mishap, wayOn) => {
    const storage = await startAndFalter();
    await act(async () => {});
    await mishap();
    await wait(8000);
    expectClosed();
    expect(today(storage)).toMatchObject({ answered: 1, correct: 1 });

    await tap(wayOn);
    await singRight();
    expect(today(storage)).toMatchObject({ answered: 2, correct: 2 });
    expect(room.soundsBroken).toBe(0);
    await expectToPlayAsBefore();
  },
);

test('a permission withdrawn later is told, and asked for again only before a drill', async () => {
  const storage = await startAndFalter();
  await leaveAndReturn();
  room.permission = 'denied';
  await tap('Resume');
  await wait(3000);
  expect(screen.getByText('The microphone is not allowed')).toBeVisible();
  expectClosed();
  expect([today(storage).answered, room.timesAsked]).toEqual([1, 1]);
  await findTheWayHome();
  await tap(/^Singing/);
  await tap('Start');
  expect(button('Continue')).toBeVisible();
  expect(screen.queryByText('Voice')).toBeNull();
  await expectToPlayAsBefore();
});

test.each([
  ['Quit', quit],
  ['a kill', killAndReopen],
])('%s keeps the finished round, and no other', async (name, leave) => {
  const first = await startAndFalter();
  const storage = (await leave(first)) ?? first;
  await wait(5000);
  expectClosed();
  expect(today(storage)).toMatchObject({ answered: 1, correct: 1 });
  await expectToPlayAsBefore();
});

test('leaving the app in the instant after Start opens no microphone', async () => {
  await startSinging('lesson-97');
  await findTheWayHome();
  await tap(/^Singing/);
  fireEvent.press(button('Start'));
  AppState.currentState = 'background';
  await wait(3000);
  AppState.currentState = 'active';
  expectClosed();
  expect(look().place).toBe('Custom');
});

test('Resume does not have a screen reader speak over the listening', async () => {
  await startSinging('lesson-97');
  await wait(6200);
  await leaveAndReturn();
  AccessibilityInfo.announceForAccessibility.mockClear();
  await tap('Resume');
  await wait(3000);
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test('a change of device does not put the next answer out of tune', async () => {
  await startSinging('lesson-97');
  await singRight();
  room.changeDevice();
  await tap('Next');
  await singRight();
  expect(screen.getByText(/^Correct/)).toBeVisible();
});

test('Meet the sounds stops listening in the background, and a result too, until it is needed', async () => {
  await meetSinging('lesson-97');
  await leaveAndReturn();
  expectClosed();
  await tap('Listen again');
  await untilListening();
  await tap('Start');
  await singRight();
  await leaveAndReturn();
  await tap('Play the answer');
  expectClosed();
  await tap('Next');
  await singRight();
  expect(screen.getByText(/^Correct/)).toBeVisible();
});

test.each([
  ['lesson-95', 1],
  ['lesson-110', 2],
])(
  'under random taps and mishaps in %s, it listens only in silence and in view',
  async (id, seed) => {
    const random = seededRandom(seed);
    room.delayMs = 30;
    await startSinging(id);
    const mishaps = [
      goBack,
      call,
      leaveAndReturn,
      room.fail,
      room.stall,
      () => room.play(voiceOf([60 + 12 * random()])),
    ];
    for (let step = 0; step < 120; step++) {
      const view = look();
      if (view.place !== 'Drill') {
        await findTheWayHome();
        await tap(/^Singing/);
        await tap('Start');
      } else if (random() < 0.25) {
        await drawOne(mishaps, random)(view);
      } else {
        await tap(
          drawOne(
            view.controls.filter(each => nameOf(each) !== 'Open settings'),
            random,
          ),
        );
      }
      await wait(drawOne([100, 900, 2500], random));
      const { place, dialog } = look();
      const isPaused = screen.queryByText('Paused') !== null;
      expect(room.isOpen && (place !== 'Drill' || Boolean(dialog))).toBe(false);
      expect(
        isListening() && (isPaused || !room.isOpen || speaker.sounding() > 0),
      ).toBe(false);
    }
  },
  60_000,
);
