import { COORDINATORS, SUBORDINATORS } from '../cues/grammar-cues.js';
import { splitClauses } from '../text/clauses.js';
import type { Conversation, Sentence } from '../text/conversation.js';
import { isFormality } from '../text/formalities.js';
import { findNounPhrases, isTimeWord } from '../text/noun-phrases.js';
import { definePhrases, isListed, matchPhraseAt, skipPhrases } from '../text/phrases.js';
import { getContentLemmas, type Token } from '../text/tokens.js';
import { resolvePronoun } from './antecedents.js';
import { cleanSpeech, removeOpeners } from './clean-speech.js';

const TARGET_TOKEN_COUNT = 24;
const MIN_CLAUSE_CONTENT_COUNT = 3;
const REFERRING_SUBJECTS = definePhrases(`he, she, they`);

/** Reduces spoken `tokens` to the whole clauses that carry information, near the target length. */
export function condenseStatement(conversation: Conversation, tokens: Token[]): Token[] {
  const clauses = splitClauses(cleanSpeech(conversation, tokens)).filter(
    clause => !isFormality(removeOpeners(clause), tokens)
  );
  const firstIndex = clauses.findIndex(isInformative);
  if (firstIndex === -1) return clauses.flat();
  const dependsOnPrevious = clauses[firstIndex]?.[0]?.tag === 'SCONJ';
  const start = dependsOnPrevious ? Math.max(0, firstIndex - 1) : firstIndex;
  let end = clauses.findLastIndex(isInformative) + 1;
  while (canDropLastClause(clauses.slice(start, end))) end--;
  if (needsMainClause(clauses[end - 1] ?? [], end - 1 === start)) end++;
  return removeOpeners(clauses.slice(start, end).flat());
}

/**
 * Replaces an opening pronoun with its referent, so that the statement stands alone. Before
 * an auxiliary, "it" often refers to nothing ("it is alternate weekends"), and stays.
 */
export function resolveSubject(
  conversation: Conversation,
  sentence: Sentence,
  statement: Token[]
): Token[] {
  const [subject, verb] = statement;
  const isReferring =
    isListed(subject, REFERRING_SUBJECTS) || (subject?.word === 'it' && verb?.tag === 'VERB');
  return isReferring ? resolvePronoun(conversation, sentence, statement, 0) : statement;
}

export function isInformative(tokens: Token[]): boolean {
  return (
    findNounPhrases(tokens).length > 0 ||
    tokens.some(token => (token.tag === 'NUM' && token.word !== 'one') || isTimeWord(token)) ||
    getContentLemmas(tokens).size >= MIN_CLAUSE_CONTENT_COUNT
  );
}

function canDropLastClause(clauses: Token[][]): boolean {
  return (
    clauses.flat().length > TARGET_TOKEN_COUNT &&
    getContentLemmas(clauses.slice(0, -1).flat()).size > MIN_CLAUSE_CONTENT_COUNT
  );
}

/** True for an opening "if it rains" and for a later "so if it rains". */
function needsMainClause(clause: Token[], isFirst: boolean): boolean {
  const conjunctionIndex = skipPhrases(clause, 0, COORDINATORS);
  return (
    (isFirst || conjunctionIndex > 0) && matchPhraseAt(clause, conjunctionIndex, SUBORDINATORS) > 0
  );
}
