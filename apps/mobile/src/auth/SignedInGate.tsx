import { useMemo, type PropsWithChildren, type ReactElement } from 'react';

import { useListWorkspacesQuery, type User } from '../api/api.generated';
import { Button, OverlayHost, QueryView, Screen, TabHeader } from '../design';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { selectCurrentWorkspace } from '../state/workspaceSlice';
import { signOut } from './authThunks';
import { SignedInScopeContext } from './signedInScope';

interface SignedInGateProps extends PropsWithChildren {
  user: User;
}

/** Renders its children once the current workspace is known, from the server or the cache. */
export function SignedInGate({ user, children }: SignedInGateProps): ReactElement {
  const dispatch = useAppDispatch();
  const workspacesQuery = useListWorkspacesQuery();
  const workspace = useAppSelector(selectCurrentWorkspace);
  const scope = useMemo(() => workspace && { user, workspace }, [user, workspace]);

  if (!scope) {
    const signOutButton = (
      <Button label="Sign out" variant="mutedText" onPress={() => void dispatch(signOut())} />
    );
    return (
      <Screen>
        <TabHeader title="Saidso" trailing={workspacesQuery.error && signOutButton} />
        <QueryView query={workspacesQuery}>{() => null}</QueryView>
      </Screen>
    );
  }
  return (
    <SignedInScopeContext value={scope}>
      {/* Sheets and dialogs render here, where they can read the scope. */}
      <OverlayHost>{children}</OverlayHost>
    </SignedInScopeContext>
  );
}
