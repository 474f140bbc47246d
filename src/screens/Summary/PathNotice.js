import { Notice } from '../../components/feedback/Notice';
import { useNeedsPremium } from '../shared/useNeedsPremium';
import { useNames } from '../words/names';

const MOST_NAMED = 3;

/**
 * What a pass did for the path, if anything.
 * @param {{outcome: import('../../redux/progress/outcome').LessonOutcome}} props
 */
export function PathNotice({ outcome: { unlocked, completedPath } }) {
  const needsPremium = useNeedsPremium();
  const names = useNames();
  if (completedPath) {
    return (
      <Notice
        title="Path complete"
        detail="Daily practice keeps your ear in shape, and the singing lessons are there if you want them."
        icon="trophy"
        tone="accent"
      />
    );
  }
  const titles = unlocked.map(
    lesson =>
      `${names.title(lesson)}${needsPremium(lesson) ? '\u00A0· Premium' : ''}`,
  );
  // First steps open nine units at once, which would push the rest out of view.
  const shown =
    titles.length > MOST_NAMED
      ? [
          ...titles.slice(0, MOST_NAMED - 1),
          `and ${titles.length + 1 - MOST_NAMED} more on the lesson path`,
        ]
      : titles;
  return (
    titles.length > 0 && (
      <Notice
        title={
          titles.length > 1
            ? `${titles.length} lessons unlocked`
            : 'Lesson unlocked'
        }
        detail={shown.join('\n')}
        icon="lock-open"
        tone="accent"
      />
    )
  );
}
