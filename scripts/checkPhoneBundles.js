// Runs the parts of the Android and iOS release builds that need no SDK.

const assert = require('node:assert/strict');
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const {dependencies} = require('../package.json');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const PLATFORMS = ['android', 'ios'];
const MAX_BYTECODE_SIZE = 7_000_000;

/** A release bundle may contain these project files, besides packages. */
const RELEASE_SOURCE_PATTERN =
  /^(src\/|(index\.js|app\.json|package\.json|global\.css)$)/;

const SETTINGS = {
  DOORPATH_API_URL: 'https://api.example.com',
  DOORPATH_MAPBOX_TOKEN: 'pk.bundle-check',
  DOORPATH_GOOGLE_WEB_CLIENT_ID: 'web.apps.googleusercontent.com',
  DOORPATH_GOOGLE_IOS_CLIENT_ID: 'ios.apps.googleusercontent.com',
};

const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/**
 * @param {string} file
 * @param {string[]} args
 * @returns {string} The standard output.
 */
function runCommand(file, args) {
  return execFileSync(file, args, {
    cwd: ROOT_DIRECTORY,
    env: {...process.env, ...SETTINGS},
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: 64 * 1024 * 1024,
  });
}

/** @param {string[]} args */
function runReactNative(args) {
  return runCommand(process.execPath, [
    getPackagePath('react-native', 'cli.js'),
    ...args,
  ]);
}

/** @param {string[]} segments */
function getPackagePath(...segments) {
  return path.join(ROOT_DIRECTORY, 'node_modules', ...segments);
}

function checkAutolinking() {
  const config = JSON.parse(runReactNative(['config']));
  const nativePackages = Object.keys(dependencies).filter(
    name =>
      name !== 'react-native' &&
      fs
        .readdirSync(getPackagePath(name))
        .some(file => file.endsWith('.podspec')),
  );

  for (const name of nativePackages) {
    const platforms = config.dependencies[name]?.platforms;
    assert(platforms?.android, `${name} is not linked on Android.`);
    assert(platforms.ios, `${name} is not linked on iOS.`);
  }
  console.log(`autolinking: ${nativePackages.length} packages`);
}

/**
 * @param {string} platform
 * @param {string} outputDirectory
 */
function checkCodegen(platform, outputDirectory) {
  const codegenDirectory = path.join(outputDirectory, `codegen-${platform}`);
  runReactNative([
    'codegen',
    ...['--platform', platform],
    ...['--outputPath', codegenDirectory],
  ]);
  const fileCount = fs.readdirSync(codegenDirectory, {recursive: true}).length;
  assert(fileCount > 0, `Codegen wrote nothing for ${platform}.`);
  console.log(`${platform}: codegen wrote ${fileCount} entries`);
}

/** @param {string} sourceMapPath */
function checkSources(sourceMapPath) {
  const {sections} = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const sources = sections.flatMap(section => section.map.sources);
  const unexpectedSources = sources
    .filter(source => path.isAbsolute(source))
    .map(source => path.relative(ROOT_DIRECTORY, source).replaceAll('\\', '/'))
    .filter(source => !source.includes('node_modules/'))
    .filter(source => !RELEASE_SOURCE_PATTERN.test(source));

  assert(
    sources.includes(path.join(ROOT_DIRECTORY, 'index.js')),
    `${sourceMapPath} does not list index.js by its absolute path.`,
  );
  assert.deepEqual(unexpectedSources, [], 'The bundle has non-release files.');
}

/**
 * @param {string} platform
 * @param {string} outputDirectory
 */
function checkBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  runReactNative([
    'bundle',
    ...['--platform', platform],
    ...['--entry-file', 'index.js'],
    ...['--dev', 'false'],
    ...['--minify', 'false'],
    ...['--bundle-output', bundlePath],
    ...['--sourcemap-output', sourceMapPath],
  ]);
  checkSources(sourceMapPath);
  assert(
    fs.readFileSync(bundlePath, 'utf8').includes(SETTINGS.DOORPATH_API_URL),
    'The bundle does not contain the value of DOORPATH_API_URL.',
  );

  runCommand(
    getPackagePath('hermes-compiler/hermesc', HERMESC_BY_HOST[os.platform()]),
    [
      ...['-w', '-O', '-emit-binary', '-output-source-map'],
      ...['-out', bytecodePath],
      bundlePath,
    ],
  );
  const {size} = fs.statSync(bytecodePath);
  assert(
    size <= MAX_BYTECODE_SIZE,
    `The ${platform} bytecode has ${size} bytes. The limit is ${MAX_BYTECODE_SIZE}.`,
  );
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode`);
}

function checkPhoneBundles() {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'doorpath-'));
  try {
    checkAutolinking();
    // One at a time: each run empties the other platform's NativeWind cache.
    for (const platform of PLATFORMS) {
      checkCodegen(platform, outputDirectory);
      checkBundle(platform, outputDirectory);
    }
  } finally {
    fs.rmSync(outputDirectory, {recursive: true});
  }
}

checkPhoneBundles();
