import { useEffect } from 'react';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Screen } from '../../components/Screen';
import { acceptsAnswer } from '../../redux/drill/drillSlice';
import {
  answerRound,
  nextRound,
  playPrompt,
  prepareNextRound,
} from '../../redux/drill/drillThunks';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { AnswerGrid } from './AnswerGrid';
import { DrillHeader } from './DrillHeader';
import { QuitDialog } from './QuitDialog';
import { Stage } from './Stage';
import { useDrillExit } from './useDrillExit';
import { useKeepAwake } from './useKeepAwake';

/** @param {import('../../navigation/routes').ScreenProps<'Drill'>} props */
export function DrillScreen({ navigation }) {
  const dispatch = useAppDispatch();
  const run = useAppSelector(state => state.drill.run);
  const question = useAppSelector(state => state.drill.question);
  const result = useAppSelector(state => state.drill.result);
  const isOpen = useAppSelector(state => acceptsAnswer(state.drill));
  const exit = useDrillExit(navigation);
  useKeepAwake();

  useEffect(() => {
    // On a timer, so that the result paints first.
    const timer = result
      ? setTimeout(() => dispatch(prepareNextRound()), 30)
      : undefined;
    return () => clearTimeout(timer);
  }, [dispatch, result]);

  if (!run || !question) {
    return null;
  }
  const { session, asked } = run;
  const isComplete = session.state === 'completed';

  return (
    <Screen
      fitted
      header={
        <DrillHeader
          session={session}
          round={asked.length - 1}
          onQuit={exit.request}
        />
      }
      footer={
        <ButtonRow minWidth={84}>
          <Button
            title="Replay"
            icon="refresh"
            onPress={() => dispatch(playPrompt())}
          />
          <Button
            title="Skip"
            icon="play-skip-forward"
            disabled={!isOpen}
            onPress={() => dispatch(answerRound([]))}
          />
          <Button
            title="Next"
            filled
            disabled={!result}
            takesFocus={Boolean(result)}
            onPress={isComplete ? exit.request : () => dispatch(nextRound())}
          />
        </ButtonRow>
      }
    >
      <Stage question={question} result={result} />
      <AnswerGrid
        itemIds={question.choices}
        result={result?.[0]}
        disabled={!isOpen}
        onAnswer={itemId => dispatch(answerRound([itemId]))}
      />
      {exit.isConfirming && (
        <QuitDialog
          session={session}
          onQuit={exit.confirm}
          onStay={exit.cancel}
        />
      )}
    </Screen>
  );
}
