/** React Native's own modules, after the specs under its src/private. */
import { INSETS, WINDOW } from '../fabric.mjs';

/** Methods whose effect the walk cannot see. */
export const unseen = (...names) =>
  Object.fromEntries(names.map(name => [name, () => {}]));

export const EMITTER = unseen('addListener', 'removeListeners');

const constants = values => ({ getConstants: () => values });
const isOff = answer => answer(false);

const { width, height } = WINDOW;
const METRICS = { width, height, scale: 3, fontScale: 1 };

const ANIMATED = {
  ...EMITTER,
  ...unseen(
    'startOperationBatch',
    'finishOperationBatch',
    'createAnimatedNode',
    'dropAnimatedNode',
    'connectAnimatedNodes',
    'disconnectAnimatedNodes',
    'connectAnimatedNodeToView',
    'disconnectAnimatedNodeFromView',
    'addAnimatedEventToView',
    'removeAnimatedEventFromView',
    'startListeningToAnimatedNodeValue',
    'stopListeningToAnimatedNodeValue',
    'setAnimatedNodeValue',
    'restoreDefaultValues',
    'getValue',
    'startAnimatingNode',
    'stopAnimation',
  ),
};

const onBoth = ({ realm, timers, fabric, complain }) => ({
  NativeDOMCxx: fabric.dom,
  // With no method, each flag has React Native's default.
  NativeReactNativeFeatureFlagsCxx: {},
  NativeMicrotasksCxx: {
    queueMicrotask: task => realm.Promise.resolve().then(() => task()),
  },
  NativeIdleCallbacksCxx: {
    requestIdleCallback: task =>
      timers.schedule(() =>
        task({ didTimeout: false, timeRemaining: () => 50 }),
      ),
    cancelIdleCallback: timers.cancel,
  },
  ExceptionsManager: { reportException: ({ message }) => complain(message) },
  SourceCode: constants({ scriptURL: 'file:///main.jsbundle' }),
  DeviceInfo: constants({ Dimensions: { window: METRICS, screen: METRICS } }),
  AppState: {
    ...EMITTER,
    ...constants({ initialAppState: 'active' }),
    getCurrentAppState: answer => answer({ app_state: 'active' }),
  },
  Appearance: { ...EMITTER, getColorScheme: () => 'light' },
  I18nManager: constants({ isRTL: false, doLeftAndRightSwapInRTL: true }),
  ImageLoader: constants({}),
});

const ONLY_ON = {
  ios: ({ timers }) => ({
    PlatformConstants: constants({
      osVersion: '26.0',
      systemName: 'iOS',
      interfaceIdiom: 'phone',
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
    }),
    AccessibilityManager: {
      getCurrentReduceMotionState: isOff,
      getCurrentVoiceOverState: isOff,
      ...unseen('announceForAccessibility'),
    },
    NativeAnimatedTurboModule: ANIMATED,
    KeyboardObserver: EMITTER,
    ModalManager: EMITTER,
    LinkingManager: {
      ...EMITTER,
      getInitialURL: timers.deferred(() => null),
    },
    StatusBarManager: {
      ...EMITTER,
      ...constants({ HEIGHT: INSETS.top }),
      ...unseen('setStyle', 'setHidden', 'setNetworkActivityIndicatorVisible'),
    },
  }),
  android: ({ timers }) => ({
    PlatformConstants: constants({
      Version: 36,
      Release: '16',
      uiMode: 'normal',
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
    }),
    AccessibilityInfo: {
      isReduceMotionEnabled: isOff,
      isTouchExplorationEnabled: isOff,
      ...unseen('announceForAccessibility'),
    },
    NativeAnimatedModule: ANIMATED,
    DeviceEventManager: unseen('invokeDefaultBackPressHandler'),
    IntentAndroid: { getInitialURL: timers.deferred(() => null) },
    SoundManager: unseen('playTouchSound'),
    StatusBarManager: {
      ...constants({ HEIGHT: INSETS.top, DEFAULT_BACKGROUND_COLOR: 0 }),
      ...unseen('setStyle', 'setHidden', 'setColor', 'setTranslucent'),
    },
  }),
};

export const reactNativeModules = app => ({
  ...onBoth(app),
  ...ONLY_ON[app.phone.platform](app),
});

/** React Native asks for these on both platforms, and does without them. */
export const MAY_BE_ABSENT = [
  // Each belongs to one platform.
  'AccessibilityInfo',
  'AccessibilityManager',
  'IntentAndroid',
  'KeyboardObserver',
  'LinkingManager',
  'ModalManager',
  'NativeAnimatedModule',
  'NativeAnimatedTurboModule',
  'SoundManager',
  // These only take measurements.
  'FrameRateLogger',
  'NativePerformanceCxx',
];
