import type { Locator, Page } from '@playwright/test';

import { createReadyContext, expect, openTab, signIn, test, type TestUser } from './support';
import { createBodies, createDirectChat, postMessages } from './support/chats';

async function openChat(page: Page, title: string) {
  await openTab(page, 'Conversations');
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}

async function sendText(page: Page, text: string) {
  await page.getByPlaceholder('Message').fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

function getMessage(page: Page, text: string) {
  return page.getByLabel('Messages', { exact: true }).getByText(text, { exact: true });
}

async function scrollUpTo(page: Page, target: Locator) {
  await page.mouse.move(195, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -200);
    await expect(target).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass({ intervals: [0] });
}

async function createQuotableContext(owner: TestUser, workspaceId: string) {
  const context = await createReadyContext(owner, { sampleName: 'price', workspaceId });
  await owner.api.patch(`/contexts/${context.id}`, { isPrivate: false, title: 'Pricing call' });
}

test('acceptance 9: the agent of a silent member replies, labelled, with a source', async ({
  page,
  openSecondDevice,
}) => {
  const { maya, theo, workspaceId } = await createDirectChat();
  await createQuotableContext(theo, workspaceId);
  await theo.api.patch(`/workspaces/${workspaceId}/membership`, { agentAutoReply: true });
  const theoPage = await openSecondDevice(theo);
  await openTab(theoPage, 'Conversations');
  await signIn(page, maya);
  await openChat(page, 'Theo Lind');

  await sendText(page, 'What is the price?');

  await expect(getMessage(page, 'Agent for Theo')).toBeVisible();
  await expect(getMessage(page, 'Pricing call')).toBeVisible();
  await expect(theoPage.getByText(/^Your agent: .*price/i)).toBeVisible();
});

test('shows only the quote of a source that was not shared with the reader', async ({ page }) => {
  const { maya, theo, workspaceId } = await createDirectChat();
  await createQuotableContext(theo, workspaceId);
  await theo.api.patch(`/workspaces/${workspaceId}/membership`, { agentAutoReply: true });
  await signIn(page, maya);
  await openChat(page, 'Theo Lind');
  await sendText(page, '@Agent for Theo what is the price?');

  await getMessage(page, 'Pricing call').click();

  await expect(page.getByRole('dialog', { name: 'Not shared with you' })).toContainText(
    /price is/i
  );
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expect(page.getByText('Transcript', { exact: true })).toHaveCount(0);
});

test('shows typing and a new message on the other device', async ({ page, openSecondDevice }) => {
  const { maya, theo } = await createDirectChat();
  await signIn(page, maya);
  await openChat(page, 'Theo Lind');
  const theoPage = await openSecondDevice(theo);
  await openTab(theoPage, 'Conversations');
  await theoPage.getByRole('button', { name: 'New chat' }).click();
  await theoPage.getByRole('checkbox', { name: 'Maya Okafor' }).click();
  await theoPage.getByRole('button', { name: 'Start chat' }).click();

  await theoPage.getByPlaceholder('Message').fill('Lunch');
  await expect(page.getByText('Theo is typing…')).toBeVisible();
  await sendText(theoPage, 'Lunch at noon?');

  await expect(getMessage(page, 'Lunch at noon?')).toBeVisible();
});

test('clears the tab badge once the chat has been read', async ({ page }) => {
  const { maya, theo, chatId } = await createDirectChat();
  await signIn(page, maya);
  await postMessages(theo, chatId, createBodies(2));
  await expect(page.getByRole('tab', { name: 'Conversations, 2 unread' })).toBeVisible();

  await openChat(page, 'Theo Lind');
  await getMessage(page, 'Message 2').waitFor();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('tab', { name: 'Conversations', exact: true })).toBeVisible();
});

test('sends messages queued offline in order, and clears their clocks', async ({
  page,
  context,
}) => {
  const { maya, theo, chatId } = await createDirectChat();
  await signIn(page, maya);
  await openChat(page, 'Theo Lind');
  await context.setOffline(true);
  for (const body of createBodies(3)) await sendText(page, body);
  await expect(getMessage(page, 'Sending')).toHaveCount(3);

  await context.setOffline(false);

  await expect(getMessage(page, 'Sending')).toHaveCount(0);
  const { items } = await theo.api.get(`/chats/${chatId}/messages`);
  expect(items.reverse()).toMatchObject(createBodies(3).map(body => ({ body })));
});

test('acceptance 11: older messages load in pages of 30 without moving the view', async ({
  page,
}) => {
  const { maya, theo, chatId } = await createDirectChat();
  const pageSizes: number[] = [];
  const heldResponses: (() => Promise<void>)[] = [];
  await page.route('**/messages?*', async route => {
    const response = await route.fetch();
    pageSizes.push((await response.json()).items.length);
    if (pageSizes.length === 1) await route.fulfill({ response });
    else heldResponses.push(() => route.fulfill({ response }));
  });
  await signIn(page, maya);
  await postMessages(theo, chatId, createBodies(100));
  // The badge shows that the socket has connected. A later connection would refetch the history.
  await page.getByRole('tab', { name: 'Conversations, 100 unread' }).waitFor();
  await openChat(page, 'Theo Lind');

  for (const oldestLoadedNumber of [71, 41, 11]) {
    const oldestLoadedMessage = getMessage(page, `Message ${oldestLoadedNumber}`);
    await scrollUpTo(page, oldestLoadedMessage);
    await expect.poll(() => heldResponses).toHaveLength(1);
    const boxBeforeLoading = await oldestLoadedMessage.boundingBox();
    await heldResponses.pop()?.();
    await getMessage(page, `Message ${oldestLoadedNumber - 1}`).waitFor();
    expect(await oldestLoadedMessage.boundingBox()).toEqual(boxBeforeLoading);
  }
  await scrollUpTo(page, getMessage(page, 'Message 1'));

  expect(pageSizes).toEqual([30, 30, 30, 10]);
});

test('restores the reading position after a source, and counts the new messages', async ({
  page,
}) => {
  const { maya, theo, workspaceId, chatId } = await createDirectChat();
  await createQuotableContext(maya, workspaceId);
  const bodies = createBodies(100);
  await postMessages(theo, chatId, bodies.slice(0, 38));
  await signIn(page, maya);
  await openChat(page, 'Theo Lind');
  await sendText(page, '@Agent for Maya what is the price?');
  const source = getMessage(page, 'Pricing call');
  await source.waitFor();
  await postMessages(theo, chatId, bodies.slice(40));
  await getMessage(page, 'Message 100').waitFor();
  await scrollUpTo(page, source);
  const boxBeforeLeaving = await source.boundingBox();

  await source.click();
  await postMessages(theo, chatId, createBodies(5, 'Later'));
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: '5 new' })).toBeVisible();
  await expect.poll(() => source.boundingBox()).toEqual(boxBeforeLeaving);
});
