import { useRef, useState } from 'react';
import { View } from 'react-native';
import { BackHeader, Screen } from '../../components/layout/Screen';
import { UNITS } from '../../redux/catalogue/lessons';
import { lessonPlan } from '../../redux/drill/pickers/even';
import { countDone, nextLesson } from '../../redux/progress/path';
import { selectPath } from '../../redux/progress/progressSelectors';
import { useNeedsPremium } from '../shared/useNeedsPremium';
import { useShownSelector } from '../shared/useShownSelector';
import { useStartSession } from '../shared/useStartSession';
import { LessonRow } from './LessonRow';
import { SkipAheadDialog } from './SkipAheadDialog';
import { UnitCard } from './UnitCard';

/** @typedef {import('../../redux/catalogue/lessons').Lesson} Lesson */

/** @param {import('../../navigation/routes').ScreenProps<'LessonPath'>} props */
export function LessonPathScreen({ navigation }) {
  const path = useShownSelector(selectPath);
  const needsPremium = useNeedsPremium();
  const start = useStartSession();
  const current = nextLesson(path, needsPremium);
  const currentRow = useRef(/** @type {View | null} */ (null));
  const [skipTo, setSkipTo] = useState(/** @type {Lesson | null} */ (null));
  // A unit is open while it holds the current lesson, until the learner says otherwise.
  const [chosen, setChosen] = useState(
    /** @type {Record<string, boolean>} */ ({}),
  );

  /** @param {import('../../redux/progress/path').PathStep} step */
  function rowOf(step) {
    const { lesson, state } = step;
    const isCurrent = lesson === current;
    return (
      <View
        key={lesson.id}
        ref={isCurrent ? currentRow : null}
        collapsable={false}
      >
        <LessonRow
          step={step}
          isCurrent={isCurrent}
          needsPremium={needsPremium(lesson)}
          onPress={() =>
            state === 'locked' ? setSkipTo(lesson) : start(lessonPlan(lesson))
          }
        />
      </View>
    );
  }

  return (
    <Screen
      header={<BackHeader title="Lesson path" onBack={navigation.goBack} />}
      scrollKey={current}
      scrollTarget={currentRow}
    >
      {UNITS.map(unit => {
        const steps = path.filter(({ lesson }) => lesson.unit === unit);
        const isOpen = chosen[unit.id] ?? unit === current?.unit;
        return (
          <UnitCard
            key={unit.id}
            unit={unit}
            done={countDone(steps)}
            needsPremium={steps.every(({ lesson }) => needsPremium(lesson))}
            isOpen={isOpen}
            onToggle={() => setChosen({ ...chosen, [unit.id]: !isOpen })}
          >
            {steps.map(rowOf)}
          </UnitCard>
        );
      })}
      {skipTo && (
        <SkipAheadDialog
          lesson={skipTo}
          needsPremium={needsPremium(skipTo)}
          onSkip={() => {
            setSkipTo(null);
            start(lessonPlan(skipTo));
          }}
          onDismiss={() => setSkipTo(null)}
        />
      )}
    </Screen>
  );
}
