import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { InboxItem } from '../api/api.generated';
import type { PagedList } from '../api/paging';
import { useCurrentWorkspace } from '../auth/signedInScope';
import { Button, EmptyState, ListSkeleton, PanelList, QueryView } from '../design';
import { ChooseWorkspaceButton } from '../workspaces/ChooseWorkspaceButton';
import { InboxRow } from './InboxRow';

interface InboxListProps {
  list: PagedList<InboxItem>;
}

export function InboxList({ list }: InboxListProps): ReactElement {
  const navigation = useNavigation();
  const { isPersonal } = useCurrentWorkspace();

  const messageButton = (
    <Button
      label="Message a teammate"
      icon="forum-outline"
      variant="tonal"
      onPress={() => navigation.navigate('Tabs', { screen: 'Conversations' }, { pop: true })}
    />
  );
  const emptyState = (
    <EmptyState
      illustration="inbox"
      title="Your Inbox is empty"
      message="Ask a teammate to share a topic. What they approve arrives here."
      action={isPersonal ? <ChooseWorkspaceButton /> : messageButton}
    />
  );

  return (
    <QueryView
      query={list}
      skeleton={<ListSkeleton hasLabel={false} />}
      isEmpty={items => items.length === 0}
      emptyState={emptyState}
    >
      {items => (
        <PanelList
          sections={[{ key: 'inbox', data: items }]}
          getKey={item => item.id}
          renderRow={item => <InboxRow item={item} />}
          onRefresh={list.refetch}
          onEndReached={list.loadMore}
          isLoadingMore={list.isLoadingMore}
        />
      )}
    </QueryView>
  );
}
