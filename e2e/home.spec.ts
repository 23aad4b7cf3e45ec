import { createReadyContext, createUser, expect, SERVER_URL, signIn, test } from './support';

test('shows a context when the server finishes it, without a refresh', async ({ page }) => {
  const user = await createUser();
  await signIn(page, user);

  const context = await createReadyContext(user);

  await expect(page.getByRole('button', { name: `${context.title}, Standup` })).toBeVisible();
});

test('opens from the cache, marked Offline, when the server is unreachable', async ({ page }) => {
  const user = await createUser();
  const context = await createReadyContext(user);
  const row = page.getByRole('button', { name: `${context.title}, Standup` });
  await signIn(page, user);
  await row.waitFor();

  await page.route(`${SERVER_URL}/**`, route => route.abort());
  await page.routeWebSocket(/socket\.io/, socket => socket.close());
  await page.reload();

  await expect(row).toBeVisible();
  await expect(page.getByText('Offline', { exact: true }).first()).toBeVisible();
});
