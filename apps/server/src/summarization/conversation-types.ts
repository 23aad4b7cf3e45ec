export const CONVERSATION_TYPES = [
  'standup',
  'interview',
  'one_on_one',
  'sales_call',
  'meeting',
  'other',
] as const;

export type ConversationType = (typeof CONVERSATION_TYPES)[number];

export const SUMMARY_SECTIONS = [
  'yesterday',
  'today',
  'blockers',
  'signals',
  'concerns',
  'needs',
  'objections',
  'next_steps',
  'topics',
  'feedback',
  'follow_ups',
  'key_points',
] as const;

export type SummarySection = (typeof SUMMARY_SECTIONS)[number];

/** The summary sections of each type, in display order. */
export const SECTIONS_BY_TYPE: Record<ConversationType, [SummarySection, ...SummarySection[]]> = {
  standup: ['yesterday', 'today', 'blockers'],
  interview: ['signals', 'concerns'],
  sales_call: ['needs', 'objections', 'next_steps'],
  one_on_one: ['topics', 'feedback', 'follow_ups'],
  meeting: ['key_points'],
  other: ['key_points'],
};

/** Types whose contexts stay private until the owner changes `isPrivate`. */
export const PRIVATE_TYPES: readonly ConversationType[] = ['interview', 'one_on_one', 'other'];

export const MAX_POINT_COUNT = 10;
export const MAX_TITLE_LENGTH = 120;
