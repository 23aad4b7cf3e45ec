import type { Query } from '../questions/query.types.js';
import { measureAnswerabilityFeatures } from '../ranking/answerability.js';
import { computeLogit, WEIGHTS } from '../ranking/linear-models.js';
import type { ScoredSegment } from '../ranking/ranking.types.js';
import { asksForDiscussion } from '../ranking/segment-scoring.js';
import { asksForFact, requiresValue } from '../values/answer-values.js';
import { isListRequest } from './eligibility.js';
import type { SelectionInput } from './selection.types.js';
import { measureSupport, measureTopicRelatedness } from './support.js';

type Confidence = 'none' | 'approximate' | 'definite';

/** Thresholds on the log odds that the scope answers the question. */
const MIN_LOGIT = 0;
const MIN_ON_TOPIC_LOGIT = -1.5;
const MIN_WORKSPACE_LOGIT = -0.5;
const MIN_DEFINITE_LOGIT = 1;

const MIN_WORKSPACE_SUPPORT = 0.25;
const MIN_DEFINITE_SUPPORT = 0.5;
const COMPLETE_SUPPORT = 0.99;
const MIN_PARAPHRASE_RELATEDNESS = 0.25;
const PARAPHRASE_CANDIDATE_COUNT = 3;

/** Rates `answer`, which is one of `candidates`. They are ordered best first. */
export function rateConfidence(
  answer: ScoredSegment,
  candidates: ScoredSegment[],
  input: SelectionInput
): Confidence {
  const { query } = input;
  const support = measureSupport(answer);
  if (isListRequest(answer.match, query)) {
    return 'definite';
  }
  const maxConfidence =
    support >= MIN_DEFINITE_SUPPORT && canStateAnswer(answer, query) ? 'definite' : 'approximate';
  if (support >= COMPLETE_SUPPORT && hasRequestedContent(answer, query)) {
    return maxConfidence;
  }
  if (asksForDiscussion([answer.match], input)) {
    return candidates.some(candidate => measureSupport(candidate) > 0) ? maxConfidence : 'none';
  }

  const features = measureAnswerabilityFeatures(candidates[0] ?? answer, candidates, input);
  const logit = computeLogit(WEIGHTS.answerability, features);
  if (logit < getMinLogit(support, candidates, input)) {
    return 'none';
  }
  return logit >= MIN_DEFINITE_LOGIT ? maxConfidence : 'approximate';
}

/** False for a spoken question, and for a segment without the requested value or reason. */
export function canStateAnswer({ features }: ScoredSegment, query: Query): boolean {
  if (requiresValue(query)) {
    return features.hasValue > 0 || features.repliesToSameType > 0;
  }
  const hasReason = features.hasReason > 0 || features.repliesToSameType > 0;
  return features.isQuestion === 0 && (hasReason || query.answerType !== 'reason');
}

function hasRequestedContent({ features }: ScoredSegment, query: Query): boolean {
  const hasFact = features.valueMatch >= MIN_DEFINITE_SUPPORT || features.repliesToSameType > 0;
  return features.isQuestion === 0 && (hasFact || !asksForFact(query));
}

/** Returns the log odds that an answer needs, or infinity when the topic does not occur. */
function getMinLogit(
  support: number,
  candidates: ScoredSegment[],
  { query, isOneContext }: SelectionInput
): number {
  // Among many contexts, some segment is similar to any question, so words have to match too.
  if (!isOneContext) {
    return support >= MIN_WORKSPACE_SUPPORT ? MIN_WORKSPACE_LOGIT : Infinity;
  }
  if (query.isOpenEnded && support === 0) {
    return Infinity;
  }
  const hasParaphrase = candidates
    .slice(0, PARAPHRASE_CANDIDATE_COUNT)
    .some(candidate => measureTopicRelatedness(candidate) >= MIN_PARAPHRASE_RELATEDNESS);
  const isOnTopic = query.isOpenEnded
    ? support >= MIN_DEFINITE_SUPPORT
    : support > 0 || hasParaphrase;
  // A question for a fact often names a topic that was discussed without that fact.
  return isOnTopic && !asksForFact(query) ? MIN_ON_TOPIC_LOGIT : MIN_LOGIT;
}
