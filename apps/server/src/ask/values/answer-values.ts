import { listStems } from '../../retrieval/text/stems.js';
import { findRanges, type TextRange } from '../../retrieval/text/text-ranges.js';
import { measureRelatedness } from '../../retrieval/text/word-relatedness.js';
import type { AnswerType, Query } from '../questions/query.types.js';
import { findNames } from './names.js';
import { findQuantities, type Quantity } from './quantities.js';
import {
  CLOCK_TIME_PATTERN,
  DATE_PATTERN,
  DURATION_PATTERN,
  REASON_PATTERN,
  SELF_ASSIGNMENT_PATTERN,
} from './value-patterns.js';

const VALUE_TYPES: AnswerType[] = ['quantity', 'price', 'duration', 'date', 'time', 'name'];
const PRICE_KINDS: Quantity['kind'][] = ['money', 'percentage', 'bare'];
const PAST_DATE = /\b(?:yesterday|last|ago)\b/i;
const MIN_UNIT_RELATEDNESS = 0.4;

/** True when a segment cannot answer without holding a value of the requested type. */
export function requiresValue({ answerType }: Query): boolean {
  return VALUE_TYPES.includes(answerType);
}

/** True for a question about one number, date, person or thing. */
export function asksForFact({ answerType }: Query): boolean {
  return answerType !== 'any' && answerType !== 'reason';
}

/**
 * Returns the values in `text` of the type that the query asks for, such as "Thursday at ten".
 * A value that the question itself states is no answer.
 */
export function findAnswerValues(
  text: string,
  query: Query,
  speakerStems: string[] = []
): TextRange[] {
  const isInQuestion = (stem: string): boolean => query.terms.some(term => term.stem === stem);
  return findTypedValues(text, query, speakerStems)
    .filter(({ start, end }) => {
      const stems = listStems(text.slice(start, end));
      return stems.length === 0 || !stems.every(isInQuestion);
    })
    .map(({ start, end }) => ({ start, end }));
}

function findTypedValues(text: string, query: Query, speakerStems: string[]): TextRange[] {
  switch (query.answerType) {
    case 'price':
      return findQuantities(text).filter(({ kind }) => PRICE_KINDS.includes(kind));
    case 'quantity':
      return findQuantities(text).filter(quantity => hasRequestedUnit(quantity, query));
    case 'duration':
      return findRanges(text, DURATION_PATTERN);
    case 'date':
      return findRanges(text, DATE_PATTERN).filter(
        ({ start, end }) => !(query.isAboutFuture && PAST_DATE.test(text.slice(start, end)))
      );
    case 'time':
      return findRanges(text, CLOCK_TIME_PATTERN);
    case 'reason':
      return findRanges(text, REASON_PATTERN);
    case 'person':
      // "I'll" tells who does something, but not who "our lawyer" is.
      return query.terms.some(term => term.role === 'focus')
        ? findNames(text)
        : [...findNames(text), ...findRanges(text, SELF_ASSIGNMENT_PATTERN)];
    case 'entity':
    case 'name':
      return findNames(text).filter(name => !speakerStems.includes(name.value));
    case 'any':
      return [];
  }
}

function hasRequestedUnit({ kind, unitStems }: Quantity, { unitStem }: Query): boolean {
  if (!unitStem) {
    return kind !== 'date';
  }
  return (
    kind === 'bare' ||
    (kind !== 'percentage' && measureRelatedness(unitStem, unitStems) >= MIN_UNIT_RELATEDNESS)
  );
}
