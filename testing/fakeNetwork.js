import { NativeModules } from 'react-native';

/** The native half of NetInfo, so that the library's own code runs in the tests. */
export const network = {
  reset: () => network.set('wifi'),
  /** 'wifi', 'none', or 'unknown', which Android reports until it has looked. */
  set(type) {
    network.state = { type, isConnected: type === 'wifi', details: {} };
  },
};

NativeModules.RNCNetInfo = {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => network.state,
};
