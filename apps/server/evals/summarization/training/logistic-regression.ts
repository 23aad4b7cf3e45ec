import type { Features, Weights } from '../../../src/summarization/models/linear-model.js';

export interface Example {
  /** A feature is kept only when it occurs in several conversations. */
  conversationId: string;
  features: Features;
  isPositive: boolean;
  weight: number;
}

export interface TrainingOptions {
  l2Penalty: number;
  minConversationCount: number;
}

interface Parameter {
  value: number;
  gradient: number;
  squaredGradientSum: number;
  velocity: number;
}

const ITERATION_COUNT = 150;
const LEARNING_RATE = 0.15;
const MOMENTUM = 0.85;
const MIN_WEIGHT_MAGNITUDE = 0.02;

/** Minimizes the L2-regularized log loss by full-batch AdaGrad with momentum. Deterministic. */
export function fitLogisticRegression(examples: Example[], options: TrainingOptions): Weights {
  const parameters = createParameters(examples, options.minConversationCount);
  const rows = examples.map(({ features, isPositive, weight }) => ({
    terms: [...features].flatMap(([name, input]) => {
      const parameter = parameters.get(name);
      return parameter ? [{ parameter, input }] : [];
    }),
    target: Number(isPositive),
    weight,
  }));
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    for (const { terms, target, weight } of rows) {
      let logit = 0;
      for (const { parameter, input } of terms) logit += parameter.value * input;
      const error = weight * (1 / (1 + Math.exp(-logit)) - target);
      for (const { parameter, input } of terms) parameter.gradient += error * input;
    }
    for (const [name, parameter] of parameters) {
      updateParameter(parameter, name === 'bias' ? 0 : options.l2Penalty);
    }
  }
  return Object.fromEntries(
    [...parameters]
      .filter(([, { value }]) => Math.abs(value) >= MIN_WEIGHT_MAGNITUDE)
      .map(([name, { value }]) => [name, Number(value.toFixed(2))] as const)
      .sort(([first], [second]) => (first < second ? -1 : 1))
  );
}

function createParameters(
  examples: Example[],
  minConversationCount: number
): Map<string, Parameter> {
  const conversationIdsByName = new Map<string, Set<string>>();
  for (const { features, conversationId } of examples) {
    for (const name of features.keys()) {
      conversationIdsByName.set(
        name,
        (conversationIdsByName.get(name) ?? new Set<string>()).add(conversationId)
      );
    }
  }
  return new Map(
    [...conversationIdsByName]
      .filter(([, conversationIds]) => conversationIds.size >= minConversationCount)
      .map(([name]) => [name, { value: 0, gradient: 0, squaredGradientSum: 1e-8, velocity: 0 }])
  );
}

function updateParameter(parameter: Parameter, l2Penalty: number): void {
  const gradient = parameter.gradient + l2Penalty * parameter.value;
  parameter.squaredGradientSum += gradient ** 2;
  parameter.velocity =
    MOMENTUM * parameter.velocity -
    (LEARNING_RATE * gradient) / Math.sqrt(parameter.squaredGradientSum);
  parameter.value += parameter.velocity;
  parameter.gradient = 0;
}
