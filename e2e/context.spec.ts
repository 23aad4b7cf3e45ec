import type { Page } from '@playwright/test';

import { createReadyContext, createUser, expect, openTab, signIn, test } from './support';

/** Signs a new user in, and opens the context made from a spoken sample. */
async function openNewContext(page: Page, sampleName?: string) {
  const user = await createUser();
  const context = await createReadyContext(user, { sampleName });
  await signIn(page, user);
  await page.getByRole('button', { name: context.title }).click();
  return context;
}

test('acceptance 6: an edited title persists after reopening the app', async ({ page }) => {
  const context = await openNewContext(page);
  await page.getByRole('button', { name: context.title, exact: true }).click();
  await page.getByLabel('Title').fill('Payments check-in');

  const saved = page.waitForResponse(response => response.request().method() === 'PATCH');
  await page.getByLabel('Title').blur();
  await saved;
  await page.reload();

  await expect(page.getByRole('button', { name: 'Payments check-in' })).toBeVisible();
});

test("confirming the second speaker puts only that speaker's commitment under Mine", async ({
  page,
}) => {
  await openNewContext(page, 'two-voices-no-names');

  await page.getByRole('button', { name: 'That’s me: Speaker 2' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await openTab(page, 'To-dos');

  await expect(page.getByRole('checkbox')).toHaveAccessibleName('Send the report');
});

test('the summary keeps its scroll offset while the transcript is open', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 500 });
  await openNewContext(page);
  const lastSourceLink = page.getByRole('button', { name: /^Show the source line/ }).last();
  await expect(lastSourceLink).not.toBeInViewport();
  await lastSourceLink.click();

  await openTab(page, 'Write-up');

  await expect(lastSourceLink).toBeInViewport();
});

test('the recording plays from the server', async ({ page }) => {
  await openNewContext(page);
  await page.getByRole('tab', { name: 'Transcript' }).click();

  await page.getByRole('button', { name: 'Play', exact: true }).click();

  await expect(page.getByLabel('Position')).toHaveAttribute('aria-valuetext', /^0:0[3-9] of/);
});
