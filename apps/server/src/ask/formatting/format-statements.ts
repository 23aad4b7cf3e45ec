import { splitSentences } from '../../retrieval/text/sentences.js';
import { listStems } from '../../retrieval/text/stems.js';
import type { Query } from '../questions/query.types.js';
import type { Finding } from '../selection/selection.types.js';
import { listSpeakerStems } from '../selection/speaker-matching.js';
import { findAnswerValues, requiresValue } from '../values/answer-values.js';
import { describeDay, describeSpeaker, toMidSentence, type FormattingInput } from './references.js';
import { emphasizeText, joinRichText, type RichText } from './rich-text.js';
import { capitalizeText, shortenStatement } from './statement-text.js';
import { formatPoints } from './format-points.js';

export const APPROXIMATE_PREFIX = 'This is the closest I found. ';
const MAX_EMPHASIS_LENGTH = 100;
const MAX_SHORT_REPLY_STEM_COUNT = 2;
const QUALIFIER =
  /n['’]t\b|\b(?:not|no|never|if|unless|maybe|might|could|would|than|before|after|until|under|over|least|most|about|by)\b/i;

/** Formats each stated segment as one dated sentence. The findings are ordered newest first. */
export function formatStatements(findings: Finding[], input: FormattingInput): RichText {
  const [first, ...others] = findings.filter(finding => !finding.isSupporting);
  if (!first) {
    throw new Error(`findings has no stated segment among its ${findings.length} items`);
  }
  const additions = others.map(({ excerpt, segment }) => {
    const speaker = describeSpeaker(excerpt, segment.speakerId, input.access);
    const prefix =
      excerpt === first.excerpt
        ? `${speaker} also said`
        : `Before that, ${toMidSentence(speaker)} said ${describeDay(excerpt.startedAt, input.now)}`;
    return `${prefix}: “${shortenStatement(segment.text, input.query)}”`;
  });
  const statement = formatAsPoint(first, input) ?? formatStatement(first, input);
  return joinRichText(
    [joinRichText([first.isApproximate ? APPROXIMATE_PREFIX : '', statement]), ...additions],
    '\n\n'
  );
}

/** A decision reads best in its summary wording, and so does a commitment made with "Will do". */
function formatAsPoint(finding: Finding, input: FormattingInput): RichText | undefined {
  const { query } = input;
  const points = finding.excerpt.points.filter(
    point => point.sourceSegmentId === finding.segment.id
  );
  const commitment = points.find(point => point.kind === 'commitment');
  if (commitment && (query.answerType === 'person' || isShortReply(finding))) {
    return formatPoints([{ ...finding, point: commitment }], {
      ...input,
      query: { ...query, intent: 'commitments' },
    });
  }
  const decision = points.find(point => point.kind === 'decision');
  return decision && query.answerType === 'any' && !query.subject
    ? formatPoints([{ ...finding, point: decision }], {
        ...input,
        query: { ...query, intent: 'decisions' },
      })
    : undefined;
}

function formatStatement(finding: Finding, { query, access, now }: FormattingInput): RichText {
  const { excerpt, segment } = finding;
  const day = describeDay(excerpt.startedAt, now);
  const speaker = describeSpeaker(excerpt, segment.speakerId, access);
  const text = shortenStatement(segment.text, query);
  const values = requiresValue(query)
    ? findAnswerValues(text, query, listSpeakerStems(excerpt))
    : [];
  const [value] = values;
  if (value && values.length === 1 && isPlainFact(text, value.end, query)) {
    const valueText = capitalizeText(text.slice(value.start, value.end));
    return joinRichText([emphasizeText(valueText), `, as ${toMidSentence(speaker)} said ${day}.`]);
  }

  const isEmphasized = values.length === 0 && text.length <= MAX_EMPHASIS_LENGTH;
  const question = findPrecedingQuestion(finding);
  const prefix = question ? `Asked “${question}”, ${toMidSentence(speaker)}` : speaker;
  return joinRichText([
    `${prefix} said ${day}: “`,
    isEmphasized ? emphasizeText(text) : { text, emphasis: values },
    '”',
  ]);
}

/** A value can stand alone when it ends an unqualified sentence that holds the whole question. */
function isPlainFact(text: string, valueEnd: number, { terms }: Query): boolean {
  const stems = listStems(text);
  return (
    text.slice(valueEnd) === '.' &&
    !QUALIFIER.test(text) &&
    terms.every(term => stems.includes(term.stem))
  );
}

/** A reply such as "Yes, twice." means nothing without its question. */
function findPrecedingQuestion(finding: Finding): string | undefined {
  const previous = finding.excerpt.segments.find(
    ({ index }) => index === finding.segment.index - 1
  );
  const question = splitSentences(previous?.text ?? '').at(-1);
  return isShortReply(finding) && question?.endsWith('?') ? question : undefined;
}

function isShortReply({ segment }: Finding): boolean {
  return listStems(segment.text).length <= MAX_SHORT_REPLY_STEM_COUNT;
}
