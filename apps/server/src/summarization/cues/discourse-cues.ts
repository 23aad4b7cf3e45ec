import { defineLemmaPhrases, definePhrases } from '../text/phrases.js';

/** Words that open a spoken sentence and add nothing to it. */
export const DISCOURSE_MARKERS = definePhrases(`
  so, and, but, or, well, okay, oh, ooh, yeah, yes, yep, yup, all right, now, then, also, anyway,
  anyways, actually, basically, honestly, frankly, obviously, hey, hi, hello, sorry, ha, huh, oof,
  wow, mm-hm, mm-hmm, uh-huh, i mean, you know, plus, besides, meanwhile, otherwise,
  alternatively, however, of course, by the way, in that case, in fairness, in fact, first of all,
  secondly, finally, lastly, personally, unfortunately, luckily, good morning, good afternoon, good evening, hiya, morning everyone,
  morning all, good morning everyone, hi everyone, hello everyone`);

/** Openers only when a comma follows: "Right, we ship" but not "Right hand side". */
export const INTERJECTIONS = definePhrases(`
  right, no, nope, good, great, fine, perfect, cool, nice, lovely, brilliant, excellent, sure,
  look, listen, like, see, me, me next, first, second, third, next, again, thanks, thank you,
  morning, agreed, exactly, absolutely, definitely, understood, fair, fair enough, true, wait,
  hang on, hold on, god, gosh, not really, not yet, sounds good, makes sense, deal, done, overall,
  for me, from me, as for me, on my side, on our side, from my side, first thing, second thing,
  third thing, last thing, one thing, one more thing, one other thing, quick one, quick update,
  note to self, good point, good idea, you are right, that is fair, no problem, got it, everyone,
  guys, team, folks, all`);

/** Clauses that introduce the statement that matters. */
export const PREAMBLES = definePhrases(`
  i think, i think that, i do think, i guess, i suppose, i reckon, i believe, i feel like,
  i would say, i have to say, i must say, i will be honest, i will be honest with you,
  i will admit, i will be straight with you, i will be frank, i have to admit, to be honest,
  to be fair, to be frank, to be clear, the thing is, the thing is that, my thing is,
  the point is, the big thing is, the main thing is, the other thing is, the other thing is that,
  the truth is, the other side is that, on the other hand, the good news is, the bad news is,
  the problem is that, it turns out, turns out, just that, just so you know, as i said,
  like i said, as you know, for what it is worth, i wanted to say, i want to say,
  i just want to say, i noticed, i have noticed, i noticed that, it seems like, it looks like,
  it sounds like, for example, for instance, because, which means, that means, thing is,
  only thing is, the only thing is, problem is, the problem is, trouble is, the trouble is,
  the issue is that, my view is, my own view is, in my opinion, it seems to me, it seems that,
  what i would say is, the one thing i would say is, i would say that, i can see that,
  what we are finding is, what we found is, what happened is, what happened was, if i am honest,
  turned out, it turned out, before i forget, i was thinking, the idea is that`);

/** Removed wherever they occur. */
export const FILLERS = definePhrases(`
  basically, actually, literally, honestly, obviously, frankly, pretty much, to be honest,
  to be frank, to be fair, or something, or something like that, or whatever, and stuff,
  and stuff like that, and things like that, and so on, and so forth, more or less, of course,
  at the end of the day, if that makes sense, by the way, mm-hm, mm-hmm, uh-huh, yeah, genuinely,
  oh my god, if i am honest, et cetera, blah`);

/** Removed unless a determiner or an auxiliary makes them literal: "what kind of", "do you know". */
export const AMBIGUOUS_FILLERS = definePhrases(
  `sort of, kind of, you know, i mean, i think, i guess, really, just`
);

/** Removed when set off by commas or by a comma and the end of the sentence. */
export const PARENTHETICALS = definePhrases(`
  like, well, so, right, okay, oh, yes, no, though, then, anyway, please, sorry, thanks,
  thank you, mind, say, i think, i guess, i suppose, i am afraid, i promise, promise,
  i will be honest, i do not know, i have to say, is not it, does not it, are not they, did not i,
  you see, no offence, unfortunately, sadly, apparently, agreed, done, finally, as well, too,
  no blockers, that is all`);

/** Removed at the end of a sentence, unless they complete its verb: "that is okay". */
export const TRAILING_FILLERS = definePhrases(`okay, all right, right, then, yes, though, anyway`);

/** After these, a trailing filler is literal: "on the right", "get it right". */
export const PREDICATE_CONTEXTS = defineLemmaPhrases(`
  be, look, seem, sound, feel, do, go, turn, not, the, it, that, this, by, until, till, since,
  before, say, quite, and, or, to, top, bottom, about, exactly`);

/** After these, an ambiguous filler is literal. */
export const LITERAL_CONTEXTS = definePhrases(`
  what, which, this, that, some, any, the, a, same, different, do, did, if, let, as, than, not`);

export const QUESTION_OPENERS = definePhrases(`
  can you, could you, would you, will you, do you, did you, have you, are you, were you, can we,
  could we, should we, shall we, do we, did we, are we, have we, can i, could i, should i,
  shall i, is it, is that, is there, are there, does it, does that, does anyone, would it,
  would that, what is, what are, what was, what do, what did, what does, what would, what about,
  what if, what have, what kind, what else, how is, how are, how do, how did, how does, how would,
  how about, how many, how much, how long, how was, how have, why do, why did, why is, why are,
  when can, when do, when is, when could, where do, where is, where are, who is, who can,
  who will, who wants, any blockers, anything else, any questions`);

/** Imperatives that work as questions. */
export const PROMPTS = definePhrases(`
  tell me, tell us, walk me through, walk us through, talk me through, talk us through, describe,
  give me an example, take me through`);

export const GREETINGS = definePhrases(`
  hi, hello, hey, morning, good morning, good afternoon, good evening, welcome, thanks, thank you`);

/** With one of these, a date is about the next conversation: "see you on Friday". */
export const FAREWELL_WORDS = definePhrases(`see, talk, speak, same`);

/** Before these, an interjection needs no comma: "right we ship". */
export const CLAUSE_OPENERS = definePhrases(`i, we, so, let`);
