import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Todo } from '../api/api.generated';
import {
  conversationTypeStyles,
  getDayOffset,
  Icon,
  spacing,
  Text,
  useIsTextLarge,
} from '../design';
import { useTodayMs } from '../state/useTodayMs';
import { formatDueDate } from './dueDates';

interface TodoContentProps {
  text: string;
  dueDate: string | null;
  /** Null when the viewer cannot read the context. */
  source: Pick<Todo, 'contextTitle' | 'contextType'> | null;
  isDone?: boolean;
}

export function TodoContent({
  text,
  dueDate,
  source,
  isDone = false,
}: TodoContentProps): ReactElement {
  const todayMs = useTodayMs();
  const isTextLarge = useIsTextLarge();
  const isOverdue = !isDone && dueDate !== null && getDayOffset(dueDate, todayMs) < 0;
  const dueLabel = dueDate !== null && (
    <Text variant="detail" color={isOverdue ? 'error' : 'textSecondary'}>
      {formatDueDate(dueDate, todayMs)}
    </Text>
  );

  return (
    <View style={styles.content}>
      <View style={styles.line}>
        <Text
          variant="rowTitle"
          color={isDone ? 'textSecondary' : 'text'}
          style={[styles.text, isDone && styles.done]}
        >
          {text}
        </Text>
        {!source && !isTextLarge && dueLabel}
      </View>
      {source && (
        <View style={styles.line}>
          <Icon
            name={conversationTypeStyles[source.contextType].icon}
            size={15}
            color="textSecondary"
          />
          <Text
            variant="detail"
            color="textSecondary"
            numberOfLines={isTextLarge ? 2 : 1}
            style={styles.text}
          >
            {source.contextTitle}
          </Text>
          {!isTextLarge && dueLabel}
        </View>
      )}
      {isTextLarge && dueLabel}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 3, paddingVertical: spacing.md },
  line: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  text: { flex: 1 },
  done: { textDecorationLine: 'line-through' },
});
