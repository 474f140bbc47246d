import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../../redux/app/hooks';
import { getItem } from '../../../redux/catalogue/catalogue';
import { HELD } from '../../../redux/drill/slots';
import { beatsInBar } from '../../../redux/exercises/rhythm/patterns';
import { PatternSign } from '../../shared/staff/PatternSign';
import { Prompt } from '../Prompt';
import { Slot } from './Slot';
import { Undo, slots } from './slots';

/** @param {{question: import('./inputs').Question}} props */
function Ask({ question: { passage } }) {
  const answerIds = useAppSelector(state => state.drill.slots.answerIds);
  const inBar = beatsInBar(passage);
  const length = inBar === answerIds.length ? 'One bar' : 'Two bars';
  return (
    <>
      <Prompt
        title="Which rhythm?"
        detail={`${length} of ${passage.metre}`}
        sharesStage
      />
      <View style={styles.row}>
        {answerIds.map((id, beat) => {
          const isLong = answerIds[beat + 1] === HELD;
          return (
            id !== HELD && (
              <View
                key={beat}
                style={[
                  isLong ? styles.long : styles.short,
                  beat === inBar && styles.barLine,
                ]}
              >
                <Slot
                  place={beat}
                  name={
                    isLong
                      ? `Beats ${beat + 1} and ${beat + 2}`
                      : `Beat ${beat + 1}`
                  }
                  holds={id ? getItem(id).spoken : undefined}
                >
                  {tone => id && <PatternSign itemId={id} tone={tone} />}
                </Slot>
              </View>
            )
          );
        })}
      </View>
      <Undo />
    </>
  );
}

/**
 * As for a line, with a slot for each beat.
 * @type {import('./inputs').Input}
 */
export const beats = { ...slots, Ask };

const styles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: 60 },
  short: { flex: 1 },
  long: { flex: 2 },
  barLine: { marginLeft: 10 },
});
