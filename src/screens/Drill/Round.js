import { useMemo } from 'react';
import useLatestCallback from 'use-latest-callback';
import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/layout/ButtonRow';
import { partEntered, partUndone } from '../../redux/drill/drillSlice';
import { answerRound } from '../../redux/drill/drillThunks';
import { playChoice } from '../../redux/drill/listening';
import { spell } from '../../redux/exercises/spelling';
import { useAppDispatch, useAppSelector } from '../../redux/app/hooks';
import { SoundNotice } from '../shared/SoundNotice';
import { AnswerGrid } from './AnswerGrid';
import { KeyButton } from './KeyButton';
import { Prompt } from './Prompt';
import { Slots } from './Slots';
import { Stage } from './Stage';
import { ResultCard } from './results/ResultCard';

/**
 * A question and its answers. A tap answers it, or fills a slot of its line.
 * After the result, each answer plays its own sound.
 * @param {object} props
 * @param {import('../../redux/exercises/exercises').Question} props.question
 * @param {import('../../redux/sessions/session').Attempt[] | null} props.result
 * @param {boolean} props.isOpen
 */
export function Round({ question, result, isOpen }) {
  const dispatch = useAppDispatch();
  const isLine = question.parts.length > 1;
  // While it sounds, so that the result does not wait for it.
  const spelling = useMemo(() => spell(question), [question]);
  const isBegun = useAppSelector(state =>
    state.drill.slots.answerIds.some(Boolean),
  );

  /** @param {string} id */
  function stateOf(id) {
    if (!result || isLine) {
      return result || isOpen ? 'open' : 'closed';
    }
    const [{ itemId, answerId }] = result;
    return id === itemId ? 'right' : id === answerId ? 'wrong' : 'open';
  }

  const press = useLatestCallback((/** @type {string} */ id) => {
    if (result) {
      dispatch(playChoice(id));
    } else {
      dispatch(isLine ? partEntered(id) : answerRound([id]));
    }
  });

  return (
    <>
      <Stage scrollKey={result} answers={question.choices.length}>
        <SoundNotice retry="Tap Replay to try again." />
        {result ? (
          <ResultCard question={question} spelling={spelling} result={result} />
        ) : (
          <>
            <Prompt question={question} keyName={spelling.title} />
            {isLine && <Slots question={question} />}
            {question.key && (
              <ButtonRow minWidth={84}>
                <KeyButton sharesRow={isLine} />
                {isLine && (
                  <Button
                    title="Undo"
                    icon="backspace-outline"
                    disabled={!isBegun}
                    onPress={() => dispatch(partUndone())}
                  />
                )}
              </ButtonRow>
            )}
          </>
        )}
      </Stage>
      <AnswerGrid
        itemIds={question.choices}
        stateOf={stateOf}
        isLine={isLine}
        // Also from Undo, once that has nothing left to undo.
        takesFocus={isOpen && !isBegun}
        // A line is typed quickly, and a stray part can be undone.
        wary={!isLine}
        onPress={press}
      />
    </>
  );
}
