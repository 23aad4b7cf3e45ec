import { useEffect } from 'react';

import { useMarkContextReadMutation, type ContextListItem } from '../api/api.generated';
import { useCurrentUser } from '../auth/signedInScope';
import { selectIsOffline } from '../state/connectivitySlice';
import { useAppSelector } from '../state/hooks';

/** Clears the Inbox's unread mark of a received context. After a failure, the mark stays. */
export function useMarkContextRead(context: ContextListItem | undefined): void {
  const user = useCurrentUser();
  const isOffline = useAppSelector(selectIsOffline);
  const [markContextRead] = useMarkContextReadMutation();
  const receivedId = context?.ownerId === user.id ? undefined : context?.id;

  useEffect(() => {
    if (receivedId !== undefined && !isOffline) void markContextRead({ id: receivedId });
  }, [isOffline, markContextRead, receivedId]);
}
