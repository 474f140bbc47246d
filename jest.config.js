const { readFileSync, readdirSync } = require('node:fs');
const path = require('node:path');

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
  'WeakMap',
  'process',
];

const project = (displayName, platform, files) => ({
  displayName,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  roots: ['<rootDir>/src'],
  testMatch: files.map(file => `<rootDir>/src/${file}`),
  setupFiles: ['<rootDir>/testing/overheads.js'],
  globals: { __DEV__: true },
  sandboxInjectedGlobals: BUSY_GLOBALS,
  setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
  transform: { '\\.(m?js|tsx?)$': '<rootDir>/testing/transform.js' },
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
  ],
});

/** What a screen test names if it reaches code that differs between iOS and Android. */
const BY_PLATFORM = [
  /\bPlatform\b/,
  /\b(pressSystemBack|recreateScreens)\b/,
  /\b(appShop|shopWith)\b/,
  /\bspeaker\.(emit|changeRoute|startingMs)\b/,
  /\broom\.(answer|changeDevice|fail|stall|trouble|zero)\b/,
  /\bslidingComplete\b/,
  /\btesting\/(backups|fakeFiles)\b/,
];

const SOURCE = path.join(__dirname, 'src');

const differsByPlatform = file => {
  const text = readFileSync(path.join(SOURCE, file), 'utf8');
  return BY_PLATFORM.some(sign => sign.test(text));
};

const tests = readdirSync(SOURCE, { recursive: true })
  .filter(file => file.endsWith('.test.js'))
  .map(file => file.replaceAll(path.sep, '/'));
const isOfScreens = file => /^(screens|navigation)\//.test(file);
const screens = tests.filter(isOfScreens);

module.exports = {
  projects: [
    project('ios', 'ios', screens),
    project('android', 'android', screens.filter(differsByPlatform)),
    project(
      'rules',
      'ios',
      tests.filter(file => !isOfScreens(file)),
    ),
  ],
  maxWorkers: '100%',
  testSequencer: '<rootDir>/testing/sequencer.js',
  testTimeout: 60000,
};
