import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['tests/system/*.test.ts'],
    // Every file starts a deployment on the same ports.
    fileParallelism: false,
    reporters: 'verbose',
    testTimeout: 300_000,
    hookTimeout: 180_000,
    // Recovery from any single failure takes at most 2 minutes.
    expect: { poll: { timeout: 120_000, interval: 200 } },
  },
});
