import type { Query } from '../questions/query.types.js';
import { VALUE_TYPES } from './answer-values.js';
import { isListRequest, listEvidenceTerms, measureSupport } from './evidence-check.js';
import {
  ANSWERABILITY_WEIGHTS,
  computeLogit,
  type AnswerabilityFeatures,
} from './linear-models.js';
import { measureRangeCoverage } from './segment-features.js';
import type { ScoredSegment } from './segment-scoring.js';
import type { SelectionInput } from './selection.types.js';
import { matchBySimilarity } from './term-similarity.js';

/**
 * The log odds that an answer needs. Within one context, a question for a fact often names a topic
 * that was discussed without that fact.
 */
const MIN_LOGIT = -1;
const MIN_CONTEXT_FACT_LOGIT = 0;
/** Across many contexts, some segment is similar to any question, so words have to match too. */
const MIN_WORKSPACE_SUPPORT = 0.25;
const MIN_PARAPHRASE_SIMILARITY = 0.2;
const COMPLETE_SUPPORT = 0.85;
const SCORE_SCALE = 5;

/** True when `answer` is evidence enough to be stated. `candidates` holds all its competitors. */
export function isSufficientEvidence(
  answer: ScoredSegment,
  candidates: ScoredSegment[],
  input: SelectionInput
): boolean {
  if (isListRequest(answer.match, input.query)) {
    return true;
  }
  const { query, isOneContext } = input;
  const features = measureAnswerabilityFeatures(answer, candidates, input);
  // The topic itself was found, and the requested value was not said with it.
  if (features.support >= COMPLETE_SUPPORT && features.asksForValue && !features.hasValue) {
    return false;
  }
  const isParaphrase =
    !query.isOpenEnded && answer.features.segmentSimilarity >= MIN_PARAPHRASE_SIMILARITY;
  const isRelated = isOneContext
    ? features.support > 0 || isParaphrase
    : features.support >= MIN_WORKSPACE_SUPPORT;
  const minLogit = isOneContext && asksForFact(query) ? MIN_CONTEXT_FACT_LOGIT : MIN_LOGIT;
  return isRelated && computeLogit(ANSWERABILITY_WEIGHTS, features) >= minLogit;
}

export function measureAnswerabilityFeatures(
  answer: ScoredSegment,
  candidates: ScoredSegment[],
  { query, isOneContext }: SelectionInput
): AnswerabilityFeatures {
  const { match, features, firstIndex, segment, score } = answer;
  const support = measureSupport(answer);
  const terms = listEvidenceTerms(match);
  const absentTerms = terms
    .filter(term => term.strengths.size === 0 && !term.isLabel)
    .map(term => matchBySimilarity(match, term));
  const asksForValue = VALUE_TYPES.includes(query.answerType);
  return {
    bias: 1,
    isOneContext: Number(isOneContext),
    isOpenEnded: Number(query.isOpenEnded),
    asksForFact: Number(asksForFact(query)),
    asksForValue: Number(asksForValue),
    namesSpeaker: Number(match.namedSpeakerIds.length > 0),
    support,
    factSupport: asksForFact(query) ? support : 0,
    hasValue: features.hasValue,
    valueMatch: features.hasValue * features.segmentMatch,
    onTopicShare: features.onTopicShare,
    isPoint: features.isPoint,
    termLogCount: Math.log1p(terms.length),
    absentTermLogCount: Math.log1p(absentTerms.length),
    absentTermSimilarity: measureRangeCoverage(absentTerms, firstIndex, segment.index),
    rankingProbability:
      1 / candidates.reduce((sum, other) => sum + Math.exp(other.score - score), 0),
    // The best of many candidates scores high by chance.
    scoreAboveChance: (score - Math.log(candidates.length)) / SCORE_SCALE,
  };
}

/** True for a question about one number, date or name. */
function asksForFact({ answerType }: Query): boolean {
  return answerType !== 'any' && answerType !== 'reason';
}
