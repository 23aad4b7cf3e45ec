import type { ReactElement } from 'react';

import { useRevokeInvitationMutation, type Person } from '../../api/api.generated';
import { describeError } from '../../api/errorMessages';
import { Button, InlineError } from '../../design';
import { PersonRow } from '../PersonRow';

interface InviteeRowProps {
  invitee: Person;
  workspaceId: string;
}

export function InviteeRow({ invitee, workspaceId }: InviteeRowProps): ReactElement {
  const [revokeInvitation, { isLoading, error }] = useRevokeInvitationMutation();

  return (
    <PersonRow
      person={invitee}
      detail={error ? <InlineError message={describeError(error)} /> : `@${invitee.handle}`}
      action={
        <Button
          label="Revoke"
          accessibilityLabel={`Revoke the invitation of ${invitee.displayName}`}
          variant="secondary"
          size="small"
          isLoading={isLoading}
          onPress={() => void revokeInvitation({ id: workspaceId, userId: invitee.id })}
        />
      }
    />
  );
}
