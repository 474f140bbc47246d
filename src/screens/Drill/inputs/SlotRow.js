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
import { columnsFor } from '../eventRows';
import { nounOf } from './askWords';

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

  return (
    <EvenGrid columns={columnsFor(events.length)} gap={6}>
      {events
        .slice(0, parts[0].event)
        .map(names.label)
        .map((label, event) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${noun} ${event + 1} is given: the tonic`}
            style={styles.slot}
          >
            <Text variant="label" tone="muted">
              {label}
            </Text>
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
            label={`${noun} ${event + 1}: ${item?.spoken ?? 'empty'}${isNext ? ', chosen' : ''}`}
            onPress={() => dispatch(slotChosen(part))}
            style={[styles.slot, item && styles.filled, isNext && styles.next]}
          >
            <Text variant="label" tone={isNext ? 'ink' : 'accent'}>
              {item ? names.abbrev(item) : isNext ? '?' : ' '}
            </Text>
            {solfege && !isLargeText && (
              <Text variant="caption" tone={isNext ? 'ink' : 'muted'}>
                {solfege}
              </Text>
            )}
          </Touchable>
        );
      })}
    </EvenGrid>
  );
}

const useStyles = themedStyles(colors => ({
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
