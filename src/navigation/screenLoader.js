import { loadVexFlow } from '../screens/shared/staff/vexflow';
import { LATER_SCREENS } from './laterScreens';

/** @param {import('./routes').LaterRoute} route */
export const screenFor = route => LATER_SCREENS[route]();

/** Loads the screens one at a time and then the staff's library, so that a tap never waits for them all. */
export function loadScreens(
  [load, ...rest] = [...Object.values(LATER_SCREENS), loadVexFlow],
) {
  load();
  if (rest.length > 0) {
    setTimeout(loadScreens, 0, rest);
  }
}
