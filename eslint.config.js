const js = require('@eslint/js');
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js', '**/testing/**'];
const APP_FILES = ['index.js', 'App.js', 'src/**'];

const DEV_IMPORTS = { group: ['**/dev/**', '@banyan/dev'], message: 'Production code must not import dev/.' };
const HTTP_IMPORTS = { group: ['axios', 'expo/fetch'], message: 'Only src/services/ makes HTTP requests.' };
const DEVICE_IMPORTS = {
  group: [
    'expo-*',
    '!expo-font',
    '!expo-image',
    '!expo-linear-gradient',
    '!expo-status-bar',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    'react-native-webview',
  ],
  message: 'Only src/platform/ imports device modules.',
};

function restrictImports(files, patterns) {
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'dev/.data/', 'e2e/test-results/', 'android/', 'ios/']),
  js.configs.recommended,
  expoConfig,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-named-as-default': 'off',
      // The plugin's resolver predates the "exports" field, so it checks relative paths only.
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['*.js', '.ci/**', 'plugins/**', 'server/**', 'dev/**', 'e2e/**', 'benchmarks/**', ...TEST_FILES],
    languageOptions: { globals: globals.node },
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  { files: ['src/**/*.test.js', 'src/testing/**'], languageOptions: { globals: globals.jest } },
  // Playwright fixtures call a parameter named `use`, which is not React's hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
  restrictImports(['domain/**', 'server/**'], [DEV_IMPORTS]),
  restrictImports(APP_FILES, [DEV_IMPORTS, HTTP_IMPORTS, DEVICE_IMPORTS]),
  restrictImports(['src/services/**'], [DEV_IMPORTS, DEVICE_IMPORTS]),
  restrictImports(['src/platform/**'], [DEV_IMPORTS, HTTP_IMPORTS]),
  {
    files: APP_FILES,
    ignores: ['src/services/**', ...TEST_FILES],
    rules: { 'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket'] },
  },
]);
