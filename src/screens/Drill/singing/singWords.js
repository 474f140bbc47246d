import { getItem } from '../../../redux/catalogue/catalogue';
import { NOT_HEARD, isMatching } from '../../../redux/exercises/sing/tries';
import { phraseOf } from '../../words/soundNames';

const HOLD = 'Any syllable, any octave. Hold it.';

/**
 * What is to be sung.
 * @param {import('../../../redux/exercises/shapes').Question} question
 * @param {import('../../words/names').Names} names
 */
export function taskWords(question, names) {
  const { parts, prompt, lead, mode, input } = question;
  const phrase = phraseOf(getItem(parts[0].itemId), names, lead?.key.quality);
  if (!lead) {
    if (isMatching(question)) {
      return { title: 'Sing this note', detail: HOLD };
    }
    const way = mode === 'descending' ? 'below' : 'above';
    return prompt
      ? { title: `Sing ${phrase} ${way}`, detail: HOLD }
      : {
          title: 'Sing the two notes back',
          detail: 'Any syllable, any octave. Hold the second.',
        };
  }
  const key = `In ${names.key(lead.key)}.`;
  if (parts.length === 1) {
    return { title: `Sing ${phrase}`, detail: `${key} ${HOLD}` };
  }
  return input.isRead
    ? { title: 'Sing this melody', detail: `${key} You hear its first note.` }
    : {
        title: 'Sing it back',
        detail: `${key} Any syllable, at your own pace.`,
      };
}

/** @type {Record<string, string>} */
const REASONS = {
  silence: 'Nothing was heard.',
  noise: 'No clear note was heard.',
  startOnly:
    'That was the note you heard. Go on from it, and hold the new one.',
  flat: 'Close, but a little flat. One more try.',
  sharp: 'Close, but a little sharp. One more try.',
  tooLow: 'That was too low. Try higher.',
  tooHigh: 'That was too high. Try lower.',
  otherStart: 'The right tune, but from another starting note. One more try.',
  tooMany: 'There were too many notes. One more try.',
  unheard: 'Some notes were not heard. One more try.',
};

const ADVICE =
  'Find a quiet place, come closer, and sing a steady “doo”. Quitting fails nothing.';

/**
 * Why a round is asked again, with advice from the second take that was not heard.
 * @param {import('../../../redux/exercises/shapes').Retry[]} retries
 */
export function retryWords(retries) {
  const { reason } = retries[retries.length - 1];
  const unheard = retries.filter(each => NOT_HEARD.includes(each.reason));
  const advises = unheard.length > 1 && ['silence', 'noise'].includes(reason);
  return advises ? `${REASONS[reason]} ${ADVICE}` : REASONS[reason];
}
