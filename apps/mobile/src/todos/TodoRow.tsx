import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Todo } from '../api/api.generated';
import { Checkbox, ROW_PADDING, spacing, Touchable } from '../design';
import { CommitmentMenu } from './CommitmentMenu';
import { TodoContent } from './TodoContent';
import { useCompletion } from './useCompletion';

interface TodoRowProps {
  todo: Todo;
}

export const TodoRow = memo(function TodoRow({ todo }: TodoRowProps): ReactElement {
  const { contextId, sourceSegmentId: segmentId } = todo;
  const navigation = useNavigation();
  const { isDone, setDone } = useCompletion(todo);
  return (
    <View style={styles.row}>
      <Checkbox label={todo.text} isChecked={isDone} onChange={setDone} />
      <Touchable
        onPress={() => navigation.navigate('Context', { contextId })}
        style={styles.content}
      >
        <TodoContent text={todo.text} dueDate={todo.dueDate} source={todo} isDone={isDone} />
      </Touchable>
      <CommitmentMenu
        isEditable
        commitment={todo}
        onOpenSource={() => navigation.navigate('Context', { contextId, segmentId })}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: ROW_PADDING,
  },
  content: { flex: 1 },
});
