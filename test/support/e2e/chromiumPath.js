const which = require('which');

const { exitWithMessage, loadSettings } = require('../../../dev/settings');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const getChromiumPath = () =>
  loadSettings().CHROMIUM_PATH ||
  EXECUTABLE_NAMES.map(name => which.sync(name, { nothrow: true })).find(
    Boolean,
  ) ||
  exitWithMessage(
    'Chromium is not on PATH: install it, or set CHROMIUM_PATH in .env.',
  );

module.exports = { getChromiumPath };
