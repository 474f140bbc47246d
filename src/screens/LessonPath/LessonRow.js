import { Disc } from '../../components/Disc';
import { Fill } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { percent } from '../../components/format';
import { RADIUS, themedStyles } from '../../components/theme';
import { useIsLargeText } from '../../components/useIsLargeText';
import { abbreviate, getItem } from '../../redux/catalogue/catalogue';

const DISCS = /** @type {const} */ ({
  passed: { icon: 'checkmark', fill: 'right' },
  available: { icon: 'play', fill: 'accent' },
  locked: { icon: 'lock-closed', fill: 'line', tone: 'muted' },
});

/** @param {import('../../redux/progress/path').PathStep & {needsPremium: boolean, onPress: () => void}} props */
export function LessonRow({
  lesson,
  state,
  bestAccuracy,
  needsPremium,
  onPress,
}) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const best = bestAccuracy === undefined ? '' : percent(bestAccuracy);
  const score = best !== '' && <Text variant="label">{best}</Text>;
  return (
    <Touchable
      label={`${lesson.title}, ${state}${best && `, best ${best}`}${needsPremium ? ', Premium' : ''}`}
      accessibilityHint={lesson.itemIds
        .map(id => getItem(id).spoken)
        .join(', ')}
      // A Premium lesson leads to the Paywall from anywhere on the path.
      disabled={state === 'locked' && !needsPremium}
      onPress={onPress}
      style={[styles.row, state === 'available' && styles.available]}
    >
      <Disc {...DISCS[state]} />
      <Fill>
        <Text variant="label" tone={state === 'locked' ? 'muted' : 'ink'}>
          {lesson.title}
        </Text>
        <Text variant="caption" tone="muted">
          {abbreviate(lesson.itemIds)}
        </Text>
        {needsPremium && (
          <Text variant="captionBold" tone="accent">
            Premium
          </Text>
        )}
        {isLargeText && score}
      </Fill>
      {!isLargeText && score}
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: 12,
    borderRadius: RADIUS,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  available: { borderColor: colors.accent, backgroundColor: colors.surface },
}));
