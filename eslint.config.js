const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const jest = require('eslint-plugin-jest');
const globals = require('globals');

const NON_PRODUCTION_FILES = ['dev/**', 'test/**', 'e2e/**', 'bench/**', '*.config.js'];
const NON_PRODUCTION_IMPORTS = {
  regex: '^(\\.\\.?/)+(dev|test|e2e|bench)/',
  message: 'Production code imports no tooling.',
};
const MISSING_IN_HERMES = [
  { property: 'toSorted', message: 'Hermes lacks toSorted.' },
  { property: 'groupBy', message: 'Hermes lacks Object.groupBy and Map.groupBy.' },
  { property: 'formatToParts', message: 'Hermes on iOS lacks formatToParts.' },
];

module.exports = defineConfig([
  globalIgnores(['android', 'ios', '**/dist', 'tmp', 'server', '**/.expo', 'test-results', 'api/*.d.ts']),
  expo,
  {
    rules: {
      curly: 'error',
      'no-empty': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    ignores: NON_PRODUCTION_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-imports': ['error', { patterns: [NON_PRODUCTION_IMPORTS] }],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
    },
  },
  {
    files: ['screens/**', 'components/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            NON_PRODUCTION_IMPORTS,
            {
              regex: '^axios$|async-storage|^(\\.\\./)+(api|offline|sample|device)(/|$)',
              message: 'Screens get data through hooks.',
            },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Colors belong in theme/.' },
      ],
    },
  },
  { files: NON_PRODUCTION_FILES, languageOptions: { globals: globals.node } },
  {
    files: ['test/**'],
    extends: [jest.configs['flat/recommended']],
  },
  {
    // Playwright's fixtures receive a function named `use`, which is not React's.
    files: ['e2e/**'],
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
]);
