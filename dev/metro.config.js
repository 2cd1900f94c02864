const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);

// Metro ignores edits outside its project root unless their directory is watched.
config.watchFolders = [path.resolve(__dirname, '..')];

// Test output would otherwise trigger a refresh of the preview under test.
const OUTPUT_DIRECTORIES = ['build', 'dist', 'screenshots-output', 'test-results'];
config.resolver.blockList = [
  ...config.resolver.blockList,
  ...OUTPUT_DIRECTORIES.map((name) => new RegExp(`^${path.resolve(__dirname, '..', name)}/`)),
];

module.exports = config;
