const { inlineBuildSettings } = require('./scripts/buildSettings');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod 4 uses `export * as name from`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    inlineBuildSettings,
  ],
};
