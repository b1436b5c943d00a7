const {SETTING_NAMES} = require('./scripts/buildSettings');

module.exports = api => {
  // Jest has no style sheet, so className stays a plain prop there.
  const isTest = api.env('test');

  return {
    presets: [
      'module:@react-native/babel-preset',
      ...(isTest ? [] : ['nativewind/babel']),
    ],
    plugins: [
      ['module-resolver', {alias: {'@': './src'}}],
      isTest
        ? 'react-native-worklets/plugin'
        : ['transform-inline-environment-variables', {include: SETTING_NAMES}],
    ],
  };
};
