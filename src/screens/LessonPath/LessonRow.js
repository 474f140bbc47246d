import { View, useWindowDimensions } from 'react-native';
import { Disc } from '../../components/look/Disc';
import { Fill } from '../../components/layout/Row';
import { Stars } from '../../components/feedback/Stars';
import { Text } from '../../components/look/Text';
import { Touchable } from '../../components/controls/Touchable';
import { percent } from '../../components/look/format';
import { RADIUS, themedStyles } from '../../components/look/theme';
import { getItem } from '../../redux/catalogue/catalogue';
import { starsFor } from '../../redux/progress/path';
import { useNames } from '../words/names';
import { soundsLine } from '../words/soundsLine';

const DISCS = /** @type {const} */ ({
  passed: { icon: 'checkmark', fill: 'right' },
  cleared: { icon: 'checkmark', fill: 'line', tone: 'muted' },
  current: { icon: 'play', fill: 'accent' },
  available: { icon: 'play', fill: 'line', tone: 'accent' },
  locked: { icon: 'lock-closed', fill: 'line', tone: 'muted' },
});

/** Narrower than this, in units of the text's size, the score goes under the title. */
const SIDE_BY_SIDE_WIDTH = 300;

/**
 * @param {object} props
 * @param {import('../../redux/progress/path').PathStep} props.step
 * @param {boolean} props.isCurrent
 * @param {boolean} props.needsPremium
 * @param {() => void} props.onPress
 */
export function LessonRow({ step, isCurrent, needsPremium, onPress }) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < SIDE_BY_SIDE_WIDTH;
  const { lesson, state, isDone, bestAccuracy } = step;
  const isExcused = isDone && state !== 'passed';
  const best = bestAccuracy === undefined ? '' : percent(bestAccuracy);
  const title = useNames().title(lesson);
  const stars = starsFor(bestAccuracy ?? 0);
  const sounds = lesson.itemIds.map(id => getItem(id).spoken).join(', ');

  const standing = (
    <View style={isStacked ? styles.under : styles.beside}>
      {stars > 0 && <Stars count={stars} size={14} />}
      {best !== '' && (
        <Text variant="caption" tone="muted">
          {best}
        </Text>
      )}
      {isExcused && !needsPremium && (
        <Text variant="caption" tone="muted">
          Cleared
        </Text>
      )}
      {(needsPremium || state === 'locked') && (
        <Text variant="captionBold" tone="accent">
          {needsPremium ? 'Premium' : 'Skip ahead'}
        </Text>
      )}
    </View>
  );
  return (
    <Touchable
      label={`${title}, ${state}${isExcused ? ', cleared' : ''}${best && `, best ${best}`}${needsPremium ? ', Premium' : ''}`}
      accessibilityHint={stars > 0 ? `${stars} of 3 stars. ${sounds}` : sounds}
      onPress={onPress}
      style={[styles.row, isCurrent && styles.current]}
    >
      <Disc
        {...DISCS[isCurrent ? 'current' : isExcused ? 'cleared' : state]}
        size={34}
      />
      <Fill>
        <Text variant="label" tone={state === 'locked' ? 'muted' : 'ink'}>
          {lesson.place}.&nbsp;{title}
        </Text>
        <Text variant="caption" tone="muted">
          {soundsLine(lesson)}
        </Text>
        {isStacked && standing}
      </Fill>
      {!isStacked && standing}
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 6,
    paddingVertical: 7,
    borderRadius: RADIUS - 3,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  current: { borderColor: colors.accent },
  beside: { alignItems: 'flex-end' },
  under: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
}));
