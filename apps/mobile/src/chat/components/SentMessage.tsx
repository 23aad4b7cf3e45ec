import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Message, Person } from '../../api/api.generated';
import { useCurrentUser } from '../../auth/signedInScope';
import { formatTime, spacing, Text } from '../../design';
import {
  assignParticipantColors,
  DELETED_ACCOUNT_NAME,
  DELETED_MESSAGE_TEXT,
  getAgentName,
} from '../chatNames';
import type { RowPosition } from '../messageRows';
import { AgentCard } from './AgentCard';
import { MessageBubble } from './MessageBubble';
import { MessageLayout } from './MessageLayout';
import { SenderAvatar } from './SenderAvatar';

interface SentMessageProps extends Omit<RowPosition, 'separator'> {
  message: Message;
  participants: readonly Person[];
}

export function SentMessage({
  message,
  participants,
  ...position
}: SentMessageProps): ReactElement {
  const { id: userId } = useCurrentUser();
  const [isTimeVisible, setIsTimeVisible] = useState(false);
  const { author, isAgent } = message;
  const participantColor = author && assignParticipantColors(participants, userId).get(author.id);
  const color = participantColor ?? 'gray';
  const avatar = position.isLastInGroup && (
    <SenderAvatar person={author} isAgent={isAgent} color={color} />
  );

  if (isAgent) {
    return (
      <MessageLayout alignment="fill" avatar={avatar}>
        <AgentCard message={message} agentName={getAgentName(author, participants)} color={color} />
      </MessageLayout>
    );
  }

  const isOwn = author?.id === userId;
  const senderName = isOwn ? 'You' : (author?.displayName ?? DELETED_ACCOUNT_NAME);
  const isNameRedundant = isOwn || (participants.length === 2 && Boolean(participantColor));
  return (
    <>
      {position.isFirstInGroup && !isNameRedundant && (
        <MessageLayout alignment="left">
          <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.caption}>
            {senderName}
          </Text>
        </MessageLayout>
      )}
      <MessageLayout alignment={isOwn ? 'right' : 'left'} avatar={avatar}>
        <MessageBubble
          {...position}
          body={author ? message.body : DELETED_MESSAGE_TEXT}
          mentions={message.mentions}
          senderName={senderName}
          color={isOwn ? 'own' : color}
          onPress={() => setIsTimeVisible(!isTimeVisible)}
        />
      </MessageLayout>
      {isTimeVisible && (
        <MessageLayout alignment={isOwn ? 'right' : 'left'}>
          <Text variant="detail" color="textSecondary" style={styles.caption}>
            {formatTime(message.createdAt)}
          </Text>
        </MessageLayout>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: spacing.md, paddingVertical: 3 },
});
