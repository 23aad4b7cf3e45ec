import type { ReactElement } from 'react';

import { useListMembersQuery } from '../api/api.generated';
import { useCurrentUser, useCurrentWorkspace } from '../auth/signedInScope';
import { PanelList, PanelNote, QueryView, Screen, StackHeader } from '../design';
import { InviteSection } from '../workspaces/settings/InviteSection';
import { MemberRow } from '../workspaces/settings/MemberRow';
import { WorkspaceExitSection } from '../workspaces/settings/WorkspaceExitSection';
import { WorkspaceNameSection } from '../workspaces/settings/WorkspaceNameSection';

const PERSONAL_NOTE =
  'Nobody can join your personal workspace. To work with others, tap its name on Home and create a new one.';

export function WorkspaceSettingsScreen(): ReactElement {
  const workspace = useCurrentWorkspace();
  const isOwner = workspace.ownerId === useCurrentUser().id;
  const membersQuery = useListMembersQuery({ id: workspace.id });

  const header = (
    <>
      <WorkspaceNameSection workspace={workspace} isOwner={isOwner} />
      {isOwner && !workspace.isPersonal && <InviteSection workspace={workspace} />}
    </>
  );
  const footer = workspace.isPersonal ? (
    <PanelNote text={PERSONAL_NOTE} />
  ) : (
    <WorkspaceExitSection workspace={workspace} isOwner={isOwner} />
  );

  return (
    <Screen>
      <StackHeader title="Workspace settings" />
      <QueryView query={membersQuery}>
        {members => (
          <PanelList
            key={workspace.id}
            header={header}
            footer={footer}
            sections={[{ key: 'members', title: 'Members', data: members.items }]}
            getKey={member => member.id}
            renderRow={member => <MemberRow member={member} workspace={workspace} />}
            onRefresh={membersQuery.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
