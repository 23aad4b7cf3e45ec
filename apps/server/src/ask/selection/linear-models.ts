import answerabilityWeights from './answerability.weights.json' with { type: 'json' };
import rankingWeights from './ranking.weights.json' with { type: 'json' };

/** `npm run train:retrieval` writes both models. */
export const RANKING_WEIGHTS = rankingWeights;
export const ANSWERABILITY_WEIGHTS = answerabilityWeights;

export type RankingFeatures = typeof rankingWeights;
export type AnswerabilityFeatures = typeof answerabilityWeights;

export function computeLogit(
  weights: Record<string, number>,
  features: Record<string, number>
): number {
  let logit = 0;
  for (const name in features) logit += (weights[name] ?? 0) * (features[name] ?? 0);
  return logit;
}
