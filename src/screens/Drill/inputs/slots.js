import useLatestCallback from 'use-latest-callback';
import { Button } from '../../../components/controls/Button';
import { ButtonRow } from '../../../components/layout/ButtonRow';
import { useAppDispatch, useAppSelector } from '../../../redux/app/hooks';
import {
  acceptsAnswer,
  partEntered,
  partUndone,
} from '../../../redux/drill/drillSlice';
import { answerRound } from '../../../redux/drill/drillThunks';
import { playChoice } from '../../../redux/drill/listening';
import { isFull } from '../../../redux/drill/slots';
import { AnswerGrid } from '../AnswerGrid';
import { KeyButton } from '../KeyButton';
import { Prompt } from '../Prompt';
import { SlotRow } from './SlotRow';
import { nounOf, settingOf } from './askWords';
import { useNames } from '../../words/names';

const COUNTS =
  'zero one two three four five six seven eight nine ten eleven twelve'.split(
    ' ',
  );

const useIsBegun = () =>
  useAppSelector(state => state.drill.slots.before !== null);

/** @param {{question: import('./inputs').Question}} props */
function Ask({ question }) {
  const names = useNames();
  const dispatch = useAppDispatch();
  const isBegun = useIsBegun();
  return (
    <>
      <Prompt
        title={`Which ${COUNTS[question.parts.length]} ${nounOf(question)}s?`}
        detail={settingOf(question, names)}
        sharesStage
      />
      <SlotRow question={question} />
      <ButtonRow minWidth={84}>
        {question.lead && <KeyButton sharesRow />}
        <Button
          title="Undo"
          icon="backspace-outline"
          disabled={!isBegun}
          onPress={() => dispatch(partUndone())}
        />
      </ButtonRow>
    </>
  );
}

/** @param {import('./inputs').ControlsProps} props */
function Controls({ question, result, isOpen }) {
  const dispatch = useAppDispatch();
  const isBegun = useIsBegun();
  const press = useLatestCallback((/** @type {string} */ id) =>
    result ? dispatch(playChoice(id)) : dispatch(partEntered(id)),
  );
  // None is wary: a line is typed quickly, and a stray part can be undone.
  return (
    <AnswerGrid
      itemIds={question.choices}
      quality={question.lead?.key.quality}
      stateOf={() => (result || isOpen ? 'open' : 'closed')}
      isLine
      // Also from Undo, once that has nothing left to undo.
      takesFocus={isOpen && !isBegun}
      onPress={press}
    />
  );
}

function Submit() {
  const dispatch = useAppDispatch();
  const isOpen = useAppSelector(state => acceptsAnswer(state.drill));
  const entered = useAppSelector(state => state.drill.slots);
  const canCheck = isOpen && isFull(entered);
  return (
    <Button
      title="Check"
      filled
      disabled={!canCheck}
      takesFocus={canCheck && entered.cursor === null}
      onPress={() => dispatch(answerRound(entered.answerIds))}
    />
  );
}

/**
 * A tap fills a slot, and Check answers. After the result, each button plays its own sound.
 * @type {import('./inputs').Input}
 */
export const slots = { Ask, Controls, Submit };
