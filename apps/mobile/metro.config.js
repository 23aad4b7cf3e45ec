const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const { loadReleaseConfig, RELEASE_VARIABLES } = require('./releaseConfig');

loadReleaseConfig();

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  // npm hoists this workspace's dependencies to the repository root.
  watchFolders: [path.resolve(__dirname, '../../node_modules')],
  // Babel inlines these variables, so other values must not reuse cached transforms.
  cacheVersion: ['PORT', ...RELEASE_VARIABLES].map(name => process.env[name]).join(),
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
