import type { ExcerptPoint } from '../../retrieval/retrieval.types.js';
import type { Intent } from '../questions/query.types.js';
import type { Finding } from '../selection/selection.types.js';
import { describeDay, describeSpeaker, type WordingInput } from './references.js';
import { emphasize, joinRichText, type RichText } from './rich-text.js';

const HEADINGS: Partial<Record<Intent, string>> = {
  decisions: 'Decided',
  blockers: 'Reported',
  concerns: 'Raised',
  needs: 'Asked for',
  feedback: 'Feedback given',
  progress: 'Reported',
  plans: 'Planned',
};

/** Words points as short lists under dated headings. A list of one becomes a sentence. */
export function wordPoints(findings: Finding[], input: WordingInput): RichText {
  const pointsByHeading = new Map<string, ExcerptPoint[]>();
  for (const { excerpt, point } of findings) {
    if (!point) continue;
    const heading = writeHeading(excerpt, point, input);
    pointsByHeading.set(heading, [...(pointsByHeading.get(heading) ?? []), point]);
  }
  const paragraphs = [...pointsByHeading].map(([heading, points], index) => {
    const [first] = points;
    if (first && points.length === 1) {
      const text = trimFullStop(first.text);
      const isLead = index === 0 || first.kind === 'commitment';
      return joinRichText([
        `${heading}: `,
        isLead ? emphasize(text) : text,
        describeState(first, input),
        '.',
      ]);
    }
    const items = points.map(
      point => `• ${trimFullStop(point.text)}${describeState(point, input)}`
    );
    return joinRichText([emphasize(`${heading}:`), ...items], '\n');
  });
  return joinRichText(paragraphs, '\n\n');
}

function writeHeading(
  excerpt: Finding['excerpt'],
  point: ExcerptPoint,
  { query, access, now }: WordingInput
): string {
  const isSummary = query.intent === 'summary' && query.answerType === 'any';
  if (point.kind === 'commitment' && !isSummary) {
    return `${describeSpeaker(excerpt, point.ownerSpeakerId, access)} promised`;
  }
  return `${HEADINGS[query.intent] ?? `${excerpt.title},`} ${describeDay(excerpt.startedAt, now)}`;
}

function describeState({ isDone, dueDate }: ExcerptPoint, { now }: WordingInput): string {
  if (isDone) return ' (done)';
  return dueDate ? `, due ${describeDay(dueDate, now)}` : '';
}

function trimFullStop(text: string): string {
  return text.replace(/\.$/, '');
}
