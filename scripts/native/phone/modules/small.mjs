/** The libraries whose native side takes a few lines. */
import { randomBytes } from 'node:crypto';
import { INSETS, WINDOW } from '../fabric.mjs';
import { EMITTER, unseen } from './reactNative.mjs';

export const netInfo = {
  name: 'RNCNetInfo',
  spec: '@react-native-community/netinfo/src/internal/NativeRNCNetInfo.ts',
  create: ({ timers }) => ({
    ...EMITTER,
    ...unseen('configure'),
    getCurrentState: timers.deferred(() => ({
      type: 'wifi',
      isConnected: true,
      details: {},
    })),
  }),
};

export const randomValues = {
  name: 'RNGetRandomValues',
  spec: 'react-native-get-random-values/index.js',
  create: () => ({
    getRandomBase64: length => randomBytes(length).toString('base64'),
  }),
};

export const keepAwake = {
  name: 'ReactNativeKCKeepAwake',
  spec: '@sayem314/react-native-keep-awake/NativeKCKeepAwake.ts',
  create: app => ({
    activate() {
      app.isKeptAwake = true;
    },
    deactivate() {
      app.isKeptAwake = false;
    },
  }),
};

export const safeArea = {
  name: 'RNCSafeAreaContext',
  spec: 'react-native-safe-area-context/src/specs/NativeSafeAreaContext.ts',
  create: () => ({
    getConstants: () => ({
      initialWindowMetrics: { insets: INSETS, frame: WINDOW },
    }),
  }),
};

export const screens = {
  name: 'RNSModule',
  spec: 'react-native-screens/src/fabric/NativeScreensModule.ts',
  create: () => ({}),
};
