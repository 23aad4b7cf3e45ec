import { DateTime } from 'luxon';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';

import { BottomSheet, InlineError, Panel, Spinner, useSubmission } from '../design';
import type { OverlayProps } from '../state/useOverlays';

registerTranslation('en', en);

/** Fits a month that spans six weeks. */
const CALENDAR_HEIGHT = 438;

interface CalendarSheetProps extends OverlayProps {
  isoDate: string | null;
  onSelect: (isoDate: string | null) => Promise<void>;
}

export function CalendarSheet({ isVisible, ...pickerProps }: CalendarSheetProps): ReactElement {
  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={pickerProps.onClose}
      title="Pick a date"
      // The calendar holds a list of its own, so it stays outside the sheet's scroll view.
      footer={<DatePicker {...pickerProps} />}
    />
  );
}

function DatePicker({
  isoDate,
  onSelect,
  onClose,
}: Omit<CalendarSheetProps, 'isVisible'>): ReactElement {
  const { isSubmitting, errorMessage, submit } = useSubmission();

  async function saveAndClose(date: Date): Promise<void> {
    await onSelect(DateTime.fromJSDate(date).toISODate());
    onClose();
  }

  return (
    <>
      <InlineError message={errorMessage} />
      <Panel hasDividers={false} style={{ height: CALENDAR_HEIGHT }}>
        <Calendar
          locale="en"
          mode="single"
          startWeekOnMonday
          date={isoDate ? DateTime.fromISO(isoDate).toJSDate() : undefined}
          onChange={({ date }) => date && submit(() => saveAndClose(date))}
        />
        {isSubmitting && <Spinner style={StyleSheet.absoluteFill} />}
      </Panel>
    </>
  );
}
