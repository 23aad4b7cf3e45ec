import type { ExcerptPoint } from '../../retrieval/retrieval.types.js';
import type { Intent } from '../questions/query.types.js';
import { MAX_POINT_COUNT } from '../selection/select-points.js';
import type { Finding } from '../selection/selection.types.js';
import { describeDay, describeSpeaker, toMidSentence, type FormattingInput } from './references.js';
import { emphasizeText, joinRichText, type RichText } from './rich-text.js';

const TRUNCATION_NOTE = `These are the latest ${MAX_POINT_COUNT}. Add a topic or a date to find others.`;

const HEADINGS: Partial<Record<Intent, string>> = {
  decisions: 'Decided',
  blockers: 'Reported',
  concerns: 'Raised',
  needs: 'Needs raised',
  feedback: 'Feedback given',
  progress: 'Reported',
  plans: 'Reported',
};

/** Formats points as short lists under dated headings. Lists of one become sentences. */
export function formatPoints(findings: Finding[], input: FormattingInput): RichText {
  const stated = findings.filter(finding => !finding.isSupporting);
  const headings = stated.map(finding => writeHeading(finding, input));
  const distinctHeadings = [...new Set(headings)];
  if (distinctHeadings.length === stated.length && stated.length < MAX_POINT_COUNT) {
    const sentences = stated.map((finding, index) =>
      joinRichText([`${headings[index]}: `, writeItem(finding, index === 0, input), '.'])
    );
    return joinRichText(sentences, '\n\n');
  }

  const lists = distinctHeadings.map(heading => {
    const items = stated
      .filter((_finding, index) => headings[index] === heading)
      .map(finding => joinRichText(['• ', writeItem(finding, false, input)]));
    return joinRichText([emphasizeText(`${heading}:`), ...items], '\n');
  });
  const mayBeTruncated = stated.length === MAX_POINT_COUNT && input.query.intent !== 'summary';
  return joinRichText(mayBeTruncated ? [...lists, TRUNCATION_NOTE] : lists, '\n\n');
}

function writeHeading(
  { excerpt, point }: Finding,
  { query, access, now }: FormattingInput
): string {
  const isSummary = query.intent === 'summary' && query.answerType === 'any';
  if (point?.kind === 'commitment' && !isSummary) {
    return `${describeSpeaker(excerpt, point.ownerSpeakerId, access)} promised`;
  }
  return `${HEADINGS[query.intent] ?? `${excerpt.title},`} ${describeDay(excerpt.startedAt, now)}`;
}

function writeItem(
  { excerpt, segment, point }: Finding,
  isFirst: boolean,
  input: FormattingInput
): RichText | string {
  if (input.query.intent === 'participants') {
    const names = excerpt.speakers.map(({ id }) => describeSpeaker(excerpt, id, input.access));
    return emphasizeText(new Intl.ListFormat('en-GB').format(names.map(toMidSentence)));
  }
  if (!point) {
    return `${describeSpeaker(excerpt, segment.speakerId, input.access)}: “${segment.text}”`;
  }
  const text = point.text.replace(/\.$/, '');
  const state = describeState(point, input);
  return joinRichText([isFirst && state.emphasis.length === 0 ? emphasizeText(text) : text, state]);
}

function describeState(
  { isDone, dueDate }: ExcerptPoint,
  { query, now }: FormattingInput
): RichText {
  if (isDone || !dueDate) {
    return joinRichText(isDone ? [' (done)'] : []);
  }
  const deadline = `due ${describeDay(dueDate, now).replace(/^on /, '')}`;
  return joinRichText([', ', query.answerType === 'date' ? emphasizeText(deadline) : deadline]);
}
