const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const { APP_DIRECTORIES } = require('./scripts/appDirectories');

const APP_FILES = ['index.js', 'App.js', ...APP_DIRECTORIES.map((name) => `${name}/**/*.js`)];
const JEST_FILES = ['**/*.test.js', '**/__tests__/**/*.js', 'test/**/*.js'];

const IMPORT_ZONES = [
  {
    target: ['index.js', 'App.js', ...APP_DIRECTORIES],
    from: ['dev', 'e2e', 'test'],
    message: 'Production code must work with dev/, e2e/ and test/ deleted.',
  },
  {
    target: APP_DIRECTORIES.filter((name) => !['navigation', 'screens'].includes(name)),
    from: 'screens',
    message: 'Only navigation/ and screens/ import screens.',
  },
  {
    target: ['components', 'screens'],
    from: 'api',
    message: 'Make requests through a hook in hooks/.',
  },
  {
    target: ['api', 'constants', 'i18n', 'services', 'store', 'utils'],
    from: ['components', 'context', 'hooks', 'navigation'],
    message: 'Imports go from screens to hooks to api and store, never back.',
  },
];

module.exports = defineConfig([
  globalIgnores([
    'dist',
    'coverage',
    'test-results',
    'playwright-report',
    '**/.expo',
    '**/*.d.ts',
    '**/*.gen.js',
  ]),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      // Playwright reads a fixture's dependencies from its parameter pattern, even an empty one.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: APP_FILES,
    ignores: JEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'accessibilityHint',
              'accessibilityLabel',
              'alt',
              'aria-label',
              'label',
              'message',
              'placeholder',
              'subtitle',
              'title',
            ],
          },
        },
      ],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        { name: '@expo/vector-icons', message: 'Import @expo/vector-icons/Ionicons.' },
        { name: '@expo-google-fonts/inter', message: 'Import one weight, such as /400Regular.' },
        { name: 'lodash', message: 'Import one function, such as lodash/debounce.' },
        { name: 'moment-timezone', message: 'Import utils/moment.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
          message: 'Browser behavior belongs in a fake under dev/.',
        },
        {
          selector: "CallExpression[callee.object.name='Platform'] Property[key.name='web']",
          message: 'Browser behavior belongs in a fake under dev/.',
        },
      ],
    },
  },
  { files: JEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  { files: ['*.config.js', 'e2e/**', 'scripts/**'], languageOptions: { globals: globals.node } },
  { files: ['server/**/*.js'], languageOptions: { globals: globals.browser } },
]);
