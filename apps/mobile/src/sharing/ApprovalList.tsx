import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Approval } from '../api/api.generated';
import type { PagedList } from '../api/paging';
import { Button, EmptyState, PanelList, PanelNote, QueryView } from '../design';
import { ApprovalCard } from './ApprovalCard';
import { ApprovalListSkeleton } from './ApprovalListSkeleton';

interface ApprovalListProps {
  list: PagedList<Approval>;
}

export function ApprovalList({ list }: ApprovalListProps): ReactElement {
  const navigation = useNavigation();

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
    <QueryView
      query={list}
      skeleton={<ApprovalListSkeleton />}
      isEmpty={approvals => approvals.length === 0}
      emptyState={emptyState}
    >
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
