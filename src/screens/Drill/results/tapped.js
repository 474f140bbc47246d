import { Text } from '../../../components/look/Text';
import { QUESTION_TAG } from '../../../redux/drill/listening';
import { beatsIn } from '../../../redux/exercises/rhythm/patterns';
import { EXTRA_TAP_LEAD } from '../../../redux/taps/markBeats';
import { Staff } from '../../shared/staff/Staff';
import { useLitEvent } from '../../shared/useSound';
import { TapRow } from '../rhythm/TapRow';
import { rhythmWords, signsUnder } from '../rhythm/rhythmWords';
import { useResultWidth } from './useResultWidth';

/** @typedef {import('../../../redux/exercises/views').Tapped} Tapped */

/**
 * Never early or late: only the gaps between taps are known.
 * @param {Tapped} facts
 * @param {Tapped['parts'][number]} part
 */
function whatWent({ taps, missed, beats }, { beat, itemId }) {
  const end = beat + beatsIn(itemId);
  const isLast = end === beats.length;
  /** @param {number} at */
  const isWithin = at =>
    (at > beat - EXTRA_TAP_LEAD || beat === 0) &&
    (at < end - EXTRA_TAP_LEAD || isLast);
  const [first] = missed.filter(isWithin);
  if (first !== undefined) {
    return first === beats.length
      ? 'The closing note after it had no tap.'
      : 'A note had no tap.';
  }
  return taps.some(({ at, isExtra }) => isExtra && isWithin(at))
    ? 'There was a tap too many.'
    : 'Your taps were spaced otherwise.';
}

/** @type {import('./views').View<Tapped>} */
export const tapped = {
  guess: { title: 'Your taps', label: 'Play your taps' },
  wordsOf: facts => rhythmWords(facts, part => whatWent(facts, part)),
  Figure: function Taps({ facts }) {
    const hasTaps = facts.taps.length > 0;
    return (
      <>
        <Staff
          passage={facts.passage}
          width={useResultWidth()}
          marks={signsUnder(facts)}
          lit={useLitEvent(QUESTION_TAG)}
          renderUnder={starts =>
            hasTaps && <TapRow facts={facts} starts={starts} />
          }
        />
        {hasTaps && (
          <Text variant="caption" tone="muted">
            Dots are your taps.
            {facts.missed.length > 0 && ' A ring is a note that had none.'}
            {facts.taps.some(tap => tap.isExtra) &&
              ' A square is one too many.'}
          </Text>
        )}
      </>
    );
  },
};
