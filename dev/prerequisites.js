const { spawnSync } = require('node:child_process');
const { once } = require('node:events');
const net = require('node:net');

const {
  PYTHON_PATH,
  SERVER_DIRECTORY,
  exitWithMessage,
} = require('./settings');

const PING_REDIS = `import os, redis
redis.from_url(os.environ["REDIS_URL"], socket_timeout=3, socket_connect_timeout=3).ping()`;

const runPython = (args, options) =>
  spawnSync(PYTHON_PATH, args, { cwd: SERVER_DIRECTORY, ...options }).status ===
  0;

const requireFreePort = async port => {
  const server = net.createServer().listen(port, '127.0.0.1');
  await once(server, 'listening').catch(() =>
    exitWithMessage(
      `Port ${port} is in use: stop the program that listens on it.`,
    ),
  );
  await once(server.close(), 'close');
};

const requireServerPackages = () => {
  if (!runPython(['-c', 'import uvicorn'])) {
    exitWithMessage(
      'The server\'s packages are not installed: run "npm run setup:server".',
    );
  }
};

/** Creates, migrates and seeds the database. The Python command prints its own error. */
const prepareDatabase = env => {
  if (
    !runPython(['-m', 'dev', 'prepare', '--seed'], { env, stdio: 'inherit' })
  ) {
    process.exit(1);
  }
};

const isRedisReachable = env => runPython(['-c', PING_REDIS], { env });

module.exports = {
  isRedisReachable,
  prepareDatabase,
  requireFreePort,
  requireServerPackages,
};
