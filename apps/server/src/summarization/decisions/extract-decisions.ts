import { HEDGES, NON_TASKS, RETRACTIONS } from '../cues/commitment-cues.js';
import * as cues from '../cues/decision-cues.js';
import { predictProbability, type Weights } from '../models/linear-model.js';
import type { DescribedSentence } from '../models/sentence-features.js';
import {
  getFollowing,
  getPreceding,
  type Conversation,
  type Sentence,
} from '../text/conversation.js';
import { hasPhrase, startsWithPhrase } from '../text/phrases.js';
import { sortByScore } from '../text/statistics.js';
import { getContentLemmas, measureOverlap, type Token } from '../text/tokens.js';
import { extractDecisionContent } from './decision-wording.js';

export interface ExtractedDecision {
  sentence: Sentence;
  content: Token[];
  score: number;
}

const DECISION_THRESHOLD = 0.3;
const MAX_DECISION_COUNT = 12;
const MAX_PROPOSAL_DISTANCE = 4;
const MAX_REVERSAL_DISTANCE = 4;

/** Returns the decisions that still stand at the end of the conversation, in spoken order. */
export function extractDecisions(
  conversation: Conversation,
  describedSentences: DescribedSentence[],
  weights: Weights
): ExtractedDecision[] {
  const scored = describedSentences
    .map(({ sentence, features }) => ({ sentence, score: predictProbability(weights, features) }))
    .filter(({ score }) => score >= DECISION_THRESHOLD);
  const candidates = sortByScore(scored)
    .slice(0, 3 * MAX_DECISION_COUNT)
    .flatMap(({ sentence, score }) => {
      const statement = findStatement(conversation, sentence);
      return statement && !isRejected(conversation, statement.sentence)
        ? [{ ...statement, score }]
        : [];
    });
  const standing = candidates.filter(decision => !isReversed(conversation, decision, candidates));
  return standing
    .filter(
      (decision, rank) => !standing.slice(0, rank).some(other => isDuplicate(decision, other))
    )
    .slice(0, MAX_DECISION_COUNT)
    .toSorted((first, second) => first.sentence.index - second.sentence.index);
}

/** Returns `sentence` with its content, or the proposal that it agrees to. */
function findStatement(
  conversation: Conversation,
  sentence: Sentence
): Omit<ExtractedDecision, 'score'> | undefined {
  const proposals = getPreceding(conversation, sentence, MAX_PROPOSAL_DISTANCE).filter(
    ({ tokens }) =>
      [cues.PROPOSAL_LEADS, cues.DECISION_LEADS, cues.STATEMENT_LEADS].some(leads =>
        hasPhrase(tokens, leads)
      )
  );
  return [sentence, ...proposals]
    .map(source => ({ sentence: source, content: extractDecisionContent(conversation, source) }))
    .find(({ content }) => {
      const isProcedural =
        startsWithPhrase(content, NON_TASKS) && !startsWithPhrase(content, cues.CHOICES);
      return getContentLemmas(content).size >= 2 && !isProcedural && !hasPhrase(content, HEDGES);
    });
}

function isRejected(conversation: Conversation, sentence: Sentence): boolean {
  const reply = getFollowing(conversation, sentence, 2).find(
    ({ speaker }) => speaker !== sentence.speaker
  );
  const isNegative = sentence.tokens.some(({ word }) => word === 'not');
  return (
    reply !== undefined &&
    !isNegative &&
    startsWithPhrase(reply.tokens, cues.REJECTIONS) &&
    !hasPhrase(reply.tokens, cues.AGREEMENTS)
  );
}

function isReversed(
  conversation: Conversation,
  decision: ExtractedDecision,
  candidates: ExtractedDecision[]
): boolean {
  const laterDecisions = candidates.filter(
    ({ sentence }) => sentence.index > decision.sentence.index
  );
  const nextIndex = Math.min(...laterDecisions.map(({ sentence }) => sentence.index));
  const isRetracted = getFollowing(conversation, decision.sentence, MAX_REVERSAL_DISTANCE).some(
    ({ tokens, index }) => index <= nextIndex && hasPhrase(tokens, RETRACTIONS)
  );
  return (
    isRetracted ||
    laterDecisions.some(({ sentence, content }) => {
      const context = [sentence, ...getPreceding(conversation, sentence, 1)];
      const isReplacement = context.some(({ tokens }) => hasPhrase(tokens, cues.REVERSALS));
      return isReplacement && measureOverlap(decision.content, content) >= 0.5;
    })
  );
}

function isDuplicate(first: ExtractedDecision, second: ExtractedDecision): boolean {
  const isNearby = Math.abs(first.sentence.index - second.sentence.index) <= 2;
  return measureOverlap(first.content, second.content) > (isNearby ? 0.25 : 0.7);
}
