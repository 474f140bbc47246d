import { shallowEqual } from 'react-redux';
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
import { fits, isFull } from '../../../redux/drill/slots';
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

export function Undo() {
  const dispatch = useAppDispatch();
  return (
    <Button
      title="Undo"
      icon="backspace-outline"
      disabled={!useIsBegun()}
      onPress={() => dispatch(partUndone())}
    />
  );
}

/** @param {{question: import('./inputs').Question}} props */
function Ask({ question }) {
  const names = useNames();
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
        <Undo />
      </ButtonRow>
    </>
  );
}

/** @param {import('./inputs').ControlsProps} props */
function Controls({ question, result, isOpen }) {
  const dispatch = useAppDispatch();
  const isBegun = useIsBegun();
  const tooLong = useAppSelector(
    ({ drill }) => question.choices.filter(id => !fits(drill.slots, id)),
    shallowEqual,
  );
  const press = useLatestCallback((/** @type {string} */ id) =>
    result ? dispatch(playChoice(id)) : dispatch(partEntered(id)),
  );
  // None is wary: a line is typed quickly, and a stray part can be undone.
  return (
    <AnswerGrid
      itemIds={question.choices}
      quality={question.lead?.key.quality}
      stateOf={id =>
        result || (isOpen && !tooLong.includes(id)) ? 'open' : 'closed'
      }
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
