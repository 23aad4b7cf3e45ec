import { selectPoints } from './select-points.js';
import { selectSegments } from './select-segments.js';
import type { Finding, SelectionInput } from './selection.types.js';
import { matchExcerpts } from './term-matching.js';

/** Answers from the summary's points where they fit the question, and else from the transcript. */
export function selectFindings(input: SelectionInput): Finding[] {
  const matches = matchExcerpts(input);
  const points = selectPoints(matches, input.query);
  return points.length > 0 ? points : selectSegments(matches, input.query);
}
