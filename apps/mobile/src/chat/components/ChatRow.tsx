import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Chat } from '../../api/api.generated';
import { useCurrentUser } from '../../auth/signedInScope';
import {
  COMPACT_FONT_SCALE_LIMIT,
  CountBadge,
  formatDay,
  formatTime,
  Icon,
  ListRow,
  spacing,
  Text,
} from '../../design';
import { getChatTitle } from '../chatNames';
import { getChatPreview } from '../chatPreview';
import type { OutboxEntry } from '../outbox/outboxSlice';
import { useOutboxEntries } from '../outbox/useOutboxEntries';
import { ChatAvatar } from './ChatAvatar';

interface ChatRowProps {
  chat: Chat;
  todayMs: number;
}

export const ChatRow = memo(function ChatRow({ chat, todayMs }: ChatRowProps): ReactElement {
  const navigation = useNavigation();
  const { id: userId } = useCurrentUser();
  const entries = useOutboxEntries(chat.id);
  const unsentEntry = entries.find(entry => entry.rejectionCode !== null) ?? entries.at(-1);
  const { lastActivityAt, unreadCount } = chat;
  const isUnread = unreadCount > 0;
  const isToday = Date.parse(lastActivityAt) >= todayMs;
  const time = isToday ? formatTime(lastActivityAt) : formatDay(lastActivityAt, todayMs);
  const title = getChatTitle(chat, userId);
  const preview = getChatPreview(chat, userId);

  return (
    <ListRow
      title={title}
      titleLineCount={1}
      aria-label={isUnread ? `${title}, ${unreadCount} unread, ${preview}, ${time}` : undefined}
      leading={<ChatAvatar chat={chat} size={44} />}
      detail={
        unsentEntry ? (
          <UnsentPreview entry={unsentEntry} />
        ) : (
          <Text
            variant="label"
            weight="regular"
            color={isUnread ? 'text' : 'textSecondary'}
            numberOfLines={1}
          >
            {preview}
          </Text>
        )
      }
      trailing={
        <View style={styles.trailing}>
          <Text
            variant="detail"
            color={isUnread ? 'primary' : 'textSecondary'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {time}
          </Text>
          <CountBadge count={unreadCount} />
        </View>
      }
      onPress={() => navigation.navigate('Chat', { chatId: chat.id })}
    />
  );
});

function UnsentPreview({ entry }: { entry: OutboxEntry }): ReactElement {
  const isRejected = entry.rejectionCode !== null;
  const color = isRejected ? 'error' : 'textSecondary';
  return (
    <View style={styles.unsent}>
      <Icon name={isRejected ? 'alert-circle-outline' : 'clock-outline'} size={14} color={color} />
      <Text
        variant="label"
        weight="regular"
        color={color}
        numberOfLines={1}
        style={styles.unsentText}
      >
        {`${isRejected ? 'Not sent' : 'You'}: ${entry.message.body}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end', alignSelf: 'flex-start', gap: spacing.xs, paddingTop: 2 },
  unsent: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
  unsentText: { flex: 1 },
});
