import { useState, type ReactElement } from 'react';

import {
  useListWorkspacesQuery,
  useMoveContextsMutation,
  type Workspace,
} from '../api/api.generated';
import { ActionSheet, ConfirmDialog, formatCount, useToast } from '../design';
import type { OverlayProps } from '../state/useOverlays';
import { ChooseWorkspaceButton } from './ChooseWorkspaceButton';
import { WorkspaceAvatar } from './WorkspaceAvatar';
import { describeMembers } from './workspaceDisplay';

const MAX_CONTEXTS_PER_REQUEST = 100;

interface MoveToWorkspaceSheetProps extends OverlayProps {
  /** The workspace that holds the contexts now. */
  workspaceId: string;
  contextIds: string[];
  onMoved: () => void;
}

export function MoveToWorkspaceSheet({
  workspaceId,
  contextIds,
  onMoved,
  ...overlayProps
}: MoveToWorkspaceSheetProps): ReactElement {
  const showToast = useToast();
  const [moveContexts] = useMoveContextsMutation();
  const [destination, setDestination] = useState<Workspace | null>(null);
  const workspaces = useListWorkspacesQuery().currentData?.items ?? [];
  const destinations = workspaces.filter(workspace => workspace.id !== workspaceId);
  const subject = formatCount(contextIds.length, 'context');

  async function moveInBatches({ id, name }: Workspace): Promise<void> {
    for (let offset = 0; offset < contextIds.length; offset += MAX_CONTEXTS_PER_REQUEST) {
      const batch = contextIds.slice(offset, offset + MAX_CONTEXTS_PER_REQUEST);
      await moveContexts({ body: { contextIds: batch, workspaceId: id } }).unwrap();
    }
    showToast({ message: `Moved ${subject} to ${name}`, icon: 'check' });
    onMoved();
  }

  return (
    <>
      <ActionSheet
        {...overlayProps}
        title="Move to workspace"
        description={
          destinations.length === 0
            ? 'You have no other workspace yet. Create or join one first.'
            : undefined
        }
        footer={
          destinations.length === 0 && <ChooseWorkspaceButton onNavigate={overlayProps.onClose} />
        }
        actions={destinations.map(workspace => ({
          key: workspace.id,
          label: workspace.name,
          detail: describeMembers(workspace),
          leading: <WorkspaceAvatar name={workspace.name} />,
          onPress: () => setDestination(workspace),
        }))}
      />
      <ConfirmDialog
        isVisible={destination !== null}
        onClose={() => setDestination(null)}
        title={`Move ${subject} to ${destination?.name}?`}
        message={describeConsequences(destination?.isPersonal === false)}
        confirmLabel="Move"
        onConfirm={() => destination && moveInBatches(destination)}
      />
    </>
  );
}

function describeConsequences(isTeamDestination: boolean): string {
  const todos = isTeamDestination
    ? 'To-dos move too, and teammates there see the ones that aren’t private.'
    : 'To-dos move too.';
  return `${todos} Shares are revoked, waiting approvals are cancelled and the Space is cleared. Quotes here will read “Source removed”.`;
}
