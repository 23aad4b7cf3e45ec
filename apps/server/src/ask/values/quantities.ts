import { findStems } from '../../retrieval/text/stems.js';
import { findRanges, type TextRange } from '../../retrieval/text/text-ranges.js';
import {
  DATE_PATTERN,
  DURATION_PATTERN,
  MONEY_PATTERN,
  NUMBER_PATTERN,
  PERCENTAGE_PATTERN,
  RATIO_PATTERN,
} from './value-patterns.js';

export interface Quantity extends TextRange {
  /** A `bare` number has no unit, so it can be a price or a count of anything. */
  kind: 'money' | 'percentage' | 'ratio' | 'duration' | 'date' | 'count' | 'bare';
  /** The stems of the content words that directly follow the number: what it counts. */
  unitStems: string[];
}

const KIND_PATTERNS: [Quantity['kind'], RegExp][] = [
  ['money', MONEY_PATTERN],
  ['percentage', PERCENTAGE_PATTERN],
  ['ratio', RATIO_PATTERN],
  ['duration', DURATION_PATTERN],
  ['date', DATE_PATTERN],
];
const MAX_UNIT_LENGTH = 40;
const UNIT_SEPARATOR = /^(?:-| (?:(?:more|other|of|of the|of our) )?)$/;
const LARGE_NUMBER = /thousand|million|billion|\d,\d{3}/i;

/** Returns the numbers in `text`, each with what it measures. */
export function findQuantities(text: string): Quantity[] {
  const typedRanges = KIND_PATTERNS.flatMap(([kind, pattern]) =>
    findRanges(text, pattern).map(range => ({ ...range, kind }))
  );
  return findRanges(text, NUMBER_PATTERN)
    .map(range => classifyNumber(text, range, typedRanges))
    .filter((quantity, index, quantities) => quantity.start >= (quantities[index - 1]?.end ?? 0));
}

/** True when `text` has a currency, or a large number without a unit. */
export function hasMoneyAmount(text: string): boolean {
  return findQuantities(text).some(
    ({ kind, start, end }) =>
      kind === 'money' || (kind === 'bare' && LARGE_NUMBER.test(text.slice(start, end)))
  );
}

function classifyNumber(
  text: string,
  { start, end }: TextRange,
  typedRanges: Omit<Quantity, 'unitStems'>[]
): Quantity {
  const textAfter = text.slice(end, end + MAX_UNIT_LENGTH);
  const unitStems = listUnitStems(textAfter);
  const typedRange = typedRanges.find(range => range.start <= start && end <= range.end);
  if (typedRange) {
    return { ...typedRange, unitStems };
  }
  return { start, end, kind: unitStems.length > 0 ? 'count' : 'bare', unitStems };
}

function listUnitStems(textAfter: string): string[] {
  const unitStems: string[] = [];
  let offset = 0;
  for (const { start, end, value } of findStems(textAfter)) {
    if (!UNIT_SEPARATOR.test(textAfter.slice(offset, start))) break;
    unitStems.push(value);
    offset = end;
  }
  return unitStems;
}
