import { defineLemmaPhrases, definePhrases } from '../text/phrases.js';

/** Precede the subject of the whole conversation. */
export const AGENDA_LEADS = definePhrases(`
  talk about, talking about, here to, here for, discuss, go over, go through, to review,
  to decide, to settle, to plan, this is the, this is our, welcome to, calling about, call about,
  is about, topic is, agenda, thoughts on, notes on, note about, memo about, idea for, ideas for,
  thing today is, item today is, lecture is on, talk is on`);

/** Nouns that name a kind of gathering. */
export const EVENT_NOUNS = defineLemmaPhrases(`
  meeting, review, planning, retro, retrospective, kickoff, kick-off, debrief, sync, standup,
  stand-up, huddle, scrum, check-in, catch-up, workshop, session, call, interview, one-on-one,
  one-to-one, memo, post-mortem, postmortem, committee, briefing, handover, lecture`);

/** Nouns that are specific enough for a sentence, but not for a title or tag by themselves. */
export const WEAK_TOPICS = defineLemmaPhrases(`
  team, work, job, role, company, business, number, list, note, update, email, item, step, plan,
  option, decision, agenda, feedback, room, office, coffee, tea, water, lunch, screen, name, word,
  line, change, help, use, start, detail, answer, conversation, experience, project, system,
  version, self, voice, link, round, home, level, type, area, group, head, hand, man, woman, mute,
  door, goal, amount, beginning, bottom, middle, back, front, daily, weekly, monthly`);

export const MEASUREMENT_UNITS = defineLemmaPhrases(`
  foot, feet, inch, metre, mile, kilometre, centimetre, kilo, gram, tonne, ton, litre,
  degree, cent, pence, quid, buck, millisecond, gigabyte, megabyte`);

export const WEAK_MODIFIERS = definePhrases(`
  new, old, good, great, bad, big, biggest, small, little, quick, short, long, real, proper, main,
  nice, different, actual, usual, current, right, wrong, best, better, hard, hardest, simple,
  easy, important, certain, particular, possible, extra, final, revised, updated, latest, entire,
  fine, second, third, tiny, silly, difficult, smallest, largest, spare, lovely, interesting,
  own, bigger, smaller, whole, special, boring, same, only`);

export const JOB_NOUNS = defineLemmaPhrases(
  `role, position, job, opening, vacancy, post, interview`
);
