import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { usePagedList } from '../api/paging';
import { useCurrentWorkspace } from '../auth/signedInScope';
import { Button, Screen, SegmentedControl, spacing, StackHeader } from '../design';
import type { RootScreenProps } from '../navigation/routes';
import { ApprovalList } from '../sharing/ApprovalList';
import { InboxList } from '../sharing/InboxList';
import {
  useListApprovalPagesInfiniteQuery,
  useListInboxPagesInfiniteQuery,
} from '../sharing/sharingPagesApi';
import { useSharingCounts } from '../sharing/useSharingCounts';

export function SharingScreen({ navigation, route }: RootScreenProps<'Sharing'>): ReactElement {
  const { id: workspaceId } = useCurrentWorkspace();
  const approvals = usePagedList(useListApprovalPagesInfiniteQuery(workspaceId));
  const inbox = usePagedList(useListInboxPagesInfiniteQuery(workspaceId));
  const { pendingCount, unreadCount } = useSharingCounts();
  const selectedTab = route.params?.tab ?? 'approvals';

  return (
    <Screen isEdgeToEdge>
      <StackHeader
        title="Sharing"
        trailing={
          <Button
            label="Topics"
            variant="text"
            onPress={() => navigation.navigate('TopicShares')}
          />
        }
      />
      <SegmentedControl
        options={[
          { value: 'approvals', label: 'Approvals', badgeCount: pendingCount },
          { value: 'inbox', label: 'Inbox', badgeCount: unreadCount },
        ]}
        value={selectedTab}
        onChange={tab => navigation.setParams({ tab })}
        style={styles.tabs}
      />
      {selectedTab === 'approvals' ? <ApprovalList list={approvals} /> : <InboxList list={inbox} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginBottom: spacing.xs, marginHorizontal: spacing.gutter },
});
