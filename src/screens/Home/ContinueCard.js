import { lessonPlan } from '../../redux/drill/pickers/even';
import { useNames } from '../words/names';
import { soundsLine } from '../words/soundsLine';
import { useNeedsPremium } from '../shared/useNeedsPremium';
import { useStartSession } from '../shared/useStartSession';
import { StartCard } from './StartCard';

/** @param {string} words */
const unbroken = words => words.replaceAll(' ', '\u00A0');

/** @param {{lesson: import('../../redux/catalogue/lessons').Lesson}} props */
export function ContinueCard({ lesson }) {
  const start = useStartSession();
  const isLocked = useNeedsPremium()(lesson);
  const title = useNames().title(lesson);
  const { unit } = lesson;
  const place = `${lesson.place} of ${unit.lessonIds.length}`;
  return (
    <StartCard
      isMain
      isLocked={isLocked}
      label={`Continue path, Lesson ${place} in ${unit.title}: ${title}${isLocked ? ', Premium' : ''}`}
      lead={`Continue path · ${unit.title}, ${unbroken(`lesson ${place}`)}`}
      title={title}
      detail={isLocked ? `Premium · ${soundsLine(lesson)}` : soundsLine(lesson)}
      onPress={() => start(lessonPlan(lesson))}
    />
  );
}
