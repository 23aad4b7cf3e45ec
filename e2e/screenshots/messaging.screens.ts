import { createSeededOwner, openTab, pressButton, signIn, test } from '../support';
import { saveOverlay, saveScreen } from './screenshot';

test.beforeEach(async ({ page }) => signIn(page, await createSeededOwner()));

test('ask', async ({ page }) => {
  await saveOverlay(page, 'ask-scope', /^Search or ask/, /^Look in/);
  await page.getByRole('textbox').fill('pilot');
  await page.getByRole('heading', { name: /·/ }).first().waitFor();
  await saveScreen(page, 'ask-keyword-matches');
  await page.getByRole('textbox').fill('What did I promise?');
  await saveScreen(page, 'ask-many-sources', 'Send');
  await saveOverlay(page, 'ask-quotes', /^All \d+ quotes/);
  await saveOverlay(page, 'ask-sources', /^\+\d+ more/);
  await page.getByRole('textbox').fill('Where is the lighthouse?');
  await saveScreen(page, 'ask-not-found', 'Send');
  await page.context().setOffline(true);
  await page.getByRole('textbox').fill('When does the pilot start?');
  await saveScreen(page, 'ask-failed', 'Send');
});

test('chat', async ({ page }) => {
  await openTab(page, 'Conversations');
  await saveOverlay(page, 'chat-new', 'New chat');
  await saveScreen(page, 'chat-agent-reply', /^Theo Lind/);
  await saveOverlay(page, 'chat-source-not-shared', /^Source:/);
  await saveOverlay(page, 'chat-details', 'Chat details');
  await page.context().setOffline(true);
  await page.getByRole('textbox').fill('See you on Thursday.');
  await pressButton(page, 'Send');
  await page.getByRole('textbox').pressSequentially('@Pri');
  await saveScreen(page, 'chat-mention');
  await page.getByRole('menuitem', { name: /^Priya Nair/ }).click();
  await saveOverlay(page, 'chat-add-member', 'Send');
});
