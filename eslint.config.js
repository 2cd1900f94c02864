const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'dev/testing/**'];

// A directory may import its own layer and the layers after it.
const LAYERS = [
  ['dev'],
  ['app'],
  ['views'],
  ['components'],
  ['hooks'],
  ['core'],
  ['services'],
  ['utils', 'constants'],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map((directory) => `./${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `./${directory}`),
}));

const NETWORK_MESSAGE = 'Vitrine makes no network calls.';
const HERMES_MESSAGE = 'Hermes does not implement this API.';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_PROPERTIES = [
  ...NETWORK_GLOBALS,
  'sendBeacon',
  'downloadFileAsync',
  'createDownloadTask',
  'createUploadTask',
  'upload',
  'getExpoPushTokenAsync',
  'getDevicePushTokenAsync',
];
const MISSING_HERMES_APIS = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Uint8Array', property: 'fromBase64' },
  { property: 'formatToParts' },
  ...['DisplayNames', 'RelativeTimeFormat', 'PluralRules', 'ListFormat', 'supportedValuesOf'].map(
    (property) => ({ object: 'Intl', property }),
  ),
];
const NETWORK_IMPORTS = { group: ['expo/fetch', 'axios'], message: NETWORK_MESSAGE };

module.exports = defineConfig([
  { ignores: ['dist', 'build', 'ios', 'android', '**/.expo', 'test-results'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // `tsc` checks these, and each rule parses every imported package again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'e2e/**', 'benchmarks/**', 'dev/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './index.tsx', from: './dev' },
            {
              target: ['./app', './views', './components', './hooks', './core'],
              from: ['./services/device', './modules'],
              message: 'Device adapters are handed in by an entry point.',
            },
          ],
        },
      ],
      'no-restricted-imports': ['error', { patterns: [NETWORK_IMPORTS] }],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        { name: '__DEV__', message: 'Development behavior belongs in dev/.' },
      ],
      'no-restricted-properties': [
        'error',
        ...NETWORK_PROPERTIES.map((property) => ({ property, message: NETWORK_MESSAGE })),
        ...MISSING_HERMES_APIS.map((api) => ({ ...api, message: HERMES_MESSAGE })),
        {
          property: 'localeCompare',
          message: 'Hermes builds a collator for each call. Use compareNaturally.',
        },
      ],
    },
  },
  {
    files: ['core/**', 'utils/**', 'constants/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            NETWORK_IMPORTS,
            {
              regex: '^(react|expo|@expo|@react|tamagui)',
              message: 'core/, utils/ and constants/ are plain TypeScript.',
            },
          ],
        },
      ],
    },
  },
  {
    files: [...TEST_FILES, 'e2e/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
]);
