// Runs the server's Python in server/, with the variables of .env: node dev/runPython.js -m pytest
const { spawnSync } = require('node:child_process');

const {
  PYTHON_PATH,
  SERVER_DIRECTORY,
  loadServerSettings,
} = require('./settings');

const { status } = spawnSync(PYTHON_PATH, process.argv.slice(2), {
  cwd: SERVER_DIRECTORY,
  env: loadServerSettings(),
  stdio: 'inherit',
});
process.exitCode = status ?? 1;
