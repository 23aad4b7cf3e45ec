import type { ContextListItem } from '../../api/api.generated';
import { useListContextPagesInfiniteQuery } from './contextPagesApi';

/** The first page of Home's list, which Home keeps current. Undefined until it has loaded. */
export function useRecentContexts(workspaceId: string): ContextListItem[] | undefined {
  const { currentData } = useListContextPagesInfiniteQuery(
    { workspaceId },
    { refetchOnMountOrArgChange: false }
  );
  return currentData?.pages[0]?.items;
}
