import { screen } from '@testing-library/react-native';
import { speaker } from '../../../testing/fakeAudioApi';
import { identifyInKey } from '../../../testing/identify.mjs';
import {
  answerRight,
  button,
  heardAnswers,
  heardItem,
  openWithPremium,
  tap,
  wait,
} from '../../../testing/learner';
import { storageAfter } from '../../../testing/practised';
import { taskOf } from '../../redux/catalogue/areas';
import { ITEMS, idsOfTrack } from '../../redux/catalogue/catalogue';
import { TRAITS } from '../../redux/catalogue/tracks';

const RUNS = [
  { exercise: 'inKey', itemId: 'deg-3', right: 1, wrong: 4, takenFor: 'deg-5' },
  {
    exercise: 'dictation',
    itemId: 'deg-3',
    right: 2,
    wrong: 3,
    takenFor: 'deg-5',
  },
  {
    exercise: 'dictation',
    itemId: 'num-6m',
    mode: 'harmonic',
    right: 3,
    wrong: 2,
    takenFor: 'num-4',
  },
  {
    exercise: 'inKey',
    itemId: 'cad-plagal',
    mode: 'harmonic',
    right: 4,
    wrong: 1,
    takenFor: 'cad-perfect',
  },
];

const namesLike = name =>
  screen
    .queryAllByRole('button', { name })
    .map(row => row.props.accessibilityLabel);

async function openInsights(runs) {
  await openWithPremium(storageAfter(runs));
  await tap('Progress');
  await tap('Insights');
}

test('a degree alone and in melodies are told apart, in Progress and Insights', async () => {
  await openWithPremium(storageAfter(RUNS));
  await tap('Progress');
  expect(namesLike(/% right$/)).toEqual([
    'Degree three, 20% right',
    'Degree three in melodies, 40% right',
    'Minor six, chord in a key, 60% right',
    'Plagal cadence, 80% right',
  ]);
  for (const bar of [
    'Notes in a key: 20',
    'Melodies: 40',
    'Chords in a key: 60',
    'Cadences: 80',
  ]) {
    expect(screen.getByLabelText(`${bar}% right`)).toBeVisible();
  }

  await tap('Insights');
  for (const chip of [
    'Degree 3 20%',
    'Degree 3 in melodies 40%',
    'Minor six chord 60%',
  ]) {
    expect(screen.getByText(chip)).toBeVisible();
  }
  expect(namesLike(/practised$/)).toEqual(
    ['Cadences', 'Notes in a key', 'Chords in a key', 'Melodies'].map(
      title => `${title}, 1 sound practised`,
    ),
  );
  expect(screen.getByLabelText('Degree three: 20%')).toBeVisible();
  expect(screen.getByLabelText('Degree three in melodies: 40%')).toBeVisible();
});

test.each([
  ['Degree three in melodies', 'deg-3', 'deg-5'],
  ['Minor six, chord in a key', 'num-6m', 'num-4'],
  ['Plagal cadence', 'cad-plagal', 'cad-perfect'],
])(
  'a confusion of %s plays the key and then both',
  async (name, asked, taken) => {
    await openInsights(RUNS);
    await tap(new RegExp(`^${name}, taken for`));
    const [tonic] = speaker.lastPhrases().key.at(-1);
    expect(heardItem().id).toBe(asked);
    await wait(10_000);
    expect(speaker.sounds).toHaveLength(2);
    expect(identifyInKey(speaker.lastSteps(), tonic, ITEMS)).toMatchObject([
      { id: taken },
    ]);
  },
);

test('"Drill weak spots" asks each sound in a key at least twice, in its own exercise', async () => {
  await openInsights(RUNS);
  await tap('Drill weak spots');
  const asked = [];
  for (let round = 0; round < 20; round++) {
    const parts = heardAnswers();
    const exercise = parts.length > 1 ? 'dictation' : 'inKey';
    asked.push(...parts.map(({ id }) => `${exercise} ${id}`));
    await answerRight();
    await tap('Next');
  }
  for (const { exercise, itemId } of RUNS) {
    expect(
      asked.filter(each => each === `${exercise} ${itemId}`).length,
    ).toBeGreaterThan(1);
  }
  expect(screen.getByText(`${asked.length} of ${asked.length}`)).toBeVisible();
});

test('with 153 sounds practised, the grids start folded and confusions come twenty at a time', async () => {
  await openInsights(
    ITEMS.filter(item => !item.isSungOnly && !item.pattern).flatMap(
      ({ id: itemId, track }) =>
        idsOfTrack(track)
          .filter(id => id !== itemId)
          .slice(0, 3)
          .map(takenFor => ({
            exercise: taskOf({ track }).exercise,
            mode: TRAITS[track].modes[0],
            itemId,
            wrong: 1,
            takenFor,
          })),
    ),
  );
  expect(namesLike(/practised$/)).toHaveLength(7);
  expect(screen.queryByLabelText(/^Lydian: /)).toBeNull();
  await tap('Scales, 24 sounds practised');
  expect(screen.getByLabelText(/^Lydian: ascending 0%/)).toBeVisible();

  await tap('Show 20 more of 455 confusions');
  expect(namesLike(/Play both$/)).toHaveLength(24);
  expect(button('Show 20 more of 435 confusions')).toBeVisible();
});
