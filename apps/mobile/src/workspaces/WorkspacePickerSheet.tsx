import type { ReactElement } from 'react';

import { useListWorkspacesQuery, type Workspace } from '../api/api.generated';
import { ActionSheet } from '../design';
import type { OverlayProps } from '../state/useOverlays';
import { ChooseWorkspaceButton } from './ChooseWorkspaceButton';
import { WorkspaceAvatar } from './WorkspaceAvatar';
import { describeMembers } from './workspaceDisplay';

interface WorkspacePickerSheetProps extends OverlayProps {
  title: string;
  excludedId: string;
  onSelect: (workspace: Workspace) => void;
}

export function WorkspacePickerSheet({
  excludedId,
  onSelect,
  ...sheetProps
}: WorkspacePickerSheetProps): ReactElement {
  const workspaces = useListWorkspacesQuery().currentData?.items ?? [];
  const options = workspaces.filter(workspace => workspace.id !== excludedId);
  const isEmpty = options.length === 0;

  return (
    <ActionSheet
      {...sheetProps}
      description={isEmpty ? 'You have no other workspace yet.' : undefined}
      footer={isEmpty && <ChooseWorkspaceButton onNavigate={sheetProps.onClose} />}
      actions={options.map(workspace => ({
        key: workspace.id,
        label: workspace.name,
        detail: describeMembers(workspace),
        leading: <WorkspaceAvatar name={workspace.name} />,
        onPress: () => onSelect(workspace),
      }))}
    />
  );
}
