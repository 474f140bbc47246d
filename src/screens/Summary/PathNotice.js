import { Notice } from '../../components/feedback/Notice';
import { useNeedsPremium } from '../shared/useNeedsPremium';

/**
 * What a pass did for the path, if anything.
 * @param {{outcome: import('../../redux/progress/outcome').LessonOutcome}} props
 */
export function PathNotice({ outcome: { unlocked, completedPath } }) {
  const needsPremium = useNeedsPremium();
  if (completedPath) {
    return (
      <Notice
        title="Path complete"
        detail="You have passed every lesson."
        icon="trophy"
        tone="accent"
      />
    );
  }
  const titles = unlocked.map(
    lesson => `${lesson.title}${needsPremium(lesson) ? ' · Premium' : ''}`,
  );
  return (
    titles.length > 0 && (
      <Notice
        title={
          titles.length > 1
            ? `${titles.length} lessons unlocked`
            : 'Lesson unlocked'
        }
        detail={titles.join('\n')}
        icon="lock-open"
        tone="accent"
      />
    )
  );
}
