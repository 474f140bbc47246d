import { screen } from '@testing-library/react-native';
import { speaker } from '../../../testing/fakeAudioApi';
import {
  answerRight,
  choose,
  heardAnswers,
  openApp,
  openWithPremium,
  tap,
} from '../../../testing/learner';

async function openSets(open) {
  await open();
  await tap('Custom');
  await choose('Ready-made sets');
}

const times = (count, track) => Array(count).fill(track);

test.each([
  [
    'RCM level 5',
    [...times(8, 'interval'), ...times(6, 'chord'), ...times(6, 'progression')],
    '20 of 20',
  ],
  [
    'Pop songs',
    [...times(8, 'progression'), ...times(6, 'numeral'), ...times(6, 'degree')],
    '50 of 50',
  ],
])(
  '%s starts with one tap, and its sections are heard in order',
  async (title, tracks, score) => {
    await openSets(openWithPremium);
    await tap(new RegExp(`^Start ${title}, 20 rounds`));
    for (const track of tracks) {
      expect(heardAnswers()[0].track).toBe(track);
      await answerRight();
      await tap('Next');
    }
    expect(screen.getByText(score)).toBeVisible();
  },
);

test('the exam sets share one caution, and one needs Premium before its free intervals play', async () => {
  await openSets(openApp);
  expect(screen.getByText(/Royal Conservatory.* own syllabus/)).toBeVisible();
  expect(screen.getAllByText(/^RCM level [5-8]$/)).toHaveLength(4);
  await tap(/^Start RCM level 5, Premium/);
  expect(screen.getByRole('button', { name: /^Yearly/ })).toBeVisible();
  expect(speaker.sounds).toEqual([]);
});
