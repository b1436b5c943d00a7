const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

const {
  readBuildSettings,
  validateBuildSettings,
} = require('./scripts/buildSettings');

const settings = readBuildSettings();

// Metro's workers inherit the environment, from which Babel inlines the values.
Object.assign(process.env, settings);

const defaultConfig = getDefaultConfig(__dirname);

const config = mergeConfig(defaultConfig, {
  // Cached transforms contain the inlined values.
  cacheVersion: JSON.stringify(settings),
  transformer: {
    getTransformOptions(entryFiles, options, getDependencies) {
      validateBuildSettings(settings, {
        platform: options.platform,
        isRelease: !options.dev,
      });
      return defaultConfig.transformer.getTransformOptions(
        entryFiles,
        options,
        getDependencies,
      );
    },
  },
});

module.exports = withNativeWind(config, {input: './global.css', inlineRem: 16});
