import { useEffect } from 'react';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Screen } from '../../components/Screen';
import { peersOf } from '../../redux/catalogue/catalogue';
import { acceptsAnswer, resultOf } from '../../redux/drill/drillSlice';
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
  const drill = useAppSelector(state => state.drill);
  const exit = useDrillExit(navigation);
  const result = resultOf(drill);
  useKeepAwake();

  useEffect(() => {
    // On a timer, so that the result paints first.
    const timer = result && setTimeout(() => dispatch(prepareNextRound()), 30);
    return () => clearTimeout(timer);
  }, [dispatch, result]);

  const { session, round } = drill;
  if (!session) {
    return null;
  }
  const prompt = drill.prompts[round];
  const isLocked = !acceptsAnswer(drill);
  const isComplete = session.state === 'completed';

  return (
    <Screen
      fitted
      header={
        <DrillHeader session={session} round={round} onQuit={exit.request} />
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
            disabled={isLocked}
            onPress={() => dispatch(answerRound(null))}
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
      <Stage prompt={prompt} result={result} paused={drill.paused} />
      <AnswerGrid
        itemIds={peersOf(prompt.itemId, session.itemIds)}
        result={result}
        disabled={isLocked}
        onAnswer={itemId => dispatch(answerRound(itemId))}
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
