import { render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { speaker } from '../../../../testing/fakeAudioApi';
import {
  answerRight,
  answerWrong,
  appStore,
  button,
  choose,
  giveAnswers,
  heardAnswers,
  heardItem,
  killAndReopen,
  openApp,
  openWithPremium,
  otherThan,
  quit,
  startLesson,
  storageReadyFor,
  storageWithPassed,
  tap,
  wait,
} from '../../../../testing/learner';
import {
  notesThatLook,
  queryStaff,
  shownPitches,
} from '../../../../testing/shownStaff';
import { drawChords } from '../../../redux/music/chords';
import { degreeEvent, keyOn } from '../../../redux/music/keys';
import { restOf } from '../../../redux/music/passage';
import { namesFor } from '../../words/names';
import { line } from './line';

const radio = name => screen.getByRole('radio', { name });
const pitchesThatLook = look => notesThatLook(look).map(note => note.midi);

async function skipUntil(itemId) {
  while (heardItem().id !== itemId) {
    await tap('Skip');
    await tap('Next');
  }
}

test('a result shows keys until Staff is chosen, which lasts, and no question shows either', async () => {
  const storage = await openApp(storageWithPassed(6));
  await startLesson();
  const heard = speaker.lastSteps();
  await answerRight();
  expect(radio('Keys')).toBeChecked();
  expect(queryStaff()).toBeNull();
  await choose('Staff');
  expect(shownPitches()).toEqual(heard);
  expect(screen.queryByRole('img', { name: /^Keyboard/ })).toBeNull();
  await tap('Next');
  expect(queryStaff()).toBeNull();
  expect(screen.queryByRole('radio')).toBeNull();
  await quit();

  await wait(1000);
  await killAndReopen(storage);
  await startLesson();
  await tap('Skip');
  expect(radio('Staff')).toBeChecked();
  expect(queryStaff()).toBeVisible();
});

test('a wrong interval’s own note follows the answer in red, and each is lit as it sounds', async () => {
  await openApp(storageWithPassed(6));
  await startLesson();
  const [first, second] = speaker.lastHeard().pitches;
  await answerWrong();
  await choose('Staff');
  await tap('Play your guess');
  const [, guessed] = speaker.lastHeard().pitches;
  expect(shownPitches()).toEqual([[first], [second], [guessed]]);
  expect(pitchesThatLook('wrong')).toEqual([guessed]);
  expect(screen.getByText(/^your [A-G]/)).toHaveStyle({ color: '#C2332B' });
  expect(queryStaff()).toHaveAccessibleName(
    /^Staff, \w+ clef: .+; .+; .+, your guess$/,
  );

  await tap('Play the answer');
  expect(pitchesThatLook('lit')).toEqual([first]);
  await wait(650);
  expect(pitchesThatLook('lit')).toEqual([second]);
  await wait(3000);
  expect(pitchesThatLook('lit')).toEqual([]);
});

test('a wrong chord stands beside the answer, with only the notes that differ marked', async () => {
  await openWithPremium(storageWithPassed(14));
  await startLesson();
  await skipUntil('chord-dom7');
  const [[root, third, fifth, seventh]] = speaker.lastSteps();
  await tap('Minor triad');
  await choose('Staff');
  expect(shownPitches()).toEqual([
    [root, third, fifth, seventh],
    [root, third - 1, fifth],
  ]);
  expect(notesThatLook('wrong')).toEqual([{ event: 1, midi: third - 1 }]);
  expect(pitchesThatLook('lacked')).toEqual([third, seventh]);
});

test('a note in a key is shown walking home, as it is played', async () => {
  await openWithPremium(storageReadyFor('lesson-37'));
  await startLesson();
  await answerRight();
  await choose('Staff');
  await tap('Play the answer');
  await wait(4000);
  expect(shownPitches()).toEqual(speaker.lastSteps());
  expect(queryStaff()).toHaveAccessibleName(/clef, [A-G].* m..or: /);
});

test('a progression is on two staves, and says under each chord what it was not', async () => {
  await openWithPremium(storageReadyFor('lesson-22'));
  await startLesson();
  await skipUntil('prog-1-6-4-5');
  const chords = speaker.lastSteps();
  await tap(/^Pop progression/);
  await choose('Staff');
  expect(shownPitches()).toEqual(chords);
  expect(queryStaff()).toHaveAccessibleName(/^Staff, treble and bass clefs/);
  expect(screen.getAllByText(/^not /).map(text => text.props.children)).toEqual(
    ['not V', 'not vi', 'not IV'],
  );
  expect(notesThatLook('wrong')).toEqual([]);
});

test('a line has a staff and no keys once it is checked, and a tapped note is lit', async () => {
  await openWithPremium(storageReadyFor('lesson-39'));
  await startLesson();
  const { steps } = speaker.lastPhrases();
  const [first, ...rest] = heardAnswers();
  expect(queryStaff()).toBeNull();
  await giveAnswers([otherThan(first), ...rest]);
  expect(shownPitches()).toEqual(steps);
  expect(screen.queryByRole('radio')).toBeNull();
  expect(screen.queryByRole('img', { name: /^Keyboard/ })).toBeNull();
  await tap(/^Play 3:/);
  expect(notesThatLook('lit')).toEqual([
    { event: 2, midi: speaker.lastHeard().pitches[0] },
  ]);
});

async function showLine(passage, marks) {
  await openApp();
  screen.unmount();
  const facts = { passage, marks };
  const words = line.wordsOf(facts, namesFor('letters', 'do', 'figures'));
  render(
    <Provider store={appStore}>
      <line.Figure facts={facts} words={words} />
    </Provider>,
  );
  return words;
}

const chipNames = () =>
  screen.getAllByRole('button').map(chip => chip.props.accessibilityLabel);

test('a rest is on the staff and has no chip, and chips are numbered by note', async () => {
  const key = keyOn(62, 'major');
  const note = (degree, height, ticks) =>
    degreeEvent(key, { degree, height }, ticks);
  const words = await showLine(
    {
      key,
      metre: '3/4',
      pickup: 12,
      events: [
        restOf(6),
        note('5', -5, 6),
        note('1', 0, 18),
        restOf(6),
        note('3', 4, 36),
      ],
    },
    [
      undefined,
      { correct: true },
      { correct: true },
      undefined,
      { correct: false, answerId: null },
    ],
  );
  expect(words).toMatchObject({ verdict: '2 of 3 right', notes: 'A · D · F♯' });
  expect(chipNames()).toEqual([
    'Play 1: 5, A, right',
    'Play 2: 1, D, right',
    'Play 3: 3, F sharp, skipped',
  ]);
  expect(queryStaff()).toHaveAccessibleName(
    'Staff, treble clef, D major, 3/4 time: eighth rest; A3 eighth; D4 dotted quarter; eighth rest; F sharp 4 quarter tied to half',
  );
  expect(notesThatLook('lit')).toEqual([{ event: 4, midi: 66 }]);
});

test('a bass line’s chips show its degrees, under all four parts', async () => {
  const key = keyOn(60, 'major');
  const events = drawChords(key, { numerals: ['I', 'V6', 'I'] }, () => 0).map(
    (event, place) => ({ ...event, degree: '171'[place] }),
  );
  await showLine({ key, events }, [
    undefined,
    { correct: true },
    { correct: true },
  ]);
  expect(button('Play 2: 7, G/B, right')).toBeVisible();
  expect(shownPitches().map(chord => chord.length)).toEqual([4, 4, 4]);
});
