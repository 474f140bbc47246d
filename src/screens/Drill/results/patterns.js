import { Text } from '../../../components/look/Text';
import { GUESS_TAG, QUESTION_TAG } from '../../../redux/drill/listening';
import { Staff } from '../../shared/staff/Staff';
import { useLitEvent } from '../../shared/useSound';
import { rhythmWords, signsUnder } from '../rhythm/rhythmWords';
import { useResultWidth } from './useResultWidth';

/** @type {import('./views').View<import('../../../redux/exercises/views').Patterns>} */
export const patterns = {
  wordsOf: facts => rhythmWords(facts),
  Figure: function Patterns({ facts }) {
    const { passage, guess } = facts;
    const width = useResultWidth();
    const [lit, litInGuess] = [
      useLitEvent(QUESTION_TAG),
      useLitEvent(GUESS_TAG),
    ];
    return (
      <>
        <Staff
          passage={passage}
          width={width}
          marks={signsUnder(facts)}
          lit={lit}
        />
        {guess && (
          <>
            <Text variant="captionBold" tone="wrong">
              You wrote
            </Text>
            <Staff
              passage={guess.passage}
              width={width}
              tone="muted"
              marks={guess.isWrong.map(isWrong =>
                isWrong
                  ? { tone: 'wrong', aside: 'your guess, wrong' }
                  : { aside: 'your guess' },
              )}
              lit={litInGuess}
            />
          </>
        )}
      </>
    );
  },
};
