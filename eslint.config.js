const fs = require('node:fs');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**'];

/** The directories of src/ that each lower layer may import. Every other directory is a feature. */
const ALLOWED_IMPORTS_BY_LAYER = {
  utils: [],
  entries: ['utils'],
  i18n: ['utils'],
  ui: ['utils'],
  services: ['entries', 'utils'],
  stickers: ['entries', 'ui', 'utils'],
  storage: ['entries', 'services', 'utils'],
  adapters: ['entries', 'i18n', 'services', 'ui', 'utils'],
};

const sourceDirectories = fs
  .readdirSync('src', { withFileTypes: true })
  .filter((directoryEntry) => directoryEntry.isDirectory())
  .map((directoryEntry) => directoryEntry.name);

const layerZones = Object.entries(ALLOWED_IMPORTS_BY_LAYER).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((name) => `./${name}`),
}));

/** Returns a zone that forbids importing src/`name` from any other directory of src/. */
function createPrivateZone(name) {
  return {
    target: sourceDirectories.filter((other) => other !== name).map((other) => `./src/${other}`),
    from: `./src/${name}`,
  };
}

const PROPERTIES_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { property: 'formatRange' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'crypto', property: 'randomUUID' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'Locale'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((restriction) => ({ ...restriction, message: 'Hermes lacks this API on iOS or Android.' }));

const ROOT_IMPORTS = ['date-fns', 'lucide-react-native', '@expo-google-fonts/nunito'].map(
  (name) => ({
    name,
    allowTypeImports: true,
    message: 'Import by subpath: Metro does not tree-shake.',
  }),
);

module.exports = defineConfig([
  { ignores: ['ios', 'android', '**/dist', '**/.expo'] },
  expoConfig,
  {
    // Parsing dependencies to follow their imports takes minutes and finds no project cycle.
    settings: { 'import/ignore': ['node_modules'] },
    rules: { 'no-empty': 'error', 'no-nested-ternary': 'error', curly: 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.tsx'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            createPrivateZone('adapters'),
            createPrivateZone('app'),
            { target: ['./src', './index.tsx'], from: ['./dev', './test', './e2e', './bench'] },
          ],
        },
      ],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'Buffer'],
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_IN_HERMES],
      '@typescript-eslint/no-restricted-imports': ['error', { paths: ROOT_IMPORTS }],
    },
  },
  {
    files: ['src/entries/*.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'zustand*'] }] },
  },
]);
