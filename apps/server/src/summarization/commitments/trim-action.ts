import { PRO_VERBS } from '../cues/commitment-cues.js';
import { findNounPhrases } from '../text/noun-phrases.js';
import {
  definePhrases,
  findPhrases,
  isListed,
  matchPhraseAt,
  removeSpans,
  startsWithPhrase,
} from '../text/phrases.js';
import { createToken, isNoun, type Token } from '../text/tokens.js';
import { isAnaphor } from '../wording/antecedents.js';
import { removeDanglingWords, removeFillers } from '../wording/clean-speech.js';
import { findDeadline } from './deadlines.js';

const TASK_FILLERS = definePhrases(`
  myself, yourself, as well, please, either way, in the meantime, for me, for us, right now,
  anyway`);
const FINAL_FILLERS = definePhrases(`too, then, now, though, later, first`);
const TASK_ENDINGS = definePhrases(`
  so, because, but, just in case, if you like, if you want, if that, will you, would you`);
const BOOKING_VERBS = definePhrases(`book, schedule, reschedule, arrange, reserve, set up, plan`);
const COMPLETION_WORDS = definePhrases(`done, ready, finished, sorted`);

/** Removes the purpose, fillers and deadline from a spoken action. */
export function trimAction(action: Token[]): Token[] {
  const ending = findPhrases(action, TASK_ENDINGS).find(({ start }) => start >= 2);
  const clause = removeDeadline(removeFillers(action.slice(0, ending?.start)));
  const tokens = removeDanglingWords(removeSpans(clause, findPhrases(clause, TASK_FILLERS)));
  return isListed(tokens.at(-1), FINAL_FILLERS) ? removeDanglingWords(tokens.slice(0, -1)) : tokens;
}

/** True for an action that names no task of its own: "do it", "take that one". */
export function isVague(action: Token[]): boolean {
  const verbLength = matchPhraseAt(action, 0, PRO_VERBS);
  const complement = action.slice(verbLength);
  const refersBack =
    complement.length === 0 || isAnaphor(complement, 0) || complement[1]?.word === 'one';
  return (
    verbLength > 0 &&
    refersBack &&
    complement.length <= 2 &&
    findNounPhrases(complement).length === 0
  );
}

/** Turns "have the cap built" into "build the cap", and "get it done" into "finish it". */
export function rewriteCausative(action: Token[]): Token[] {
  if (!['have', 'get'].includes(action[0]?.word ?? '')) return action;
  const participleIndex = action.findIndex(
    (token, index) =>
      index >= 2 &&
      isParticiple(token) &&
      !isNoun(action[index + 1]) &&
      action[index - 1]?.tag !== 'AUX'
  );
  const participle = action[participleIndex];
  const object = action.slice(1, participleIndex);
  if (
    !participle ||
    object.some(({ tag }, index) => tag === 'CCONJ' || (tag === 'PRON' && index > 0))
  )
    return action;
  const verb = isListed(participle, COMPLETION_WORDS) ? 'finish' : participle.lemma;
  return [createToken(verb, 'VERB'), ...object, ...action.slice(participleIndex + 1)];
}

function isParticiple(token: Token): boolean {
  const isInflected = token.tag === 'VERB' && token.word !== token.lemma;
  return isListed(token, COMPLETION_WORDS) || (isInflected && /(ed|t|n)$/.test(token.word));
}

/** The date stays where the task needs it: "cover Sunday", "book a table for Friday". */
function removeDeadline(clause: Token[]): Token[] {
  const deadline = findDeadline(clause);
  if (!deadline) return clause;
  const modifiesNoun = clause[deadline.end - 1]?.punctuation === '' && isNoun(clause[deadline.end]);
  const isObject = deadline.start === 1 && clause[1]?.tag === 'PROPN';
  const isBookedDate =
    clause[deadline.start]?.word === 'for' && startsWithPhrase(clause, BOOKING_VERBS);
  return modifiesNoun || isObject || isBookedDate ? clause : removeSpans(clause, [deadline]);
}
