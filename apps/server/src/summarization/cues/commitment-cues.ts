import { defineLemmaPhrases, definePhrases } from '../text/phrases.js';

/** The words that precede an action, by the speech act that they perform. */
export const CUES_BY_FRAME = {
  pledge: definePhrases(`
    i will, i shall, i am going to, i am about to, i promise to,
    i promised to, i commit to, i plan to, i intend to, i agreed to, i said i would, remind me to,
    i am planning to, my action is to, my action item is to, action item for me is to,
    my plan is to, my intention is to, my next step is to`),
  offer: definePhrases(`
    let me, i can, i could, i am happy to, i would be happy to, why do not i, shall i, should i,
    want me to, like me to`),
  obligation: definePhrases(`
    i need to, i have to, i have got to, i got to, i must, i should, i ought to, note to self,
    i had better`),
  request: definePhrases(`
    can you, could you, would you, will you, please, i need you to, i want you to, you will,
    i would like you to, if you could, would you be able to, are you able to, you need to,
    any chance you could, do you want to, why do not you, make sure you, you should, you have to,
    can someone, can somebody, could someone, could somebody, can anyone, who can, who will,
    who wants to, who is going to, someone needs to, somebody needs to, someone has to,
    we need someone to, do not forget to, remember to, you are going to, would you mind, you can,
  someone should, somebody should, somebody has to, you ought to, you had better`),
  group: definePhrases(`
    we will, we are going to, we need to, we have to, we should, we have got to, we can, let us,
    we ought to, we must, the next step is to, we had better, we better, we got to, we want to,
    the plan is to, the next thing is to`),
};

/** Cues without a verb of their own, with the verb phrase that each stands for. */
export const IDIOMS = [
  {
    frame: 'takeover',
    impliedAction: 'handle it',
    phrases: definePhrases(`
      leave it with me, leave that with me, leave it to me, leave that to me, consider it done,
      i am on it, will do, that one is mine, put me down for that`),
  },
  {
    frame: 'notice',
    impliedAction: 'send',
    phrases: definePhrases(`you will have, you will get, you will receive, i owe you`),
  },
  {
    frame: 'pledge',
    impliedAction: 'get back to you',
    phrases: definePhrases(`
      you will hear from me, you will hear from us, i will be in touch, we will be in touch`),
  },
  {
    frame: 'demand',
    impliedAction: 'send',
    phrases: definePhrases(`
      what i need from you is, can i get, could i get, can you let me have, could you let me have,
      any chance of`),
  },
  { frame: 'demand', impliedAction: 'send your', phrases: definePhrases(`i need your`) },
] as const;

export const ACCEPTANCES = definePhrases(`
  sure, yes, yeah, yep, yup, aye, okay, all right, absolutely, of course, course, certainly,
  definitely, no problem, not a problem, no worries, no bother, will do, can do, on it,
  i am on it, happy to, glad to, i will, i can, fine, got it, done, deal, you got it, sounds good,
  that works, consider it done, leave it with me, easy, understood, noted, right, agreed, let me,
  by, for sure`);

export const REFUSALS = definePhrases(`
  i can not, i will not, i would rather not, i do not think, not this week, not today, not really,
  afraid not, no way, no chance, not me, i do not have time, no promises, i might, maybe, perhaps,
  i doubt, not sure, i already, already did, already sent, already done, i am not going to`);

/** Words between a cue and its verb. */
export const ACTION_PREFIXES = definePhrases(`
  just, also, then, definitely, certainly, quickly, please, actually, personally, happily, still,
  really, now, first, kindly, absolutely, obviously, all, both, go ahead and, go and, come and,
  make sure to, make sure i, be sure to, be able to, have to, need to, remember to, try to,
  try and, sort of, kind of, you know, basically, at least, do is, do is to, do then is,
  do now is`);

const DOUBT_LIST = `
  maybe, perhaps, possibly, probably, might, hopefully, someday, some day, one day, at some point,
  eventually, no promises, not sure, i doubt, i do not think, i do not know, if i have time,
  if i get time, if there is time, if i get a chance, in theory, one of these days, i wish,
  usually, sometimes, normally, typically, often, can not promise, not going to promise`;

export const DOUBTS = definePhrases(DOUBT_LIST);

/** "Always" describes a habit, which is no commitment, but it can state a decided rule. */
export const HEDGES = definePhrases(`${DOUBT_LIST}, always`);

export const CONDITIONS = definePhrases(`if, unless, suppose, imagine, whenever`);

/** After these, "I can" states an ability and offers nothing: "before I can finish". */
export const ABILITY_CONTEXTS = definePhrases(`
  before, until, so, that, what, how, where, whether, when, something, anything, all, never, as`);

/** These look like conditions or reported speech, but do not weaken a commitment. */
export const COURTESIES = definePhrases(`
  if you like, if you want, if that helps, if it helps, if that is okay, if that works, as i said,
  like i said, if you send, if you can send, if you email, if you share, if you give me`);

export const REPORTING_VERBS = definePhrases(`
  said, says, saying, told me, told us, tell me, tells me, thinking, thinks, thought, promised me,
  wrote, was like, tell myself, told myself`);

/** Actions that manage the conversation itself, or are figures of speech. */
export const NON_TASKS = definePhrases(`
  be, admit, bet, tell you what, tell you why, see, think, guess, imagine,
  hear, understand, believe, know, mean, like, love, hope, live with, wait, stop, stop you,
  start with, start by, start off, begin, kick off, kick us off, go first, go next, go last,
  go on, jump in, keep it, keep this, keep that, keep going, keep working, keep digging, carry on,
  continue, stay, leave it, leave you, leave that, let you go, let you get, hand over to,
  hand it over, pass it over, move on, skip, share my screen, share your screen, show you,
  pull up, explain, repeat, rephrase, recap, summarize, summarise, clarify, finish with, wrap up,
  ask you, tell me, tell us, describe, walk me, walk us, talk me, talk us, take me through,
  give me an example, give you an example, give me a sense, give me a second, give me a minute,
  give you a minute, speak up, come back to, get to that, get started, take a second, take a seat,
  take a break, take a moment, take that as, take your word, put it this way, walk you out, mute,
  introduce myself, introduce yourself, grab some water, grab a water, grab a coffee, grab coffee,
  grab some coffee, grab a drink, grab lunch, grab some lunch, grab a seat, grab a chair,
  grab a pen, get some water, get a coffee, get some coffee, get a drink, make some tea,
  make a coffee, put the kettle on, close the door, shut the door, open the window, step outside,
  eat my hat, miss, die, survive, manage, do my best, talk to you, talk about, catch you, need,
  want, feel, lose, look forward, have a seat,
  have a coffee, have a drink, have lunch, eat, drink, sleep, get back to work, call it a day,
  cross that bridge, give you that, tell you a, hold you to, bear that in mind, take a guess,
  use the bathroom, sit down, dive in, go with, go for, go ahead, stick with, stick to, make it,
  restate, put you on hold, put you through, pull that up, load up, get this right, get this straight,
  take questions, take an example, run through, say, suppose, assume, help you with, bear with,
  apologize, apologise, thank you, hold on, hang on, end up, notice, find that, wonder`);

/** An action with one of these is done during the conversation. */
export const IMMEDIATE_CONTEXTS = definePhrases(`
  on the board, on the whiteboard, on the screen, next slide, previous slide, here`);

/** Proposed to the group without a date, these open the next agenda item. */
export const AGENDA_ACTIONS = definePhrases(
  `go over, go through, go round, go around, discuss, start, have a look`
);

/** As a plan for today, these continue one's own work and promise nothing to others. */
export const ONGOING_ACTIONS = definePhrases(
  `work on, work through, focus on, start on, look at, spend`
);

export const RETRACTIONS = definePhrases(`
  scrap that, scratch that, strike that, forget that, forget it, forget the, never mind,
  cancel that, i take that back, take that back, withdrawn, on second thought, on second thoughts,
  actually no, wait no, no wait, no hang on, no hold on, better not, please do not, no need,
  do not bother, no do not, actually do not, changed my mind, change of plan, ignore that,
  let us not, hold off, that will not work, that does not work, we can not do that`);

/** Verbs that stand for an action named earlier. */
export const PRO_VERBS = definePhrases(`
  do, take, handle, own, sort, cover, take care of, deal with, take on, get, have, pick, get on`);

/** Transitive verbs whose object is often left unspoken. */
export const ELLIPTICAL_VERBS = definePhrases(
  `try, check, double-check, confirm, verify, test, send`
);

const HANDOVER_VERB_LIST = `
  send, email, mail, message, text, ping, forward, share, circulate, post, publish, upload,
  submit, resubmit, resend, call, ring, phone, contact, tell, notify, ask, chase, follow up,
  reach out, remind, get back, speak to, talk to, invite, introduce, connect, book, schedule,
  deliver, let`;

/** Verbs whose result reaches another person. */
export const HANDOVER_VERBS = definePhrases(HANDOVER_VERB_LIST);

export const TASK_VERBS = definePhrases(`${HANDOVER_VERB_LIST},
  reschedule, arrange, organize, organise, set up, reserve, order, buy, pay, refund, renew,
  cancel, sign, approve, file, write, draft, prepare, put together, create, build, add, update,
  revise, change, fix, patch, review, check, double-check, confirm, verify, test, look into,
  find out, investigate, finish, finalize, complete, ship, deploy, merge, export, print, scan,
  bring, fetch, collect, pick up, drop off, raise, log, back up, document, escalate, invoice,
  install, return`);

export const DELIVERABLES = defineLemmaPhrases(`
  report, deck, slide, contract, quote, proposal, invoice, email, draft, document, doc, spec,
  plan, list, checklist, summary, note, agenda, invite, link, form, fix, patch, ticket, request,
  review, bug, estimate, budget, forecast, figure, numbers, spreadsheet, file, photo, receipt,
  statement, letter, brief, schedule, rota, design, mockup, copy, agreement, certificate, cv,
  resume, reference, sample, result, order, application, key, access, drawing, questionnaire,
  guide, runbook, paperwork`);

export const NEGATIVE_REPLIES = definePhrases(`no, nope, sorry`);
