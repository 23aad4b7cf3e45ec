import { casual as chrono } from 'chrono-node';
import type { DateTime } from 'luxon';

import type { DateRange } from './query.types.js';

type Direction = 'past' | 'future';

const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
const PERIOD_UNITS = ['week', 'month', 'quarter', 'year'] as const;

export const WEEKDAY = `(?:${WEEKDAYS.join('|')})`;
export const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
const DAY_NUMBER = String.raw`\d{1,2}(?:st|nd|rd|th)?`;
const DATE_FORMS = [
  '(?:the day before )?yesterday|today|tomorrow|tonight|last night|this (?:morning|afternoon|evening)',
  `(?:(?:last|this|next) )?${WEEKDAY}`,
  '(?:last|this|next) (?:week|month|quarter|year)',
  String.raw`(?:last|past) \w+ (?:days|weeks|months)|past (?:week|month)`,
  String.raw`\w+ (?:day|week|month)s? ago`,
  String.raw`(?:${DAY_NUMBER} (?:of )?${MONTH}|${MONTH} ${DAY_NUMBER}|in ${MONTH})(?:,? \d{4})?`,
  String.raw`2\d{3}-\d{2}-\d{2}`,
].join('|');

export const DATE_PHRASE = new RegExp(String.raw`\b(?:${DATE_FORMS})(?:'s)?\b`, 'i');

/** Resolves a match of `DATE_PHRASE` in the time zone of `now`. */
export function resolveDatePhrase(
  text: string,
  now: DateTime,
  direction: Direction
): DateRange | null {
  const phrase = text.toLowerCase().replace(/'s$/, '');
  const weekday = WEEKDAYS.findIndex(name => phrase.endsWith(name)) + 1;
  if (weekday > 0) {
    return toRange(resolveWeekday(phrase, weekday, now, direction), 'day');
  }
  const unit = PERIOD_UNITS.find(name => phrase.includes(name));
  const periodOffset = ['last', 'this', 'next'].findIndex(word => phrase === `${word} ${unit}`);
  if (unit && periodOffset >= 0) {
    return toRange(now.plus({ [unit]: periodOffset - 1 }), unit);
  }
  const day = phrase === 'last night' ? now.minus({ days: 1 }) : parseDay(phrase, now, direction);
  if (!day) {
    return null;
  }
  if (/^past |^last \w+ /.test(phrase)) {
    return toRange(day, 'day', now);
  }
  return toRange(day, phrase.startsWith('in ') ? 'month' : (unit ?? 'day'));
}

function resolveWeekday(
  phrase: string,
  weekday: number,
  now: DateTime,
  direction: Direction
): DateTime {
  const daysBack = (now.weekday - weekday + 7) % 7;
  if (phrase.startsWith('last')) return now.minus({ days: daysBack || 7 });
  if (phrase.startsWith('next')) return now.plus({ days: 7 - daysBack });
  return now.plus({ days: direction === 'past' ? -daysBack : (7 - daysBack) % 7 });
}

function parseDay(phrase: string, now: DateTime, direction: Direction): DateTime | null {
  const [result] = chrono.parse(
    phrase,
    { instant: now.toJSDate(), timezone: now.offset },
    { forwardDate: direction === 'future' }
  );
  if (!result) {
    return null;
  }
  const [year, month, day] = (['year', 'month', 'day'] as const).map(
    field => result.start.get(field) ?? undefined
  );
  const date = now.set({ year, month, day });
  const isNextYear = direction === 'past' && date > now && !result.start.isCertain('year');
  return isNextYear ? date.minus({ years: 1 }) : date;
}

function toRange(
  first: DateTime,
  unit: 'day' | (typeof PERIOD_UNITS)[number],
  last = first
): DateRange | null {
  const start = first.startOf(unit).toISO();
  const end = last.endOf(unit).toISO();
  return start && end && first.year >= 1970 ? { start, end } : null;
}
