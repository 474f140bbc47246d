import { View } from 'react-native';
import { EvenGrid } from '../../../components/layout/EvenGrid';
import { Text } from '../../../components/look/Text';
import { Touchable } from '../../../components/controls/Touchable';
import { capitalised } from '../../../components/look/format';
import { themedStyles } from '../../../components/look/theme';
import { useIsLargeText } from '../../../components/layout/useIsLargeText';
import { getItem } from '../../../redux/catalogue/catalogue';
import { slotChosen } from '../../../redux/drill/drillSlice';
import { useAppDispatch, useAppSelector } from '../../../redux/app/hooks';
import { useNames } from '../../words/names';
import { nounOf } from './askWords';

/** Targets of 48 dp, edge to edge, across the smallest phone. */
const MOST_IN_A_ROW = 6;

/**
 * A slot for each part of a line, after any chord that is given.
 * @param {{question: import('../../../redux/exercises/shapes').Question}} props
 */
export function SlotRow({ question }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const names = useNames();
  const isLargeText = useIsLargeText();
  const { answerIds, cursor } = useAppSelector(state => state.drill.slots);
  const {
    passage: { events },
    parts,
  } = question;
  const noun = capitalised(nounOf(question));
  const given = events.slice(0, parts[0].event);
  const count = given.length + parts.length;
  const rows = Math.ceil(count / MOST_IN_A_ROW);

  return (
    <EvenGrid columns={Math.ceil(count / rows)} gap={0}>
      {given.map(names.label).map((label, event) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${noun} ${event + 1} is given: the tonic`}
          style={styles.target}
        >
          <View style={styles.slot}>
            <Text variant="label" tone="muted">
              {label}
            </Text>
          </View>
        </View>
      ))}
      {parts.map(({ event }, part) => {
        const answerId = answerIds[part];
        const item = answerId === null ? undefined : getItem(answerId);
        const solfege = item && names.solfege(item, question.lead?.key.quality);
        const isNext = part === cursor;
        return (
          <Touchable
            key={event}
            label={`${noun} ${given.length + part + 1}: ${item?.spoken ?? 'empty'}${isNext ? ', chosen' : ''}`}
            onPress={() => dispatch(slotChosen(part))}
            style={styles.target}
          >
            <View
              style={[
                styles.slot,
                item && styles.filled,
                isNext && styles.next,
              ]}
            >
              <Text variant="label" tone={isNext ? 'ink' : 'accent'}>
                {item ? names.abbrev(item) : isNext ? '?' : ' '}
              </Text>
              {solfege && !isLargeText && (
                <Text variant="caption" tone={isNext ? 'ink' : 'muted'}>
                  {solfege}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </EvenGrid>
  );
}

const useStyles = themedStyles(colors => ({
  target: { flexGrow: 1, padding: 2 },
  slot: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 10,
    borderTopRightRadius: 10,
    borderWidth: 2,
    borderColor: 'transparent',
    borderBottomColor: colors.muted,
    backgroundColor: `${colors.line}66`,
  },
  filled: { borderBottomColor: colors.accent, backgroundColor: colors.surface },
  next: {
    borderColor: colors.accent,
    borderBottomColor: colors.accent,
    backgroundColor: `${colors.accent}33`,
  },
}));
