import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import type { Space } from '../../src/api/api.generated';
import { SpaceGrid } from '../../src/spaces/SpaceGrid';
import {
  createContextListItem,
  createPage,
  getCurrentRoute,
  NOW,
  otherUser,
  pressButton,
  pressButtons,
  renderApp,
  submitField,
  teamWorkspace,
} from '../support';
import { createTeamFakes } from '../support/teams';

const SPACE: Space = {
  id: 'space-1',
  workspaceId: teamWorkspace.id,
  name: 'Acme',
  createdBy: otherUser.id,
  contextCount: 12,
  lastContextAt: NOW,
};

async function openSpaces(fakes = createTeamFakes()) {
  fakes.server.setResponse('GET /spaces', createPage([SPACE]));
  await renderApp(fakes, 'Tabs', { screen: 'Spaces' });
  await screen.findByText('12 contexts · Today');
  return fakes.server;
}

it('lists a Space after creating it', async () => {
  const server = await openSpaces();
  server.setResponse('POST /spaces', ({ body }) => {
    const space = { ...SPACE, ...body, id: 'space-2' };
    server.setResponse('GET /spaces', createPage([space, SPACE]));
    return space;
  });
  await pressButton('New Space');

  await submitField('Name', 'Board', 'Create Space');

  expect(await screen.findByText('Board')).toBeOnTheScreen();
});

it('keeps the list and shows the cause when a pull to refresh fails', async () => {
  const server = await openSpaces();
  server.setReachable(false);

  fireEvent(screen.UNSAFE_getByType(SpaceGrid).findByType(RefreshControl), 'refresh');

  expect(await screen.findByText(/Can’t reach Saidso/)).toBeOnTheScreen();
  expect(screen.getByText('Acme')).toBeOnTheScreen();
});

it('rejects a name that another Space has', async () => {
  await openSpaces();
  await pressButton('New Space');

  await submitField('Name', 'ACME', 'Create Space');

  expect(await screen.findByRole('alert')).toHaveTextContent(/already a Space/);
});

it('deletes a Space after a confirmation', async () => {
  const server = await openSpaces();
  server.setResponse('DELETE /spaces/space-1', () =>
    server.setResponse('GET /spaces', createPage([]))
  );
  await pressButton('Options for Acme');
  await pressButton('Delete');

  await pressButton('Delete Space');

  expect(await screen.findByText('No Spaces yet')).toBeOnTheScreen();
});

it("offers a member no menu on another member's Space", async () => {
  await openSpaces(createTeamFakes({ ownerId: otherUser.id }));

  expect(screen.queryByRole('button', { name: 'Options for Acme' })).toBeNull();
});

it('opens Ask with the Space as its scope', async () => {
  const server = await openSpaces();
  server.setResponse('GET /contexts', createPage([createContextListItem()]));
  await pressButton(/^Acme, 12 contexts/);

  await submitField('Ask this Space', 'What is the price?', 'Ask');

  expect(getCurrentRoute()).toMatchObject({
    name: 'Ask',
    params: { scope: 'space', scopeId: SPACE.id },
  });
});

it('adds a chosen context to the Space', async () => {
  const server = await openSpaces();
  const contexts = [createContextListItem({ title: 'Pricing call' })];
  server.setResponse('GET /contexts', ({ query }) => createPage(query.isOwned ? contexts : []));
  server.setResponse('PATCH /contexts/:id', {});
  await pressButtons(/^Acme, 12 contexts/, 'Add conversations');
  fireEvent.press(await screen.findByText('Pricing call'));

  await pressButton('Add 1 context');

  await waitFor(() =>
    expect(server.getRequests('PATCH /contexts/context-1')).toMatchObject([
      { body: { spaceId: SPACE.id } },
    ])
  );
});
