import fs from 'node:fs';

import {SYSTEM_PERMISSIONS} from '@/native/permissions';
import palettes from '@/shared/theme/palettes.json';

import {name as appName} from '../../app.json';
import {getProbedSchemes} from '../../test/native/probedSchemes';
import {
  findElements,
  getAttributeValues,
  readText,
  readXml,
} from '../../test/native/projectFiles';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const MAIN = 'android/app/src/main';
const manifest = readXml(`${MAIN}/AndroidManifest.xml`);
const [application] = findElements(manifest, 'application');
const [mainActivity, shareActivity] = findElements(manifest, 'activity');

const resourcePaths = fs
  .readdirSync(`${MAIN}/res`, {recursive: true})
  .filter(path => path.endsWith('.xml'));

function getColor(directory, name) {
  const colors = readXml(`${MAIN}/res/${directory}/colors.xml`);
  return findElements(colors, 'color').find(
    color => color.getAttribute('name') === name,
  ).textContent;
}

test('declares every permission that the app requests', () => {
  expect(
    getAttributeValues(manifest, 'uses-permission', 'android:name'),
  ).toEqual(
    expect.arrayContaining(Object.values(SYSTEM_PERMISSIONS.android).flat()),
  );
});

test('queries exactly the schemes that the app probes', () => {
  const [queries] = findElements(manifest, 'queries');

  expect(getAttributeValues(queries, 'data', 'android:scheme').sort()).toEqual(
    getProbedSchemes('android'),
  );
});

test('receives shared text and images', () => {
  const shareFilter = findElements(shareActivity, 'intent-filter').find(
    filter =>
      getAttributeValues(filter, 'action', 'android:name').includes(
        'android.intent.action.SEND',
      ),
  );

  expect(getAttributeValues(shareFilter, 'data', 'android:mimeType')).toEqual([
    'text/plain',
    'image/*',
  ]);
});

test('delivers a share to the running activity', () => {
  expect(mainActivity.getAttribute('android:launchMode')).toBe('singleTask');
});

test('lets no sender of a share start the main activity', () => {
  expect(getAttributeValues(mainActivity, 'action', 'android:name')).toEqual([
    'android.intent.action.MAIN',
  ]);
});

test('has a class for each declared activity', () => {
  const names = getAttributeValues(manifest, 'activity', 'android:name');

  expect(fs.readdirSync(`${MAIN}/java/com/doorpath/app`)).toEqual(
    expect.arrayContaining(names.map(name => `${name.slice(1)}.kt`)),
  );
});

test('starts the component that index.js registers', () => {
  expect(readText(`${MAIN}/java/com/doorpath/app/MainActivity.kt`)).toContain(
    `getMainComponentName(): String = "${appName}"`,
  );
});

test('turns off backups', () => {
  expect(application.getAttribute('android:allowBackup')).toBe('false');
});

test("excludes the app's data from a transfer to another device", () => {
  const resource = application.getAttribute('android:dataExtractionRules');
  const rules = readXml(`${MAIN}/res/${resource.slice(1)}.xml`);
  const [transfer] = findElements(rules, 'device-transfer');

  expect(getAttributeValues(transfer, 'exclude', 'domain')).toEqual(
    expect.arrayContaining(['root', 'file', 'database', 'sharedpref']),
  );
});

test("leaves cleartext traffic to React Native's debug-only placeholder", () => {
  expect(application.getAttribute('android:usesCleartextTraffic')).toBe(
    '${usesCleartextTraffic}',
  );
});

test('does not sign a release with the debug key', () => {
  expect(readText('android/app/build.gradle')).toMatch(
    /release \{\s+signingConfig signingConfigs\.release/,
  );
});

test('defines every resource that it references', () => {
  const definedResources = resourcePaths.flatMap(path => {
    const root = readXml(`${MAIN}/res/${path}`);
    return root.tagName === 'resources'
      ? findElements(root, '*').map(
          element => `@${element.tagName}/${element.getAttribute('name')}`,
        )
      : `@${path.replace(/(-.*)?\//, '/').replace('.xml', '')}`;
  });
  const references = [
    `${MAIN}/AndroidManifest.xml`,
    ...resourcePaths.map(path => `${MAIN}/res/${path}`),
  ].flatMap(path => readText(path).match(/@\w+\/\w+/g) ?? []);

  expect(references).toContain('@mipmap/ic_launcher');
  expect(definedResources).toEqual(expect.arrayContaining(references));
});

test("draws the icon's source paths", () => {
  const foreground = readXml(`${MAIN}/res/drawable/ic_launcher_foreground.xml`);

  expect(getAttributeValues(foreground, 'path', 'android:pathData')).toEqual(
    getAttributeValues(readXml('assets/icon.svg'), 'path', 'd'),
  );
});

test("fills the window with the theme's background", () => {
  expect(getColor('values', 'background')).toBe(palettes.light.background);
  expect(getColor('values-night', 'background')).toBe(palettes.dark.background);
});
