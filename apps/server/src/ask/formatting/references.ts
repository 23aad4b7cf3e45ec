import { DateTime } from 'luxon';

import type { Access } from '../../retrieval/retrieval-scope.js';
import type { Excerpt } from '../../retrieval/retrieval.types.js';
import type { Query } from '../questions/query.types.js';

export interface FormattingInput {
  query: Query;
  access: Access;
  /** In the asker's time zone. */
  now: DateTime;
}

/** The asker is "You" in Ask. A chat has several readers, so the agent names everyone. */
export function describeSpeaker(
  excerpt: Excerpt,
  speakerId: string | null,
  access: Access
): string {
  const speaker = excerpt.speakers.find(({ id }) => id === speakerId);
  if (!speaker) return 'Someone';
  if (access.kind === 'asker' && speaker.userId === access.askerId) return 'You';
  return speaker.userId ? (speaker.name.split(' ')[0] ?? speaker.name) : speaker.name;
}

/** "today", "yesterday", "tomorrow" or "on Tuesday 5 Jan". `value` is a timestamp or an ISO date. */
export function describeDay(value: Date | string, now: DateTime): string {
  const isoValue = typeof value === 'string' ? value : value.toISOString();
  const day = DateTime.fromISO(isoValue, { zone: now.zone, locale: 'en-US' }).startOf('day');
  const dayOffset = Math.round(day.diff(now.startOf('day'), 'days').days);
  const format = day.year === now.year ? 'cccc d LLL' : 'd LLL yyyy';
  return ['yesterday', 'today', 'tomorrow'][dayOffset + 1] ?? `on ${day.toFormat(format)}`;
}

export function toMidSentence(speakerName: string): string {
  return speakerName === 'You' ? 'you' : speakerName;
}
