import { defineConfig } from '@playwright/test';

import testConfig from '../playwright.config';

const LOCAL_HOUR = 15;

// The seed's meetings of today have all ended in the zone where it is now afternoon.
// An Etc zone has the opposite sign of its offset.
const zoneNumber = ((new Date().getUTCHours() - LOCAL_HOUR + 36) % 24) - 12;
process.env.TZ ??= `Etc/GMT${zoneNumber < 0 ? '' : '+'}${zoneNumber}`;

export default defineConfig(testConfig, {
  globalSetup: '../support/global-setup.ts',
  outputDir: '../../test-results',
  timeout: 600_000,
  // The README comes first, because opening the seeded data clears its unread badges.
  projects: [
    { name: 'readme', testMatch: 'readme.screens.ts', use: { deviceScaleFactor: 2 } },
    { name: 'states', testMatch: '*.screens.ts', testIgnore: 'readme.screens.ts' },
  ],
  use: { timezoneId: process.env.TZ, contextOptions: { reducedMotion: 'reduce' } },
});
