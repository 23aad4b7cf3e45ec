import type { ReactElement } from 'react';

import { useListWorkspacesQuery, type Invitation, type Workspace } from '../api/api.generated';
import { useCurrentWorkspace } from '../auth/signedInScope';
import { BottomSheet, Icon, ListRow, Panel } from '../design';
import { useAppDispatch } from '../state/hooks';
import type { OverlayProps } from '../state/useOverlays';
import { workspaceSelected } from '../state/workspaceSlice';
import { AddWorkspacePanel } from './AddWorkspacePanel';
import type { AddWorkspaceForm } from './AddWorkspaceSheets';
import { InvitationCard } from './InvitationCard';
import { WorkspaceAvatar } from './WorkspaceAvatar';
import { describeMembers } from './workspaceDisplay';

interface WorkspaceSheetProps extends OverlayProps {
  invitations: readonly Invitation[];
  onOpenForm: (form: AddWorkspaceForm) => void;
}

export function WorkspaceSheet({
  isVisible,
  onClose,
  invitations,
  onOpenForm,
}: WorkspaceSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const currentWorkspace = useCurrentWorkspace();
  const workspaces = useListWorkspacesQuery().currentData?.items ?? [];

  function renderWorkspace(workspace: Workspace): ReactElement {
    const isSelected = workspace.id === currentWorkspace.id;
    return (
      <ListRow
        key={workspace.id}
        title={workspace.name}
        detail={describeMembers(workspace)}
        aria-label={`${workspace.name}, ${describeMembers(workspace)}`}
        aria-selected={isSelected}
        leading={<WorkspaceAvatar name={workspace.name} />}
        trailing={isSelected && <Icon name="check" size={22} color="primary" />}
        onPress={() => {
          dispatch(workspaceSelected(workspace.id));
          onClose();
        }}
      />
    );
  }

  return (
    <BottomSheet title="Workspaces" isVisible={isVisible} onClose={onClose}>
      {invitations.map(invitation => (
        <InvitationCard key={invitation.workspaceId} invitation={invitation} onAccepted={onClose} />
      ))}
      <Panel>{workspaces.map(renderWorkspace)}</Panel>
      <AddWorkspacePanel onOpenForm={onOpenForm} />
    </BottomSheet>
  );
}
