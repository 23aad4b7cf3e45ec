/** Checks of the native projects and the bundles. They run in Node and need no SDK. */
module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/checks'],
  testMatch: ['**/*.check.ts'],
  testTimeout: 600_000,
};
