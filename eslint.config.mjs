import eslintReact from '@eslint-react/eslint-plugin';
import js from '@eslint/js';
import prettier from 'eslint-config-prettier/flat';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TYPESCRIPT_FILES = ['**/*.{ts,tsx,mts}'];
const TEST_FILES = ['__tests__/**', 'e2e/**', 'playwright.config.ts'];
const UNSHIPPED_DIRECTORIES = [
  'dev',
  'test',
  '__tests__',
  '__mocks__',
  'e2e',
  'bench',
  'scripts',
];

/** Forbids `files` to import the top-level `directories`, or packages that match `packagePattern`. */
function restrictImports(
  files,
  directories,
  packagePattern = '@inkfield\\x2Fserver',
) {
  const directoryPattern = [...directories, ...UNSHIPPED_DIRECTORIES].join('|');
  const regex = `^(?:(?:\\.\\.?\\x2F)+(?:${directoryPattern})\\x2F|${packagePattern})`;
  const message = 'Imports point one way; see docs/architecture.md.';
  return {
    files,
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex, message }] }],
      'no-restricted-syntax': [
        'error',
        { selector: `ImportExpression[source.value=/${regex}/]`, message },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'dist', 'tmp', 'coverage', '.expo']),
  js.configs.recommended,
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['__mocks__/**', '__tests__/**', 'test/**'],
    languageOptions: { globals: globals.jest },
  },
  { files: TYPESCRIPT_FILES, extends: [tseslint.configs.recommended] },
  {
    files: TYPESCRIPT_FILES,
    // The packages of bench/peers are not in the main install.
    ignores: [...TEST_FILES, 'bench/peers/**'],
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: {
        project: ['server/tsconfig.json', 'tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
  },
  {
    files: TYPESCRIPT_FILES,
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_' },
      ],
      // React Navigation's route types are declared by merging into its global namespace.
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      // A Playwright fixture must destructure its first parameter.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    files: ['App.tsx', '{src,web}/**/*.{ts,tsx}'],
    extends: [
      eslintReact.configs['recommended-typescript'],
      reactHooks.configs.flat.recommended,
    ],
  },
  restrictImports(
    ['core/**'],
    ['src', 'server', 'web'],
    '@inkfield|react|node:|axios',
  ),
  restrictImports(
    ['src/**', 'App.tsx', 'index.js', 'modules/**'],
    ['server', 'web'],
  ),
  restrictImports(['server/**'], ['src', 'web'], 'react'),
  restrictImports(['web/**'], ['server']),
  {
    files: ['core/**', 'src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'fromAsync', 'formatToParts'].map(property => ({
          property,
          message: 'Hermes lacks it; see docs/phone.md.',
        })),
      ],
    },
  },
  prettier,
);
