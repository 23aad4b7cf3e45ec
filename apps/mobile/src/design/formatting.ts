import { DateTime, Duration } from 'luxon';

/** A timer or a transcript position: "0:21", "12:48", "1:04:09". */
export function formatTimer(elapsedMs: number): string {
  const duration = Duration.fromMillis(elapsedMs);
  return duration.toFormat(duration.as('hours') >= 1 ? 'h:mm:ss' : 'm:ss');
}

/** "45 s", "42 min", "1 h 4 min". */
export function formatDuration(durationSec: number): string {
  if (durationSec < 60) return `${Math.floor(durationSec)} s`;
  const { hours, minutes } = Duration.fromObject({ minutes: Math.round(durationSec / 60) }).shiftTo(
    'hours',
    'minutes'
  );
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** The time of day in `timeZone`, by default the device's, in the device's 12 or 24 hour format. */
export function formatTime(isoTimestamp: string, timeZone?: string): string {
  return DateTime.fromISO(isoTimestamp, { zone: timeZone }).toLocaleString(DateTime.TIME_SIMPLE);
}

/** The calendar date, as "2027-01-09", in `timeZone`, by default the device's. */
export function getLocalDate(isoTimestamp: string, timeZone?: string): string {
  const isoDate = DateTime.fromISO(isoTimestamp, { zone: timeZone }).toISODate();
  if (isoDate === null) {
    throw new Error(`Invalid isoTimestamp ${isoTimestamp} or timeZone ${timeZone}`);
  }
  return isoDate;
}

/** Calendar days from the device's today to `isoDate`: -1 for yesterday, 1 for tomorrow. */
export function getDayOffset(isoDate: string, nowMs: number): number {
  const today = DateTime.fromMillis(nowMs).startOf('day');
  return Math.round(DateTime.fromISO(isoDate).startOf('day').diff(today, 'days').days);
}

/** An ISO date or timestamp as "Today", "Yesterday", "Tomorrow", "Friday" or "12 Dec". */
export function formatDay(isoValue: string, nowMs: number, timeZone?: string): string {
  const isoDate = getLocalDate(isoValue, timeZone);
  const dayOffset = getDayOffset(isoDate, nowMs);
  if (dayOffset === 0) return 'Today';
  if (dayOffset === -1) return 'Yesterday';
  if (dayOffset === 1) return 'Tomorrow';

  const date = DateTime.fromISO(isoDate);
  if (Math.abs(dayOffset) < 7) return date.toLocaleString({ weekday: 'long' });
  const year = date.year === DateTime.fromMillis(nowMs).year ? undefined : 'numeric';
  return date.toLocaleString({ day: 'numeric', month: 'short', year });
}

/** "1 context", "12 contexts". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
