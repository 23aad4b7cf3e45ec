import { getSourceUserId, type Access } from '../../retrieval/retrieval-scope.js';
import type { Excerpt, ExcerptSpeaker } from '../../retrieval/retrieval.types.js';
import { listStems } from '../../retrieval/text/stems.js';
import type { Subject } from '../questions/query.types.js';

/** Returns the member that "I" or "you" refers to. */
export function getSubjectUserId(subject: Subject | null, access: Access): string | null {
  if (subject?.kind === 'asker') return access.askerId;
  return subject?.kind === 'addressee' ? getSourceUserId(access) : null;
}

export function listSubjectSpeakers(
  { speakers, ownerId, type }: Excerpt,
  subject: Subject | null,
  access: Access
): ExcerptSpeaker[] {
  const others = speakers.filter(speaker => speaker.userId !== ownerId);
  const guests = others.filter(speaker => speaker.userId === null);
  switch (subject?.kind) {
    case 'asker':
    case 'addressee':
      return speakers.filter(speaker => speaker.userId === getSubjectUserId(subject, access));
    case 'counterpart':
      return guests.length > 0 ? guests : others;
    case 'candidate':
      // An interview may have been classified as another type of open conversation.
      return type === 'sales_call' || type === 'standup' ? [] : guests;
    case 'name':
      return listNamedSpeakers(speakers, subject.stems);
    case undefined:
      return [];
  }
}

/** Returns the speakers whose names share the most stems with `stems`. */
export function listNamedSpeakers(speakers: ExcerptSpeaker[], stems: string[]): ExcerptSpeaker[] {
  const counts = speakers.map(
    ({ name }) => listStems(name).filter(stem => stems.includes(stem)).length
  );
  const bestCount = Math.max(1, ...counts);
  return speakers.filter((_speaker, index) => counts[index] === bestCount);
}
