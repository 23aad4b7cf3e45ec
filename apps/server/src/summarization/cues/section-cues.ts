import type { SummarySection } from '../conversation-types.js';
import { defineLemmaPhrases, definePhrases, type PhraseSet } from '../text/phrases.js';

export const STATUS_OPENERS = definePhrases(`
  yesterday i, yesterday we, today i, today we, today is, today it is, now i am, i am blocked,
  i am still blocked, we are blocked, i am stuck, i am waiting, i am still waiting, my blocker,
  my only blocker, i have a blocker, i have got a blocker, i have no blockers, no blockers`);

/** Phrases with which a speaker names the section themselves. */
export const EXPLICIT_SECTION_CUES: Partial<Record<SummarySection, PhraseSet>> = {
  yesterday: definePhrases(`yesterday i, yesterday we`),
  today: definePhrases(`today i, today we`),
  blockers: definePhrases(`
    blocked by, blocked on, stuck on, waiting on, still waiting, my blocker, only blocker,
    is stuck, is blocked, holding me up, holding us up, am waiting for`),
  needs: definePhrases(`we need, we also need, we really need, we are looking for, we require`),
  objections: definePhrases(`
    too expensive, too high, over our budget, my concern, our concern, i am worried,
    we are worried, also worried, i am concerned, also concerned, i am not convinced`),
  next_steps: definePhrases(`next step, next steps are`),
};

/** Openings that the section's heading already expresses. */
export const IMPLIED_OPENINGS: Partial<Record<SummarySection, PhraseSet>> = {
  yesterday: definePhrases(`yesterday, yesterday was, yesterday morning, yesterday afternoon`),
  today: definePhrases(`
    today, today is, today it is, today's, for today, plan for today is, this morning,
    this afternoon`),
  blockers: definePhrases(`
    my blocker is, my blocker is that, my only blocker is, my only blocker is that, one blocker,
    the blocker is, the only blocker is, blocker is, i have got a blocker, i have a blocker`),
  needs: definePhrases(`
    we need, we also need, we would need, we are looking for, what we need is, what we want is,
    i need, we want`),
  next_steps: definePhrases(`the next step is, the next step is to, as a next step`),
  objections: definePhrases(`
    my concern is, my concern is that, our concern is, our concern is that, my worry is,
    my worry is that, my main concern is, my main concern is that, my other worry is`),
};

export const REASSURANCES = definePhrases(`is fine, are fine, is not a problem, is not an issue`);

/** Word classes that let the sentence models generalize beyond their training vocabulary. */
export const SECTION_CUES = {
  past: definePhrases(`
    yesterday, last night, last week, on friday, over the weekend, overnight, since last,
    yesterday morning, yesterday afternoon, last shift`),
  completion: definePhrases(`
    finished, shipped, merged, fixed, completed, wrapped up, closed, deployed, released, landed,
    sent, wrote, built, ran, submitted, reviewed, spent, worked on, did, got, done, resolved`),
  present: definePhrases(`
    today, today's, this morning, this afternoon, tonight, next up, next is, now i am, for today`),
  ongoing: definePhrases(`
    working on, i am on, we are on, picking up, carrying on, continuing, continue, keep going,
    starting, start on, moving on to, focusing on, focus on, plan is, plan to, i am going to,
    i will, i am doing, finishing, work on`),
  blocker: defineLemmaPhrases(`
    blocked, blocker, blocking, stuck, wait on, wait for, waiting, hold up, held up, holding,
    can not, slow us, slow me, still need, still have not, still has not, expired, broken,
    be down, missing, no access, dead, fail, short, out of, until, till, depend on, will not,
    jammed, delayed`),
  allClear: definePhrases(`
    no blockers, no blocker, not blocked, nothing blocking, nothing is blocking, nothing holding,
    no issues, no problems, all good, all clear, any blockers, nothing from me, nothing in my way,
    no concerns, no complaints, nothing else, blockers none, none from me`),
  achievement: defineLemmaPhrases(`
    led, built, ran, managed, designed, launched, grew, cut, reduced, increased, improved, saved,
    won, delivered, migrated, mentored, trained, owned, introduced, created, rewrote, automated,
    set up, promoted, passed, qualified, certified, degree, licence, license, certificate, year,
    experience, responsible for, in charge of, percent, down to, down from, up from, doubled,
    halved, myself`),
  gap: definePhrases(`
    never, have not, not really, not much, not yet, no experience, only, limited, weak, weakness,
    weakest, struggle, struggled, not great, not good, not sure, do not know, rusty, hard,
    tend to, notice, can not, fell out, let go, fired, avoid, avoided, do not love, do not like,
    do not enjoy, above, ceiling, visa, gap, nervous, uncomfortable, mistake, worry, worries,
    concern`),
  need: defineLemmaPhrases(`
    need, want, look for, require, requirement, must, have to, has to, would like, would love,
    wish, goal, priority, insist, essential, important, problem, pain, struggle, spend, waste,
    lose, manual, manually, by hand, spreadsheet, hour, nobody, no way, can not, grow, open,
    at the moment, right now`),
  objection: defineLemmaPhrases(`
    too, expensive, pricey, steep, dearer, cheaper, budget, afford, cost, price, fee, more than,
    a lot, worry, worried, concern, concerned, nervous, risk, not sure, not convinced, sceptical,
    skeptical, competitor, quoted, last time, burned, lock in, locked, contract, what if,
    deal breaker, hesitant, sticking point, push back, will not, do not want, do not have,
    have not got, hard to, justify`),
  praise: defineLemmaPhrases(`
    great, excellent, superb, brilliant, fantastic, impressive, impressed, outstanding, well done,
    good job, nice work, good work, proud, appreciate, loved, praised, strong, clear, calm,
    spot on, exactly right, really good, really well, best, helpful, helped, noticed, handled,
    the way you`),
  criticism: definePhrases(`
    feedback, you need to, you could, you should, you tend to, you keep, you sometimes, when you,
    i would like you to, i need you to, i wish you, work on, improve, too, late, missed,
    differently, you do not, you did not, you are not, next time, it would help`),
  feeling: defineLemmaPhrases(`
    feel, stretched, tired, exhausted, stressed, overwhelmed, burn out, burnout, frustrated,
    bored, happy, enjoy, worried, anxious, lonely, workload, struggling, drained, swamped,
    draining`),
  aspiration: defineLemmaPhrases(`
    i would like, i would love, i want, promotion, promoted, career, grow, learn, lead, senior,
    raise, salary, holiday, vacation, time off, leave, course, conference, move into, long term,
    someday`),
  emphasis: definePhrases(`
    main, biggest, big, key, important, the point, the reason, because, means, caused, cause,
    result, overall, risk, first, second, third, rule, lesson, found, shows, up, down, behind,
    ahead, over`),
  pleasantry: definePhrases(`
    thanks, thank you, hello, hi, bye, goodbye, cheers, good morning, see you, nice to meet,
    good to see, how are you, hear me, on mute, my screen, coffee, tea, weather, have a seat,
    sorry, let us start, let us get started, that is all, that is it, anything else, talk soon,
    take care`),
  secondPerson: definePhrases(`you, your, yourself`),
  firstPerson: definePhrases(`i, my, me`),
  firstPersonPlural: definePhrases(`we, our, us`),
};
