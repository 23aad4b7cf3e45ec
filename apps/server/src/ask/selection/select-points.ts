import type { ExcerptPoint } from '../../retrieval/retrieval.types.js';
import type { Query } from '../questions/query.types.js';
import { matchesIntent } from './intents.js';
import { measureRelevance, MIN_RELEVANCE } from './point-relevance.js';
import type { Finding } from './selection.types.js';
import type { MatchedExcerpt } from './term-matching.js';

type PointFinding = Finding & { point: ExcerptPoint; relevance: number };

export const MAX_POINT_COUNT = 10;
const MAX_SUMMARIZED_CONTEXT_COUNT = 4;
const STATUS_MAX_AGE_MS = 18 * 3_600_000;
const MIN_RELEVANCE_RATIO = 0.6;

/** Selects the points that answer a list question, newest context first. */
export function selectPoints(matches: MatchedExcerpt[], query: Query): Finding[] {
  const candidates = matches.flatMap(match => listCandidates(match, query));
  const bestRelevance = Math.max(...candidates.map(candidate => candidate.relevance));
  const minRelevance = Math.max(MIN_RELEVANCE, bestRelevance * MIN_RELEVANCE_RATIO);
  const relevant = candidates.filter(candidate => candidate.relevance >= minRelevance);
  const newestMs = relevant[0]?.excerpt.startedAt.getTime() ?? 0;
  const findings = relevant.filter(
    ({ excerpt }) => newestMs - excerpt.startedAt.getTime() <= getMaxAgeMs(query)
  );
  if (query.intent === 'participants') {
    return findings.filter(({ relevance }) => relevance === 1).slice(0, 1);
  }
  if (query.intent === 'summary') {
    return selectSummary(findings);
  }
  return findings
    .sort((a, b) => Number(a.point.isDone) - Number(b.point.isDone))
    .slice(0, MAX_POINT_COUNT);
}

/** How much older than the newest match a context may be. A status replaces the previous day's. */
function getMaxAgeMs({ isLatestOnly, intent, startedRange }: Query): number {
  if (isLatestOnly) return 0;
  const isStatus = ['blockers', 'plans', 'progress'].includes(intent) && !startedRange;
  return isStatus ? STATUS_MAX_AGE_MS : Infinity;
}

function listCandidates(match: MatchedExcerpt, query: Query): PointFinding[] {
  const { excerpt } = match;
  return excerpt.points.flatMap(point => {
    const segment = excerpt.segments.find(({ id }) => id === point.sourceSegmentId);
    const isCandidate =
      segment &&
      matchesIntent(point, query.intent) &&
      isDueWithin(point, query) &&
      isBySubject(
        match,
        query,
        point.kind === 'commitment' ? point.ownerSpeakerId : segment.speakerId
      );
    return isCandidate
      ? [{ excerpt, segment, point, relevance: measureRelevance(match, query, segment) }]
      : [];
  });
}

function isDueWithin({ dueDate, isDone }: ExcerptPoint, { dueRange }: Query): boolean {
  if (!dueRange) return true;
  return (
    !isDone && dueDate !== null && dueDate >= dueRange.start.slice(0, 10) && dueDate <= dueRange.end
  );
}

/** A decision has no owner. A subject that is no speaker ("Acme") means the non-members. */
function isBySubject(
  match: MatchedExcerpt,
  { subject, intent }: Query,
  speakerId: string | null
): boolean {
  if (!subject || intent === 'decisions') {
    return true;
  }
  if (subject.kind === 'name' && match.subjectSpeakerIds.length === 0) {
    return (
      match.excerpt.speakers.some(({ id, userId }) => id === speakerId && userId === null) &&
      match.terms.some(term => term.isLabel && subject.stems.includes(term.stem))
    );
  }
  return speakerId !== null && match.subjectSpeakerIds.includes(speakerId);
}

/** Shares the points among the newest contexts. Each gives its decisions first, and a segment once. */
function selectSummary(findings: PointFinding[]): Finding[] {
  const excerpts = [...new Set(findings.map(finding => finding.excerpt))].slice(
    0,
    MAX_SUMMARIZED_CONTEXT_COUNT
  );
  return excerpts.flatMap(excerpt =>
    findings
      .filter(finding => finding.excerpt === excerpt)
      .sort((a, b) => Number(b.point.kind === 'decision') - Number(a.point.kind === 'decision'))
      .filter(
        (finding, index, all) =>
          all.findIndex(({ segment }) => segment === finding.segment) === index
      )
      .slice(0, Math.floor(MAX_POINT_COUNT / excerpts.length))
  );
}
