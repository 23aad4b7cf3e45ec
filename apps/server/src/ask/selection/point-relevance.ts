import type { ExcerptSegment } from '../../retrieval/retrieval.types.js';
import { listStems } from '../../retrieval/text/stems.js';
import type { Query } from '../questions/query.types.js';
import {
  getStrength,
  measureCoverage,
  type MatchedExcerpt,
  type MatchedTerm,
} from './term-matching.js';

export const MIN_RELEVANCE = 0.55;
/** The credit for a term in the context's labels, or just before the point's segment. */
const INDIRECT_CREDIT = 0.58;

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

/** Returns how well the point at `segment` fits the question's topic, from 0 to 1. */
export function measureRelevance(
  match: MatchedExcerpt,
  query: Query,
  { index }: ExcerptSegment
): number {
  const { topicTerms } = match;
  const isAboutContext = query.intent === 'summary' || query.intent === 'participants';
  const titleStems = isAboutContext ? listStems(match.excerpt.title) : [];
  const isWholeContext = topicTerms.every(term => titleStems.includes(term.stem));
  if (isWholeContext) {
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
