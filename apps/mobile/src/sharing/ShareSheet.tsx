import type { ReactElement } from 'react';

import type { ContextListItem } from '../api/api.generated';
import { useCurrentUser, useCurrentWorkspace } from '../auth/signedInScope';
import { DraftSheet, QueryView, radii, Skeleton, SkeletonBlock } from '../design';
import { useListAllMembersQuery } from '../workspaces/memberDirectoryApi';
import { ContextShareList } from './ContextShareList';
import { NoTeammatesState } from './NoTeammatesState';
import { ShareForm } from './ShareForm';

interface ShareSheetProps {
  isVisible: boolean;
  onClose: () => void;
  /** One of the user's own contexts. Without it, the sheet shares a topic of the current workspace. */
  context?: ContextListItem;
}

export function ShareSheet({ isVisible, onClose, context }: ShareSheetProps): ReactElement {
  const user = useCurrentUser();
  const currentWorkspace = useCurrentWorkspace();
  const workspaceId = context?.workspaceId ?? currentWorkspace.id;
  const membersQuery = useListAllMembersQuery({ id: workspaceId }, { skip: !isVisible });

  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={240} radius={radii.lg} />
    </Skeleton>
  );

  return (
    <DraftSheet title="Share topic" isVisible={isVisible} onClose={onClose}>
      {onDirtyChange => (
        <>
          <QueryView
            query={membersQuery}
            skeleton={skeleton}
            isEmpty={members => members.items.length === 1}
            emptyState={<NoTeammatesState onNavigate={onClose} />}
          >
            {members => (
              <ShareForm
                workspaceId={workspaceId}
                teammates={members.items.filter(member => member.id !== user.id)}
                context={context?.status === 'ready' ? context : undefined}
                onDirtyChange={onDirtyChange}
                onShared={onClose}
              />
            )}
          </QueryView>
          {context && <ContextShareList contextId={context.id} />}
        </>
      )}
    </DraftSheet>
  );
}
