import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import ts from 'typescript-eslint';
import { noFolderCycles } from './scripts/lint/noFolderCycles.js';

const TESTS = ['**/__tests__/**', '**/__mocks__/**', 'e2e/**', 'faults/**'];
const SERVER = '^(\\.\\./)+server/';
const MOBILE = '^(\\.\\./)+mobile/|^@flower/mobile';
/** Folders, reached through the app's alias or a relative path. */
const folders = (...names) => `^(@/|(\\.\\./)+)(${names.join('|')})(/|$)`;

const LEDGER_TABLES =
  '/^(receipts|receipt(Lines|Changes|Sheets)|deletedReceipts|invoices|invoice(Revisions|Handouts|Events))$/';
const LEDGER_WRITE = `CallExpression[callee.property.name=/^(insert|update|delete)$/][arguments.0.name=${LEDGER_TABLES}]`;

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
  {
    files: ['server/**'],
    ignores: TESTS,
    plugins: { floors: { rules: { 'no-folder-cycles': noFolderCycles } } },
    rules: { 'floors/no-folder-cycles': 'error' },
  },
  {
    files: ['server/**'],
    ignores: [...TESTS, 'server/ledger/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: LEDGER_WRITE, message: 'Only the ledger writes receipts and invoices.' },
      ],
    },
  },
  layer(['server/**'], MOBILE),
  layer(['server/templates/**'], MOBILE, folders('features')),
  layer(['server/ledger/**'], MOBILE, folders('features', 'templates')),
  layer(['server/core/**'], MOBILE, folders('features', 'templates', 'ledger')),
  layer(['server/{db,storage}/**'], MOBILE, folders('features', 'templates', 'ledger', 'core')),
  layer(['mobile/app/**'], SERVER, folders('hooks', 'store', 'utils'), '^axios$'),
  layer(['mobile/components/**'], SERVER, folders('app', 'utils/api(?!/errors)'), '^axios$'),
  layer(['mobile/hooks/**'], SERVER, folders('app', 'components'), '^axios$'),
  layer(['mobile/store/**'], SERVER, folders('app', 'components', 'hooks')),
  layer(['mobile/utils/**'], SERVER, folders('app', 'components', 'hooks', 'store')),
);
