const fs = require('node:fs');
const path = require('node:path');

const ENV_FILE = path.join(__dirname, '.env');
const URL_VARIABLES = ['SAIDSO_SERVER_URL', 'SAIDSO_OIDC_ISSUER'];
const RELEASE_VARIABLES = [...URL_VARIABLES, 'SAIDSO_OIDC_CLIENT_ID'];

/** Adds .env to `process.env`. Xcode and Android Studio do not inherit the shell's variables. */
function loadReleaseConfig() {
  if (fs.existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
}

/** @param {Record<string, string | undefined>} env */
function assertReleaseConfig(env) {
  const missingNames = RELEASE_VARIABLES.filter(name => !env[name]);
  if (missingNames.length > 0) {
    throw new Error(
      `A release build needs ${missingNames.join(', ')} in the environment or in ` +
        'apps/mobile/.env. See apps/mobile/.env.example.'
    );
  }
  for (const name of URL_VARIABLES) {
    if (!env[name].startsWith('https://') || !URL.canParse(env[name])) {
      throw new Error(`${name} must be an https URL, but is ${env[name]}`);
    }
  }
  if (new URL(env.SAIDSO_SERVER_URL).origin !== env.SAIDSO_SERVER_URL) {
    throw new Error(
      `SAIDSO_SERVER_URL must be an origin with no path or trailing slash, but is ${env.SAIDSO_SERVER_URL}`
    );
  }
}

module.exports = { RELEASE_VARIABLES, assertReleaseConfig, loadReleaseConfig };
