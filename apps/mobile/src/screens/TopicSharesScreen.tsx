import { useState, type ReactElement } from 'react';

import { usePagedList } from '../api/paging';
import { useCurrentWorkspace } from '../auth/signedInScope';
import {
  Button,
  EmptyState,
  IconButton,
  PanelList,
  PanelNote,
  QueryView,
  Screen,
  StackHeader,
} from '../design';
import { NoTeammatesState } from '../sharing/NoTeammatesState';
import { ShareSheet } from '../sharing/ShareSheet';
import { useListTopicSharePagesInfiniteQuery } from '../sharing/sharingPagesApi';
import { TopicShareRow } from '../sharing/TopicShareRow';

export function TopicSharesScreen(): ReactElement {
  const workspace = useCurrentWorkspace();
  const list = usePagedList(useListTopicSharePagesInfiniteQuery(workspace.id));
  const [isSharing, setIsSharing] = useState(false);
  const hasTeammates = workspace.memberCount > 1;
  const shareButtonProps = {
    icon: 'plus',
    label: 'Share a topic',
    onPress: () => setIsSharing(true),
  } as const;

  const emptyState = hasTeammates ? (
    <EmptyState
      illustration="topics"
      title="No topics shared"
      message="Keep a teammate up to date on a client or project. You approve each conversation first."
      action={<Button {...shareButtonProps} />}
    />
  ) : (
    <NoTeammatesState />
  );

  return (
    <Screen isEdgeToEdge>
      <StackHeader
        title="Topic shares"
        subtitle={workspace.name}
        actions={hasTeammates && <IconButton {...shareButtonProps} />}
      />
      <QueryView query={list} isEmpty={shares => shares.length === 0} emptyState={emptyState}>
        {topicShares => (
          <PanelList
            header={
              <PanelNote text="New conversations on these topics wait in Approvals until you send them." />
            }
            sections={[{ key: 'topicShares', data: topicShares }]}
            getKey={topicShare => topicShare.id}
            renderRow={topicShare => <TopicShareRow topicShare={topicShare} />}
            onRefresh={list.refetch}
            onEndReached={list.loadMore}
            isLoadingMore={list.isLoadingMore}
          />
        )}
      </QueryView>
      <ShareSheet isVisible={isSharing} onClose={() => setIsSharing(false)} />
    </Screen>
  );
}
