import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '../design';

export function SharingButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="inbox-outline"
      label="Approvals and Inbox"
      onPress={() => navigation.navigate('Sharing')}
    />
  );
}
