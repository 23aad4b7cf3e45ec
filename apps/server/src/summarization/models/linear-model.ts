/** Feature values by feature name; an absent feature is 0. */
export type Features = Map<string, number>;

/** Logistic regression weights by feature name. */
export type Weights = ReadonlyMap<string, number>;

/** Returns binary features, with the constant `bias` feature. */
export function createFeatures(names: string[]): Features {
  const features: Features = new Map([['bias', 1]]);
  for (const name of names) features.set(name, 1);
  return features;
}

/** Adds one feature per distinct value, scaled to the Euclidean norm `norm` as a group. */
export function addFeatureGroup(
  features: Features,
  prefix: string,
  values: string[],
  norm: number
): void {
  const distinctValues = new Set(values);
  for (const value of distinctValues) {
    features.set(`${prefix}:${value}`, norm / Math.sqrt(distinctValues.size));
  }
}

/** Returns one feature name for each of `bounds` that `value` reaches. */
export function describeMagnitude(name: string, value: number, bounds: number[]): string[] {
  return bounds.filter(bound => value >= bound).map(bound => `${name}>=${bound}`);
}

export function predictProbability(weights: Weights, features: Features): number {
  let logit = 0;
  features.forEach((value, name) => {
    logit += (weights.get(name) ?? 0) * value;
  });
  return 1 / (1 + Math.exp(-logit));
}

/** Builds a one-versus-rest classifier: one set of weights for each of `labels`. */
export function createWeightsByLabel<Label extends string>(
  labels: readonly Label[],
  createWeights: (label: Label) => Weights
): Record<Label, Weights> {
  const entries = labels.map(label => [label, createWeights(label)]);
  return Object.fromEntries(entries) as Record<Label, Weights>;
}
