/** @typedef {import('@react-navigation/native').NavigationContainerRef<import('./routes').Routes>} Navigation */

/**
 * On a phone the navigator hears Back itself.
 * @param {Navigation} _navigation
 */
export function useBrowserHistory(_navigation) {}
