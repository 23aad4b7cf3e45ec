import { useMemo } from 'react';

import { usePagedList, type PagedList } from '../../api/paging';
import { usePendingUploads } from '../../capture/hooks';
import type { PanelSection } from '../../design';
import { useTodayMs } from '../../state/useTodayMs';
import { useListContextPagesInfiniteQuery, type ContextFilter } from './contextPagesApi';
import { groupByDay, mergePendingUploads, type ContextListRow } from './daySections';

export type ContextSections = PagedList<PanelSection<ContextListRow>>;

/** The server's contexts and this device's pending uploads, grouped by day. */
export function useContextSections(filter: ContextFilter): ContextSections {
  const { workspaceId, spaceId } = filter;
  const list = usePagedList(useListContextPagesInfiniteQuery(filter));
  const workspaceUploads = usePendingUploads(workspaceId);
  const todayMs = useTodayMs();
  const contexts = list.currentData;

  const sections = useMemo(() => {
    const uploads = workspaceUploads.filter(upload => !spaceId || upload.spaceId === spaceId);
    // Pending uploads show even when the server's list has never loaded.
    if (contexts === undefined && uploads.length === 0) return undefined;
    return groupByDay(mergePendingUploads(contexts ?? [], uploads), todayMs);
  }, [contexts, spaceId, todayMs, workspaceUploads]);

  return { ...list, currentData: sections };
}
