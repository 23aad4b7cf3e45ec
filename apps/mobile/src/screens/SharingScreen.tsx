import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Screen, SegmentedControl, spacing, StackHeader } from '../design';
import type { RootScreenProps } from '../navigation/routes';
import { ApprovalList } from '../sharing/ApprovalList';
import { InboxList } from '../sharing/InboxList';
import { useSharingCounts } from '../sharing/useSharingCounts';

export function SharingScreen({ navigation, route }: RootScreenProps<'Sharing'>): ReactElement {
  const { pendingCount, unreadCount } = useSharingCounts();
  const selectedTab = route.params?.tab ?? 'approvals';

  return (
    <Screen>
      <StackHeader title="Sharing" />
      <SegmentedControl
        options={[
          { value: 'approvals', label: 'Approvals', badgeCount: pendingCount },
          { value: 'inbox', label: 'Inbox', badgeCount: unreadCount },
        ]}
        value={selectedTab}
        onChange={tab => navigation.setParams({ tab })}
        style={styles.tabs}
      />
      {selectedTab === 'approvals' ? <ApprovalList /> : <InboxList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginBottom: spacing.xs, marginHorizontal: spacing.gutter },
});
