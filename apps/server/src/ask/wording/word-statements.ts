import { listStems } from '../../retrieval/text/stems.js';
import type { Query } from '../questions/query.types.js';
import { findAnswerValues, VALUE_TYPES } from '../selection/answer-values.js';
import type { Finding } from '../selection/selection.types.js';
import { describeDay, describeSpeaker, type WordingInput } from './references.js';
import { emphasize, joinRichText, type RichText } from './rich-text.js';

const MAX_STATEMENT_LENGTH = 160;
const OPENERS =
  /^(?:(?:so|and|but|um+|uh+|erm?|oh),? |(?:well|okay|right|honestly|look|now|anyway)[,.] )+(?=\S)/i;

const sentenceSegmenter = new Intl.Segmenter('en', { granularity: 'sentence' });

/** Words each stated segment as one dated sentence. The findings are ordered newest first. */
export function wordStatements(findings: Finding[], input: WordingInput): RichText {
  const stated = findings.filter(finding => !finding.isSupporting);
  const sentences = stated.map(finding =>
    wordStatement(finding, finding.excerpt !== stated[0]?.excerpt, input)
  );
  return joinRichText(sentences, '\n\n');
}

function wordStatement(
  { excerpt, segment }: Finding,
  isEarlier: boolean,
  { query, access, now }: WordingInput
): RichText {
  const day = describeDay(excerpt.startedAt, now);
  const asksForValue = VALUE_TYPES.includes(query.answerType);
  const decision = excerpt.points.find(
    point => point.kind === 'decision' && point.sourceSegmentId === segment.id
  );
  if (decision && query.isOpenEnded && !isEarlier) {
    return joinRichText([`Decided ${day}: `, emphasize(decision.text.replace(/\.?$/, '.'))]);
  }
  const speaker = describeSpeaker(excerpt, segment.speakerId, access);
  const text = shortenStatement(segment.text, query);
  const emphasis = asksForValue && !isEarlier ? findAnswerValues(text, query.answerType) : [];
  const lead = isEarlier ? `${speaker} said earlier, ${day}` : `${speaker} said ${day}`;
  return joinRichText([`${lead}: “`, { text, emphasis }, '”']);
}

/** Drops opening fillers, and reduces a long segment to the sentence that best fits the query. */
function shortenStatement(text: string, query: Query): string {
  const scoreSentence = (sentence: string): number =>
    listStems(sentence).filter(stem => query.terms.some(term => term.stem === stem)).length +
    Math.min(1, findAnswerValues(sentence, query.answerType).length) * 2;
  const sentences =
    text.length > MAX_STATEMENT_LENGTH
      ? [...sentenceSegmenter.segment(text)].map(({ segment }) => segment.trim())
      : [text];
  const [best = text] = sentences.sort(
    (a, b) => scoreSentence(b) - scoreSentence(a) || b.length - a.length
  );
  return best.replace(OPENERS, '');
}
