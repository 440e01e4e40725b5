import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/*.spec.ts', '{app,server}/test/**/*.{ts,mts}', 'e2e/**'];

/** One rule of the import direction in docs/architecture.md. */
const forbid = (files, regex, message, ignores = []) => ({
  files,
  ignores: [...tests, ...ignores],
  rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
});
const above = (folders) => `^@tiffin/server|^(\\.\\./)+(${folders})(/|$)`;

export default defineConfig(
  globalIgnores(['**/dist', '**/.cache', '**/.expo', '**/*.gen.ts', 'app/android', 'app/ios']),
  js.configs.recommended,
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  { files: tests, extends: [ts.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    extends: [ts.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },

  forbid(
    ['core/src/**'],
    '^(node:|react|@tiffin/)',
    'core is pure: no Node, React, app or server.',
  ),
  forbid(['server/src/features/**'], '^(@?fastify|@tiffin/app)', 'Use cases never see Fastify.'),
  forbid(['server/src/features/**/*routes.ts'], '^kysely', 'Routes hold no SQL.'),
  forbid(['server/src/{db,sms,http}/**'], '/(features|cli)/', 'Imports run from features down.'),
  {
    files: ['core/src/**', 'server/src/{features,sms}/**'],
    ignores: tests,
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time from the clock.' },
      ],
    },
  },

  { files: ['app/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  forbid(
    ['app/src/features/**'],
    `${above('navigation')}|^\\.\\./[^.]`,
    'Features share through components/ and api/.',
  ),
  forbid(['app/src/components/**'], above('navigation|features'), 'Components know no screens.'),
  forbid(['app/src/api/**'], above('navigation|features|components|ui'), 'api/ draws nothing.'),
  forbid(['app/src/ui/**'], above('navigation|features|components|api'), 'ui/ knows no kitchens.'),
  forbid(
    ['app/src/{platform,i18n}/**'],
    above('navigation|features|components|api|ui'),
    'The lowest layer.',
  ),
  {
    files: ['app/src/**'],
    ignores: ['app/src/api/client.ts', ...tests],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'fetch', message: 'Only api/client.ts calls the network.' },
      ],
    },
  },
);
