import type { PointKind } from '../../points/point.constants.js';
import type { Excerpt } from '../../retrieval/retrieval.types.js';
import { listStems } from '../../retrieval/text/stems.js';
import type { Query } from '../questions/query.types.js';
import { findAnswerValues } from '../values/answer-values.js';
import type { Finding } from './selection.types.js';
import { listSpeakerStems } from './speaker-matching.js';

const MAX_DETAIL_COUNT = 2;
const MAX_DISTANCE = 2;
const MIN_STATEMENT_STEM_COUNT = 3;

/** Answers "By when?", "Who?" or "Tell me more" from the previously cited segments' surroundings. */
export function selectDetails(
  excerpts: Excerpt[],
  citedSegmentIds: string[],
  query: Query
): Finding[] {
  const { answerType } = query;
  const all = excerpts.flatMap(excerpt => excerpt.segments.map(segment => ({ excerpt, segment })));
  const cited = citedSegmentIds.flatMap(id => all.filter(({ segment }) => segment.id === id));
  const [first] = cited;
  if (!first) {
    return [];
  }
  if (
    listPoints(first, 'commitment').length > 0 &&
    (answerType === 'date' || answerType === 'person')
  ) {
    const commitments = cited
      .flatMap(finding => listPoints(finding, 'commitment'))
      .filter(({ point }) => answerType === 'person' || point?.dueDate);
    // A neighbouring segment's date would be the deadline of something else.
    return commitments.length > 0
      ? commitments
      : cited.filter(finding => hasDetail(finding, query));
  }
  if (answerType === 'person') {
    return [first];
  }

  const getDistance = ({ segment }: Finding): number =>
    Math.abs(segment.index - first.segment.index);
  const isNewStatement = (finding: Finding): boolean =>
    !cited.includes(finding) && isStatement(finding);
  const neighbours = all
    .filter(finding => finding.excerpt === first.excerpt && getDistance(finding) <= MAX_DISTANCE)
    .sort((a, b) => getDistance(a) - getDistance(b));
  if (answerType === 'any') {
    return neighbours.filter(isNewStatement).slice(0, MAX_DETAIL_COUNT);
  }
  const adjacent = neighbours.filter(finding => getDistance(finding) === 1);
  // A distant quote from the same context may be about something else.
  const related = cited.filter(
    finding => finding.excerpt !== first.excerpt || neighbours.includes(finding)
  );
  const detail = [...related, ...adjacent].find(finding => hasDetail(finding, query));
  if (!detail && answerType === 'reason' && listPoints(first, 'decision').length > 0) {
    // The reasons for a decision are the statements that led up to it.
    return neighbours.filter(
      finding => finding.segment.index < first.segment.index && isNewStatement(finding)
    );
  }
  return detail ? [detail] : [];
}

function listPoints({ excerpt, segment }: Finding, kind: PointKind): Finding[] {
  return excerpt.points
    .filter(point => point.kind === kind && point.sourceSegmentId === segment.id)
    .map(point => ({ excerpt, segment, point }));
}

function hasDetail({ excerpt, segment }: Finding, query: Query): boolean {
  return findAnswerValues(segment.text, query, listSpeakerStems(excerpt)).length > 0;
}

function isStatement({ segment: { text } }: Finding): boolean {
  return !text.endsWith('?') && listStems(text).length >= MIN_STATEMENT_STEM_COUNT;
}
