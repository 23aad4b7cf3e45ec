import type { Todo } from '../api/api.generated';
import { formatDay, getDayOffset, type PanelSection } from '../design';

const SECTION_TITLES = ['Overdue', 'Next 7 days', 'Later', 'No date', 'Done'] as const;

/** Like `formatDay`, but "3 days ago" for a past weekday, which would read as the next one. */
export function formatDueDate(dueDate: string, todayMs: number): string {
  const daysAgo = -getDayOffset(dueDate, todayMs);
  return daysAgo > 1 && daysAgo < 7 ? `${daysAgo} days ago` : formatDay(dueDate, todayMs);
}

/** "Due today", "Due Friday", "Due 12 Dec". */
export function describeDueDate(dueDate: string, todayMs: number): string {
  const day = formatDueDate(dueDate, todayMs);
  return `Due ${Math.abs(getDayOffset(dueDate, todayMs)) <= 1 ? day.toLowerCase() : day}`;
}

export function groupByDueDate(todos: readonly Todo[], todayMs: number): PanelSection<Todo>[] {
  return SECTION_TITLES.map(title => ({
    key: title,
    title,
    titleColor: title === 'Overdue' ? ('error' as const) : undefined,
    data: todos.filter(todo => getSectionTitle(todo, todayMs) === title),
  })).filter(section => section.data.length > 0);
}

function getSectionTitle(
  { done, dueDate }: Todo,
  todayMs: number
): (typeof SECTION_TITLES)[number] {
  if (done) return 'Done';
  if (dueDate === null) return 'No date';
  const dayOffset = getDayOffset(dueDate, todayMs);
  if (dayOffset < 0) return 'Overdue';
  return dayOffset < 7 ? 'Next 7 days' : 'Later';
}
