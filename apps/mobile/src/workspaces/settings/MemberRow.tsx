import type { ReactElement } from 'react';

import {
  useRemoveMemberMutation,
  useTransferWorkspaceMutation,
  type Member,
  type Workspace,
} from '../../api/api.generated';
import { useCurrentUser } from '../../auth/signedInScope';
import { ActionSheet, Badge, ConfirmDialog, Icon } from '../../design';
import { useOverlays } from '../../state/useOverlays';
import { PersonRow } from '../PersonRow';

interface MemberRowProps {
  member: Member;
  workspace: Workspace;
}

export function MemberRow({ member, workspace }: MemberRowProps): ReactElement {
  const user = useCurrentUser();
  const isCurrentUser = member.id === user.id;

  if (workspace.ownerId === user.id && !isCurrentUser) {
    return <ManagedMemberRow member={member} workspace={workspace} />;
  }
  return (
    <PersonRow
      person={member}
      detail={`@${member.handle}${isCurrentUser ? ' · You' : ''}`}
      trailing={member.role === 'owner' && <Badge label="Owner" color="primary" />}
    />
  );
}

function ManagedMemberRow({ member, workspace: { id, name } }: MemberRowProps): ReactElement {
  const { openOverlay, getOverlayProps } = useOverlays<'menu' | 'transfer' | 'remove'>();
  const [transferWorkspace] = useTransferWorkspaceMutation();
  const [removeMember] = useRemoveMemberMutation();

  return (
    <>
      <PersonRow
        person={member}
        aria-label={`Manage ${member.displayName}`}
        trailing={<Icon name="dots-horizontal" size={20} color="textSecondary" />}
        onPress={() => openOverlay('menu')}
      />
      <ActionSheet
        {...getOverlayProps('menu')}
        title={member.displayName}
        description={`@${member.handle}`}
        actions={[
          { label: 'Make owner', icon: 'crown-outline', onPress: () => openOverlay('transfer') },
          {
            label: 'Remove from workspace',
            icon: 'account-remove-outline',
            isDestructive: true,
            onPress: () => openOverlay('remove'),
          },
        ]}
      />
      <ConfirmDialog
        {...getOverlayProps('transfer')}
        title={`Make ${member.displayName} the owner?`}
        message={`You stay a member, but only they can rename ${name}, invite and remove people, or delete it.`}
        confirmLabel="Make owner"
        onConfirm={() => transferWorkspace({ id, body: { newOwnerId: member.id } }).unwrap()}
      />
      <ConfirmDialog
        {...getOverlayProps('remove')}
        title={`Remove ${member.displayName}?`}
        message="They lose access at once, and shares end both ways. Their contexts and to-dos are hidden unless they rejoin."
        confirmLabel="Remove"
        isDestructive
        onConfirm={() => removeMember({ id, userId: member.id }).unwrap()}
      />
    </>
  );
}
