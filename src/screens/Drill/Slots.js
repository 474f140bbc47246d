import { View } from 'react-native';
import { EvenGrid } from '../../components/layout/EvenGrid';
import { Text } from '../../components/look/Text';
import { Touchable } from '../../components/controls/Touchable';
import { capitalised } from '../../components/look/format';
import { themedStyles } from '../../components/look/theme';
import { useIsLargeText } from '../../components/layout/useIsLargeText';
import { getItem } from '../../redux/catalogue/catalogue';
import { slotChosen } from '../../redux/drill/drillSlice';
import { useAppDispatch, useAppSelector } from '../../redux/app/hooks';
import { TRACK_LOOKS } from '../words/tracks';
import { columnsFor } from './stepRows';

/**
 * A slot for each part of a line, after any chord that is given.
 * @param {{question: import('../../redux/exercises/exercises').Question}} props
 */
export function Slots({ question }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isLargeText = useIsLargeText();
  const { answerIds, cursor } = useAppSelector(state => state.drill.slots);
  const { steps, parts, choices } = question;
  const noun = capitalised(TRACK_LOOKS[getItem(choices[0]).track].noun);

  return (
    <EvenGrid columns={columnsFor(steps.length)} gap={6}>
      {steps.slice(0, parts[0].step).map(({ label }, step) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${noun} ${step + 1} is given: the tonic`}
          style={styles.slot}
        >
          <Text variant="label" tone="muted">
            {label}
          </Text>
        </View>
      ))}
      {parts.map(({ step }, part) => {
        const answerId = answerIds[part];
        const item = answerId === null ? undefined : getItem(answerId);
        const isNext = part === cursor;
        return (
          <Touchable
            key={step}
            label={`${noun} ${step + 1}: ${item?.spoken ?? 'empty'}${isNext ? ', chosen' : ''}`}
            onPress={() => dispatch(slotChosen(part))}
            style={[styles.slot, item && styles.filled, isNext && styles.next]}
          >
            <Text variant="label" tone={isNext ? 'ink' : 'accent'}>
              {item?.abbrev ?? (isNext ? '?' : ' ')}
            </Text>
            {item?.solfege && !isLargeText && (
              <Text variant="caption" tone={isNext ? 'ink' : 'muted'}>
                {item.solfege}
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
