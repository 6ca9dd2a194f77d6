const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// Each part may import only the parts before it, which also rules out cycles between them.
const LAYERS = [
  'constants',
  'utils',
  'services',
  'components',
  ...[
    'disclaimer',
    'premium',
    'provider-key',
    'rating',
    'halal',
    'alert-triggers',
    'splits',
    'prices',
    'saved-scans',
    'scan',
    'rounds',
    'ticker-lists',
    'figures',
    'watchlist',
    'history',
    'portfolio',
    'alerts',
    'export',
    'result',
    'provider',
    'backup',
    'settings',
    'shell',
  ].map((feature) => `features/${feature}`),
  'app',
].map((layer) => `./src/${layer}`);

module.exports = defineConfig([
  { ignores: ['**/dist', 'dist-native', '**/.expo', 'expo-env.d.ts'] },
  expo,
  {
    files: ['src/**'],
    rules: {
      'no-console': 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', 'parent', 'sibling'],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: LAYERS.slice(0, -1).map((target, i) => ({ target, from: LAYERS.slice(i + 1) })) },
      ],
    },
  },
  {
    // The rules also run at the terminal, in `npm run rate`.
    files: ['src/features/{rating,halal}/*.ts', 'src/services/market-data/*.ts', 'src/utils/*.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*'] }] },
  },
  { files: ['*.js', '{bench,e2e,plugins,scripts,tests}/**'], languageOptions: { globals: globals.node } },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
]);
