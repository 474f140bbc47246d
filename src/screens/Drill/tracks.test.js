import { screen } from '@testing-library/react-native';
import { speaker } from '../../../testing/fakeAudioApi';
import {
  answerWrong,
  button,
  finishLesson,
  heardItem,
  heardName,
  openWithPremium,
  startLesson,
  storageReadyFor,
  tap,
} from '../../../testing/learner';

test.each([
  [14, 'Chords that want to resolve'],
  [18, 'Dorian and Mixolydian'],
  [22, 'Four chords in major'],
])('lesson %i is passed by ear, and opens "%s"', async (order, next) => {
  await openWithPremium(storageReadyFor(`lesson-${order}`));
  await finishLesson(16);
  expect(screen.getByText('16 of 20')).toBeVisible();
  expect(screen.getByText(next)).toBeVisible();
});

test.each([
  ['Chords', 'Which chord?'],
  ['Scales', 'Which scale?'],
  ['Progressions', 'Which progression?'],
])(
  'the %s tile is ready to start, and a wrong guess plays back',
  async (tile, question) => {
    await openWithPremium();
    await tap(new RegExp(`^${tile},`));
    await tap('Start');
    expect(screen.getByText(question)).toBeVisible();
    const [asked, prompt] = [heardItem(), speaker.lastSteps()];
    const guess = await answerWrong();
    expect(
      screen.getByText(RegExp(`^It was .*${asked.name}$`, 'i')),
    ).toBeVisible();
    await tap('Play your guess');
    expect(heardName()).toBe(guess);
    await tap('Play the answer');
    expect(speaker.lastSteps()).toEqual(prompt);
  },
);

test('an inversion’s button says which, over the name of its chord', async () => {
  await openWithPremium(storageReadyFor('lesson-52'));
  await startLesson();
  expect(button('Dominant seventh, first inversion')).toHaveTextContent(
    '1st invDominant seventh',
  );
});
