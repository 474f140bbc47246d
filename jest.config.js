// A zone with daylight saving, so that the tests of local dates mean something.
process.env.TZ = 'America/New_York';

const untranspiledPackages = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@reduxjs',
  '@sayem314',
  'gifted-charts-core',
  'immer',
  'pitchy',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
  'uuid',
];

/** A global is slow to look up in Jest's sandbox, so each module is handed these. */
const BUSY_GLOBALS = [
  '__DEV__',
  'Array',
  'Boolean',
  'Float32Array',
  'Float64Array',
  'Infinity',
  'JSON',
  'Map',
  'Math',
  'Number',
  'Object',
  'Promise',
  'Reflect',
  'Set',
  'String',
  'Symbol',
  'WeakMap',
  'process',
];

const project = (displayName, platform, folders) => ({
  displayName,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  roots: ['<rootDir>/src'],
  testMatch: folders.map(folder => `<rootDir>/src/${folder}/*.test.js`),
  setupFiles: ['<rootDir>/testing/overheads.js'],
  globals: { __DEV__: true },
  sandboxInjectedGlobals: BUSY_GLOBALS,
  setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
  ],
});

const SCREENS = ['screens/**', 'navigation'];

module.exports = {
  projects: [
    project('ios', 'ios', SCREENS),
    project('android', 'android', SCREENS),
    // The rules are the same on both.
    project('rules', 'ios', ['redux/**', 'components']),
  ],
  testTimeout: 60000,
};
