import { screen } from '@testing-library/react-native';
import { getItem } from '../src/redux/catalogue/catalogue';
import { tap, wait } from './learner';
import { sing, untilListening } from './singer';
import { tapOut } from './tapper';

async function tapEach(itemIds) {
  for (const id of itemIds) {
    await tap(getItem(id).spoken);
  }
}

/** A near miss is sung again, until it stands. */
async function singOut({ frames }) {
  const pitches = frames.filter((pitch, i) => pitch && !frames[i - 1]);
  do {
    await untilListening();
    await sing(pitches);
  } while (!screen.queryByLabelText('Play the answer'));
}

/** For each kind of input, how a learner gives a response on the Drill screen. */
const WAYS = {
  choice: tapEach,
  slots: itemIds => tapEach(itemIds).then(() => tap('Check')),
  beats: itemIds => tapEach(itemIds.filter(Boolean)).then(() => tap('Check')),
  voice: singOut,
  taps: ({ taps }) => tapOut(taps).then(() => wait(700)),
};

export const give = (question, response) =>
  WAYS[question.input.kind](response, question);
