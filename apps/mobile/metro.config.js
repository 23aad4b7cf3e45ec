const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  // npm hoists this workspace's dependencies to the repository root.
  watchFolders: [path.resolve(__dirname, '../../node_modules')],
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
