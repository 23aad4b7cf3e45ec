import { definePhrases } from '../text/phrases.js';

/** Precede the decided action, which then reads as an imperative. */
export const DECISION_LEADS = definePhrases(`
  let us, we will, we are going to, we decided to, we have decided to, i have decided to,
  i decided to, we agreed to, we have agreed to, we agree to, the decision is to, the plan is to,
  decision is to, the call is to, we shall`);

export const PROPOSAL_LEADS = definePhrases(`
  we should, we could, we can, should we, shall we, could we, can we, what if we, how about we,
  why do not we, why not, i suggest we, i propose we, i say we, i vote we, i recommend we,
  i would rather, i would like to, i want to, we need to, we have to, i could, i can, what if i,
  i would, my proposal is to, my suggestion is to, we want to`);

/** Precede the decided state of affairs. */
export const STATEMENT_LEADS = definePhrases(`
  what if, how about, what about, we decided that, we have decided that, we agreed that, we agree that,
  the decision is that, the decision is, i suggest, i propose, i vote for`);

/** Declare that a matter is closed. */
export const SETTLEMENTS = definePhrases(`
  that is settled, it is settled, that settles it, that is decided, it is decided, that is agreed,
  it is agreed, we are agreed, that is the decision, that is the plan, that is the policy,
  that is final, that is approved, final decision, decision made, final answer, decision, decided,
  agreed, settled, approved, new rule, we have a deal, it is a deal`);

export const CHOICES = definePhrases(`
  go with, going with, go for, going for, stick with, sticking with, stick to, settle on, go ahead,
  going ahead, from now on, going forward, instead, stays, stay, keep, keeping, drop, dropping, switch,
  switching, move, moving, moves, postpone, push, delay, cancel, waive, cut, freeze, no more, only,
  use, choose, pick, hire, offer, launch, ship, approve, put you forward, taking you forward,
  next round, final round, it is then, becomes, leave out, park, pause`);

export const AGREEMENTS = definePhrases(`
  agreed, agree, deal, sold, works for me, works for us, that works, that would work, sounds good,
  sounds right, makes sense, fine by me, fine with me, fine with that, good idea, good call,
  happy with that, i am for it, i am in, let us do that, let us do it, go with that, do it, go for it,
  we will do that, i can live with that, no objection, no objections, fair enough, yes please, fine,
  perfect, done`);

export const REJECTIONS = definePhrases(`
  no, nope, i disagree, i would rather not, i do not think so, not now, not yet, not today, bad idea,
  too risky, too expensive, we can not, absolutely not, i am against, i am not sure, i do not agree`);

/** Mark a decision as replacing an earlier one on the same subject. */
export const REVERSALS = definePhrases(`
  instead, after all, actually, rather than, scrap, scratch, forget, change of plan, changed my mind,
  on second thought, on second thoughts, overruling, reverse, no longer, not, in that case, then`);
