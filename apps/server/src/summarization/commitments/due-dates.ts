import { casual as chrono } from 'chrono-node';
import { DateTime } from 'luxon';

import { DAY_WORDS, DURATION_UNITS, PERIOD_DEADLINES } from '../cues/date-cues.js';
import { MONTHS, WEEKDAYS } from '../cues/grammar-cues.js';
import type { SummaryInput } from '../summarization.types.js';
import { parseNumber } from '../text/lexicon.js';
import { hasPhrase, isListed } from '../text/phrases.js';
import { joinTokens, type Token } from '../text/tokens.js';
import { isOrdinal } from './deadlines.js';

export type CaptureTime = Pick<SummaryInput, 'startedAt' | 'timeZone'>;

type Period = keyof typeof PERIOD_DEADLINES;

const FRIDAY = 5;

const PERIOD_ENDS: [Period, (today: DateTime) => DateTime][] = [
  ['nextWeek', today => today.plus({ weeks: 1 }).set({ weekday: FRIDAY })],
  ['thisWeek', today => today.plus({ days: (FRIDAY - today.weekday + 7) % 7 })],
  ['nextMonth', today => today.plus({ months: 1 }).endOf('month')],
  ['thisMonth', today => today.endOf('month')],
  ['thisQuarter', today => today.endOf('quarter')],
  ['thisYear', today => today.endOf('year')],
  ['sameDay', today => today],
];

/** Resolves the tokens of a spoken deadline to an ISO date in the capture's time zone. */
export function resolveDueDate(
  deadline: Token[],
  { startedAt, timeZone }: CaptureTime
): string | null {
  const today = DateTime.fromJSDate(startedAt, { zone: timeZone });
  return resolveDay(deadline, today)?.toISODate() ?? null;
}

function resolveDay(deadline: Token[], today: DateTime): DateTime | null {
  if (hasPhrase(deadline, MONTHS)) return resolveMonthDate(deadline, today);
  const ordinal = deadline.find(
    (token, index) => isOrdinal(token) && deadline[index - 1]?.word === 'the'
  );
  if (ordinal) return findNextDayOfMonth(parseNumber(ordinal.word), today);
  if (hasPhrase(deadline, WEEKDAYS)) return resolveWeekday(deadline, today);
  if (hasPhrase(deadline, DAY_WORDS)) return parseDay(joinTokens(deadline), today);
  const period = PERIOD_ENDS.find(([name]) => hasPhrase(deadline, PERIOD_DEADLINES[name]));
  if (period) return period[1](today);
  if (hasPhrase(deadline, DURATION_UNITS)) return parseDay(joinTokens(deadline), today);
  const isHour = deadline.some(token => token.tag === 'NUM');
  return isHour ? today : null;
}

function resolveMonthDate(deadline: Token[], today: DateTime): DateTime | null {
  const day = parseDay(joinTokens(deadline.filter(({ word }) => word !== 'the')), today);
  const isMonthEnd = deadline.some(
    ({ word }, index) => word === 'end' && isListed(deadline[index + 2], MONTHS)
  );
  return isMonthEnd ? (day?.endOf('month') ?? null) : day;
}

/** "Friday" said on a Friday means the next one, or the speaker would have said "today". */
function resolveWeekday(deadline: Token[], today: DateTime): DateTime | null {
  const weekday = deadline.find(token => isListed(token, WEEKDAYS));
  const isNextWeek = deadline.some(({ word }) => word === 'next');
  const earliestDay = isNextWeek
    ? today.plus({ weeks: 1 }).startOf('week')
    : today.plus({ days: 1 });
  return parseDay(weekday?.lemma ?? '', earliestDay);
}

function findNextDayOfMonth(day: number | null, today: DateTime): DateTime | null {
  if (day === null) return null;
  const candidates = [0, 1, 2].map(months => today.plus({ months }).set({ day }));
  return candidates.find(date => date.day === day && date >= today) ?? null;
}

/** chrono-node computes in the process's zone, so it is given the capture's wall-clock time. */
function parseDay(text: string, reference: DateTime): DateTime | null {
  const wallClock = reference.setZone('system', { keepLocalTime: true }).toJSDate();
  const date = chrono.parseDate(text, wallClock, { forwardDate: true });
  return date && DateTime.fromJSDate(date, { zone: 'system' });
}
