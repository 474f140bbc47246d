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

const project = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  roots: ['<rootDir>/src'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
  ],
});

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 60000,
};
