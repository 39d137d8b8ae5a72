const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// Highest layer first. A directory may import from its own layer and from the layers below it.
const LAYERS = [
  ['routes'],
  ['navigation'],
  ['screens'],
  ['components'],
  ['global'],
  ['backup', 'pictures'],
  ['storage'],
  ['catalog'],
];
const APP_DIRECTORIES = [...LAYERS.flat(), 'locales'];
const FRAMEWORK_FREE_DIRECTORIES = ['backup', 'pictures', 'storage', 'catalog', 'locales'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'A layer must not import from a higher layer.',
  })),
  { target: APP_DIRECTORIES, from: 'device', message: 'Only entry points import device/.' },
  {
    target: [...APP_DIRECTORIES, 'device', 'App.js', 'index.js'],
    from: ['dev', 'test'],
    message: 'App code must not import dev/ or test/.',
  },
];

const HERMES_MESSAGE = 'Hermes does not implement this built-in.';
const missingHermesProperties = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'RegExp', property: 'escape' },
  { object: 'Uint8Array', property: 'fromBase64' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const missingHermesSyntax = [
  'Literal[regex.flags=/v/]',
  // Iterator helpers, such as map.values().filter(...).
  'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
    '[object.callee.object.name!="Object"][property.name!="next"]',
].map((selector) => ({ selector, message: HERMES_MESSAGE }));

const toGlobs = (directories) => directories.map((directory) => `${directory}/**`);

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results']),
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'import/order': ['error', { alphabetize: { order: 'asc' } }],
    },
  },
  {
    files: [...toGlobs([...APP_DIRECTORIES, 'device']), 'App.js', 'index.js'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: 'WebAssembly', message: HERMES_MESSAGE },
        { name: 'Iterator', message: HERMES_MESSAGE },
      ],
      'no-restricted-properties': [
        'error',
        ...missingHermesProperties,
        { property: 'localeCompare', message: 'Hermes builds a collator per call. Share one.' },
      ],
      'no-restricted-syntax': ['error', ...missingHermesSyntax],
    },
  },
  {
    files: toGlobs(['routes', 'navigation', 'screens', 'components']),
    rules: {
      'react/jsx-no-literals': 'error',
      'no-restricted-syntax': [
        'error',
        ...missingHermesSyntax,
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Use a color token from global/colors.js.',
        },
      ],
    },
  },
  {
    files: toGlobs(FRAMEWORK_FREE_DIRECTORIES),
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@expo/*', 'zustand'] }],
    },
  },
  {
    files: ['*.config.js', 'dev/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['test/**'],
    ignores: ['test/e2e/**'],
    languageOptions: { globals: globals.jest },
  },
]);
