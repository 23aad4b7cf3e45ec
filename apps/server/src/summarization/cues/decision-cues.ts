import { defineLemmaPhrases, definePhrases } from '../text/phrases.js';

/** A sentence that opens with one of these states a decision beyond doubt. */
export const DECLARATIONS = definePhrases(`
  we decided, we have decided, we also decided, i have decided, we agreed, we have agreed,
  we also agreed, we are agreed, the decision is, our decision is, the final decision is,
  decision made, that is settled, it is settled, that is decided, it is decided, that is agreed,
  from now on, new rule, let us go with, we will go with, we are going with`);

/** Precede the decided action, which then reads as an imperative. */
export const DECISION_LEADS = definePhrases(`
  let us, we will, we are going to, we decided to, we have decided to, i have decided to,
  i decided to, we agreed to, we have agreed to, we agree to, the decision is to, the plan is to,
  decision is to, the call is to, we shall, we also agreed to, we also decided to, we decided,
  we have decided, we agreed`);

export const PROPOSAL_LEADS = definePhrases(`
  we should, we could, we can, should we, shall we, could we, can we, what if we, how about we,
  why do not we, why not, i suggest we, i propose we, i say we, i vote we, i recommend we,
  i would rather, i would like to, i want to, we need to, we have to, i could, i can, what if i,
  i do want to, my proposal is to, my suggestion is to, we want to, do we, do we want to`);

/** Precede the decided state of affairs. */
export const STATEMENT_LEADS = definePhrases(`
  what if, how about, what about, we decided that, we have decided that, we agreed that,
  we agree that, the decision is that, the decision is, i suggest, i propose, i vote for`);

/** Declare that a matter is closed. */
export const SETTLEMENTS = definePhrases(`
  that is settled, it is settled, that settles it, that is decided, it is decided, that is agreed,
  it is agreed, we are agreed, that is the decision, that is the plan, that is the policy,
  that is final, that is approved, final decision, decision made, final answer, decision, decided,
  agreed, settled, approved, new rule, we have a deal, it is a deal`);

export const CHOICES = definePhrases(`
  go with, going with, go for, going for, stick with, sticking with, stick to, settle on,
  go ahead, going ahead, from now on, going forward, instead, stays, stay, keep, keeping, drop,
  dropping, switch, switching, move, moving, moves, postpone, push, delay, cancel, waive, cut,
  freeze, no more, only, use, choose, pick, hire, offer, launch, ship, approve, put you forward,
  taking you forward, next round, final round, it is then, becomes, leave out, park, pause, skip,
  stop, goes ahead, move you forward, moving you, putting you through, start with, make it,
  default, rule, policy`);

export const INTENTIONS = definePhrases(`
  will, going to, should, must, need, needs, have to, has to, got to, want, wants, no, without`);

export const CONCLUSION_OPENERS = definePhrases(
  `then, so, okay, all right, right, fine, good, no, well, yes`
);

export const AGREEMENTS = definePhrases(`
  agreed, agree, deal, sold, works for me, works for us, that works, that would work, sounds good,
  sounds right, makes sense, fine by me, fine with me, fine with that, good idea, good call,
  happy with that, i am for it, i am in, let us do that, let us do it, go with that, do it,
  go for it, we will do that, i can live with that, no objection, no objections, fair enough,
  yes please, fine, perfect, done`);

export const ASSENT_SOUNDS = definePhrases(`mm-hmm, mm-hm, uh-huh`);

/** Steer the conversation and decide nothing: "let us move on". */
export const PROCEDURAL_ACTIONS = definePhrases(`
  move on, get started, get going, begin, start there, dive in, kick off, wrap up, see, hear,
  think, talk about, discuss, look at, have a look, go through, go over, go round, go around,
  come back, come to, take a break, keep it to, keep it short, keep it quick, keep it brief,
  skip ahead, recap, hope, imagine, assume, do updates, stop there, take an example, suppose, say,
  start with the minutes, get lunch`);

/** Open a comment on a proposal: "that is months of work". */
export const COMMENT_OPENERS = definePhrases(
  `that is, that was, that would, this is, it would, it is like, it is only, it is just`
);

export const OPINION_VERBS = defineLemmaPhrases(`like, love, hate, think, know, feel, seem, want`);

export const REJECTIONS = definePhrases(`
  no, nope, i disagree, i would rather not, i do not think so, not now, not yet, not today,
  bad idea, too risky, too expensive, we can not, absolutely not, i am against, i am not sure,
  i do not agree`);

/** Mark a decision as replacing an earlier one on the same subject. */
export const REVERSALS = definePhrases(`
  instead, after all, actually, rather than, scrap, scratch, forget, change of plan,
  changed my mind, on second thought, on second thoughts, overruling, reverse, no longer,
  in that case`);
