import type { ConversationAnalysis } from '../analyze-conversation.js';
import type { ConversationType } from '../conversation-types.js';
import * as cues from '../cues/decision-cues.js';
import { predictProbability, type Weights } from '../models/linear-model.js';
import { getPreceding, type Conversation, type Sentence } from '../text/conversation.js';
import { startsWithPhrase } from '../text/phrases.js';
import { sortByScore } from '../text/statistics.js';
import { measureOverlap } from '../text/tokens.js';
import { removeOpeners } from '../wording/clean-speech.js';
import { condenseStatement } from '../wording/statements.js';
import { canBeDecided } from './decision-content.js';
import { findDecisionEvidence, hasLead } from './decision-evidence.js';
import { extractDecisionContent } from './decision-wording.js';
import {
  expressesAssent,
  isAdopted,
  isReversed,
  MAX_RESPONSE_DISTANCE,
  type DecisionStatement,
} from './decision-status.js';

interface ScoredDecision extends DecisionStatement {
  score: number;
}

const THRESHOLD_BY_EVIDENCE = { explicit: 0.25, implicit: 0.3, none: 0.47 };
/** The words of a decision also raise the scores of the sentences around it. */
const ADJACENT_DECISION_THRESHOLD = 0.7;
const MAX_ADJACENT_DISTANCE = 2;
const DECLARATION_SCORE = 0.9;
const MAX_DECISION_COUNT = 10;
const MAX_CANDIDATE_COUNT = 30;
const MAX_NEARBY_OVERLAP = 0.4;
const MAX_OVERLAP = 0.7;

/** Returns the decisions that still stand at the end of the conversation, in spoken order. */
export function extractDecisions(
  analysis: ConversationAnalysis,
  type: ConversationType,
  weights: Weights
): DecisionStatement[] {
  const { conversation, describedSentences } = analysis;
  const scored = describedSentences.map(({ sentence, features }) => ({
    sentence,
    score: isDeclaration(sentence) ? DECLARATION_SCORE : predictProbability(weights, features),
  }));
  const candidates = sortByScore(scored)
    .slice(0, MAX_CANDIDATE_COUNT)
    .flatMap(({ sentence, score }) => createCandidate(analysis, sentence, score))
    .filter(({ sentence }) => type !== 'sales_call' || !describesOffer(conversation, sentence));
  const finalDecisions = candidates.filter(
    decision => !isReversed(conversation, decision, candidates)
  );
  return finalDecisions
    .filter(
      (decision, rank) => !finalDecisions.slice(0, rank).some(other => isPartOf(decision, other))
    )
    .slice(0, MAX_DECISION_COUNT)
    .toSorted((first, second) => first.sentence.index - second.sentence.index);
}

function createCandidate(
  { conversation, rateFluency }: ConversationAnalysis,
  sentence: Sentence,
  sentenceScore: number
): ScoredDecision[] {
  const statement = findStatement(conversation, sentence);
  if (!statement || (statement.sentence === sentence && !isAdopted(conversation, sentence)))
    return [];
  const score =
    sentenceScore * rateFluency(condenseStatement(conversation, statement.sentence.tokens));
  return score >= THRESHOLD_BY_EVIDENCE[findDecisionEvidence(conversation, sentence)]
    ? [{ ...statement, score }]
    : [];
}

/** A seller's terms resemble decisions, but are only an offer until somebody agrees. */
function describesOffer(conversation: Conversation, sentence: Sentence): boolean {
  return findDecisionEvidence(conversation, sentence) === 'none';
}

function isDeclaration({ tokens, isQuestion }: Sentence): boolean {
  return !isQuestion && startsWithPhrase(removeOpeners(tokens), cues.DECLARATIONS);
}

/** Returns `sentence` with its content, or the proposal that it agrees to. */
function findStatement(
  conversation: Conversation,
  sentence: Sentence
): DecisionStatement | undefined {
  const proposals = getPreceding(conversation, sentence, MAX_RESPONSE_DISTANCE).filter(
    other => hasLead(other) && isAdopted(conversation, other)
  );
  const previous = expressesAssent(sentence) ? getPreceding(conversation, sentence, 1) : [];
  return [sentence, ...proposals, ...previous.filter(({ isQuestion }) => !isQuestion)]
    .map(source => ({ sentence: source, content: extractDecisionContent(conversation, source) }))
    .find(({ content }) => canBeDecided(content));
}

/** True when `decision` repeats `stronger`, or is only the reason given next to it. */
function isPartOf(decision: ScoredDecision, stronger: ScoredDecision): boolean {
  const distance = Math.abs(decision.sentence.index - stronger.sentence.index);
  const isExplanation =
    distance <= MAX_ADJACENT_DISTANCE && decision.score < ADJACENT_DECISION_THRESHOLD;
  return (
    isExplanation ||
    distance === 0 ||
    measureOverlap(decision.content, stronger.content) >
      (distance <= 2 ? MAX_NEARBY_OVERLAP : MAX_OVERLAP)
  );
}
