import weights from './linear-models.weights.json' with { type: 'json' };

/** `npm run train:retrieval` writes these. */
export const WEIGHTS = weights;

export type RankingFeatures = typeof weights.statement;
export type AnswerabilityFeatures = typeof weights.answerability;

export function computeLogit(
  modelWeights: Record<string, number>,
  features: Record<string, number>
): number {
  let logit = 0;
  for (const name in features) logit += (modelWeights[name] ?? 0) * (features[name] ?? 0);
  return logit;
}
