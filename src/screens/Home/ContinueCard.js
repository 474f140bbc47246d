import { Disc } from '../../components/Disc';
import { Fill } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { RADIUS, themedStyles } from '../../components/theme';
import { abbreviate } from '../../redux/catalogue/catalogue';

/** @param {string} words */
const unbroken = words => words.replaceAll(' ', '\u00A0');

/**
 * Starts the next lesson, or the last one again once the path is complete.
 * @param {object} props
 * @param {import('../../redux/progress/path').PathStep[]} props.path
 * @param {(lesson: import('../../redux/catalogue/catalogue').Lesson) => void} props.onStart
 */
export function ContinueCard({ path, onStart }) {
  const styles = useStyles();
  const next = path.find(({ state }) => state === 'available');
  const { lesson } = next ?? path[path.length - 1];
  const place = next
    ? `Lesson ${lesson.order} of ${path.length}`
    : 'Path complete';
  return (
    <Touchable
      label={`Continue path, ${place}: ${lesson.title}`}
      onPress={() => onStart(lesson)}
      style={styles.card}
    >
      <Fill style={styles.words}>
        <Text variant="caption" tone="onFill">
          {next
            ? `Continue path · ${unbroken(place)}`
            : `${place} · Keep your ear sharp`}
        </Text>
        <Text variant="title" tone="onFill">
          {lesson.title}
        </Text>
        <Text variant="caption" tone="onFill">
          {abbreviate(lesson.itemIds)}
        </Text>
      </Fill>
      <Disc icon="play" fill="onFill" tone="accent" size={56} />
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 20,
    paddingVertical: 24,
    borderRadius: RADIUS,
    backgroundColor: colors.accent,
  },
  words: { gap: 6 },
}));
