import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/layout/ButtonRow';
import { acceptsAnswer } from '../../redux/drill/drillSlice';
import { answerRound } from '../../redux/drill/drillThunks';
import { playPrompt } from '../../redux/drill/listening';
import { useAppDispatch, useAppSelector } from '../../redux/app/hooks';
import { INPUTS } from './inputs/inputs';

/**
 * Replay, Skip and Next, each in its place. An input may have its own button there until the result.
 * @param {{question: import('../../redux/exercises/shapes').Question, onNext: () => void}} props
 */
export function RoundButtons({ question, onNext }) {
  const dispatch = useAppDispatch();
  const isOpen = useAppSelector(state => acceptsAnswer(state.drill));
  const hasResult = useAppSelector(state => state.drill.result !== null);
  const { Submit } = INPUTS[question.input.kind];

  return (
    <ButtonRow minWidth={84}>
      <Button
        title="Replay"
        icon="refresh"
        onPress={() => dispatch(playPrompt())}
      />
      <Button
        title="Skip"
        icon="play-skip-forward"
        wary
        disabled={!isOpen}
        onPress={() => dispatch(answerRound(null))}
      />
      {Submit && !hasResult ? (
        <Submit />
      ) : (
        <Button
          title="Next"
          filled
          wary={Boolean(Submit)}
          disabled={!hasResult}
          takesFocus={hasResult}
          onPress={onNext}
        />
      )}
    </ButtonRow>
  );
}
