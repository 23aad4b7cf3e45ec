import { definePhrases } from '../text/phrases.js';

/** Deadlines that chrono-node does not read, or reads as a point and not as the end of a period. */
export const PERIOD_DEADLINES = {
  sameDay: definePhrases(`
    today, tonight, this morning, this afternoon, this evening, end of day, end of the day, eod,
    end of play, close of play, close of business, end of shift, end of the shift, before lunch,
    after lunch, at lunch, by lunch, lunchtime, noon, midday, within the hour, in an hour,
    right away, straight away, right after this, straight after this, after this call,
    after the call, after this meeting, after the meeting, after standup, after the standup,
    before we open, before i leave, before you leave, before i go, before you go`),
  thisWeek: definePhrases(`this week, end of week, end of the week, end of this week`),
  nextWeek: definePhrases(`next week`),
  thisMonth: definePhrases(`this month, end of month, end of the month, month end`),
  nextMonth: definePhrases(`next month`),
  thisQuarter: definePhrases(`this quarter, end of quarter, end of the quarter`),
  thisYear: definePhrases(`end of the year, end of year`),
};

export const DAY_WORDS = definePhrases(`tomorrow, day after tomorrow, weekend`);

export const DAY_PARTS = definePhrases(`
  morning, afternoon, evening, night, lunchtime, at the latest, first thing, o'clock, am, pm`);

export const DURATION_UNITS = definePhrases(`
  minutes, hour, hours, day, days, week, weeks, month, months`);

/** Mark the date that follows as a deadline beyond doubt. */
export const DEADLINE_PREPOSITIONS = definePhrases(`by, before, no later than, within, due`);

/** Belong to the date that follows. */
export const DATE_PREFIXES = definePhrases(`
  by, before, no later than, due, on, at, for, the, this, next, coming, early, later, first thing,
  end of, start of, sometime, over the`);

/** After these, a date describes the subject of a task: "move the review to Thursday". */
export const NON_DEADLINE_PREFIXES = definePhrases(`
  to, from, since, about, last, every, of, until, till, a, our, your, my`);
