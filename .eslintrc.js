const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@op-engineering/op-sqlite',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@react-native-picker/*',
  'react-native-device-info',
  'react-native-haptic-feedback',
  'react-native-maps',
  'react-native-nitro-*',
  'react-native-permissions',
  'react-native-share',
  'react-native-vision-camera',
];
const REACT_NATIVE_LIBRARIES = [
  'react-native',
  'react-native-*',
  '@react-native*/*',
  '@react-navigation/*',
  '@rneui/*',
];
const UI_LAYERS = ['screens', 'navigation', 'components'];

const toLayerPatterns = layers => layers.map(layer => `../**/${layer}/**`);

/** Returns an override that forbids `files` to import from `layers` and `libraries`. */
function restrictImports(files, layers, libraries = DEVICE_LIBRARIES) {
  const patterns = [
    {
      group: toLayerPatterns(['dev', 'web', 'platform', ...layers]),
      message: 'Imports point down the layers: see docs/architecture.md.',
    },
  ];
  if (libraries.length > 0) {
    patterns.push({
      group: libraries,
      message: 'This layer must not depend on that library.',
    });
  }
  return {
    files,
    excludedFiles: ['*.test.js'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const PORTABLE = [...DEVICE_LIBRARIES, ...REACT_NATIVE_LIBRARIES];

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  ignorePatterns: ['build/', 'server/', 'src/api/generated/'],
  env: { es2022: true },
  rules: { 'react/react-in-jsx-scope': 'off' },
  overrides: [
    {
      files: ['src/**'],
      rules: {
        'no-restricted-globals': [
          'error',
          'window',
          'document',
          'localStorage',
          'navigator',
        ],
      },
    },
    restrictImports(['src/**'], []),
    restrictImports(['src/components/**'], ['screens', 'navigation']),
    restrictImports(['src/store/**'], UI_LAYERS),
    restrictImports(['src/sync/**'], [...UI_LAYERS, 'store']),
    restrictImports(['src/database/**'], [...UI_LAYERS, 'store', 'sync']),
    restrictImports(
      ['src/api/**'],
      [...UI_LAYERS, 'store', 'sync', 'database'],
      PORTABLE,
    ),
    restrictImports(
      ['src/domain/**', 'src/theme/tokens.js'],
      [...UI_LAYERS, 'store', 'sync', 'database', 'api'],
      PORTABLE,
    ),
    restrictImports(['src/platform/**'], ['screens', 'navigation'], []),
    {
      files: ['web/**'],
      env: { browser: true },
      rules: {
        'react-native/no-inline-styles': 'off',
        // The patterns below cannot exclude a directory's index and allow one of its files.
        'no-restricted-syntax': [
          'error',
          {
            selector: 'ImportDeclaration[source.value=/src.theme$/]',
            message: 'Import src/theme/tokens: the index needs React Native.',
          },
        ],
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              {
                group: [
                  '../**/dev/**',
                  '../**/src/*',
                  '!../**/src/api',
                  '!../**/src/domain',
                  '!../**/src/theme',
                  '../**/src/theme/*',
                  '!../**/src/theme/tokens*',
                ],
                message:
                  'The portal shares only src/api, src/domain and the theme tokens.',
              },
              {
                group: [...PORTABLE, '!@react-native-vector-icons/*'],
                message: 'The portal is React DOM.',
              },
            ],
          },
        ],
      },
    },
    {
      files: ['*.mjs'],
      env: { node: true },
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    {
      files: ['dev/**', 'e2e/**', 'benchmarks/**'],
      env: { browser: true, node: true },
    },
  ],
};
