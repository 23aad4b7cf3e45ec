import { splitSentences } from '../../retrieval/text/sentences.js';
import { listStems } from '../../retrieval/text/stems.js';
import type { Query } from '../questions/query.types.js';
import { findAnswerValues } from '../values/answer-values.js';

const MAX_STATEMENT_LENGTH = 160;
const OPENERS =
  /^(?:(?:so|and|but|um+|uh+|erm?|oh),? |(?:well|okay|right|honestly|look|now|anyway)[,.] )+(?=\S)/i;

export function capitalizeText(text: string): string {
  return text.replace(/^\p{Ll}(?!\p{Lu})/u, initial => initial.toUpperCase());
}

/** Starts a segment at its first relevant sentence. A long one is reduced to its best sentence. */
export function shortenStatement(text: string, query: Query): string {
  const sentences = splitSentences(text);
  const scores = sentences.map(sentence => scoreSentence(sentence, query));
  const firstMatchIndex = scores.findIndex(score => score > 0);
  const remainder = sentences.slice(Math.max(0, firstMatchIndex)).join(' ');
  const bestScore = Math.max(...scores);
  const bestSentence = bestScore > 0 ? sentences[scores.indexOf(bestScore)] : undefined;
  const statement =
    remainder.length > MAX_STATEMENT_LENGTH ? (bestSentence ?? remainder) : remainder;
  return capitalizeText(statement.replace(OPENERS, ''));
}

function scoreSentence(sentence: string, query: Query): number {
  const matchCount = listStems(sentence).filter(stem =>
    query.terms.some(term => term.stem === stem)
  ).length;
  return matchCount + (findAnswerValues(sentence, query).length > 0 ? 2 : 0);
}
