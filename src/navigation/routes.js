/**
 * @typedef {{
 *   Home: undefined,
 *   LessonPath: undefined,
 *   Drill: undefined,
 *   BeforeSinging: {plan: import('../redux/drill/pickers/pickers').Plan},
 *   Summary: {run: import('../redux/drill/drillSlice').Run},
 *   Custom: {area: import('../redux/catalogue/areas').Area} | undefined,
 *   Learn: undefined,
 *   Sound: {itemId: string},
 *   Song: {songId: string},
 *   Word: {word: import('../redux/catalogue/words').Word},
 *   Progress: undefined,
 *   Insights: undefined,
 *   Settings: undefined,
 *   Paywall: undefined,
 *   Policy: {policy: keyof typeof import('../screens/Paywall/policies').POLICIES},
 * }} Routes
 */

/** @typedef {Exclude<keyof Routes, 'Home'>} LaterRoute */

/**
 * @template {keyof Routes} Name
 * @typedef {import('@react-navigation/native-stack').NativeStackScreenProps<Routes, Name>} ScreenProps
 */

export {};
