import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const APP_FILES = ['mobile/**/*.{js,ts,tsx}', 'dev/**/*.tsx'];

function restrictImports(files, patterns) {
  const group = [...patterns, '@homestand/dev', '**/dev/**', '**/e2e/**', '**/bench/**'];
  const message = 'Imports point one way: domain <- server, mobile <- dev <- tests. See docs/architecture.md.';
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'mobile/{ios,android}/',
    'screenshots/',
    'test-results/',
    '**/expo-env.d.ts',
  ]),
  {
    files: APP_FILES,
    extends: [expoConfig],
    // tsc resolves and checks imports.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-duplicates',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  tseslint.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      eqeqeq: 'error',
      'no-duplicate-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: [...TEST_FILES, '**/*.{js,cjs}', '**/*.config.ts'],
    extends: [tseslint.configs.disableTypeChecked],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  restrictImports(
    ['domain/**'],
    ['@homestand/*', 'node:*', 'react', 'react-native', 'express', 'pg', 'dayjs/plugin/timezone*'],
  ),
  restrictImports(['server/**'], ['@homestand/mobile']),
  restrictImports(['mobile/**'], ['@homestand/server', 'dayjs/plugin/timezone*']),
  {
    files: ['domain/**', 'mobile/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks Array.prototype.toSorted.' },
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes lacks this constructor.',
        })),
      ],
    },
  },
  {
    files: ['domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'domain/ takes the current time as a parameter.',
        },
      ],
    },
  },
  {
    files: ['mobile/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportSpecifier[imported.name=/^(useDeferredValue|useTransition|startTransition)$/]',
          message: 'After an interrupted concurrent render, FlashList can call renderItem with an undefined item.',
        },
      ],
    },
  },
);
