const { readdirSync } = require('node:fs');
const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

// A directory of src/ imports only the directories after it.
const LAYERS = [
  'app',
  'features',
  'components',
  'navigation',
  'state',
  'instruments',
  'scene',
  'ui',
  'database',
  'content',
  'platform',
  'services',
  'domain',
];
const FEATURES = readdirSync(`${__dirname}/src/features`);

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
    message: 'Imports run down the layer list in eslint.config.js.',
  })),
  ...FEATURES.map((feature) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`],
    message: 'A feature navigates to another feature and does not import it.',
  })),
  {
    target: LAYERS.filter((layer) => layer !== 'platform').map((layer) => `./src/${layer}`),
    from: './src/platform',
    message: 'Only the entry points import platform/.',
  },
  {
    target: './src/scene',
    from: './src',
    except: ['./scene', './domain'],
    message: 'src/scene/ imports only three and domain/.',
  },
  { target: ['./src', './index.ts'], from: ['./dev', './test', './scripts'] },
];

const DEVICE_PACKAGES = {
  group: ['expo', 'expo-*', '!expo-status-bar', 'kysely-expo'],
  message: 'Device packages belong in src/platform/.',
};
const UI_PACKAGES = { group: ['react', 'react-*', '@react-*/*'], message: 'src/domain/ has no React.' };

const HERMES_MESSAGE = 'Hermes does not implement it.';
const NETWORK_MESSAGE = 'The app makes no network request.';

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strict.at(-1)],
    rules: {
      eqeqeq: 'error',
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling'],
          ],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-dynamic-delete': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['src/**', 'index.ts'],
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-restricted-globals': [
        'error',
        ...['Temporal', 'crypto'].map((name) => ({ name, message: HERMES_MESSAGE })),
        ...['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'].map((name) => ({
          name,
          message: NETWORK_MESSAGE,
        })),
        { name: '__DEV__', message: 'The dev entry passes its own services instead.' },
      ],
      'no-restricted-imports': ['error', { name: 'expo/fetch', message: NETWORK_MESSAGE }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
        ...['global', 'globalThis', 'window'].map((object) => ({
          object,
          property: 'fetch',
          message: NETWORK_MESSAGE,
        })),
        ...['sendBeacon', 'openURL', 'downloadFileAsync', 'prefetch'].map((property) => ({
          property,
          message: NETWORK_MESSAGE,
        })),
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/platform/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVICE_PACKAGES] }] },
  },
  {
    files: ['src/domain/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVICE_PACKAGES, UI_PACKAGES] }] },
  },
  {
    files: ['test/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "ExpressionStatement > CallExpression[callee.object.name='fc'][callee.property.name='assert']",
          message: 'fc.assert returns a promise: await it.',
        },
      ],
    },
  },
  { files: ['src/**/*.generated.ts'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);
