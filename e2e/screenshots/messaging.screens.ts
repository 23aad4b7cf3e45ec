import {
  createReadyContext,
  createSeededOwner,
  createUser,
  openTab,
  pressButton,
  signIn,
  test,
} from '../support';
import { createBodies, createDirectChat, postMessages } from '../support/chats';
import { saveAboveKeyboard, saveOverlay, saveScreen, saveVariants } from './screenshot';

test('ask', async ({ page }) => {
  await signIn(page, await createSeededOwner());
  await saveOverlay(page, 'ask-scope', /^Search or ask/, /^Look in/);
  await page.getByRole('textbox').fill('pilot');
  await page.getByRole('heading', { name: /·/ }).first().waitFor();
  await saveScreen(page, 'ask-keyword-matches');
  await saveAboveKeyboard(page, 'ask');
  await page.getByRole('textbox').fill('lighthouse');
  await page.getByText('No exact matches').waitFor();
  await saveScreen(page, 'ask-no-matches');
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

test('ask a space', async ({ page }) => {
  await signIn(page, await createSeededOwner());
  await openTab(page, 'Spaces');
  await pressButton(page, /^Board, /);
  await page.getByRole('textbox').fill('Where is the lighthouse?');
  await saveScreen(page, 'ask-space-not-found', 'Ask');
  await page.route('**/ask', () => undefined);
  await pressButton(page, /\?$/);
  await saveVariants(page, 'ask-pending');
});

test('group chat', async ({ page }) => {
  await signIn(page, await createSeededOwner());
  await openTab(page, 'Conversations');
  await saveScreen(page, 'chat-unread', /^Acme renewal/);
  await saveScreen(page, 'chat-group-details', 'Chat details');
  await saveOverlay(page, 'chat-rename', 'Rename chat');
  await page.getByRole('textbox').fill('Here are my notes from the call. '.repeat(122));
  await saveScreen(page, 'chat-too-long');
});

test('incoming messages', async ({ page }) => {
  const { maya, theo, workspaceId, chatId } = await createDirectChat();
  await postMessages(theo, chatId, createBodies(25));
  await signIn(page, maya);
  await openTab(page, 'Conversations');
  await pressButton(page, /^Theo Lind/);
  await page.getByText('Message 1', { exact: true }).click();
  await saveScreen(page, 'chat-message-time');
  await postMessages(theo, chatId, createBodies(5, 'Later'));
  await page.getByRole('button', { name: '5 new' }).waitFor();
  await saveScreen(page, 'chat-new-messages');
  await maya.api.delete(`/workspaces/${workspaceId}/members/${theo.id}`);
  await page.getByText('Left this workspace').waitFor();
  await saveScreen(page, 'chat-member-left', '5 new');
});

test('chat', async ({ page }) => {
  await signIn(page, await createSeededOwner());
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
  await saveAboveKeyboard(page, 'chat');
  await page.getByRole('menuitem', { name: /^Priya Nair/ }).click();
  await saveOverlay(page, 'chat-add-member', 'Send');
});

test('removed source', async ({ page }) => {
  const user = await createUser();
  const { id } = await createReadyContext(user);
  await signIn(page, user);
  await pressButton(page, /^Search or ask/);
  await page.getByRole('button', { name: /\?$/ }).first().waitFor();
  await saveScreen(page, 'ask-suggestions');
  await saveScreen(page, 'ask-first-answer', /\?$/, 'Good answer', 'Copy answer');
  await user.api.delete(`/contexts/${id}`);
  await page.getByText('Source removed').waitFor();
  await saveScreen(page, 'ask-source-removed');
});

test('first message', async ({ page }) => {
  const rejection = JSON.stringify([{ status: 'rejected', error: { code: 'invalid_request' } }]);
  await page.routeWebSocket(/socket\.io/, socket => {
    const server = socket.connectToServer();
    socket.onMessage(packet => {
      // In Socket.IO's protocol, 42 starts an event and 43 its acknowledgement.
      const packetId = /^42(\d+)\["message:send"/.exec(String(packet))?.[1];
      if (packetId) socket.send(`43${packetId}${rejection}`);
      else server.send(packet);
    });
  });
  await signIn(page, (await createDirectChat()).maya);
  await openTab(page, 'Conversations');
  await saveScreen(page, 'chat-empty', /^Theo Lind/);
  await page.getByRole('textbox').fill('Do you have a minute?');
  await pressButton(page, 'Send');
  await page.getByRole('alert').waitFor();
  await saveScreen(page, 'chat-rejected');
});
