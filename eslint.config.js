import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import ts from 'typescript-eslint';

const TESTS = ['**/__tests__/**', '**/__mocks__/**', 'e2e/**', 'faults/**'];
const SERVER = '^(\\.\\./)+server/';
const MOBILE = '^(\\.\\./)+mobile/|^@flower/mobile';
/** App folders, reached through the alias or a relative path. */
const appFolders = (...names) => `^(@/|(\\.\\./)+)(${names.join('|')})(/|$)`;

/** Keeps a layer from importing what lies above or beside it. */
const layer = (files, ...forbidden) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: forbidden.map((regex) => ({ regex, message: 'Imports point one way: see docs/architecture.md.' })) },
    ],
  },
});

export default ts.config(
  { ignores: ['**/dist/', 'data/', 'demo-data/', '**/.expo/', 'test-results/', 'mobile/expo-env.d.ts'] },
  js.configs.recommended,
  ts.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf|woff2)$'] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['mobile/*.js', 'mobile/**/__tests__/**', 'mobile/__mocks__/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  layer(['domain/**'], SERVER, MOBILE, '^node:', '^(react|expo|drizzle|fastify|axios)'),
  layer(['server/**'], MOBILE),
  layer(['mobile/app/**'], SERVER, appFolders('hooks', 'store', 'utils'), '^axios$'),
  layer(['mobile/components/**'], SERVER, appFolders('app', 'utils/api'), '^axios$'),
  layer(['mobile/hooks/**'], SERVER, appFolders('app', 'components'), '^axios$'),
  layer(['mobile/store/**', 'mobile/utils/**'], SERVER, appFolders('app', 'components', 'hooks')),
);
