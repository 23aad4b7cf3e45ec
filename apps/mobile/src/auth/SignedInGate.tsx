import { useMemo, type PropsWithChildren, type ReactElement } from 'react';

import { useGetCurrentUserQuery, useListWorkspacesQuery, type User } from '../api/api.generated';
import { CaptureBar } from '../capture/CaptureBar';
import { Button, OverlayHost, QueryView, Screen, TabHeader } from '../design';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { selectCurrentWorkspace } from '../state/workspaceSlice';
import { signOut } from './authThunks';
import { SignedInScopeContext } from './signedInScope';

interface SignedInGateProps extends PropsWithChildren {
  /** The user as of sign-in, shown until the current profile has loaded. */
  sessionUser: User;
}

/** Renders its children once the current workspace is known, from the server or the cache. */
export function SignedInGate({ sessionUser, children }: SignedInGateProps): ReactElement {
  const dispatch = useAppDispatch();
  const user = useGetCurrentUserQuery().currentData ?? sessionUser;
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
        <CaptureBar />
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
