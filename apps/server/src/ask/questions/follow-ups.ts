import { mergeTerms } from './query-terms.js';
import type { Query, QueryTerm } from './query.types.js';

export type FollowUp =
  /** "By when?": asks for a detail of the previous answer's sources. */
  | { kind: 'detail'; query: Query }
  /** "What about Theo?": repeats the previous question with one part replaced. */
  | { kind: 'variation'; query: Query }
  /** "When does it start?": a new question about the previous answer's conversations. */
  | { kind: 'reference'; query: Query; mayBeIndependent: boolean };

const VARIATION_OPENING =
  /^\W*(?:(?:and )?(?:what|how) about|and(?! (?:wh|how|did|is|by when)))\b/i;
const CONTINUATION = /\b(?:tell me more|(?:what|anything) else|more details?|go on)\W*$/i;
const PERSONAL_PRONOUN = /\b(?:he|him|his|she|her)\b/i;
const PRONOUN =
  /\b(?:it|its|that|those|they|them|their|he|him|his|she|her)\b|\b(?:this|there)\W*$/i;

/** Returns how `question` depends on the previous query, or null when it is independent. */
export function parseFollowUp(question: string, query: Query, previous: Query): FollowUp | null {
  if (VARIATION_OPENING.test(question)) {
    return { kind: 'variation', query: varyQuery(previous, query) };
  }
  const hasTopic = query.terms.some(term => term.role !== 'generic');
  const hasFilter = query.startedRange !== null || query.contextType !== null || query.isLatestOnly;
  if (hasFilter) {
    return null;
  }
  if (!hasTopic && (query.intent === 'lookup' || CONTINUATION.test(question))) {
    const { answerType, unitStem } = query;
    return { kind: 'detail', query: { ...previous, answerType, unitStem } };
  }
  // In "Did Theo finish his report?" the pronoun refers to the question's own name.
  if (
    !PRONOUN.test(question) ||
    (PERSONAL_PRONOUN.test(question) && query.terms.some(term => term.role === 'name'))
  ) {
    return null;
  }
  const inheritedTerms = previous.terms.map(({ stem, role }): QueryTerm => ({
    stem,
    role: role === 'name' ? role : 'generic',
  }));
  const isAboutPerson = PERSONAL_PRONOUN.test(question);
  const isSameSubject =
    isAboutPerson && ['name', 'candidate'].includes(previous.subject?.kind ?? '');
  const subject = isSameSubject ? previous.subject : query.subject;
  return {
    kind: 'reference',
    query: { ...query, subject, terms: mergeTerms([...query.terms, ...inheritedTerms]) },
    mayBeIndependent: !isAboutPerson,
  };
}

function varyQuery(previous: Query, change: Query): Query {
  const changedRange = previous.dueRange
    ? { dueRange: change.startedRange ?? previous.dueRange }
    : { startedRange: change.startedRange ?? previous.startedRange };
  return {
    ...previous,
    ...changedRange,
    ...varyTerms(previous, change.terms),
    intent: change.intent === 'lookup' ? previous.intent : change.intent,
    contextType: change.contextType ?? previous.contextType,
  };
}

/** A name replaces the previous subject or name; any other words replace the previous topic. */
function varyTerms(previous: Query, newTerms: QueryTerm[]): Pick<Query, 'terms' | 'subject'> {
  const { subject, terms } = previous;
  if (newTerms.length === 0) {
    return { subject, terms };
  }
  const subjectStems = subject?.kind === 'name' ? subject.stems : [];
  const subjectTerms = terms.filter(term => subjectStems.includes(term.stem));
  if (newTerms.some(term => term.role !== 'name')) {
    return { subject, terms: mergeTerms([...newTerms, ...subjectTerms]) };
  }
  const replacedTerms =
    subjectTerms.length > 0 ? subjectTerms : terms.filter(term => term.role === 'name');
  const replacesSubject = subjectTerms.length > 0 || replacedTerms.length === 0;
  return {
    subject: replacesSubject ? { kind: 'name', stems: newTerms.map(term => term.stem) } : subject,
    terms: mergeTerms([...newTerms, ...terms.filter(term => !replacedTerms.includes(term))]),
  };
}
