import type { ReactElement } from 'react';

import { Button } from '../design';
import { navigateWhenReady } from '../navigation/navigationRef';

interface ChooseWorkspaceButtonProps {
  /** Closes the sheet that holds the button. */
  onNavigate?: () => void;
}

/** Leads to Home's workspace sheet, where the user switches to, creates or joins a workspace. */
export function ChooseWorkspaceButton({ onNavigate }: ChooseWorkspaceButtonProps): ReactElement {
  function openWorkspaces(): void {
    onNavigate?.();
    navigateWhenReady('Tabs', { screen: 'Home', params: { sheet: 'workspaces' } });
  }

  return <Button label="Choose a workspace" onPress={openWorkspaces} />;
}
