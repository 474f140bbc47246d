import { useNavigation } from '@react-navigation/native';
import { AppState } from 'react-native';
import { isScreenReaderOn } from '../../components/feedback/screenReader';
import { isSung } from '../../redux/catalogue/areas';
import { leaveDrill, startSession } from '../../redux/drill/drillThunks';
import { useAppDispatch } from '../../redux/app/hooks';
import { isReadyToSing } from '../../redux/drill/singing/microphoneThunks';
import { wakeSound } from '../../redux/sound/soundThunks';
import { useNeedsPremium } from './useNeedsPremium';

/** @typedef {import('../../redux/drill/pickers/pickers').Plan} Plan */

/**
 * Gives a function that opens a session's drill, or else what must come first:
 * the Paywall, or the question of the microphone.
 * @param {'navigate' | 'replace'} [move] How the drill joins the stack.
 */
export function useStartSession(move = 'navigate') {
  const dispatch = useAppDispatch();
  const needsPremium = useNeedsPremium();
  /** @type {import('../../navigation/routes').ScreenProps<'Home'>['navigation']} */
  const navigation = useNavigation();
  /** @type {typeof navigation.replace} */
  const go = navigation[move];

  /** @param {Plan} plan */
  async function start(plan) {
    const outcome = dispatch(startSession(plan));
    if (outcome === 'locked') {
      navigation.navigate('Paywall');
    } else if (outcome === 'started') {
      // Mounting a screen holds the thread, so the first sound goes first.
      await dispatch(wakeSound());
      if (navigation.isFocused()) {
        go('Drill');
      } else {
        dispatch(leaveDrill());
      }
    }
  }

  /**
   * @param {Plan} plan
   * @param {{isAllowed: boolean}} [known] Of the microphone, if it has just been asked for.
   */
  return async (plan, known) => {
    if (!plan.pools.some(isSung) || needsPremium(plan)) {
      return start(plan);
    }
    const isReady = known?.isAllowed ?? (await dispatch(isReadyToSing()));
    const isSpoken = await isScreenReaderOn();
    if (navigation.isFocused() && AppState.currentState !== 'background') {
      return isReady
        ? start({ ...plan, isSpoken })
        : go('BeforeSinging', { plan });
    }
  };
}
