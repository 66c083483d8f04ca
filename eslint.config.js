import js from '@eslint/js';
import prettier from 'eslint-config-prettier';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

const SERVER = { regex: '^@esign/server|/server/src', message: 'Nothing imports the server.' };
const APP = { regex: '^@esign/mobile|/mobile/src', message: 'Nothing imports the app.' };
const NODE = { regex: '^node:', message: 'This code also runs on a phone.' };
const PADES = {
  regex: '^@esign/pades|/pades/src',
  message: 'The domain imports no other package.'
};
const PADES_ON_SERVER = {
  regex: '^@esign/pades(?!/inspect$)',
  message: 'Only `inspect` runs on a phone.'
};
const TEST_SUPPORT = { regex: '^@esign/pades/testing', message: 'This is for tests only.' };
const TRANSPORT = {
  regex: '^(hono|@hono/|kysely|axios|react)',
  message: 'A package knows no HTTP, database or screen.'
};
const NATIVE = {
  regex: '^(@react-native-async-storage|expo-(crypto|blur|glass-effect|file-system|secure-store))',
  message: 'A native module belongs behind a file in `device`.'
};
const PDFIUM = { regex: '^@embedpdf/', message: 'Only `packages/pages` uses PDFium.' };
const BY_PATH = {
  regex: '\\.\\./(packages|domain|pades)/',
  message: 'Import a package by its name.'
};

/** Imports run one way: from apps to packages, and from pades to the domain. */
const forbidImports = (files, patterns) => ({
  files: [files],
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [...patterns, BY_PATH] }] }
});

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.cache',
    '**/.expo',
    'test-results',
    'apps/mobile/{android,ios,public/pdfjs}',
    '**/expo-env.d.ts'
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true }
      ]
    }
  },
  {
    files: ['apps/mobile/**/*.{js,ts,tsx}'],
    extends: [
      react.configs.flat.recommended,
      react.configs.flat['jsx-runtime'],
      reactHooks.configs.flat.recommended
    ],
    settings: { react: { version: 'detect' } },
    // Metro and Jest load assets, configuration and mocks through `require`.
    rules: { 'react/prop-types': 'off', '@typescript-eslint/no-require-imports': 'off' }
  },
  {
    files: TESTS,
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-explicit-any': 'off' }
  },
  forbidImports('packages/domain/src/**', [SERVER, APP, PADES, NODE, TRANSPORT]),
  forbidImports('packages/pades/src/**', [SERVER, APP, TRANSPORT, PDFIUM]),
  forbidImports('packages/pages/src/**', [SERVER, APP, TRANSPORT]),
  forbidImports('apps/server/src/**', [APP, TEST_SUPPORT, PDFIUM]),
  forbidImports('apps/mobile/src/**', [SERVER, NODE, PADES_ON_SERVER, NATIVE]),
  forbidImports('apps/mobile/src/device/**', [SERVER, NODE, PADES_ON_SERVER]),
  prettier
);
