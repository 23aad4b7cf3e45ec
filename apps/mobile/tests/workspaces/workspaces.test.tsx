import { screen, waitFor } from '@testing-library/react-native';

import {
  createContextListItem,
  createErrorResponse,
  createFakes,
  createPage,
  createPagedHandler,
  NOW,
  otherUser,
  personalWorkspace,
  pressButton,
  pressButtons,
  renderApp,
  submitField,
  teamWorkspace,
  type Fakes,
} from '../support';
import { createTeamFakes } from '../support/teams';

const NEW_WORKSPACE = { ...teamWorkspace, id: 'workspace-contoso', name: 'Contoso' };

function addWorkspaceOnRequest({ server }: Fakes, route: string) {
  server.setResponse(route, () => {
    server.setResponse(
      'GET /workspaces',
      createPage([personalWorkspace, teamWorkspace, NEW_WORKSPACE])
    );
    return NEW_WORKSPACE;
  });
}

describe('the switcher', () => {
  it('switches to a workspace after creating it', async () => {
    const fakes = createFakes();
    addWorkspaceOnRequest(fakes, 'POST /workspaces');
    await renderApp(fakes);
    await pressButton('Northwind, switch workspace');
    await pressButton('New workspace');

    await submitField('Name', 'Contoso', 'Create workspace');

    expect(await screen.findByRole('button', { name: /^Contoso, switch/ })).toBeOnTheScreen();
  });

  it('switches to a workspace after accepting its invitation from a notification', async () => {
    const fakes = createFakes();
    const invitation = {
      workspaceId: NEW_WORKSPACE.id,
      workspaceName: 'Contoso',
      owner: otherUser,
    };
    fakes.server.setResponse('GET /invitations', createPage([invitation]));
    addWorkspaceOnRequest(fakes, 'POST /workspaces/workspace-contoso/invitation/accept');
    await renderApp(fakes, 'Tabs', { screen: 'Home', params: { sheet: 'workspaces' } });

    await pressButton('Accept Contoso');

    expect(await screen.findByRole('button', { name: /^Contoso, switch/ })).toBeOnTheScreen();
  });

  it('keeps a refused code and shows the reason', async () => {
    const fakes = createFakes();
    fakes.server.setResponse(
      'POST /invite-redemptions',
      createErrorResponse(404, 'invite_not_found')
    );
    await renderApp(fakes);
    await pressButton('Northwind, switch workspace');
    await pressButton('Join with a code');

    await submitField('Invite code', 'ABCD2345', 'Join workspace');

    expect(await screen.findByRole('alert')).toHaveTextContent(/wrong, used or expired/);
    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('ABCD2345');
  });
});

describe('Workspace settings', () => {
  it('lists the members of every page', async () => {
    const fakes = createTeamFakes();
    const member = { ...otherUser, role: 'member', agentAutoReply: false };
    fakes.server.setResponse('GET /workspaces/:id/members', ({ query }) =>
      query.before
        ? createPage([{ ...member, id: 'user-zoe', displayName: 'Zoë Adler' }])
        : createPage([member], 'next-page')
    );

    await renderApp(fakes, 'WorkspaceSettings');

    expect(await screen.findAllByText(/^(Theo Lind|Zoë Adler)$/)).toHaveLength(2);
  });

  it('invites a handle that was typed with "@"', async () => {
    const fakes = createTeamFakes();
    fakes.server.setResponse('POST /workspaces/:id/invitees', otherUser);
    await renderApp(fakes, 'WorkspaceSettings');
    await pressButton('Invite by handle');

    await submitField('Handle', '@theo', 'Send invitation');
    await screen.findByText('Invited Theo Lind');

    expect(fakes.server.getRequests('POST /workspaces/:id/invitees')).toMatchObject([
      { body: { handle: 'theo' } },
    ]);
  });

  it('copies a new invite code', async () => {
    const fakes = createTeamFakes();
    fakes.server.setResponse('POST /workspaces/:id/invites', { code: 'ABCD2345', expiresAt: NOW });
    await renderApp(fakes, 'WorkspaceSettings');
    await pressButton('Create an invite code');

    await pressButton('Copy');

    expect(fakes.clipboard.writeText).toHaveBeenCalledWith('ABCD2345');
  });

  it('revokes an invite code after a confirmation', async () => {
    const fakes = createTeamFakes();
    const invite = { id: 'invite-1', code: 'ABCD2345', expiresAt: NOW };
    fakes.server.setResponse('GET /workspaces/:id/invites', createPage([invite]));
    fakes.server.setResponse('DELETE /invites/invite-1');
    await renderApp(fakes, 'WorkspaceSettings');
    await pressButton(/ABCD2345/);
    await pressButton('Revoke code');

    await pressButton('Revoke');

    await waitFor(() =>
      expect(fakes.server.getRequests('DELETE /invites/invite-1')).toHaveLength(1)
    );
  });

  it("offers a member Leave and none of the owner's controls", async () => {
    await renderApp(createTeamFakes({ ownerId: otherUser.id }), 'WorkspaceSettings');

    expect(await screen.findByRole('button', { name: 'Leave workspace' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Rename|invite|Manage|Delete/i })).toBeNull();
  });
});

describe('Move contexts', () => {
  async function chooseAllAndDestination(contextCount: number) {
    const fakes = createFakes();
    await renderApp(fakes);
    await screen.findByText('No conversations yet');
    const contexts = Array.from({ length: contextCount }, (_, index) =>
      createContextListItem({ id: `context-${index}` })
    );
    fakes.server.setResponse('GET /contexts', createPagedHandler(contexts));
    fakes.server.setResponse('POST /context-moves');
    await pressButtons('Settings', 'Move contexts', 'Select all');
    await pressButtons(`Move ${contextCount} contexts`, /^Personal/);
    return () =>
      fakes.server.getRequests('POST /context-moves').map(({ body }) => body.contextIds.length);
  }

  it('warns about shares before moving anything', async () => {
    const getBatchSizes = await chooseAllAndDestination(2);

    expect(await screen.findByText(/Shares are revoked/)).toBeOnTheScreen();
    expect(getBatchSizes()).toEqual([]);
  });

  it('moves contexts from another workspace into the current one', async () => {
    const fakes = createFakes();
    fakes.server.setResponse('GET /contexts', ({ query }) =>
      createPage(query.workspaceId === personalWorkspace.id ? [createContextListItem()] : [])
    );
    fakes.server.setResponse('POST /context-moves');
    await renderApp(fakes, 'MoveContexts');
    await pressButtons('From Northwind', /^Personal/, 'Select all', 'Move 1 context', /^Northwind/);

    await pressButton('Move');

    await screen.findByText('Moved 1 context to Northwind');
    expect(fakes.server.getRequests('POST /context-moves')).toMatchObject([
      { body: { contextIds: ['context-1'], workspaceId: teamWorkspace.id } },
    ]);
  });

  it('moves the contexts of every page, in batches of 100', async () => {
    const getBatchSizes = await chooseAllAndDestination(101);

    await pressButton('Move');

    await waitFor(() => expect(getBatchSizes()).toEqual([100, 1]));
  });
});
