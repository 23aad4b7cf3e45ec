import type { ExcerptPoint, ExcerptSegment } from '../../retrieval/retrieval.types.js';
import { listStems } from '../../retrieval/text/stems.js';
import type { Query } from '../questions/query.types.js';
import { matchesIntent } from './intents.js';
import type { Finding } from './selection.types.js';
import {
  getStrength,
  measureCoverage,
  type MatchedExcerpt,
  type MatchedTerm,
} from './term-matching.js';

type PointFinding = Finding & { point: ExcerptPoint; relevance: number };

const MAX_POINT_COUNT = 10;
const MAX_SUMMARIZED_CONTEXT_COUNT = 4;
const STATUS_MAX_AGE_MS = 18 * 3_600_000;
const MIN_RELEVANCE = 0.55;
const MIN_RELEVANCE_RATIO = 0.6;
/** The credit for a term in the context's labels, or just before the point's segment. */
const INDIRECT_CREDIT = 0.58;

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

/** A decision belongs to everyone, and a subject that is no speaker ("Acme") stands for the guests. */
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

/** In a group, being present does not make someone the recipient of a commitment. */
function measureRecipientMatch(
  match: MatchedExcerpt,
  { subject }: Query,
  segmentIndex: number
): number {
  const subjectStems = subject?.kind === 'name' ? subject.stems : [];
  const recipients = match.terms.filter(
    term => term.isSpeakerName && !subjectStems.includes(term.stem)
  );
  const { speakers, segments } = match.excerpt;
  const previousSpeakerId = segments.find(({ index }) => index === segmentIndex - 1)?.speakerId;
  const isAddressed =
    speakers.length <= 2 ||
    recipients.every(term => getStrength(term, segmentIndex) > 0) ||
    speakers.some(
      ({ id, userId }) =>
        match.namedSpeakerIds.includes(id) && (userId === null || id === previousSpeakerId)
    );
  return isAddressed ? 1 : MIN_RELEVANCE;
}

function measureRelevance(match: MatchedExcerpt, query: Query, { index }: ExcerptSegment): number {
  const { topicTerms } = match;
  const isAboutContext = query.intent === 'summary' || query.intent === 'participants';
  const titleStems = isAboutContext ? listStems(match.excerpt.title) : [];
  const isWholeContext = topicTerms.every(term => titleStems.includes(term.stem));
  if (topicTerms.length === 0 || isWholeContext) {
    return query.intent === 'commitments' ? measureRecipientMatch(match, query, index) : 1;
  }
  const getCredit = (term: MatchedTerm): number =>
    Math.max(
      getStrength(term, index),
      INDIRECT_CREDIT * (term.isLabel ? 1 : getStrength(term, index - 3, index))
    );
  const lacksName = topicTerms.some(
    term => term.role === 'name' && getStrength(term, index - 1, index) === 0
  );
  const coverage = lacksName ? 0 : measureCoverage(topicTerms, getCredit);
  // A conversation about the topic is summarized in preference to a passing mention.
  return isAboutContext ? Math.min(coverage, INDIRECT_CREDIT) : coverage;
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
