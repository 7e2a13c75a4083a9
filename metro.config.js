const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const IGNORED_DIRECTORIES = ['server', 'screenshots', 'test-results'];

const createDirectoryPattern = directory =>
  new RegExp(
    `^${path.join(__dirname, directory, path.sep).replace(/\W/g, '\\$&')}`,
  );

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: IGNORED_DIRECTORIES.map(createDirectoryPattern) },
});
