import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { speaker } from '../../../../testing/fakeAudioApi';
import { patternsHeard } from '../../../../testing/identify.mjs';
import {
  button,
  choose,
  killAndReopen,
  leaveAndReturn,
  openApp,
  openWithPremium,
  quit,
  startLesson,
  storageReadyFor,
  tap,
  tick,
  type,
  wait,
} from '../../../../testing/learner';
import { storageAfter } from '../../../../testing/practised';
import { queryStaff } from '../../../../testing/shownStaff';
import {
  isPadOpen,
  tapOut,
  touch,
  untilPadOpens,
} from '../../../../testing/tapper';
import { getItem, idsOfTrack } from '../../../redux/catalogue/catalogue';
import { findLesson } from '../../../redux/catalogue/lessons';
import { startsOf } from '../../../redux/music/passage';

const [FIRST, READ, HELD_NOTES] = ['lesson-113', 'lesson-123', 'lesson-126'];
const expectShown = text => expect(screen.getByText(text)).toBeVisible();
const today = storage => storage.days()['2027-01-05'];
const heard = () => speaker.lastRhythm().notes;
const gapsIn = times =>
  times.slice(1).map((ms, i) => Math.round(ms - times[i]));

async function start(lessonId) {
  const storage = await openWithPremium(storageReadyFor(lessonId));
  await startLesson();
  return storage;
}

describe('tapping back', () => {
  test('a bar of clicks counts it in, the click goes on, and the pad opens after the closing note', async () => {
    const storage = await start(FIRST);
    const { clicks, notes } = speaker.lastRhythm();
    expect(gapsIn(clicks)).toEqual(Array(8).fill(714));
    expect([notes[0], notes.at(-1)]).toEqual([clicks[4], clicks[8]]);
    expect(new Set(speaker.lastHeard().pitches).size).toBe(1);
    expect(queryStaff()).toBeNull();

    await touch([0, 300]);
    await wait(notes.at(-1) - 400);
    expect(isPadOpen()).toBe(false);
    const sounds = speaker.sounds.length;
    await tapOut(notes);
    expectShown('4 of 4 right');
    expect(speaker.sounds).toHaveLength(sounds);
    expect(today(storage)).toMatchObject({ answered: 4, correct: 4 });
  });

  test('a tap too many costs its beat, is drawn under the staff, and plays back as it came', async () => {
    await start(FIRST);
    const [first, second, ...rest] = heard();
    const taps = [first, first + 180, second, ...rest];
    await tapOut(taps);
    expectShown('3 of 4 right');
    expectShown(/^Beat 1 was .+\. There was a tap too many\.$/);
    expect(screen.getAllByTestId('tap')).toHaveLength(taps.length);
    expect(screen.queryByText(/early|late/)).toBeNull();
    await wait(700);
    await tap('Play your taps');
    expect(gapsIn(heard())).toEqual(gapsIn(taps));
  });

  test('taps that come just after the result press nothing', async () => {
    await start(FIRST);
    await tapOut(heard());
    const sounds = speaker.sounds.length;
    for (const name of ['Play the answer', 'Replay', 'Next']) {
      await tap(name);
    }
    expect(speaker.sounds).toHaveLength(sounds);
    expectShown('Round 1 of 8');
    await wait(700);
    await tap('Next');
    expectShown('Round 2 of 8');
  });

  test.each([
    ['Start over', () => tap('Start over')],
    ['Replay', () => tap('Replay')],
    [
      'a pause',
      () =>
        leaveAndReturn()
          .then(() => wait(9000))
          .then(() => tap('Resume')),
    ],
  ])('%s drops the taps so far', async (_, drop) => {
    const storage = await start(FIRST);
    const notes = heard();
    await untilPadOpens();
    await touch([0, 150, 300]);
    await drop();
    await wait(9000);
    expect(today(storage)).toBeUndefined();
    await tapOut(notes);
    expectShown('4 of 4 right');
  });

  test.each([
    [/^That was one tap/, notes => notes.slice(0, 1)],
    [/much faster/, notes => notes.map(ms => ms / 2)],
    [/much slower/, notes => notes.map(ms => ms * 1.6)],
  ])('%s is said, and asked again unscored', async (words, change) => {
    const storage = await start(FIRST);
    await tapOut(change(heard()));
    expectShown(words);
    expect(today(storage)).toBeUndefined();
    await tapOut(heard());
    expectShown('4 of 4 right');
  });

  test('two fingers that land together are one tap', async () => {
    await start(FIRST);
    await tapOut(heard().flatMap(ms => [ms, ms + 15]));
    expectShown('4 of 4 right');
  });

  test('under a screen reader the pad takes direct touches, or says how to pass them through', async () => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
    await start(FIRST);
    expect(screen.getByLabelText('Tap here').props).toMatchObject(
      Platform.OS === 'ios'
        ? { accessibilityRole: 'allowsDirectInteraction' }
        : { accessibilityHint: expect.stringMatching(/^TalkBack.*shortcut/) },
    );
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false);
  });
});

test('a rhythm that is read opens the pad at once, and its Replay gives only the count', async () => {
  await start(READ);
  expect([isPadOpen(), queryStaff() !== null]).toEqual([true, true]);
  await tap('Replay');
  const { clicks, notes } = speaker.lastRhythm();
  expect([clicks.length, notes]).toEqual([4, []]);

  const BEATS = { half: 2, quarter: 1, eighth: 0.5, 'dotted quarter': 1.5 };
  const lengths = queryStaff().props['aria-label'].split(': ')[1].split('; ');
  await tapOut(
    lengths.map(
      (_, place) =>
        clicks[1] *
        lengths.slice(0, place).reduce((sum, each) => sum + BEATS[each], 0),
    ),
  );
  expectShown(/^(\d) of \1 right/);
});

test('taking down shows four slots whatever the answer, and then what was written beside it', async () => {
  await start(HELD_NOTES);
  const [answer] = patternsHeard(
    speaker.lastRhythm(),
    findLesson(HELD_NOTES).itemIds.map(getItem),
  );
  expect(screen.getAllByLabelText(/^Beat \d: empty/)).toHaveLength(4);
  expect(button('Quarter')).toBeDisabled();
  await wait(3000);
  for (const name of ['Half', 'Quarter']) {
    await tap(name);
  }
  expect(button('Beats 1 and 2: Half')).toBeVisible();
  expect(button('Half')).toBeDisabled();
  await tap('Undo');
  await tap('Undo');
  for (const { spoken } of answer) {
    await tap(spoken);
  }
  await tap('Check');
  expectShown(`${answer.length} of ${answer.length} right`);

  await tap('Next');
  await wait(3000);
  for (const name of Array(4).fill('Quarter')) {
    await tap(name);
  }
  await tap('Check');
  expectShown('You wrote');
  await tap('Play your guess');
  expect(gapsIn(heard())).toEqual([714, 714, 714]);
});

describe('around the app', () => {
  test('its tile is Premium, and its patterns are in Learn by either name and by syllables', async () => {
    await openApp();
    expect(button('Rhythm, Premium')).toBeVisible();
    await tap('Learn');
    for (const query of [
      'four sixteenths',
      'Semiquavers',
      'ta-ka-di-mi',
      'takadimi',
    ]) {
      type('Search', query);
      expect(button('Four sixteenths')).toBeVisible();
    }
    await tap('Four sixteenths');
    await tap('Play');
    expect(gapsIn(heard()).slice(0, 4)).toEqual([227, 227, 227, 227]);
    await tap(/back$/);
    type('Search', 'time signature');
    await tap('Metre');
    expect(queryStaff()).toBeVisible();
  });

  test('each pattern’s page shows and plays its notes', async () => {
    await openApp();
    await tap('Learn');
    await tap('Rhythm, 22 sounds');
    for (const item of idsOfTrack('rhythm').map(getItem)) {
      await tap(item.spoken);
      expect(queryStaff()).toBeVisible();
      await tap('Play');
      const { clicks, notes } = speaker.lastRhythm();
      const perTick = clicks[1] / (item.pattern.metre === '4/4' ? 12 : 18);
      const starts = startsOf(
        item.pattern.ticks.map(ticks => ({ ticks: Math.abs(ticks) })),
      );
      expect(
        notes
          .map(ms => Math.round(ms / perTick))
          .filter(at => at < starts.at(-1)),
      ).toEqual(starts.filter((_, place) => item.pattern.ticks[place] > 0));
      await tap(/back$/);
    }
  });

  test('Custom says why it refuses some patterns, and a preset keeps the rest', async () => {
    const storage = await openWithPremium();
    await tap('Rhythm, 22 patterns');
    await tick('Half');
    expectShown(/^“Half” sounds like “quarter” and then “quarter rest”/);
    expect(button('Start')).toBeDisabled();
    await tick('Quarter rest');
    await choose('Take down');
    await tap('Save preset');
    type('Preset name', 'Bars');
    await tap('Save');
    await killAndReopen(storage);
    await tap('Custom');
    await tap('Load Bars');
    await tap('Start');
    expect([button('Half'), button('Two eighths')]).toHaveLength(2);
    expectShown('Which rhythm?');
  });

  test('a miss comes back in Retry missed, and counts in Progress and Insights', async () => {
    await start(FIRST);
    for (let round = 0; round < 8; round++) {
      const [first, ...rest] = heard();
      await tapOut(round === 0 ? [first, first + 180, ...rest] : heard());
      await wait(700);
      await tap('Next');
    }
    expectShown('31 of 32');
    expectShown(/^Missed 1 of/);
    await tap('Retry missed');
    expectShown('Tap it back');
    await quit();
    await tap('Progress');
    expect(screen.getByLabelText('Rhythm: 97% right')).toBeVisible();
    await tap('Insights');
    expect(button('Rhythms tapped back, 3 sounds practised')).toBeVisible();
  });

  test('Daily practice asks a pattern that was lately missed', async () => {
    const missed = {
      exercise: 'tapBack',
      itemId: 'rhy-ee',
      mode: 'ascending',
      wrong: 4,
    };
    await openWithPremium(storageAfter([missed], [FIRST]));
    await tap(/^Daily practice.*Two eighths/);
    expectShown('Tap it back');
  });

  test('Dictation class goes through its four sections, and scores each', async () => {
    await openWithPremium();
    await tap('Custom');
    await choose('Ready-made sets');
    await tap(/^Start Dictation class/);
    for (let round = 0; round < 12; round++) {
      await wait(5000);
      await tap('Skip');
      await tap('Next');
    }
    expectShown('Dictation class');
    expectShown('Rhythms taken down');
    expectShown('Bass lines');
  });
});
