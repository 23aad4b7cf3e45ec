import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import * as sentMessageModule from '../../src/chat/components/SentMessage';
import type { AppDependencies } from '../../src/dependencies';
import { createErrorResponse, createPage, otherUser, renderApp, stopApp } from '../support';
import { CHAT_ID, createChat, createChatFakes, thirdUser } from './fakeChat';

const REJECTION = { status: 'rejected', error: { code: 'invalid_request' } };

async function openChat(dependencies: AppDependencies) {
  await renderApp(dependencies, 'Chat', { chatId: CHAT_ID });
  await screen.findByText('Message 1');
}

function typeText(text: string) {
  fireEvent.changeText(screen.getByPlaceholderText('Message'), text);
}

function sendText(text: string) {
  typeText(text);
  fireEvent.press(screen.getByLabelText('Send'));
}

describe('sending', () => {
  it('shows the clock until the server acknowledges', async () => {
    const fakes = createChatFakes({ messageCount: 1 });
    await openChat(fakes);
    act(() => fakes.setOnline(false));
    sendText('Hello');
    expect(await screen.findByText('Sending')).toBeOnTheScreen();

    act(() => fakes.setOnline(true));

    await waitFor(() => expect(screen.queryByText('Sending')).not.toBeOnTheScreen());
    expect(screen.getByText('Hello')).toBeOnTheScreen();
  });

  it('resends a rejected message on Retry', async () => {
    const fakes = createChatFakes({ messageCount: 1 });
    fakes.socket.emitWithAck.mockResolvedValueOnce(REJECTION);
    await openChat(fakes);
    sendText('Hello');

    fireEvent.press(await screen.findByText('Retry'));

    await waitFor(() => expect(fakes.getStoredBodies()).toEqual(['Message 1', 'Hello']));
  });

  it('removes a rejected message on Delete', async () => {
    const fakes = createChatFakes({ messageCount: 1 });
    fakes.socket.emitWithAck.mockResolvedValueOnce(REJECTION);
    await openChat(fakes);
    sendText('Hello');

    fireEvent.press(await screen.findByText('Delete'));

    expect(screen.queryByText('Hello')).not.toBeOnTheScreen();
  });

  it('keeps an oversized text in the composer and says why', async () => {
    await openChat(createChatFakes({ messageCount: 1 }));
    const text = 'a'.repeat(4002);

    sendText(text);

    expect(screen.getByText(/2 characters too long/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(text)).toBeOnTheScreen();
  });

  it('does not send on Return', async () => {
    await openChat(createChatFakes({ messageCount: 1 }));
    typeText('First line');

    fireEvent(screen.getByPlaceholderText('Message'), 'submitEditing');

    expect(screen.getByDisplayValue('First line')).toBeOnTheScreen();
  });

  it('restores a draft after a restart', async () => {
    const fakes = createChatFakes({ messageCount: 1 });
    await openChat(fakes);
    typeText('Half a thought');
    stopApp();

    await openChat(fakes);

    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  it('requests the notification permission after the first message only', async () => {
    const fakes = createChatFakes({ messageCount: 1 });
    await openChat(fakes);
    sendText('One');
    await waitFor(() => expect(fakes.storedMessages).toHaveLength(2));

    sendText('Two');

    await waitFor(() => expect(fakes.storedMessages).toHaveLength(3));
    expect(fakes.permissions.requestNotifications).toHaveBeenCalledTimes(1);
  });
});

describe('mentions', () => {
  it('completes an agent from the suggestions', async () => {
    await openChat(createChatFakes({ messageCount: 1 }));
    typeText('@Pri');

    fireEvent.press(await screen.findByText('Agent for Priya'));

    expect(screen.getByPlaceholderText('Message')).toHaveProp('value', '@Agent for Priya ');
  });

  it('sends a mention of a non-participant only after confirmation', async () => {
    const fakes = createChatFakes({ messageCount: 1 });
    await openChat(fakes);
    sendText('@Priya Nair thoughts?');
    const confirmButton = await screen.findByText('Add and send');
    expect(fakes.socket.emitWithAck).not.toHaveBeenCalled();

    fireEvent.press(confirmButton);

    await waitFor(() => expect(fakes.storedMessages).toHaveLength(2));
    expect(fakes.socket.emitWithAck.mock.lastCall[1]).toMatchObject({
      addsMentionedMembers: true,
      mentions: [{ userId: thirdUser.id, isAgent: false }],
    });
  });
});

describe('receiving', () => {
  it("labels an agent's reply", async () => {
    const fakes = createChatFakes({ messageCount: 1 });
    await openChat(fakes);

    fakes.deliverMessage({ isAgent: true, answerStatus: 'not_found' });

    expect(await screen.findByText('Agent for Theo')).toBeOnTheScreen();
  });

  it('renders only the row of a new message', async () => {
    const renderMessage = jest.spyOn(sentMessageModule, 'SentMessage');
    const fakes = createChatFakes({ messageCount: 8 });
    await openChat(fakes);
    renderMessage.mockClear();

    fakes.deliverMessage({ author: thirdUser });

    await waitFor(() => expect(fakes.server.getRequests(`GET /chats/${CHAT_ID}`)).toHaveLength(2));
    expect(renderMessage.mock.calls.map(([props]) => props.message.sequence)).toEqual([9]);
  });

  it('opens a pressed link', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    const fakes = createChatFakes({ messageCount: 1 });
    await openChat(fakes);
    fakes.deliverMessage({ body: 'The deck is at https://example.com/deck.' });

    fireEvent.press(await screen.findByText('https://example.com/deck'));

    expect(openUrl).toHaveBeenCalledWith('https://example.com/deck');
  });

  it('puts a divider above the first unread message', async () => {
    const fakes = createChatFakes({ messageCount: 3 });
    const chat = createChat({ lastReadSequence: 1, unreadCount: 2 });
    fakes.server.setResponse('GET /chats', createPage([chat]));
    fakes.server.setResponse(`GET /chats/${CHAT_ID}`, chat);

    await openChat(fakes);

    const texts = screen.getAllByText(/^(Message \d|New messages)$/);
    // The inverted list renders the newest row first.
    expect(texts[1]).toHaveTextContent('New messages');
    expect(texts[2]).toHaveTextContent('Message 2');
  });

  it('offers a button to the newest message after scrolling up', async () => {
    await openChat(createChatFakes({ messageCount: 1 }));

    fireEvent.scroll(screen.getByLabelText('Messages'), {
      nativeEvent: {
        contentOffset: { y: 900 },
        contentSize: { height: 3000, width: 390 },
        layoutMeasurement: { height: 600, width: 390 },
      },
    });

    expect(screen.getByText('Latest')).toBeOnTheScreen();
  });

  it('shows who is typing until their message arrives', async () => {
    const fakes = createChatFakes({ messageCount: 1 });
    await openChat(fakes);
    act(() => fakes.socket.receiveEvent('typing', { chatId: CHAT_ID, userId: otherUser.id }));
    expect(screen.getByText('Theo is typing…')).toBeOnTheScreen();

    fakes.deliverMessage();

    expect(screen.queryByText('Theo is typing…')).not.toBeOnTheScreen();
  });

  it('marks a message read only once the app is in the foreground', async () => {
    const fakes = createChatFakes({ messageCount: 1 });
    const readEvent = ['chat:read', { chatId: CHAT_ID, sequence: 2 }];
    await openChat(fakes);
    act(() => fakes.appLifecycle.setForeground(false));
    fakes.deliverMessage();
    await screen.findByText('Message 2');
    expect(fakes.socket.emitEvent).not.toHaveBeenCalledWith(...readEvent);

    act(() => fakes.appLifecycle.setForeground(true));

    expect(fakes.socket.emitEvent).toHaveBeenCalledWith(...readEvent);
  });
});

describe('after a removal', () => {
  it('hides the messages of a chat that the user can no longer read', async () => {
    const fakes = createChatFakes({ messageCount: 1 });
    await openChat(fakes);
    fakes.server.setResponse(`GET /chats/${CHAT_ID}`, createErrorResponse(404, 'chat_not_found'));

    act(() => fakes.socket.receiveEvent('cache:invalidate', { tags: ['Chats'] }));

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
    expect(screen.queryByText('Message 1')).not.toBeOnTheScreen();
  });

  it('replaces the composer when the other person has left the workspace', async () => {
    const fakes = createChatFakes({ messageCount: 1 });
    const participants = [{ ...otherUser, isActive: false, agentAutoReply: false }];
    fakes.server.setResponse(`GET /chats/${CHAT_ID}`, createChat({ participants }));

    await openChat(fakes);

    expect(await screen.findByText(/no longer in this workspace/)).toBeOnTheScreen();
    expect(screen.queryByPlaceholderText('Message')).not.toBeOnTheScreen();
  });
});
