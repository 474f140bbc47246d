import { useNavigation } from '@react-navigation/native';
import { startSession } from '../redux/drill/drillThunks';
import { useAppDispatch } from '../redux/hooks';

/**
 * Gives a function that opens a session's drill, or the Paywall if it is locked.
 * @param {'navigate' | 'replace'} [move] How the drill joins the stack.
 */
export function useStartSession(move = 'navigate') {
  const dispatch = useAppDispatch();
  /** @type {import('../navigation/routes').ScreenProps<'Home'>['navigation']} */
  const navigation = useNavigation();
  /** @param {import('../redux/drill/pickers/pickers').Plan} plan */
  return plan => {
    const outcome = dispatch(startSession(plan));
    if (outcome === 'locked') {
      navigation.navigate('Paywall');
    } else if (outcome === 'started' && move === 'replace') {
      navigation.replace('Drill');
    } else if (outcome === 'started') {
      navigation.navigate('Drill');
    }
  };
}
