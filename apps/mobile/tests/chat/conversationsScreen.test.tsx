import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { AppDependencies } from '../../src/dependencies';
import {
  createErrorResponse,
  createPage,
  getCurrentRoute,
  otherUser,
  renderApp,
  teamWorkspace,
} from '../support';
import { CHAT_ID, createChat, createChatFakes, createMessage, thirdUser } from './fakeChat';

function openConversations(dependencies: AppDependencies) {
  return renderApp(dependencies, 'Tabs', { screen: 'Conversations' });
}

async function pickTeammates(...handles: string[]) {
  fireEvent.press(screen.getByLabelText('New chat'));
  for (const handle of handles) fireEvent.press(await screen.findByText(`@${handle}`));
}

it("shows each chat's last message and unread count", async () => {
  const fakes = createChatFakes();
  const chat = createChat({ lastMessage: createMessage(2, { body: 'Lunch?' }), unreadCount: 2 });
  fakes.server.setResponse('GET /chats', createPage([chat]));

  await openConversations(fakes);

  expect(await screen.findByLabelText(/^Theo Lind, 2 unread, Lunch\?/)).toBeOnTheScreen();
});

it('updates the tab badge when a message arrives', async () => {
  const fakes = createChatFakes();
  await renderApp(fakes);
  await waitFor(() => expect(fakes.server.getRequests('GET /chats/unread-count')).toHaveLength(1));
  fakes.server.setResponse('GET /chats/unread-count', { unreadCount: 1 });

  fakes.deliverMessage();

  expect(await screen.findByLabelText('Conversations, 1 unread')).toBeOnTheScreen();
});

it('creates a chat of the picked members and opens it', async () => {
  const fakes = createChatFakes();
  fakes.server.setResponse('POST /chats', createChat());
  await openConversations(fakes);
  await pickTeammates('theo', 'priya');

  fireEvent.press(await screen.findByText('Start group chat'));

  await waitFor(() => expect(getCurrentRoute()?.params).toEqual({ chatId: CHAT_ID }));
  expect(fakes.server.getRequests('POST /chats')[0]?.body).toEqual({
    workspaceId: teamWorkspace.id,
    participantIds: [otherUser.id, thirdUser.id],
  });
});

it('keeps the selection when creating a chat fails', async () => {
  const fakes = createChatFakes();
  fakes.server.setResponse('POST /chats', createErrorResponse(500, 'internal_error'));
  await openConversations(fakes);
  await pickTeammates('theo');

  fireEvent.press(screen.getByText('Start chat'));

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/Theo Lind/);
});
