/**
 * @typedef {{
 *   Home: undefined,
 *   LessonPath: undefined,
 *   Drill: undefined,
 *   Summary: {session: import('../redux/drill/session').Session},
 *   Settings: undefined,
 * }} Routes
 */

/**
 * @template {keyof Routes} Name
 * @typedef {import('@react-navigation/native-stack').NativeStackScreenProps<Routes, Name>} ScreenProps
 */

export {};
