import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { usePagedList } from '../api/paging';
import { useCurrentWorkspace } from '../auth/signedInScope';
import { Button, EmptyState, PanelList, PanelNote, QueryView } from '../design';
import { ApprovalCard } from './ApprovalCard';
import { useListApprovalPagesInfiniteQuery } from './sharingPagesApi';

export function ApprovalList(): ReactElement {
  const navigation = useNavigation();
  const list = usePagedList(useListApprovalPagesInfiniteQuery(useCurrentWorkspace().id));

  const emptyState = (
    <EmptyState
      illustration="approvals"
      title="Nothing to approve"
      message="When a conversation matches a topic you share, it waits here for your OK."
      action={
        <Button
          label="Topic shares"
          icon="pound"
          variant="tonal"
          onPress={() => navigation.navigate('TopicShares')}
        />
      }
    />
  );

  return (
    <QueryView query={list} isEmpty={approvals => approvals.length === 0} emptyState={emptyState}>
      {approvals => (
        <PanelList
          header={<PanelNote text="Nothing is sent until you approve it." />}
          sections={approvals.map(approval => ({ key: approval.id, data: [approval] }))}
          getKey={approval => approval.id}
          renderRow={approval => <ApprovalCard approval={approval} />}
          onRefresh={list.refetch}
          onEndReached={list.loadMore}
          isLoadingMore={list.isLoadingMore}
        />
      )}
    </QueryView>
  );
}
