import { asksForDiscussion, rankSegments } from '../ranking/segment-scoring.js';
import { isTopicInTitle } from './point-relevance.js';
import { selectPoints } from './select-points.js';
import { QUOTE_COUNT, selectSegments } from './select-segments.js';
import type { Finding, SelectionInput } from './selection.types.js';
import { matchExcerpts, type MatchedExcerpt } from './term-matching.js';

/** Answers from the summary's points where they fit the question, and else from the transcript. */
export function selectFindings(input: SelectionInput): Finding[] {
  const { query } = input;
  const matches = matchExcerpts(input);
  // A long context has so few points that those on a topic are mostly incidental mentions.
  const isDiscussionSummary =
    query.intent === 'summary' &&
    asksForDiscussion(matches, input) &&
    !matches.some(isTopicInTitle);
  const points = isDiscussionSummary ? [] : selectPoints(matches, query);
  if (points.length === 0) {
    return selectSegments(matches, input);
  }
  if (query.intent === 'blockers' || query.intent === 'concerns') {
    return [...points, ...selectOmittedSegments(matches, points, input)];
  }
  const isAboutDiscussion = query.intent === 'decisions' || query.intent === 'summary';
  return isAboutDiscussion ? addDiscussion(points, matches, input) : points;
}

/** Quotes the discussion of a topic beside its points. */
function addDiscussion(
  points: Finding[],
  matches: MatchedExcerpt[],
  input: SelectionInput
): Finding[] {
  const topicMatches = matches.filter(match => match.topicTerms.length > 0);
  const leadingCount = asksForDiscussion(topicMatches, input) ? 1 : points.length;
  if (leadingCount >= QUOTE_COUNT) {
    return points;
  }
  const discussion = selectSegments(topicMatches, input)
    .filter(finding => !points.some(({ segment }) => segment === finding.segment))
    .slice(0, QUOTE_COUNT - leadingCount)
    .map(finding => ({ ...finding, isSupporting: true }));
  return points.toSpliced(leadingCount, 0, ...discussion);
}

/** Returns what was voiced in the contexts of `points`, but did not become a point. */
function selectOmittedSegments(
  matches: MatchedExcerpt[],
  points: Finding[],
  input: SelectionInput
): Finding[] {
  const citedMatches = matches.filter(
    match =>
      match.topicTerms.length === 0 && points.some(({ excerpt }) => excerpt === match.excerpt)
  );
  return rankSegments(citedMatches, input)
    .filter(candidate => !points.some(({ segment }) => segment === candidate.segment))
    .map(({ match, segment }) => ({ excerpt: match.excerpt, segment }))
    .slice(0, QUOTE_COUNT);
}
