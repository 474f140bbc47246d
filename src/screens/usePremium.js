import { useNavigation } from '@react-navigation/native';
import { startSession } from '../redux/drill/drillThunks';
import { isLocked } from '../redux/entitlement/access';
import { useAppDispatch, useAppSelector } from '../redux/hooks';

/** Gives a function that says whether something needs Premium that the learner lacks. */
export function useIsLocked() {
  const active = useAppSelector(state => state.entitlement.active);
  /** @param {import('../redux/entitlement/access').Feature} feature */
  return feature => isLocked({ active }, feature);
}

/**
 * Gives a function that opens a session's drill, or the Paywall if it is locked.
 * @param {'navigate' | 'replace'} [move] How the drill joins the stack.
 */
export function useStartSession(move = 'navigate') {
  const dispatch = useAppDispatch();
  /** @type {import('../navigation/routes').ScreenProps<'Home'>['navigation']} */
  const navigation = useNavigation();
  /** @param {import('../redux/drill/session').Setup} setup */
  return setup => {
    const outcome = dispatch(startSession(setup));
    if (outcome === 'locked') {
      navigation.navigate('Paywall');
    } else if (outcome === 'started' && move === 'replace') {
      navigation.replace('Drill');
    } else if (outcome === 'started') {
      navigation.navigate('Drill');
    }
  };
}
