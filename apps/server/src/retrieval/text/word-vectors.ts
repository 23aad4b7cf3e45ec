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

/** Returns how rare a stem is in general English, from 0 to 1. */
export function measureRarity(stem: string): number {
  return Math.log1p(ROW_BY_STEM.get(stem) ?? STEMS.length) / Math.log1p(STEMS.length);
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
