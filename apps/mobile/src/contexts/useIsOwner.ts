import type { Context } from '../api/api.generated';
import { useCurrentUser } from '../auth/signedInScope';

export function useIsOwner(context: Context): boolean {
  return useCurrentUser().id === context.ownerId;
}
