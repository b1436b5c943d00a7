import fs from 'node:fs';

import {XcodeProject} from '@bacons/xcode';

import {SYSTEM_PERMISSIONS} from '@/native/permissions';

import {name as appName} from '../../app.json';
import {version} from '../../package.json';
import {getProbedSchemes} from '../../test/native/probedSchemes';
import {
  getAttributeValues,
  readPlist,
  readText,
  readXml,
} from '../../test/native/projectFiles';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const PERMISSION_SETUP = {
  'ios.permission.CAMERA': {
    handler: 'Camera',
    usageKey: 'NSCameraUsageDescription',
  },
  'ios.permission.LOCATION_WHEN_IN_USE': {
    handler: 'LocationWhenInUse',
    usageKey: 'NSLocationWhenInUseUsageDescription',
  },
};

const project = XcodeProject.open('ios/Doorpath.xcodeproj/project.pbxproj');
const [appTarget, extensionTarget] = project.rootObject.props.targets;
const appInfo = readPlist('ios/Doorpath/Info.plist');
const extensionInfo = readPlist('ios/ShareExtension/Info.plist');

function getBuildSettings(owner, configurationName) {
  return owner.props.buildConfigurationList.props.buildConfigurations.find(
    configuration => configuration.props.name === configurationName,
  ).props.buildSettings;
}

function getPhaseFileNames(target, isa) {
  return target.props.buildPhases
    .filter(phase => phase.props.isa === isa)
    .flatMap(phase => phase.props.files)
    .map(file => file.props.fileRef.getDisplayName());
}

function getSharedSetting(name) {
  const pattern = new RegExp(`^${name} = (.*)$`, 'm');
  return readText('ios/Project.xcconfig').match(pattern)[1];
}

describe('the app', () => {
  test.each(Object.values(SYSTEM_PERMISSIONS.ios).flat())(
    'explains %s and includes its handler',
    permission => {
      const {handler, usageKey} = PERMISSION_SETUP[permission];

      expect(appInfo[usageKey]).toMatch(/^Doorpath uses /);
      expect(readText('ios/Podfile')).toMatch(
        new RegExp(`setup_permissions\\(.*'${handler}'`),
      );
    },
  );

  test('explains its use of the photo library', () => {
    expect(appInfo.NSPhotoLibraryUsageDescription).toMatch(/^Doorpath uses /);
  });

  test('queries exactly the schemes that it probes', () => {
    expect([...appInfo.LSApplicationQueriesSchemes].sort()).toEqual(
      getProbedSchemes('ios'),
    );
  });

  test('starts the component that index.js registers', () => {
    expect(readText('ios/Doorpath/SceneDelegate.swift')).toContain(
      `withModuleName: "${appName}"`,
    );
  });

  test('has the version of package.json', () => {
    expect(getSharedSetting('MARKETING_VERSION')).toBe(version);
  });

  test('keeps its key-value storage out of the app group', () => {
    expect(appInfo).not.toHaveProperty('AppGroupIdentifier');
  });

  test('has the image that its launch screen shows', () => {
    const storyboard = readXml('ios/Doorpath/LaunchScreen.storyboard');
    const [imageName] = getAttributeValues(storyboard, 'imageView', 'image');

    expect(fs.readdirSync('ios/Doorpath/Images.xcassets')).toContain(
      `${imageName}.imageset`,
    );
  });
});

describe('the share extension', () => {
  test('is built before the app and embedded as a plug-in', () => {
    const embedPhase = appTarget.props.buildPhases.find(
      phase => phase.props.isa === 'PBXCopyFilesBuildPhase',
    );

    expect(appTarget.props.dependencies[0].props.target).toBe(extensionTarget);
    expect(embedPhase.props.dstSubfolderSpec).toBe(13);
    expect(embedPhase.props.files[0].props.fileRef).toBe(
      extensionTarget.props.productReference,
    );
  });

  test('accepts text and an image', () => {
    expect(
      extensionInfo.NSExtension.NSExtensionAttributes.NSExtensionActivationRule,
    ).toMatchObject({
      NSExtensionActivationSupportsText: true,
      NSExtensionActivationSupportsImageWithMaxCount: 1,
    });
  });

  test('names a principal class that it compiles', () => {
    const [, className] =
      extensionInfo.NSExtension.NSExtensionPrincipalClass.split('.');

    expect(readText(`ios/ShareExtension/${className}.swift`)).toContain(
      `class ${className}: UIViewController`,
    );
  });

  test('opens a URL scheme that the app registers', () => {
    expect(appInfo.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(
      extensionInfo.HostAppURLScheme,
    );
  });

  test('writes the default that react-native-share-menu reads', () => {
    const [, key] = readText(
      'node_modules/react-native-share-menu/ios/Constants.swift',
    ).match(/let USER_DEFAULTS_KEY = (".+")/);

    expect(readText('ios/ShareExtension/PendingShareStore.swift')).toContain(
      `defaultsKey = ${key}`,
    );
  });

  test('writes to the app group that react-native-share-menu reads', () => {
    expect(extensionInfo.HostAppGroup).toBe('$(APP_GROUP)');
    expect(getSharedSetting('APP_GROUP')).toBe(
      `group.${getBuildSettings(appTarget, 'Release').PRODUCT_BUNDLE_IDENTIFIER}`,
    );
  });
});

describe.each([
  ['Doorpath', appTarget],
  ['ShareExtension', extensionTarget],
])('the %s target', (directory, target) => {
  test('compiles every Swift file of its directory', () => {
    expect(getPhaseFileNames(target, 'PBXSourcesBuildPhase').sort()).toEqual(
      fs.readdirSync(`ios/${directory}`).filter(name => /\.swift$/.test(name)),
    );
  });

  test('ships a privacy manifest that declares no tracking', () => {
    expect(getPhaseFileNames(target, 'PBXResourcesBuildPhase')).toContain(
      'PrivacyInfo.xcprivacy',
    );
    expect(
      readPlist(`ios/${directory}/PrivacyInfo.xcprivacy`).NSPrivacyTracking,
    ).toBe(false);
  });

  test.each(['Debug', 'Release'])('has the app group in %s', name => {
    const {CODE_SIGN_ENTITLEMENTS} = getBuildSettings(target, name);

    expect(readPlist(`ios/${CODE_SIGN_ENTITLEMENTS}`)).toEqual({
      'com.apple.security.application-groups': ['$(APP_GROUP)'],
    });
  });

  test.each(['Debug', 'Release'])("has the Podfile's minimum in %s", name => {
    const settings = {
      ...getBuildSettings(project.rootObject, name),
      ...getBuildSettings(target, name),
    };

    expect(readText('ios/Podfile')).toContain(
      `platform :ios, '${settings.IPHONEOS_DEPLOYMENT_TARGET}'`,
    );
  });
});
