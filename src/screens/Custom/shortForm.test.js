import { screen } from '@testing-library/react-native';
import {
  button,
  choose,
  finishLesson,
  heardName,
  killAndReopen,
  openApp,
  openWithPremium,
  tap,
  tick,
} from '../../../testing/learner';
import { storageAfter } from '../../../testing/practised';

const checked = role =>
  screen
    .queryAllByRole(role, { checked: true })
    .map(each => each.props.accessibilityLabel);

test('a tile opens its track ready to start, with the others in one row', async () => {
  const FIRST = ['Minor second', 'Major third', 'Perfect fifth', 'Octave'];
  await openApp();
  await tap(/^Intervals/);
  expect(button('Intervals, Other tracks and sets')).toBeCollapsed();
  expect(screen.queryAllByRole('radio')).toEqual([]);
  expect(checked('checkbox')).toEqual([...FIRST, 'Ascending']);
  expect(screen.getAllByText(/^(All|None)$/, { hidden: true })).toHaveLength(2);
  await tap('Start');
  expect(FIRST).toContain(heardName());
});

test('the row unfolds to the other tracks and the sets, and names the one chosen', async () => {
  await openWithPremium();
  await tap(/^Intervals/);
  await tap(/Other tracks and sets$/);
  await choose('Cadences');
  await tap('Cadences, Other tracks and sets');
  expect(checked('checkbox')).toEqual(['Perfect cadence', 'Imperfect cadence']);
  await tap(/Other tracks and sets$/);
  await choose('Ready-made sets');
  expect(button(/^Start RCM level 5/)).toBeVisible();
});

test('the form follows the lessons until it is edited', async () => {
  const storage = await openApp();
  async function passAndLook() {
    await finishLesson(20);
    await tap('Home');
    await tap(/^Intervals/);
  }
  await passAndLook();
  await tap(/back$/);
  await passAndLook();
  const thirds = ['Minor third', 'Major third'];
  expect(checked('checkbox')).toEqual([...thirds, 'Ascending']);
  await tick('Octave');
  await killAndReopen(storage);
  await passAndLook();
  expect(checked('checkbox')).toEqual([...thirds, 'Octave', 'Ascending']);
});

test.each([
  ['lesson-45', /^Chords, /, ['Open'], '7 of 38'],
  ['lesson-43', /^Melodies/, ['Melody', 'Minor'], '7 of 12'],
  ['lesson-85', /^Chords in a key/, ['Minor', 'Classical'], '9 of 9'],
])('after %s the form has its options', async (id, tile, options, share) => {
  await openWithPremium(storageAfter([], [id]));
  await tap(tile);
  expect(checked('radio')).toEqual(options);
  expect(screen.getByText(`${share} chosen`)).toBeVisible();
  expect(button('Start')).toBeEnabled();
});

test('only the groups that hold a chosen sound start unfolded', async () => {
  await openWithPremium();
  await tap(/^Progressions/);
  expect(screen.getAllByRole('button', { expanded: true })).toEqual([
    button('Classical, in major, 3 of 5 chosen'),
  ]);
});
