const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { readBuildSettings } = require('./scripts/buildSettings');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the settings, so a cached transform is valid only for the same values.
  cacheVersion: JSON.stringify(readBuildSettings()),
});
