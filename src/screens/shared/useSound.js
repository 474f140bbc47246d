import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../redux/app/hooks';
import { stopExample } from '../../redux/examples/examples';
import { pitchesIn } from '../../redux/music/passage';
import { onsetsOf, perform, secondsOf } from '../../redux/playback/steps';

export function useSilenceOnLeaving() {
  const dispatch = useAppDispatch();
  useFocusEffect(useCallback(() => () => dispatch(stopExample()), [dispatch]));
}

/**
 * Follows whatever plays: its tag, its current event and the keys to light, or
 * null in silence. During a lead the event is −1.
 */
export function useSoundingEvent() {
  const sounding = useAppSelector(state => state.sound.sounding);
  const [reached, setReached] = useState({ sounding, index: -1 });

  useEffect(() => {
    if (!sounding) {
      return;
    }
    const { lead, passage } = sounding;
    const leadSeconds = lead ? secondsOf(perform(lead)) : 0;
    const timers = onsetsOf(perform(passage)).map((onset, index) =>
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
  const { tag, lead, passage, lit } = sounding;
  const first = lead ? -1 : 0;
  const index =
    reached.sounding === sounding ? Math.max(first, reached.index) : first;
  const pitches =
    index < 0 ? [] : (lit?.[index] ?? pitchesIn(passage.events[index]));
  return { tag, index, pitches };
}

/**
 * The event that is sounding, if the sound has this tag and is past its lead.
 * @param {string} tag
 */
export function useLitEvent(tag) {
  const sounding = useSoundingEvent();
  return sounding?.tag === tag && sounding.index >= 0
    ? sounding.index
    : undefined;
}
