import type { PushMessage } from '../api/api.generated';
import { navigateWhenReady, navigationRef } from '../navigation/navigationRef';
import type { RootStackParamList } from '../navigation/routes';
import type { AppThunk } from '../state/store';
import { workspaceSelected } from '../state/workspaceSlice';

/** What a notification is about. */
export type NotificationTarget = Omit<PushMessage, 'title' | 'body'>;

type ScreenParams = Partial<
  RootStackParamList['Chat'] & RootStackParamList['Context'] & RootStackParamList['Sharing']
>;

/** Tells whether the current screen, showing `workspaceId`, already displays the target. */
export function isTargetInView(
  target: NotificationTarget,
  workspaceId: string | undefined
): boolean {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  if (!route) return false;
  const { chatId, contextId, tab = 'approvals' } = (route.params ?? {}) as ScreenParams;
  const listName = target.workspaceId === workspaceId ? route.name : null;

  switch (target.kind) {
    case 'message':
    case 'agent_replied':
      return listName === 'Conversations' || (route.name === 'Chat' && chatId === target.chatId);
    case 'context_ready':
      return route.name === 'Context' && contextId === target.contextId;
    case 'approval_requested':
      return listName === 'Sharing' && tab === 'approvals';
    case 'share_received':
      return listName === 'Sharing' && tab === 'inbox';
    case 'invitation':
      return false;
  }
}

export function openTarget({ kind, workspaceId, chatId, contextId }: NotificationTarget): AppThunk {
  return dispatch => {
    if (kind === 'invitation') {
      navigateWhenReady('Tabs', { screen: 'Home', params: { sheet: 'workspaces' } });
      return;
    }
    dispatch(workspaceSelected(workspaceId));
    // The open screens may belong to the previous workspace, so Back must not return to them.
    navigateWhenReady('Tabs', { screen: chatId ? 'Conversations' : 'Home' });
    if (kind === 'approval_requested') navigateWhenReady('Sharing', { tab: 'approvals' });
    else if (chatId) navigateWhenReady('Chat', { chatId });
    else if (contextId) navigateWhenReady('Context', { contextId });
  };
}
