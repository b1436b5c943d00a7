import {execFileSync} from 'node:child_process';

import {readPlist} from '../../test/native/projectFiles';

jest.mock('node:child_process');

/** Runs the script, and applies its `plutil -replace` calls to Info.plist. */
function completeInfoPlist(environment) {
  const info = readPlist('ios/Doorpath/Info.plist');
  jest.replaceProperty(process, 'env', {
    TARGET_BUILD_DIR: 'build',
    INFOPLIST_PATH: 'Doorpath.app/Info.plist',
    ...environment,
  });
  execFileSync.mockImplementation((_, [, keyPath, , json]) => {
    const keys = keyPath.split('.');
    const lastKey = keys.pop();
    keys.reduce((value, key) => value[key], info)[lastKey] = JSON.parse(json);
  });

  jest.isolateModules(() => require('../../scripts/completeInfoPlist'));
  return info;
}

test.each([
  ['Debug', true],
  ['Release', false],
])('sets local cleartext traffic in %s to %s', (CONFIGURATION, expected) => {
  expect(completeInfoPlist({CONFIGURATION}).NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: expected,
  });
});

test("registers Google's URL scheme beside the app's", () => {
  const {CFBundleURLTypes} = completeInfoPlist({
    CONFIGURATION: 'Release',
    DOORPATH_GOOGLE_IOS_CLIENT_ID: '1-a.apps.googleusercontent.com',
  });

  expect(CFBundleURLTypes.flatMap(type => type.CFBundleURLSchemes)).toEqual([
    '$(APP_URL_SCHEME)',
    'com.googleusercontent.apps.1-a',
  ]);
});
