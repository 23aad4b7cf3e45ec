export interface RankingExample {
  features: Record<string, number>;
  isCorrect: boolean;
}

interface Row {
  inputs: number[];
  isCorrect: boolean;
}

const ITERATION_COUNT = 200;
const LEARNING_RATE = 1;
const L2_PENALTY = 0.5;

/**
 * Maximizes the softmax probability of each question's correct examples by full-batch AdaGrad, so
 * the result does not depend on the order of `questions`. By default, it uses all features.
 */
export function fitSoftmaxRanker(
  questions: RankingExample[][],
  featureNames?: string[]
): Record<string, number> {
  const solvable = questions.filter(examples => examples.some(example => example.isCorrect));
  const names = featureNames ?? Object.keys(solvable[0]?.[0]?.features ?? {});
  const rowGroups = solvable.map(examples =>
    examples.map(({ features, isCorrect }) => ({
      inputs: names.map(name => features[name] ?? 0),
      isCorrect,
    }))
  );
  const states = names.map(name => ({ name, value: 0, squaredGradientSum: 1 }));
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    const weights = states.map(({ value }) => value);
    const gradients = weights.map(weight => L2_PENALTY * weight);
    for (const rows of rowGroups) addGradients(gradients, rows, weights);
    for (const [column, state] of states.entries()) {
      const gradient = gradients[column] ?? 0;
      state.squaredGradientSum += gradient ** 2;
      state.value -= (LEARNING_RATE * gradient) / Math.sqrt(state.squaredGradientSum);
    }
  }
  return Object.fromEntries(states.map(({ name, value }) => [name, Number(value.toFixed(2))]));
}

/** Adds the gradients of one question's negative log likelihood to `gradients`. */
function addGradients(gradients: number[], rows: Row[], weights: number[]): void {
  const scored = rows.map(({ inputs, isCorrect }) => ({
    inputs,
    isCorrect,
    odds: Math.exp(inputs.reduce((sum, input, column) => sum + input * (weights[column] ?? 0), 0)),
  }));
  const totalOdds = scored.reduce((sum, { odds }) => sum + odds, 0);
  const correctOdds = scored.reduce((sum, { odds, isCorrect }) => sum + (isCorrect ? odds : 0), 0);
  for (const { inputs, isCorrect, odds } of scored) {
    const error = odds / totalOdds - (isCorrect ? odds / correctOdds : 0);
    for (let column = 0; column < inputs.length; column += 1) {
      gradients[column] = (gradients[column] ?? 0) + error * (inputs[column] ?? 0);
    }
  }
}
