import type { Context } from '../api/api.generated';
import { useCurrentUser } from '../auth/signedInScope';

export function useIsOwner(context: Pick<Context, 'ownerId'>): boolean {
  return useCurrentUser().id === context.ownerId;
}
