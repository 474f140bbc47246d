import { Disc } from '../../components/Disc';
import { Fill } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { RADIUS, themedStyles } from '../../components/theme';
import { useIsShort } from '../../components/useIsShort';
import { abbreviate } from '../../redux/catalogue/catalogue';
import { lessonPlan } from '../../redux/drill/pickers/even';
import { nextLesson } from '../../redux/progress/path';
import { selectPath } from '../../redux/progress/progressSelectors';
import { useNeedsPremium } from '../useNeedsPremium';
import { useStartSession } from '../useStartSession';
import { useShownSelector } from '../useShownSelector';

/** @param {string} words */
const unbroken = words => words.replaceAll(' ', '\u00A0');

/** Starts the next lesson, or the last one again once the path is complete. */
export function ContinueCard() {
  const styles = useStyles();
  const isShort = useIsShort();
  const path = useShownSelector(selectPath);
  const start = useStartSession();
  const needsPremium = useNeedsPremium();
  const next = nextLesson(path, needsPremium);
  const lesson = next ?? path[path.length - 1].lesson;
  const isPremiumOnly = needsPremium(lesson);
  const isComplete = !next;
  const place = isComplete
    ? 'Path complete'
    : `Lesson ${lesson.place} of ${lesson.unit.lessonIds.length}`;
  return (
    <Touchable
      label={`Continue path, ${place}: ${lesson.title}${isPremiumOnly ? ', Premium' : ''}`}
      onPress={() => start(lessonPlan(lesson))}
      style={[styles.card, isShort && styles.short]}
    >
      <Fill style={styles.words}>
        <Text variant="caption" tone="onFill">
          {isComplete
            ? `${place} · Keep your ear sharp`
            : `Continue path · ${unbroken(place)}`}
        </Text>
        <Text variant="title" tone="onFill">
          {lesson.title}
        </Text>
        <Text variant="caption" tone="onFill">
          {isPremiumOnly && 'Premium · '}
          {abbreviate(lesson.itemIds)}
        </Text>
      </Fill>
      <Disc
        icon={isPremiumOnly ? 'lock-closed' : 'play'}
        fill="onFill"
        tone="accent"
        size={56}
      />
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
  short: { paddingHorizontal: 16, paddingVertical: 14 },
  words: { gap: 6 },
}));
