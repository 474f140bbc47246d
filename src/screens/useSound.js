import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { stopExample } from '../redux/playback/examples';
import { stepSeconds, stepsOf } from '../redux/playback/notes';

export function useSilenceOnLeaving() {
  const dispatch = useAppDispatch();
  useFocusEffect(useCallback(() => () => dispatch(stopExample()), [dispatch]));
}

/**
 * Follows a sound as it plays: its current step and that step's pitches, or
 * null while it is silent.
 * @param {string} itemId
 */
export function useSoundingStep(itemId) {
  const tempoBpm = useAppSelector(state => state.settings.tempoBpm);
  const sounding = useAppSelector(({ playback }) =>
    playback.sounding?.prompt.itemId === itemId ? playback.sounding : null,
  );
  const [reached, setReached] = useState({ sounding, index: 0 });

  useEffect(() => {
    if (!sounding) {
      return;
    }
    const stepMs = 1000 * stepSeconds(sounding.prompt, tempoBpm);
    const timers = stepsOf(sounding.prompt).map((_, index) =>
      setTimeout(() => setReached({ sounding, index }), index * stepMs),
    );
    return () => timers.forEach(clearTimeout);
  }, [sounding, tempoBpm]);

  const index = reached.sounding === sounding ? reached.index : 0;
  return sounding && { index, pitches: stepsOf(sounding.prompt)[index] };
}
