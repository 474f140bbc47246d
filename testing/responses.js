export const rightAnswers = ({ parts }) => parts.map(part => part.itemId);

function firstWrong(question) {
  const [first, ...rest] = rightAnswers(question);
  return [question.choices.find(id => id !== first), ...rest];
}

/** For each kind of input, a right response to a question and a wrong one. */
const RESPONSES = {
  choice: { right: rightAnswers, wrong: firstWrong },
  slots: { right: rightAnswers, wrong: firstWrong },
};

export const rightResponse = question =>
  RESPONSES[question.input.kind].right(question);

export const wrongResponse = question =>
  RESPONSES[question.input.kind].wrong(question);
