import { listStems } from '../../retrieval/text/stems.js';
import type { Query } from '../questions/query.types.js';
import { findAnswerValues, VALUE_TYPES } from '../selection/answer-values.js';
import type { Finding } from '../selection/selection.types.js';
import { describeDay, describeSpeaker, type WordingInput } from './references.js';
import { emphasize, joinRichText, type RichText } from './rich-text.js';

const MAX_STATEMENT_LENGTH = 160;
const MAX_EMPHASIS_LENGTH = 100;
const MAX_BARE_REPLY_STEM_COUNT = 2;
const OPENERS =
  /^(?:(?:so|and|but|um+|uh+|erm?|oh),? |(?:well|okay|right|honestly|look|now|anyway)[,.] )+(\S)/i;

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
  if (isEarlier) {
    return joinRichText([
      `Before that, ${speaker === 'You' ? 'you' : speaker} said ${day}: “${text}”`,
    ]);
  }
  const values = asksForValue ? findAnswerValues(text, query.answerType) : [];
  const isEmphasized = values.length === 0 && text.length <= MAX_EMPHASIS_LENGTH;
  const statement = isEmphasized ? emphasize(text) : { text, emphasis: values };
  const question = findRepliedQuestion({ excerpt, segment });
  const lead = question ? `${speaker} answered “${question}” ${day}` : `${speaker} said ${day}`;
  return joinRichText([`${lead}: “`, statement, '”']);
}

/** A reply such as "Yes, will do." means nothing without its question. */
function findRepliedQuestion({ excerpt, segment }: Finding): string | undefined {
  const previousText =
    excerpt.segments.find(({ index }) => index === segment.index - 1)?.text ?? '';
  const question = splitSentences(previousText).at(-1);
  const isBareReply = listStems(segment.text).length <= MAX_BARE_REPLY_STEM_COUNT;
  return isBareReply && question?.endsWith('?') ? question : undefined;
}

function splitSentences(text: string): string[] {
  return [...sentenceSegmenter.segment(text)].map(({ segment }) => segment.trim());
}

/** Drops opening fillers, and reduces a long segment to the sentence that best fits the query. */
function shortenStatement(text: string, query: Query): string {
  const scoreSentence = (sentence: string): number =>
    listStems(sentence).filter(stem => query.terms.some(term => term.stem === stem)).length +
    Math.min(1, findAnswerValues(sentence, query.answerType).length) * 2;
  const sentences = text.length > MAX_STATEMENT_LENGTH ? splitSentences(text) : [text];
  const [best = text] = sentences.sort(
    (a, b) => scoreSentence(b) - scoreSentence(a) || b.length - a.length
  );
  return best.replace(OPENERS, (_openers, initial: string) => initial.toUpperCase());
}
