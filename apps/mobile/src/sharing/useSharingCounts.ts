import { useGetSharingCountsQuery, type SharingCounts } from '../api/api.generated';
import { useCurrentWorkspace } from '../auth/signedInScope';

export function useSharingCounts(): SharingCounts {
  const { currentData } = useGetSharingCountsQuery({ workspaceId: useCurrentWorkspace().id });
  return currentData ?? { pendingCount: 0, unreadCount: 0 };
}
