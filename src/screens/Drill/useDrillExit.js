import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { leaveDrill, pauseDrill } from '../../redux/drill/drillThunks';
import { playPrompt } from '../../redux/drill/listening';
import { useAppDispatch, useAppSelector } from '../../redux/app/hooks';

/**
 * Every way out of a drill: Quit, Android's or the browser's Back, and the last Next.
 * A completed session goes to its summary, and one that has begun asks first.
 * @param {import('../../navigation/routes').ScreenProps<'Drill'>['navigation']} navigation
 */
export function useDrillExit(navigation) {
  const dispatch = useAppDispatch();
  const run = useAppSelector(state => state.drill.run);
  const paused = useAppSelector(state => state.drill.paused);
  const isMeeting = useAppSelector(state => state.drill.isMeeting);
  const [step, setStep] = useState(
    /** @type {'staying' | 'confirming' | 'leaving'} */ ('staying'),
  );
  const completed = run?.session.state === 'completed' ? run : null;

  function confirm() {
    dispatch(leaveDrill());
    setStep('leaving');
  }

  function request() {
    if (completed || isMeeting) {
      confirm();
    } else {
      dispatch(pauseDrill());
      setStep('confirming');
    }
  }

  function cancel() {
    setStep('staying');
    if (paused) {
      dispatch(playPrompt());
    }
  }

  // The guard would stop our own move too, so it is off a render before we go.
  usePreventRemove(step !== 'leaving', request);
  useEffect(() => {
    if (step !== 'leaving') {
      return;
    }
    if (completed) {
      navigation.replace('Summary', { run: completed });
    } else {
      navigation.goBack();
    }
  }, [step, completed, navigation]);

  return { isConfirming: step === 'confirming', request, confirm, cancel };
}
