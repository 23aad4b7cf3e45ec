import type { SummarySection } from '../../api/api.generated';

export const SECTION_TITLES: Record<SummarySection, string> = {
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
