import { splitSentences } from '../../retrieval/text/sentences.js';
import { listStems } from '../../retrieval/text/stems.js';
import { measureRelatedness } from '../../retrieval/text/word-relatedness.js';
import { detectAnswerType } from '../questions/answer-types.js';
import type { AnswerType, Query } from '../questions/query.types.js';
import { listImpliedStems } from '../selection/segment-stems.js';
import { measureCoverage } from '../selection/term-matching.js';
import { asksForFact, findAnswerValues, requiresValue } from '../values/answer-values.js';
import type { RankingFeatures } from './linear-models.js';
import type { Candidate } from './ranking.types.js';

type ValueFeatures = Pick<
  RankingFeatures,
  'hasValue' | 'hasName' | 'hasReason' | 'valueMatch' | 'repliesToSameType'
>;

const NEGATION = /n['’]t\b|\b(?:not|no|never|nobody|none|only|but|too)\b/i;
/** Types of which either can answer the other: "When could you start?", "Two months' notice." */
const INTERCHANGEABLE_TYPES: AnswerType[][] = [
  ['date', 'duration'],
  ['price', 'quantity'],
];

/** Measures whether the segment holds the kind of value that the query asks for. */
export function measureValueFeatures(candidate: Candidate, query: Query): ValueFeatures {
  const { match, segment, question } = candidate;
  const values = findAnswerValues(segment.text, query, match.speakerStems);
  const hasFact = asksForFact(query) && values.length > 0;
  return {
    hasValue: Number(hasFact && requiresValue(query)),
    hasName: Number(hasFact && !requiresValue(query)),
    hasReason: Number(
      query.answerType === 'reason' && (values.length > 0 || NEGATION.test(segment.text))
    ),
    valueMatch: hasFact ? measureValueMatch(candidate, query) : 0,
    repliesToSameType: Number(question !== undefined && asksForSameType(question.text, query)),
  };
}

/** Returns the share of the terms in a value's own sentence, or in the question that it answers. */
function measureValueMatch({ match, terms, segment, question }: Candidate, query: Query): number {
  const coverages = splitSentences(segment.text)
    .filter(sentence => findAnswerValues(sentence, query, match.speakerStems).length > 0)
    .map(sentence => [
      ...listStems(`${question?.text ?? ''} ${sentence}`),
      ...listImpliedStems(sentence, query),
    ])
    .map(stems => measureCoverage(terms, term => measureRelatedness(term.stem, stems)));
  return Math.max(0, ...coverages);
}

function asksForSameType(spokenText: string, { answerType }: Query): boolean {
  if (answerType === 'any') {
    return false;
  }
  const types = INTERCHANGEABLE_TYPES.find(group => group.includes(answerType)) ?? [answerType];
  return types.includes(detectAnswerType(splitSentences(spokenText).at(-1) ?? ''));
}
