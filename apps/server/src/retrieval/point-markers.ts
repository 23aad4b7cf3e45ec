import type { PointFilter } from './retrieval.types.js';

/** The lexemes that mark a passage as the source of such points. No word can contain "#". */
export function listPointMarkers({ kinds, sections }: PointFilter): string[] {
  return [...kinds, ...sections].map(name => `#${name}`);
}
