import { use, useEffect, useEffectEvent } from 'react';
import { PressGuard } from '../../components/controls/strayPress';
import { isScreenReaderOn } from '../../components/feedback/screenReader';
import { useAppDispatch, useAppSelector } from '../../redux/app/hooks';
import { playCorrection } from '../../redux/drill/listening';
import { selectSequel } from '../../redux/drill/sequel';

const DELAYS_MS = { correction: 500, next: 900 };

/**
 * What follows a result by itself: its correction, or the next round. Neither
 * comes while a screen reader is speaking the result.
 * @param {() => void} onNext
 */
export function useAfterResult(onNext) {
  const dispatch = useAppDispatch();
  const guard = use(PressGuard);
  const sequel = useAppSelector(selectSequel);
  const follow = useEffectEvent(() => {
    if (sequel === 'correction') {
      dispatch(playCorrection());
    } else {
      guard.noteUnbiddenChange();
      onNext();
    }
  });
  useEffect(() => {
    if (!sequel) {
      return;
    }
    let isSpoken = true;
    isScreenReaderOn().then(isOn => (isSpoken = isOn));
    const timer = setTimeout(() => isSpoken || follow(), DELAYS_MS[sequel]);
    return () => clearTimeout(timer);
  }, [sequel]);
}
