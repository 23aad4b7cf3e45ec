import type { SelectionInput } from '../selection/selection.types.js';
import { asksForFact, requiresValue } from '../values/answer-values.js';
import type { AnswerabilityFeatures, RankingFeatures } from './linear-models.js';
import type { ScoredSegment } from './ranking.types.js';

/** Describes a query and its ranked `candidates`, of which `best` has the highest score. */
export function measureAnswerabilityFeatures(
  best: ScoredSegment,
  candidates: ScoredSegment[],
  { query, isOneContext }: SelectionInput
): AnswerabilityFeatures {
  const meanScore = candidates.reduce((sum, { score }) => sum + score, 0) / candidates.length;
  return {
    bias: 1,
    isOneContext: Number(isOneContext),
    asksForFact: Number(asksForFact(query)),
    requiresValue: Number(requiresValue(query)),
    scoreAboveMean: best.score - meanScore,
    ...averageFeatures(best, candidates),
  };
}

/** Weights each candidate by its softmax probability of being the answer. */
function averageFeatures(best: ScoredSegment, candidates: ScoredSegment[]): RankingFeatures {
  const weighted = candidates.map(({ features, score }) => ({
    features,
    odds: Math.exp(score - best.score),
  }));
  const totalOdds = weighted.reduce((sum, { odds }) => sum + odds, 0);
  const means = { ...best.features };
  for (const name of Object.keys(means) as (keyof RankingFeatures)[]) {
    means[name] =
      weighted.reduce((sum, { features, odds }) => sum + odds * features[name], 0) / totalOdds;
  }
  return means;
}
