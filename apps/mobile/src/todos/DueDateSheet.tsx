import { DateTime } from 'luxon';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';

import { BottomSheet, Chip, Panel, spacing } from '../design';
import type { OverlayProps } from '../state/useOverlays';
import { useTodayMs } from '../state/useTodayMs';

registerTranslation('en', en);

interface DueDateSheetProps extends OverlayProps {
  dueDate: string | null;
  onSelect: (dueDate: string | null) => void;
}

export function DueDateSheet({
  dueDate,
  onSelect,
  ...sheetProps
}: DueDateSheetProps): ReactElement {
  const today = DateTime.fromMillis(useTodayMs());
  const calendarHeight = Math.min(420, useWindowDimensions().height * 0.61);

  function selectDate(date: DateTime | null): void {
    sheetProps.onClose();
    onSelect(date && date.toISODate());
  }

  // The calendar holds a list of its own, so it stays outside the sheet's scroll view.
  const calendar = (
    <Panel style={{ height: calendarHeight }}>
      <Calendar
        locale="en"
        mode="single"
        startWeekOnMonday
        date={dueDate ? DateTime.fromISO(dueDate).toJSDate() : undefined}
        onChange={({ date }) => selectDate(date ? DateTime.fromJSDate(date) : null)}
      />
    </Panel>
  );

  return (
    <BottomSheet {...sheetProps} title="Due date" footer={calendar}>
      <View style={styles.shortcuts}>
        <Chip label="Today" onPress={() => selectDate(today)} />
        <Chip label="Tomorrow" onPress={() => selectDate(today.plus({ days: 1 }))} />
        <Chip label="No date" onPress={() => selectDate(null)} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  shortcuts: { columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap' },
});
