import { DateTime } from 'luxon';
import type { ReactElement } from 'react';

import { ActionSheet, type SheetAction } from '../design';
import { useOverlays, type OverlayProps } from '../state/useOverlays';
import { useTodayMs } from '../state/useTodayMs';
import { CalendarSheet } from './CalendarSheet';

interface DueDateSheetProps extends OverlayProps {
  dueDate: string | null;
  onSelect: (dueDate: string | null) => Promise<void>;
}

export function DueDateSheet({
  dueDate,
  onSelect,
  ...sheetProps
}: DueDateSheetProps): ReactElement {
  const { openOverlay, getOverlayProps } = useOverlays<'calendar'>();
  const today = DateTime.fromMillis(useTodayMs());
  const shortcuts = [
    { label: 'Today', icon: 'calendar-today', date: today },
    { label: 'Tomorrow', icon: 'weather-sunset-up', date: today.plus({ days: 1 }) },
    {
      label: 'Next week',
      icon: 'calendar-arrow-right',
      date: today.plus({ weeks: 1 }).startOf('week'),
    },
  ] as const;

  const actions: SheetAction[] = [
    ...shortcuts.map(({ date, ...shortcut }) => ({
      ...shortcut,
      detail: date.toLocaleString({ weekday: 'long', day: 'numeric', month: 'short' }),
      isSelected: date.toISODate() === dueDate,
      onPress: () => onSelect(date.toISODate()),
    })),
    {
      label: 'Pick a date',
      icon: 'calendar-month-outline',
      onPress: () => openOverlay('calendar'),
    },
    {
      label: 'No date',
      icon: 'calendar-remove-outline',
      isSelected: dueDate === null,
      onPress: () => onSelect(null),
    },
  ];

  return (
    <>
      <ActionSheet {...sheetProps} title="Due date" actions={actions} />
      <CalendarSheet {...getOverlayProps('calendar')} isoDate={dueDate} onSelect={onSelect} />
    </>
  );
}
