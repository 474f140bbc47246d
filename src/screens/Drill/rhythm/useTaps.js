import { use, useEffect, useEffectEvent, useState } from 'react';
import { PressGuard } from '../../../components/controls/strayPress';
import { useAppDispatch, useAppSelector } from '../../../redux/app/hooks';
import { answerRound } from '../../../redux/drill/drillThunks';
import { rhythmOf } from '../../../redux/exercises/rhythm/tapping';
import { silenceAfter } from '../../../redux/taps/markTaps';

/** Closer than this, two fingers came down together. */
const TOGETHER_MS = 50;
/** Twice the longest rhythm. The answer ends here, so that marking stays quick. */
const MOST_TAPS = 34;

/**
 * The taps so far, which answer the round once a silence has followed them.
 * Replay and a pause both drop them.
 * @param {import('../../../redux/exercises/shapes').Question} question
 * @param {boolean} isOpen
 */
export function useTaps(question, isOpen) {
  const dispatch = useAppDispatch();
  const guard = use(PressGuard);
  const sound = useAppSelector(state => state.sound.soundsStarted);
  const [tapped, setTapped] = useState({
    sound,
    taps: /** @type {number[]} */ ([]),
  });
  const taps = isOpen && tapped.sound === sound ? tapped.taps : [];
  const count = taps.length;
  const startOver = () => setTapped({ sound, taps: [] });

  /** @param {number} ms */
  const add = ms =>
    setTapped(last => {
      const earlier = last.sound === sound ? last.taps : [];
      const isTogether = ms - (earlier.at(-1) ?? -Infinity) < TOGETHER_MS;
      return isTogether || earlier.length === MOST_TAPS
        ? last
        : { sound, taps: [...earlier, ms] };
    });

  function finish() {
    // The result takes the pad's place, perhaps under a finger that is still tapping.
    guard.ignoreAll();
    startOver();
    dispatch(answerRound({ taps }));
  }

  const awaitMore = useEffectEvent(() =>
    setTimeout(
      finish,
      count < MOST_TAPS ? silenceAfter(rhythmOf(question), taps) : 0,
    ),
  );
  useEffect(() => {
    if (count > 0) {
      const timer = awaitMore();
      return () => clearTimeout(timer);
    }
  }, [count]);

  return { count, add, startOver };
}
