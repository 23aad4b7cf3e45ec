import { defineLemmaPhrases, definePhrases } from '../text/phrases.js';

/** Word classes that let the type classifier generalize beyond its training vocabulary. */
export const TYPE_CUES = {
  standupName: definePhrases(`
    standup, stand-up, stand up, huddle, daily, scrum, morning sync, round the room, go around,
    go round, who is next, you go first, my update, quick update, quick round, you are next`),
  standupPast: definePhrases(`yesterday, last night, overnight, on friday i`),
  standupPresent: definePhrases(`
    today i, today we, today's, today is, today it is, i am on, working on, picking up,
    carrying on`),
  standupBlocker: defineLemmaPhrases(`
    blocker, blocked, blocking, stuck, waiting on, waiting for, holding us up, holding me up,
    in my way, in your way, slowing`),
  interviewName: defineLemmaPhrases(`
    interview, phone screen, your cv, your resume, your application, your portfolio, the role,
    this role, the position, this position, this job, the job, for applying, you applied,
    next round, final round, second round, next stage, hiring manager, take-home, put you forward`),
  interviewQuestion: definePhrases(`
    tell me about a, about yourself, a time you, a time when, give me an example, walk me through,
    talk me through, your background, your experience, have you ever, have you worked,
    have you used, have you managed, have you done, how would you, how do you handle,
    what would you do, why leave, why do you want, why are you, what drew you, proudest, proud of,
    weakness, strengths, hardest, questions for me, questions for us, anything for me,
    could you start, can you start, current role`),
  interviewTerms: defineLemmaPhrases(`
    notice, salary, expectation, referee, reference, employer, my last, my current, my previous,
    years at, years in, years as, i led, i built, i managed, i ran, i worked, i studied, degree`),
  oneOnOneName: definePhrases(`
    one-on-one, one on one, one-to-one, one to one, 1:1, 1-on-1, check-in, catch-up, our monthly,
    our weekly, our usual, your review, your list, your agenda, same time, probation, between us`),
  oneOnOneQuestion: definePhrases(`
    how are you doing, how are you feeling, how are things, how have you been, how is it going,
    how are you finding, on your mind, from me, for me, i should be doing, i could do, i can do,
    differently, support you, see yourself, are you all right, are you okay, how is your, how has`),
  oneOnOneTerms: defineLemmaPhrases(`
    feedback, career, promotion, growth, workload, stretched, burnout, burn out, overwhelmed,
    tired, exhausted, stressed, frustrated, time off, holiday, vacation, pay rise, a raise,
    your salary, your goal, your work, mentor, the way you, you handled, well done, that is fair,
    i feel, i felt, i noticed, performance, senior, confidence, i would like to, you did,
    you tend`),
  salesPrice: defineLemmaPhrases(`
    price, pricing, quote, discount, per seat, a seat, seats, per user, per month, a month, fee,
    tier, licence, license, subscription, expensive, cheaper, how much, our budget, cost`),
  salesProcess: defineLemmaPhrases(`
    demo, trial, pilot, proposal, renewal, renew, contract, order form, procurement, purchasing,
    sales call, who sign, competitor, vendor, supplier, provider, onboarding, case study,
    our product, our platform, our customer, our client, we offer, with us, switch`),
  salesDiscovery: definePhrases(`
    your team, your company, your business, your staff, your end, your side, you using, you use,
    looking for, we need, we want, does it, can it, your current, your system, your product,
    do you do, do you offer, do you charge, taking the call, taking my call, for having me,
    how many`),
  meetingName: defineLemmaPhrases(`
    meeting, agenda, minutes, next item, first item, action item, review, retro, retrospective,
    planning, kickoff, debrief, committee, board, roadmap, everyone, everybody, thanks all`),
  meetingDebate: definePhrases(`
    we should, we could, should we, shall we, do we, what if we, let us, agreed, decide, decision,
    option, options, vote, objections, against, propose, we will, are we`),
  serviceCall: definePhrases(`
    how can i help, how may i help, thank you for calling, thanks for calling, thanks for your call,
    anything else i can, customer service, customer support, helpdesk, help desk, your account,
    my account, account number, order number, policy number, reference number, booking reference,
    your phone number, your address, your postcode, zip code, date of birth, you on hold,
    you are through to, your appointment, your booking, your order, my order`),
  memo: definePhrases(`
    voice memo, memo, note to self, notes to self, voice note, remind me, reminder,
    before i forget, thinking out loud, journal, diary, i need to, i must, idea`),
  lecture: defineLemmaPhrases(`
    lecture, class, exam, homework, chapter, lesson, student, at the back, this talk, podcast,
    episode, listener, welcome to, welcome back, is called, for example, tour, audience`),
  personal: defineLemmaPhrases(`
    mum, mom, dad, grandma, sister, brother, kid, love you, darling, birthday, wedding, dinner,
    dog, garden, doctor, symptom, pain, tablet, medication, prescription, blood, mortgage, rent,
    school`),
};
