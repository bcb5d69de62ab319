const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const EXCLUDED_DIRECTORIES = ['build', 'screenshots', 'server', 'test-results'];

const matchDirectory = name => {
  const directory = path.join(__dirname, name, path.sep);
  return new RegExp(`^${directory.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`);
};

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: EXCLUDED_DIRECTORIES.map(matchDirectory) },
});
