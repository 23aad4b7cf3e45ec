import { createUser, expect, SERVER_URL, signIn, test } from './support';

test('acceptance 1: a new user signs in to an empty personal workspace', async ({ page }) => {
  await page.goto('/');

  await page.getByRole('button', { name: 'Continue with your work account' }).click();
  await page.getByRole('button', { name: 'New user' }).click();

  await expect(page.getByRole('heading', { name: 'No conversations yet' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Personal/ })).toBeVisible();
});

test('stays signed in after a restart', async ({ page }) => {
  await signIn(page, await createUser());

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('returns to Sign-in when the server revokes the session', async ({ page }) => {
  const workspacesRequest = page.waitForRequest(`${SERVER_URL}/workspaces`);
  await signIn(page, await createUser());
  const { authorization = '' } = (await workspacesRequest).headers();

  await page.request.delete(`${SERVER_URL}/auth/session`, { headers: { authorization } });

  await expect(page.getByText('You were signed out.')).toBeVisible();
});
