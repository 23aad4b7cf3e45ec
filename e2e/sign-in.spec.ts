import type { Page } from '@playwright/test';

import {
  createUser,
  expect,
  openTab,
  pressButton,
  SERVER_URL,
  signIn,
  test,
  type TestUser,
} from './support';
import { pickAccount } from './support/app';
import { createDirectChat } from './support/chats';

async function signInAndRevokeSession(page: Page, user: TestUser) {
  const workspacesRequest = page.waitForRequest(`${SERVER_URL}/workspaces`);
  await signIn(page, user);
  const { authorization = '' } = (await workspacesRequest).headers();
  await page.request.delete(`${SERVER_URL}/auth/session`, { headers: { authorization } });
}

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
  await signInAndRevokeSession(page, await createUser());

  await expect(page.getByText('You were signed out.')).toBeVisible();
});

test('sends a message with the new session after the previous one was revoked', async ({
  page,
}) => {
  const { maya, theo, chatId } = await createDirectChat();
  await signInAndRevokeSession(page, maya);
  await pickAccount(page, maya);
  await openTab(page, 'Conversations');
  await pressButton(page, /^Theo Lind/);
  await page.getByPlaceholder('Message').fill('Back again');

  await pressButton(page, 'Send');

  await expect
    .poll(() => theo.api.get(`/chats/${chatId}/messages`))
    .toMatchObject({ items: [{ authorId: maya.id, body: 'Back again' }] });
});
