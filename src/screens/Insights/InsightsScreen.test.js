import { screen } from '@testing-library/react-native';
import { speaker } from '../../../testing/fakeAudioApi';
import {
  answerRight,
  button,
  heardItem,
  kill,
  openWithPremium,
  quit,
  tap,
  wait,
} from '../../../testing/learner';
import { storageAfter } from '../../../testing/practised';
import { ITEMS } from '../../redux/catalogue/catalogue';

async function openInsights(runs) {
  await openWithPremium(storageAfter(runs));
  await tap('Progress');
  await tap('Insights');
}

/** Plays the drill out, and gives the answers that each sound was asked with. */
async function playDrill() {
  const asked = {};
  for (let round = 0; round < 20; round++) {
    const labels = screen
      .getAllByLabelText(/./)
      .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
    asked[heardItem().id] = ITEMS.flatMap(({ id, spoken }) =>
      labels.filter(label => label === spoken).map(() => id),
    );
    await answerRight();
    await tap('Next');
  }
  return asked;
}

test('check 10: "Drill weak spots" plays the three weak sounds', async () => {
  const ids = ['int-min3', 'int-p4', 'int-maj6'];
  await openInsights(ids.map(itemId => ({ itemId, right: 3, wrong: 2 })));
  await tap('Drill weak spots');
  await wait(300);
  expect(speaker.sounding()).toBe(1);
  expect(await playDrill()).toEqual(
    Object.fromEntries(ids.map(id => [id, ids])),
  );
  expect(screen.getByText('20 of 20')).toBeVisible();
});

test('back from the drill, Insights and Progress show its answers', async () => {
  const ids = ['int-min3', 'int-p4', 'int-maj6'];
  await openInsights(ids.map(itemId => ({ itemId, wrong: 5 })));
  await tap('Drill weak spots');
  const { name } = heardItem();
  await answerRight();
  await quit();
  expect(screen.getByText(`${name} 17%`)).toBeVisible();
  await tap(/back/);
  expect(screen.getByLabelText('Intervals: 6% right')).toBeVisible();
  expect(screen.getByLabelText(/5 Jan 100%$/)).toBeVisible();
  expect(button(`${name}, 17% right`)).toBeVisible();
});

test('across tracks, each round shows the answers of its own track', async () => {
  await openInsights([
    { itemId: 'int-p4', wrong: 5 },
    { itemId: 'int-p5', wrong: 5 },
    { itemId: 'chord-dim', wrong: 5, takenFor: 'chord-dim7' },
  ]);
  await tap('Drill weak spots');
  const [intervals, chords] = [
    ['int-p4', 'int-p5'],
    ['chord-dim', 'chord-dim7'],
  ];
  expect(await playDrill()).toEqual({
    'int-p4': intervals,
    'int-p5': intervals,
    'chord-dim': chords,
    'chord-dim7': chords,
  });
});

test('it shows accuracy by direction, and plays a confusion back to back in its weakest one', async () => {
  await openInsights([
    { itemId: 'int-p4', right: 4, wrong: 1, takenFor: 'int-maj3' },
    {
      itemId: 'int-p4',
      right: 1,
      wrong: 3,
      takenFor: 'int-p5',
      mode: 'descending',
    },
  ]);
  expect(
    screen.getByLabelText(
      'Perfect fourth: ascending 80%, descending 25%, harmonic not tried',
    ),
  ).toBeVisible();
  expect(button('Drill weak spots')).toBeDisabled();
  expect(screen.getByText('Practice more to see weak spots')).toBeVisible();

  const [commonest] = screen.getAllByRole('button', { name: /Play both/ });
  expect(commonest).toHaveAccessibleName(
    /^Perfect fourth, taken for Perfect fifth 3 times/,
  );
  await tap(commonest);
  expect(speaker.lastHeard().pitches).toEqual([65, 60]);
  await wait(1300);
  expect(speaker.lastHeard().pitches).toEqual([65, 58]);
  const [first, second] = speaker.sounds.map(sound => sound.sources);
  expect(second[0].startsAt - first[1].endsAt).toBeCloseTo(0.4, 1);

  await tap(commonest);
  await tap(/back/);
  await wait(5000);
  expect(speaker.sounds).toHaveLength(3);
});

test('two figures for one sound each say what they count', async () => {
  await openInsights([
    { itemId: 'int-p4', wrong: 50 },
    { itemId: 'int-p4', right: 45, wrong: 5 },
    { itemId: 'int-p5', right: 1, wrong: 4 },
    { itemId: 'int-octave', right: 5 },
  ]);
  expect(screen.getByText('Perfect fourth 90%')).toBeVisible();
  expect(screen.getByText('Over each sound’s last 50 answers.')).toBeVisible();
  expect(screen.getByLabelText(/^Perfect fourth: ascending 45%/)).toBeVisible();
  expect(screen.getByText('Over all answers')).toBeVisible();
});

test('a sound at 90% is not painted as weak, and when none is weak a line says so', async () => {
  const [AMBER, GREEN] = ['#B4570B', '#177A4B'];
  const runs = wrong => [
    { itemId: 'int-p4', right: 9, wrong: 1 },
    { itemId: 'int-p5', right: 10 },
    { itemId: 'int-octave', right: 16, wrong },
  ];
  await openInsights(runs(2));
  const [weak, strong] = ['89%', '90%'].map(
    text => screen.getAllByText(text)[0],
  );
  expect(weak).toHaveStyle({ color: AMBER });
  expect(strong).toHaveStyle({ color: GREEN });
  expect(screen.queryByText(/^None of these is weak/)).toBeNull();

  kill();
  await openInsights(runs(0));
  expect(screen.getByText(/^None of these is weak/)).toBeVisible();
  await tap(/back/);
  expect(screen.getByText(/^None of these is weak/)).toBeVisible();
});

test('"Show all confusions" shows them all', async () => {
  const others = ITEMS.slice(1, 7).map(item => item.id);
  await openInsights(
    others.map(takenFor => ({ itemId: 'int-octave', wrong: 1, takenFor })),
  );
  await tap('Show all confusions');
  expect(screen.getAllByRole('button', { name: /Play both/ })).toHaveLength(6);
});

test('a confusion plays in a direction where that pair was confused', async () => {
  const itemId = 'int-min6';
  await openWithPremium(
    storageAfter([
      { itemId, mode: 'descending', right: 8, wrong: 2, takenFor: 'int-maj6' },
      { itemId, mode: 'harmonic', wrong: 9, takenFor: 'int-maj3' },
    ]),
  );
  await tap('Progress');
  await tap('Insights');
  await tap(/^Minor sixth, taken for Major sixth/);
  expect(speaker.lastHeard().mode).toBe('descending');
});
