import { createSeededOwner, createUser, openTab, pressButton, signIn, test } from '../support';
import { saveOverlay, saveScreen } from './screenshot';

test('sign-in', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('heading').waitFor();
  await saveScreen(page, 'sign-in');
});

test('settings', async ({ page }) => {
  await signIn(page, await createSeededOwner());
  await saveScreen(page, 'settings', 'Settings');
  await saveOverlay(page, 'settings-name', 'Edit profile', 'Change name');
  await saveOverlay(page, 'settings-sign-out', 'Sign out');
  await saveOverlay(page, 'settings-delete-account', 'Delete account');
  await saveScreen(page, 'settings-end');
  await saveScreen(page, 'settings-capture-shortcuts', 'Capture shortcuts');
  await saveOverlay(page, 'settings-share-topic', 'Back', 'Topic shares', 'Share a topic');
  await saveScreen(page, 'settings-topic-menu', /^Acme/);
  await saveOverlay(page, 'settings-stop-sharing', 'Stop sharing');
});

test('workspace owner', async ({ page }) => {
  await signIn(page, await createSeededOwner());
  await saveScreen(page, 'workspace-switcher', /switch workspace/);
  await saveOverlay(page, 'workspace-new', 'New workspace');
  await pressButton(page, 'Settings');
  await saveOverlay(page, 'workspace-invite-by-handle', 'Workspace settings', 'Invite by handle');
  await saveOverlay(page, 'workspace-invite-code', 'Create an invite code');
  await saveScreen(page, 'workspace-member-menu', 'Manage Theo Lind');
  await saveOverlay(page, 'workspace-remove-member', 'Remove from workspace');
  await saveOverlay(page, 'workspace-delete', 'Delete workspace');
});

test('workspace member', async ({ page }) => {
  const [owner, member] = await Promise.all([createUser(), createUser('Robin Park')]);
  const { id } = await owner.api.post('/workspaces', { name: 'Brightwell' });
  await owner.api.post(`/workspaces/${id}/invitees`, { handle: member.handle });
  await signIn(page, member);
  await saveOverlay(page, 'workspace-join', /switch workspace/, 'Join with a code');
  await saveScreen(page, 'workspace-invitation', /switch workspace/);
  await saveScreen(page, 'workspace-as-member', /^Accept/, 'Settings', 'Workspace settings');
  await saveOverlay(page, 'workspace-leave', 'Leave workspace');
});

test('spaces', async ({ page }) => {
  await signIn(page, await createSeededOwner());
  await openTab(page, 'Spaces');
  await saveOverlay(page, 'space-new', 'New Space');
  await saveScreen(page, 'space-menu', 'Options for Acme');
  await saveOverlay(page, 'space-delete', 'Delete');
});
