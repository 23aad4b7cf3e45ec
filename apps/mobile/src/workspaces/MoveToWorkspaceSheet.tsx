import { useState, type ReactElement } from 'react';

import { useMoveContextsMutation, type Workspace } from '../api/api.generated';
import { ConfirmDialog, formatCount, useToast } from '../design';
import type { OverlayProps } from '../state/useOverlays';
import { WorkspacePickerSheet } from './WorkspacePickerSheet';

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
      <WorkspacePickerSheet
        {...overlayProps}
        title="Move to workspace"
        excludedId={workspaceId}
        onSelect={setDestination}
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
