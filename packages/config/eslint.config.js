const js = require('@eslint/js');
const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

const tests = ['**/*.test.{ts,tsx}', '**/test/**'];
const devCode = {
  group: ['@liftbar/stand-ins/*', '@liftbar/stack/*', '**/dev/**'],
  message: 'Only tests and dev/ may import a stand-in.',
};
const appCode = {
  group: ['@liftbar/mobile/*', '@liftbar/server/*', '**/apps/**'],
  message: 'Imports run one way: dev, apps, packages.',
};
const forbidImports = (files, patterns) => ({
  files,
  ignores: tests,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

module.exports = defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/test-results/', 'dev/.state/']),
  js.configs.recommended,
  {
    files: ['{apps/mobile,packages/ui,dev/web}/**/*.{ts,tsx}'],
    extends: [expo],
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  forbidImports(['apps/**/*.{ts,tsx}'], [devCode]),
  forbidImports(['packages/**/*.{ts,tsx}'], [devCode, appCode])
);
