import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

import { SERVER_URL, type TestUser } from './api';

interface Fixtures {
  /** Signs `user` in on another device, which has its own storage. */
  openSecondDevice: (user: TestUser) => Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  async page({ page }, use) {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await use(page);
    expect(uncaughtErrors).toEqual([]);
  },

  async openSecondDevice({ browser }, use) {
    const contexts: BrowserContext[] = [];
    await use(async user => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      await signIn(page, user);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});

type Account = Pick<TestUser, 'handle' | 'displayName'>;

export async function signIn(page: Page, account: Account) {
  await page.goto('/');
  await pickAccount(page, account);
}

/** Signs in from the Sign-in screen. The account picker is made to list only this account. */
export async function pickAccount(page: Page, { handle, displayName }: Account) {
  const items = [{ handle, displayName, description: handle }];
  await page.route('**/dev/accounts', route => route.fulfill({ json: { items } }), { times: 1 });
  await page.getByRole('button', { name: 'Continue with your work account' }).click();
  await page.getByRole('button', { name: displayName }).click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

/** Presses the first button with the accessible name `name`. */
export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).first().click();
}

export async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await pressButton(page, name);
}

/** Restarts the app while the server is unreachable. */
export async function restartOffline(page: Page) {
  await page.route(`${SERVER_URL}/**`, route => route.abort());
  await page.routeWebSocket(/socket\.io/, socket => socket.close());
  await page.reload();
}
