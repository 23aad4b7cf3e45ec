import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { Chat } from '../../api/api.generated';
import { useCurrentUser } from '../../auth/signedInScope';
import {
  COMPACT_FONT_SCALE_LIMIT,
  CountBadge,
  formatDay,
  formatTime,
  Icon,
  ROW_PADDING,
  spacing,
  Text,
  useIsTextLarge,
} from '../../design';
import { getChatTitle } from '../chatNames';
import { getChatPreview } from '../chatPreview';
import { useOutboxEntries } from '../outbox/useOutboxEntries';
import { ChatAvatar } from './ChatAvatar';

interface ChatRowProps {
  chat: Chat;
  todayMs: number;
}

export const ChatRow = memo(function ChatRow({ chat, todayMs }: ChatRowProps): ReactElement {
  const navigation = useNavigation();
  const { id: userId } = useCurrentUser();
  const { id: chatId, lastActivityAt, unreadCount } = chat;
  const title = getChatTitle(chat, userId);
  const preview = getChatPreview(chat, userId, useOutboxEntries(chatId));
  const isToday = Date.parse(lastActivityAt) >= todayMs;
  const time = isToday ? formatTime(lastActivityAt) : formatDay(lastActivityAt, todayMs);
  const lineCount = useIsTextLarge() ? 2 : 1;
  const unreadLabel = unreadCount > 0 ? `, ${unreadCount} unread` : '';

  return (
    <TouchableRipple
      role="button"
      aria-label={`${title}${unreadLabel}, ${preview.text}, ${time}`}
      onPress={() => navigation.navigate('Chat', { chatId })}
    >
      <View style={styles.row}>
        <ChatAvatar chat={chat} size={44} />
        <View style={styles.lines}>
          <View style={styles.line}>
            <Text variant="rowTitle" numberOfLines={lineCount} style={styles.text}>
              {title}
            </Text>
            <Text
              variant="detail"
              color={unreadCount > 0 ? 'primary' : 'textSecondary'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            >
              {time}
            </Text>
          </View>
          <View style={styles.line}>
            {preview.icon && <Icon name={preview.icon} size={14} color={preview.color} />}
            <Text
              variant="label"
              weight="regular"
              color={preview.color}
              numberOfLines={lineCount}
              style={styles.text}
            >
              {preview.text}
            </Text>
            <CountBadge count={unreadCount} />
          </View>
        </View>
      </View>
    </TouchableRipple>
  );
});

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, padding: ROW_PADDING },
  lines: { flex: 1, gap: 2 },
  line: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  text: { flex: 1 },
});
