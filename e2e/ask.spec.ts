import type { Page } from '@playwright/test';

import {
  createReadyContext,
  createSeededOwner,
  createUser,
  expect,
  openTab,
  signIn,
  test,
  type TestUser,
} from './support';

async function openAsk(page: Page, user: TestUser) {
  await signIn(page, user);
  await page.getByRole('button', { name: 'Search or ask anything' }).click();
  return page.getByPlaceholder('Ask or search');
}

// The seed's Acme Space holds two contexts; contexts outside it mention the same topics.
test('acceptance 7: a Space answer cites only its contexts, and a quote opens its segment', async ({
  page,
}) => {
  const user = await createSeededOwner();
  await signIn(page, user);
  await openTab(page, 'Spaces');
  await page.getByRole('button', { name: /^Acme, / }).click();

  const answered = page.waitForResponse(
    response => response.url().endsWith('/ask') && response.request().method() === 'POST'
  );
  await page.getByPlaceholder('Ask this Space').fill('What was said about single sign-on?');
  await page.keyboard.press('Enter');
  const { scopeId, citations } = await (await answered).json();
  await page.getByRole('button', { name: /We need single sign-on for 240 seats/ }).click();

  for (const { contextId } of citations) {
    expect(await user.api.get(`/contexts/${contextId}`)).toMatchObject({ spaceId: scopeId });
  }
  await expect(page.getByLabel(/^Cited line: We need single sign-on/)).toBeInViewport();
});

test('acceptance 8: copy shows a check mark and puts the answer on the clipboard', async ({
  page,
}) => {
  const user = await createUser();
  await createReadyContext(user, { sampleName: 'code-word' });
  const field = await openAsk(page, user);
  await field.fill('What is the code word?');
  await field.press('Enter');

  await page.getByRole('button', { name: 'Copy answer' }).click();

  await expect(page.getByRole('button', { name: 'Copied', exact: true })).toBeVisible();
  expect(await page.evaluate('navigator.clipboard.readText()')).toMatch(
    /^You said today: .*marzipan/i
  );
});

test('a keyword match opens its segment', async ({ page }) => {
  const field = await openAsk(page, await createSeededOwner());

  await field.fill('forty quest');
  await page.getByRole('button', { name: /about forty questions/ }).click();

  await expect(page.getByLabel(/^Cited line: .*about forty questions/)).toBeInViewport();
});

test('Back from a source restores the position in the history', async ({ page }) => {
  const user = await createUser();
  await createReadyContext(user, { sampleName: 'code-word' });
  for (let index = 0; index < 8; index += 1) {
    await user.api.post('/ask', {
      workspaceId: user.personalWorkspaceId,
      scope: 'all',
      question: 'What is the code word?',
      timeZone: 'UTC',
    });
  }
  await openAsk(page, user);
  const source = page.getByRole('button', { name: /^Source:/ }).nth(5);
  await source.scrollIntoViewIfNeeded();
  const position = await source.boundingBox();

  await source.click();
  await page.getByLabel(/^Cited line:/).waitFor();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect.poll(() => source.boundingBox()).toEqual(position);
});
