import { useNavigation } from '@react-navigation/native';
import { startSession } from '../redux/drill/drillThunks';
import { lessonSetup } from '../redux/drill/session';
import { useAppDispatch } from '../redux/hooks';

/** Gives a function that starts a lesson and opens its drill. */
export function useStartLesson() {
  const dispatch = useAppDispatch();
  /** @type {import('../navigation/routes').ScreenProps<'Home'>['navigation']} */
  const navigation = useNavigation();
  /** @param {import('../redux/catalogue/catalogue').Lesson} lesson */
  return lesson => {
    dispatch(startSession(lessonSetup(lesson)));
    navigation.navigate('Drill');
  };
}
