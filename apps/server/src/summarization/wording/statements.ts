import { SUBORDINATORS } from '../cues/grammar-cues.js';
import { splitClauses } from '../text/clauses.js';
import type { Conversation, Sentence } from '../text/conversation.js';
import { findNounPhrases, isTimeWord } from '../text/noun-phrases.js';
import { startsWithPhrase } from '../text/phrases.js';
import { getContentLemmas, type Token } from '../text/tokens.js';
import { resolvePronoun } from './antecedents.js';
import { cleanSpeech, removeOpeners } from './clean-speech.js';

const TARGET_TOKEN_COUNT = 24;
const MIN_CLAUSE_CONTENT_COUNT = 3;

/** Reduces spoken `tokens` to the whole clauses that carry information, near the target length. */
export function condenseStatement(conversation: Conversation, tokens: Token[]): Token[] {
  const clauses = splitClauses(cleanSpeech(conversation, tokens));
  const firstIndex = clauses.findIndex(isInformative);
  if (firstIndex === -1) return clauses.flat();
  const dependsOnPrevious = clauses[firstIndex]?.[0]?.tag === 'SCONJ';
  const start = dependsOnPrevious ? Math.max(0, firstIndex - 1) : firstIndex;
  const minClauseCount = startsWithPhrase(clauses[start] ?? [], SUBORDINATORS) ? 2 : 1;
  const end = Math.max(start + minClauseCount, clauses.findLastIndex(isInformative) + 1);
  const keptClauses = clauses.slice(start, end);
  while (keptClauses.length > minClauseCount && keptClauses.flat().length > TARGET_TOKEN_COUNT) {
    if (getContentLemmas(keptClauses.slice(0, -1).flat()).size <= MIN_CLAUSE_CONTENT_COUNT) break;
    keptClauses.pop();
  }
  return removeOpeners(keptClauses.flat());
}

/**
 * Replaces an opening "it" or "they" with its referent, so that the statement stands alone. Before
 * an auxiliary, "it" often refers to nothing ("it is alternate weekends"), and stays.
 */
export function resolveSubject(
  conversation: Conversation,
  sentence: Sentence,
  statement: Token[]
): Token[] {
  const [subject, verb] = statement;
  const isReferring = subject?.word === 'they' || (subject?.word === 'it' && verb?.tag === 'VERB');
  return isReferring ? resolvePronoun(conversation, sentence, statement, 0) : statement;
}

export function isInformative(tokens: Token[]): boolean {
  return (
    findNounPhrases(tokens).length > 0 ||
    tokens.some(token => (token.tag === 'NUM' && token.word !== 'one') || isTimeWord(token)) ||
    getContentLemmas(tokens).size >= MIN_CLAUSE_CONTENT_COUNT
  );
}
