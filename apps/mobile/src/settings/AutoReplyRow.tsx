import type { ReactElement } from 'react';

import { api, useListMembersQuery, useUpdateMembershipMutation } from '../api/api.generated';
import { useCurrentUser, useCurrentWorkspace } from '../auth/signedInScope';
import { IconTile, SwitchRow, useErrorToast } from '../design';
import { useAppDispatch } from '../state/hooks';
import { SETTINGS_ICON_SIZE } from './SettingsRow';

export function AutoReplyRow(): ReactElement {
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const { id } = useCurrentWorkspace();
  const user = useCurrentUser();
  const members = useListMembersQuery({ id }).currentData?.items;
  const membership = members?.find(member => member.id === user.id);
  const [updateMembership] = useUpdateMembershipMutation();

  function setAutoReply(agentAutoReply: boolean): void {
    const optimisticUpdate = dispatch(
      api.util.updateQueryData('listMembers', { id }, ({ items }) => {
        const cachedMember = items.find(member => member.id === user.id);
        if (cachedMember) cachedMember.agentAutoReply = agentAutoReply;
      })
    );
    updateMembership({ id, body: { agentAutoReply } })
      .unwrap()
      .catch((error: unknown) => {
        optimisticUpdate.undo();
        showError(error);
      });
  }

  return (
    <SwitchRow
      title="Let my agent reply when I’m busy"
      detail="Teammates will see quotes from your contexts that aren’t private."
      leading={<IconTile icon="creation" color="violet" size={SETTINGS_ICON_SIZE} />}
      isOn={membership?.agentAutoReply ?? false}
      isDisabled={!membership}
      onChange={setAutoReply}
    />
  );
}
