import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { navigateWhenReady } from '../../src/navigation/navigationRef';
import { renderRecording } from '../capture/support/screenActions';
import {
  createErrorResponse,
  createFakes,
  currentUser,
  getCurrentRoute,
  pressButton,
  renderApp,
  submitField,
} from '../support';
import { createTeamFakes } from '../support/teams';

const AUTO_REPLY_SWITCH = { name: 'Let my agent reply when I’m busy', disabled: false };

async function openSettingsWhileRecording() {
  const fakes = createFakes();
  await renderRecording(fakes);
  act(() => navigateWhenReady('Settings'));
  return fakes;
}

it('shows the new name after saving it', async () => {
  const fakes = createFakes();
  fakes.server.setResponse('PATCH /me', ({ body }) =>
    fakes.server.setResponse('GET /me', { ...currentUser, ...body })
  );
  await renderApp(fakes, 'Settings');
  await pressButton('Edit profile');
  await pressButton('Change name');

  await submitField('Name', 'Maya Lind', 'Save');

  expect(await screen.findByText('Maya Lind')).toBeOnTheScreen();
});

it('keeps a taken handle in its field and shows the reason', async () => {
  const fakes = createFakes();
  fakes.server.setResponse('PATCH /me', createErrorResponse(409, 'handle_taken'));
  await renderApp(fakes, 'Settings');
  await pressButton('Edit profile');
  await pressButton('Change handle');

  await submitField('Handle', 'theo', 'Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/That handle is taken/);
  expect(screen.getByLabelText('Handle')).toHaveDisplayValue('theo');
});

it('turns agentAutoReply on for the current workspace', async () => {
  const fakes = createTeamFakes();
  const route = 'PATCH /workspaces/workspace-northwind/membership';
  fakes.server.setResponse(route);
  await renderApp(fakes, 'Settings');

  fireEvent.press(await screen.findByRole('switch', AUTO_REPLY_SWITCH));

  await waitFor(() =>
    expect(fakes.server.getRequests(route)).toMatchObject([{ body: { agentAutoReply: true } }])
  );
});

it('reverts the auto-reply switch when the server is unreachable', async () => {
  const fakes = createTeamFakes();
  await renderApp(fakes, 'Settings');
  const autoReplySwitch = await screen.findByRole('switch', AUTO_REPLY_SWITCH);
  fakes.server.setReachable(false);

  fireEvent.press(autoReplySwitch);
  await screen.findByText(/Can’t reach Saidso/);

  expect(screen.getByRole('switch', AUTO_REPLY_SWITCH)).not.toBeChecked();
});

it('deletes the voice profile after a confirmation', async () => {
  const fakes = createFakes();
  fakes.server.setResponse('GET /me/voice-profile', { isSaved: true });
  fakes.server.setResponse('DELETE /me/voice-profile', () =>
    fakes.server.setResponse('GET /me/voice-profile', { isSaved: false })
  );
  await renderApp(fakes, 'Settings');
  await pressButton('Delete saved voice');

  await pressButton('Delete');

  expect(await screen.findByText(/^None/)).toBeOnTheScreen();
});

it('warns about unsent audio before signing out', async () => {
  await openSettingsWhileRecording();

  await pressButton('Sign out');

  expect(await screen.findByRole('button', { name: 'Sign out anyway' })).toBeOnTheScreen();
});

it('warns about unsent messages before signing out', async () => {
  const fakes = createFakes();
  fakes.socket.setReachable(false);
  const { services } = await renderApp(fakes, 'Settings');
  act(() => services.outbox.enqueueMessage({ chatId: 'chat-1', body: 'Hello' }));

  await pressButton('Sign out');

  expect(await screen.findByText('Some messages haven’t been sent')).toBeOnTheScreen();
});

it('erases local audio and signs out when the account is deleted', async () => {
  const fakes = await openSettingsWhileRecording();
  fakes.server.setResponse('DELETE /me');
  await pressButton('Delete account');

  await pressButton('Delete everything');

  expect(await screen.findByRole('button', { name: /^Continue with/ })).toBeOnTheScreen();
  expect([...fakes.fileStore.files.keys()]).toEqual([]);
});

it('sends the owner of a team to its settings instead of deleting the account', async () => {
  await renderApp(createTeamFakes(), 'Settings');
  await pressButton('Delete account');

  await pressButton('Open its settings');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('WorkspaceSettings'));
});
