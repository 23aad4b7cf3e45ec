import type { ReactElement } from 'react';

import { usePagedList } from '../api/paging';
import { useCurrentWorkspace } from '../auth/signedInScope';
import { EmptyState, PanelList, QueryView } from '../design';
import { InboxRow } from './InboxRow';
import { useListInboxPagesInfiniteQuery } from './sharingPagesApi';

export function InboxList(): ReactElement {
  const list = usePagedList(useListInboxPagesInfiniteQuery(useCurrentWorkspace().id));

  const emptyState = (
    <EmptyState
      illustration="inbox"
      title="Your Inbox is empty"
      message="Ask a teammate to share a topic. What they approve arrives here."
    />
  );

  return (
    <QueryView query={list} isEmpty={items => items.length === 0} emptyState={emptyState}>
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
