import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useColors } from '../components/theme';
import { useReducedMotion } from '../components/useReducedMotion';
import { DrillScreen } from '../screens/Drill/DrillScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { LessonPathScreen } from '../screens/LessonPath/LessonPathScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { SummaryScreen } from '../screens/Summary/SummaryScreen';

/** @type {ReturnType<typeof createNativeStackNavigator<import('./routes').Routes>>} */
const { Navigator, Screen } = createNativeStackNavigator();

export function Stack() {
  const { background } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Navigator screenOptions={{ headerShown: false, animation }}>
        <Screen name="Home" component={HomeScreen} />
        <Screen name="LessonPath" component={LessonPathScreen} />
        <Screen name="Drill" component={DrillScreen} />
        <Screen name="Summary" component={SummaryScreen} />
        <Screen name="Settings" component={SettingsScreen} />
      </Navigator>
    </NavigationContainer>
  );
}
