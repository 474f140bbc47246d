import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { stopExample } from '../redux/examples/examples';
import { onsetsOf } from '../redux/playback/steps';

export function useSilenceOnLeaving() {
  const dispatch = useAppDispatch();
  useFocusEffect(useCallback(() => () => dispatch(stopExample()), [dispatch]));
}

/**
 * Follows a sound as it plays: its current step and that step's pitches, or
 * null while it is silent.
 * @param {string} tag
 */
export function useSoundingStep(tag) {
  const sounding = useAppSelector(({ playback }) =>
    playback.sounding?.tag === tag ? playback.sounding : null,
  );
  const [reached, setReached] = useState({ sounding, index: 0 });

  useEffect(() => {
    const timers = onsetsOf(sounding?.steps ?? []).map((onset, index) =>
      setTimeout(() => setReached({ sounding, index }), 1000 * onset),
    );
    return () => timers.forEach(clearTimeout);
  }, [sounding]);

  const index = reached.sounding === sounding ? reached.index : 0;
  return sounding && { index, pitches: sounding.steps[index].pitches };
}
