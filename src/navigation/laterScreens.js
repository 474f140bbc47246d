import { BeforeSingingScreen } from '../screens/BeforeSinging/BeforeSingingScreen';
import { CustomScreen } from '../screens/Custom/CustomScreen';
import { DrillScreen } from '../screens/Drill/DrillScreen';
import { InsightsScreen } from '../screens/Insights/InsightsScreen';
import { LearnScreen } from '../screens/Learn/LearnScreen';
import { SongScreen } from '../screens/Learn/SongScreen';
import { SoundScreen } from '../screens/Learn/SoundScreen';
import { WordScreen } from '../screens/Learn/WordScreen';
import { LessonPathScreen } from '../screens/LessonPath/LessonPathScreen';
import { PaywallScreen } from '../screens/Paywall/PaywallScreen';
import { PolicyScreen } from '../screens/Paywall/PolicyScreen';
import { ProgressScreen } from '../screens/Progress/ProgressScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { SummaryScreen } from '../screens/Summary/SummaryScreen';

/**
 * All but Home, the likeliest first. Metro runs a module only where its export
 * is first read, which is why each is behind a function.
 * @type {Record<import('./routes').LaterRoute, () => import('react').ComponentType<any>>}
 */
export const LATER_SCREENS = {
  Drill: () => DrillScreen,
  LessonPath: () => LessonPathScreen,
  Summary: () => SummaryScreen,
  Custom: () => CustomScreen,
  Learn: () => LearnScreen,
  Sound: () => SoundScreen,
  Song: () => SongScreen,
  Word: () => WordScreen,
  BeforeSinging: () => BeforeSingingScreen,
  Settings: () => SettingsScreen,
  Paywall: () => PaywallScreen,
  Policy: () => PolicyScreen,
  Progress: () => ProgressScreen,
  Insights: () => InsightsScreen,
};
