const reactNative = require('@react-native/eslint-config/flat');

const { importRules } = require('./scripts/importRules');

const SENTENCE = '/^[A-Z][a-z]+ [a-z]+ /';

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
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*'] }],
    },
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
  {
    files: ['src/redux/**'],
    ignores: ['**/*.test.js', 'src/redux/entitlement/testShop*.js'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `:matches(Literal[value=${SENTENCE}], TemplateElement[value.raw=${SENTENCE}]):not(NewExpression *, CallExpression[callee.property.name='startsWith'] *)`,
          message: 'redux/ gives facts. The screens put them into words.',
        },
      ],
    },
  },
  ...importRules,
];
