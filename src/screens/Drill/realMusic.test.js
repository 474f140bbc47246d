import { screen } from '@testing-library/react-native';
import { speaker } from '../../../testing/fakeAudioApi';
import {
  answerRight,
  button,
  choose,
  giveAnswers,
  hearOutTheKey,
  heardAnswers,
  killAndReopen,
  openApp,
  openWithPremium,
  otherThan,
  quit,
  storageReadyFor,
  tap,
  type,
} from '../../../testing/learner';
import { look, nameOf } from '../../../testing/monkey';
import { storageAfter } from '../../../testing/practised';
import { SONGBOOK } from '../../redux/catalogue/songbook';

const notesOf = phrase => phrase.notes.filter(note => note !== null);
const everyWord = () =>
  [
    ...screen.queryAllByText(/./).map(text => text.props.children),
    ...look().controls.map(nameOf),
  ]
    .flat()
    .join(' ');

/** The tunes with a phrase like the one that sounds, and the tonic that it is on. */
function tunesHeard() {
  const { key, steps } = speaker.lastPhrases();
  const tonic = key.at(-1)[0] + 12;
  const heights = String(steps.map(([midi]) => midi - tonic));
  return {
    tonic,
    songs: SONGBOOK.filter(song =>
      song.phrases.some(phrase => String(notesOf(phrase)) === heights),
    ),
  };
}

async function startLesson(id) {
  const storage = await openWithPremium(storageReadyFor(id));
  await tap(/^Continue path/);
  await tap('Start');
  return storage;
}

describe('a real tune', () => {
  test('is named only once it is answered, and then plays both its phrases', async () => {
    await startLesson('lesson-86');
    const { tonic, songs } = tunesHeard();
    await hearOutTheKey();
    expect(SONGBOOK.filter(({ title }) => everyWord().includes(title))).toEqual(
      [],
    );
    expect(screen.queryByLabelText(/^Staff/)).toBeNull();

    await answerRight();
    const [song] = songs.filter(({ title }) => screen.queryByText(title));
    expect(screen.getByText(RegExp(song.by))).toBeVisible();
    expect(screen.getByRole('img', { name: /^Staff/ })).toBeVisible();
    await tap('Play the whole tune');
    expect(speaker.lastHeard().pitches).toEqual(
      song.phrases.flatMap(notesOf).map(height => tonic + height),
    );
  });

  test('counts with melodies, and a miss comes back in another tune', async () => {
    await startLesson('lesson-86');
    const [missed, ...rest] = heardAnswers();
    await giveAnswers([otherThan(missed), ...rest]);
    for (let round = 1; round < 6; round++) {
      await tap('Next');
      await answerRight();
    }
    await tap('Next');
    await tap('Retry missed');
    const asked = [];
    for (let round = 0; round < 10; round++) {
      expect(tunesHeard().songs).not.toEqual([]);
      asked.push(...heardAnswers());
      await answerRight();
      await tap('Next');
    }
    expect(asked).toContain(missed);
    await tap('Home');
    expect(button(/^Melodies, 9\d% right$/)).toBeVisible();
    expect(button('Notes in a key, 12 sounds')).toBeVisible();
  });

  test('is chosen in Custom by level, with nothing to tick, and a preset keeps the level', async () => {
    const storage = await openWithPremium();
    await tap('Melodies, Real tunes');
    await choose('Real tune');
    await tap('Increase level');
    await tap('Increase level');
    expect(screen.queryAllByRole('checkbox')).toEqual([]);
    expect(
      screen.getByText(
        /^26 tunes that range across an octave, 6 of them in minor/,
      ),
    ).toBeVisible();
    await tap('Save preset');
    type('Preset name', 'Songs');
    await tap('Save');
    await choose('Melody');
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(4);

    await killAndReopen(storage);
    await tap('Custom');
    await tap('Load Songs');
    await tap('Start');
    expect(tunesHeard().songs.map(song => song.level)).toContain(3);
  });

  test('is found in Learn by its title or composer, and plays there for a free learner', async () => {
    await openApp();
    await tap('Learn');
    type('Search', 'liliuokalani');
    expect(button(/^Aloha/)).toBeVisible();
    type('Search', '  NOEL nouv');
    await tap(/^Noël nouvelet/);
    expect(screen.getByRole('img', { name: /^Staff/ })).toBeVisible();
    await tap('Play');
    const { phrases } = SONGBOOK.find(({ title }) => title === 'Noël nouvelet');
    const { pitches } = speaker.lastHeard();
    const heights = phrases.flatMap(notesOf);
    expect(pitches.map(midi => midi - pitches[0])).toEqual(
      heights.map(height => height - heights[0]),
    );
  });
});

describe('a bass line', () => {
  test('is asked after a given do, and its result plays the bass alone', async () => {
    await startLesson('lesson-92');
    const { steps } = speaker.lastPhrases();
    expect(steps.map(chord => chord.length)).toEqual([4, 4, 4, 4]);
    expect(screen.getByText('Which three bass notes?')).toBeVisible();
    await answerRight();
    expect(screen.getByText('3 of 3 right')).toBeVisible();
    await tap('Play the bass alone');
    expect(speaker.lastHeard().pitches).toEqual(
      steps.map(([lowest]) => lowest),
    );
  });

  test('has its own grid in Insights', async () => {
    await startLesson('lesson-92');
    await answerRight();
    await quit();
    await tap('Progress');
    expect(screen.getByLabelText('Melodies: 100% right')).toBeVisible();
    await tap('Insights');
    expect(button(/^Bass lines, \d sounds? practised/)).toBeVisible();
  });

  test('in Custom offers only the basses of its style and key', async () => {
    const boxes = () =>
      screen
        .getAllByRole('checkbox')
        .map(box => box.props.accessibilityLabel.replace('Degree ', ''))
        .join();
    await openWithPremium();
    await tap(/^Melodies/);
    await choose('Bass line');
    expect(boxes()).toBe('one,two,three,four,five,six,flat seven');
    await choose('Classical');
    await choose('Minor');
    expect(boxes()).toBe('one,flat three,four,five,flat six,seven');
    await tap('Start');
    await answerRight();
    expect(screen.getByText('3 of 3 right')).toBeVisible();
  });
});

test('Daily practice asks tunes and bass lines once their lessons are passed', async () => {
  await openWithPremium(
    storageAfter(
      [{ exercise: 'bass', itemId: 'deg-6', mode: 'ascending', wrong: 4 }],
      ['lesson-92'],
    ),
  );
  await tap(/^Daily practice.*Degree six/);
  expect(screen.getByText('Which three bass notes?')).toBeVisible();
});

test('a melody that 0.3.2 left in the Notes in a key form is now in that of Melodies', async () => {
  const storage = await openWithPremium();
  const degree = {
    track: 'degree',
    exercise: 'dictation',
    key: 'minor',
    length: 7,
    itemIds: ['deg-1', 'deg-2', 'deg-b3'],
    modes: ['ascending'],
    rounds: 10,
  };
  storage.values.presets = JSON.stringify({
    version: 3,
    generation: 0,
    list: [],
    lastUsed: { degree },
  });
  await killAndReopen(storage);
  await tap('Custom');
  await choose('Notes in a key');
  await choose('Both');
  await choose('Melodies');
  expect(screen.getByRole('radio', { name: 'Minor' })).toBeChecked();
  expect(screen.getByText('7 notes')).toBeVisible();
});
