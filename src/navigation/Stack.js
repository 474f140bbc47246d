import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useColors } from '../components/look/theme';
import { useReducedMotion } from '../components/feedback/useReducedMotion';
import { leaveDrill } from '../redux/drill/drillThunks';
import { useAppDispatch } from '../redux/app/hooks';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { useAfterPaint } from '../screens/shared/useAfterPaint';
import { createStack } from './createStack';
import { loadScreens, screenFor } from './screenLoader';
import { useBrowserHistory } from './useBrowserHistory';

/** @type {ReturnType<typeof createStack<import('./routes').Routes>>} */
const { Navigator, Screen } = createStack();

/** @type {import('./routes').LaterRoute[]} */
const LATER_ROUTES = [
  'Drill',
  'LessonPath',
  'Summary',
  'Custom',
  'Learn',
  'Sound',
  'Song',
  'Word',
  'BeforeSinging',
  'Settings',
  'Paywall',
  'Policy',
  'Progress',
  'Insights',
];

/**
 * From iOS 26 a swipe anywhere goes back. It may take a slider's drag, and the
 * drill would hear of it too late to ask.
 * @type {Partial<Record<import('./routes').LaterRoute, import('@react-navigation/native-stack').NativeStackNavigationOptions>>}
 */
const SWIPES = {
  Drill: { gestureEnabled: false },
  Custom: { fullScreenGestureEnabled: false },
  Settings: { fullScreenGestureEnabled: false },
};

export function Stack() {
  const dispatch = useAppDispatch();
  // The store outlives the screens after a crash, and when Android recreates the activity.
  useEffect(() => () => dispatch(leaveDrill()), [dispatch]);

  /** @type {ReturnType<typeof useNavigationContainerRef<import('./routes').Routes>>} */
  const navigation = useNavigationContainerRef();
  useBrowserHistory(navigation);
  useAfterPaint(loadScreens);

  const { background } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <Navigator screenOptions={{ headerShown: false, animation }}>
        <Screen name="Home" component={HomeScreen} />
        {LATER_ROUTES.map(route => (
          <Screen
            key={route}
            name={route}
            getComponent={() => screenFor(route)}
            options={SWIPES[route]}
          />
        ))}
      </Navigator>
    </NavigationContainer>
  );
}
