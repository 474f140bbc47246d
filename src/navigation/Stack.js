import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo } from 'react';
import { useColors } from '../components/theme';
import { useReducedMotion } from '../components/useReducedMotion';
import { leaveDrill } from '../redux/drill/drillThunks';
import { useAppDispatch } from '../redux/hooks';
import { CustomScreen } from '../screens/Custom/CustomScreen';
import { DrillScreen } from '../screens/Drill/DrillScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { InsightsScreen } from '../screens/Insights/InsightsScreen';
import { LearnScreen } from '../screens/Learn/LearnScreen';
import { SoundScreen } from '../screens/Learn/SoundScreen';
import { WordScreen } from '../screens/Learn/WordScreen';
import { LessonPathScreen } from '../screens/LessonPath/LessonPathScreen';
import { PaywallScreen } from '../screens/Paywall/PaywallScreen';
import { PolicyScreen } from '../screens/Paywall/PolicyScreen';
import { ProgressScreen } from '../screens/Progress/ProgressScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { SummaryScreen } from '../screens/Summary/SummaryScreen';
import { useBrowserHistory } from './useBrowserHistory';

/** @type {ReturnType<typeof createNativeStackNavigator<import('./routes').Routes>>} */
const { Navigator, Screen } = createNativeStackNavigator();

/** From iOS 26 a swipe anywhere goes back, and the drill would hear of it too late to ask. */
const DRILL_OPTIONS = { gestureEnabled: false };

export function Stack() {
  const dispatch = useAppDispatch();
  // The store outlives the screens after a crash, and when Android recreates the activity.
  useEffect(() => () => dispatch(leaveDrill()), [dispatch]);

  /** @type {ReturnType<typeof useNavigationContainerRef<import('./routes').Routes>>} */
  const navigation = useNavigationContainerRef();
  useBrowserHistory(navigation);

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
        <Screen name="LessonPath" component={LessonPathScreen} />
        <Screen name="Drill" component={DrillScreen} options={DRILL_OPTIONS} />
        <Screen name="Summary" component={SummaryScreen} />
        <Screen name="Settings" component={SettingsScreen} />
        <Screen name="Custom" component={CustomScreen} />
        <Screen name="Learn" component={LearnScreen} />
        <Screen name="Sound" component={SoundScreen} />
        <Screen name="Word" component={WordScreen} />
        <Screen name="Progress" component={ProgressScreen} />
        <Screen name="Insights" component={InsightsScreen} />
        <Screen name="Paywall" component={PaywallScreen} />
        <Screen name="Policy" component={PolicyScreen} />
      </Navigator>
    </NavigationContainer>
  );
}
