import { act, waitFor } from '@testing-library/react-native';

import type { PushMessage } from '../../src/api/api.generated';
import { signedOut } from '../../src/auth/authSlice';
import { selectCurrentWorkspace } from '../../src/state/workspaceSlice';
import { CHAT_ID, createChatFakes } from '../chat/fakeChat';
import {
  currentUser,
  getCurrentRoute,
  otherUser,
  personalWorkspace,
  renderApp,
  startAppRuntime,
  teamWorkspace,
} from '../support';

const BASE_MESSAGE = { workspaceId: teamWorkspace.id, title: 'Theo Lind', body: 'Lunch?' };
const CHAT_MESSAGE: PushMessage = { ...BASE_MESSAGE, kind: 'message', chatId: CHAT_ID };
const CHAT = { chatId: CHAT_ID };
const CONTEXT = { contextId: 'context-1' };

describe('showing', () => {
  it('shows a push message from the socket', async () => {
    const fakes = createChatFakes();
    await startAppRuntime(fakes);

    fakes.socket.receiveEvent('notification:new', CHAT_MESSAGE);

    expect(fakes.notifier.showNotification.mock.calls).toMatchObject([
      [{ title: 'Theo Lind', body: 'Lunch?' }],
    ]);
  });

  it.each([
    ['message', CHAT, 'Chat', CHAT],
    ['agent_replied', CHAT, 'Chat', CHAT],
    ['context_ready', CONTEXT, 'Context', CONTEXT],
    ['approval_requested', CONTEXT, 'Sharing', { tab: 'approvals' }],
    ['share_received', CONTEXT, 'Sharing', { tab: 'inbox' }],
  ] as const)('suppresses %s for the screen in view', async (kind, ids, routeName, params) => {
    const fakes = createChatFakes();
    await renderApp(fakes, routeName, params);

    fakes.pushGateway.emitMessage({ ...BASE_MESSAGE, kind, ...ids });

    expect(fakes.notifier.showNotification).not.toHaveBeenCalled();
  });

  it('shows a message of another chat than the open one', async () => {
    const fakes = createChatFakes();
    await renderApp(fakes, 'Chat', CHAT);

    fakes.pushGateway.emitMessage({ ...CHAT_MESSAGE, chatId: 'chat-2' });

    expect(fakes.notifier.showNotification).toHaveBeenCalledTimes(1);
  });

  it('shows a message of the open chat while the app is in the background', async () => {
    const fakes = createChatFakes();
    await renderApp(fakes, 'Chat', CHAT);
    act(() => fakes.appLifecycle.setForeground(false));

    fakes.pushGateway.emitMessage(CHAT_MESSAGE);

    expect(fakes.notifier.showNotification).toHaveBeenCalledTimes(1);
  });

  it('cancels the notification of a chat once it is read', async () => {
    const fakes = createChatFakes();
    await startAppRuntime(fakes);
    fakes.pushGateway.emitMessage(CHAT_MESSAGE);
    const [{ id }] = fakes.notifier.showNotification.mock.lastCall;

    fakes.socket.receiveEvent('chat:read', { chatId: CHAT_ID, sequence: 1 });

    expect(fakes.notifier.cancelNotification).toHaveBeenCalledWith(id);
  });

  it('clears notifications on sign-out', async () => {
    const fakes = createChatFakes();
    const { store } = await startAppRuntime(fakes);

    store.dispatch(signedOut());

    expect(fakes.notifier.clearNotifications).toHaveBeenCalledTimes(1);
  });
});

describe('pressing', () => {
  it.each([
    ['message', CHAT, 'Chat', CHAT],
    ['agent_replied', CHAT, 'Chat', CHAT],
    ['context_ready', CONTEXT, 'Context', CONTEXT],
    ['share_received', CONTEXT, 'Context', CONTEXT],
    ['approval_requested', CONTEXT, 'Sharing', { tab: 'approvals' }],
    ['invitation', {}, 'Home', {}],
  ] as const)('opens the screen of %s', async (kind, ids, name, params) => {
    const fakes = createChatFakes();
    await renderApp(fakes, 'CaptureShortcuts');
    fakes.pushGateway.emitMessage({ ...BASE_MESSAGE, kind, ...ids });

    act(() => fakes.notifier.emitPress(fakes.notifier.showNotification.mock.lastCall[0].data));

    await waitFor(() => expect(getCurrentRoute()).toMatchObject({ name, params }));
  });

  it('opens the screen and workspace of the press that launched the app', async () => {
    const fakes = createChatFakes();
    const launch = renderApp(fakes);

    fakes.notifier.emitPress({
      kind: 'context_ready',
      workspaceId: personalWorkspace.id,
      userId: currentUser.id,
      ...CONTEXT,
    });

    const { store } = await launch;
    await waitFor(() => expect(getCurrentRoute()?.params).toEqual(CONTEXT));
    expect(selectCurrentWorkspace(store.getState())).toEqual(personalWorkspace);
  });

  it("ignores another account's notification", async () => {
    const fakes = createChatFakes();
    await renderApp(fakes);

    act(() => fakes.notifier.emitPress({ ...CHAT_MESSAGE, userId: otherUser.id }));

    expect(getCurrentRoute()?.name).toBe('Home');
  });
});
