import { createContext, useContext } from 'react';

import type { User, Workspace } from '../api/api.generated';

interface SignedInScope {
  user: User;
  workspace: Workspace;
}

/** Supplied by `SignedInGate`, so the screens inside it never handle a missing user or workspace. */
export const SignedInScopeContext = createContext<SignedInScope | null>(null);

export function useCurrentUser(): User {
  return useSignedInScope().user;
}

export function useCurrentWorkspace(): Workspace {
  return useSignedInScope().workspace;
}

function useSignedInScope(): SignedInScope {
  const scope = useContext(SignedInScopeContext);
  if (!scope) throw new Error('useCurrentUser and useCurrentWorkspace require a SignedInGate');
  return scope;
}
