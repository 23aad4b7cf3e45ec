import type { ReactElement } from 'react';

import { useCurrentWorkspace } from '../auth/signedInScope';
import { Button, EmptyState } from '../design';
import { navigateWhenReady } from '../navigation/navigationRef';
import { ChooseWorkspaceButton } from '../workspaces/ChooseWorkspaceButton';

interface NoTeammatesStateProps {
  onNavigate?: () => void;
}

export function NoTeammatesState({ onNavigate }: NoTeammatesStateProps): ReactElement {
  const { isPersonal } = useCurrentWorkspace();

  function openWorkspaceSettings(): void {
    onNavigate?.();
    navigateWhenReady('WorkspaceSettings');
  }

  if (isPersonal) {
    return (
      <EmptyState
        illustration="people"
        title="Only you are here"
        message="Sharing happens in team workspaces. Move a conversation to one to share it."
        action={<ChooseWorkspaceButton onNavigate={onNavigate} />}
      />
    );
  }
  return (
    <EmptyState
      illustration="people"
      title="No teammates yet"
      message="Once someone joins this workspace, you can share with them."
      action={
        <Button label="Invite people" icon="account-plus-outline" onPress={openWorkspaceSettings} />
      }
    />
  );
}
