const fs = require('node:fs');
const path = require('node:path');
const {parseEnv} = require('node:util');

const ENV_FILE_PATH = path.join(__dirname, '..', '.env');

/** The settings that Babel writes into the bundle, with their defaults. */
const DEFAULT_SETTINGS = {
  DOORPATH_API_URL: 'http://localhost:8000',
  DOORPATH_MAPBOX_TOKEN: '',
  DOORPATH_GOOGLE_WEB_CLIENT_ID: '',
  DOORPATH_GOOGLE_IOS_CLIENT_ID: '',
};

/** @typedef {typeof DEFAULT_SETTINGS} BuildSettings */

/**
 * Reads each setting from `environment`, else from the file at `envFilePath`.
 *
 * @param {Record<string, string | undefined>} environment
 * @param {string} envFilePath
 * @returns {BuildSettings}
 */
function readBuildSettings(
  environment = process.env,
  envFilePath = ENV_FILE_PATH,
) {
  const fileValues = fs.existsSync(envFilePath)
    ? parseEnv(fs.readFileSync(envFilePath, 'utf8'))
    : {};

  return Object.fromEntries(
    Object.entries(DEFAULT_SETTINGS).map(([name, defaultValue]) => [
      name,
      environment[name] || fileValues[name] || defaultValue,
    ]),
  );
}

/** @param {string} value */
function isHttpsUrl(value) {
  return URL.canParse(value) && value.startsWith('https://');
}

/**
 * Throws unless `settings` can be bundled for `platform`.
 *
 * @param {BuildSettings} settings
 * @param {{platform: string, isRelease: boolean}} target
 */
function validateBuildSettings(settings, {platform, isRelease}) {
  const problems = [];

  if (isRelease && !isHttpsUrl(settings.DOORPATH_API_URL)) {
    problems.push(
      `DOORPATH_API_URL must be an https:// URL, not "${settings.DOORPATH_API_URL}"`,
    );
  }

  const token = settings.DOORPATH_MAPBOX_TOKEN;
  if ((isRelease || token) && !token.startsWith('pk.')) {
    problems.push('DOORPATH_MAPBOX_TOKEN must be a public token (pk.…)');
  }

  const clientIdNames = [
    'DOORPATH_GOOGLE_WEB_CLIENT_ID',
    ...(platform === 'ios' ? ['DOORPATH_GOOGLE_IOS_CLIENT_ID'] : []),
  ];
  for (const name of clientIdNames) {
    const clientId = settings[name];
    if (
      (isRelease || clientId) &&
      !clientId.endsWith('.apps.googleusercontent.com')
    ) {
      problems.push(`${name} must end with .apps.googleusercontent.com`);
    }
  }

  if (problems.length > 0) {
    throw new Error(
      `Invalid build settings (see .env.example):\n- ${problems.join('\n- ')}`,
    );
  }
}

/**
 * Returns the URL schemes through which Google sign-in returns to the iOS app.
 *
 * @param {BuildSettings} settings
 * @returns {string[]}
 */
function getGoogleUrlSchemes({DOORPATH_GOOGLE_IOS_CLIENT_ID: clientId}) {
  return clientId ? [clientId.split('.').reverse().join('.')] : [];
}

module.exports = {
  SETTING_NAMES: Object.keys(DEFAULT_SETTINGS),
  getGoogleUrlSchemes,
  readBuildSettings,
  validateBuildSettings,
};
