import {
  createSeededOwner,
  createUser,
  openTab,
  pressButton,
  pressButtons,
  signIn,
  test,
} from '../support';
import { saveAboveKeyboard, saveOverlay, saveScreen } from './screenshot';

test('sign-in', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('heading').waitFor();
  await saveScreen(page, 'sign-in');
});

test('session errors', async ({ page }) => {
  await signIn(page, await createUser());
  await page.route('**/me', route => route.fulfill({ status: 401, json: {} }), { times: 1 });
  await page.reload();
  await page.getByRole('alert').waitFor();
  await saveScreen(page, 'sign-in-expired');
  await page.route('**/auth/session', route => route.abort(), { times: 1 });
  await saveScreen(page, 'sign-in-failed', /^Continue with/, /^New user/);
  await page.route('**/workspaces', route => route.abort());
  await pressButtons(page, /^Continue with/, /^New user/);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await saveScreen(page, 'sign-in-workspaces-failed');
});

test('personal account', async ({ page }) => {
  await page.route('**/me/voice-profile', route => route.fulfill({ json: { isSaved: true } }));
  await signIn(page, await createUser());
  await saveScreen(page, 'settings-profile-menu', 'Settings', 'Edit profile');
  await pressButton(page, 'Change handle');
  await page.getByRole('textbox').fill('maya');
  await saveScreen(page, 'settings-handle-taken', 'Save');
  await saveAboveKeyboard(page, 'form');
  await page.reload();
  await saveOverlay(page, 'settings-delete-voice', 'Settings', 'Delete saved voice');
  await saveOverlay(page, 'settings-delete-account', 'Delete account');
});

test('settings', async ({ page }) => {
  await signIn(page, await createSeededOwner());
  await saveScreen(page, 'settings', 'Settings');
  await saveOverlay(page, 'settings-name', 'Edit profile', 'Change name');
  await saveOverlay(page, 'settings-sign-out', 'Sign out');
  await saveOverlay(page, 'settings-delete-account-blocked', 'Delete account');
  await saveScreen(page, 'settings-end');
  await saveScreen(page, 'settings-capture-shortcuts', 'Capture shortcuts');
  await saveOverlay(page, 'settings-share-topic', 'Back', 'Topic shares', 'Share a topic');
  await saveScreen(page, 'settings-topic-menu', /^Acme/);
  await saveOverlay(page, 'settings-stop-sharing', 'Stop sharing');
  await saveScreen(page, 'settings-move-selected', 'Back', 'Move contexts', 'Select all');
  await saveOverlay(page, 'settings-move-source', /^From /);
});

test('workspace owner', async ({ page }) => {
  await signIn(page, await createSeededOwner());
  await saveScreen(page, 'workspace-switcher', /switch workspace/);
  await saveOverlay(page, 'workspace-new', 'New workspace');
  await pressButton(page, 'Settings');
  await saveOverlay(page, 'workspace-invite-by-handle', 'Workspace settings', 'Invite by handle');
  await saveOverlay(page, 'workspace-rename', 'Rename');
  await saveOverlay(page, 'workspace-revoke-code', 'Create an invite code', 'Revoke code');
  await saveOverlay(page, 'workspace-invite-code');
  await pressButton(page, 'Invite by handle');
  await page.getByRole('textbox').fill((await createUser('Robin Park', 'robin')).handle);
  await saveScreen(page, 'workspace-invited', 'Send invitation');
  await saveOverlay(page, 'workspace-transfer', 'Manage Theo Lind', 'Make owner');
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
  await saveOverlay(page, 'space-rename', 'Options for Acme', 'Rename');
  await saveOverlay(page, 'space-add-contexts', /^Acme, /, 'Add conversations');
});

test('empty space', async ({ page }) => {
  const user = await createUser();
  const workspaceId = user.personalWorkspaceId;
  const { id } = await user.api.post('/spaces', { workspaceId, name: 'Hiring' });
  await signIn(page, user);
  await openTab(page, 'Spaces');
  await saveScreen(page, 'space-empty', /^Hiring/);
  await user.api.delete(`/spaces/${id}`);
  await page.getByText('This Space is gone').waitFor();
  await saveScreen(page, 'space-deleted');
});
