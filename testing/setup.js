import fc from 'fast-check';
import { speaker } from './fakeAudioApi';
import { disk } from './fakeFiles';
import { network } from './fakeNetwork';
import { room } from './room';

jest.mock('react-native-audio-api', () => require('./fakeAudioApi'));
jest.mock(
  '@react-native-documents/picker',
  () => require('./fakeFiles').picker,
);
jest.mock('react-native-file-access', () => require('./fakeFiles').fileAccess);
jest.mock('react-native-safe-area-context', () => ({
  ...require('react-native-safe-area-context/jest/mock').default,
  useSafeAreaFrame: () => ({ x: 0, y: 0, width: 390, height: 844 }),
}));
jest.mock('@sayem314/react-native-keep-awake/NativeKCKeepAwake', () => ({
  activate: jest.fn(),
  deactivate: jest.fn(),
}));

fc.configureGlobal({ seed: 440 });

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date(2027, 0, 5, 12),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  jest.clearAllMocks();
  jest.spyOn(console, 'error');
  jest.spyOn(console, 'warn');
  speaker.reset();
  room.reset();
  network.reset();
  disk.reset();
  global.fetch = jest.fn();
});

afterEach(() => {
  jest.clearAllTimers();
  expect(fetch).not.toHaveBeenCalled();
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});
