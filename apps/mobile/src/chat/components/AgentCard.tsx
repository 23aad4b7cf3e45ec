import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Message } from '../../api/api.generated';
import { AnswerView } from '../../ask/components/AnswerView';
import {
  Badge,
  createThemedStyles,
  formatTime,
  ROW_PADDING,
  spacing,
  Text,
  type SoftColorName,
} from '../../design';
import { useAppDispatch } from '../../state/hooks';
import { rateMessage } from '../history/historyThunks';
import { BUBBLE_RADIUS } from './MessageBubble';

interface AgentCardProps {
  message: Message;
  agentName: string;
  color: SoftColorName;
}

export function AgentCard({ message, agentName, color }: AgentCardProps): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();

  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <View style={styles.label}>
          <Badge label={agentName} color={color} />
        </View>
        <Text variant="detail" color="textSecondary">
          {formatTime(message.createdAt)}
        </Text>
      </View>
      <AnswerView
        variant="bubble"
        text={message.body}
        details={{ ...message, answerStatus: message.answerStatus ?? 'source_removed' }}
        onRate={rating => dispatch(rateMessage(message, rating))}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: BUBBLE_RADIUS,
    borderWidth: 1,
    gap: spacing.sm,
    padding: ROW_PADDING,
    paddingBottom: spacing.xs,
  },
  header: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  label: { alignItems: 'flex-start', flex: 1 },
}));
