import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { InboxItem } from '../api/api.generated';
import {
  Avatar,
  Badge,
  createThemedStyles,
  formatDay,
  ListRow,
  radii,
  spacing,
  Text,
} from '../design';
import { useTodayMs } from '../state/useTodayMs';

interface InboxRowProps {
  item: InboxItem;
}

export function InboxRow({
  item: { context, sender, topic, sharedAt, isRead },
}: InboxRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const origin = `From ${sender.displayName} · ${formatDay(sharedAt, useTodayMs())}`;

  return (
    <ListRow
      title={context.title}
      aria-label={`${context.title}, ${origin}${isRead ? '' : ', unread'}`}
      leading={<Avatar name={sender.displayName} color={sender.avatarColor} size={44} />}
      detail={
        <View style={styles.detail}>
          <Text variant="detail" color="textSecondary">
            {origin}
          </Text>
          {topic !== null && <Badge label={topic} icon="pound" color="primary" />}
        </View>
      }
      trailing={!isRead && <View style={styles.unreadMark} />}
      onPress={() => navigation.navigate('Context', { contextId: context.id })}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  detail: { alignItems: 'flex-start', gap: spacing.xs },
  unreadMark: { backgroundColor: colors.primary, borderRadius: radii.pill, height: 10, width: 10 },
}));
