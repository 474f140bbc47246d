import { useAppSelector } from '../../redux/app/hooks';
import { acceptsAnswer } from '../../redux/drill/drillSlice';
import { SoundNotice } from '../shared/SoundNotice';
import { Stage } from './Stage';
import { INPUTS } from './inputs/inputs';
import { ResultCard } from './results/ResultCard';

/**
 * A question or its result, over the controls of its input.
 * @param {object} props
 * @param {import('../../redux/exercises/shapes').Question} props.question
 * @param {import('../../redux/sessions/session').Attempt[] | null} props.result
 */
export function Round({ question, result }) {
  const isOpen = useAppSelector(state => acceptsAnswer(state.drill));
  const { Ask, Controls } = INPUTS[question.input.kind];
  return (
    <>
      <Stage scrollKey={result} answers={question.choices.length}>
        <SoundNotice retry="Tap Replay to try again." />
        {result ? (
          <ResultCard question={question} result={result} />
        ) : (
          <Ask question={question} />
        )}
      </Stage>
      <Controls question={question} result={result} isOpen={isOpen} />
    </>
  );
}
