/**
 * @typedef {{
 *   Home: undefined,
 *   LessonPath: undefined,
 *   Drill: undefined,
 *   Summary: {session: import('../redux/drill/session').Session},
 *   Custom: {track: import('../redux/catalogue/catalogue').Track} | undefined,
 *   Learn: undefined,
 *   Sound: {itemId: string},
 *   Progress: undefined,
 *   Insights: undefined,
 *   Settings: undefined,
 *   Paywall: undefined,
 *   Policy: {policy: 'terms' | 'privacy'},
 * }} Routes
 */

/**
 * @template {keyof Routes} Name
 * @typedef {import('@react-navigation/native-stack').NativeStackScreenProps<Routes, Name>} ScreenProps
 */

export {};
