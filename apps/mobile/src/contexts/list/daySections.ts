import type { ContextListItem } from '../../api/api.generated';
import type { PendingUpload } from '../../capture/upload/pendingUpload';
import { formatDay, getLocalDate, type PanelSection } from '../../design';

export type ContextListRow =
  | { kind: 'context'; id: string; value: ContextListItem }
  | { kind: 'upload'; id: string; value: PendingUpload };

/** Newest first. A pending upload replaces the server's row for the same context. */
export function mergePendingUploads(
  contexts: readonly ContextListItem[],
  uploads: readonly PendingUpload[]
): ContextListRow[] {
  const itemsById = new Map<string, ContextListRow>();
  for (const value of contexts) itemsById.set(value.id, { kind: 'context', id: value.id, value });
  for (const value of uploads) {
    itemsById.set(value.contextId, { kind: 'upload', id: value.contextId, value });
  }
  return [...itemsById.values()].sort(
    (left, right) => Date.parse(right.value.startedAt) - Date.parse(left.value.startedAt)
  );
}

/** Groups by the date on which each capture began in its own time zone, newest date first. */
export function groupByDay(
  items: readonly ContextListRow[],
  nowMs: number
): PanelSection<ContextListRow>[] {
  const itemsByDate = new Map<string, ContextListRow[]>();
  for (const item of items) {
    const date = getLocalDate(item.value.startedAt, item.value.timeZone);
    itemsByDate.set(date, [...(itemsByDate.get(date) ?? []), item]);
  }
  return [...itemsByDate]
    .sort(([leftDate], [rightDate]) => rightDate.localeCompare(leftDate))
    .map(([date, data]) => ({ key: date, title: formatDay(date, nowMs), data }));
}
