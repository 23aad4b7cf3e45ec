import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Person } from '../../api/api.generated';
import { formatDay, formatTime, spacing, Text } from '../../design';
import type { MessageRowData } from '../messageRows';
import { SentMessage } from './SentMessage';
import { UnreadDivider } from './UnreadDivider';
import { UnsentMessage } from './UnsentMessage';

type MessageRowProps = MessageRowData & {
  participants: readonly Person[];
  todayMs: number;
  firstUnreadSequence: number | null;
};

/** Takes the row's fields as separate props, so that `memo` skips every unchanged row. */
export const MessageRow = memo(function MessageRow(props: MessageRowProps): ReactElement {
  const { separator, isFirstInGroup, isLastInGroup, participants, timeMs, todayMs } = props;
  const timestamp = new Date(timeMs).toISOString();
  const position = { isFirstInGroup, isLastInGroup };
  const isFirstUnread =
    props.kind === 'sent' && props.message.sequence === props.firstUnreadSequence;

  return (
    <View style={isFirstInGroup ? styles.firstInGroup : styles.laterInGroup}>
      {isFirstUnread && <UnreadDivider />}
      {separator !== null && (
        <Text variant="detail" color="textSecondary" align="center" style={styles.separator}>
          {separator === 'day' && (
            <Text variant="detail" color="textSecondary" weight="semibold">
              {`${formatDay(timestamp, todayMs)} `}
            </Text>
          )}
          {formatTime(timestamp)}
        </Text>
      )}
      {props.kind === 'sent' ? (
        <SentMessage message={props.message} participants={participants} {...position} />
      ) : (
        <UnsentMessage entry={props.entry} {...position} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  firstInGroup: { paddingTop: spacing.md },
  laterInGroup: { paddingTop: 3 },
  separator: { paddingBottom: spacing.md, paddingTop: spacing.xs },
});
