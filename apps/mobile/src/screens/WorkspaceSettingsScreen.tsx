import type { ReactElement } from 'react';

import { useCurrentUser, useCurrentWorkspace } from '../auth/signedInScope';
import { PanelList, PanelNote, QueryView, Screen, SectionLabel, StackHeader } from '../design';
import { useOverlays } from '../state/useOverlays';
import { AddWorkspacePanel } from '../workspaces/AddWorkspacePanel';
import { AddWorkspaceSheets, type AddWorkspaceForm } from '../workspaces/AddWorkspaceSheets';
import { useListAllMembersQuery } from '../workspaces/memberDirectoryApi';
import { InviteSection } from '../workspaces/settings/InviteSection';
import { MemberRow } from '../workspaces/settings/MemberRow';
import { WorkspaceExitSection } from '../workspaces/settings/WorkspaceExitSection';
import { WorkspaceNameSection } from '../workspaces/settings/WorkspaceNameSection';

export function WorkspaceSettingsScreen(): ReactElement {
  const workspace = useCurrentWorkspace();
  const isOwner = workspace.ownerId === useCurrentUser().id;
  const membersQuery = useListAllMembersQuery({ id: workspace.id });
  const { openOverlay, getOverlayProps } = useOverlays<AddWorkspaceForm>();

  const header = (
    <>
      <WorkspaceNameSection workspace={workspace} isOwner={isOwner} />
      {isOwner && !workspace.isPersonal && <InviteSection workspace={workspace} />}
    </>
  );
  const footer = workspace.isPersonal ? (
    <>
      <SectionLabel title="Work with others" />
      <AddWorkspacePanel onOpenForm={openOverlay} />
      <PanelNote text="Nobody can join your personal workspace." />
    </>
  ) : (
    <WorkspaceExitSection workspace={workspace} isOwner={isOwner} />
  );

  return (
    <Screen isEdgeToEdge>
      <StackHeader title="Workspace settings" hasDivider />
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
      <AddWorkspaceSheets getOverlayProps={getOverlayProps} />
    </Screen>
  );
}
