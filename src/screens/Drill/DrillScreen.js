import { useEffect } from 'react';
import { Button } from '../../components/controls/Button';
import { Screen } from '../../components/layout/Screen';
import { findLesson } from '../../redux/catalogue/lessons';
import {
  nextRound,
  prepareNextRound,
  startRounds,
} from '../../redux/drill/drillThunks';
import { useAppDispatch, useAppSelector } from '../../redux/app/hooks';
import { DrillHeader } from './DrillHeader';
import { Meeting } from './Meeting';
import { QuitDialog } from './QuitDialog';
import { Round } from './Round';
import { RoundButtons } from './RoundButtons';
import { useDrillExit } from './useDrillExit';
import { useAfterResult } from './useAfterResult';
import { useKeepAwake } from './useKeepAwake';

/** @param {import('../../navigation/routes').ScreenProps<'Drill'>} props */
export function DrillScreen({ navigation }) {
  const dispatch = useAppDispatch();
  const run = useAppSelector(state => state.drill.run);
  const question = useAppSelector(state => state.drill.question);
  const result = useAppSelector(state => state.drill.result);
  const isMeeting = useAppSelector(state => state.drill.isMeeting);
  const exit = useDrillExit(navigation);
  const next = () =>
    run?.session.state === 'completed' ? exit.request() : dispatch(nextRound());
  useKeepAwake();
  useAfterResult(next);

  useEffect(() => {
    if (result || isMeeting) {
      // On a timer, so that the screen paints first.
      const timer = setTimeout(() => dispatch(prepareNextRound()), 30);
      return () => clearTimeout(timer);
    }
  }, [dispatch, result, isMeeting]);

  if (!run || !question) {
    return null;
  }
  const { session, asked } = run;
  const lessonToMeet = isMeeting && findLesson(session.lessonId);

  return (
    <Screen
      fitted
      header={
        <DrillHeader
          session={session}
          round={isMeeting ? null : asked.length}
          onQuit={exit.request}
        />
      }
      footer={
        isMeeting ? (
          <Button
            title="Start"
            filled
            takesFocus
            wary
            onPress={() => dispatch(startRounds())}
          />
        ) : (
          <RoundButtons question={question} onNext={next} />
        )
      }
    >
      {lessonToMeet ? (
        <Meeting lesson={lessonToMeet} />
      ) : (
        <Round question={question} result={result} />
      )}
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
