/** A phone, which keeps its data, and the runs of the app on it. */
import { createFabric } from './fabric.mjs';
import { createRealm } from './hermes.mjs';
import { createRoom } from './modules/recorder.mjs';
import { createModuleProxy } from './registry.mjs';
import { createTimers } from './timers.mjs';
import { readJson } from '../project.mjs';

const ROOT_TAG = 1;
const WARNING_LEVEL = 2;
const SHEET_MS = 200;

/**
 * @param bundle A `vm.Script`.
 * @param complain Hears of each warning, error and missing module.
 */
export const createPhone = (platform, bundle, complain) => ({
  platform,
  bundle,
  complain,
  clock: { now: new Date(2027, 0, 5, 10).getTime() },
  databases: {},
  purchases: [],
  microphone: { permission: 'undetermined', timesAsked: 0, recordersMade: 0 },
  cache: new Map(),
  documents: new Map(),
});

/** Starts the app in a new realm, as the native host does. An earlier run just gets no more time. */
export function launch(phone) {
  const { bundle, clock, complain } = phone;
  const realm = createRealm(clock.now % 2 ** 30);
  const timers = createTimers(clock);
  const fabric = createFabric(timers);
  const callables = new Map();
  const app = {
    phone,
    realm,
    timers,
    fabric,
    complain,
    speaker: [],
    room: createRoom({ phone, timers }),
    isKeptAwake: false,
    /** Sends an event from a native module. */
    emit: (...event) =>
      callables
        .get('RCTDeviceEventEmitter')()
        .emit(...event),
    setState: state => app.emit('appStateDidChange', { app_state: state }),

    /** Shows a sheet of the system's, which on Android sends the app to the background. */
    async showSheet(choose) {
      const leavesApp = phone.platform === 'android';
      if (leavesApp) {
        timers.schedule(() => app.setState('background'));
        timers.schedule(() => app.setState('active'), SHEET_MS + 1);
      }
      await new Promise(resolve => timers.schedule(resolve, SHEET_MS));
      return choose();
    },
  };

  timers.installIn(realm);
  Object.assign(realm, {
    RN$Bridgeless: true,
    RN$registerCallableModule: (name, load) => callables.set(name, load),
    nativeFabricUIManager: fabric.uiManager,
    nativeModuleProxy: createModuleProxy(app),
    nativeLoggingHook(message, level) {
      if (level >= WARNING_LEVEL) {
        complain(message);
      }
    },
  });
  bundle.runInContext(realm);
  realm.RN$AppRegistry.runApplication(readJson('app.json').name, {
    rootTag: ROOT_TAG,
    initialProps: {},
    fabric: true,
  });
  return app;
}
