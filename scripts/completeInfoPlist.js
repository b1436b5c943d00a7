// An Xcode build phase. Writes the values that depend on the build settings or
// on the configuration into the built app's Info.plist.

const {execFileSync} = require('node:child_process');
const path = require('node:path');

const {getGoogleUrlSchemes, readBuildSettings} = require('./buildSettings');

const {CONFIGURATION, INFOPLIST_PATH, TARGET_BUILD_DIR} = process.env;

/**
 * @param {string} keyPath
 * @param {object} value
 */
function replaceValue(keyPath, value) {
  execFileSync('plutil', [
    '-replace',
    keyPath,
    '-json',
    JSON.stringify(value),
    path.join(TARGET_BUILD_DIR, INFOPLIST_PATH),
  ]);
}

replaceValue(
  'CFBundleURLTypes.1.CFBundleURLSchemes',
  getGoogleUrlSchemes(readBuildSettings()),
);
replaceValue('NSAppTransportSecurity', {
  NSAllowsArbitraryLoads: false,
  NSAllowsLocalNetworking: CONFIGURATION === 'Debug',
});
