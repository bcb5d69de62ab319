const fs = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

const PROJECT_DIRECTORY = path.dirname(__dirname);
const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv', 'bin', 'python');
const ENV_FILE = path.join(PROJECT_DIRECTORY, '.env');

const exitWithMessage = message => {
  console.error(message);
  process.exit(1);
};

/** Returns the variables of .env, overridden by those of the environment. */
const loadSettings = () => ({
  REDIS_URL: 'redis://127.0.0.1:6379/0',
  ...(fs.existsSync(ENV_FILE) && parseEnv(fs.readFileSync(ENV_FILE, 'utf8'))),
  ...process.env,
});

/** Returns the settings for the Python processes, or exits if they could not start. */
const loadServerSettings = () => {
  const settings = loadSettings();
  if (!fs.existsSync(PYTHON_PATH)) {
    exitWithMessage('server/.venv is missing: run "npm run setup:server".');
  }
  if (!settings.DATABASE_URL) {
    exitWithMessage(
      'DATABASE_URL is not set: copy .env.example to .env and enter your PostgreSQL address.',
    );
  }
  return settings;
};

module.exports = {
  PROJECT_DIRECTORY,
  PYTHON_PATH,
  SERVER_DIRECTORY,
  exitWithMessage,
  loadServerSettings,
  loadSettings,
};
