const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const jestPlugin = require('eslint-plugin-jest');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const importBoundaries = require('./scripts/eslint/importBoundaries');
const runtimeBans = require('./scripts/eslint/runtimeBans');

module.exports = defineConfig([
  globalIgnores([
    'android',
    'ios',
    '**/.cache',
    '**/.expo',
    '**/dist',
    'coverage',
  ]),
  expoConfig,
  {
    rules: {
      'import/no-unresolved': ['error', { ignore: ['^@/'] }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  importBoundaries,
  runtimeBans,
  {
    files: ['**/*.config.js', '{bench,plugins,scripts,test}/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.test.js', 'test/**'],
    ignores: ['test/e2e/**'],
    extends: [jestPlugin.configs['flat/recommended']],
  },
  prettierConfig,
]);
