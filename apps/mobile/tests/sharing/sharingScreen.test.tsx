import { act, screen, waitFor } from '@testing-library/react-native';

import type { Approval } from '../../src/api/api.generated';
import { openContext } from '../contexts/contextFixtures';
import {
  createContextListItem,
  createErrorResponse,
  createFakes,
  createPage,
  getCurrentRoute,
  NOW,
  otherUser,
  pressButton,
  renderApp,
} from '../support';

const APPROVAL: Approval = {
  id: 'request-1',
  topic: 'Acme',
  recipient: otherUser,
  context: createContextListItem(),
  createdAt: NOW,
};

async function openApprovals() {
  const fakes = createFakes();
  fakes.server.setResponse('GET /share-requests', createPage([APPROVAL]));
  await renderApp(fakes, 'Sharing');
  await screen.findByText('Theo Lind');
  return fakes.server;
}

it.each([
  { label: 'Approve', route: 'POST /share-requests/request-1/approve' },
  { label: 'Decline', route: 'POST /share-requests/request-1/decline' },
])('removes the card after $label', async ({ label, route }) => {
  const server = await openApprovals();
  server.setResponse(route, () => server.setResponse('GET /share-requests', createPage([])));

  await pressButton(label);

  expect(await screen.findByText('Nothing to approve')).toBeOnTheScreen();
});

it('keeps the card and shows the error when an approval fails', async () => {
  const server = await openApprovals();
  server.setResponse(
    'POST /share-requests/:id/approve',
    createErrorResponse(500, 'internal_error')
  );

  await pressButton('Approve');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Something went wrong/);
  expect(screen.getByText('Theo Lind')).toBeOnTheScreen();
});

it('opens the Inbox from a badge that a server event added', async () => {
  const fakes = createFakes();
  await renderApp(fakes);
  fakes.server.setResponse('GET /sharing-counts', { pendingCount: 0, unreadCount: 2 });
  act(() => fakes.socket.receiveEvent('cache:invalidate', { tags: ['Sharing'] }));

  await pressButton('Approvals and Inbox, 2 new');

  expect(getCurrentRoute()).toMatchObject({ name: 'Sharing', params: { tab: 'inbox' } });
});

it('marks a received context as read when it is opened', async () => {
  const { fakes } = await openContext({ ownerId: otherUser.id, owner: otherUser });

  await waitFor(() => expect(fakes.server.getRequests('POST /contexts/:id/read')).toHaveLength(1));
});
