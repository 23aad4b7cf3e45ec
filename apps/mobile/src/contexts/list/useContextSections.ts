import { useMemo } from 'react';

import { usePagedList, type PagedList } from '../../api/paging';
import { usePendingUploads } from '../../capture/hooks';
import { selectDiscardedContextIds } from '../../capture/selectors';
import type { PanelSection } from '../../design';
import { useAppSelector } from '../../state/hooks';
import { useTodayMs } from '../../state/useTodayMs';
import { useListContextPagesInfiniteQuery, type ContextFilter } from './contextPagesApi';
import { groupByDay, mergePendingUploads, type ContextListRow } from './daySections';

export type ContextSections = PagedList<PanelSection<ContextListRow>>;

/** The server's contexts and this device's pending uploads, grouped by day. */
export function useContextSections(filter: ContextFilter): ContextSections {
  const { workspaceId, spaceId } = filter;
  const list = usePagedList(useListContextPagesInfiniteQuery(filter));
  const workspaceUploads = usePendingUploads(workspaceId);
  const discardedIds = useAppSelector(selectDiscardedContextIds);
  const todayMs = useTodayMs();
  const contexts = list.currentData;

  const sections = useMemo(() => {
    const uploads = workspaceUploads.filter(upload => !spaceId || upload.spaceId === spaceId);
    // Pending uploads show even when the server's list has never loaded.
    if (contexts === undefined && uploads.length === 0) return undefined;
    const keptContexts = (contexts ?? []).filter(({ id }) => !discardedIds.includes(id));
    return groupByDay(mergePendingUploads(keptContexts, uploads), todayMs);
  }, [contexts, discardedIds, spaceId, todayMs, workspaceUploads]);

  return { ...list, currentData: sections };
}
