import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { useIsShort } from '../../../components/useIsShort';
import { QUESTION_TAG, playStep } from '../../../redux/drill/drillThunks';
import { notesIn } from '../../../redux/exercises/spelling';
import { useAppDispatch } from '../../../redux/hooks';
import { NamedKeys } from '../../NamedKeys';
import { useSoundingStep } from '../../useSound';
import { StepChip } from './StepChip';

/**
 * Each chord of the answer, to tap and hear, over the keys of one of them.
 * @param {{explanation: import('./explain').Explanation}} props
 */
export function StepByStep({ explanation }) {
  const { answer, guess, title } = explanation;
  const dispatch = useAppDispatch();
  const isShort = useIsShort();
  const sounding = useSoundingStep();
  const said = answer.steps.map(({ label }, place) => {
    const guessed = guess?.steps[place]?.label;
    return guessed === label ? undefined : guessed;
  });
  const [tapped, setTapped] = useState(Math.max(0, said.findIndex(Boolean)));
  const shown = sounding?.tag === QUESTION_TAG ? sounding.index : tapped;

  return (
    <>
      <Text variant={isShort ? 'caption' : 'body'} tone="muted">
        {title}. Tap a chord to hear it.
      </Text>
      <View style={styles.chips}>
        {answer.steps.map((step, place) => (
          <StepChip
            key={place}
            step={step}
            place={place}
            said={said[place]}
            isShown={place === shown}
            onPress={() => {
              dispatch(playStep(place));
              setTapped(place);
            }}
          />
        ))}
      </View>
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

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
