import {
  createReadyContext,
  createUser,
  expect,
  openTab,
  pressButtons,
  signIn,
  test,
} from './support';
import { createDirectChat, postMessages } from './support/chats';
import { createTeam, getSwitcher } from './support/teams';

const TABS = [
  { tab: 'Home', role: 'button', name: /^Northwind standup/, emptyTitle: 'No conversations yet' },
  { tab: 'Spaces', role: 'button', name: /^Acme, /, emptyTitle: 'No Spaces yet' },
  { tab: 'To-dos', role: 'checkbox', name: /send the report/i, emptyTitle: 'Nothing promised yet' },
  {
    tab: 'Conversations',
    role: 'button',
    name: /^Theo Lind/,
    emptyTitle: 'Chats live in team workspaces',
  },
] as const;

test("acceptance 12: every tab shows only the selected workspace's items", async ({ page }) => {
  const { maya, theo, workspaceId, chatId } = await createDirectChat();
  await postMessages(theo, chatId, ['Lunch?']);
  await maya.api.post('/spaces', { workspaceId, name: 'Acme' });
  const context = await createReadyContext(maya, { workspaceId });
  await maya.api.patch(`/contexts/${context.id}`, { title: 'Northwind standup' });
  await signIn(page, maya);
  for (const { tab, role, name } of TABS) {
    await openTab(page, tab);
    await expect(page.getByRole(role, { name })).toBeVisible();
  }

  await openTab(page, 'Home');
  await getSwitcher(page).click();
  await pressButtons(page, 'Personal, Only you');

  for (const { tab, role, name, emptyTitle } of TABS) {
    await openTab(page, tab);
    await expect(page.getByRole('heading', { name: emptyTitle })).toBeVisible();
    await expect(page.getByRole(role, { name })).toBeHidden();
  }
});

test('joins a workspace with a code typed in lowercase', async ({ page }) => {
  const { maya, workspaceId } = await createTeam();
  const { code } = await maya.api.post(`/workspaces/${workspaceId}/invites`);
  await signIn(page, await createUser('Priya Nair'));
  await getSwitcher(page).click();
  await pressButtons(page, 'Join with a code');

  await page.getByRole('textbox', { name: 'Invite code' }).fill(code.toLowerCase());
  await pressButtons(page, 'Join workspace');

  await expect(getSwitcher(page)).toContainText('Northwind');
});

test("switches a removed member's app to their personal workspace", async ({
  page,
  openSecondDevice,
}) => {
  const { maya, theo } = await createTeam();
  const theoPage = await openSecondDevice(theo);
  await signIn(page, maya);
  await pressButtons(page, 'Settings', 'Workspace settings');

  await pressButtons(page, 'Manage Theo Lind', 'Remove from workspace', 'Remove');

  await expect(getSwitcher(theoPage)).toContainText('Personal');
});

test('signs every device out when the account is deleted', async ({ page, openSecondDevice }) => {
  const user = await createUser();
  const otherPage = await openSecondDevice(user);
  await signIn(page, user);

  await pressButtons(page, 'Settings', 'Delete account', 'Delete everything');

  await expect(page.getByRole('button', { name: 'Continue with' })).toBeVisible();
  await expect(otherPage.getByRole('button', { name: 'Continue with' })).toBeVisible();
});
