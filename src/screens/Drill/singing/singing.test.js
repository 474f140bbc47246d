import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { speaker } from '../../../../testing/fakeAudioApi';
import {
  button,
  choose,
  killAndReopen,
  openApp,
  openWithPremium,
  practise,
  quit,
  storageReadyFor,
  storageWithPassed,
  tap,
  type,
  wait,
} from '../../../../testing/learner';
import { findTheWayHome } from '../../../../testing/monkey';
import { room } from '../../../../testing/room';
import { queryStaff } from '../../../../testing/shownStaff';
import {
  isListening,
  meetSinging,
  notesAsked,
  sing,
  singRight,
  startSinging,
  untilListening,
  utter,
  voiceOf,
} from '../../../../testing/singer';
import { speech } from '../../../../testing/voices.mjs';
import { LESSONS } from '../../../redux/catalogue/lessons';

const [MATCH, INTERVALS, DEGREES, SIX_NOTES, TUNE, SIGHT] = [
  95, 97, 104, 108, 109, 110,
].map(number => `lesson-${number}`);
const expectShown = text => expect(screen.getByText(text)).toBeVisible();
const answered = storage => storage.days()['2027-01-05']?.answered ?? 0;

describe('before singing', () => {
  test('a learner who never sings is never asked, and no recorder is made', async () => {
    await openApp();
    await practise(2);
    await tap(/^Singing/);
    await tap('Start');
    expectShown(/nothing is recorded or sent/);
    await findTheWayHome();
    await tap('Settings');
    expect(screen.queryByText('Voice')).toBeNull();
    expect(room).toMatchObject({ timesAsked: 0, recordersMade: 0 });
  });

  test('the voice is asked once, sets the notes, and is then in Settings', async () => {
    const storage = await openApp();
    await tap(/^Singing/);
    await tap('Start');
    await choose(/^Low/);
    await tap('Continue');
    await untilListening();
    expect(Math.abs(speaker.lastHeard().pitches[0] - 50)).toBeLessThan(8);

    await killAndReopen(storage);
    await tap(/^Singing/);
    await tap('Start');
    await untilListening();
    await findTheWayHome();
    await tap('Settings');
    expect(screen.getByRole('radio', { name: /^Low \(/ })).toBeChecked();
  });

  test('intervals are free, and the rest asks for Premium and not the microphone', async () => {
    await openApp();
    await tap('Singing, Your voice');
    expect(screen.getAllByRole('checkbox')).toHaveLength(11 + 2);
    await choose('At sight, Premium');
    await tap('Start');
    expect(button(/^Yearly/)).toBeVisible();
    expect(room.timesAsked).toBe(0);
  });
});

describe('one note', () => {
  test('the first notes to match lie near the one hummed, and a miss says which way, three times', async () => {
    const storage = await meetSinging(MATCH);
    expect(screen.queryByLabelText('Unison')).toBeNull();
    room.play(voiceOf([57]));
    await wait(1500);
    await tap('Start');
    await untilListening();
    const [note] = notesAsked();
    expect(Math.abs(note - 57)).toBeLessThanOrEqual(2);

    await sing([note - 3]);
    expectShown('That was too low. Try higher.');
    await untilListening();
    await sing([note + 2]);
    expectShown('That was too high. Try lower.');
    expect(answered(storage)).toBe(0);
    await untilListening();
    await sing([note + 1]);
    expectShown(/^It was/);
    expectShown(/^You sang .+, a half step lower\.$/);
    expect(answered(storage)).toBe(1);
  });

  test('a singer may step up to it, and a miss plays what was sung and then the answer', async () => {
    await startSinging(INTERVALS);
    expectShown(/^Sing a (major third|perfect fifth) above$/);
    expect(queryStaff()).toBeNull();
    const [start] = speaker.lastHeard().pitches;
    await sing([start, start + 2, ...notesAsked()]);
    expectShown(/^Correct: (Major third|Perfect fifth)/);

    await tap('Next');
    await untilListening();
    const [[from], [note]] = [speaker.lastHeard().pitches, notesAsked()];
    await sing([note - 13]);
    expectShown(/^It was a (major third|perfect fifth)/);
    await wait(600);
    expect(speaker.lastHeard().pitches).toEqual([from, note - 1]);
    await wait(3000);
    expect(speaker.lastHeard().pitches).toEqual([from, note]);
  });

  test('a close one gets one more try, and is then right', async () => {
    await startSinging(DEGREES);
    expectShown(/^Sing degree \d \((do|mi|sol)\)$/);
    const flat = { cents: -60, scatter: 0, scoop: 0 };
    await sing(notesAsked(), flat);
    expectShown('Close, but a little flat. One more try.');
    await untilListening();
    await sing(notesAsked(), flat);
    expectShown(/^Correct/);
    expectShown('A little flat.');
  });

  test('Sing it again is marked, and scores nothing', async () => {
    const storage = await startSinging(INTERVALS);
    const [note] = notesAsked();
    await sing([note + 1]);
    await wait(700);
    await tap(/^Sing it again/);
    await untilListening();
    await sing([note]);
    expectShown(/^Correct/);
    expectShown('That was practice. Your score is unchanged.');
    expect(storage.days()['2027-01-05']).toMatchObject({
      answered: 1,
      correct: 0,
    });
  });

  test('Sing it again leaves the result as it was if nothing is heard', async () => {
    await startSinging(INTERVALS);
    await singRight();
    await wait(700);
    await tap(/^Sing it again/);
    await untilListening();
    await wait(6200);
    expectShown(/^Correct/);
    expectShown(/^No new note was heard/);
  });

  test('Replay drops what was heard', async () => {
    const storage = await startSinging(INTERVALS);
    room.play(voiceOf([notesAsked()[0] + 1]));
    await wait(1200);
    await tap('Replay');
    expect(isListening()).toBe(false);
    await singRight();
    expect(storage.days()['2027-01-05']).toMatchObject({
      answered: 1,
      correct: 1,
    });
  });
});

describe('what could not be heard', () => {
  test('silence stops the listening until a tap, and the second time says what to try', async () => {
    const storage = await startSinging(INTERVALS);
    await wait(6200);
    expectShown('Nothing was heard.');
    const sounds = speaker.sounds.length;
    await wait(20_000);
    expect([isListening(), speaker.sounds.length]).toEqual([false, sounds]);
    await tap('Listen again');
    await wait(6300);
    expectShown(/come closer.*Quitting fails nothing/);
    expect(answered(storage)).toBe(0);
    await tap('Listen again');
    await singRight();
    expectShown(/^Correct/);
  });

  test('speech is asked again by itself once, and then waits', async () => {
    const storage = await startSinging(INTERVALS);
    await utter(speech(2));
    expectShown('No clear note was heard.');
    await untilListening();
    await utter(speech(2, { seed: 2 }));
    expect(button('Listen again')).toBeVisible();
    expect(answered(storage)).toBe(0);
  });
});

describe('a melody', () => {
  test('is marked note by note, says what came in place of what, and plays both', async () => {
    await startSinging(SIX_NOTES);
    const notes = notesAsked();
    const mine = notes.map((note, i) => (i === 3 ? note + 6 : note));
    await sing(mine);
    expectShown('5 of 6 right');
    expectShown(/^On note 4 you sang \w+\. It is \w+, 6 semitones/);
    expect(
      queryStaff()
        .props['aria-label'].match(/right|wrong/g)
        .join(),
    ).toBe('right,right,right,wrong,right,right');
    await tap('Play your notes');
    const classes = pitches => pitches.map(midi => midi % 12);
    expect(classes(speaker.lastHeard().pitches)).toEqual(classes(mine));
    await tap('Play the answer');
    expect(speaker.lastHeard().pitches).toEqual(notes);
  });

  test('a real tune is named once it is sung', async () => {
    await startSinging(TUNE);
    await singRight();
    expectShown(/^(\d+) of \1 right/);
    expect(button('Play the whole tune')).toBeVisible();
  });

  test('one that is read plays only its key and first note, and listens only after Ready', async () => {
    await meetSinging(SIGHT);
    await tap('Start');
    await wait(9000);
    expect(isListening()).toBe(false);
    await tap('Replay');
    const { key, steps } = speaker.lastPhrases();
    expect([key.length, steps]).toEqual([4, [[notesAsked()[0]]]]);
    await singRight();
    expectShown(/^(\d+) of \1 right/);
  });
});

test('under a screen reader the task is spoken before the sound, and nothing while listening', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
  const spoken = AccessibilityInfo.announceForAccessibility;
  await meetSinging(INTERVALS);
  await tap('Start');
  expect(spoken).toHaveBeenLastCalledWith(expect.stringMatching(/^Sing a/));
  await wait(2500);
  expect(speaker.sounds).toEqual([]);
  spoken.mockClear();
  await untilListening();
  await wait(3000);
  expect(spoken).not.toHaveBeenCalled();
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false);
});

describe('singing is a choice', () => {
  test('its answers count for the day and its own figures, and for no other', async () => {
    await startSinging(INTERVALS);
    for (let round = 0; round < 10; round++) {
      await untilListening();
      await sing([notesAsked()[0] - (round < 8 ? 0 : 1)]);
      await tap('Next');
    }
    expect(room.isOpen).toBe(false);
    expect(screen.getAllByText(/^Sung as/)).not.toEqual([]);
    await wait(700);
    await tap('Next lesson');
    expectShown(/First hum any easy note/);
    await findTheWayHome();
    expect(button('Singing, 80% right')).toBeVisible();
    expect(button('Intervals, 24 sounds')).toBeVisible();
    expect(button(/^Continue path(?!.*Sing)/)).toBeVisible();
    await tap('Progress');
    expect(screen.getByLabelText('Singing: 80% right')).toBeVisible();
    await tap('Insights');
    expect(button('Sung intervals, 2 sounds practised')).toBeVisible();
    expect(screen.queryByText(/^taken for/)).toBeNull();
  });

  test('Home leads with Daily practice once the others are passed, and that never listens', async () => {
    const sung = LESSONS.filter(({ unit }) => unit.id === 'unit-sing-key');
    await openWithPremium(
      storageWithPassed(LESSONS.length, ...sung.map(({ id }) => id)),
    );
    expect(screen.queryByLabelText(/^Continue path/)).toBeNull();
    await tap(/^Daily practice.*Path complete, but for singing/);
    expectShown('Round 1 of 20');
    await quit();
    expect(room.recordersMade).toBe(0);
  });

  test('a preset keeps what is sung, and Choir audition starts with an interval', async () => {
    const storage = await openWithPremium(storageReadyFor(MATCH));
    await tap(/^Singing/);
    await choose('Melody');
    await tap('Save preset');
    type('Preset name', 'Choir');
    await tap('Save');
    await killAndReopen(storage);
    await tap('Custom');
    expectShown(/^Singing back · 7 notes · melody of 4/);
    await choose('Ready-made sets');
    await tap(/^Start Choir audition/);
    await tap('Continue');
    await singRight();
    expectShown(/^Correct/);
  });
});
