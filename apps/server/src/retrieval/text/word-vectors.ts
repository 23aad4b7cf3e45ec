import table from './word-vectors.weights.json' with { type: 'json' };

/** Each vector has length 1, and is stored as signed bytes multiplied by this. */
export const COMPONENT_SCALE = 127;

/** Most frequent first. */
const STEMS = table.stems.split(' ');
const ROW_BY_STEM = new Map(STEMS.map((stem, row) => [stem, row]));
const COMPONENTS = new Int8Array(Buffer.from(table.components, 'base64'));
const DIMENSION_COUNT = COMPONENTS.length / STEMS.length;

/** Returns the cosine similarity of two stems: 1 when equal, and 0 when either has no vector. */
export function measureSimilarity(stem: string, otherStem: string): number {
  if (stem === otherStem) return 1;
  const row = ROW_BY_STEM.get(stem);
  const otherRow = ROW_BY_STEM.get(otherStem);
  return row === undefined || otherRow === undefined ? 0 : multiplyRows(row, otherRow);
}

/** Returns the cosine similarity of two texts' summed vectors, in which rare stems weigh more. */
export function measureTextSimilarity(stems: string[], otherStems: string[]): number {
  const vector = sumVectors(stems);
  const otherVector = sumVectors(otherStems);
  const normProduct = Math.sqrt(
    multiplyVectors(vector, vector) * multiplyVectors(otherVector, otherVector)
  );
  return normProduct > 0 ? multiplyVectors(vector, otherVector) / normProduct : 0;
}

/** Returns how rare a stem is in general English, from 0 to 1. */
export function measureRarity(stem: string): number {
  return Math.log1p(ROW_BY_STEM.get(stem) ?? STEMS.length) / Math.log1p(STEMS.length);
}

function sumVectors(stems: string[]): number[] {
  const sum = new Array<number>(DIMENSION_COUNT).fill(0);
  for (const stem of stems) {
    const row = ROW_BY_STEM.get(stem);
    if (row === undefined) continue;
    const weight = measureRarity(stem);
    for (let column = 0; column < DIMENSION_COUNT; column += 1) {
      sum[column] = (sum[column] ?? 0) + weight * (COMPONENTS[row * DIMENSION_COUNT + column] ?? 0);
    }
  }
  return sum;
}

function multiplyVectors(vector: number[], otherVector: number[]): number {
  return vector.reduce((sum, component, column) => sum + component * (otherVector[column] ?? 0), 0);
}

function multiplyRows(row: number, otherRow: number): number {
  const offset = row * DIMENSION_COUNT;
  const otherOffset = otherRow * DIMENSION_COUNT;
  let sum = 0;
  for (let column = 0; column < DIMENSION_COUNT; column += 1) {
    sum += (COMPONENTS[offset + column] ?? 0) * (COMPONENTS[otherOffset + column] ?? 0);
  }
  return sum / COMPONENT_SCALE ** 2;
}
