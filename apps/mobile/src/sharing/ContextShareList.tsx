import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  useApproveShareRequestMutation,
  useListContextSharesQuery,
  useRevokeShareRequestMutation,
  type ContextShare,
} from '../api/api.generated';
import { describeError } from '../api/errorMessages';
import { Button, ConfirmDialog, InlineError, Panel, SectionLabel } from '../design';
import { PersonRow } from '../workspaces/PersonRow';

interface ContextShareListProps {
  contextId: string;
}

/** The people who have, or are waiting for, one of the user's contexts. */
export function ContextShareList({ contextId }: ContextShareListProps): ReactElement | null {
  const { currentData, error } = useListContextSharesQuery({ id: contextId });

  if (!currentData) return <InlineError message={error && describeError(error)} />;
  if (currentData.items.length === 0) return null;
  return (
    <View>
      <SectionLabel title="Recipients of this one" />
      <Panel>
        {currentData.items.map(share =>
          share.state === 'approved' ? (
            <ApprovedShareRow key={share.id} {...share} />
          ) : (
            <PendingShareRow key={share.id} {...share} />
          )
        )}
      </Panel>
    </View>
  );
}

function ApprovedShareRow({ id, recipient }: ContextShare): ReactElement {
  const [revokeRequest] = useRevokeShareRequestMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <PersonRow
        person={recipient}
        detail="Can read"
        action={
          <Button
            label="Revoke"
            accessibilityLabel={`Revoke for ${recipient.displayName}`}
            variant="secondary"
            size="small"
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmDialog
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={`Revoke for ${recipient.displayName}?`}
        message="It leaves their Inbox, and their answers that quote it will read “Source removed”."
        confirmLabel="Revoke"
        isDestructive
        onConfirm={() => revokeRequest({ id }).unwrap()}
      />
    </>
  );
}

function PendingShareRow({ id, recipient }: ContextShare): ReactElement {
  const [approveRequest, { isLoading, error }] = useApproveShareRequestMutation();

  return (
    <PersonRow
      person={recipient}
      detail={error ? <InlineError message={describeError(error)} /> : 'Not sent yet'}
      action={
        <Button
          label="Approve"
          accessibilityLabel={`Approve for ${recipient.displayName}`}
          variant="tonal"
          size="small"
          isLoading={isLoading}
          onPress={() => void approveRequest({ id })}
        />
      }
    />
  );
}
