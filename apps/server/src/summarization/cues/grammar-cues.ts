import { defineLemmaPhrases, definePhrases } from '../text/phrases.js';

export const SUBJECT_PRONOUNS = definePhrases(`i, we, you, he, she, they, it, that, there`);

/** Pronouns whose referent lies outside the sentence. */
export const ANAPHORS = definePhrases(`it, that, this, they, them, those, these, he, she, him`);

export const COORDINATORS = definePhrases(`and, but, so, or, then`);

export const SUBORDINATORS = definePhrases(`
  because, since, so that, which, although, though, unless, if, when, once, while, whereas, until,
  as soon as, as long as, in case, whether, where, otherwise`);

export const NEGATIONS = definePhrases(`not, never, no, nobody, nothing, none, neither, hardly`);

export const MODALS = definePhrases(`will, would, can, could, shall, should, may, might, must`);

/** A sentence that ends with one of these was cut off. */
export const DANGLING_WORDS = definePhrases(`
  the, a, an, and, or, but, so, because, if, of, to, my, our, your, their, i, we, they, which,
  than, very, whether`);

/** A sentence that ends with one of these lacks its complement, unless that came earlier. */
export const TRANSITIVE_WORDS = definePhrases(`
  is, are, was, were, be, need, needs, want, wants, make, put, give, get, got, with, for, from,
  into, at, as, like, some, any, quite, really, just, also`);

export const QUESTION_WORDS = definePhrases(`what, how, whether, why, where, which, who`);

/** The past tense of these equals the base form, and is the likelier reading in a report. */
export const INVARIANT_VERBS = definePhrases(`
  put, cut, set, let, hit, read, split, shut, quit, reset`);

export const WEEKDAYS = defineLemmaPhrases(`
  monday, tuesday, wednesday, thursday, friday, saturday, sunday, mondays, tuesdays, wednesdays,
  thursdays, fridays, saturdays, sundays`);

export const MONTHS = defineLemmaPhrases(`
  january, february, march, april, may, june, july, august, september, october, november,
  december`);

export const TIME_NOUNS = defineLemmaPhrases(`
  today, tomorrow, yesterday, tonight, morning, afternoon, evening, night, noon, day, week,
  weekend, fortnight, month, quarter, year, hour, minute, second, sec, moment, time, o'clock,
  while, ages`);

/** Nouns too general to be a topic or the referent of a pronoun. */
export const GENERIC_NOUNS = defineLemmaPhrases(`
  thing, stuff, something, anything, nothing, everything, someone, somebody, anyone, anybody,
  nobody, everyone, everybody, one, ones, bit, lot, lots, kind, sort, way, people, person, guy,
  folk, idea, point, question, problem, issue, part, side, end, rest, couple, half, percent, fact,
  case, example, reason, sense, thanks, thank, sorry, hello, hi, bye, yeah, yep, nope, okay,
  mm-hm, mm-hmm, uh-huh, god, cheers, blocker, worry, concern, chance, mind, top, other, dollar,
  pound, euro, news, look, promise, mine, yours, third, first, matter, course, luck, place, deal,
  go, ha, oh, huh, hey, no, yes, bunch, row, sir`);
