import { DateTime } from 'luxon';

import type { ContextView } from '../contexts/context.schemas.js';
import type { PointView } from '../points/point.schemas.js';
import type { SummarySection } from '../summarization/conversation-types.js';
import { formatStartTime } from './start-time.js';

const SECTION_TITLES: Record<SummarySection, string> = {
  yesterday: 'Yesterday',
  today: 'Today',
  blockers: 'Blockers',
  signals: 'Signals',
  concerns: 'Concerns',
  needs: 'Needs',
  objections: 'Objections',
  next_steps: 'Next steps',
  topics: 'Topics',
  feedback: 'Feedback',
  follow_ups: 'Follow-ups',
  key_points: 'Key points',
};

/** Plain text for a message or an e-mail. It never holds the owner's note. */
export function formatRecap(context: ContextView): string {
  const { points } = context;
  const blocks = [
    `${context.title}\n${formatStartTime(context)}`,
    ...context.sections.map(section =>
      formatList(
        SECTION_TITLES[section],
        points.filter(point => point.section === section)
      )
    ),
    formatList(
      'Decisions',
      points.filter(point => point.kind === 'decision')
    ),
    formatList(
      'Commitments',
      points.filter(point => point.kind === 'commitment')
    ),
  ];
  return blocks.filter(block => block !== null).join('\n\n');
}

function formatList(title: string, points: PointView[]): string | null {
  return points.length > 0 ? [title, ...points.map(formatPoint)].join('\n') : null;
}

function formatPoint({ text, ownerName, dueDate, done }: PointView): string {
  const dueText = dueDate && `due ${DateTime.fromISO(dueDate, { locale: 'en' }).toFormat('d LLL')}`;
  const details = [ownerName, dueText, done && 'done'].filter(Boolean).join(', ');
  return details ? `• ${text} (${details})` : `• ${text}`;
}
