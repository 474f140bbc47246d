const reactNative = require('@react-native/eslint-config/flat');

const deviceLibraries = {
  'react-native-iap': 'src/redux/entitlement/iap.js',
  '@react-native-community/netinfo': 'src/redux/entitlement/billing.js',
  'react-native-audio-api': 'src/redux/playback/audio.js',
  '@react-native-async-storage/async-storage':
    'src/redux/persistence/storage.js',
};

const forbidImports = (files, group) => ({
  files: [files],
  ignores: ['**/*.test.js', ...Object.values(deviceLibraries)],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: Object.entries(deviceLibraries).map(([name, owner]) => ({
          name,
          message: `Only ${owner} touches this library.`,
        })),
        patterns: [
          {
            group,
            message:
              'Imports run one way: navigation → screens → components and redux.',
          },
        ],
      },
    ],
  },
});

module.exports = [
  { ignores: ['android', 'ios', 'dist', 'test-results'] },
  ...reactNative,
  {
    rules: {
      'no-undef': 'error',
      'no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    files: ['**/*.test.js'],
    rules: { 'jest/expect-expect': 'error' },
  },
  {
    files: ['testing/**'],
    languageOptions: {
      globals: {
        jest: 'readonly',
        expect: 'readonly',
        beforeEach: 'readonly',
        afterEach: 'readonly',
        performance: 'readonly',
      },
    },
  },
  {
    files: ['{bench,e2e,scripts}/**'],
    languageOptions: {
      globals: {
        AudioBufferSourceNode: 'readonly',
        MutationObserver: 'readonly',
        crypto: 'readonly',
        indexedDB: 'readonly',
        performance: 'readonly',
      },
    },
  },
  forbidImports('src/screens/**', ['**/navigation/**']),
  forbidImports('src/components/**', [
    '**/navigation/**',
    '**/screens/**',
    '**/redux/**',
    'react-redux',
  ]),
  forbidImports('src/redux/**', [
    '**/navigation/**',
    '**/screens/**',
    '**/components/**',
  ]),
];
