import { useEffect, useState } from 'react';

import type { ContextListItem } from '../api/api.generated';
import type { PagedList } from '../api/paging';
import { useSelection } from '../state/useSelection';

interface ContextSelection {
  contextIds: string[];
  isAllSelected: boolean;
  /** True while "Select all" loads the remaining pages. */
  isSelectingAll: boolean;
  toggleId: (contextId: string) => void;
  toggleAll: () => void;
}

export function useContextSelection(list: PagedList<ContextListItem>): ContextSelection {
  const { selectedIds, setSelectedIds, toggleId } = useSelection();
  const [isSelectingAll, setIsSelectingAll] = useState(false);
  const { currentData: contexts, error, hasMore, isFetching, loadMore } = list;
  const contextIds = contexts?.map(({ id }) => id).filter(id => selectedIds.has(id)) ?? [];
  const isAllSelected = !hasMore && contextIds.length === contexts?.length;

  useEffect(() => {
    if (!isSelectingAll || isFetching) return;
    if (hasMore && error === undefined) {
      loadMore();
    } else {
      setSelectedIds(new Set(contexts?.map(({ id }) => id)));
      setIsSelectingAll(false);
    }
  }, [contexts, error, hasMore, isFetching, isSelectingAll, loadMore, setSelectedIds]);

  function toggleAll(): void {
    if (isAllSelected) setSelectedIds(new Set());
    else setIsSelectingAll(true);
  }

  return { contextIds, isAllSelected, isSelectingAll, toggleId, toggleAll };
}
