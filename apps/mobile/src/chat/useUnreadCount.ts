import { useCountUnreadMessagesQuery } from '../api/api.generated';
import { useCurrentWorkspace } from '../auth/signedInScope';

/** The number on the Conversations tab. */
export function useUnreadCount(): number {
  const { id: workspaceId } = useCurrentWorkspace();
  return useCountUnreadMessagesQuery({ workspaceId }).currentData?.unreadCount ?? 0;
}
