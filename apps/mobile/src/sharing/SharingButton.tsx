import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '../design';
import { useSharingCounts } from './useSharingCounts';

export function SharingButton(): ReactElement {
  const navigation = useNavigation();
  const { pendingCount, unreadCount } = useSharingCounts();
  const tab = pendingCount === 0 && unreadCount > 0 ? 'inbox' : 'approvals';

  return (
    <IconButton
      icon="inbox-outline"
      label="Approvals and Inbox"
      badgeCount={pendingCount + unreadCount}
      onPress={() => navigation.navigate('Sharing', { tab })}
    />
  );
}
