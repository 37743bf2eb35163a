const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

// A layer may import only from the layers after it.
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['context'],
  ['services'],
  ['utils'],
  ['constants', 'locales', 'types'],
];
const NON_PRODUCTION_DIRECTORIES = ['benchmarks', 'dev', 'e2e', 'testing'];
const TEST_FILES = ['**/__tests__/**', 'e2e/**', 'testing/**'];

const layerZones = LAYERS.map((target, index) => ({
  target,
  from: [...LAYERS.slice(0, index).flat(), ...NON_PRODUCTION_DIRECTORIES],
}));
const entryZone = {
  target: ['index.ts', 'Root.tsx', 'phoneDependencies.ts'],
  from: NON_PRODUCTION_DIRECTORIES,
};

module.exports = defineConfig([
  {
    ignores: [
      '**/.expo',
      '**/dist',
      '**/*.generated.*',
      'android',
      'ios',
      'server',
      'test-results',
    ],
  },
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, entryZone] },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
  // Playwright reads a fixture's dependencies from its destructuring pattern, even an empty one.
  {
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
]);
