import { beatsIn } from '../src/redux/exercises/rhythm/patterns';
import { rhythmOf } from '../src/redux/exercises/rhythm/tapping';
import { aimOf } from '../src/redux/exercises/sing/tries';
import { held } from './takes.mjs';

export const rightAnswers = ({ parts }) => parts.map(part => part.itemId);

function firstWrong(question) {
  const [first, ...rest] = rightAnswers(question);
  return [question.choices.find(id => id !== first), ...rest];
}

/** Each pitch held for half a second, after a breath. */
export const takeOf = pitches => ({
  frames: pitches.flatMap(pitch => [...held(0, 0.1), ...held(pitch, 0.5)]),
});

function firstOffKey(question) {
  const {
    notes: [first, ...rest],
    start,
  } = aimOf(question);
  const isStart = (first + 3 - start) % 12 === 0;
  return takeOf([first + (isStart ? 2 : 3), ...rest]);
}

/** An id for each beat, as the slots give them. */
const onBeats = itemIds =>
  itemIds.flatMap(id => (beatsIn(id) > 1 ? [id, ''] : id));

function firstBeatsWrong(question) {
  const [first, ...rest] = rightAnswers(question);
  const other = question.choices.find(id => id !== first && beatsIn(id) === 1);
  return onBeats(
    other ? [...Array(beatsIn(first)).fill(other), ...rest] : [...rest, first],
  );
}

function tapsOf(question) {
  const { onsets, beatMs } = rhythmOf(question);
  return { taps: onsets.map(at => at * beatMs) };
}

/** With one more before the second. */
function tapTooMany(question) {
  const [first, second, ...rest] = tapsOf(question).taps;
  return { taps: [first, second / 2, second, ...rest] };
}

/** For each kind of input, a right response to a question and a wrong one. */
const RESPONSES = {
  choice: { right: rightAnswers, wrong: firstWrong },
  slots: { right: rightAnswers, wrong: firstWrong },
  beats: {
    right: question => onBeats(rightAnswers(question)),
    wrong: firstBeatsWrong,
  },
  taps: { right: tapsOf, wrong: tapTooMany },
  voice: {
    right: question => takeOf(aimOf(question).notes),
    wrong: firstOffKey,
  },
};

export const rightResponse = question =>
  RESPONSES[question.input.kind].right(question);

export const wrongResponse = question =>
  RESPONSES[question.input.kind].wrong(question);
