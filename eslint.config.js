const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'dev/testing/**', 'e2e/**', 'playwright.config.ts'];

/** Layers from the top down. A layer must not import any layer above it. */
const LAYERS = [
  ['screens'],
  ['components', 'hooks'],
  ['services'],
  ['db', 'api', 'platform'],
  ['domain'],
].map((directories) => directories.map((directory) => `./src/${directory}`));

const layerZones = LAYERS.map((target, index) => ({
  target,
  from: LAYERS.slice(0, index).flat(),
})).slice(1);

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'ios', 'android', 'test-results']),
  expoConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      'simple-import-sort/imports': 'error',
      // These rules parse every imported package to repeat checks that TypeScript makes.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/api/schema.d.ts'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { project: './tsconfig.source.json', tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [{ target: ['./src', './index.ts'], from: './dev' }, ...layerZones] },
      ],
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'localStorage'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks toSorted. Copy the array, then sort it.' },
        { object: 'Intl', property: 'Segmenter', message: 'Hermes lacks Intl.Segmenter.' },
        {
          object: 'Intl',
          property: 'RelativeTimeFormat',
          message: 'Hermes lacks Intl.RelativeTimeFormat.',
        },
      ],
    },
  },
  {
    // These layers also run in plain Node, for tests and benchmarks.
    files: ['src/{domain,db,api,services}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo)', message: 'Use AppDependencies instead.' }] },
      ],
    },
  },
]);
