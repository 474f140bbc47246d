import { useState } from 'react';
import { EvenGrid } from '../../../components/layout/EvenGrid';
import { Text } from '../../../components/look/Text';
import { useIsLargeText } from '../../../components/layout/useIsLargeText';
import { useIsShort } from '../../../components/layout/useIsShort';
import { QUESTION_TAG, playStep } from '../../../redux/drill/listening';
import { notesIn } from '../../../redux/exercises/spelling';
import { useAppDispatch } from '../../../redux/app/hooks';
import { NamedKeys } from '../../shared/NamedKeys';
import { useSoundingStep } from '../../shared/useSound';
import { columnsFor } from '../stepRows';
import { StepChip } from './StepChip';

/**
 * Each chord or note of the answer, to tap and hear, over the keys of one of them.
 * @param {{explanation: import('./explain').Explanation}} props
 */
export function StepByStep({ explanation }) {
  const { answer, title, marks = [] } = explanation;
  const dispatch = useAppDispatch();
  const isShort = useIsShort();
  const columns = useIsLargeText() ? 2 : columnsFor(marks.length);
  const sounding = useSoundingStep();
  const [tapped, setTapped] = useState(
    Math.max(
      0,
      marks.findIndex(mark => mark.outcome === 'wrong'),
    ),
  );
  const shown =
    sounding?.tag === QUESTION_TAG ? Math.max(0, sounding.index) : tapped;

  return (
    <>
      <Text variant={isShort ? 'caption' : 'body'} tone="muted">
        {title}. Tap a {answer.steps[0].notes.length > 1 ? 'chord' : 'note'} to
        hear it.
      </Text>
      <EvenGrid columns={columns} gap={6}>
        {answer.steps.map((step, place) => (
          <StepChip
            key={place}
            step={step}
            place={place}
            mark={marks[place]}
            isShown={place === shown}
            onPress={() => {
              dispatch(playStep(place));
              setTapped(place);
            }}
          />
        ))}
      </EvenGrid>
      {!isShort && (
        <NamedKeys
          notes={sounding ? [] : answer.steps[shown].notes}
          mark="resting"
          others={notesIn(answer)}
          height={60}
        />
      )}
    </>
  );
}
