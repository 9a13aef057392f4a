const { defineConfig, globalIgnores } = require('eslint/config');
const universeNative = require('eslint-config-universe/flat/native');
const globals = require('globals');

// A layer may import only from itself and the layers after it.
const LAYERS = [
  ['navigation'],
  ['components'],
  ['hooks'],
  ['contexts', 'stores'],
  ['offline', 'caching'],
  ['api'],
  ['utils'],
];
const APP_PATHS = [...LAYERS.flat(), 'App.jsx', 'theme.js'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
  })),
  { target: APP_PATHS, from: 'services', message: 'Only entry points import services/.' },
  { target: [...APP_PATHS, 'services', 'index.js'], from: ['dev', 'test', 'e2e', 'server'] },
  { target: 'dev', from: ['test', 'e2e'], message: 'Tests import dev/, and not the reverse.' },
  { target: 'domain', from: '.', except: ['domain'], message: 'domain/ imports nothing.' },
];

const UNSUPPORTED_IN_HERMES = 'Hermes does not implement it.';

module.exports = defineConfig([
  globalIgnores([
    'server/',
    '**/dist/',
    '**/.expo/',
    'android/',
    'ios/',
    '**/test-results/',
    'api/schema.d.ts',
  ]),
  universeNative,
  {
    languageOptions: { globals: globals['shared-node-browser'] },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: UNSUPPORTED_IN_HERMES },
        { object: 'Object', property: 'groupBy', message: UNSUPPORTED_IN_HERMES },
        { object: 'Map', property: 'groupBy', message: UNSUPPORTED_IN_HERMES },
      ],
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['*.config.js', 'dev/**', 'e2e/**', 'plugins/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['dev/**', 'e2e/**'], languageOptions: { globals: globals.browser } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
