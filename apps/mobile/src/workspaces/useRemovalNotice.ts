import { useEffect, useRef } from 'react';

import { useListWorkspacesQuery } from '../api/api.generated';
import { useCurrentWorkspace } from '../auth/signedInScope';
import { useToast } from '../design';

/** Tells the user why the app switched workspaces after their membership ended. */
export function useRemovalNotice(): void {
  const showToast = useToast();
  const currentWorkspace = useCurrentWorkspace();
  const workspaces = useListWorkspacesQuery().currentData?.items;
  const previousWorkspace = useRef(currentWorkspace);

  useEffect(() => {
    const { id, name } = previousWorkspace.current;
    previousWorkspace.current = currentWorkspace;
    if (id !== currentWorkspace.id && workspaces?.every(workspace => workspace.id !== id)) {
      showToast({ message: `You’re no longer in ${name}` });
    }
  }, [currentWorkspace, showToast, workspaces]);
}
