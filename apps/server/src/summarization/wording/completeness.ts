import {
  DANGLING_WORDS,
  QUESTION_WORDS,
  SUBORDINATORS,
  TRANSITIVE_WORDS,
} from '../cues/grammar-cues.js';
import { splitClauses } from '../text/clauses.js';
import { hasPhrase, isListed, startsWithPhrase } from '../text/phrases.js';
import { isNoun, isVerb, type Token } from '../text/tokens.js';

const RELATIVE_CLAUSE_TOKEN_COUNT = 5;

/** True for "the cost of the" and "the next step is", but not for "I know what the plan is". */
export function isTruncated(tokens: Token[]): boolean {
  const lastToken = tokens.at(-1);
  if (isListed(lastToken, DANGLING_WORDS)) return true;
  if (isListed(lastToken, QUESTION_WORDS)) return !isVerb(tokens.at(-2));
  if (!isListed(lastToken, TRANSITIVE_WORDS)) return false;
  const ending = tokens.slice(-RELATIVE_CLAUSE_TOKEN_COUNT);
  const hasFrontedObject =
    hasPhrase(ending, QUESTION_WORDS) ||
    ending.some((token, index) => isNoun(token) && ending[index + 1]?.tag === 'PRON');
  return !hasFrontedObject;
}

/** True for "if we reserve two rooms", which lacks its main clause. */
export function isDependentClause(tokens: Token[]): boolean {
  return (
    startsWithPhrase(tokens, SUBORDINATORS) &&
    splitClauses(tokens).length === 1 &&
    tokens.filter((_token, index) => isFiniteVerb(tokens, index)).length < 2
  );
}

/** False for a bare phrase: "by using the old design", "determining the price". */
export function hasSubjectAndVerb(tokens: Token[]): boolean {
  const opensMidSentence = ['AUX', 'PART'].includes(tokens[0]?.tag ?? '');
  return !opensMidSentence && tokens.some((_token, index) => isFiniteVerb(tokens, index));
}

function isFiniteVerb(tokens: Token[], index: number): boolean {
  const verb = tokens[index];
  const subject = tokens.slice(0, index).findLast(({ tag }) => tag !== 'ADV');
  return (
    isVerb(verb) &&
    !verb?.word.endsWith('ing') &&
    (isNoun(subject) || ['PRON', 'NUM', 'DET', 'ADJ'].includes(subject?.tag ?? ''))
  );
}
