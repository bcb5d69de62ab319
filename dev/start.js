// npm run dev: starts the API, the worker, Metro and the preview.
const { setTimeout: delay } = require('node:timers/promises');
const concurrently = require('concurrently');

const {
  isRedisReachable,
  prepareDatabase,
  requireFreePort,
  requireServerPackages,
} = require('./prerequisites');
const { SERVER_DIRECTORY, loadServerSettings } = require('./settings');

const PORTS = { api: 8000, preview: 8080, metro: 8081 };
const API_URL = `http://127.0.0.1:${PORTS.api}`;
const PREVIEW_URL = `http://127.0.0.1:${PORTS.preview}`;
const METRO_URL = `http://127.0.0.1:${PORTS.metro}`;
const POLL_INTERVAL_MS = 300;

const API_COMMAND = {
  name: 'api',
  command: `.venv/bin/python -m uvicorn dev.main:app --port ${PORTS.api} --log-level warning --reload --reload-dir trialside`,
  cwd: SERVER_DIRECTORY,
};
const WORKER_COMMAND = {
  name: 'worker',
  command:
    '.venv/bin/python -m celery --quiet -A dev.worker worker --beat --pool solo --loglevel warning',
  cwd: SERVER_DIRECTORY,
};
const BUNDLER_COMMANDS = [
  {
    name: 'metro',
    command: `react-native start --port ${PORTS.metro} --no-interactive`,
  },
  {
    name: 'preview',
    command: `node dev/preview/start.js ${PORTS.preview} ${API_URL}`,
  },
];

const selectCommands = env => {
  if (isRedisReachable(env)) {
    return [API_COMMAND, WORKER_COMMAND, ...BUNDLER_COMMANDS];
  }
  console.warn(
    'Redis is unreachable, so the worker is off and push and texts stay queued: start Redis or set REDIS_URL, then restart.',
  );
  return [API_COMMAND, ...BUNDLER_COMMANDS];
};

const waitForUrl = async url => {
  while (!(await fetch(url).catch(() => null))?.ok) {
    await delay(POLL_INTERVAL_MS);
  }
};

const printUrlsWhenReady = async () => {
  await Promise.all(
    [`${API_URL}/health`, PREVIEW_URL, `${METRO_URL}/status`].map(waitForUrl),
  );
  console.log(`
Trialside is running. Ctrl-C stops it.
  Preview  ${PREVIEW_URL}
  API      ${API_URL}
  Metro    ${METRO_URL}
  Logins   dev/logins.json
`);
};

const startDevelopment = async () => {
  const env = loadServerSettings();
  requireServerPackages();
  await Promise.all(Object.values(PORTS).map(requireFreePort));
  prepareDatabase(env);

  const { result } = concurrently(
    selectCommands(env).map(command => ({ ...command, env })),
    { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
  );
  printUrlsWhenReady();
  result.then(
    () => process.exit(0),
    () => process.exit(1),
  );
};

startDevelopment();
