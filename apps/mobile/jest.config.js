/** Packages that ship untranspiled source or only ES modules. */
const transformedPackages = [
  '@react-native',
  '@react-native-community',
  '@react-native-documents',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'color[^/]*',
  'immer',
  'react-native[^/]*',
  'react-redux',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/tests'],
  setupFilesAfterEnv: ['@shopify/flash-list/jestSetup', '<rootDir>/tests/support/setup.ts'],
  transformIgnorePatterns: [`node_modules/(?!(${transformedPackages.join('|')})/)`],
  // The first render in a file loads React Native's modules, and transforms them on a cold cache.
  testTimeout: 60_000,
  // Memory grows with each test file, and a worker of 1 GB can exceed Jest's exit timeout of
  // 500 ms. The limit also makes Jest use a worker on two cores.
  workerIdleMemoryLimit: '350MB',
};
