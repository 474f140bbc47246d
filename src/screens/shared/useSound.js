import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../redux/app/hooks';
import { stopExample } from '../../redux/examples/examples';
import { onsetsOf, secondsOf } from '../../redux/playback/steps';

export function useSilenceOnLeaving() {
  const dispatch = useAppDispatch();
  useFocusEffect(useCallback(() => () => dispatch(stopExample()), [dispatch]));
}

/**
 * Follows whatever plays: its tag, its current step and the keys to light, or
 * null in silence. During a lead the step is −1.
 */
export function useSoundingStep() {
  const sounding = useAppSelector(state => state.sound.sounding);
  const [reached, setReached] = useState({ sounding, index: -1 });

  useEffect(() => {
    const leadSeconds = secondsOf(sounding?.lead ?? []);
    const timers = onsetsOf(sounding?.steps ?? []).map((onset, index) =>
      setTimeout(
        () => setReached({ sounding, index }),
        1000 * (leadSeconds + onset),
      ),
    );
    return () => timers.forEach(clearTimeout);
  }, [sounding]);

  if (!sounding) {
    return null;
  }
  const { tag, lead, steps, lit } = sounding;
  const first = lead?.length ? -1 : 0;
  const index =
    reached.sounding === sounding ? Math.max(first, reached.index) : first;
  return { tag, index, pitches: lit?.[index] ?? steps[index]?.pitches ?? [] };
}
