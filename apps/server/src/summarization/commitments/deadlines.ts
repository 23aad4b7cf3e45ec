import * as dateCues from '../cues/date-cues.js';
import { MONTHS, WEEKDAYS } from '../cues/grammar-cues.js';
import { isTimeWord } from '../text/noun-phrases.js';
import {
  definePhrases,
  hasPhrase,
  isListed,
  matchPhraseAt,
  skipPhrases,
  type Span,
} from '../text/phrases.js';
import { isNoun, type Token } from '../text/tokens.js';

const ORDINAL =
  /(first|second|third|(four|fif|six|seven|eigh|nin|ten|twelf|teen|tie|eleven)th|\d(st|nd|rd|th))$/;
const MONTH_PREFIXES = definePhrases(`by, before, of`);
const HOUR_PREFIXES = definePhrases(`by, before, at`);

/** Finds the words that say when a task is due, with their preposition: "by Friday morning". */
export function findDeadline(tokens: Token[]): Span | null {
  const spans: Span[] = [];
  for (let start = 0; start < tokens.length;) {
    const end = matchDateExpression(tokens, start);
    if (end > start && isDeadline(tokens, { start, end })) spans.push({ start, end });
    start = Math.max(end, start + 1);
  }
  return spans.find(span => isExplicit(tokens, span)) ?? spans.at(-1) ?? null;
}

/** Returns the tokens of `findDeadline`, or an empty array. */
export function getDeadlineTokens(tokens: Token[]): Token[] {
  const span = findDeadline(tokens);
  return span ? tokens.slice(span.start, span.end) : [];
}

export function isOrdinal(token: Token | undefined): boolean {
  return ORDINAL.test(token?.word ?? '');
}

/** Returns the end of consecutive date parts ("by noon" "on Monday" "the ninth"), or `start`. */
function matchDateExpression(tokens: Token[], start: number): number {
  const lastCoreStart = skipPhrases(tokens, start, dateCues.DATE_PREFIXES);
  for (let coreStart = start; coreStart <= lastCoreStart; coreStart++) {
    const length = matchDatePart(tokens, coreStart);
    if (length === 0) continue;
    const end = skipPhrases(tokens, coreStart + length, dateCues.DAY_PARTS);
    return tokens[end - 1]?.punctuation === '' ? matchDateExpression(tokens, end) : end;
  }
  return start;
}

function matchDatePart(tokens: Token[], index: number): number {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (!token) return 0;
  const phraseSets = [...Object.values(dateCues.PERIOD_DEADLINES), dateCues.DAY_WORDS, WEEKDAYS];
  const phraseLength = Math.max(...phraseSets.map(set => matchPhraseAt(tokens, index, set)));
  if (phraseLength > 0) return phraseLength;
  if (isListed(token, MONTHS)) {
    if (isOrdinal(next) || next?.tag === 'NUM') return 2;
    return isListed(previous, MONTH_PREFIXES) ? 1 : 0;
  }
  if (isOrdinal(token) || token.tag === 'NUM') return matchNumericDate(tokens, index);
  if (token.word !== 'in' && token.word !== 'within') return 0;
  const isAmount = next?.tag === 'NUM' || next?.word === 'a';
  return isAmount && isListed(tokens[index + 2], dateCues.DURATION_UNITS) ? 3 : 0;
}

/** Matches "3 March", "third of March", "the tenth" and the hour in "by five". */
function matchNumericDate(tokens: Token[], index: number): number {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (isListed(next, MONTHS)) return 2;
  if (next?.word === 'of') return isListed(tokens[index + 2], MONTHS) ? 3 : 0;
  const isTimeNext = isTimeWord(next) || isListed(next, dateCues.DAY_PARTS);
  const isModifier =
    token?.punctuation === '' && (isNoun(next) || next?.tag === 'NUM' || next?.tag === 'ADJ');
  const hasPrefix = isOrdinal(token) ? previous?.word === 'the' : isListed(previous, HOUR_PREFIXES);
  return hasPrefix && (isTimeNext || !isModifier) ? 1 : 0;
}

function isDeadline(tokens: Token[], span: Span): boolean {
  if (isExplicit(tokens, span)) return true;
  const [previous, last] = [tokens[span.start - 1], tokens[span.end - 1]];
  const modifiesNoun =
    last?.punctuation === '' && (isNoun(tokens[span.end]) || last.word.endsWith("'s"));
  const isSubject =
    previous?.punctuation === '' && isListed(previous, dateCues.NON_DEADLINE_PREFIXES);
  return !modifiesNoun && !isSubject;
}

function isExplicit(tokens: Token[], { start, end }: Span): boolean {
  return hasPhrase(tokens.slice(start, end), dateCues.DEADLINE_PREPOSITIONS);
}
