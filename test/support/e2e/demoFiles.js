const { execFileSync } = require('node:child_process');
const path = require('node:path');

const SERVER_DIRECTORY = path.resolve(__dirname, '../../../server');

/** Returns `{name, bytes}` from a function of server/dev/demo_documents/files.py. */
const readDemoFile = (name, functionName) => ({
  name,
  bytes: execFileSync(
    '.venv/bin/python',
    [
      '-c',
      `import sys; from dev.demo_documents import files; sys.stdout.buffer.write(files.${functionName}())`,
    ],
    { cwd: SERVER_DIRECTORY },
  ),
});

module.exports = { readDemoFile };
