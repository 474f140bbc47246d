import { getItem } from '../src/redux/catalogue/catalogue';
import { tap } from './learner';

async function tapEach(itemIds) {
  for (const id of itemIds) {
    await tap(getItem(id).spoken);
  }
}

/** For each kind of input, how a learner gives a response on the Drill screen. */
const WAYS = {
  choice: tapEach,
  slots: itemIds => tapEach(itemIds).then(() => tap('Check')),
};

export const give = (question, response) =>
  WAYS[question.input.kind](response, question);
