import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/layout/ButtonRow';
import { acceptsAnswer } from '../../redux/drill/drillSlice';
import { answerRound } from '../../redux/drill/drillThunks';
import { playPrompt } from '../../redux/drill/listening';
import { isFull } from '../../redux/drill/slots';
import { useAppDispatch, useAppSelector } from '../../redux/app/hooks';

/**
 * Replay, Skip and Next, each in its place. A line has Check there until it is scored.
 * @param {{onNext: () => void}} props
 */
export function RoundButtons({ onNext }) {
  const dispatch = useAppDispatch();
  const isOpen = useAppSelector(state => acceptsAnswer(state.drill));
  const hasResult = useAppSelector(state => state.drill.result !== null);
  const slots = useAppSelector(state => state.drill.slots);
  const isLine = slots.answerIds.length > 1;
  const canCheck = isOpen && isFull(slots);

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
        onPress={() => dispatch(answerRound([]))}
      />
      {isLine && !hasResult ? (
        <Button
          key="check"
          title="Check"
          filled
          disabled={!canCheck}
          takesFocus={canCheck && slots.cursor === null}
          onPress={() => dispatch(answerRound(slots.answerIds))}
        />
      ) : (
        <Button
          key="next"
          title="Next"
          filled
          wary={isLine}
          disabled={!hasResult}
          takesFocus={hasResult}
          onPress={onNext}
        />
      )}
    </ButtonRow>
  );
}
