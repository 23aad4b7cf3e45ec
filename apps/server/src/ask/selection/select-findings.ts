import type { Query } from '../questions/query.types.js';
import { isEligible, type EvidenceThresholds } from './evidence-check.js';
import { scoreSegments } from './segment-scoring.js';
import { selectPoints } from './select-points.js';
import { QUOTE_COUNT, selectSegments } from './select-segments.js';
import type { Finding, SelectionInput } from './selection.types.js';
import { matchExcerpts, type MatchedExcerpt } from './term-matching.js';

/** Answers from the summary's points where they fit the question, and else from the transcript. */
export function selectFindings(input: SelectionInput, thresholds: EvidenceThresholds): Finding[] {
  const { query } = input;
  const matches = matchExcerpts(input);
  const points = selectPoints(matches, query);
  if (points.length === 0) {
    return selectSegments(matches, query, thresholds);
  }
  if (query.intent === 'blockers' || query.intent === 'concerns') {
    return [...points, ...selectOmittedSegments(matches, points, query)];
  }
  if (
    points.length >= QUOTE_COUNT ||
    (query.intent !== 'decisions' && query.intent !== 'summary')
  ) {
    return points;
  }
  // The discussion of a topic is quoted beside its few points.
  const topicMatches = matches.filter(match => match.topicTerms.length > 0);
  const discussion = selectSegments(topicMatches, query, thresholds)
    .filter(finding => !points.some(({ segment }) => segment === finding.segment))
    .map(finding => ({ ...finding, isSupporting: true }));
  return [...points, ...discussion].slice(0, QUOTE_COUNT);
}

/** Returns what was voiced in the contexts of `points`, but did not become a point. */
function selectOmittedSegments(
  matches: MatchedExcerpt[],
  points: Finding[],
  query: Query
): Finding[] {
  return matches
    .filter(
      match =>
        match.topicTerms.length === 0 && points.some(({ excerpt }) => excerpt === match.excerpt)
    )
    .flatMap(match => scoreSegments(match, query))
    .filter(
      candidate =>
        isEligible(candidate, query) && !points.some(({ segment }) => segment === candidate.segment)
    )
    .map(({ match, segment }) => ({ excerpt: match.excerpt, segment }))
    .slice(0, QUOTE_COUNT);
}
