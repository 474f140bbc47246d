import { useNavigation } from '@react-navigation/native';
import { leaveDrill, startSession } from '../../redux/drill/drillThunks';
import { useAppDispatch } from '../../redux/app/hooks';
import { wakeSound } from '../../redux/sound/soundThunks';

/**
 * Gives a function that opens a session's drill, or the Paywall if it is locked.
 * @param {'navigate' | 'replace'} [move] How the drill joins the stack.
 */
export function useStartSession(move = 'navigate') {
  const dispatch = useAppDispatch();
  /** @type {import('../../navigation/routes').ScreenProps<'Home'>['navigation']} */
  const navigation = useNavigation();

  /** Mounting a screen holds the thread, so the first sound goes first. */
  async function openDrill() {
    await dispatch(wakeSound());
    if (!navigation.isFocused()) {
      dispatch(leaveDrill());
    } else if (move === 'replace') {
      navigation.replace('Drill');
    } else {
      navigation.navigate('Drill');
    }
  }

  /** @param {import('../../redux/drill/pickers/pickers').Plan} plan */
  return plan => {
    const outcome = dispatch(startSession(plan));
    if (outcome === 'locked') {
      navigation.navigate('Paywall');
    } else if (outcome === 'started') {
      openDrill();
    }
  };
}
