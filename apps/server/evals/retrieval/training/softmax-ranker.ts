export interface RankingExample {
  features: Record<string, number>;
  isCorrect: boolean;
}

interface Row {
  inputs: number[];
  isCorrect: boolean;
}

const EPOCH_COUNT = 12;
const LEARNING_RATE = 0.3;
const L2_PENALTY = 0.001;

/** Maximizes the softmax probability of each question's correct examples by AdaGrad. Deterministic. */
export function fitSoftmaxRanker(questions: RankingExample[][]): Record<string, number> {
  const solvable = questions.filter(examples => examples.some(example => example.isCorrect));
  const states = Object.keys(solvable[0]?.[0]?.features ?? {}).map(name => ({
    name,
    value: 0,
    squaredGradientSum: 1,
  }));
  const rowGroups = solvable.map(examples =>
    examples.map(({ features, isCorrect }) => ({ inputs: Object.values(features), isCorrect }))
  );
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch += 1) {
    for (const rows of rowGroups) {
      const gradients = computeGradients(
        rows,
        states.map(({ value }) => value)
      );
      states.forEach((state, column) => {
        const gradient = (gradients[column] ?? 0) + L2_PENALTY * state.value;
        state.squaredGradientSum += gradient ** 2;
        state.value -= (LEARNING_RATE * gradient) / Math.sqrt(state.squaredGradientSum);
      });
    }
  }
  return Object.fromEntries(states.map(({ name, value }) => [name, Number(value.toFixed(2))]));
}

function computeGradients(rows: Row[], weights: number[]): number[] {
  const scored = rows.map(({ inputs, isCorrect }) => ({
    inputs,
    isCorrect,
    odds: Math.exp(inputs.reduce((sum, input, column) => sum + input * (weights[column] ?? 0), 0)),
  }));
  const totalOdds = scored.reduce((sum, { odds }) => sum + odds, 0);
  const correctOdds = scored.reduce((sum, { odds, isCorrect }) => sum + (isCorrect ? odds : 0), 0);
  const gradients = weights.map(() => 0);
  for (const { inputs, isCorrect, odds } of scored) {
    const error = odds / totalOdds - (isCorrect ? odds / correctOdds : 0);
    inputs.forEach((input, column) => {
      gradients[column] = (gradients[column] ?? 0) + error * input;
    });
  }
  return gradients;
}
