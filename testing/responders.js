import { getItem } from '../src/redux/catalogue/catalogue';
import { tap } from './learner';
import { rightAnswers } from './playOut';

function firstWrong(question) {
  const [first, ...rest] = rightAnswers(question);
  return [question.choices.find(id => id !== first), ...rest];
}

async function tapEach(itemIds) {
  for (const id of itemIds) {
    await tap(getItem(id).spoken);
  }
}

/**
 * For each kind of input: a right response to a question, a wrong one, and how a
 * learner gives one on the Drill screen.
 */
export const RESPONDERS = {
  choice: { right: rightAnswers, wrong: firstWrong, give: tapEach },
  slots: {
    right: rightAnswers,
    wrong: firstWrong,
    give: itemIds => tapEach(itemIds).then(() => tap('Check')),
  },
};
