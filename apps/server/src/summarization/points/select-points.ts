import { MAX_POINT_COUNT } from '../conversation-types.js';
import type { SummarizationModels } from '../models/trained-models.js';
import { measureOverlap } from '../text/tokens.js';
import { findPointCandidates, type PointCandidate, type PointSources } from './point-candidates.js';

const POINT_THRESHOLD = 0.33;
/** The best candidates need only `FALLBACK_THRESHOLD`, so that a short memo still has points. */
const FALLBACK_POINT_COUNT = 2;
const FALLBACK_THRESHOLD = 0.12;
const MIN_CONTINUATION_SCORE = 0.6;
const MAX_OVERLAP = 0.7;
const RESERVED_POINTS_PER_SECTION = 3;

/** Returns at most `MAX_POINT_COUNT` points, by section and then in spoken order. */
export function selectPoints(
  sources: PointSources,
  weightsBySection: SummarizationModels['section']
): PointCandidate[] {
  const { sections } = sources;
  const candidates = findPointCandidates(sources, weightsBySection).filter(
    ({ score }, rank) =>
      score >= (rank < FALLBACK_POINT_COUNT ? FALLBACK_THRESHOLD : POINT_THRESHOLD)
  );
  const reservedCandidates = sections.flatMap(section =>
    candidates.filter(point => point.section === section).slice(0, RESERVED_POINTS_PER_SECTION)
  );
  const points: PointCandidate[] = [];
  for (const candidate of new Set([...reservedCandidates, ...candidates])) {
    if (points.length === MAX_POINT_COUNT) break;
    if (!points.some(point => isRedundant(point, candidate))) points.push(candidate);
  }
  return points.toSorted(
    (first, second) =>
      sections.indexOf(first.section) - sections.indexOf(second.section) ||
      first.sentence.index - second.sentence.index
  );
}

/** True when `candidate` repeats `point`, or is a weak continuation of the same remark. */
function isRedundant(point: PointCandidate, candidate: PointCandidate): boolean {
  if (point.section !== candidate.section) return false;
  const isSameRemark =
    point.sentence.speaker === candidate.sentence.speaker &&
    Math.abs(point.sentence.index - candidate.sentence.index) <= 1;
  return (
    measureOverlap(point.note, candidate.note) > MAX_OVERLAP ||
    (isSameRemark && candidate.score < MIN_CONTINUATION_SCORE)
  );
}
