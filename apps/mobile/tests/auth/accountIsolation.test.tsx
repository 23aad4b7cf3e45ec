import { act, fireEvent, screen } from '@testing-library/react-native';

import { sessionRejected, signedOut } from '../../src/auth/authSlice';
import { navigateWhenReady } from '../../src/navigation/navigationRef';
import { CHAT_ID, createChatFakes } from '../chat/fakeChat';
import { otherUser, pressButton, recordCapture, renderApp, SESSION_TOKEN } from '../support';

const NEXT_SESSION = { sessionToken: 'next-token', user: otherUser };

async function openChat() {
  act(() => navigateWhenReady('Chat', { chatId: CHAT_ID }));
  await screen.findByText('Message 1');
}

describe.each([
  ['sign-out', signedOut()],
  ['session expiry', sessionRejected({ sessionToken: SESSION_TOKEN })],
])('the next user after %s with a queued message, a draft and a capture', (_cause, endSession) => {
  async function signInNextUser() {
    const fakes = createChatFakes({ messageCount: 1 });
    const runtime = await renderApp(fakes);
    await openChat();
    act(() => fakes.setOnline(false));
    runtime.services.outbox.enqueueMessage({ chatId: CHAT_ID, body: 'Queued' });
    fireEvent.changeText(screen.getByPlaceholderText('Message'), 'Draft');
    await recordCapture(fakes, runtime);
    act(() => void runtime.store.dispatch(endSession));
    act(() => fakes.setOnline(true));
    fakes.server.setResponse('POST /auth/session', NEXT_SESSION);
    fakes.server.setResponse('GET /me', otherUser);
    await pressButton('Continue with your work account');
    await screen.findByRole('tab', { name: 'Home' });
    return fakes;
  }

  it('sees no capture', async () => {
    await signInNextUser();

    expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
  });

  it('sees neither the message nor the draft', async () => {
    await signInNextUser();

    await openChat();

    expect(screen.queryByText('Queued')).not.toBeOnTheScreen();
    expect(screen.getByPlaceholderText('Message')).toHaveDisplayValue('');
  });

  it('sends nothing', async () => {
    const fakes = await signInNextUser();

    await openChat();

    expect(fakes.socket.emitWithAck).not.toHaveBeenCalled();
    expect(fakes.server.getRequests('POST /contexts')).toEqual([]);
    expect(fakes.fileUploader.uploadFile).not.toHaveBeenCalled();
  });
});
