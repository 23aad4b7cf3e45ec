import type { Dependencies } from '../../src/dependencies.js';

/** Makes a service act as if it were called at `timeMs`. */
export function freezeClock(dependencies: Dependencies, timeMs: number): Dependencies {
  return { ...dependencies, getNow: () => new Date(timeMs) };
}
