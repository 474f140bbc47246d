const reactNative = require('@react-native/eslint-config/flat');

const { importRules } = require('./scripts/importRules');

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
  ...importRules,
];
