const { execFileSync } = require('node:child_process');

const { PYTHON_PATH, SERVER_DIRECTORY } = require('../../../dev/settings');

/** Returns `{name, bytes}` from a function of server/dev/demo_documents/files.py. */
const readDemoFile = (name, functionName) => ({
  name,
  bytes: execFileSync(
    PYTHON_PATH,
    [
      '-c',
      `import sys; from dev.demo_documents import files; sys.stdout.buffer.write(files.${functionName}())`,
    ],
    { cwd: SERVER_DIRECTORY },
  ),
});

module.exports = { readDemoFile };
