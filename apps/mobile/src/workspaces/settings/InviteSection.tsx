import { useState, type ReactElement } from 'react';

import {
  useCreateInviteMutation,
  useInviteMemberMutation,
  useListInviteesQuery,
  useListInvitesQuery,
  type Invite,
  type Workspace,
} from '../../api/api.generated';
import { FormSheet, Panel, SectionLabel, Spinner, useErrorToast, useToast } from '../../design';
import { handleField, parseHandle } from '../../settings/handle';
import { SettingsRow } from '../../settings/SettingsRow';
import { useTodayMs } from '../../state/useTodayMs';
import { describeExpiry, InviteCodeSheet } from './InviteCodeSheet';
import { InviteeRow } from './InviteeRow';

interface InviteSectionProps {
  workspace: Workspace;
}

export function InviteSection({ workspace: { id, name } }: InviteSectionProps): ReactElement {
  const showToast = useToast();
  const showError = useErrorToast();
  const todayMs = useTodayMs();
  const invitees = useListInviteesQuery({ id }).currentData?.items ?? [];
  const invites = useListInvitesQuery({ id }).currentData?.items ?? [];
  const [inviteMember] = useInviteMemberMutation();
  const [createInvite, { isLoading: isCreatingInvite }] = useCreateInviteMutation();
  const [isEnteringHandle, setIsEnteringHandle] = useState(false);
  const [openInvite, setOpenInvite] = useState<Invite | null>(null);

  async function inviteByHandle(text: string): Promise<void> {
    const invitee = await inviteMember({ id, body: { handle: parseHandle(text) } }).unwrap();
    showToast({ message: `Invited ${invitee.displayName}`, icon: 'check' });
  }

  function createAndOpenInvite(): void {
    if (isCreatingInvite) return;
    createInvite({ id }).unwrap().then(setOpenInvite, showError);
  }

  return (
    <>
      <SectionLabel title="Invite people" />
      <Panel>
        <SettingsRow icon="at" title="Invite by handle" onPress={() => setIsEnteringHandle(true)} />
        <SettingsRow
          icon="plus"
          title="Create an invite code"
          trailing={isCreatingInvite && <Spinner />}
          onPress={createAndOpenInvite}
        />
      </Panel>
      {invitees.length + invites.length > 0 && (
        <>
          <SectionLabel title="Waiting to join" />
          <Panel>
            {invitees.map(invitee => (
              <InviteeRow key={invitee.id} invitee={invitee} workspaceId={id} />
            ))}
            {invites.map(invite => (
              <SettingsRow
                key={invite.id}
                icon="ticket-confirmation-outline"
                iconColor="yellow"
                title={invite.code}
                detail={describeExpiry(invite, todayMs)}
                onPress={() => setOpenInvite(invite)}
              />
            ))}
          </Panel>
        </>
      )}
      <FormSheet
        {...handleField}
        isVisible={isEnteringHandle}
        onClose={() => setIsEnteringHandle(false)}
        title="Invite by handle"
        description="They’ll find their handle in Settings."
        submitLabel="Send invitation"
        onSubmit={inviteByHandle}
      />
      <InviteCodeSheet
        invite={openInvite}
        workspaceName={name}
        onClose={() => setOpenInvite(null)}
      />
    </>
  );
}
