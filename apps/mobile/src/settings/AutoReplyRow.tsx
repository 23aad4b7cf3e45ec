import type { ReactElement } from 'react';

import { useUpdateMembershipMutation } from '../api/api.generated';
import { useCurrentUser, useCurrentWorkspace } from '../auth/signedInScope';
import { IconTile, SwitchRow, useErrorToast } from '../design';
import { useAppDispatch } from '../state/hooks';
import { memberDirectoryApi, useListAllMembersQuery } from '../workspaces/memberDirectoryApi';
import { SETTINGS_ICON_SIZE } from './SettingsRow';

export function AutoReplyRow(): ReactElement {
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const { id } = useCurrentWorkspace();
  const user = useCurrentUser();
  const members = useListAllMembersQuery({ id }).currentData?.items;
  const membership = members?.find(member => member.id === user.id);
  const [updateMembership] = useUpdateMembershipMutation();

  function setAutoReply(agentAutoReply: boolean): void {
    const optimisticUpdate = dispatch(
      memberDirectoryApi.util.updateQueryData('listAllMembers', { id }, ({ items }) => {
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
