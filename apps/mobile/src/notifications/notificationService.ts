import type { PushMessage } from '../api/api.generated';
import { selectSessionToken, selectUserId } from '../auth/authSlice';
import { createService, type Service, type ServiceContext } from '../state/service';
import { watchState } from '../state/watchState';
import { selectCurrentWorkspace } from '../state/workspaceSlice';
import { isTargetInView, openTarget, type NotificationTarget } from './notificationTarget';

/** `userId` is the account that received the notification. */
type NotificationData = NotificationTarget & { userId: string };

/** Shows push messages as notifications, and opens the screen of a pressed one. */
export function startNotificationService({ store, dependencies }: ServiceContext): Service {
  const { pushGateway, notifier, socket, appLifecycle, reportError } = dependencies;
  /** The press that launched the app arrives before the session is restored. */
  let pendingPress: NotificationData | null = null;

  function showNotification({ title, body, ...target }: PushMessage): void {
    const userId = selectUserId(store.getState());
    const workspaceId = selectCurrentWorkspace(store.getState())?.id;
    const isInView = appLifecycle.isForeground() && isTargetInView(target, workspaceId);
    if (userId === null || isInView) return;

    const id = getNotificationId(
      target.kind,
      target.chatId ?? target.contextId ?? target.workspaceId
    );
    notifier.showNotification({ id, title, body, data: { ...target, userId } }).catch(reportError);
  }

  function cancelChatNotifications(chatId: string): void {
    notifier.cancelNotification(getNotificationId('message', chatId)).catch(reportError);
    notifier.cancelNotification(getNotificationId('agent_replied', chatId)).catch(reportError);
  }

  function openPendingPress(): void {
    const userId = selectUserId(store.getState());
    const press = pendingPress;
    if (press === null || userId === null) return;
    pendingPress = null;
    if (press.userId === userId) store.dispatch(openTarget(press));
  }

  return createService([
    pushGateway.onMessage(showNotification),
    socket.onEvent('chat:read', ({ chatId }) => cancelChatNotifications(chatId)),
    notifier.onPress(data => {
      pendingPress = data as NotificationData;
      openPendingPress();
    }),
    watchState(store, selectSessionToken, sessionToken => {
      if (sessionToken === null) {
        notifier.clearNotifications().catch(reportError);
      } else {
        pushGateway.register(sessionToken);
        openPendingPress();
      }
    }),
  ]);
}

function getNotificationId(kind: PushMessage['kind'], subjectId: string): string {
  return `${kind}/${subjectId}`;
}
