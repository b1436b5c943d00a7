const path = require('node:path');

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

// Metro would otherwise watch the server's virtual environment and test output.
const blockedDirectories = ['.local', 'server', 'test-results'].map(name => {
  const directory = path.join(__dirname, name, path.sep);
  return new RegExp(`^${directory.replace(/[^\w/]/g, '\\$&')}`);
});

const config = mergeConfig(defaultConfig, {
  resolver: {
    blockList: [defaultConfig.resolver.blockList, blockedDirectories].flat(),
  },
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
