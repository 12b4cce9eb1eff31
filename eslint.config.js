const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const NO_DEV_IMPORTS = {
  group: ['**/dev/**', '**/test/**'],
  message: 'The shipped app must not import development or test code.',
};

module.exports = defineConfig([
  globalIgnores(['server', '.output', '**/dist', '**/.expo', 'src/services/api/generated']),
  expoConfig,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      // Playwright fixtures must destructure their first parameter.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // These parse every imported package. The type checker covers them, much faster.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '*.config.ts'],
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly.at(-1)],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**', 'App.tsx', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [NO_DEV_IMPORTS] }],
      'no-restricted-syntax': [
        'error',
        {
          selector: "Literal[value='web']",
          message: 'Pass a browser stand-in from dev/index.tsx instead of checking the platform.',
        },
      ],
    },
  },
  {
    files: ['src/screens/**', 'src/components/**'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['**/services/**', '@tanstack/*', 'axios'],
              allowTypeImports: true,
              message: 'Screens and components reach services through a hook.',
            },
          ],
        },
      ],
    },
  },
]);
