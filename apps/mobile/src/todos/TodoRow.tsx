import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Todo } from '../api/api.generated';
import { Touchable } from '../design';
import { CommitmentMenu } from './CommitmentMenu';
import { CompletableRow } from './CompletableRow';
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
    <CompletableRow text={todo.text} isDone={isDone} onDoneChange={setDone}>
      <Touchable
        onPress={() => navigation.navigate('Context', { contextId })}
        style={styles.content}
      >
        <TodoContent text={todo.text} dueDate={todo.dueDate} source={todo} isDone={isDone} />
      </Touchable>
      <CommitmentMenu
        commitment={todo}
        onOpenSource={() => navigation.navigate('Context', { contextId, segmentId })}
      />
    </CompletableRow>
  );
});

const styles = StyleSheet.create({
  content: { flex: 1 },
});
