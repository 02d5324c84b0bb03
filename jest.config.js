const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@rneui',
  '@shopify/flash-list',
  'd3-',
  'immer',
  'internmap',
  'react-redux',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/scripts'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  // With an empty cache, Babel transforms React Native's components during their first render.
  testTimeout: 60_000,
  // The preset transforms no .mjs file, and d3-scale ships only those.
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
  ],
};
