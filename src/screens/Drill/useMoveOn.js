import { use, useEffect, useEffectEvent } from 'react';
import { isScreenReaderOn } from '../../components/feedback/screenReader';
import { PressGuard } from '../../components/controls/strayPress';
import { useAppSelector } from '../../redux/app/hooks';

const BEAT_MS = 900;

/**
 * Move on when right: goes on a beat after a right answer, unless the learner
 * listens again, is interrupted or has a screen reader speaking the result.
 * @param {() => void} onNext
 */
export function useMoveOn(onNext) {
  const guard = use(PressGuard);
  const moveOn = useEffectEvent(() => {
    guard.noteUnbiddenChange();
    onNext();
  });
  const isDue = useAppSelector(
    ({ settings, drill }) =>
      settings.movesOn &&
      !drill.lingers &&
      drill.result?.every(attempt => attempt.correct),
  );
  useEffect(() => {
    if (!isDue) {
      return;
    }
    let isSpoken = true;
    isScreenReaderOn().then(isOn => (isSpoken = isOn));
    const timer = setTimeout(() => isSpoken || moveOn(), BEAT_MS);
    return () => clearTimeout(timer);
  }, [isDue]);
}
