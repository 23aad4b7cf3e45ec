import type { Features, Weights } from '../../../src/summarization/models/linear-model.js';
import { countOccurrences } from '../../../src/summarization/text/statistics.js';

export interface Example {
  conversationId: string;
  features: Features;
  isPositive: boolean;
  weight: number;
}

export interface TrainingOptions {
  l2Penalty: number;
  /** A feature is kept only when it occurs in this many conversations. */
  minConversationCount: number;
}

interface SparseRow {
  columns: Int32Array;
  inputs: Float32Array;
  target: number;
  weight: number;
}

const ITERATION_COUNT = 100;
const LEARNING_RATE = 0.2;
const MOMENTUM = 0.85;
const MIN_WEIGHT_MAGNITUDE = 0.03;

/** Minimizes the L2-regularized log loss by full-batch AdaGrad with momentum. Deterministic. */
export function fitLogisticRegression(examples: Example[], options: TrainingOptions): Weights {
  const names = selectFeatureNames(examples, options.minConversationCount);
  const columnByName = new Map(names.map((name, column) => [name, column]));
  const rows = examples.map(example => createRow(example, columnByName));
  const states = names.map(name => ({ name, value: 0, velocity: 0, squaredGradientSum: 1e-8 }));
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const lossGradients = computeGradients(
      rows,
      new Float64Array(states.map(({ value }) => value))
    );
    states.forEach((state, column) => {
      const penalty = state.name === 'bias' ? 0 : options.l2Penalty * state.value;
      const gradient = (lossGradients[column] ?? 0) + penalty;
      state.squaredGradientSum += gradient ** 2;
      const step = (LEARNING_RATE * gradient) / Math.sqrt(state.squaredGradientSum);
      state.velocity = MOMENTUM * state.velocity - step;
      state.value += state.velocity;
    });
  }
  return new Map(
    states
      .filter(({ value }) => Math.abs(value) >= MIN_WEIGHT_MAGNITUDE)
      .map(({ name, value }) => [name, Number(value.toFixed(2))])
  );
}

function selectFeatureNames(examples: Example[], minConversationCount: number): string[] {
  const namesById = new Map<string, Set<string>>();
  for (const { features, conversationId } of examples) {
    const names = namesById.get(conversationId) ?? new Set<string>();
    for (const name of features.keys()) names.add(name);
    namesById.set(conversationId, names);
  }
  const countByName = countOccurrences([...namesById.values()].flatMap(names => [...names]));
  return [...countByName]
    .flatMap(([name, count]) => (count >= minConversationCount ? [name] : []))
    .sort();
}

function createRow(
  { features, isPositive, weight }: Example,
  columnByName: Map<string, number>
): SparseRow {
  const columns: number[] = [];
  const inputs: number[] = [];
  features.forEach((input, name) => {
    const column = columnByName.get(name);
    if (column === undefined) return;
    columns.push(column);
    inputs.push(input);
  });
  return {
    columns: new Int32Array(columns),
    inputs: new Float32Array(inputs),
    target: Number(isPositive),
    weight,
  };
}

function computeGradients(rows: SparseRow[], values: Float64Array): Float64Array {
  const gradients = new Float64Array(values.length);
  for (const { columns, inputs, target, weight } of rows) {
    let logit = 0;
    for (let index = 0; index < columns.length; index++) {
      logit += (values[columns[index] ?? 0] ?? 0) * (inputs[index] ?? 0);
    }
    const error = weight * (1 / (1 + Math.exp(-logit)) - target);
    for (let index = 0; index < columns.length; index++) {
      const column = columns[index] ?? 0;
      gradients[column] = (gradients[column] ?? 0) + error * (inputs[index] ?? 0);
    }
  }
  return gradients;
}
