import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TOOLING_IMPORTS = {
  regex: '^(\\.\\.?/)+(dev|test|bench)/',
  message: 'Product code must not import from dev/, test/ or bench/.',
};
const PLATFORM_IMPORTS = {
  regex: '(platform|^\\.\\.?)/(android|web)(/|$)',
  message: 'Only an entry point imports a platform. Use the injected adapters.',
};
const USER_INTERFACE_IMPORTS = {
  regex: '^react(-native)?$|/(screens|components|navigation|hooks|redux)(/|$)',
  message: 'Services and packages must not depend on the user interface.',
};
const NODE_IMPORTS = { regex: '^node:', message: 'This code also runs outside Node.' };

// Globals that browsers or Node provide and that Hermes with React Native does not.
const GLOBALS_MISSING_IN_HERMES = [
  'Buffer',
  'TextDecoder',
  'WebAssembly',
  'crypto',
  'document',
  'indexedDB',
  'localStorage',
  'location',
  'navigator',
  'process',
  'structuredClone',
  'window',
  // React Native's URL implements only a part of the standard.
  'URL',
];

function restrictImports(files, ...patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  globalIgnores(['android', 'dist', 'models', '.cache', 'test-results', 'playwright-report']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: ['**/*.cjs'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['{src,web,packages,server,dev,scripts,bench}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['{src,web,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  restrictImports(['index.js', '{web,server,packages}/**'], TOOLING_IMPORTS),
  restrictImports(['src/**'], TOOLING_IMPORTS, PLATFORM_IMPORTS, NODE_IMPORTS),
  restrictImports(
    ['src/services/**', 'packages/{contract,vision}/**'],
    TOOLING_IMPORTS,
    PLATFORM_IMPORTS,
    NODE_IMPORTS,
    USER_INTERFACE_IMPORTS,
  ),
  {
    files: ['src/**', 'packages/{contract,vision}/**'],
    ignores: ['src/platform/web/**'],
    rules: {
      'no-restricted-globals': ['error', ...GLOBALS_MISSING_IN_HERMES],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks Array.prototype.toSorted.' },
      ],
    },
  },
);
