import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {parseEnv} from 'node:util';

import {
  SETTING_NAMES,
  getGoogleUrlSchemes,
  readBuildSettings,
  validateBuildSettings,
} from '../../scripts/buildSettings';

const RELEASE_SETTINGS = {
  DOORPATH_API_URL: 'https://api.example.com',
  DOORPATH_MAPBOX_TOKEN: 'pk.token',
  DOORPATH_GOOGLE_WEB_CLIENT_ID: 'web.apps.googleusercontent.com',
  DOORPATH_GOOGLE_IOS_CLIENT_ID: '1-a.apps.googleusercontent.com',
};
const IOS_RELEASE = {platform: 'ios', isRelease: true};
const IOS_DEBUG = {platform: 'ios', isRelease: false};

describe('readBuildSettings', () => {
  test('defaults to the development API', () => {
    const settings = readBuildSettings({}, '.env.example');

    expect(settings.DOORPATH_API_URL).toBe('http://localhost:8000');
  });

  test('prefers the environment to the file', () => {
    const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'doorpath-'));
    const envFilePath = path.join(directory, '.env');
    fs.writeFileSync(
      envFilePath,
      'DOORPATH_API_URL=https://file.example.com\nDOORPATH_MAPBOX_TOKEN=pk.file',
    );

    const settings = readBuildSettings(
      {DOORPATH_MAPBOX_TOKEN: 'pk.environment'},
      envFilePath,
    );
    fs.rmSync(directory, {recursive: true});

    expect(settings).toMatchObject({
      DOORPATH_API_URL: 'https://file.example.com',
      DOORPATH_MAPBOX_TOKEN: 'pk.environment',
    });
  });

  test('.env.example lists every setting', () => {
    const example = parseEnv(fs.readFileSync('.env.example', 'utf8'));

    expect(Object.keys(example).sort()).toEqual([...SETTING_NAMES].sort());
  });
});

describe('validateBuildSettings', () => {
  test('accepts the defaults in a debug build', () => {
    const settings = readBuildSettings({}, '.env.example');

    expect(() => validateBuildSettings(settings, IOS_DEBUG)).not.toThrow();
  });

  test('accepts an Android release without the iOS client id', () => {
    const settings = {...RELEASE_SETTINGS, DOORPATH_GOOGLE_IOS_CLIENT_ID: ''};

    expect(() =>
      validateBuildSettings(settings, {platform: 'android', isRelease: true}),
    ).not.toThrow();
  });

  test.each(SETTING_NAMES)('refuses a release without %s', name => {
    const settings = readBuildSettings(
      {...RELEASE_SETTINGS, [name]: ''},
      '.env.example',
    );

    expect(() => validateBuildSettings(settings, IOS_RELEASE)).toThrow(name);
  });

  test('refuses a release with a cleartext API URL', () => {
    const settings = {
      ...RELEASE_SETTINGS,
      DOORPATH_API_URL: 'http://api.example.com',
    };

    expect(() => validateBuildSettings(settings, IOS_RELEASE)).toThrow(
      'DOORPATH_API_URL must be an https:// URL',
    );
  });

  test('refuses a secret Mapbox token in a debug build too', () => {
    const settings = {...RELEASE_SETTINGS, DOORPATH_MAPBOX_TOKEN: 'sk.secret'};

    expect(() => validateBuildSettings(settings, IOS_DEBUG)).toThrow(
      'DOORPATH_MAPBOX_TOKEN',
    );
  });
});

test("Google's URL scheme is the reversed iOS client id", () => {
  expect(getGoogleUrlSchemes(RELEASE_SETTINGS)).toEqual([
    'com.googleusercontent.apps.1-a',
  ]);
});
