import useLatestCallback from 'use-latest-callback';
import { useAppDispatch } from '../../../redux/app/hooks';
import { answerRound } from '../../../redux/drill/drillThunks';
import { playChoice } from '../../../redux/drill/listening';
import { AnswerGrid } from '../AnswerGrid';
import { KeyButton } from '../KeyButton';
import { Prompt } from '../Prompt';
import { nounOf, settingOf } from './askWords';
import { useNames } from '../../words/names';

/** @param {{question: import('./inputs').Question}} props */
function Ask({ question }) {
  const names = useNames();
  return (
    <>
      <Prompt
        title={`Which ${nounOf(question)}?`}
        detail={settingOf(question, names)}
      />
      {question.lead && <KeyButton />}
    </>
  );
}

/** @param {import('./inputs').ControlsProps} props */
function Controls({ question, result, isOpen }) {
  const dispatch = useAppDispatch();
  const press = useLatestCallback((/** @type {string} */ id) =>
    dispatch(result ? playChoice(id) : answerRound([id])),
  );

  /** @param {string} id */
  function stateOf(id) {
    if (!result) {
      return isOpen ? 'open' : 'closed';
    }
    const [{ itemId, answerId }] = result;
    return id === itemId ? 'right' : id === answerId ? 'wrong' : 'open';
  }

  return (
    <AnswerGrid
      itemIds={question.choices}
      quality={question.lead?.key.quality}
      stateOf={stateOf}
      takesFocus={isOpen}
      wary
      onPress={press}
    />
  );
}

/**
 * One tap answers. After the result, each button plays its own sound.
 * @type {import('./inputs').Input}
 */
export const choice = { Ask, Controls };
