import { screen } from '@testing-library/react-native';
import { speaker } from '../../../testing/fakeAudioApi';
import { give } from '../../../testing/giving';
import {
  appStore,
  button,
  openWithPremium,
  quit,
  storageReadyFor,
  tap,
  type,
  wait,
} from '../../../testing/learner';
import { findTheWayHome, look, nameOf } from '../../../testing/monkey';
import { pitchesOf } from '../../../testing/passages';
import { openFromPath } from '../../../testing/path';
import { rightResponse, wrongResponse } from '../../../testing/responses';
import { TASKS, isSung, taskOfPool } from '../../redux/catalogue/areas';
import { getItem } from '../../redux/catalogue/catalogue';
import { LESSONS } from '../../redux/catalogue/lessons';
import { EXERCISES, soundOf } from '../../redux/exercises/exercises';
import { namesOf } from '../words/soundNames';

/** Every exercise, on each of its tracks, through every screen that shows one. */

const CASES = TASKS.map(task => ({
  ...task,
  lesson: LESSONS.find(
    each => taskOfPool(each) === task && each.itemIds.length > 1,
  ),
}));

const questionNow = () => appStore.getState().drill.question;

async function expectToSound(name) {
  const before = speaker.sounds.at(-1);
  await tap(name);
  expect(speaker.sounds.at(-1)).not.toBe(before);
  expect(speaker.sounding()).toBeGreaterThan(0);
}

function expectNoHoles() {
  expect(screen.queryAllByText(/undefined|NaN|null|\[object| \./)).toEqual([]);
  expect(look().controls.map(nameOf).join()).not.toMatch(/undefined|NaN|null/);
}

async function untilOpen() {
  for (
    let i = 0;
    i < 100 && button('Skip').props.accessibilityState.disabled;
    i++
  ) {
    await wait(250);
  }
  expectNoHoles();
}

async function respond(responseTo) {
  await untilOpen();
  const question = questionNow();
  const response = responseTo(question);
  await give(question, response);
  expectNoHoles();
  return response;
}

/** Everything that the result offers to play, and every answer button. */
async function playEachComparison() {
  const { choices } = questionNow();
  const answers = choices.map(id => getItem(id).spoken);
  const names = look()
    .controls.map(nameOf)
    .filter(
      name =>
        /^(Play|Hear|Replay)/.test(name) ||
        answers.includes(
          name.replace(/, (right answer|your guess, wrong)$/, ''),
        ),
    );
  expect(names).toContain('Play the answer');
  for (const name of names) {
    await expectToSound(name);
  }
}

test('every exercise is among the cases', () => {
  expect(new Set(CASES.map(({ lesson }) => lesson.exercise))).toEqual(
    new Set(Object.keys(EXERCISES)),
  );
});

describe.each(CASES)('$exercise, on the $track track', ({ lesson }) => {
  test('Meet the sounds plays each sound, and rounds are marked, explained and played back', async () => {
    await openWithPremium(storageReadyFor(lesson.id));
    await openFromPath(lesson);
    if (isSung(lesson)) {
      await tap('Continue');
    }
    expect(screen.getByText(/Each round .+\. First /)).toBeVisible();
    for (const id of lesson.itemIds) {
      await expectToSound(getItem(id).spoken);
      expect(screen.getByText(getItem(id).description)).toBeVisible();
      expectNoHoles();
    }
    await tap('Start');

    await respond(rightResponse);
    expect(screen.getByText(/^(Correct|(\d+) of \2 right)/)).toBeVisible();
    expect(screen.queryByLabelText(/^Play your/)).toBeNull();
    await playEachComparison();
    await tap('Next');

    const wrong = await respond(wrongResponse);
    expect(
      screen.getByText(/^(It was|(\d+) of (?!\2 )\d+ right)/),
    ).toBeVisible();
    await tap(/^Play your/);
    expect(speaker.lastHeard().pitches).toEqual(
      pitchesOf(soundOf(questionNow(), wrong)),
    );
    await playEachComparison();
    await tap('Next');

    await untilOpen();
    await tap('Skip');
    expect(screen.getByText(/^(It was|0 of \d+ right)/)).toBeVisible();
    expectNoHoles();
    await playEachComparison();

    await quit();
    await findTheWayHome();
    await tap('Progress');
    await tap('Insights');
    expectNoHoles();
  });

  test('a sound of it has a page in Learn that plays', async () => {
    const [itemId] = lesson.itemIds;
    await openWithPremium();
    await tap('Learn');
    type('Search', getItem(itemId).name);
    await tap(namesOf({ itemId }).spoken);
    expect(screen.getByText(getItem(itemId).description)).toBeVisible();
    expectNoHoles();
    await expectToSound(/^Play( ascending)?$/);
  });
});
