/** Feature values by feature name; an absent feature is 0. */
export type Features = Map<string, number>;

/** Logistic regression weights by feature name. */
export type Weights = Readonly<Record<string, number>>;

/** Returns binary features, with the constant `bias` feature. */
export function createFeatures(names: string[]): Features {
  return new Map(['bias', ...names].map(name => [name, 1]));
}

/** Adds `names` as a group with the Euclidean norm `norm`, so that long texts do not dominate. */
export function addFeatureGroup(features: Features, names: string[], norm: number): void {
  const uniqueNames = new Set(names);
  for (const name of uniqueNames) features.set(name, norm / Math.sqrt(uniqueNames.size));
}

/** Returns how many of the ascending `bounds` are at most `value`. */
export function getBucket(value: number, bounds: number[]): number {
  return bounds.filter(bound => value >= bound).length;
}

export function predictProbability(weights: Weights, features: Features): number {
  let logit = 0;
  for (const [name, value] of features) logit += (weights[name] ?? 0) * value;
  return 1 / (1 + Math.exp(-logit));
}
