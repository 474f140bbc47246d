import { screen } from '@testing-library/react-native';
import { openApp, tap } from '../../../testing/learner';

test('Settings, the Paywall and the Terms say what is free and what Premium opens', async () => {
  await openApp();
  await tap('Settings');
  expect(
    screen.getByText(/^All 24 intervals, their 29 lessons and Learn/),
  ).toBeVisible();
  await tap('See plans');
  for (const line of [
    '38 chords, 24 scales and 29 progressions',
    /Melodies, 105 real tunes and bass lines/,
    /^All 134 lessons/,
  ]) {
    expect(screen.getByText(line)).toBeVisible();
  }
  await tap('Terms');
  expect(
    screen.getByText(
      /4 cadences, 12 notes in a key and 22 chords in a key.*105 real tunes.*bass lines.*their 105 lessons/,
    ),
  ).toBeVisible();
});
