import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { stopExample } from '../redux/examples/examples';
import { onsetsOf } from '../redux/playback/steps';

export function useSilenceOnLeaving() {
  const dispatch = useAppDispatch();
  useFocusEffect(useCallback(() => () => dispatch(stopExample()), [dispatch]));
}

/** Follows whatever plays: its tag, its current step and the keys to light, or null in silence. */
export function useSoundingStep() {
  const sounding = useAppSelector(state => state.playback.sounding);
  const [reached, setReached] = useState({ sounding, index: 0 });

  useEffect(() => {
    const timers = onsetsOf(sounding?.steps ?? []).map((onset, index) =>
      setTimeout(() => setReached({ sounding, index }), 1000 * onset),
    );
    return () => timers.forEach(clearTimeout);
  }, [sounding]);

  const index = reached.sounding === sounding ? reached.index : 0;
  return (
    sounding && {
      tag: sounding.tag,
      index,
      pitches: sounding.lit?.[index] ?? sounding.steps[index].pitches,
    }
  );
}
