import type { ReactElement } from 'react';

import {
  useCreateWorkspaceMutation,
  useRedeemInviteMutation,
  type Workspace,
} from '../api/api.generated';
import { UserFacingError } from '../api/errorMessages';
import { FormSheet, useToast } from '../design';
import { useAppDispatch } from '../state/hooks';
import type { OverlayProps } from '../state/useOverlays';
import { workspaceNameField } from './workspaceDisplay';
import { enterWorkspace } from './workspaceThunks';

const INVITE_CODE_LENGTH = 8;

export type AddWorkspaceForm = 'create' | 'join';

interface AddWorkspaceSheetsProps {
  getOverlayProps: (form: AddWorkspaceForm) => OverlayProps;
}

export function AddWorkspaceSheets({ getOverlayProps }: AddWorkspaceSheetsProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [createWorkspace] = useCreateWorkspaceMutation();
  const [redeemInvite] = useRedeemInviteMutation();

  function switchWorkspace(workspace: Workspace): void {
    dispatch(enterWorkspace(workspace));
    showToast({ message: `You’re now in ${workspace.name}`, icon: 'check' });
  }

  async function createAndEnter(name: string): Promise<void> {
    switchWorkspace(await createWorkspace({ body: { name } }).unwrap());
  }

  async function joinAndEnter(code: string): Promise<void> {
    if (code.length !== INVITE_CODE_LENGTH) {
      throw new UserFacingError(`A code has ${INVITE_CODE_LENGTH} letters and digits.`);
    }
    switchWorkspace(await redeemInvite({ body: { code } }).unwrap());
  }

  return (
    <>
      <FormSheet
        {...getOverlayProps('create')}
        {...workspaceNameField}
        title="New workspace"
        description="Teammates you invite see only the conversations you share."
        submitLabel="Create workspace"
        onSubmit={createAndEnter}
      />
      <FormSheet
        {...getOverlayProps('join')}
        title="Join with a code"
        description="The workspace’s owner can give you one."
        label="Invite code"
        placeholder="8 letters and digits"
        autoCapitalize="characters"
        autoCorrect={false}
        submitLabel="Join workspace"
        onSubmit={joinAndEnter}
      />
    </>
  );
}
