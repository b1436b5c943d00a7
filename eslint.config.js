const {readdirSync} = require('node:fs');
const path = require('node:path');

const reactNativeConfig = require('@react-native/eslint-config/flat');

const nativeOnlyModules = [
  '@dr.pogodin/react-native-fs',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  '@react-native-google-signin/google-signin',
  '@react-native-ml-kit/text-recognition',
  '@rnmapbox/maps',
  'react-native-edge-to-edge',
  'react-native-image-crop-picker',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-mmkv',
  'react-native-permissions',
  'react-native-share-menu',
  'react-native-vision-camera',
];

const featureNames = readdirSync(path.join(__dirname, 'src/features'));

/** Forbids `directory` to import the given directories of src/. */
function restrictLayer(directory, forbiddenDirectories, forbiddenModules) {
  return {
    files: [`src/${directory}/**`],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: forbiddenModules.map(name => ({
            name,
            message: 'Use an adapter. Only src/native imports this module.',
          })),
          patterns: [
            {
              regex: `^(@/|(\\.\\./)+)(${['dev', 'test', ...forbiddenDirectories].join('|')})/`,
              message:
                'Imports point down: app, features, entities, then shared and components.',
            },
            {
              regex: '^lucide-react-native$',
              allowTypeImports: true,
              message: 'Import each icon from lucide-react-native/icons/NAME.',
            },
          ],
        },
      ],
    },
  };
}

const aboveFeatures = ['native', 'app'];
const aboveShared = [...aboveFeatures, 'features', 'entities'];

module.exports = [
  {
    ignores: [
      '.local/',
      'android/',
      'ios/',
      'playwright-report/',
      'server/',
      'src/shared/api/generated/',
      'test-results/',
    ],
  },
  ...reactNativeConfig,
  {
    // Theme colours and safe-area insets are known only at run time.
    rules: {'react-native/no-inline-styles': 'off'},
  },
  restrictLayer('app', ['native'], nativeOnlyModules),
  ...featureNames.map(name =>
    restrictLayer(
      `features/${name}`,
      [
        ...aboveFeatures,
        'features',
        ...featureNames.filter(otherName => otherName !== name),
      ],
      nativeOnlyModules,
    ),
  ),
  restrictLayer('entities', [...aboveFeatures, 'features'], nativeOnlyModules),
  restrictLayer('shared', aboveShared, nativeOnlyModules),
  restrictLayer('components', aboveShared, nativeOnlyModules),
  restrictLayer('native', ['app', 'features', 'entities'], []),
];
