import type { Page } from '@playwright/test';

import { createSeededOwner, expect, restartOffline, signIn, test } from './support';
import { DATA_SCREENS, returnHome } from './support/screens';

const getOfflineBadge = (page: Page) =>
  page.locator('[dir=auto]:text-is("Offline"):visible:not([aria-hidden=true] *)');

test('every screen opens from its cache, marked Offline, after an offline restart', async ({
  page,
}) => {
  const skeleton = page.getByRole('progressbar', { name: 'Loading' });
  await signIn(page, await createSeededOwner());
  for (const { open } of DATA_SCREENS) {
    await open(page);
    await expect(skeleton).toBeHidden();
    await returnHome(page);
  }

  await restartOffline(page);

  for (const { name, open } of DATA_SCREENS) {
    await open(page);
    await expect(getOfflineBadge(page), name).toBeVisible();
    await expect(skeleton, name).toBeHidden();
    await expect(page.getByRole('heading', { name: 'No connection' }), name).toBeHidden();
    await returnHome(page);
  }
});
