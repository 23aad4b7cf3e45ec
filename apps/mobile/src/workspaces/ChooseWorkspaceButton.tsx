import type { ReactElement } from 'react';

import { useListWorkspacesQuery } from '../api/api.generated';
import { Button } from '../design';
import { navigateWhenReady } from '../navigation/navigationRef';

interface ChooseWorkspaceButtonProps {
  /** Closes the sheet that holds the button. */
  onNavigate?: () => void;
}

/** Opens Home's workspace sheet, where the user switches to, creates or joins a workspace. */
export function ChooseWorkspaceButton({ onNavigate }: ChooseWorkspaceButtonProps): ReactElement {
  const { currentData } = useListWorkspacesQuery(undefined, { refetchOnMountOrArgChange: false });
  const hasTeam = currentData?.items.some(workspace => !workspace.isPersonal);

  function openWorkspaces(): void {
    onNavigate?.();
    navigateWhenReady('Tabs', { screen: 'Home', params: { sheet: 'workspaces' } });
  }

  return (
    <Button
      label={hasTeam ? 'Choose a workspace' : 'Create or join a team'}
      onPress={openWorkspaces}
    />
  );
}
