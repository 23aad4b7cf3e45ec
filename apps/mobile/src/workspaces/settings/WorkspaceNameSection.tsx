import { useState, type ReactElement } from 'react';

import { useRenameWorkspaceMutation, type Workspace } from '../../api/api.generated';
import { Button, FormSheet } from '../../design';
import { IdentityHeader } from '../../settings/IdentityHeader';
import { WorkspaceAvatar } from '../WorkspaceAvatar';
import { describeMembers, workspaceNameField } from '../workspaceDisplay';

interface WorkspaceNameSectionProps {
  workspace: Workspace;
  isOwner: boolean;
}

export function WorkspaceNameSection({
  workspace,
  isOwner,
}: WorkspaceNameSectionProps): ReactElement {
  const [renameWorkspace] = useRenameWorkspaceMutation();
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <>
      <IdentityHeader
        avatar={<WorkspaceAvatar name={workspace.name} size={56} />}
        name={workspace.name}
        detail={describeMembers(workspace)}
        action={
          isOwner && (
            <Button
              label="Rename"
              variant="secondary"
              size="small"
              onPress={() => setIsRenaming(true)}
            />
          )
        }
      />
      <FormSheet
        {...workspaceNameField}
        isVisible={isRenaming}
        onClose={() => setIsRenaming(false)}
        title="Rename workspace"
        initialValue={workspace.name}
        submitLabel="Save"
        onSubmit={name => renameWorkspace({ id: workspace.id, body: { name } }).unwrap()}
      />
    </>
  );
}
