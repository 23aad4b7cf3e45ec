import type { ReactElement } from 'react';

import { useListTodoCandidatesQuery } from '../api/api.generated';
import { EmptyState, PanelList, QueryView } from '../design';
import { CaptureButton } from '../home/CaptureButton';
import { useTodayMs } from '../state/useTodayMs';
import { groupByDueDate } from './dueDates';
import { TodoCandidates } from './TodoCandidates';
import { TodoRow } from './TodoRow';
import { useMyTodos } from './useMyTodos';

/** Keeps the to-dos in view. Each confirmation loads the next context's candidates. */
const CANDIDATE_CONTEXT_COUNT = 2;

interface MyTodoListProps {
  workspaceId: string;
  showsDone: boolean;
}

export function MyTodoList({ workspaceId, showsDone }: MyTodoListProps): ReactElement {
  const list = useMyTodos(workspaceId, showsDone);
  const todayMs = useTodayMs();
  const candidatesQuery = useListTodoCandidatesQuery({
    workspaceId,
    limit: CANDIDATE_CONTEXT_COUNT,
  });
  const candidates = candidatesQuery.currentData?.items ?? [];

  function refetchLists(): unknown {
    void candidatesQuery.refetch();
    return list.refetch();
  }

  return (
    <QueryView
      query={list}
      isEmpty={todos => todos.length === 0 && candidates.length === 0}
      emptyState={
        <EmptyState
          illustration="todos"
          title="Nothing promised yet"
          message="Say you’ll do something in a conversation, and it lands here."
          action={<CaptureButton />}
        />
      }
    >
      {todos => (
        <PanelList
          header={<TodoCandidates candidates={candidates} />}
          sections={groupByDueDate(todos, todayMs)}
          getKey={todo => todo.id}
          renderRow={todo => <TodoRow todo={todo} />}
          onRefresh={refetchLists}
          onEndReached={list.loadMore}
          isLoadingMore={list.isLoadingMore}
        />
      )}
    </QueryView>
  );
}
