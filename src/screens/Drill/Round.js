import { answerRound, playAnswers } from '../../redux/drill/drillThunks';
import { useAppDispatch } from '../../redux/hooks';
import { SoundNotice } from '../SoundNotice';
import { AnswerGrid } from './AnswerGrid';
import { Prompt } from './Prompt';
import { Stage } from './Stage';
import { ResultCard } from './result/ResultCard';

/**
 * A question and its answers. After the result, each answer plays its own sound.
 * @param {object} props
 * @param {import('../../redux/exercises/exercises').Question} props.question
 * @param {import('../../redux/sessions/session').Attempt[] | null} props.result
 * @param {boolean} props.isOpen
 */
export function Round({ question, result, isOpen }) {
  const dispatch = useAppDispatch();

  /** @param {string} id */
  function stateOf(id) {
    if (!result) {
      return isOpen ? 'open' : 'closed';
    }
    const [{ itemId, answerId }] = result;
    return id === itemId ? 'right' : id === answerId ? 'wrong' : 'open';
  }

  return (
    <>
      <Stage key={result?.[0].id}>
        <SoundNotice retry="Tap Replay to try again." />
        {result ? (
          <ResultCard question={question} result={result} />
        ) : (
          <Prompt question={question} />
        )}
      </Stage>
      <AnswerGrid
        itemIds={question.choices}
        stateOf={stateOf}
        takesFocus={isOpen}
        onPress={id => dispatch((result ? playAnswers : answerRound)([id]))}
      />
    </>
  );
}
