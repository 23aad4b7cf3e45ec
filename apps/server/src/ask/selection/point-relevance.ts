import type { ExcerptSegment } from '../../retrieval/retrieval.types.js';
import { listStems } from '../../retrieval/text/stems.js';
import type { Query } from '../questions/query.types.js';
import { asksForFact } from '../values/answer-values.js';
import {
  getStrength,
  measureCoverage,
  type MatchedExcerpt,
  type MatchedTerm,
} from './term-matching.js';

export const MIN_RELEVANCE = 0.55;
/** The credit for a term in the context's labels, or just before the point's segment. */
const INDIRECT_CREDIT = 0.58;

/** Returns how well the point at `segment` fits the question's topic, from 0 to 1. */
export function measureRelevance(
  match: MatchedExcerpt,
  query: Query,
  { index }: ExcerptSegment
): number {
  const { topicTerms } = match;
  const isAboutContext = query.intent === 'summary' || query.intent === 'participants';
  if (topicTerms.length === 0 || (isAboutContext && isTopicInTitle(match))) {
    return query.intent === 'commitments' ? measureRecipientMatch(match, query, index) : 1;
  }
  // A tag makes a point relevant to a list, but says nothing of whose or which deadline it has.
  const isLabelEnough = !asksForFact(query) || isAboutContext;
  const getCredit = (term: MatchedTerm): number =>
    Math.max(
      getStrength(term, index),
      INDIRECT_CREDIT * (term.isLabel && isLabelEnough ? 1 : getStrength(term, index - 3, index))
    );
  const lacksName = topicTerms.some(
    term => term.role === 'name' && getStrength(term, index - 1, index) === 0
  );
  const coverage = lacksName ? 0 : measureCoverage(topicTerms, getCredit);
  // A conversation about the topic is summarized in preference to a passing mention.
  return isAboutContext ? Math.min(coverage, INDIRECT_CREDIT) : coverage;
}

export function isTopicInTitle({ excerpt, topicTerms }: MatchedExcerpt): boolean {
  const titleStems = listStems(excerpt.title);
  return topicTerms.every(term => titleStems.includes(term.stem));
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
