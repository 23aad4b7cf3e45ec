import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['tests/**/*.test.ts'],
    exclude: ['tests/system/**'],
    globalSetup: 'tests/support/global-setup.ts',
    // Each test file holds up to 25 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    // Tests pass fakes as arguments and mock no module, so files can share loaded modules.
    isolate: false,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 60_000 } },
  },
});
