import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { useIsLargeText } from '../../../components/layout/useIsLargeText';
import { useIsShort } from '../../../components/layout/useIsShort';
import { useAppSelector } from '../../../redux/app/hooks';
import { Staff } from '../../shared/staff/Staff';
import { Prompt } from '../Prompt';
import { Pad } from '../rhythm/Pad';
import { useTaps } from '../rhythm/useTaps';
import { AskedAgain } from './AskedAgain';

/** @type {Record<string, string>} */
const REASONS = {
  oneTap: 'That was one tap. Tap the whole rhythm.',
  tooFast: 'The right rhythm, but much faster. Tap it at its own speed.',
  tooSlow: 'The right rhythm, but much slower. Tap it at its own speed.',
};

/** @param {{question: import('./inputs').Question}} props */
function Ask({ question: { input, passage } }) {
  const isPaused = useAppSelector(state => state.drill.paused);
  const showsStaff = input.isRead && !isPaused;
  const [isShort, isLargeText] = [useIsShort(), useIsLargeText()];
  return (
    <>
      {!(showsStaff && isShort && isLargeText) && (
        <Prompt
          title={input.isRead ? 'Tap this rhythm' : 'Tap it back'}
          detail="Start when you like, and end on the last note"
          isPlain={input.isRead}
          isSmall
        />
      )}
      {showsStaff && (
        <Card>
          <Staff passage={passage} />
        </Card>
      )}
      <AskedAgain
        wordsOf={retries => REASONS[retries[retries.length - 1].reason]}
      />
    </>
  );
}

/** @param {Pick<import('./inputs').ControlsProps, 'question' | 'isOpen'>} props */
function Tapping({ question, isOpen }) {
  const { count, add, startOver } = useTaps(question, isOpen);
  return (
    <>
      <Pad
        isOpen={isOpen}
        isLarge={!question.input.isRead}
        count={count}
        onTap={add}
      />
      <Button title="Start over" disabled={count === 0} onPress={startOver} />
    </>
  );
}

/**
 * The learner taps freely, and the answer ends with a silence.
 * @type {import('./inputs').Input}
 */
export const taps = {
  Ask,
  Controls: ({ result, ...props }) => !result && <Tapping {...props} />,
};
