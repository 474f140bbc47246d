import { Suspense, use } from 'react';
import { NotLoaded } from '../screens/Crash/NotLoaded';
import { loadVexFlow } from '../screens/shared/staff/vexflow';

/** @typedef {typeof import('./laterScreens').LATER_SCREENS} Screens */

/** @type {Promise<Screens | null> | undefined} */
let loading;
/** @type {Screens | undefined} */
let loaded;

/** Fetches every other screen in one go and then the staff's library, after which the app needs no network. */
export const loadScreens = () =>
  (loading ??= import('./laterScreens').then(
    ({ LATER_SCREENS }) => {
      loadVexFlow();
      return (loaded = LATER_SCREENS);
    },
    () => null,
  ));

/** @param {{route: {name: import('./routes').LaterRoute}}} props */
function Loaded(props) {
  // `use` suspends on a promise that it has not seen, even a settled one.
  const screens = loaded ?? use(loadScreens());
  const Screen = screens ? screens[props.route.name]() : NotLoaded;
  return <Screen {...props} />;
}

/** @param {Parameters<typeof Loaded>[0]} props */
const Later = props => (
  <Suspense>
    <Loaded {...props} />
  </Suspense>
);

/** @type {typeof import('./screenLoader').screenFor} */
export const screenFor = () => Later;
