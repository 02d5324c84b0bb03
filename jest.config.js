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
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transformIgnorePatterns: [
    `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
  ],
};
