import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Icon, spacing, Text } from '../../design';
import { useServices } from '../../state/hooks';
import type { RowPosition } from '../messageRows';
import type { OutboxEntry } from '../outbox/outboxSlice';
import { MessageBubble } from './MessageBubble';
import { MessageLayout } from './MessageLayout';

const REJECTION_TEXTS: Record<string, string> = {
  chat_not_found: 'Not sent. You’re no longer in this chat.',
  confirmation_required: 'Not sent. It mentions someone who isn’t in this chat.',
};

interface UnsentMessageProps extends Omit<RowPosition, 'separator'> {
  entry: OutboxEntry;
}

export function UnsentMessage({ entry, ...position }: UnsentMessageProps): ReactElement {
  const { outbox } = useServices();
  const { message, rejectionCode } = entry;
  const needsConfirmation = rejectionCode === 'confirmation_required';

  function retryMessage(): void {
    outbox.retryMessage(needsConfirmation ? { ...message, addsMentionedMembers: true } : message);
  }

  return (
    <MessageLayout alignment="right">
      <MessageBubble
        {...position}
        body={message.body}
        mentions={message.mentions}
        senderName="You"
        color="own"
      />
      {rejectionCode === null ? (
        <View style={styles.status}>
          <Icon name="clock-outline" size={14} color="textSecondary" />
          <Text variant="detail" color="textSecondary">
            Sending
          </Text>
        </View>
      ) : (
        <>
          <Text role="alert" variant="detail" color="error" align="right" style={styles.rejection}>
            {REJECTION_TEXTS[rejectionCode] ?? 'Not sent.'}
          </Text>
          <View style={styles.actions}>
            <Button
              label="Delete"
              variant="mutedText"
              size="small"
              onPress={() => outbox.removeEntry(entry)}
            />
            <Button
              label={needsConfirmation ? 'Add and send' : 'Retry'}
              variant="tonal"
              size="small"
              onPress={retryMessage}
            />
          </View>
        </>
      )}
    </MessageLayout>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs, paddingTop: spacing.xs },
  rejection: { paddingTop: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, justifyContent: 'flex-end' },
});
