import { formatDay, formatDuration, formatTime, formatTimer } from '../../src/design/formatting';
import { NOW } from '../support/fixtures';

it.each([
  [0, '0:00'],
  [21_999, '0:21'],
  [768_000, '12:48'],
  [14_400_000, '4:00:00'],
])('formats a timer at %d ms as %s', (elapsedMs, expected) => {
  expect(formatTimer(elapsedMs)).toBe(expected);
});

it.each([
  [45, '45 s'],
  [2520, '42 min'],
  [3590, '1 h'],
  [3840, '1 h 4 min'],
])('formats a duration of %d s as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

it.each([
  ['2027-01-13', 'Today'],
  ['2027-01-12T23:59:00Z', 'Yesterday'],
  ['2027-01-14', 'Tomorrow'],
  ['2027-01-15', 'Friday'],
  ['2027-01-06', '6 Jan'],
  ['2026-12-12', '12 Dec 2026'],
])('formats the day of %s as %s', (isoValue, expected) => {
  expect(formatDay(isoValue, Date.parse(NOW))).toBe(expected);
});

it('formats a time in the given time zone', () => {
  expect(formatTime('2027-01-13T07:30:00Z', 'America/Los_Angeles')).toBe('23:30');
});
