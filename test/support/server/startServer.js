const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { createInterface } = require('node:readline');

const {
  PYTHON_PATH,
  SERVER_DIRECTORY,
  loadServerSettings,
} = require('../../../dev/settings');

/**
 * Starts the real API on a new database and a port that the system assigns.
 * The server removes its database when its standard input closes, so it also
 * cleans up after a test run that is killed.
 *
 * @param {boolean} [options.hasWorker] Also runs the Celery worker and beat.
 * @returns {Promise<{url: string, stop: Function}>}
 */
const startServer = async ({ hasWorker = false } = {}) => {
  const serverProcess = spawn(
    PYTHON_PATH,
    ['-m', 'dev.e2e_server', ...(hasWorker ? ['--worker'] : [])],
    {
      cwd: SERVER_DIRECTORY,
      env: loadServerSettings(),
      stdio: ['pipe', 'pipe', 'inherit'],
      detached: true,
    },
  );
  const exited = once(serverProcess, 'exit');
  const [url] = await Promise.race([
    once(createInterface({ input: serverProcess.stdout }), 'line'),
    exited.then(([exitCode]) => {
      throw new Error(`dev.e2e_server exited with code ${exitCode}`);
    }),
  ]);
  return {
    url,
    stop: async () => {
      serverProcess.stdin.end();
      await exited;
    },
  };
};

module.exports = { startServer };
