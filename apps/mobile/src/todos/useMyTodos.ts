import type { Todo } from '../api/api.generated';
import { usePagedList, type PagedList } from '../api/paging';
import { useListTodoPagesInfiniteQuery } from './todoPagesApi';

/** The open to-dos and, after their last page, the completed ones when `showsDone` is set. */
export function useMyTodos(workspaceId: string, showsDone: boolean): PagedList<Todo> {
  const openList = usePagedList(useListTodoPagesInfiniteQuery({ workspaceId, done: 'false' }));
  const doneList = usePagedList(
    useListTodoPagesInfiniteQuery({ workspaceId, done: 'true' }, { skip: !showsDone })
  );
  const openTodos = openList.currentData;
  if (!showsDone || !openTodos || openList.hasMore) return openList;
  if (openTodos.length === 0 && !doneList.currentData) return doneList;

  // The two lists refetch separately, so a to-do that has just changed can be in both.
  const openIds = new Set(openTodos.map(todo => todo.id));
  const doneTodos = doneList.currentData?.filter(todo => !openIds.has(todo.id)) ?? [];
  return {
    ...doneList,
    currentData: [...openTodos, ...doneTodos],
    isLoadingMore: doneList.currentData ? doneList.isLoadingMore : doneList.isFetching,
    refetch() {
      doneList.refetch();
      return openList.refetch();
    },
  };
}
